import type { ModelView } from '@gateway/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { modelName, useModels } from '@/chat/queries';
import { Button, Group, Loaded, Sheet, Text } from '@/components';
import { gateway } from '@/gateway/client';
import { strings } from '@/strings';
import { MaskedText } from '../messages/MaskedText';
import { useLastShown } from './useLastShown';

const FIRST_CHARS = 2_000;

export function ModelViewSheet({
    messageId,
    onClose,
}: {
    messageId: string | null;
    onClose: () => void;
}): ReactElement {
    const shownId = useLastShown(messageId);
    return (
        <Sheet visible={messageId !== null} title={strings.chat.modelView.title} background="grouped" onClose={onClose}>
            {shownId !== undefined && <Turn messageId={shownId} />}
        </Sheet>
    );
}

function Turn({ messageId }: { messageId: string }): ReactElement {
    const text = strings.chat.modelView;
    const models = useModels().data;
    const query = useQuery({
        queryKey: ['modelView', messageId],
        queryFn: ({ signal }) => gateway.get<ModelView>(`/messages/${messageId}/model-view`, { signal }),
        gcTime: 0,
    });
    return (
        <Loaded query={query} compact>
            {({ prompt, attachments, sourceCount, reply, modelUsed }) => (
                <>
                    <Part
                        title={text.prompt}
                        content={prompt}
                        footer={sourceCount > 0 ? text.sources(sourceCount) : undefined}
                    />
                    {attachments.map((attachment, position) => (
                        <Part key={position} title={text.attachment(attachment.name)} content={attachment.text} />
                    ))}
                    {reply !== '' && (
                        <Part
                            title={text.reply}
                            content={reply}
                            footer={modelUsed ? text.writtenBy(modelName(models, modelUsed)) : undefined}
                        />
                    )}
                </>
            )}
        </Loaded>
    );
}

/** An attachment can run to millions of characters, so it unfolds in steps. */
function Part({ title, content, footer }: { title: string; content: string; footer?: string }): ReactElement {
    const [limit, setLimit] = useState(FIRST_CHARS);
    return (
        <Group padded title={title} footer={footer}>
            <Text selectable>
                <MaskedText text={content.slice(0, limit)} />
            </Text>
            {content.length > limit && (
                <Button
                    variant="plain"
                    compact
                    label={strings.chat.modelView.more}
                    onPress={() => setLimit(limit * 4)}
                />
            )}
        </Group>
    );
}
