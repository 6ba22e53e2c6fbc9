import type { WordSet } from './wordSet';

export enum Kind {
    Word,
    Number,
    Symbol,
    /** A hash, key or other run that keeps switching between letters and digits. */
    Code,
    Placeholder,
}

/** What separates a token from the one before it. */
export enum Gap {
    None,
    Space,
    Wide,
    Line,
    Paragraph,
}

export interface Token {
    start: number;
    end: number;
    kind: Kind;
    gap: Gap;
}

const PIECE = /(\[[A-Z][A-Z_]{1,30}_\d{1,6}\])|([\p{L}\p{N}][\p{L}\p{M}\p{N}]{0,999})|(\S)\3{0,99}/gu;
const LETTERS_OR_DIGITS = /(\p{N}+)|[\p{L}\p{M}]+/gu;
const DIGIT = /\p{N}/u;
const CAMEL_CASE = /^\p{Lu}?\p{Ll}{2,}(?:\p{Lu}\p{Ll}+)+$/u;
const HUMP = /\p{Lu}?\p{Ll}+/gu;
const MOST_PARTS = 3;

function gapBetween(text: string, from: number, to: number): Gap {
    if (from === 0) return Gap.Paragraph;
    if (from === to) return Gap.None;
    if (to - from === 1 && text[from] === ' ') return Gap.Space;
    const lines = text.slice(from, to).split('\n', 3).length;
    return lines === 1 ? Gap.Wide : lines === 2 ? Gap.Line : Gap.Paragraph;
}

/** Cuts text into words, numbers and symbols. Camel case is split unless the whole is a known word ("McDonald"). */
export function tokenise(text: string, lexicon: WordSet): Token[] {
    const tokens: Token[] = [];
    let previousEnd = 0;
    const add = (start: number, length: number, kind: Kind): void => {
        tokens.push({ start, end: start + length, kind, gap: gapBetween(text, previousEnd, start) });
        previousEnd = start + length;
    };
    const addWord = (start: number, word: string): void => {
        if (!CAMEL_CASE.test(word) || lexicon.rowOf(word.toLowerCase())) add(start, word.length, Kind.Word);
        else for (const hump of word.matchAll(HUMP)) add(start + hump.index, hump[0].length, Kind.Word);
    };
    for (const { 0: piece, 1: placeholder, 2: run, index } of text.matchAll(PIECE)) {
        if (!run) add(index, piece.length, placeholder ? Kind.Placeholder : Kind.Symbol);
        else if (!DIGIT.test(run)) addWord(index, run);
        else {
            const parts = [...run.matchAll(LETTERS_OR_DIGITS)];
            if (parts.length > MOST_PARTS) add(index, run.length, Kind.Code);
            else {
                for (const part of parts) {
                    if (part[1]) add(index + part.index, part[0].length, Kind.Number);
                    else addWord(index + part.index, part[0]);
                }
            }
        }
    }
    return tokens;
}
