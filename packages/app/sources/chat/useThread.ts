import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/gateway/queryClient';
import { NEW_CHAT_DRAFT } from '@/state/draftStore';
import { updateChat, useChatState } from './chatStore';
import { PAGE_SIZE, type Thread, threadKey, threadQuery } from './thread';
import { isInProgress } from './turn';

const POLL_INTERVAL_MS = 1_500;

const isBeingAnswered = (thread: Thread | undefined): boolean => thread?.messages.slice(-1).some(isInProgress) ?? false;

/** A conversation's stored messages. They take over from this device's turn once they tell its whole story. */
export function useThread(chatId: string): UseQueryResult<Thread> {
    const isStreaming = useChatState(chatId, ({ turn }) => turn !== undefined && turn.phase !== 'ended');
    const endedAt = useChatState(chatId, (chat) => chat.turn && chat.endedAt);
    const query = useQuery({
        ...threadQuery(chatId),
        enabled: chatId !== NEW_CHAT_DRAFT,
        // A reply that is streaming to another device, or whose dropped stream the gateway has yet to notice.
        refetchInterval: ({ state }) => !isStreaming && !state.error && isBeingAnswered(state.data) && POLL_INTERVAL_MS,
    });

    const hasCaughtUp = endedAt !== undefined && (query.data?.askedAt ?? 0) >= endedAt && !isBeingAnswered(query.data);
    useEffect(() => {
        if (hasCaughtUp) updateChat(chatId, { turn: undefined, endedAt: undefined });
    }, [chatId, hasCaughtUp]);

    // Forgets a long scroll back on leaving, so that the chat opens quickly next time.
    useEffect(
        () => () => {
            const length = queryClient.getQueryData<Thread>(threadKey(chatId))?.messages.length ?? 0;
            if (length > 2 * PAGE_SIZE) queryClient.removeQueries({ queryKey: threadKey(chatId) });
        },
        [chatId],
    );

    return query;
}
