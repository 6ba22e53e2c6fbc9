import type { Detection } from '../detection';
import type { Span } from '../normalise/view';
import { finding, matchAt, type Rule, regex, spanOf, tailOf } from './rule';

const EXPIRY = String.raw`(?:0?[1-9]|1[0-2]) ?[/-] ?(?:20)?\d\d(?![\d/-]?\d)`;
const BARE_DETAIL = regex('y')`
    [ \t\n,;|/"'(-]{1,5}
    (?:(${EXPIRY})|(\d{3,4})(?=[ \t,;|/"']{1,4}${EXPIRY}|[.)"']?[ \t]*(?:$|[\r\n,;|])))`;
const LABELLED_DETAIL = regex('gi')`
    (?:exp|valid|good (?:thr|until)|gültig|ablauf|caduc|venc|scad)[a-zé_. ]{0,16}?[\s"':=]{0,5}
    (${EXPIRY}|(?:0[1-9]|1[0-2])[. ]?(?:20)?\d\d\b|20\d\d-[01]\d\b
    |\b(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]{0,6}\.? (?:20)?\d\d\b|(?:20\d)?\d\d?\b(?![ /.-]\w))
    |\b(?:code|cid|csc|pin|back)\b[a-z ]{0,10}[\s"':=#]{0,5}(\d{3,4})\b`;

/** The expiry and security code that stand beside a card number. */
export function detailsBeside(text: string, card: Span): Detection[] {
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

export const cardCode: Rule = {
    pattern: regex('gi')`
        (?<![a-z])(?:cv[vcn]2?|cav2|card[ _-]?(?:security|verification)[ _-]?(?:code|value)|security[ _-]?code
        |(?:karten)?prüf(?:nummer|ziffer)|cryptogramme(?: visuel)?|código de seguridad)
        (?: (?:code|number))?(?: (?:is|was|ist|est|es))?[\s"':=#*-]{0,6}(\d{3,4})\b`,
    read: (match) => [finding('CARD_CODE', tailOf(match, match[1] as string), "Labelled as a card's security code")],
};
