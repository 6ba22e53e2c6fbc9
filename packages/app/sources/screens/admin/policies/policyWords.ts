import type { Action } from '@gateway/contract';
import type { Tone } from '@/components';
import { strings } from '@/strings';
import type { Edit, ListName } from './policyDraft';

export const ACTION_TONES: Record<Action, Tone> = {
    allow: 'neutral',
    warn: 'warning',
    mask: 'info',
    redact: 'info',
    block: 'error',
};

export function listTitle(list: ListName): string {
    const { neverFlag, title } = strings.policies.terms;
    return list === 'neverFlag' ? neverFlag : title(list);
}

export function describeEdit(edit: Edit): string {
    const { actionChange, listChange, actions } = strings.policies;
    return edit.kind === 'action'
        ? actionChange(edit.category, actions[edit.from], actions[edit.to])
        : listChange(listTitle(edit.list), edit.added.length, edit.removed.length);
}
