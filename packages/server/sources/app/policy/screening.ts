import {
    type Detection,
    literalPlaceholders,
    type MarkedText,
    PlaceholderBook,
    type Policy,
    remarkText,
} from '@gateway/guard';
import { LearnedValues } from '@/app/policy/learnedValues';
import { type KnownValue, type Lesson, lessonsIn, type ScannedText, valueKey } from '@/app/policy/lessonsIn';

/** What one conversation or API request has found so far, and the placeholders that it gave. */
export class Screening {
    readonly book: PlaceholderBook;
    readonly known = new LearnedValues();
    /** Finds in a text the redacted values of earlier turns, of which only hashes were kept. */
    recognise: (text: string) => KnownValue[] = () => [];
    private readonly excused = new Map<string, KnownValue>();
    private unexcused: { policy: Policy; values: LearnedValues } | undefined;
    private lessons: Lesson[] = [];

    constructor(counters?: PlaceholderBook['counters']) {
        this.book = new PlaceholderBook(counters);
    }

    /** Notes a value that was found, but left readable because it was on the never-flag list. */
    noteExcused(value: KnownValue): void {
        this.excused.set(valueKey(value), value);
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
                else this.known.add(lesson);
                this.lessons.push(lesson);
            }
        }
    }

    /** Each text's findings under the policy. What is found in one text is caught in the others too. */
    findingsIn(texts: readonly ScannedText[], policy: Policy): Detection[][] {
        this.noLongerExcused(policy);
        for (const { text } of texts) for (const value of this.recognise(text)) this.known.add(value);
        // The scanner has already followed a lone text's own values through it.
        const isAlone = texts.length === 1 && this.known.isEmpty;
        this.study(texts, policy);
        return texts.map((scanned) =>
            policy.findingsIn(scanned.text, [
                ...scanned.detections,
                ...(isAlone ? [] : this.known.mentionsIn(scanned)),
            ]),
        );
    }

    /** A stored text under `policy`: its actions, its terms, and what it has taken off the never-flag list. */
    rejudge(marked: MarkedText, policy: Policy): MarkedText {
        // As a model's text, since every such value must be found, whoever wrote it.
        const unexcused = this.noLongerExcused(policy).mentionsIn({ text: marked.text, author: 'model' });
        return remarkText(marked, policy, unexcused);
    }

    /** A marked prompt under `policy`, with all the values that have become known since. */
    remark(marked: MarkedText, policy: Policy): MarkedText {
        return remarkText(marked, policy, this.known.mentionsIn({ text: marked.text, author: 'user' }));
    }

    /** Gives the texts' marks their placeholders, skipping any that one of them spells out. */
    assign(texts: readonly MarkedText[]): MarkedText[] {
        for (const marked of texts) this.book.reserve(literalPlaceholders(marked));
        return texts.map((marked) => this.book.assign(marked));
    }

    /** Learns, and gives, the once excused values that `policy` flags. */
    private noLongerExcused(policy: Policy): LearnedValues {
        if (this.unexcused?.policy !== policy) {
            this.unexcused = { policy, values: new LearnedValues() };
            for (const value of this.excused.values()) {
                if (policy.excuses(value.text)) continue;
                this.unexcused.values.add(value);
                this.known.add(value);
            }
        }
        return this.unexcused.values;
    }
}
