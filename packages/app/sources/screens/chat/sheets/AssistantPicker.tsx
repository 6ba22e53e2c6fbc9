import { type ReactElement, useEffect } from 'react';
import { useAssistants } from '@/chat/queries';
import { ChoiceRow, Group, Loaded, Row, Sheet } from '@/components';
import { openSection } from '@/navigation/openSection';
import { strings } from '@/strings';

interface AssistantPickerProps {
    visible: boolean;
    selectedId: string | null;
    onSelect: (assistantId: string | null) => void;
    onClose: () => void;
}

export function AssistantPicker({ visible, selectedId, onSelect, onClose }: AssistantPickerProps): ReactElement {
    const text = strings.chat.assistants;
    const query = useAssistants();
    const { refetch } = query;
    useEffect(() => {
        if (visible) void refetch();
    }, [visible, refetch]);

    function choose(assistantId: string | null): void {
        onSelect(assistantId);
        onClose();
    }

    function create(): void {
        onClose();
        openSection('AssistantEditor');
    }

    return (
        <Sheet visible={visible} title={text.title} background="grouped" onClose={onClose}>
            <Loaded query={query} compact>
                {(assistants) => (
                    <Group role="radiogroup">
                        <ChoiceRow
                            title={text.none}
                            subtitle={text.noneHint}
                            selected={selectedId === null}
                            onPress={() => choose(null)}
                        />
                        {assistants.map(({ id, name, visibility }) => (
                            <ChoiceRow
                                key={id}
                                title={name}
                                tag={visibility === 'shared' && { label: text.shared }}
                                selected={id === selectedId}
                                onPress={() => choose(id)}
                            />
                        ))}
                    </Group>
                )}
            </Loaded>
            <Group>
                <Row icon="add-circle-outline" title={text.create} onPress={create} />
            </Group>
        </Sheet>
    );
}
