import { type Conversation, conversationUpdateSchema, LIMITS } from '@gateway/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField } from '@/components';
import { renameConversation } from '@/gateway/conversations';
import { messageOf } from '@/gateway/errors';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';

const resolver = zodResolver(conversationUpdateSchema.pick({ title: true }).required());

export function RenameForm({ conversation, onDone }: { conversation: Conversation; onDone: () => void }): ReactElement {
    const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { title: conversation.title } });
    const save = useAction(
        handleSubmit(async ({ title }) => {
            await renameConversation(conversation.id, title);
            onDone();
        }),
        (error) => setError('title', { message: messageOf(error) }),
    );
    return (
        <>
            <FormField
                control={control}
                name="title"
                label={strings.shell.titleLabel}
                maxLength={LIMITS.titleChars}
                autoFocus
                selectTextOnFocus
                autoComplete="off"
                enterKeyHint="done"
                onSubmitEditing={() => save.run()}
            />
            <Button label={strings.common.save} busy={save.isBusy} onPress={() => save.run()} />
        </>
    );
}
