const CONTEXT_CHARS = 40;
const MATCH_CHARS = 240;

export interface Excerpt {
    before: string;
    match: string;
    after: string;
}

/** A flagged span with a few whole words on each side, on one line. */
export function excerptAround(text: string, { start, end }: { start: number; end: number }): Excerpt {
    const before = text.slice(Math.max(0, start - CONTEXT_CHARS), start);
    const after = text.slice(end, end + CONTEXT_CHARS);
    const match = text.slice(start, end);
    return {
        before: oneLine(start > CONTEXT_CHARS ? `…${before.replace(/^\S*\s/, '')}` : before),
        match: oneLine(match.length > MATCH_CHARS ? `${match.slice(0, MATCH_CHARS)}…` : match),
        after: oneLine(end + CONTEXT_CHARS < text.length ? `${after.replace(/\s\S*$/, '')}…` : after),
    };
}

function oneLine(text: string): string {
    return text.replace(/\s+/g, ' ');
}
