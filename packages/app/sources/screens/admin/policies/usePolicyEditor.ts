import type { Action, Category, PolicyChanges, PolicySet } from '@gateway/contract';
import { useMemo, useState } from 'react';
import { toast } from '@/dialogs/toast';
import { gateway } from '@/gateway/client';
import { hasStatus, messageOf } from '@/gateway/errors';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';
import { changesOf, type Draft, draftOf, type Edit, editsBetween, type ListName, withEdits } from './policyDraft';

export interface PolicyEditor {
    saved: Draft;
    draft: Draft;
    edits: Edit[];
    changes: PolicyChanges;
    /** What someone else changed, after a save was refused for it. */
    theirEdits?: Edit[];
    problem?: string;
    isSaving: boolean;
    setAction(category: Category, action: Action): void;
    setList(list: ListName, terms: string[]): void;
    save(): void;
    settleConflict(choice: 'keep' | 'discard' | 'later'): void;
}

export async function loadPolicy(): Promise<Draft> {
    return draftOf(await gateway.get<PolicySet>('/policies'));
}

export function usePolicyEditor(opened: Draft): PolicyEditor {
    const [saved, setSaved] = useState(opened);
    const [draft, setDraft] = useState(opened);
    const [theirs, setTheirs] = useState<Draft>();
    const [problem, setProblem] = useState<string>();
    const edits = useMemo(() => editsBetween(saved, draft), [saved, draft]);
    const changes = useMemo(() => changesOf(draft, edits), [draft, edits]);
    const theirEdits = useMemo(() => theirs && editsBetween(saved, theirs), [saved, theirs]);

    const saving = useAction(
        async () => {
            setProblem(undefined);
            try {
                const stored = draftOf(
                    await gateway.put<PolicySet>('/policies', { ...changes, version: saved.version }),
                );
                setSaved(stored);
                // What was edited while the save was on its way is still unsaved.
                setDraft((latest) => withEdits(stored, editsBetween(draft, latest)));
                toast(strings.policies.saved);
            } catch (error) {
                if (!hasStatus(error, 409)) throw error;
                setTheirs(await loadPolicy());
            }
        },
        (error) => setProblem(messageOf(error)),
    );

    return {
        saved,
        draft,
        edits,
        changes,
        theirEdits,
        problem,
        isSaving: saving.isBusy,
        save: saving.run,
        setAction: (category, action) => setDraft((it) => ({ ...it, actions: { ...it.actions, [category]: action } })),
        setList: (list, terms) => setDraft((it) => ({ ...it, lists: { ...it.lists, [list]: terms } })),
        settleConflict(choice) {
            setTheirs(undefined);
            if (!theirs || choice === 'later') return;
            setSaved(theirs);
            setDraft(choice === 'keep' ? withEdits(theirs, edits) : theirs);
        },
    };
}
