import creditCardType from 'credit-card-type';
import type { Detection } from '../detection';
import type { Span } from '../normalise/view';
import { isOtherNumber } from './otherNumber';
import { before, finding, matchAt, type Rule, regex, spanOf, tailOf } from './rule';

const CARD_WORD = regex('i')`
    card|\b(?:cc|ccn|pan|visa|amex|maestro|jcb|diners|credit|debit|carte|tarjeta|carta|cartão)\b|karte|kaart|カード|卡`;
const GROUPINGS = /^(?:\d\d|4,4,4(?:,[1-7])?|4,4,4,4,[1-3]|4,6,[45]|4,4,5|6,13|8,8|(?:1,){12,18}1|(?:2,){7}2)$/;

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

function reasonFor(groups: string[], context: () => string): string | undefined {
    const digits = groups.join('');
    if (digits.length < 12 || digits.length > 19 || !GROUPINGS.test(groups.map(({ length }) => length).join())) return;
    if (/^(\d)\1+$/.test(digits) || !passesLuhn(digits)) return;
    if (CARD_WORD.test(context())) return 'A number with a valid card checksum, beside a word for a card';
    // Short numbers pass the checksum by chance too often, and so do rows of small ones.
    if (digits.length < 13 || (groups.length > 5 && digits.length !== 16)) return;
    if (groups.length > 5 && !/^(?:4|5[1-5])/.test(digits)) return;
    const issuer = issuerOf(digits);
    return issuer && `In the range of ${issuer}, with a valid checksum`;
}

const EXPIRY = String.raw`(?:0?[1-9]|1[0-2]) ?[/-] ?(?:20)?\d\d(?![\d/-]?\d)`;
const BARE_DETAIL = regex(
    'y',
)`(?:[ \t\n,;|/"'(-]{1,5})(?:(${EXPIRY})|(\d{3,4})(?=[ \t,;|/"']{1,4}${EXPIRY}|[.)"']?[ \t]*(?:$|[\r\n,;|])))`;
const LABELLED_DETAIL = regex('gi')`
    (?:exp|valid|good thru|gültig|ablauf|caduc|venc|scad)[a-zé_. ]{0,16}?[\s"':=]{0,5}
    (${EXPIRY}|(?:0[1-9]|1[0-2])[. ]?(?:20)?\d\d\b|20\d\d-[01]\d\b|\b(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]{0,6}\.? (?:20)?\d\d\b|(?:20\d)?\d\d?\b(?![ /.-]\w))
    |\b(?:code|cid|csc|pin|back)\b[a-z ]{0,10}[\s"':=#]{0,5}(\d{3,4})\b`;

/** The expiry and security code that stand beside a card number. */
function detailsBeside(text: string, card: Span): Detection[] {
    const details: Detection[] = [];
    const add = ([, expiry, code = '']: RegExpExecArray, end: number): void => {
        const span = { start: end - (expiry ?? code).length, end };
        details.push(finding(expiry ? 'CARD_EXPIRY' : 'CARD_CODE', span, 'Stands beside a card number'));
    };
    const addBare = (from: number, most: number): void => {
        const bare = most > 0 && matchAt(BARE_DETAIL, text, from);
        if (!bare) return;
        add(bare, spanOf(bare).end);
        addBare(spanOf(bare).end, most - 1);
    };
    addBare(card.end, 2);
    const from = Math.max(0, card.start - 60);
    for (const match of text.slice(from, card.end + 140).matchAll(LABELLED_DETAIL)) {
        const end = from + spanOf(match).end;
        if (end > card.start && end <= card.end) continue;
        add(match, end);
        if (match[1] && end > card.end) addBare(end, 1);
    }
    return details;
}

/** Each group of digits that opens twelve or more, so that a card is found among other numbers too. */
const DIGIT_RUN = /(?:\d+(?:[ \t]{1,3}| ?[-./_] ?| ?\r?\n)?){1,19}/y;

export const card: Rule = {
    pattern: /(?<!\d)\d(?=(?:[ \t\r\n./_-]{0,3}\d){11})/g,
    read({ index: start }, text) {
        const run = matchAt(DIGIT_RUN, text.slice(start, start + 64), 0)?.[0] ?? '';
        const groups = [...run.matchAll(/\d+/g)];
        const left = before(text, start, 60);
        // Single digits count only as a whole run, or every list of numbers would hold a card.
        const isSmall = (groups[0]?.[0].length ?? 0) < 4;
        if (isSmall && (/\d\W{0,3}$/.test(left.slice(-4)) || groups.length > 16)) return [];
        for (let count = groups.length; count >= (isSmall ? groups.length : 1); count--) {
            const end = start + spanOf(groups[count - 1] as RegExpExecArray).end;
            const context = (): string => left + text.slice(end, end + 30);
            const reason = reasonFor(
                groups.slice(0, count).map(([digits]) => digits),
                context,
            );
            if (!reason || isPartOfSomethingElse(left, text.slice(end, end + 12), count)) continue;
            return [finding('CARD', { start, end }, reason), ...detailsBeside(text, { start, end })];
        }
        return [];
    },
};

/** A fraction's digits, a stretch of a hash or UUID, or a number that its label calls something else. */
function isPartOfSomethingElse(left: string, right: string, groups: number): boolean {
    if (/\+$/.test(left) || /(?:\b|\d)[\da-f]{4}-$|\d[a-f]{1,8}$|\b0x$/i.test(left)) return true;
    if (/^[a-f]{1,8}\d|^-[\da-f]{12}/i.test(right)) return true;
    if (groups > 1) return /\b[A-Z]{2}\d\d(?: [A-Z\d]{4}){0,4} $/.test(left);
    return /\d\.$/.test(left) || /^\.\d/.test(right) || (isOtherNumber(left, left.length) && !CARD_WORD.test(left));
}

export const cardCode: Rule = {
    pattern: regex('gi')`
        (?<![a-z])(?:cv[vcn]2?|cav2|card[ _-]?(?:security|verification)[ _-]?(?:code|value)|security[ _-]?code
        |(?:karten)?prüf(?:nummer|ziffer)|cryptogramme(?: visuel)?|código de seguridad)
        (?: (?:code|number))?(?: (?:is|was|ist|est|es))?[\s"':=#*-]{0,6}(\d{3,4})\b`,
    read: (match) => [finding('CARD_CODE', tailOf(match, match[1] as string), "Labelled as a card's security code")],
};
