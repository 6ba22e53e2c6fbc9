import type { TaggedSpan } from './types';

const NEAR_CERTAIN = 0.99;

const count = (text: string, letters: RegExp): number => text.match(letters)?.length ?? 0;
const isCaseless = (text: string): boolean => 3 * count(text, /\p{Lo}/gu) > count(text, /\p{L}/gu);

/**
 * The network has seen names in scripts without case (Chinese, Arabic, Thai and others) but hardly any prose, so it
 * takes whole sentences for names. In a text written in such a script, only its surest guesses about that script stand.
 */
export function withoutCaselessGuesses(text: string, spans: TaggedSpan[]): TaggedSpan[] {
    const isGuess = ({ start, end, score }: TaggedSpan): boolean =>
        score < NEAR_CERTAIN && !/\p{LC}/u.test(text.slice(start, end));
    return spans.some(isGuess) && isCaseless(text) ? spans.filter((span) => !isGuess(span)) : spans;
}
