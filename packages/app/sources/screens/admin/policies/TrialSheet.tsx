import type { PolicyChanges, PolicyPreviewed } from '@gateway/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { Banner, Button, Field, Group, Sheet, Spinner } from '@/components';
import { VERBATIM } from '@/forms/verbatim';
import { gateway } from '@/gateway/client';
import { messageOf } from '@/gateway/errors';
import { useDebounced } from '@/hooks/useDebounced';
import { strings } from '@/strings';
import { TrialResult } from './TrialResult';

interface TrialSheetProps {
    visible: boolean;
    draft: PolicyChanges;
    onClose: () => void;
}

type Outcome = { text: string; draft: PolicyChanges } & (PolicyPreviewed | { problem: string });

/** Tries text against the unsaved policy as it is typed. The text is kept while the sheet is closed. */
export function TrialSheet({ visible, draft, onClose }: TrialSheetProps): ReactElement {
    const words = strings.policies.trial;
    const [typed, setTyped] = useState('');
    const [outcome, setOutcome] = useState<Outcome>();
    const text = useDebounced(typed, 350);

    // Not a query: its key would hold the text and every edited list, and be hashed on each render.
    useEffect(() => {
        if (!visible || text.trim() === '') return;
        const controller = new AbortController();
        const { signal } = controller;
        gateway
            .post<PolicyPreviewed>('/policies/preview', { text, draft }, { signal })
            .catch((error) => ({ problem: messageOf(error) }))
            .then((answer) => signal.aborted || setOutcome({ text, draft, ...answer }));
        return () => controller.abort();
    }, [visible, text, draft]);

    const isEmpty = typed.trim() === '';
    const shown = !isEmpty && outcome?.draft === draft ? outcome : undefined;
    return (
        <Sheet visible={visible} title={words.title} onClose={onClose} background="grouped">
            <Group padded>
                <Field
                    label={words.field}
                    hint={words.hint}
                    value={typed}
                    onChangeText={setTyped}
                    multiline
                    numberOfLines={4}
                    {...VERBATIM}
                />
                {isEmpty && (
                    <Button
                        compact
                        variant="secondary"
                        label={words.example}
                        onPress={() => setTyped(words.exampleText)}
                    />
                )}
            </Group>
            {!isEmpty && !shown && <Spinner />}
            {shown &&
                ('problem' in shown ? (
                    <Banner tone="error" message={shown.problem} />
                ) : (
                    <TrialResult text={shown.text} findings={shown.findings} />
                ))}
        </Sheet>
    );
}
