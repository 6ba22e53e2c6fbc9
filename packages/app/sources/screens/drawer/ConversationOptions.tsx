import type { Conversation } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { Group, Row, Sheet } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { toast } from '@/dialogs/toast';
import { deleteConversation, titleOf } from '@/gateway/conversations';
import { useAction } from '@/hooks/useAction';
import { closeChat } from '@/navigation/openSection';
import { strings } from '@/strings';
import { RenameForm } from './RenameForm';

interface ConversationOptionsProps {
    conversation: Conversation | null;
    onClose: () => void;
}

export function ConversationOptions({ conversation, onClose }: ConversationOptionsProps): ReactElement {
    const [isRenaming, setIsRenaming] = useState(false);
    const { shell, common } = strings;

    function close(): void {
        setIsRenaming(false);
        onClose();
    }

    const remove = useAction(async (id: string) => {
        close();
        const question = { title: shell.deleteTitle, message: shell.deleteMessage, confirmLabel: common.delete };
        if (!(await dialogs.confirm({ ...question, destructive: true }))) return;
        await deleteConversation(id);
        closeChat(id);
        toast(shell.deleted);
    });

    return (
        <Sheet
            visible={conversation !== null}
            title={conversation && !isRenaming ? titleOf(conversation) : shell.renameTitle}
            background={isRenaming ? 'surface' : 'grouped'}
            onClose={close}
        >
            {conversation && isRenaming && <RenameForm conversation={conversation} onDone={close} />}
            {conversation && !isRenaming && (
                <Group>
                    <Row
                        icon="pencil-outline"
                        title={shell.rename}
                        chevron={false}
                        onPress={() => setIsRenaming(true)}
                    />
                    <Row
                        icon="trash-outline"
                        title={common.delete}
                        destructive
                        onPress={() => remove.run(conversation.id)}
                    />
                </Group>
            )}
        </Sheet>
    );
}
