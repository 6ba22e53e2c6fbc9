import type { Span } from '../normalise/view';

export interface Slice {
    text: string;
    /** Moves spans found in the slice to their place in the whole, and drops those that lie only in its margins. */
    place<Found extends Span>(spans: Found[]): Found[];
}

/** Read on both sides of a slice, so that a name on its edge is seen whole and in context. */
const MARGIN = 200;

/** The first word break at or after `at`, if one is near. */
function breakNear(text: string, at: number): number {
    if (at <= 0 || at >= text.length) return Math.max(0, Math.min(at, text.length));
    return at + Math.max(0, text.slice(at, at + 50).search(/\s/));
}

/** Cuts a long text into pieces, between which a scan can pause. */
export function* slicesOf(text: string, size: number): Generator<Slice> {
    for (let core = 0; core < text.length; core += size) {
        const from = breakNear(text, core - MARGIN);
        yield {
            text: text.slice(from, breakNear(text, core + size + MARGIN)),
            place: (spans) =>
                spans
                    .map((span) => ({ ...span, start: from + span.start, end: from + span.end }))
                    .filter(({ start, end }) => end > core && start < core + size),
        };
    }
}
