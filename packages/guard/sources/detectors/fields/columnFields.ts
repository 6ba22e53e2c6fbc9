import { CASELESS_NAME_LABEL } from '../names/caselessName';
import { type Field, labels } from './field';

const ANY_WORDS = /(?!(?:n\/?a|none|null|nil|unknown|tbd|no|yes)$)[^\s:-].{0,120}/iy;
const NAME = /(?!(?:n\/a|none|null|unknown|string|text|varchar|total|yes)$)\p{L}[\p{L}\p{M} .,'·・-]{1,60}$/iuy;
const column = (type: Field['type'], noun: string, label: string, value = ANY_WORDS): Field => ({
    type,
    noun,
    label,
    value,
});

/** Products and servers have names too, so this counts only beside a heading that `ABOUT_PEOPLE` matches. */
export const PLAIN_NAME_COLUMN = column(
    'PERSON',
    'a name',
    labels`name, nom, nombre, employee, manager, supervisor, first, last`,
    NAME,
);
export const ABOUT_PEOPLE =
    /^\W*employee ?[\t|;,]|(?<![a-z])(?:age(?<!(?:ready|restarts|namespace|roles|ports?)\b.{1,200})|dob|birth|gender|sex|salary|ssn|mrn|nhs|job title|diagnosis|surname|vorname|prénom|apellidos?)(?![a-z])/i;

/** Labels that settle what a cell is, though in running text they would prove little. */
export const COLUMN_FIELDS: readonly Field[] = [
    column(
        'PERSON',
        'a name',
        labels`
            (?:first|last|full|given|family|middle|maiden|patient|employee|contact) name, surname, forename, patient,
            vorname, nachname, prénom, apellidos?, cognome, ${CASELESS_NAME_LABEL}`,
        NAME,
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
