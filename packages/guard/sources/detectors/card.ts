import creditCardType from 'credit-card-type';
import { detailsBeside } from './cardDetails';
import { isOtherNumber } from './otherNumber';
import { before, digitsOf, finding, matchAt, type Rule, regex } from './rule';

const CARD_WORD = regex('i')`
    (?<!dis|score|wild|post)card(?!i[ao])|karte|kaart|カード|卡
    |\b(?:cc|ccn|pan|visa|amex|maestro|jcb|diners|credit|debit|carte|tarjeta|carta|cartão)\b`;
/** Time since 1970 in milli-, micro- or nanoseconds, or a date and time run together. */
const TIMESTAMP = /^1[4-9]\d{11}(?:\d{3}){0,2}$|^20\d\d[01]\d[0-3]\d[0-2]/;

const GAP = String.raw`(?:[ \t]{1,3}| ?[-./_+] ?| ?\r?\n)`;
/** How cards are grouped, longest first, since other numbers may follow one. */
const GROUPINGS = ['12,19', '4 4 4 4 1,3', '4 4 4 1,7', '4 4 4,5', '4 6 4,5', '6 13', '8 8'].map((sizes) => {
    const groups = sizes.split(' ').map((size) => String.raw`\d{${size}}`);
    return new RegExp(String.raw`${groups.join(GAP)}(?!\d)`, 'y');
});
/** Single digits and pairs count only as a whole run, or every list of numbers would hold a card. */
const SPREAD_OUT = String.raw`(?<!\d\W{0,3})(?:[3-6](?:[ -]\d){14,15}|[45]\d(?: \d\d){7})(?![ -]?\d)`;
const SHAPES = [...GROUPINGS, new RegExp(SPREAD_OUT, 'y')];

function passesLuhn(digits: string): boolean {
    let sum = 0;
    for (let at = 0; at < digits.length; at++) {
        const digit = Number(digits[digits.length - 1 - at]) * (at % 2 ? 2 : 1);
        sum += digit > 9 ? digit - 9 : digit;
    }
    return sum % 10 === 0;
}

function issuerOf(digits: string): string | undefined {
    // Visa's old 13-digit numbers are still on file in places.
    if (/^4\d{12}$/.test(digits)) return 'Visa';
    return creditCardType(digits).find(({ lengths }) => lengths.includes(digits.length))?.niceType;
}

/** A fraction's digits, a stretch of a hash, UUID or IBAN, or a number that its label calls something else. */
function isPartOfSomethingElse(left: string, number: string, right: string): boolean {
    if (/\b[\da-f]{8}-(?:[\da-f]{4}-){0,3}$|\d[a-f]{1,8}$|\b0x$/i.test(left)) return true;
    if (/^[a-f]{1,8}\d|^-[\da-f]{12}/i.test(right)) return true;
    if (/\D/.test(number)) return /\b[A-Z]{2}\d\d(?: [A-Z\d]{4}){0,4} $/.test(left);
    if (/\d\.$/.test(left) || /^\.\d/.test(right) || (left.endsWith('+') && number.length < 15)) return true;
    return isOtherNumber(left, left.length) && !CARD_WORD.test(left);
}

function reasonFor(left: string, number: string, right: string): string | undefined {
    const digits = digitsOf(number);
    if (!passesLuhn(digits) || /^(\d)\1+$/.test(digits) || TIMESTAMP.test(digits)) return;
    if (isPartOfSomethingElse(left, number, right)) return;
    if (CARD_WORD.test(left + right) && !isOtherNumber(left, left.length))
        return 'A number with a valid card checksum, beside a word for a card';
    // Twelve digits pass the checksum by chance too often.
    const issuer = digits.length > 12 ? issuerOf(digits) : undefined;
    return issuer && `In the range of ${issuer}, with a valid checksum`;
}

export const card: Rule = {
    pattern: new RegExp(String.raw`(?<!\d)(?=\d{12}|\d{4,8}${GAP}\d{4}(?:${GAP}?\d){4}|${SPREAD_OUT})\d`, 'g'),
    read({ index: start }, text) {
        for (const shape of SHAPES) {
            const number = matchAt(shape, text, start)?.[0];
            if (!number) continue;
            const end = start + number.length;
            const reason = reasonFor(before(text, start, 60), number, text.slice(end, end + 30));
            if (reason) return [finding('CARD', { start, end }, reason), ...detailsBeside(text, { start, end })];
        }
        return [];
    },
};
