import { plainText, type TableRow } from './document';

const CHARACTER = 8.5;
const PADDING = 26;
// Coarse steps, so that a streaming table seldom changes shape.
const STEP = 32;
const NARROWEST = 64;
const WIDEST = 288;

const measured = new WeakMap<TableRow, number[]>();

function cellWidths(row: TableRow): number[] {
    const widths = measured.get(row) ?? row.map((cell) => plainText(cell).length * CHARACTER + PADDING);
    measured.set(row, widths);
    return widths;
}

/** React Native has no table layout, so each column is sized from its longest text. Longer cells wrap. */
export function columnWidths(header: TableRow, rows: TableRow[]): number[] {
    return cellWidths(header).map((headerWidth, column) => {
        const needed = rows.reduce((widest, row) => Math.max(widest, cellWidths(row)[column] ?? 0), headerWidth);
        return Math.min(WIDEST, Math.max(NARROWEST, Math.ceil(needed / STEP) * STEP));
    });
}
