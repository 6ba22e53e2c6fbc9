import { CHINESE_SURNAME, KOREAN_SURNAME, NO_NAME, UNMISTAKABLE_SURNAME } from '../terms/caselessWords';
import type { TaggedSpan } from './types';

const NEAR_CERTAIN = 0.99;
const CASED_WORDS = /\p{LC}(?:[^\p{Lo}]*[\p{LC}\d])?/gu;
/** A greeting or small word, or a run of Thai that is longer than names are. */
const PHRASE = new RegExp(String.raw`(?<!\p{Lo})${NO_NAME}(?![\p{Lo}\p{M}])|\p{sc=Thai}{16}`, 'u');
const EAST_ASIAN = /[\p{sc=Han}\p{sc=Hangul}]/u;
/** A family name and a short given name. */
const EAST_ASIAN_NAME = new RegExp(
    String.raw`^(?:${CHINESE_SURNAME} ?\p{Lo}{1,2}|${KOREAN_SURNAME} ?\p{Lo}{2})(?!\p{Lo})|^\p{sc=Han}{2} \p{sc=Han}{1,2}$`,
    'u',
);
/** These need no certainty from the model. */
const UNMISTAKABLE_NAME = new RegExp(String.raw`^${UNMISTAKABLE_SURNAME} ?[\p{sc=Han}\p{sc=Hangul}]{1,2}$`, 'u');

const count = (text: string, letters: RegExp): number => text.match(letters)?.length ?? 0;
const isCaseless = (text: string): boolean =>
    /\p{Lo}/u.test(text) && 3 * count(text, /\p{Lo}/gu) > count(text, /\p{L}/gu);

function surePartsOf(text: string, span: TaggedSpan): TaggedSpan[] {
    const found = text.slice(span.start, span.end);
    const hasNameShape = !PHRASE.test(found) && (!EAST_ASIAN.test(found) || EAST_ASIAN_NAME.test(found));
    const cased = [...found.matchAll(CASED_WORDS)];
    // "Mary 王" is one name, but "请联系 John Smith" is a name in a sentence.
    if (cased.length > 0 && (span.label !== 'PERSON' || count(found, /\p{Lo}/gu) <= 2)) return [span];
    if (UNMISTAKABLE_NAME.test(found)) return [span];
    if (span.score >= NEAR_CERTAIN && (hasNameShape || span.label !== 'PERSON')) return [span];
    return cased.map(({ 0: words, index }) => ({
        ...span,
        start: span.start + index,
        end: span.start + index + words.length,
    }));
}

/**
 * The network has seen names in scripts without case (Chinese, Arabic, Thai and others) but hardly any prose, so it
 * takes whole sentences for names. In a text written in such a script, only its surest guesses about that script stand.
 */
export function withoutCaselessGuesses(text: string, spans: TaggedSpan[]): TaggedSpan[] {
    return spans.length > 0 && isCaseless(text) ? spans.flatMap((span) => surePartsOf(text, span)) : spans;
}
