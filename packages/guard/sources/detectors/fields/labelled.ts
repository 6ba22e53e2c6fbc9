import { finding, matchAt, type Rule, regex, spanOf } from '../rule';
import { type Field, FOOTNOTE_MARK } from './field';

const SIGNS = String.raw`[\s"':=#.,*|>()\[\]°º\x60—-]`;
const FILLER = `(?:numbers?|nummer|numéro|número|num|no|nr|n|id|code|card|policy|is|was|are|reads|on file|on|the|of|ist|lautet|am|est|le|es|el|il|em|op)`;
/** What can stand between a label and its value: `SSN: `, `_no": "`, ` for Jane Roe is `, ` in Leeds on `. */
const LINK = regex('iy')`
    (?: (?:number|id))?${FOOTNOTE_MARK}?(?: (?:for|of|in|at|à|en) [a-zà-ž .,'-]{1,40}? (?:is|was|on|am|le|el)\b| \([^()\n\d]{1,20}\))?
    (?:(?:${SIGNS}|_){0,4}${FILLER}(?![a-z])){0,4}${SIGNS}{0,24}`;

const UNIT = / ?(?:[%€]|(?:dollars|euros?|pounds|usd|eur|gbp|people|users|holders|members|patients)\b)/iy;

/** Whether a label starts a word, or a hump of `patientDob`. */
export const startsWord = (text: string, at: number): boolean =>
    !/\p{L}/u.test(text.charAt(at - 1)) || /\p{Ll}\p{Lu}/u.test(text.slice(at - 1, at + 1));

/** Finds a field's value after its label. */
export function labelled({ type, noun, label, value, accepts }: Field): Rule {
    return {
        hint: /\d/,
        pattern: new RegExp(`${label}(?=[^\\d]{0,70}\\d)`, 'gi'),
        read(match, text) {
            if (!startsWord(text, match.index)) return [];
            const labelEnd = spanOf(match).end;
            const link = matchAt(LINK, text, labelEnd)?.[0] ?? '';
            // A bare full stop or comma ends the thought: "I lost my passport. 45000 people…".
            if (/^[.,] +$/.test(link) && !/\b[a-z]{1,4}$/i.test(match[0])) return [];
            if (link === '' && /[a-z]/i.test(text.charAt(labelEnd))) return [];
            const found = matchAt(value, text, labelEnd + link.length);
            if (!found || matchAt(UNIT, text, spanOf(found).end) || accepts?.(found[0]) === false) return [];
            return [finding(type, spanOf(found), `Labelled as ${noun}`)];
        },
    };
}
