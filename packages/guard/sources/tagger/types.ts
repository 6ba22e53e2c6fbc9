export type TagLabel = 'PERSON' | 'ADDRESS' | 'CONDITION' | 'DRUG' | 'PROCEDURE';

/** Offsets are those of a JavaScript string; `score` is the chance of the span's surest word. */
export interface TaggedSpan {
    label: TagLabel;
    start: number;
    end: number;
    score: number;
}

export interface Tagger {
    /** Spans in reading order, none overlapping. Takes normalised text of any length, in linear time, on one thread. */
    tag(text: string): Promise<TaggedSpan[]>;
    /** Whether the word is common in lower case, as "will" and "grant" are and "jane" isn't. */
    isOrdinaryWord(word: string): boolean;
}
