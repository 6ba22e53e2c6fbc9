import type { RestoredSpan } from '@gateway/contract';

/** Text, and where in it the gateway put protected values back. */
export interface RestoredText {
    text: string;
    restored: RestoredSpan[];
}

export type Inline =
    | { kind: 'text' | 'restored'; text: string }
    | { kind: 'citation'; index: number }
    | { kind: 'strong' | 'em' | 'del' | 'codespan'; children: Inline[] }
    | { kind: 'link'; destination: Destination; isImage: boolean; children: Inline[] };

export interface Destination {
    address: string;
    holdsRestored: boolean;
}

export type Alignment = 'left' | 'center' | 'right';
export type TableRow = Inline[][];

export interface CodeBlock extends RestoredText {
    kind: 'code';
    language: string;
    isGrowing: boolean;
}

export interface TableBlock {
    kind: 'table';
    alignments: Alignment[];
    header: TableRow;
    rows: TableRow[];
}

/** Each item of a list is a block of its own, so that a long list settles as it streams. */
export interface ItemBlock {
    kind: 'item';
    ordinal: number | null;
    checked: boolean | null;
    children: Block[];
}

export type Block =
    | { kind: 'paragraph'; children: Inline[] }
    | { kind: 'heading'; level: number; children: Inline[] }
    | { kind: 'quote'; children: Block[] }
    | { kind: 'rule' }
    | CodeBlock
    | TableBlock
    | ItemBlock;

export function plainText(inlines: Inline[]): string {
    return inlines
        .map((inline) => {
            if (inline.kind === 'citation') return `[${inline.index}]`;
            return 'children' in inline ? plainText(inline.children) : inline.text;
        })
        .join('');
}

/** The part of a text between two offsets, with its spans cut to fit. */
export function sliceRestored({ text, restored }: RestoredText, from: number, to = text.length): RestoredText {
    return {
        text: text.slice(from, to),
        restored: restored
            .filter((span) => span.end > from && span.start < to)
            .map((span) => ({ ...span, start: Math.max(span.start, from) - from, end: Math.min(span.end, to) - from })),
    };
}

export function appendRestored(first: RestoredText, second: RestoredText): RestoredText {
    const shift = first.text.length;
    const shifted = second.restored.map((span) => ({ ...span, start: span.start + shift, end: span.end + shift }));
    return {
        text: first.text + second.text,
        restored: shifted.length > 0 ? [...first.restored, ...shifted] : first.restored,
    };
}
