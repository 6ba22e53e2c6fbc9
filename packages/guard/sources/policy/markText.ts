import type { Detection } from '../detection';
import type { Mark, MarkedText } from './markedText';
import { type Policy, strictest } from './policy';

/**
 * Turns findings into marks under the policy: where they overlap, each character gets the strictest action.
 * `pinned` marks stay as they are, and findings are cut around them.
 */
export function markText(
    text: string,
    findings: readonly Detection[],
    policy: Policy,
    pinned: readonly Mark[] = [],
): MarkedText {
    return settle(text, findings.map(asMark), policy, pinned);
}

/** Brings a text that was marked earlier under the current actions and terms, without scanning it again. */
export function remarkText({ text, marks }: MarkedText, policy: Policy, more: readonly Detection[] = []): MarkedText {
    let next = 0;
    // What was marked before keeps that mark, and so its confirmation.
    const isNew = ({ start, end, category }: Detection): boolean => {
        while ((marks[next]?.end ?? Infinity) <= start) next++;
        let coveredTo = start;
        for (let at = next; (marks[at]?.start ?? Infinity) < end; at++) {
            const mark = marks[at] as Mark;
            if (text.slice(coveredTo, mark.start).trim() || !mark.categories.includes(category)) return true;
            coveredTo = mark.end;
        }
        return coveredTo < end;
    };
    const added = policy.findingsIn(text, more).filter(isNew).map(asMark);
    const kept = marks.filter((mark) => !mark.lost);
    return settle(
        text,
        [...kept, ...added],
        policy,
        marks.filter((mark) => mark.lost),
    );
}

function asMark({ start, end, type, category }: Detection): Mark {
    return {
        start,
        end,
        type,
        categories: [category],
        action: 'allow',
        placeholder: null,
        confirmed: false,
        lost: false,
    };
}

function settle(text: string, claims: Mark[], policy: Policy, pinned: readonly Mark[]): MarkedText {
    const judged = cutAround(text, claims, pinned).map((claim) => judge(claim, policy));
    const marks = overlappingGroups(judged).flatMap((group) =>
        group.length === 1 ? group : splitByAction(text, group),
    );
    return { text, marks: [...marks, ...pinned].sort((a, b) => a.start - b.start) };
}

function judge(claim: Mark, policy: Policy): Mark {
    const action = policy.actionFor(claim.categories);
    const decides = (category: Mark['categories'][number]): number => Number(policy.rules.actions[category] === action);
    return { ...claim, action, categories: claim.categories.toSorted((a, b) => decides(b) - decides(a)) };
}

function cutAround(text: string, claims: Mark[], pinned: readonly Mark[]): Mark[] {
    let firstPin = 0;
    return claims
        .sort((a, b) => a.start - b.start)
        .flatMap((claim) => {
            while ((pinned[firstPin]?.end ?? Infinity) <= claim.start) firstPin++;
            const pieces: Mark[] = [];
            let start = claim.start;
            for (let at = firstPin; (pinned[at]?.start ?? Infinity) < claim.end; at++) {
                const pin = pinned[at] as Mark;
                pieces.push({ ...claim, start, end: pin.start });
                start = pin.end;
            }
            if (pieces.length === 0) return [claim];
            pieces.push({ ...claim, start });
            return pieces
                .filter((piece) => /[\p{L}\p{N}]/u.test(text.slice(piece.start, piece.end)))
                .map((piece) => trimmed(text, piece));
        })
        .sort((a, b) => a.start - b.start);
}

function overlappingGroups(claims: Mark[]): Mark[][] {
    const groups: Mark[][] = [];
    let groupEnd = 0;
    for (const claim of claims) {
        if (claim.start >= groupEnd) groups.push([]);
        groups.at(-1)?.push(claim);
        groupEnd = Math.max(groupEnd, claim.end);
    }
    return groups;
}

function splitByAction(text: string, group: Mark[]): Mark[] {
    const cuts = [...new Set(group.flatMap(({ start, end }) => [start, end]))].sort((a, b) => a - b);
    const marks: Mark[] = [];
    let covering: Mark[] = [];
    let entered = 0;
    for (let at = 1; at < cuts.length; at++) {
        const [start, end] = [cuts[at - 1], cuts[at]] as [number, number];
        covering = covering.filter((claim) => claim.end > start);
        while (group[entered]?.start === start) covering.push(group[entered++] as Mark);

        const action = strictest(covering.map((claim) => claim.action));
        const deciding = covering.filter((claim) => claim.action === action);
        const widest = deciding.reduce((a, b) => (b.end - b.start > a.end - a.start ? b : a));
        const categories = [widest, ...covering].flatMap((claim) => claim.categories);
        const confirmed = deciding.every((claim) => claim.confirmed);
        const last = marks.at(-1);
        if (last?.action === action && last.confirmed === confirmed) {
            last.end = end;
            last.categories = [...new Set([...last.categories, ...categories])];
        } else {
            marks.push({ ...widest, start, end, categories: [...new Set(categories)], confirmed, placeholder: null });
        }
    }
    return marks.map((mark) => trimmed(text, mark)).filter(({ start, end }) => start < end);
}

function trimmed(text: string, mark: Mark): Mark {
    const covered = text.slice(mark.start, mark.end);
    const start = mark.end - covered.trimStart().length;
    return { ...mark, start, end: start + covered.trim().length };
}
