import type { FindingType } from '@gateway/contract';
import { digitsOf, regex } from '../rule';

/** A value that is known by its label, whether that stands before it or heads its column. */
export interface Field {
    type: FindingType;
    /** Completes "Labelled as…". */
    noun: string;
    /** A pattern's source, from `labels`. */
    label: string;
    /** Sticky. */
    value: RegExp;
    accepts?(value: string): boolean;
}

/** Alternatives separated by commas. A space also stands for `_`, `-` or nothing, as in `date_of_birth`. */
export function labels(parts: TemplateStringsArray, ...values: string[]): string {
    const alternatives = String.raw(parts, ...values)
        .trim()
        .split(/,\s+/);
    return `(?:${alternatives.join('|').replaceAll(' ', '[ _-]?')})`;
}

export const NUMBER = String.raw`(?:number|num|no\b|nr\b|id|#)`;

const GROUP = String.raw`(?=[A-Za-z]{0,12}\d)[A-Za-z\d]{1,24}`;
/** Groups of letters and digits: `00482913`, `QQ 12 34 56 C`, `1EG4-TE5-MK73`. */
export const IDENTIFIER = regex('y')`
    (?:[A-Z]{1,5}[ /-]|[a-z]{1,4}-){0,3}${GROUP}
    (?:[-/.]${GROUP}|[/-][A-Z]{1,4}\b| (?=[\dA-Z]{2}|\d\b)${GROUP}\b(?![/:]\d|-year| ?(?:yo|y/o|years?|times|days?|mg)\b)){0,7}
    (?: [A-D]\b)?`;

export const NUMERIC_DATE = String.raw`(?:\d\d?[./-]\d\d?[./-](?:19|20)\d\d|(?:19|20)\d\d[./-]\d\d?[./-]\d\d?|\d\d?/\d\d?/\d\d)`;
const NOT_AN_IDENTIFIER = regex(
    '',
)`^(?:${NUMERIC_DATE}|(?:19|20)\d\d(?:s|[-/](?:20)?\d\d)?|\d+\.\d\d?|(?:ISO|RFC|FY|SP) ?[\d-]+)$`;

export function isIdentifier(value: string): boolean {
    return value.length >= 4 && digitsOf(value).length >= (value.length > 7 ? 3 : 4) && !NOT_AN_IDENTIFIER.test(value);
}

/** After a label, as in `MRN^1` and `MRN¹`. */
export const FOOTNOTE_MARK = String.raw`(?:\^\w{1,2}|[¹²³⁰⁴-⁹]{1,2})`;
