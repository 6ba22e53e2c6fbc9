import type { Category, FindingType } from '@gateway/contract';
import {
    type Detection,
    KnownValues,
    literalPlaceholders,
    type MarkedText,
    PlaceholderBook,
    type Policy,
} from '@gateway/guard';

export interface ScannedText {
    text: string;
    detections: readonly Detection[];
    /** The user typed or attached it, as opposed to a reply, a passage or instructions. */
    isFromUser: boolean;
}

const HEALTH_WORDS = new Set<FindingType>(['CONDITION', 'DRUG', 'PROCEDURE']);

/**
 * Whether a value is caught wherever it appears again. Custom terms follow the current lists instead, and a
 * health word counts only where the user raised it, or every "pain" in a reply would flag the next prompt.
 */
export function recurs(type: FindingType, isFromUser: boolean): boolean {
    return type !== 'TERM' && (isFromUser || !HEALTH_WORDS.has(type));
}

/** What one conversation or API request has found so far, and the placeholders that it gave. */
export class Screening {
    readonly book: PlaceholderBook;
    private readonly known = new KnownValues();
    private readonly learned = new Set<string>();

    constructor(counters?: PlaceholderBook['counters']) {
        this.book = new PlaceholderBook(counters);
    }

    learn(text: string, type: FindingType, category: Category): void {
        if (this.learned.has(text)) return;
        this.learned.add(text);
        this.known.add({ text, type, category });
    }

    /** Each text's findings under the policy. What is found in one text is caught in the others too. */
    findingsIn(texts: readonly ScannedText[], policy: Policy): Detection[][] {
        // The scanner has already followed a lone text's own values through it.
        const isAlone = texts.length === 1 && this.learned.size === 0;
        for (const { text, detections, isFromUser } of texts) {
            for (const { start, end, type, category } of policy.unexcused(text, detections)) {
                if (recurs(type, isFromUser)) this.learn(text.slice(start, end), type, category);
            }
        }
        return texts.map(({ text, detections }) =>
            policy.findingsIn(text, isAlone ? detections : [...detections, ...this.known.find(text)]),
        );
    }

    /** Gives the texts' marks their placeholders, skipping any that one of them spells out. */
    assign(texts: readonly MarkedText[]): MarkedText[] {
        for (const marked of texts) this.book.reserve(literalPlaceholders(marked));
        return texts.map((marked) => this.book.assign(marked));
    }
}
