import { ACTIONS, type Action, CATEGORIES, type Category } from '@gateway/contract';
import type { Detection } from '../detection';
import { foldForMatch } from '../normalise/fold';
import { TermMatcher } from '../terms/termMatcher';

export interface PolicyRules {
    actions: Record<Category, Action>;
    customTerms: Record<Category, string[]>;
    neverFlag: string[];
}

export function strictest(actions: Iterable<Action>): Action {
    let rank = 0;
    for (const action of actions) rank = Math.max(rank, ACTIONS.indexOf(action));
    return ACTIONS[rank] as Action;
}

/** An organisation's rules, compiled for matching. */
export class Policy {
    private readonly terms: TermMatcher;
    private readonly neverFlag: Set<string>;

    constructor(readonly rules: PolicyRules) {
        this.terms = new TermMatcher(
            CATEGORIES.flatMap((category) => rules.customTerms[category].map((term) => ({ term, category }))),
        );
        this.neverFlag = new Set(rules.neverFlag.map(foldForMatch));
    }

    actionFor(categories: readonly Category[]): Action {
        return strictest(categories.map((category) => this.rules.actions[category]));
    }

    /** Whether the value is on the never-flag list. */
    excuses(value: string): boolean {
        return this.neverFlag.size > 0 && this.neverFlag.has(foldForMatch(value));
    }

    /** The unexcused detections and the custom terms, which nothing excuses, in reading order. */
    findingsIn(text: string, detections: readonly Detection[]): Detection[] {
        const unexcused = detections.filter(({ start, end }) => !this.excuses(text.slice(start, end)));
        // Terms come first, so that one names a span that is also guessed to be something else.
        return withoutRepeats([...this.terms.find(text), ...unexcused]);
    }
}

/** Two detectors that find the same thing have made one finding. */
function withoutRepeats(findings: Detection[]): Detection[] {
    const coveredTo: Partial<Record<Category, number>> = {};
    return findings
        .sort((a, b) => a.start - b.start || b.end - a.end)
        .filter(({ category, end }) => {
            if (end <= (coveredTo[category] ?? 0)) return false;
            coveredTo[category] = end;
            return true;
        });
}
