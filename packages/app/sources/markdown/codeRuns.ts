import type { RestoredSpan } from '@gateway/contract';
import { splitBySpans } from '@/chat/splitBySpans';
import { type RestoredText, sliceRestored } from './document';

export type CodeTone = 'plain' | 'keyword' | 'function' | 'string' | 'number' | 'comment' | 'restored';

export interface CodeRun {
    text: string;
    tone: CodeTone;
}

export interface HighlightedNode {
    value?: string | number;
    properties?: { className?: string[] };
    children?: HighlightedNode[];
}

const PRISM_CLASSES: [CodeTone, string[]][] = [
    ['comment', ['comment', 'prolog', 'doctype']],
    ['keyword', ['keyword', 'tag', 'boolean', 'atrule', 'selector', 'important', 'property']],
    ['function', ['function', 'class-name', 'builtin', 'attr-name', 'decorator']],
    ['string', ['string', 'char', 'attr-value', 'regex', 'triple-quoted-string']],
    ['number', ['number', 'constant', 'variable', 'symbol']],
    ['plain', ['punctuation', 'operator', 'interpolation']],
];
const TONES = new Map(PRISM_CLASSES.flatMap(([tone, names]) => names.map((name) => [name, tone] as const)));

/** Flattens the highlighter's tree into runs of one colour, with restored values marked over it. */
export function codeRuns(nodes: HighlightedNode[], restored: RestoredSpan[]): CodeRun[] {
    const runs: CodeRun[] = [];
    let offset = 0;

    function add(text: string, tone: CodeTone): void {
        const previous = runs.at(-1);
        if (previous?.tone === tone) previous.text += text;
        else runs.push({ text, tone });
    }

    function visit(node: HighlightedNode, inherited: CodeTone): void {
        const innermost = node.properties?.className?.findLast((name) => TONES.has(name));
        const tone = TONES.get(innermost ?? '') ?? inherited;
        for (const child of node.children ?? []) visit(child, tone);
        const text = String(node.value ?? '');
        const spans = restored.map((span) => ({ start: span.start - offset, end: span.end - offset }));
        for (const piece of splitBySpans(text, spans)) add(piece.text, piece.span ? 'restored' : tone);
        offset += text.length;
    }

    for (const node of nodes) visit(node, 'plain');
    return runs;
}

export interface CodeSection extends RestoredText {
    firstLine: number;
    lineCount: number;
}

const SECTION_LINES = { least: 8, most: 24 };

/**
 * Cuts growing code into sections, at blank lines where it can, so that a token colours only the last one again.
 * A comment that crosses a cut is coloured properly once the block is finished and read as one section.
 */
export function codeSections(code: RestoredText, isGrowing: boolean): CodeSection[] {
    const lines = code.text.split('\n');
    if (!isGrowing) return [{ ...code, firstLine: 1, lineCount: lines.length }];
    const sections: CodeSection[] = [];
    let [from, to, lineCount] = [0, 0, 0];
    lines.forEach((line, index) => {
        to += line.length + 1;
        lineCount++;
        const isFull = lineCount >= (line === '' ? SECTION_LINES.least : SECTION_LINES.most);
        if (!isFull && index < lines.length - 1) return;
        sections.push({ ...sliceRestored(code, from, to - 1), firstLine: index + 2 - lineCount, lineCount });
        [from, lineCount] = [to, 0];
    });
    return sections;
}
