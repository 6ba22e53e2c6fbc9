export interface Span {
    start: number;
    end: number;
}

/** A rewritten text that remembers where each of its characters came from. */
export interface View {
    text: string;
    /** The smallest stretch of the original that holds everything behind `span`. */
    toOriginal(span: Span): Span;
}

export const identityView = (text: string): View => ({ text, toOriginal: ({ start, end }) => ({ start, end }) });

/** Replaces each match of `pattern` in a view. Only replacements that move offsets are remembered. */
export function rewrite(source: View, pattern: RegExp, replace: (found: string, at: number) => string): View {
    const starts: number[] = [];
    const ends: number[] = [];
    const sourceEnds: number[] = [];
    // Joined as it goes: `String.replace` would hold millions of matches at once.
    const blocks: string[] = [];
    const pieces: string[] = [];
    let [copied, shift] = [0, 0];
    for (const { 0: found, index: at } of source.text.matchAll(pattern)) {
        const replacement = replace(found, at);
        if (replacement === found) continue;
        if (found.length !== 1 || replacement.length !== 1) {
            starts.push(at + shift);
            ends.push(at + shift + replacement.length);
            sourceEnds.push(at + found.length);
            shift += replacement.length - found.length;
        }
        if (pieces.push(source.text.slice(copied, at), replacement) > 8_000) blocks.push(pieces.splice(0).join(''));
        copied = at + found.length;
    }
    if (copied === 0) return source;
    const text = [...blocks, ...pieces, source.text.slice(copied)].join('');

    const afterEdit = (edit: number, at: number): number => (sourceEnds[edit] ?? 0) + at - (ends[edit] ?? 0);
    const originOf = (at: number): Span => {
        const edit = countUpTo(starts, at) - 1;
        if (at >= (ends[edit] ?? 0)) return { start: afterEdit(edit, at), end: afterEdit(edit, at) + 1 };
        return { start: afterEdit(edit - 1, starts[edit] as number), end: sourceEnds[edit] as number };
    };
    return {
        text,
        toOriginal: ({ start, end }) => source.toOriginal({ start: originOf(start).start, end: originOf(end - 1).end }),
    };
}

/** How many of the ascending `values` are at most `limit`. */
export function countUpTo(values: readonly number[], limit: number): number {
    let low = 0;
    let high = values.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if ((values[middle] as number) <= limit) low = middle + 1;
        else high = middle;
    }
    return low;
}
