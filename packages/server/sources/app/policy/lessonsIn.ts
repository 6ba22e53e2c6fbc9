import type { Category, FindingType } from '@gateway/contract';
import type { Detection, Policy } from '@gateway/guard';

export interface ScannedText {
    text: string;
    detections: readonly Detection[];
    /** The user typed or attached it, a model wrote it, or it is other material: a passage, instructions, a tool's. */
    author: 'user' | 'model' | 'other';
}

export interface KnownValue {
    text: string;
    type: FindingType;
    category: Category;
    /** A health word that the user didn't raise. Followed in their own text, a reply's "pain" would flag the next prompt. */
    isUnraised?: boolean;
}

/** A value to catch again: a redacted one may not be stored as it is, and an excused one only if its excuse ends. */
export interface Lesson extends KnownValue {
    fate: 'kept' | 'redacted' | 'excused';
}

const HEALTH_WORDS = new Set<FindingType>(['CONDITION', 'DRUG', 'PROCEDURE']);

export function valueKey({ text, category, isUnraised }: KnownValue): string {
    return `${category}${isUnraised ? '?' : ':'}${text}`;
}

export function lessonsIn({ text, detections, author }: ScannedText, policy: Policy): Lesson[] {
    if (detections.length === 0) return [];
    const removed = policy
        .findingsIn(text, detections)
        .filter(({ category }) => ['redact', 'block'].includes(policy.actionFor([category])));
    const isRemovedAt = new Uint8Array(removed.length > 0 ? text.length : 0);
    for (const { start, end } of removed) isRemovedAt.fill(1, start, end);
    return detections.flatMap(({ start, end, type, category }): Lesson[] => {
        const isUnraised = author !== 'user' && HEALTH_WORDS.has(type);
        const value = { text: text.slice(start, end), type, category, isUnraised };
        const isRemoved = isRemovedAt.subarray(start, end).includes(1);
        if (policy.excuses(value.text)) return isRemoved ? [] : [{ ...value, fate: 'excused' }];
        return [{ ...value, fate: isRemoved ? 'redacted' : 'kept' }];
    });
}
