import type { Span } from '../normalise/view';
import { type Token, tokenFrom, tokensOf, UNSPACED_SCRIPT } from './tokens';

/** Most nodes have one child, which they hold themselves: a map for each would take five times the memory. */
interface Node<Value> {
    key: string;
    next: Node<Value> | Map<string, Node<Value>> | undefined;
    values: Value[] | undefined;
}

function childOf<Value>({ next }: Node<Value>, key: string): Node<Value> | undefined {
    if (next instanceof Map) return next.get(key);
    return next?.key === key ? next : undefined;
}

function addChild<Value>(node: Node<Value>, key: string): Node<Value> {
    const child = { key, next: undefined, values: undefined };
    if (node.next && !(node.next instanceof Map)) node.next = new Map([[node.next.key, node.next]]);
    node.next = node.next ? node.next.set(key, child) : child;
    return child;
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
    private readonly root: Node<Value> = { key: '', next: undefined, values: undefined };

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
            const node = childOf(this.root, token.folded);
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
            const child = candidate && childOf(node, keyOf(candidate, token));
            if (child) this.follow(text, child, candidate, ends);
        }
    }

    private insert(keys: string[], value: Value): void {
        if (keys.length === 0) return;
        let node = this.root;
        for (const key of keys) node = childOf(node, key) ?? addChild(node, key);
        if (!node.values?.includes(value)) node.values = node.values?.concat([value]) ?? [value];
    }
}
