import type { Category, FindingType } from '@gateway/contract';
import {
    type Detection,
    KnownValues,
    literalPlaceholders,
    type MarkedText,
    PlaceholderBook,
    type Policy,
    remarkText,
} from '@gateway/guard';

export interface ScannedText {
    text: string;
    detections: readonly Detection[];
    /** The user typed or attached it, as opposed to a reply, a passage or instructions. */
    isFromUser: boolean;
}

export interface KnownValue {
    text: string;
    type: FindingType;
    category: Category;
}

/** A value to catch again. A redacted one may not be stored as it is. */
export interface Lesson extends KnownValue {
    isRedacted: boolean;
}

const HEALTH_WORDS = new Set<FindingType>(['CONDITION', 'DRUG', 'PROCEDURE']);

/** What one conversation or API request has found so far, and the placeholders that it gave. */
export class Screening {
    readonly book: PlaceholderBook;
    /** Finds in a text the redacted values of earlier turns, of which only hashes were kept. */
    recognise: (text: string) => KnownValue[] = () => [];
    private readonly known = new KnownValues();
    private readonly learned = new Set<string>();
    private lessons: Lesson[] = [];

    constructor(counters?: PlaceholderBook['counters']) {
        this.book = new PlaceholderBook(counters);
    }

    learn(value: KnownValue): void {
        if (this.learned.has(value.text)) return;
        this.learned.add(value.text);
        this.known.add(value);
    }

    /** What the texts screened since the last call taught, to be stored with their message. */
    takeLessons(): Lesson[] {
        const { lessons } = this;
        this.lessons = [];
        return lessons;
    }

    /** Each text's findings under the policy. What is found in one text is caught in the others too. */
    findingsIn(texts: readonly ScannedText[], policy: Policy): Detection[][] {
        for (const { text } of texts) for (const value of this.recognise(text)) this.learn(value);
        // The scanner has already followed a lone text's own values through it.
        const isAlone = texts.length === 1 && this.learned.size === 0;
        for (const scanned of texts) {
            for (const lesson of lessonsIn(scanned, policy)) {
                this.learn(lesson);
                this.lessons.push(lesson);
            }
        }
        return texts.map(({ text, detections }) =>
            policy.findingsIn(text, isAlone ? detections : [...detections, ...this.known.find(text)]),
        );
    }

    /** A marked text under `policy`, with the values that have become known since. */
    remark(marked: MarkedText, policy: Policy): MarkedText {
        return remarkText(marked, policy, this.known.find(marked.text));
    }

    /** Gives the texts' marks their placeholders, skipping any that one of them spells out. */
    assign(texts: readonly MarkedText[]): MarkedText[] {
        for (const marked of texts) this.book.reserve(literalPlaceholders(marked));
        return texts.map((marked) => this.book.assign(marked));
    }
}

/** A health word is followed only where the user raised it, or every "pain" in a reply would flag the next prompt. */
function lessonsIn({ text, detections, isFromUser }: ScannedText, policy: Policy): Lesson[] {
    const flagged = policy.unexcused(text, detections);
    if (flagged.length === 0) return [];
    const removed = policy
        .findingsIn(text, flagged)
        .filter(({ category }) => ['redact', 'block'].includes(policy.actionFor([category])));
    const isRemovedAt = new Uint8Array(removed.length > 0 ? text.length : 0);
    for (const { start, end } of removed) isRemovedAt.fill(1, start, end);
    return flagged
        .filter(({ type }) => isFromUser || !HEALTH_WORDS.has(type))
        .map(({ start, end, type, category }) => ({
            text: text.slice(start, end),
            type,
            category,
            isRedacted: isRemovedAt.subarray(start, end).includes(1),
        }));
}
