import type { Assistant, Model } from '@gateway/contract';
import type { ReactElement } from 'react';
import { modelName, useModels } from '@/chat/queries';
import { Button, EmptyState, Group, IconButton, Loaded, Row, Screen } from '@/components';
import { openChat } from '@/navigation/openSection';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { isInProgress, useWatchedAssistants } from './assistantQueries';

function summaryOf({ modelId, files, connectionIds }: Assistant, models: Model[] | undefined): string {
    const { filesFailed, filesIndexing, filesReady, connectionCount } = strings.assistants;
    const counts: [number, (count: number) => string][] = [
        [files.filter(({ status }) => status === 'ready').length, filesReady],
        [files.filter(isInProgress).length, filesIndexing],
        [files.filter(({ status }) => status === 'failed').length, filesFailed],
        [connectionIds.length, connectionCount],
    ];
    const model = modelId === null ? strings.chat.models.auto : modelName(models, modelId);
    return [model, ...counts.flatMap(([count, describe]) => (count > 0 ? [describe(count)] : []))].join(' · ');
}

export function AssistantsScreen({ navigation }: ScreenProps<'Assistants'>): ReactElement {
    const words = strings.assistants;
    const models = useModels().data;
    const create = { label: words.new, onPress: () => navigation.navigate('AssistantEditor') };

    function row(assistant: Assistant): ReactElement {
        const { id: assistantId, name, isOwner, visibility } = assistant;
        const edit = (): void => navigation.navigate('AssistantEditor', { assistantId });
        return (
            <Row
                key={assistantId}
                icon="sparkles-outline"
                iconColor="accent"
                title={name}
                aria-label={words.chatWith(name)}
                subtitle={summaryOf(assistant, models)}
                tag={isOwner && visibility === 'shared' && { label: words.visibilities.shared }}
                chevron={!isOwner}
                onPress={() => openChat({ assistantId })}
                action={
                    isOwner && (
                        <IconButton icon="create-outline" color="secondary" label={words.edit(name)} onPress={edit} />
                    )
                }
            />
        );
    }

    return (
        <Loaded query={useWatchedAssistants()}>
            {(assistants) => {
                const own = assistants.filter(({ isOwner }) => isOwner);
                const shared = assistants.filter(({ isOwner }) => !isOwner);
                return assistants.length === 0 ? (
                    <Screen>
                        <EmptyState
                            icon="sparkles-outline"
                            title={words.create}
                            message={words.emptyHint}
                            action={create}
                        />
                    </Screen>
                ) : (
                    <Screen footer={<Button icon="add" {...create} />}>
                        {own.length > 0 && (
                            <Group title={words.yours} footer={words.listNote}>
                                {own.map(row)}
                            </Group>
                        )}
                        {shared.length > 0 && <Group title={words.sharedWithYou}>{shared.map(row)}</Group>}
                    </Screen>
                );
            }}
        </Loaded>
    );
}
