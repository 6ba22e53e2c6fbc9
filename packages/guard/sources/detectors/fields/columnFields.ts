import { type Field, labels } from './field';

const ANY_WORDS = /(?!(?:n\/?a|none|null|nil|unknown|tbd|no|yes)$)[^\s:-].{0,120}/iy;
const column = (type: Field['type'], noun: string, label: string, value = ANY_WORDS): Field => ({
    type,
    noun,
    label,
    value,
});

/** Labels that settle what a cell is, though in running text they would prove little. */
export const COLUMN_FIELDS: readonly Field[] = [
    column(
        'PERSON',
        'a name',
        labels`
            (?:first|last|full|given|family|middle|maiden|patient|employee|contact) name, surname, forename, patient,
            vorname, nachname, prénom, apellidos?, cognome`,
        /(?!(?:n\/a|none|null|unknown|string|text|varchar)$)\p{L}[\p{L} .,'-]{1,60}$/iuy,
    ),
    column(
        'PHONE',
        'a phone number',
        labels`(?:tele|cell )?phone, mobile, tel, fax, telefon, teléfono, téléphone`,
        /[+(]?\d[\d ()./-]{5,20}/y,
    ),
    column(
        'ADDRESS',
        'an address',
        labels`(?<!(?:ip|mail|mac|web|memory|wallet).)address, street, anschrift`,
        /(?=.*\d)(?=.* ).{5,160}/y,
    ),
    column('CARD_CODE', "a card's security code", labels`cv[vc]2?, security code`, /\d{3,4}$/y),
    column(
        'CREDENTIAL',
        'a password or key',
        labels`pass(?:word|wd|phrase), pwd, api key, secret`,
        /(?!\*+$|-+$|:-|string$)\S{4,200}$/y,
    ),
    column('CONDITION', 'a diagnosis', labels`diagnos[ie]s, dx, medical conditions?, allergies`),
    column('DRUG', 'a medicine', labels`medications?, meds, prescriptions?`),
];
