import type { TaggedSpan, Tagger } from '../tagger/types';
import type { Pause } from './rule';

const SLICE = 4_000;
/** Read on both sides of a slice, so that a name on its edge is seen whole and in context. */
const MARGIN = 200;

/** The first word break at or after `at`, if one is near. */
function breakNear(text: string, at: number): number {
    if (at <= 0 || at >= text.length) return Math.max(0, Math.min(at, text.length));
    return at + Math.max(0, text.slice(at, at + 50).search(/\s/));
}

/** Tags a long text a slice at a time, pausing between them. */
export async function tagInSlices(text: string, tagger: Tagger, pause: Pause): Promise<TaggedSpan[]> {
    const spans: TaggedSpan[] = [];
    for (let start = 0; start < text.length; start += SLICE) {
        const from = breakNear(text, start - MARGIN);
        for (const span of await tagger.tag(text.slice(from, breakNear(text, start + SLICE + MARGIN)))) {
            const moved = { ...span, start: from + span.start, end: from + span.end };
            if (moved.end > start && moved.start < start + SLICE) spans.push(moved);
        }
        await pause();
    }
    return spans;
}
