import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useChatState } from '@/chat/chatStore';
import { loadOlderMessages, type Thread } from '@/chat/thread';
import { withTurn } from '@/chat/turn';
import { Button, IconButton } from '@/components';
import { toast } from '@/dialogs/toast';
import { messageOf } from '@/gateway/errors';
import { useAction } from '@/hooks/useAction';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { FollowingScroll } from './FollowingScroll';
import type { FollowingScrollHandle } from './following';
import type { MessageActions, MessageProps } from './messageActions';
import { Prompt } from './Prompt';
import { Reply } from './Reply';

interface MessageListProps {
    chatId: string;
    thread: Thread | undefined;
    actions: MessageActions;
}

export function MessageList({ chatId, thread, actions }: MessageListProps): ReactElement {
    const turn = useChatState(chatId, (chat) => chat.turn);
    const messages = withTurn(thread?.messages ?? [], turn);
    const scroll = useRef<FollowingScrollHandle>(null);
    const [isFollowing, setIsFollowing] = useState(true);
    const cursor = thread?.olderCursor;
    const older = useAction(
        async () => cursor && loadOlderMessages(chatId, cursor),
        (error) => toast(messageOf(error)),
    );

    const isRunning = turn?.phase === 'running';
    useEffect(() => {
        if (isRunning) scroll.current?.follow();
    }, [isRunning]);

    const lastPrompt = messages.findLast(({ role }) => role === 'user');
    return (
        <>
            <FollowingScroll
                ref={scroll}
                firstRowKey={messages[0]?.id}
                onFollowingChange={setIsFollowing}
                onNearStart={older.run}
            >
                <View style={styles.start}>
                    {cursor ? (
                        <Button
                            variant="plain"
                            compact
                            label={strings.chat.list.earlier}
                            busy={older.isBusy}
                            onPress={older.run}
                        />
                    ) : null}
                </View>
                {messages.map((message, position) => (
                    <MessageRow
                        key={message.id}
                        message={message}
                        retryable={position === messages.length - 1 ? lastPrompt : undefined}
                        actions={actions}
                    />
                ))}
            </FollowingScroll>
            {!isFollowing && (
                <IconButton
                    icon="chevron-down"
                    label={strings.chat.list.newest}
                    style={styles.jump}
                    onPress={() => scroll.current?.follow()}
                />
            )}
        </>
    );
}

const MessageRow = memo(function MessageRow({ message, retryable, actions }: MessageProps): ReactElement {
    const Content = message.role === 'user' ? Prompt : Reply;
    return (
        <View style={styles.row}>
            <Content message={message} retryable={retryable} actions={actions} />
        </View>
    );
});

const styles = StyleSheet.create((theme) => ({
    start: { alignItems: 'center', paddingTop: 8 },
    row: {
        width: '100%',
        maxWidth: layout.contentWidth,
        alignSelf: 'center',
        marginHorizontal: 'auto',
        paddingHorizontal: layout.gutter,
    },
    jump: {
        position: 'absolute',
        bottom: 8,
        alignSelf: 'center',
        borderWidth: 1,
        borderColor: theme.colors.disabled,
        backgroundColor: theme.colors.surface,
    },
}));
