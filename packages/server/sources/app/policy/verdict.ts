import type { Action, Category, FindingCounts } from '@gateway/contract';
import { type Mark, type MarkedText, strictest } from '@gateway/guard';

/** What the policy says about a prompt as a whole. */
export interface Verdict {
    findingCounts: FindingCounts;
    /** The strictest action, or null with no findings. */
    action: Action | null;
    blockedFor: Category | undefined;
    needsConfirmation: boolean;
}

/** Without `findings`, as for a stored prompt, each category of each mark counts as one. */
export function verdictOn(texts: readonly MarkedText[], findings?: readonly { category: Category }[]): Verdict {
    const marks: Mark[] = texts.flatMap((marked) => marked.marks);
    const findingCounts: FindingCounts = {};
    for (const category of findings?.map((finding) => finding.category) ?? marks.flatMap((mark) => mark.categories)) {
        findingCounts[category] = (findingCounts[category] ?? 0) + 1;
    }
    return {
        findingCounts,
        action: marks.length > 0 ? strictest(marks.map(({ action }) => action)) : null,
        blockedFor: marks.find(({ action }) => action === 'block')?.categories[0],
        needsConfirmation: marks.some(({ action, confirmed }) => action === 'warn' && !confirmed),
    };
}

export function blockedMessage(category: Category): string {
    return `Blocked by policy: ${category}`;
}
