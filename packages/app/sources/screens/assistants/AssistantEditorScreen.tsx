import { type Assistant, LIMITS } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { EmptyState, FormField, Group, Loaded, Row, Screen } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { toast } from '@/dialogs/toast';
import { SaveBar } from '@/forms/SaveBar';
import { useSave } from '@/forms/useSave';
import { gateway } from '@/gateway/client';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { openChat } from '@/navigation/openSection';
import type { AppNavigation, ScreenProps } from '@/navigation/routes';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { ConnectionChoice, ModelChoice, SharingChoice } from './AssistantChoices';
import { refreshAssistants, useWatchedAssistants } from './assistantQueries';
import { assistantFormSchema, valuesOf } from './assistantValues';
import { FilesGroup } from './FilesGroup';
import { useAssistantFiles } from './useAssistantFiles';

export function AssistantEditorScreen({ route }: ScreenProps<'AssistantEditor'>): ReactElement {
    const { unavailable, unavailableHint } = strings.assistants;
    const assistants = useWatchedAssistants();
    const assistantId = route.params?.assistantId;
    if (assistantId === undefined) return <AssistantForm />;
    return (
        <Loaded query={assistants}>
            {(items) => {
                const saved = items.find(({ id, isOwner }) => id === assistantId && isOwner);
                return saved ? (
                    <AssistantForm saved={saved} />
                ) : (
                    <EmptyState icon="sparkles-outline" title={unavailable} message={unavailableHint} />
                );
            }}
        </Loaded>
    );
}

function AssistantForm({ saved }: { saved?: Assistant }): ReactElement {
    const words = strings.assistants;
    const navigation = useNavigation<AppNavigation>();
    const mayShare = useProfile().role === 'admin';
    const form = useForm({ resolver: zodResolver(assistantFormSchema), defaultValues: valuesOf(saved) });
    const { control } = form;
    const uploads = useAssistantFiles(saved?.files ?? []);
    const hasChanges = form.formState.isDirty || uploads.hasChanges;
    const release = useDiscardGuard(hasChanges);
    const title = saved?.name ?? words.new;
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    function leave(message: string): void {
        release();
        navigation.goBack();
        toast(message);
        void refreshAssistants();
    }

    const unread = uploads.files.filter(({ id }) => id === undefined);
    const unreadProblem = unread.some(({ status }) => status === 'failed') ? words.removeFailed : words.waitForFiles;
    const saving = useSave(form, async (fields) => {
        if (unread.length > 0) return;
        const input = {
            ...fields,
            fileIds: uploads.files.map(({ id }) => id),
            ...(!mayShare && { visibility: 'private' }),
        };
        await (saved ? gateway.put(`/assistants/${saved.id}`, input) : gateway.post('/assistants', input));
        uploads.keep();
        leave(strings.common.saved);
    });
    const remove = useAction(async ({ id, name }: Assistant) => {
        const question = { title: words.deleteTitle(name), message: words.deleteMessage };
        if (!(await dialogs.confirm({ ...question, confirmLabel: strings.common.delete, destructive: true }))) return;
        await gateway.delete(`/assistants/${id}`);
        leave(words.deleted);
    });

    const problem = form.formState.isSubmitted && unread.length > 0 ? unreadProblem : saving.problem;
    const chat =
        saved && !hasChanges
            ? { label: words.startChat, onPress: () => openChat({ assistantId: saved.id }) }
            : undefined;
    return (
        <Screen footer={<SaveBar {...saving} problem={problem} disabled={saved && !hasChanges} other={chat} />}>
            <Group padded>
                <FormField
                    control={control}
                    name="name"
                    label={words.name}
                    hint={words.length(form.watch('name').length, LIMITS.assistantNameChars)}
                />
                <FormField
                    control={control}
                    name="instructions"
                    label={words.instructions}
                    placeholder={words.instructionsExample}
                    hint={words.length(form.watch('instructions')?.length ?? 0, LIMITS.assistantInstructionChars)}
                    multiline
                    numberOfLines={7}
                />
            </Group>
            <ModelChoice control={control} />
            <FilesGroup {...uploads} />
            <ConnectionChoice control={control} />
            {mayShare && <SharingChoice control={control} />}
            {saved && (
                <Group>
                    <Row
                        destructive
                        icon="trash-outline"
                        title={words.delete}
                        busy={remove.isBusy}
                        onPress={() => remove.run(saved)}
                    />
                </Group>
            )}
        </Screen>
    );
}
