import { hash } from 'node:crypto';
import { foldForMatch } from '@gateway/guard';
import { perInstance, type Services } from '@/services';

const HASH_BYTES = 8;
/** Scripts that are written without spaces count each character as a word. */
const WORD =
    /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])[\p{L}\p{M}\p{N}])+/gu;

const searchKey = perInstance(({ cipher }) => cipher.deriveKey('search').toString('base64'));

function wordsIn(chunk: string): string[] {
    // Most text is ASCII, which needs no Unicode folding.
    return (/^[!-~]*$/.test(chunk) ? chunk.toLowerCase().match(/[a-z\d]+/g) : foldForMatch(chunk).match(WORD)) ?? [];
}

/** A text's distinct words, folded. */
function wordsOf(text: string): string[] {
    return [...new Set([...new Set(text.split(/\s+/))].flatMap(wordsIn))];
}

/** A keyed hash, in hex. The same word hashes differently in each `scope`. */
export function wordHasher(services: Services, scope: string): (word: string) => string {
    const prefix = `${searchKey(services)}${scope}\n`;
    return (word) => hash('sha256', prefix + word).slice(0, HASH_BYTES * 2);
}

/** The hashes of a user's words, sorted and packed. */
export function searchWords(services: Services, userId: string, text: string): Buffer {
    return Buffer.from(wordsOf(text).map(wordHasher(services, userId)).sort().join(''), 'hex');
}

export function splitSearchWords(packed: Buffer): Buffer[] {
    return Array.from({ length: packed.length / HASH_BYTES }, (_, at) =>
        packed.subarray(at * HASH_BYTES, (at + 1) * HASH_BYTES),
    );
}
