import { before, finding, type Rule, regex } from '../rule';
import { type Field, labels } from './field';

const MONTH = `(?:jan|jän|ene|gen|feb|fév|fev|mar|mär|maa|apr|avr|abr|may|mai|mag|mei|jun|jui|giu|jul|lug|aug|aoû|aou|ago|sep|set|oct|okt|ott|out|nov|dec|déc|dez|dic)[a-zéû]{0,7}\\.?`;
const DAY = String.raw`[0-3]?\d(?:st|nd|rd|th|er|\.|º)?`;
const YEAR = String.raw`(?:(?:19|20)\d\d|'?\d\d)`;

export const birthDate: Field = {
    type: 'BIRTH_DATE',
    noun: 'a date of birth',
    label: labels`
        d\.?o\.?b, d/o/b, date of birth, birth date, birth day(?:'s)?, bday, (?<=[(,]\s?)b\., born, geb\., geboren, geburts datum, geburtstag,
        date de naissance, née?\(e\), née?s? le, fecha de nacimiento, nacid[oa]s?, naci[oóí], data di nascita,
        nat[oa] il, data de nascimento, nascid[oa], geboorte datum, data urodzenia`,
    value: regex('iy')`
        (?:(?:19|20)\d\d ?[./-] ?[01]?\d ?[./-] ?[0-3]?\d
        |[0-3]?\d ?[./ -] ?[0-3]?\d ?[./ -] ?${YEAR}
        |${DAY}[ /-]?(?:of |de )?${MONTH}(?:,?[ /-]?(?:de )?${YEAR})?
        |${MONTH} ${DAY}(?:,? ${YEAR})?
        |(?:19|20)\d\d[01]\d[0-3]\d|[0-3]\d[0-3]\d(?:19|20)?\d\d|[0-3]\d/[0-3]\d)(?!\d)`,
};

const DATE_AT_END = new RegExp(String.raw`(?<!\w)${birthDate.value.source}$`, 'i');

/** "02/07/1991 (DOB)" and "2 July 1991 is her date of birth". */
export const dateBeforeItsLabel: Rule = {
    pattern: / (?:\(|is (?:my|his|her|their|the) )(?:dob|date of birth|birth ?da(?:te|y))\b/gi,
    read({ index }, text) {
        const date = DATE_AT_END.exec(before(text, index, 32))?.[0];
        return date
            ? [finding('BIRTH_DATE', { start: index - date.length, end: index }, 'Labelled as a date of birth')]
            : [];
    },
};
