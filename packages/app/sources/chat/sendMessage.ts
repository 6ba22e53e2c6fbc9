import type { ChatRequest, Conversation } from '@gateway/contract';
import { randomUUID } from 'expo-crypto';
import { gateway } from '@/gateway/client';
import { messageOf } from '@/gateway/errors';
import { queryClient } from '@/gateway/queryClient';
import { getDraft, NEW_CHAT_DRAFT } from '@/state/draftStore';
import { getChat, type Outgoing, updateChat } from './chatStore';
import { putBack, takeOutgoing } from './outgoing';
import { type ChatSettings, conversationKey } from './queries';
import { runTurn } from './runTurn';
import { type Thread, threadKey } from './thread';
import { beginTurn, blankMessage } from './turn';

export function hasSomethingToSend(text: string, attachments: Outgoing['attachments']): boolean {
    return (text.trim() !== '' || attachments.length > 0) && attachments.every(({ status }) => status === 'ready');
}

/** Sends what is in the composer. A new chat gets its conversation first, and `onCreated` is told. */
export async function sendMessage(
    chatId: string,
    settings: ChatSettings,
    onCreated: (conversationId: string) => void,
): Promise<void> {
    const { turn, attachments } = getChat(chatId);
    if ((turn && turn.phase !== 'ended') || !hasSomethingToSend(getDraft(chatId), attachments)) return;

    const outgoing = takeOutgoing(chatId);
    const requestId = randomUUID();
    const prompt = {
        ...blankMessage(requestId, 'user'),
        text: outgoing.text,
        attachments: attachments.map(({ name }) => ({ fileId: null, name, maskedName: '' })),
    };

    let conversationId: string | null = chatId;
    if (chatId === NEW_CHAT_DRAFT) {
        updateChat(chatId, { turn: beginTurn(prompt), problem: undefined });
        conversationId = await createConversation(settings);
        updateChat(chatId, { turn: undefined });
        if (conversationId === null) return putBack(chatId, outgoing);
        // Whatever was typed meanwhile moves with the chat.
        putBack(conversationId, takeOutgoing(chatId));
        onCreated(conversationId);
    }

    const fileIds = attachments.flatMap((attachment) => (attachment.status === 'ready' ? [attachment.fileId] : []));
    const body: ChatRequest = { conversationId, text: outgoing.text, fileIds, requestId, ...settings };
    await runTurn(conversationId, prompt, { path: '/chat', body }, outgoing);
}

/** Resolves with nothing if it failed, or the user pressed Stop meanwhile. */
async function createConversation(settings: ChatSettings): Promise<string | null> {
    try {
        // The settings go with the prompt, so that a refused model is handled in one place.
        const conversation = await gateway.post<Conversation>('/conversations');
        const thread: Thread = { messages: [], olderCursor: null, askedAt: Date.now() };
        queryClient.setQueryData(conversationKey(conversation.id), { ...conversation, ...settings });
        queryClient.setQueryData(threadKey(conversation.id), thread);
        return getChat(NEW_CHAT_DRAFT).turn?.phase === 'running' ? conversation.id : null;
    } catch (error) {
        updateChat(NEW_CHAT_DRAFT, { problem: { code: 'not_created', message: messageOf(error), canResend: true } });
        return null;
    }
}
