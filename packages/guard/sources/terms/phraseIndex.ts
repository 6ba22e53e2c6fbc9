import type { Span } from '../normalise/view';
import { type Token, tokenFrom, tokensOf, UNSPACED_SCRIPT } from './tokens';

interface Node<Value> {
    next?: Map<string, Node<Value>>;
    values?: Value[];
}

export interface PhraseMatch<Value> extends Span {
    value: Value;
}

/** Signs that can stand between a phrase's words: `blue-heron`, `blue_heron.pdf`, `Blue **Heron**`, quoted mail. */
const JOINERS = new Set('-_*~`>+');
const MOST_JOINERS = 4;

/** The word that follows `token` across joining signs, if there is one. */
function joinedWord(text: string, token: Token): Token | undefined {
    if (!token.isWord) return undefined;
    let next = tokenFrom(text, token.end);
    for (let skipped = 0; next && JOINERS.has(next.folded) && skipped < MOST_JOINERS; skipped++) {
        next = tokenFrom(text, next.end);
    }
    return next?.isWord ? next : undefined;
}

/** Spacing counts beside a sign, so that `.NET` isn't found in "the end. Net income". */
function keyOf(token: Token, previous: Token | undefined): string {
    const spaced = previous && token.start > previous.end && !(token.isWord && previous.isWord);
    return spaced ? ` ${token.folded}` : token.folded;
}

/** A trie over words: the time to search a text doesn't depend on how many phrases there are. */
export class PhraseIndex<Value> {
    private readonly root: Node<Value> = {};

    get isEmpty(): boolean {
        return !this.root.next;
    }

    /** `phrase` is normalised text. Values are compared by identity. */
    add(phrase: string, value: Value): void {
        const tokens = tokensOf(phrase).filter((token, at, all) => {
            const isHyphen = token.folded === '-' || token.folded === '_';
            return !(isHyphen && all[at - 1]?.isWord && all[at + 1]?.isWord);
        });
        const keys = tokens.map((token, at) => keyOf(token, tokens[at - 1]));
        this.insert(keys, value);
        // "Blue Heron" is also written BlueHeron, but "A To" must not claim the word "ato".
        const joined = keys.join('');
        const canJoin =
            keys.length > 1 && (joined.length > 5 || /[a-z]\d/.test(joined)) && tokens.every(({ isWord }) => isWord);
        if (canJoin && !UNSPACED_SCRIPT.test(joined)) this.insert([joined], value);
    }

    /** For each value, its longest matches in normalised `text`, in reading order. */
    find(text: string): PhraseMatch<Value>[] {
        const matches: PhraseMatch<Value>[] = [];
        const reached = new Map<Value, number>();
        for (let token = tokenFrom(text, 0); token; token = tokenFrom(text, token.end)) {
            const node = this.root.next?.get(token.folded);
            if (!node) continue;
            const ends = new Map<Value, number>();
            this.follow(text, node, token, ends);
            for (const [value, end] of ends) {
                if (end <= (reached.get(value) ?? 0)) continue;
                reached.set(value, end);
                matches.push({ start: token.start, end, value });
            }
        }
        return matches;
    }

    private follow(text: string, node: Node<Value>, token: Token, ends: Map<Value, number>): void {
        for (const value of node.values ?? []) ends.set(value, Math.max(token.end, ends.get(value) ?? 0));
        const next = node.next && tokenFrom(text, token.end);
        if (!next) return;
        for (const candidate of next.isWord ? [next] : [next, joinedWord(text, token)]) {
            const child = candidate && node.next?.get(keyOf(candidate, token));
            if (child) this.follow(text, child, candidate, ends);
        }
    }

    private insert(keys: string[], value: Value): void {
        if (keys.length === 0) return;
        let node = this.root;
        for (const key of keys) {
            node.next ??= new Map();
            const child = node.next.get(key) ?? {};
            node.next.set(key, child);
            node = child;
        }
        node.values ??= [];
        if (!node.values.includes(value)) node.values.push(value);
    }
}
