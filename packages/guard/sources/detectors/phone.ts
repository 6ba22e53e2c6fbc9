import { isPossiblePhoneNumber, isValidPhoneNumber } from 'libphonenumber-js/max';
import { isOtherNumber } from './otherNumber';
import { before, digitsOf, finding, matchAt, type Rule, regex } from './rule';

const PHONE_WORD = String.raw`phone|\b(?:tel|tél|tlf|ph|mob|cell|fax|handy|móvil|movil|portable|cellulare|landline|pager|hotline|whatsapp|sms)\b|mobil|tel[eé]fon|rufnummer|電話|电话`;
const CUE_BEFORE = regex('i')`
    (?:${PHONE_WORD}|\b(?:call(?:ed|ing|s|back)?|ring|rang|dial|text(?:ed|s)?|messages?|reach(?:ed|able)?|contact|answering|voicemail
    |(?:my|his|her|their|your|our|new|direct|home|work|office) (?:number|no|line|#)|anrufen|ruf|erreich\w+|appele[rz]|joindre|ll[aá]m\w+|chiama\w*)\b)
    [^\d\n=]{0,28}\s{0,3}$
    |(?:\b(?:desk|office|home|work|direct)"? ?:|(?:^|\n|\| )[TMPF] ?[:.])[\s"]{0,4}$`;
const NEAR_CUE = new RegExp(`${PHONE_WORD}|@`, 'i');
const CUE_AFTER = regex('iy')`[ -]{0,3}\(?(?:fax|mobile|cell|phone|tel|office|home|work|direct)\b(?! ?[a-z])`;
/** What the cue word may be about instead: "the API call took 1200000", "phone sales of 1 200 000". */
const AMOUNT_BEFORE =
    /(?:[$€£¥%*^]|\b(?:of|took|were|costs?|than|about|total|sold|returns?|returned|id))[ :]{0,2}$|\w\($/i;

const NORTH_AMERICAN =
    /^(?:(?:00)?1[ .-]?)?(?:\(\d{3}\)[ -]{0,2}\d{3}[ .-]?|[2-9]\d\d(?:[-/ ]\d{3}-|\.\d{3}\.| - \d{3} - ))\d{4}$/;
const SPACED_NORTH_AMERICAN = /^(?:1 )?[2-9]\d\d \d{3} \d{4}$/;
const DATE_OR_ADDRESS = regex('')`
    ^(?:[0-3]?\d([./-])[0-3]?\d\1(?:(?:19|20)\d\d\b|\d\d(?: |$))|(?:19|20)\d\d([./-])[01]?\d\2[0-3]?\d\b
    |(?:19|20)\d\d ?- ?(?:19|20)\d\d$|\d{1,3}(?:\.\d{1,3}){3}$|\d+\.\d\d?$|0\.\d+$|0\d{3} ?- ?[012]\d[03]0$)`;

function reasonFor(number: string, hasCue: boolean): string | undefined {
    const digits = digitsOf(number);
    if (digits.length < 7 || digits.length > 15 || DATE_OR_ADDRESS.test(number)) return;
    if (NORTH_AMERICAN.test(number)) return 'Written as a North American phone number';
    const isGrouped = digits.length < number.length;
    if (/^\(?\+/.test(number) || (/^00[1-9]/.test(number) && isGrouped)) {
        const dialled = `+${digitsOf(number.replace('(0)', '')).replace(/^00/, '')}`;
        if (!/^\+\d+\.\d+$/.test(number) && isPossiblePhoneNumber(dialled)) return 'An international phone number';
    }
    if (hasCue) return 'A number beside a word for phoning';
    if (SPACED_NORTH_AMERICAN.test(number) && isValidPhoneNumber(number, 'US'))
        return 'A valid North American phone number';
    if (/^(?:07\d{9}|01[5-7]\d{8,9}|0[67]\d{8})$/.test(number)) return 'Written as a mobile number';
    if (/^\(\d{2,5}\) ?\d{3,5}[ -]\d{3,4}$/.test(number)) return 'A number with an area code';
    if (/^[67]\d\d \d\d \d\d \d\d$/.test(number)) return 'Written as a Spanish mobile number';
    if (!/^\(?0[1-9]/.test(number) || !isGrouped || digits.length < 9 || digits.length > 12) return;
    if (/^0\d{4}-\d{4}$|\b\d\b|^0[1-9] 0[1-9] 0[1-9]/.test(number)) return;
    return 'Written as a national phone number';
}

const CANDIDATE = /\(?(?:\+ ?)?\d{1,15}\)?(?:(?: ?[-/] ?|[ .]|(?<=\))|(?=\())\(?\d{1,12}\)?){0,7}/y;
const EXTENSION = / ?(?:x|,? ?ext\.?|extension) ?\d{1,6}\b/iy;
/** A time, an amount, or more of a longer code. */
const RUNS_ON = /\w|[:,.-]\d|\/\d{1,4}(?! ?\d)|-[A-Z\d]{2,}\d| ?(?:%|€|USD|EUR|GBP|ms\b|bytes)/y;

/** The candidate cut after each of its groups, longest first: a date or another number may follow a phone's. */
function cutsOf(candidate: string): string[] {
    const cuts = [...candidate.matchAll(/\d+/g)].map(({ 0: group, index }) => candidate.slice(0, index + group.length));
    return cuts.reverse().filter((cut) => cut.length >= 7 && cut.split('(').length === cut.split(')').length);
}

/** A sum's second term, an order number, or the middle of a row of numbers. */
function isSomethingElse(left: string, candidate: string): boolean {
    if (candidate.startsWith('+')) return /\d ?$/.test(left) && !/^\+\d+[ -]/.test(candidate);
    const isInRow = /\d[ /]$/.test(left.slice(-2)) && !/^(?:\(|00?[1-9]|\d{3}[.-])/.test(candidate);
    return isInRow || isOtherNumber(left, left.length);
}

export const phone: Rule = {
    pattern: regex('g')`
        (?=[\d(+])
        (?:\(?\+ ?|\((?=\d{1,5}\))|(?<![\w+]|\d[.,:-]|[A-Z]-)|(?<=\b(?:[Tt]el|[Ff]ax|[Pp]hone|TEL|FAX|PH)-?))
        \d(?=(?:[ ()./-]{0,3}\d){6})`,
    read({ index: start }, text) {
        const left = before(text, start, 48);
        const candidate = matchAt(CANDIDATE, text, start)?.[0] ?? '';
        if (isSomethingElse(left, candidate)) return [];
        const isCued = CUE_BEFORE.test(left) && !AMOUNT_BEFORE.test(left);
        for (const number of cutsOf(candidate)) {
            const end = start + number.length;
            const extension = matchAt(EXTENSION, text, end)?.[0] ?? '';
            if (!extension && matchAt(RUNS_ON, text, end)) continue;
            // With only spaces to go by, a row of numbers must not be cut wherever it happens to fit.
            const isCutFromRow = /^ \d+(?![\d:/.-])/.test(text.slice(end, end + 12)) && !/[(+.-]|^0\d{3}/.test(number);
            if (isCutFromRow && !isCued) continue;
            const isAmongPhones =
                /^\d{10}$/.test(number) && NEAR_CUE.test(before(text, start, 120)) && isValidPhoneNumber(number, 'US');
            const reason = reasonFor(number, isCued || isAmongPhones || matchAt(CUE_AFTER, text, end) !== null);
            if (reason) return [finding('PHONE', { start, end: end + extension.length }, reason)];
        }
        return [];
    },
};
