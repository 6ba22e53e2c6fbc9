// Training reads its features from this file too, so the two can't drift apart.
import { Kind, type Token } from './tokenise';
import { hashText, type WordSet } from './wordSet';

const GRAM_BUCKETS = 1 << 15;
const PREFIXES = [2, 4, 5];
const SUFFIXES = [3, 4, 5];
const INNER_TRIGRAMS = 4;

/** A token's lexicon row, shape and gap, then its character n-grams. All zeros mark the edge of the text. */
export const FEATURE_COUNT = 3 + PREFIXES.length + SUFFIXES.length + INNER_TRIGRAMS;

const LONGEST_SHAPE = 7;
const MARKS = /\p{M}/gu;

function keyOf(piece: string, kind: Kind): string {
    if (kind === Kind.Word) return piece.toLowerCase();
    if (kind === Kind.Number) return /^(?:19|20)\d\d$/.test(piece) ? '1999' : '0'.repeat(Math.min(piece.length, 8));
    if (kind === Kind.Symbol) return piece.replace(/[’‘´]/g, "'").replace(/[“”„]/g, '"').slice(0, 2);
    return kind === Kind.Code ? '<code>' : '<placeholder>';
}

/** Kinds other than a word keep their own number; words are told apart by case. */
function casingOf(piece: string, key: string, kind: Kind): number {
    if (kind !== Kind.Word) return kind;
    const isUpper = piece === piece.toUpperCase();
    if (piece === key) return isUpper ? 5 : 6;
    if (isUpper) return 7;
    return piece.slice(1) === key.slice(1) ? 8 : 9;
}

export function writeFeatures(text: string, token: Token, lexicon: WordSet, out: Int32Array, offset: number): void {
    const piece = text.slice(token.start, token.end);
    const key = keyOf(piece, token.kind);
    let at = offset;
    out[at++] = lexicon.rowOf(key) || lexicon.rowOf(key.normalize('NFD').replace(MARKS, ''));
    out[at++] = casingOf(piece, key, token.kind) * (LONGEST_SHAPE + 1) + Math.min(piece.length, LONGEST_SHAPE);
    out[at++] = token.gap;

    const framed = `^${key}$`;
    const gram = (start: number, end: number): number =>
        hashText(framed, Math.max(start, 0), Math.min(end, framed.length)) % GRAM_BUCKETS;
    for (const length of PREFIXES) out[at++] = gram(0, length);
    for (const length of SUFFIXES) out[at++] = gram(framed.length - length, framed.length);
    for (let step = 0; step < INNER_TRIGRAMS; step++) {
        const start = Math.floor(((framed.length - 3) * (step + 1)) / (INNER_TRIGRAMS + 1));
        out[at++] = gram(start, start + 3);
    }
}
