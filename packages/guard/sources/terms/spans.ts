import type { Span } from '../normalise/view';

/** Reading order; of two spans that start together, the longer comes first. */
export const byPosition = (a: Span, b: Span): number => a.start - b.start || b.end - a.end;

/** Sorts `spans`, and drops each that lies within another of the same kind. */
export function dropNested<Item extends Span>(spans: Item[], kindOf: (span: Item) => string): Item[] {
    const reached = new Map<string, number>();
    return spans.toSorted(byPosition).filter((span) => {
        const kind = kindOf(span);
        if (span.end <= (reached.get(kind) ?? 0)) return false;
        reached.set(kind, span.end);
        return true;
    });
}

/** Sorts `spans`, and joins those that overlap or whose gap `bridges` accepts. The first one's fields stay. */
export function joinSpans<Item extends Span>(spans: Item[], bridges: (gap: Span) => boolean = () => false): Item[] {
    const joined: Item[] = [];
    for (const span of spans.toSorted(byPosition)) {
        const last = joined.at(-1);
        if (last && (span.start < last.end || bridges({ start: last.end, end: span.start }))) {
            if (span.end > last.end) joined[joined.length - 1] = { ...last, end: span.end };
        } else {
            joined.push(span);
        }
    }
    return joined;
}
