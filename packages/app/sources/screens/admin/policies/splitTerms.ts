import { LIMITS, labelSchema } from '@gateway/contract';
import Papa from 'papaparse';

/** Lines and tabs always separate, as no term can hold one. */
const DELIMITERS = { lines: '\t', commas: ',', semicolons: ';' } as const;
export type Separator = keyof typeof DELIMITERS;

/** A bullet or number at the start of a line, as word processors and Markdown write them. */
const LIST_MARKER = /^[ \t]*(?:[•◦▪‣·\uF0A7\uF0B7][ \t]*|(?:[-–—*+]|\(?\d{1,3}[.)]|\(?[a-z]\))[ \t]+|[a-z]\.\t)/gimu;
/** The quotes that CSV doesn't know. */
const QUOTED = /^['‘“„«`] ?(.+?) ?['’”“»`]$/;

const termSchema = labelSchema(LIMITS.termChars);

export interface Split {
    separator: Separator;
    /** The separators that the text could be split at. */
    choices: Separator[];
    /** In the order pasted, without those that the list has. */
    terms: string[];
    repeats: number;
    hasStrayQuote: boolean;
    invalid?: { term: string; problem: string };
}

/** Terms match in any case, so two spellings with one key are one term. */
export function termKey(term: string): string {
    return term.normalize().toLowerCase();
}

function readRows(text: string, separator: Separator): { rows: string[][]; hasStrayQuote: boolean } {
    const options = { delimiter: DELIMITERS[separator], newline: '\n', skipEmptyLines: 'greedy' } as const;
    const { data, errors } = Papa.parse<string[]>(text, options);
    if (errors.length === 0) return { rows: data, hasStrayQuote: false };
    // An unclosed quote would swallow every term after it. Fast mode reads quotes as ordinary characters.
    return { rows: Papa.parse<string[]>(text, { ...options, fastMode: true }).data, hasStrayQuote: true };
}

/** A mark separates if most rows have it, or a few have many; in a few rows, or between tabs, it is part of a term such as "Acme, Inc.". */
function guessSeparator(text: string): Separator {
    if (text.includes('\t')) return 'lines';
    const separates = (separator: Separator): boolean => {
        const { rows, hasStrayQuote } = readRows(text, separator);
        if (hasStrayQuote && !readRows(text, 'lines').hasStrayQuote) return false;
        // Not those between digits, as in "1,3,7-trimethylxanthine".
        const marks = text.replace(/\d[,;](?=\d)/g, '').split(DELIMITERS[separator]).length - 1;
        return rows.filter((row) => row.length > 1).length > rows.length / 2 || marks >= rows.length;
    };
    return (
        (['semicolons', 'commas'] as const).find((mark) => text.includes(DELIMITERS[mark]) && separates(mark)) ??
        'lines'
    );
}

/** Reads a typed or pasted list. `listed` holds the keys of the terms that are already there. */
export function splitTerms(pasted: string, listed: ReadonlySet<string>, chosen?: Separator): Split {
    // People type a space before a quoted cell, which CSV doesn't allow for.
    const text = pasted
        .replace(/\r\n?/g, '\n')
        .replace(LIST_MARKER, '')
        .replace(/(^|[,;\t]) +"/gm, '$1"');
    const choices: Separator[] = [
        'lines',
        ...(['commas', 'semicolons'] as const).filter((mark) => text.includes(DELIMITERS[mark])),
    ];
    const separator = chosen && choices.includes(chosen) ? chosen : guessSeparator(text);
    const { rows, hasStrayQuote } = readRows(text, separator);
    const cells = rows
        .flatMap((row) => row.flatMap((cell) => cell.split('\t')))
        .map((cell) => cell.replace(/\s+/g, ' ').trim().replace(QUOTED, '$1'))
        .filter(Boolean);

    const fresh = new Map<string, string>();
    let invalid: Split['invalid'];
    for (const term of cells) {
        const key = termKey(term);
        if (!listed.has(key) && !fresh.has(key)) fresh.set(key, term);
        const problem = invalid ? undefined : termSchema.safeParse(term).error?.issues[0]?.message;
        if (problem) invalid = { term, problem };
    }
    return {
        separator,
        choices,
        terms: [...fresh.values()],
        repeats: cells.length - fresh.size,
        hasStrayQuote,
        invalid,
    };
}
