/** FNV-1a over UTF-16 code units. The weights are keyed by it, so a change means training again. */
export function hashText(text: string, start = 0, end = text.length): number {
    let hash = 0x811c9dc5;
    for (let at = start; at < end; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
    return hash >>> 0;
}

/** A word list kept as sorted hashes: four bytes a word, with nothing to parse at start. */
export class WordSet {
    constructor(readonly hashes: Uint32Array) {}

    static of(words: string[]): WordSet {
        return new WordSet(Uint32Array.from(new Set(words.map((word) => hashText(word)))).sort());
    }

    static fromBytes(bytes: Uint8Array): WordSet {
        return new WordSet(new Uint32Array(Uint8Array.from(bytes).buffer));
    }

    /** The word's position counted from 1, or 0 if it is absent. */
    rowOf(word: string): number {
        const hash = hashText(word);
        let low = 0;
        let high = this.hashes.length;
        while (low < high) {
            const middle = (low + high) >>> 1;
            if ((this.hashes[middle] as number) < hash) low = middle + 1;
            else high = middle;
        }
        return this.hashes[low] === hash ? low + 1 : 0;
    }
}
