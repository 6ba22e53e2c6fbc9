import { appendRestored, type Block, type RestoredText, sliceRestored, type TableRow } from './document';
import { type PlacedBlock, parseBlocks } from './parseBlocks';
import { type Shielded, shield } from './shield';
import { withoutUndecidedLine } from './unfinished';

/** What later text can no longer change. Its objects keep their identity, so they are never rendered again. */
interface Settled {
    text: string;
    blocks: Block[];
    /** The number of the next item, when the text ends inside a numbered list. */
    nextOrdinal: number | null;
    /** The finished rows of a table that is still growing, and its two heading lines. */
    table: { head: RestoredText; rows: TableRow[] } | null;
}

/** `cut` is a reply that was stopped or failed, and may end in the middle of its syntax. */
export type Progress = 'streaming' | 'cut' | 'whole';

export interface GrowingDocument {
    blocks: Block[];
    settled: Settled;
    /** How much of the text has been searched for blocks to settle. */
    examined: number;
}

export const EMPTY_DOCUMENT: GrowingDocument = {
    blocks: [],
    settled: { text: '', blocks: [], nextOrdinal: null, table: null },
    examined: 0,
};

/** Parses a reply again after it has grown, reading only what follows its last finished block. */
export function growDocument(previous: GrowingDocument, reply: RestoredText, progress: Progress): GrowingDocument {
    const isStreaming = progress === 'streaming';
    const known = reply.text.startsWith(previous.settled.text) ? previous : EMPTY_DOCUMENT;
    const mayHaveSettled = isStreaming && reply.text.includes('\n', known.examined);
    const settled = mayHaveSettled ? settle(known.settled, reply) : known.settled;
    const { source, reveal } = shield(remainder(settled, reply));
    const open = read(settled, isStreaming ? withoutUndecidedLine(source) : source, reveal, progress !== 'whole');
    return { blocks: [...settled.blocks, ...open.map(({ block }) => block)], settled, examined: reply.text.length };
}

/** The unsettled text, behind the heading of the table that it continues, if any. */
function remainder(settled: Settled, reply: RestoredText): RestoredText {
    const rest = sliceRestored(reply, settled.text.length);
    return settled.table ? appendRestored(settled.table.head, rest) : rest;
}

function read(settled: Settled, source: string, reveal: Shielded['reveal'], isGrowing: boolean): PlacedBlock[] {
    const placed = parseBlocks(source, { reveal, isGrowing }, settled.nextOrdinal);
    const first = placed[0]?.block;
    if (settled.table && first?.kind === 'table') first.rows = [...settled.table.rows, ...first.rows];
    return placed;
}

/** Only whole lines count: "2" may yet become the next item of the list above it. */
function settle(settled: Settled, reply: RestoredText): Settled {
    const { source, reveal } = shield(remainder(settled, reply));
    const lines = source.slice(0, source.lastIndexOf('\n') + 1).split(/(?<=\n|\r(?!\n))/);
    const placed = read(settled, lines.join(''), reveal, false);
    const last = placed.pop();
    if (!last) return settled;

    const { block, line, continuesList } = last;
    const table =
        block.kind === 'table' && block.rows.length > 0
            ? { head: reveal(lines.slice(line, line + 2).join('')), rows: block.rows }
            : null;
    const carriedRows = placed.length === 0 ? (settled.table?.rows.length ?? 0) : 0;
    const settledLines = table ? line + 2 + table.rows.length - carriedRows : line;
    const gained = reveal(lines.slice(0, settledLines).join('')).text.length - (settled.table?.head.text.length ?? 0);
    const isMidList = continuesList || (placed.length === 0 && settled.nextOrdinal !== null);
    return {
        text: reply.text.slice(0, settled.text.length + gained),
        blocks: [...settled.blocks, ...placed.map((finished) => finished.block)],
        nextOrdinal: block.kind === 'item' && isMidList ? block.ordinal : null,
        table,
    };
}
