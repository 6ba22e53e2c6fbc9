import type { ModelDetail, ModelTest } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { Banner, Group, Row, SwitchRow } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { toast } from '@/dialogs/toast';
import { gateway } from '@/gateway/client';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';
import { refreshAccess } from '../adminQueries';
import { modelPath } from './modelValues';

const TEST_TIMEOUT_MS = 120_000;

/** What acts on a saved model at once. */
export function ModelControls({ model, hasEdits }: { model: ModelDetail; hasEdits: boolean }): ReactElement {
    const words = strings.admin.model;
    const [result, setResult] = useState<ModelTest>();
    const enable = useAction(async (enabled: boolean) => {
        await gateway.patch(modelPath(model.id), { enabled });
        await refreshAccess();
    });
    const test = useAction(async () => {
        setResult(undefined);
        setResult(await gateway.post<ModelTest>(`${modelPath(model.id)}/test`, {}, { timeout: TEST_TIMEOUT_MS }));
    });
    const removeKey = useAction(async () => {
        const question = { title: words.removeKeyTitle, message: words.removeKeyMessage };
        if (!(await dialogs.confirm({ ...question, confirmLabel: strings.admin.remove, destructive: true }))) return;
        await gateway.patch(modelPath(model.id), { apiKey: '' });
        setResult(undefined);
        await refreshAccess();
        toast(words.keyRemoved);
    });
    return (
        <>
            <Group>
                <SwitchRow
                    icon="power-outline"
                    iconColor="success"
                    title={strings.admin.enabled}
                    subtitle={words.enabledHint}
                    checked={model.enabled}
                    busy={enable.isBusy}
                    onChange={enable.run}
                />
                <Row
                    icon="flash-outline"
                    title={words.test}
                    subtitle={hasEdits ? words.saveFirst : words.testHint}
                    chevron={false}
                    disabled={hasEdits}
                    busy={test.isBusy}
                    onPress={() => test.run()}
                />
                {model.hasKey && (
                    <Row
                        destructive
                        icon="key-outline"
                        title={words.removeKey}
                        busy={removeKey.isBusy}
                        onPress={() => removeKey.run()}
                    />
                )}
            </Group>
            {result && <Banner tone={result.ok ? 'success' : 'error'} message={result.message} />}
        </>
    );
}
