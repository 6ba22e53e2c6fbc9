import type { Category, FindingType } from '@gateway/contract';
import type { Detection } from '../detection';
import type { Span } from '../normalise/view';

/** Lets a long scan give way to others. It returns nothing when there is no need to wait. */
export type Pause = () => Promise<void> | undefined;

export interface Rule {
    /** A cheap test that the text must pass before `pattern` is worth running. */
    hint?: RegExp;
    /** Global, and linear in time: every repeat is bounded, or can start only once in a run. */
    pattern: RegExp;
    /** What a match amounts to. The search resumes after the last finding. */
    read(match: RegExpExecArray, text: string): Detection[];
}

const CATEGORIES: Partial<Record<FindingType, Category>> = {
    RECORD_ID: 'PHI',
    INSURANCE_ID: 'PHI',
    CONDITION: 'PHI',
    DRUG: 'PHI',
    PROCEDURE: 'PHI',
    CARD: 'PCI',
    CARD_CODE: 'PCI',
    CARD_EXPIRY: 'PCI',
    CREDENTIAL: 'SECRET',
    CONFIDENTIAL: 'IP',
};

export function finding(type: FindingType, { start, end }: Span, reason: string): Detection {
    return { category: CATEGORIES[type] ?? 'PII', type, start, end, reason };
}

/** A copy of `found` at another place. A long text can hold a million, and spreading makes larger objects. */
export function movedTo({ category, type, reason }: Detection, { start, end }: Span): Detection {
    return { category, type, start, end, reason };
}

export const spanOf = (match: RegExpExecArray): Span => ({ start: match.index, end: match.index + match[0].length });

/** The span of `value`, which ends the match. */
export function tailOf(match: RegExpExecArray, value: string): Span {
    const { end } = spanOf(match);
    return { start: end - value.length, end };
}

export const before = (text: string, at: number, length: number): string => text.slice(Math.max(0, at - length), at);

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Matches a sticky `pattern` at exactly `at`. */
export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
    pattern.lastIndex = at;
    return pattern.exec(text);
}

/** A regular expression written over several lines, whose line breaks and indentation don't count. */
export function regex(flags: string): (parts: TemplateStringsArray, ...values: (string | number)[]) => RegExp {
    return (parts, ...values) => new RegExp(String.raw(parts, ...values).replace(/\n\s*/g, ''), flags);
}

export async function runRules(rules: readonly Rule[], text: string, pause: Pause): Promise<Detection[]> {
    const detections: Detection[] = [];
    for (const { hint, pattern, read } of rules) {
        if (hint && !hint.test(text)) continue;
        // Scans interleave and share the patterns, so each keeps its own place.
        for (let at = 0, match = matchAt(pattern, text, at); match; match = matchAt(pattern, text, at)) {
            at = Math.max(spanOf(match).end, match.index + 1);
            for (const detection of read(match, text)) {
                detections.push(detection);
                at = Math.max(at, detection.end);
            }
            const wait = pause();
            if (wait) await wait;
        }
        const wait = pause();
        if (wait) await wait;
    }
    return detections;
}
