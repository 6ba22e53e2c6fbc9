import { CATEGORIES } from '@gateway/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button, Group, Loaded, Row, Screen, Sheet, Text } from '@/components';
import { SaveBar } from '@/forms/SaveBar';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { strings } from '@/strings';
import { ActionPicker } from './policies/ActionPicker';
import { ConflictSheet } from './policies/ConflictSheet';
import { type Draft, LISTS, type ListName, without } from './policies/policyDraft';
import { listTitle } from './policies/policyWords';
import { TermAdder } from './policies/TermAdder';
import { TermList } from './policies/TermList';
import { TrialSheet } from './policies/TrialSheet';
import { loadPolicy, usePolicyEditor } from './policies/usePolicyEditor';

export function PoliciesScreen(): ReactElement {
    // Read afresh on each visit, as editing a cached copy would only end in a refused save.
    const policy = useQuery({ queryKey: ['policy'], queryFn: loadPolicy, gcTime: 0, staleTime: Infinity });
    return <Loaded query={policy}>{(opened) => <PolicyForm opened={opened} />}</Loaded>;
}

function PolicyForm({ opened }: { opened: Draft }): ReactElement {
    const words = strings.policies;
    const editor = usePolicyEditor(opened);
    const { saved, draft, edits } = editor;
    const [sheet, setSheet] = useState<'terms' | 'trial'>();
    const [list, setList] = useState<ListName>('SECRET');
    const [typed, setTyped] = useState<Partial<Record<ListName, string>>>({});
    const isUnadded = (name: ListName): boolean => Boolean(typed[name]?.trim());
    useDiscardGuard(edits.length > 0 || LISTS.some(isUnadded));

    const terms = draft.lists[list];
    const listRow = (name: ListName, title: string): ReactElement => (
        <Row
            title={title}
            aria-label={`${listTitle(name)}: ${words.terms.size(draft.lists[name].length)}`}
            subtitle={isUnadded(name) ? words.terms.notAdded : undefined}
            value={words.terms.size(draft.lists[name].length)}
            onPress={() => {
                setList(name);
                setSheet('terms');
            }}
        />
    );
    const listFooter = edits.some((edit) => edit.kind === 'list' && edit.list === list) && (
        <>
            <Text variant="subtitle" color="secondary" centered>
                {words.terms.pending}
            </Text>
            <Button variant="secondary" label={strings.common.done} onPress={() => setSheet(undefined)} />
        </>
    );
    const footer = (
        <SaveBar
            onSave={editor.save}
            busy={editor.isSaving}
            disabled={edits.length === 0}
            problem={editor.problem}
            note={edits.length > 0 ? words.unsaved(edits.length) : undefined}
            other={{ label: words.trial.open, onPress: () => setSheet('trial') }}
        />
    );
    return (
        <Screen footer={footer}>
            <Text variant="subtitle" color="secondary">
                {words.intro}
            </Text>
            {CATEGORIES.map((category) => (
                <Group key={category}>
                    <ActionPicker
                        category={category}
                        action={draft.actions[category]}
                        savedAction={saved.actions[category]}
                        onChange={(action) => editor.setAction(category, action)}
                    />
                    {listRow(category, words.terms.row)}
                </Group>
            ))}
            <Group title={words.terms.exceptions} footer={words.terms.neverFlagHint}>
                {listRow('neverFlag', words.terms.neverFlag)}
            </Group>

            <Sheet
                visible={sheet === 'terms'}
                title={listTitle(list)}
                footer={listFooter}
                onClose={() => setSheet(undefined)}
                background="grouped"
            >
                <TermAdder
                    terms={terms}
                    hint={list === 'neverFlag' ? words.terms.neverFlagHint : words.terms.hint}
                    typed={typed[list] ?? ''}
                    onType={(text) => setTyped((others) => ({ ...others, [list]: text }))}
                    onAdd={(added) => editor.setList(list, [...added, ...terms])}
                />
                {terms.length > 0 && (
                    <TermList terms={terms} onRemove={(removed) => editor.setList(list, without(terms, removed))} />
                )}
            </Sheet>
            <TrialSheet visible={sheet === 'trial'} draft={editor.changes} onClose={() => setSheet(undefined)} />
            <ConflictSheet editor={editor} />
        </Screen>
    );
}
