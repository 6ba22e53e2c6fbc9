import type { Category, FindingType } from '@gateway/contract';

/** Something sensitive in a text. Offsets are string indexes into the text as it was written. */
export interface Detection {
    category: Category;
    type: FindingType;
    start: number;
    end: number;
    /** Why it fired, in words for an admin. Never holds the value. */
    reason: string;
}
