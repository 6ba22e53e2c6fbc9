import { LIMITS } from '@gateway/contract';
import type { ReactElement } from 'react';
import { Group, IconButton, Row } from '@/components';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';
import type { AssistantFiles } from './useAssistantFiles';

const STATUS_TONES = { uploading: 'info', indexing: 'info', ready: 'success', failed: 'error' } as const;

export function FilesGroup({ files, add, remove }: AssistantFiles): ReactElement {
    const words = strings.assistants;
    const { attachments } = strings.chat;
    const adding = useAction(add);
    return (
        <Group title={words.files} footer={words.filesNote}>
            {files.map(({ key, name, status, error, warning, fraction = 0 }) => (
                <Row
                    key={key}
                    testID="file"
                    icon="document-text-outline"
                    iconColor="secondary"
                    title={name}
                    subtitle={error ?? warning}
                    tag={{
                        tone: STATUS_TONES[status],
                        label: status === 'uploading' ? attachments.uploading(fraction) : words.fileStatuses[status],
                    }}
                    action={
                        <IconButton
                            icon="close"
                            color="secondary"
                            label={attachments.remove(name)}
                            onPress={() => remove(key)}
                        />
                    }
                />
            ))}
            <Row
                icon="add-circle-outline"
                title={words.addFiles}
                value={words.fileRoom(files.length)}
                chevron={false}
                disabled={files.length >= LIMITS.filesPerAssistant}
                onPress={() => adding.run()}
            />
        </Group>
    );
}
