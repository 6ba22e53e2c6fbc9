import { VISIBILITIES } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { modelName, useConnections, useModels } from '@/chat/queries';
import { ChipChoice, ChoiceRow, Group, Loaded, Row, Sheet } from '@/components';
import { GroupChoice } from '@/forms/GroupChoice';
import { toggled } from '@/forms/toggled';
import { strings } from '@/strings';
import type { AssistantControl } from './assistantValues';

type Props = { control: AssistantControl };

export function ModelChoice({ control }: Props): ReactElement {
    const words = strings.chat.models;
    const { value: modelId, onChange } = useController({ control, name: 'modelId' }).field;
    const models = useModels();
    const [isOpen, setIsOpen] = useState(false);
    const isLost = Boolean(modelId) && models.data?.every(({ id }) => id !== modelId);

    function choose(id: string | null): void {
        onChange(id);
        setIsOpen(false);
    }

    return (
        <>
            <Group>
                <Row
                    icon="cube-outline"
                    title={strings.assistants.model}
                    subtitle={isLost ? strings.assistants.noLongerOpen : undefined}
                    value={modelId ? modelName(models.data, modelId) : words.auto}
                    onPress={() => setIsOpen(true)}
                />
            </Group>
            <Sheet visible={isOpen} title={words.title} onClose={() => setIsOpen(false)} background="grouped">
                <Loaded query={models} compact>
                    {(items) => (
                        <Group role="radiogroup">
                            <ChoiceRow
                                title={words.auto}
                                subtitle={words.autoHint}
                                selected={!modelId}
                                onPress={() => choose(null)}
                            />
                            {items.map(({ id, displayName, provider, isCustom }) => (
                                <ChoiceRow
                                    key={id}
                                    title={displayName}
                                    subtitle={provider}
                                    tag={isCustom && { label: words.custom, tone: 'info' }}
                                    selected={id === modelId}
                                    onPress={() => choose(id)}
                                />
                            ))}
                        </Group>
                    )}
                </Loaded>
            </Sheet>
        </>
    );
}

export function ConnectionChoice({ control }: Props): ReactElement {
    const words = strings.assistants;
    const { value: chosen = [], onChange } = useController({ control, name: 'connectionIds' }).field;
    return (
        <Loaded query={useConnections()} compact>
            {(connections) => (
                <Group title={words.connections} footer={words.connectionsNote} role="group">
                    {connections.length === 0 && <Row title={strings.admin.connections.empty} />}
                    {connections.map(({ id, name, status, docCount }) => (
                        <ChoiceRow
                            key={id}
                            multiple
                            title={name}
                            subtitle={
                                status === 'disabled'
                                    ? strings.admin.disabled
                                    : strings.admin.connections.documentCount(docCount)
                            }
                            selected={chosen.includes(id)}
                            onPress={() => onChange(toggled(chosen, id))}
                        />
                    ))}
                </Group>
            )}
        </Loaded>
    );
}

export function SharingChoice({ control }: Props): ReactElement {
    const words = strings.assistants;
    const { value: visibility = 'private', onChange } = useController({
        control,
        name: 'visibility',
        rules: { deps: 'sharedGroupIds' },
    }).field;
    const { field, fieldState } = useController({ control, name: 'sharedGroupIds' });
    const isShared = visibility === 'shared';
    return (
        <Group title={words.visibility} footer={isShared ? words.sharingNote : undefined} padded>
            <ChipChoice
                label={words.visibility}
                options={VISIBILITIES}
                nameOf={(name) => words.visibilities[name]}
                value={visibility}
                onChange={onChange}
            />
            {isShared && (
                <GroupChoice
                    label={words.sharedWith}
                    value={field.value ?? []}
                    error={fieldState.error?.message}
                    onChange={field.onChange}
                />
            )}
        </Group>
    );
}
