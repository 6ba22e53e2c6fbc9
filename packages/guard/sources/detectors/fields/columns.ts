import type { Detection } from '../../detection';
import type { Span } from '../../normalise/view';
import { finding, matchAt, type Rule } from '../rule';
import { ABOUT_PEOPLE, PLAIN_NAME_COLUMN } from './columnFields';
import { type Field, FOOTNOTE_MARK, NUMBER } from './field';

export const IN_COLUMN = 'In a column labelled as';

const CELLS: Record<string, RegExp> = Object.fromEntries(
    [...'\t|;,'].map((sign) => [sign, new RegExp(`(?: *"[^"\\n]*" *|[^${sign}\\n]*)(?:[${sign}]|$)`, 'y')]),
);

/** A row's cells, without their padding and quotes. */
function cellsOf(line: string, separator: string): Span[] {
    const cells: Span[] = [];
    for (let at = 0; at < line.length; ) {
        const raw = matchAt(CELLS[separator] as RegExp, line, at)?.[0] || line.slice(at);
        const content = (raw.endsWith(separator) ? raw.slice(0, -1) : raw).trim().replace(/^["*]{1,2}|["*]{1,2}$/g, '');
        const start = at + raw.indexOf(content);
        cells.push({ start, end: start + content.length });
        at += raw.length;
    }
    return cells;
}

const LINE = /[^\r\n]*(?:\r?\n|\r)?/y;
const HEADER_SIGN = /[\t|;,]/;
/** Arguments are separated by commas too. */
const CODE = /[=`{]|\w\(|^\s{2}|^[^(]*\)/;
const LONGEST_HEADING = 40;

/** In CSV, a pasted spreadsheet or a Markdown table, a heading labels every cell below it. */
export function columns(fields: readonly Field[]): Rule {
    const headings = [...fields, PLAIN_NAME_COLUMN].map((field) => {
        const source = `^(?:[a-z]{2,12}(?:'s)?[ _.-]){0,${field.type === 'PERSON' ? 0 : 1}}${field.label}(?:[ _.-]?${NUMBER})?\\.?${FOOTNOTE_MARK}?$`;
        return { field, heading: new RegExp(source, 'i') };
    });
    const fieldOf = (cell: string): Field | undefined =>
        cell.length > LONGEST_HEADING ? undefined : headings.find(({ heading }) => heading.test(cell))?.field;

    return {
        pattern: /^(?=[^\n]{0,42}[\t|;,])[^\n]{3,2000}\n/gm,
        read({ 0: line, index }, text) {
            const header = line.trimEnd();
            const separator = /[\t|;]/.exec(header)?.[0] ?? HEADER_SIGN.exec(header)?.[0];
            if (!separator) return [];
            if (separator === ',' && CODE.test(header)) return [];
            const cells = cellsOf(header, separator);
            const labelled = cells
                .map(({ start, end }) => fieldOf(header.slice(start, end)))
                .map((field) => (field === PLAIN_NAME_COLUMN && !ABOUT_PEOPLE.test(header) ? undefined : field));
            // A row such as `DOB | 14/03/1987` holds its own value.
            if (cells.length < 2 || !labelled.some(Boolean) || /\d{3}/.test(header.replace(/20\d\d/g, ''))) return [];
            return readRows(text, index + line.length, separator, labelled);
        },
    };
}

function readRows(text: string, from: number, separator: string, fields: (Field | undefined)[]): Detection[] {
    const found: Detection[] = [];
    for (let at = from, misses = 0; at < text.length && misses < 20; ) {
        const line = matchAt(LINE, text, at)?.[0] as string;
        const cells = cellsOf(line.replace(/\r?\n$/, ''), separator);
        if (line.trim() !== '' && !line.includes(separator)) break;
        misses++;
        for (const [column, { start, end }] of cells.slice(0, fields.length + 1).entries()) {
            const field = fields[column];
            const cell = line.slice(start, end);
            const value = field && matchAt(field.value, cell, 0)?.[0];
            if (!value || value.length < cell.length / 3 || field.accepts?.(value) === false) continue;
            found.push(finding(field.type, { start: at + start, end: at + end }, `${IN_COLUMN} ${field.noun}`));
            misses = 0;
        }
        at += line.length;
    }
    return found;
}
