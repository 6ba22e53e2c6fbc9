interface Range {
    start: number;
    end: number;
}

export interface Piece<Span> {
    start: number;
    text: string;
    span?: Span;
}

/** Cuts a text into plain pieces and marked ones. Where spans overlap, the one that starts first is kept whole. */
export function splitBySpans<Span extends Range>(text: string, spans: readonly Span[]): Piece<Span>[] {
    const pieces: Piece<Span>[] = [];
    let position = 0;
    for (const span of [...spans].sort((a, b) => a.start - b.start || b.end - a.end)) {
        const start = Math.max(span.start, position);
        const end = Math.min(span.end, text.length);
        if (end <= start) continue;
        if (start > position) pieces.push({ start: position, text: text.slice(position, start) });
        pieces.push({ start, text: text.slice(start, end), span });
        position = end;
    }
    if (position < text.length) pieces.push({ start: position, text: text.slice(position) });
    return pieces;
}
