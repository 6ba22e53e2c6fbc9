import type { MarkedToken, Token, Tokens } from 'marked';
import type { Block, Inline, TableRow } from './document';
import { lexBlocks } from './lexer';
import { literal, parseInline } from './parseInline';
import type { Shielded } from './shield';
import { finishInline } from './unfinished';

export interface PlacedBlock {
    block: Block;
    /** How many lines of the source come before the block. */
    line: number;
    /** True for a list's later items, which can't be numbered without the earlier ones. */
    continuesList: boolean;
}

interface Reading {
    reveal: Shielded['reveal'];
    /** True while the block being read is the last one of a text that is still arriving. */
    isGrowing: boolean;
    depth?: number;
}

const MAX_DEPTH = 8;

const countLines = (raw: string): number => raw.split('\n').length - 1;

/** Reads the top-level blocks. `firstOrdinal` numbers a list that began before this source. */
export function parseBlocks(source: string, reading: Reading, firstOrdinal: number | null = null): PlacedBlock[] {
    try {
        return place(lexBlocks(source), reading, firstOrdinal);
    } catch {
        // Thousands of nested markers overflow the parser's stack. The text must stay readable.
        return [
            { block: { kind: 'paragraph', children: literal(source, reading.reveal) }, line: 0, continuesList: false },
        ];
    }
}

function place(tokens: Token[], reading: Reading, firstOrdinal: number | null): PlacedBlock[] {
    const last = tokens.findLast((token) => token.type !== 'space');
    const placed: PlacedBlock[] = [];
    let line = 0;
    for (const token of tokens as MarkedToken[]) {
        const own = { ...reading, isGrowing: reading.isGrowing && token === last };
        if (token.type === 'list') {
            const start = token.ordered ? ((placed.length === 0 ? firstOrdinal : null) ?? Number(token.start)) : null;
            placed.push(...items(token, start, line, own));
        } else if (token.type !== 'space' && token.type !== 'checkbox') {
            placed.push({ block: convert(token, own), line, continuesList: false });
        }
        if (token !== last) line += countLines(token.raw);
    }
    return placed;
}

function nested(tokens: Token[], reading: Reading): Block[] {
    const depth = (reading.depth ?? 0) + 1;
    if (depth <= MAX_DEPTH) return place(tokens, { ...reading, depth }, null).map(({ block }) => block);
    return [{ kind: 'paragraph', children: literal(tokens.map(({ raw }) => raw).join(''), reading.reveal) }];
}

function items(list: Tokens.List, start: number | null, firstLine: number, reading: Reading): PlacedBlock[] {
    let nextLine = firstLine;
    return list.items.map((item, index) => {
        const line = nextLine;
        nextLine += countLines(item.raw);
        const own = { ...reading, isGrowing: reading.isGrowing && index === list.items.length - 1 };
        const block: Block = {
            kind: 'item',
            ordinal: start === null ? null : start + index,
            checked: item.task ? Boolean(item.checked) : null,
            // Read afresh, because marked folds a task's box into the text of a loosely spaced list.
            children: nested(item.task ? lexBlocks(item.text) : item.tokens, own),
        };
        return { block, line, continuesList: index > 0 };
    });
}

function inline(source: string, { reveal, isGrowing }: Reading): Inline[] {
    return parseInline(isGrowing ? finishInline(source) : source.trim(), reveal);
}

function convert(token: MarkedToken, reading: Reading): Block {
    switch (token.type) {
        case 'heading':
            return { kind: 'heading', level: token.depth, children: inline(token.text, reading) };
        case 'blockquote':
            return { kind: 'quote', children: nested(token.tokens, reading) };
        case 'hr':
            return { kind: 'rule' };
        case 'code': {
            const language = reading.reveal(token.lang?.split(/\s/)[0] ?? '').text;
            return { kind: 'code', language, isGrowing: reading.isGrowing, ...reading.reveal(token.text) };
        }
        case 'table':
            return table(token, reading);
        default:
            return { kind: 'paragraph', children: inline('text' in token ? token.text : token.raw, reading) };
    }
}

function table(token: Tokens.Table, reading: Reading): Block {
    const row = (cells: Tokens.TableCell[], isGrowing: boolean): TableRow => {
        const growing = isGrowing ? cells.findLast((cell) => cell.text) : undefined;
        return cells.map((cell) => inline(cell.text, { ...reading, isGrowing: cell === growing }));
    };
    return {
        kind: 'table',
        alignments: token.align.map((alignment) => alignment ?? 'left'),
        header: row(token.header, false),
        rows: token.rows.map((cells, index) => row(cells, reading.isGrowing && index === token.rows.length - 1)),
    };
}
