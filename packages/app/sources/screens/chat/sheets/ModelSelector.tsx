import { type Assistant, MODEL_FORBIDDEN, type Model } from '@gateway/contract';
import { type ReactElement, useEffect } from 'react';
import { groupModels } from '@/chat/groupModels';
import { useModels } from '@/chat/queries';
import { Banner, ChoiceRow, Group, Loaded, Sheet } from '@/components';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';

interface ModelSelectorProps {
    visible: boolean;
    /** True when the gateway has just refused the chosen model. */
    isForced: boolean;
    selectedId: string | null;
    assistant: Assistant | undefined;
    onSelect: (modelId: string | null) => void;
    onClose: () => void;
}

export function ModelSelector({
    visible,
    isForced,
    selectedId,
    assistant,
    onSelect,
    onClose,
}: ModelSelectorProps): ReactElement {
    const text = strings.chat.models;
    const { recentModelIds } = useProfile();
    const query = useModels();
    const { refetch } = query;
    useEffect(() => {
        if (visible) void refetch();
    }, [visible, refetch]);

    function choose(modelId: string | null): void {
        onSelect(modelId);
        onClose();
    }

    function renderGroup(title: string, models: Model[], namesProvider: boolean): ReactElement {
        return (
            <Group key={title} role="radiogroup" title={title}>
                {models.map((model) => (
                    <ChoiceRow
                        key={model.id}
                        title={model.displayName}
                        subtitle={namesProvider ? model.provider : undefined}
                        tag={model.isCustom && { label: text.custom, tone: 'info' }}
                        selected={model.id === selectedId}
                        onPress={() => choose(model.id)}
                    />
                ))}
            </Group>
        );
    }

    function renderModels(models: Model[]): ReactElement {
        if (models.length === 0) return <Banner tone="warning" message={text.none} />;
        const { recent, providers } = groupModels(models, recentModelIds);
        return (
            <>
                <Group role="radiogroup">
                    <ChoiceRow
                        icon="flash-outline"
                        title={text.auto}
                        subtitle={text.autoHint}
                        selected={selectedId === null}
                        onPress={() => choose(null)}
                    />
                </Group>
                {recent.length > 0 && renderGroup(text.recent, recent, true)}
                {providers.map((provider) => renderGroup(provider.name, provider.models, false))}
            </>
        );
    }

    return (
        <Sheet visible={visible} title={text.title} background="grouped" onClose={onClose}>
            {isForced && <Banner tone="warning" message={MODEL_FORBIDDEN.message} />}
            {assistant?.modelId ? <Banner message={text.fixedBy(assistant.name)} /> : null}
            <Loaded query={query} compact>
                {renderModels}
            </Loaded>
        </Sheet>
    );
}
