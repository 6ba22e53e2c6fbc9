import { LIMITS } from '@gateway/contract';
import type { Detection } from '@gateway/guard';

export interface PassageContent {
    text: string;
    /** Where it begins in its document. */
    start: number;
    detections: Detection[];
    /** The text on each side, so that a custom term is found where the passage cuts it. */
    margins?: [before: string, after: string];
}

/** About 200 tokens of English; the embedding model reads 256. */
const MAX_CHARS = 900;
const MIN_CHARS = 350;
const OVERLAP_CHARS = 160;
const MARGIN_CHARS = LIMITS.termChars;
const SENTENCE_END = /\n\s*|[.!?]["'’”)\]]?\s+|[。！？]/g;
/** Where a passage may end, best first. */
const ENDS = [/\n\s*\n/g, /\n/g, SENTENCE_END, /\s/g];

/** Cuts a document into passages, each with its share of the whole document's detections. */
export function* passagesCut(text: string, detections: readonly Detection[]): Generator<PassageContent> {
    const upcoming = detections.toSorted((a, b) => b.start - a.start);
    let touching: Detection[] = [];
    for (const [start, end] of ranges(text)) {
        while ((upcoming.at(-1)?.start ?? end) < end) touching.push(upcoming.pop() as Detection);
        touching = touching.filter((found) => found.end > start);
        const clipped = touching
            .filter((found) => found.start < end)
            .map((found) => ({
                ...found,
                start: Math.max(found.start, start) - start,
                end: Math.min(found.end, end) - start,
            }));
        const margins: PassageContent['margins'] = [
            text.slice(Math.max(0, start - MARGIN_CHARS), start),
            text.slice(end, end + MARGIN_CHARS),
        ];
        yield { text: text.slice(start, end), start, detections: clipped, margins };
    }
}

function* ranges(text: string): Generator<[start: number, end: number]> {
    for (let from = 0; from < text.length; ) {
        const isLast = text.length - from <= MAX_CHARS;
        const end = isLast ? text.length : bestEnd(text, from);
        const piece = text.slice(from, end);
        if (piece.trim()) yield [end - piece.trimStart().length, from + piece.trimEnd().length];
        from = isLast ? end : overlapStart(text, end);
    }
}

function bestEnd(text: string, from: number): number {
    const stretch = text.slice(from + MIN_CHARS, from + MAX_CHARS);
    for (const pattern of ENDS) {
        const last = [...stretch.matchAll(pattern)].at(-1);
        if (last) return from + MIN_CHARS + last.index + last[0].length;
    }
    return from + MAX_CHARS - (/[\uD800-\uDBFF]$/.test(stretch) ? 1 : 0);
}

/** The next passage repeats the last short sentences or rows. */
function overlapStart(text: string, end: number): number {
    const [first] = text.slice(end - OVERLAP_CHARS, end).matchAll(SENTENCE_END);
    return first ? end - OVERLAP_CHARS + first.index + first[0].length : end;
}
