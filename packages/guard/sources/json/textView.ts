import { type Mark, type MarkedText, rewriteMarks } from '../policy/markedText';
import { outgoingValue } from '../policy/outgoingText';

/** A field of an API request as the scanner should read it, and how to write it back with its marks applied. */
export interface TextView {
    text: string;
    /** Cuts marks so that each lies within something that can be replaced. */
    confine(marked: MarkedText): MarkedText;
    render(marked: MarkedText): string;
    /** The separate strings that have marks. */
    pieces(marked: MarkedText): MarkedText[];
}

/** A string or number of a JSON text: where its content is in the view, and where it was written. */
interface Leaf {
    start: number;
    end: number;
    writtenStart: number;
    writtenEnd: number;
}

const STRING_OR_NUMBER = /"[^"\\]*(?:\\.[^"\\]*)*"|-?\d[\d.e+-]*/gi;

export function plainView(text: string): TextView {
    return {
        text,
        confine: (marked) => marked,
        pieces: (marked) => [marked],
        render: (marked) => rewriteMarks(marked, outgoingValue).text,
    };
}

/** JSON with its strings decoded, so that an escape hides nothing and keys still give context. Other text is plain. */
export function jsonView(json: string): TextView {
    try {
        if (!/^\s*["[{]/.test(json)) return plainView(json);
        JSON.parse(json);
    } catch {
        return plainView(json);
    }
    const leaves: Leaf[] = [];
    let text = '';
    let copiedTo = 0;
    for (const { 0: written, index } of json.matchAll(STRING_OR_NUMBER)) {
        const quote = written.startsWith('"') ? '"' : '';
        text += json.slice(copiedTo, index) + quote;
        const start = text.length;
        text += quote ? JSON.parse(written) : written;
        copiedTo = index + written.length;
        leaves.push({ start, end: text.length, writtenStart: index, writtenEnd: copiedTo });
        text += quote;
    }
    text += json.slice(copiedTo);
    return {
        text,
        confine: ({ marks }) => ({ text, marks: marksByLeaf(leaves, marks).flatMap(([, inside]) => inside) }),
        pieces: ({ marks }) => marksByLeaf(leaves, marks).map(([leaf, inside]) => contentOf(leaf, text, inside)),
        render: ({ marks }) => renderJson(json, text, marksByLeaf(leaves, marks)),
    };
}

function marksByLeaf(leaves: Leaf[], marks: Mark[]): [Leaf, Mark[]][] {
    let first = 0;
    return leaves.flatMap((leaf): [Leaf, Mark[]][] => {
        while ((marks[first]?.end ?? Infinity) <= leaf.start) first++;
        const inside: Mark[] = [];
        for (let at = first; leaf.start < leaf.end && (marks[at]?.start ?? Infinity) < leaf.end; at++) {
            const mark = marks[at] as Mark;
            inside.push({ ...mark, start: Math.max(mark.start, leaf.start), end: Math.min(mark.end, leaf.end) });
        }
        return inside.length > 0 ? [[leaf, inside]] : [];
    });
}

function contentOf({ start, end }: Leaf, text: string, marks: Mark[]): MarkedText {
    return {
        text: text.slice(start, end),
        marks: marks.map((mark) => ({ ...mark, start: mark.start - start, end: mark.end - start })),
    };
}

/** Only what changes is written anew, and a masked number becomes a string. */
function renderJson(json: string, text: string, markedLeaves: [Leaf, Mark[]][]): string {
    let rendered = '';
    let copiedTo = 0;
    for (const [leaf, marks] of markedLeaves) {
        const content = contentOf(leaf, text, marks);
        const outgoing = rewriteMarks(content, outgoingValue).text;
        if (outgoing === content.text) continue;
        rendered += json.slice(copiedTo, leaf.writtenStart) + JSON.stringify(outgoing);
        copiedTo = leaf.writtenEnd;
    }
    return rendered + json.slice(copiedTo);
}
