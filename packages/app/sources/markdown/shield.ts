import { splitBySpans } from '@/chat/splitBySpans';
import type { RestoredText } from './document';

const FIRST_MARKER = 0xf0000;
const MARKER = /[\u{F0000}-\u{10FFFF}]/gu;
// A reply could forge a marker, directly or as a character reference, to move a value into a link.
const LOOKALIKE = /[\u{F0000}-\u{10FFFF}]|&#(?:0*\d{6,7}|x0*[\da-f]{5,6});/giu;

export interface Shielded {
    /** The text with one private-use character in place of each restored value. */
    source: string;
    /** Puts the values back into any part of `source`. */
    reveal: (part: string) => RestoredText;
}

/** Hides restored values from the Markdown parser, so that no character in them can become syntax. */
export function shield({ text, restored }: RestoredText): Shielded {
    const hidden: { value: string; placeholder?: string }[] = [];
    const hide = (value: string, placeholder?: string): string =>
        String.fromCodePoint(FIRST_MARKER + hidden.push({ value, placeholder }) - 1);

    const source = splitBySpans(text, restored)
        .map((piece) =>
            piece.span ? hide(piece.text, piece.span.placeholder) : piece.text.replace(LOOKALIKE, (it) => hide(it)),
        )
        .join('');

    function reveal(part: string): RestoredText {
        const spans: RestoredText['restored'] = [];
        let growth = 0;
        const revealed = part.replace(MARKER, (marker, at: number) => {
            const { value = marker, placeholder } = hidden[(marker.codePointAt(0) ?? 0) - FIRST_MARKER] ?? {};
            if (placeholder) spans.push({ start: at + growth, end: at + growth + value.length, placeholder });
            growth += value.length - marker.length;
            return value;
        });
        return { text: revealed, restored: spans };
    }

    return { source, reveal };
}
