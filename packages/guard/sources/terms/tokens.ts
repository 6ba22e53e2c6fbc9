import { foldCase } from '../normalise/fold';
import type { Span } from '../normalise/view';

/** A word, a character of a script that marks no word breaks, or one sign. */
export interface Token extends Span {
    folded: string;
    isWord: boolean;
}

// Korean has spaces, but writes its particles onto the word before them.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
export const UNSPACED_SCRIPT = new RegExp(`[${UNSPACED}]`, 'u');
const WORD = new RegExp(String.raw`[[\p{L}\p{Nd}\p{M}]--[${UNSPACED}]]+|[${UNSPACED}]`, 'yv');
const SPACE = /\s/;

const isAsciiWordCode = (code: number): boolean =>
    (code >= 97 && code <= 122) || (code >= 65 && code <= 90) || (code >= 48 && code <= 57);
const isSpaceAt = (text: string, at: number): boolean => {
    const code = text.charCodeAt(at);
    return code <= 32 || (code > 127 && SPACE.test(text.charAt(at)));
};

/** The first token of normalised `text` at or after `from`. */
export function tokenFrom(text: string, from: number): Token | undefined {
    let start = from;
    while (start < text.length && isSpaceAt(text, start)) start++;
    if (start >= text.length) return undefined;

    let end = start;
    while (end < text.length && isAsciiWordCode(text.charCodeAt(end))) end++;
    if (end === text.length || text.charCodeAt(end) < 128) {
        const isWord = end > start;
        if (!isWord) end++;
        return { start, end, isWord, folded: text.slice(start, end).toLowerCase() };
    }
    WORD.lastIndex = start;
    const word = WORD.exec(text)?.[0];
    const found = word ?? String.fromCodePoint(text.codePointAt(start) as number);
    return { start, end: start + found.length, isWord: word !== undefined, folded: foldCase(found) };
}

export function tokensOf(text: string): Token[] {
    const tokens: Token[] = [];
    for (let token = tokenFrom(text, 0); token; token = tokenFrom(text, token.end)) tokens.push(token);
    return tokens;
}
