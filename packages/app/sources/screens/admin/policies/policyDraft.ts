import { type Action, CATEGORIES, type Category, type PolicyChanges, type PolicySet } from '@gateway/contract';

export const LISTS = [...CATEGORIES, 'neverFlag'] as const;
export type ListName = (typeof LISTS)[number];

/** A policy in the shape that the screen edits. `version` is the saved one that it started from. */
export interface Draft {
    version: number;
    actions: Record<Category, Action>;
    lists: Record<ListName, string[]>;
}

export type Edit =
    | { kind: 'action'; category: Category; from: Action; to: Action }
    | { kind: 'list'; list: ListName; added: string[]; removed: string[] };

export function draftOf({ version, policies, neverFlag }: PolicySet): Draft {
    const draft = { version, actions: {}, lists: { neverFlag } } as Draft;
    for (const { category, action, customTerms } of policies) {
        draft.actions[category] = action;
        draft.lists[category] = customTerms;
    }
    return draft;
}

export function without(terms: string[], unwanted: string[]): string[] {
    const gone = new Set(unwanted);
    return terms.filter((term) => !gone.has(term));
}

export function editsBetween(before: Draft, after: Draft): Edit[] {
    const actions = CATEGORIES.flatMap((category): Edit[] => {
        const [from, to] = [before.actions[category], after.actions[category]];
        return from === to ? [] : [{ kind: 'action', category, from, to }];
    });
    const lists = LISTS.flatMap((list): Edit[] => {
        const [from, to] = [before.lists[list], after.lists[list]];
        if (from === to) return [];
        const [added, removed] = [without(to, from), without(from, to)];
        return added.length + removed.length === 0 ? [] : [{ kind: 'list', list, added, removed }];
    });
    return [...actions, ...lists];
}

/** Makes the same edits to another version, keeping whatever else that one changed. */
export function withEdits(base: Draft, edits: Edit[]): Draft {
    const draft = { ...base, actions: { ...base.actions }, lists: { ...base.lists } };
    for (const edit of edits) {
        if (edit.kind === 'action') draft.actions[edit.category] = edit.to;
        else draft.lists[edit.list] = [...new Set([...edit.added, ...without(base.lists[edit.list], edit.removed)])];
    }
    return draft;
}

/** What to send: every action, and only the lists that were edited, since a list can be long. */
export function changesOf({ actions, lists }: Draft, edits: Edit[]): PolicyChanges {
    const edited = (name: ListName): string[] | undefined =>
        edits.some((edit) => edit.kind === 'list' && edit.list === name) ? lists[name] : undefined;
    return {
        policies: CATEGORIES.map((category) => ({
            category,
            action: actions[category],
            customTerms: edited(category),
        })),
        neverFlag: edited('neverFlag'),
    };
}
