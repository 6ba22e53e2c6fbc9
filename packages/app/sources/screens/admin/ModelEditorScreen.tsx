import type { ModelDetail } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { EmptyState, Group, Loaded, Row, Screen } from '@/components';
import { toast } from '@/dialogs/toast';
import { SaveBar } from '@/forms/SaveBar';
import { useSave } from '@/forms/useSave';
import { gateway } from '@/gateway/client';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { AppNavigation, ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { ModelControls } from './access/ModelControls';
import { ModelFieldGroups } from './access/ModelFieldGroups';
import { modelFormSchema, modelPath, modelUpdateOf, valuesOf } from './access/modelValues';
import { confirmRemoval, refreshAccess, useAccess } from './adminQueries';

export function ModelEditorScreen({ route }: ScreenProps<'ModelEditor'>): ReactElement {
    const access = useAccess();
    const modelId = route.params?.modelId;
    if (modelId === undefined) return <ModelForm />;
    return (
        <Loaded query={access}>
            {({ models }) => {
                const saved = models.find(({ id }) => id === modelId);
                return saved ? (
                    <ModelForm saved={saved} />
                ) : (
                    <EmptyState icon="cube-outline" title={strings.admin.gone} />
                );
            }}
        </Loaded>
    );
}

function ModelForm({ saved }: { saved?: ModelDetail }): ReactElement {
    const words = strings.admin.model;
    const navigation = useNavigation<AppNavigation>();
    const form = useForm({ resolver: zodResolver(modelFormSchema(saved)), defaultValues: valuesOf(saved) });
    const { isDirty } = form.formState;
    const release = useDiscardGuard(isDirty);
    const title = saved?.displayName ?? words.add;
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    function leave(): void {
        release();
        navigation.goBack();
        void refreshAccess();
    }

    // A new model leads back to the matrix, where it is granted; an edited one stays, to be tested.
    const saving = useSave(form, async (fields) => {
        if (saved) {
            form.reset(valuesOf(await gateway.patch<ModelDetail>(modelPath(saved.id), modelUpdateOf(fields))));
            await refreshAccess();
        } else {
            await gateway.post('/models', fields);
            leave();
        }
        toast(strings.common.saved);
    });
    const remove = useAction(async ({ id, displayName }: ModelDetail) => {
        if (!(await confirmRemoval(displayName, words.removeMessage))) return;
        await gateway.delete(modelPath(id));
        leave();
    });

    return (
        <Screen footer={<SaveBar {...saving} disabled={saved && !isDirty} />}>
            {/* The key clears a test's result once the settings that it tested are edited. */}
            {saved && <ModelControls key={String(isDirty)} model={saved} hasEdits={isDirty} />}
            <ModelFieldGroups control={form.control} saved={saved} />
            {saved && (
                <Group>
                    <Row
                        destructive
                        icon="trash-outline"
                        title={words.remove}
                        busy={remove.isBusy}
                        onPress={() => remove.run(saved)}
                    />
                </Group>
            )}
        </Screen>
    );
}
