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

/** A value to catch again: a redacted one may not be stored as it is, and an excused one only if its excuse ends. */
export interface Lesson extends KnownValue {
    fate: 'kept' | 'redacted' | 'excused';
}

const HEALTH_WORDS = new Set<FindingType>(['CONDITION', 'DRUG', 'PROCEDURE']);

/** What one conversation or API request has found so far, and the placeholders that it gave. */
export class Screening {
    readonly book: PlaceholderBook;
    /** Finds in a text the redacted values of earlier turns, of which only hashes were kept. */
    recognise: (text: string) => KnownValue[] = () => [];
    private readonly index = new KnownValues();
    private readonly unindexed: KnownValue[] = [];
    private readonly learned = new Set<string>();
    private readonly excused = new Map<string, KnownValue>();
    private unexcused: { policy: Policy; values: KnownValues } | undefined;
    private lessons: Lesson[] = [];

    constructor(counters?: PlaceholderBook['counters']) {
        this.book = new PlaceholderBook(counters);
    }

    learn(value: KnownValue): void {
        if (this.learned.has(value.text)) return;
        this.learned.add(value.text);
        this.unindexed.push(value);
    }

    /** Notes a value that was found, but left readable because it was on the never-flag list. */
    noteExcused(value: KnownValue): void {
        this.excused.set(value.text, value);
        this.unexcused = undefined;
    }

    /** What the texts screened since the last call taught, to be stored with their message. */
    takeLessons(): Lesson[] {
        const { lessons } = this;
        this.lessons = [];
        return lessons;
    }

    /** Learns the values that were detected in the texts. */
    study(texts: readonly ScannedText[], policy: Policy): void {
        for (const scanned of texts) {
            for (const lesson of lessonsIn(scanned, policy)) {
                if (lesson.fate === 'excused') this.noteExcused(lesson);
                else this.learn(lesson);
                this.lessons.push(lesson);
            }
        }
    }

    /** Each text's findings under the policy. What is found in one text is caught in the others too. */
    findingsIn(texts: readonly ScannedText[], policy: Policy): Detection[][] {
        this.noLongerExcused(policy);
        for (const { text } of texts) for (const value of this.recognise(text)) this.learn(value);
        // The scanner has already followed a lone text's own values through it.
        const isAlone = texts.length === 1 && this.learned.size === 0;
        this.study(texts, policy);
        return texts.map(({ text, detections }) =>
            policy.findingsIn(text, isAlone ? detections : [...detections, ...this.known.find(text)]),
        );
    }

    /** A stored text under `policy`: its actions, its terms, and what it has taken off the never-flag list. */
    rejudge(marked: MarkedText, policy: Policy): MarkedText {
        return remarkText(marked, policy, this.noLongerExcused(policy).find(marked.text));
    }

    /** A marked text under `policy`, with all the values that have become known since. */
    remark(marked: MarkedText, policy: Policy): MarkedText {
        return remarkText(marked, policy, this.known.find(marked.text));
    }

    /** Gives the texts' marks their placeholders, skipping any that one of them spells out. */
    assign(texts: readonly MarkedText[]): MarkedText[] {
        for (const marked of texts) this.book.reserve(literalPlaceholders(marked));
        return texts.map((marked) => this.book.assign(marked));
    }

    /** Indexed on first use, which for a lone prompt is after its first token, or never. */
    private get known(): KnownValues {
        for (const value of this.unindexed.splice(0)) this.index.add(value);
        return this.index;
    }

    /** Learns, and gives, the once excused values that `policy` flags. */
    private noLongerExcused(policy: Policy): KnownValues {
        if (this.unexcused?.policy !== policy) {
            this.unexcused = { policy, values: new KnownValues() };
            for (const value of this.excused.values()) {
                if (policy.excuses(value.text)) continue;
                this.unexcused.values.add(value);
                this.learn(value);
            }
        }
        return this.unexcused.values;
    }
}

/** A health word is followed only where the user raised it, or every "pain" in a reply would flag the next prompt. */
function lessonsIn({ text, detections, isFromUser }: ScannedText, policy: Policy): Lesson[] {
    if (detections.length === 0) return [];
    const removed = policy
        .findingsIn(text, detections)
        .filter(({ category }) => ['redact', 'block'].includes(policy.actionFor([category])));
    const isRemovedAt = new Uint8Array(removed.length > 0 ? text.length : 0);
    for (const { start, end } of removed) isRemovedAt.fill(1, start, end);
    return detections
        .filter(({ type }) => isFromUser || !HEALTH_WORDS.has(type))
        .flatMap(({ start, end, type, category }): Lesson[] => {
            const value = { text: text.slice(start, end), type, category };
            const isRemoved = isRemovedAt.subarray(start, end).includes(1);
            if (policy.excuses(value.text)) return isRemoved ? [] : [{ ...value, fate: 'excused' }];
            return [{ ...value, fate: isRemoved ? 'redacted' : 'kept' }];
        });
}
