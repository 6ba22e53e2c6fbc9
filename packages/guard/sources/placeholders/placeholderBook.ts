import { FINDING_TYPES, type FindingType } from '@gateway/contract';
import type { MarkedText } from '../policy/markedText';

const SEPARATOR = '(?:\\\\?_| )';
const STEMS = FINDING_TYPES.map((type) => type.replaceAll('_', SEPARATOR)).join('|');
/** A little more than the restorer accepts, since skipping a number costs nothing. */
const PLACEHOLDER_LIKE = new RegExp(`\\[(?:${STEMS})${SEPARATOR}\\d{1,9}|(?:${STEMS})\\\\?_\\d{1,9}`, 'gi');

const WHOLE_FORM = new RegExp(`\\\\?\\[(?:${STEMS})${SEPARATOR}\\d{1,9}\\\\?\\]|(?:${STEMS})\\\\?_\\d{1,9}`, 'gi');

/** What a text has that a model might write for a placeholder, other than the usual form: `EMAIL_1`, `[address_1]`. */
export function bentPlaceholders(text: string): string[] {
    return (text.match(WHOLE_FORM) ?? []).filter((form) => !/^\[[A-Z_]+\d+\]$/.test(form));
}

/** The placeholders that a text spells out itself, in their usual form. */
export function literalPlaceholders({ text, marks }: MarkedText): string[] {
    const literals = text.match(PLACEHOLDER_LIKE);
    if (!literals) return [];
    // Masking what stands beside one can make it another.
    const gaps = [...marks, undefined].map((mark, at) => text.slice(marks[at - 1]?.end, mark?.start));
    return [...literals, ...gaps.flatMap((gap) => gap.match(PLACEHOLDER_LIKE) ?? [])].map(
        (literal) => `[${literal.replace(/[[\\]/g, '').replaceAll(' ', '_').toUpperCase()}]`,
    );
}

/** One conversation's placeholders. A value keeps its placeholder, and no number is used twice. */
export class PlaceholderBook {
    private readonly originals = new Map<string, string>();
    private readonly placeholders = new Map<string, string>();
    private readonly reserved = new Set<string>();

    /** `counters` holds the last number used for each type. */
    constructor(readonly counters: Partial<Record<FindingType, number>> = {}) {}

    originalOf(placeholder: string): string | undefined {
        return this.originals.get(placeholder);
    }

    record(placeholder: string, original: string): void {
        this.originals.set(placeholder, original);
        this.placeholders.set(original, placeholder);
    }

    reserve(literals: Iterable<string>): void {
        for (const literal of literals) this.reserved.add(literal);
    }

    /** Gives each mark its placeholder, in reading order. Reserve the literals of all texts first. */
    assign({ text, marks }: MarkedText): MarkedText {
        return {
            text,
            marks: marks.map((mark) => {
                if (mark.lost) return mark;
                const original = text.slice(mark.start, mark.end);
                return { ...mark, placeholder: this.placeholders.get(original) ?? this.mint(mark.type, original) };
            }),
        };
    }

    private mint(type: FindingType, original: string): string {
        let number = (this.counters[type] ?? 0) + 1;
        while (this.reserved.has(`[${type}_${number}]`)) number++;
        this.counters[type] = number;
        const placeholder = `[${type}_${number}]`;
        this.record(placeholder, original);
        return placeholder;
    }
}
