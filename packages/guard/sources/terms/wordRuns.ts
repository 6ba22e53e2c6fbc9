import { normalise, readingsOf } from '../normalise/normalise';
import { type Token, tokensOf } from './tokens';

const LONGEST_RUN = 8;

/** Words in a row. Their `key` can be hashed, to know them again without keeping them. */
export interface WordRun {
    text: string;
    key: string;
    /** Their number and length, which spares hashing nearly every run of a text. */
    shape: number;
}

const wordsIn = (text: string): Token[] => tokensOf(text).filter(({ isWord }) => isWord);
const shapeOf = (count: number, letters: number): number => letters * LONGEST_RUN + count - 1;

function runOf(text: string, words: Token[]): WordRun {
    const folded = words.map((word) => word.folded);
    return {
        text: text.slice(words[0]?.start, words.at(-1)?.end),
        key: folded.join(' '),
        shape: shapeOf(words.length, folded.join('').length),
    };
}

/** Cuts a value into runs of at most `length` words. The last may overlap the one before, so that none is short. */
export function wordRunsOf(value: string, length = LONGEST_RUN): WordRun[] {
    const { text } = normalise(value);
    const words = wordsIn(text);
    const runs: WordRun[] = [];
    for (let at = 0; at < words.length; at += length) {
        const first = Math.max(0, Math.min(at, words.length - length));
        runs.push(runOf(text, words.slice(first, first + length)));
    }
    return runs;
}

/** The distinct runs of a text that have one of `shapes`. */
export function wordRunsIn(written: string, shapes: ReadonlySet<number>): WordRun[] {
    const runs = new Map<string, WordRun>();
    for (const { text } of readingsOf(written)) {
        const words = wordsIn(text);
        for (let first = 0; first < words.length; first++) {
            let letters = 0;
            for (let count = 1; count <= Math.min(LONGEST_RUN, words.length - first); count++) {
                letters += (words[first + count - 1] as Token).folded.length;
                if (!shapes.has(shapeOf(count, letters))) continue;
                const run = runOf(text, words.slice(first, first + count));
                runs.set(run.text, run);
            }
        }
    }
    return [...runs.values()];
}
