import { type Message, messageSchema, type Page } from '@gateway/contract';
import { queryOptions, replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { gateway } from '@/gateway/client';
import { hasStatus, isUnreachable } from '@/gateway/errors';
import { queryClient } from '@/gateway/queryClient';
import { maskedCache, messagesCacheName } from '@/storage/maskedCache';
import { maskedCopy } from './maskedCopy';

export const PAGE_SIZE = 20;

/** The newest messages of a conversation, as far back as the reader has scrolled. */
export interface Thread {
    messages: Message[];
    olderCursor: string | null;
    /** When the gateway was asked; null for the masked copy on disk. */
    askedAt: number | null;
}

export const threadKey = (conversationId: string): string[] => ['thread', conversationId];

function fetchPage(conversationId: string, cursor?: string, signal?: AbortSignal): Promise<Page<Message>> {
    return gateway.get(`/conversations/${conversationId}/messages`, { params: { cursor, limit: PAGE_SIZE }, signal });
}

function keepCopy(conversationId: string, { messages }: Thread): void {
    void maskedCache.write(messagesCacheName(conversationId), maskedCopy(messages));
}

/** Joins the newest page to the older messages already read. Unchanged ones keep their identity. */
function withNewestPage(known: Thread | undefined, page: Page<Message>, askedAt: number): Thread {
    const before = known?.askedAt ? known.messages : [];
    const overlap = before.findIndex(({ id }) => id === page.items[0]?.id);
    const newest = page.items.map((message, index) => replaceEqualDeep(before[overlap + index], message));
    if (!known || overlap <= 0) return { messages: newest, olderCursor: page.nextCursor, askedAt };
    return { messages: [...before.slice(0, overlap), ...newest], olderCursor: known.olderCursor, askedAt };
}

async function loadThread(conversationId: string, signal: AbortSignal): Promise<Thread> {
    const askedAt = Date.now();
    const known = (): Thread | undefined => queryClient.getQueryData(threadKey(conversationId));
    try {
        const page = await fetchPage(conversationId, undefined, signal);
        const thread = withNewestPage(known(), page, askedAt);
        keepCopy(conversationId, thread);
        return thread;
    } catch (error) {
        if (hasStatus(error, 404)) await maskedCache.remove(messagesCacheName(conversationId));
        if (!isUnreachable(error) || known()) throw error;
        const messages = await maskedCache.read(messagesCacheName(conversationId), z.array(messageSchema));
        if (!messages) throw error;
        return { messages, olderCursor: null, askedAt: null };
    }
}

export function threadQuery(conversationId: string): ReturnType<typeof queryOptions<Thread>> {
    return queryOptions<Thread>({
        queryKey: threadKey(conversationId),
        queryFn: ({ signal }) => loadThread(conversationId, signal),
        structuralSharing: false,
    });
}

/** Reads the newest page again, whether or not the chat is on screen. A failure shows through the query. */
export async function refreshThread(conversationId: string): Promise<void> {
    await queryClient.cancelQueries({ queryKey: threadKey(conversationId) });
    await queryClient.prefetchQuery({ ...threadQuery(conversationId), staleTime: 0 });
}

export async function loadOlderMessages(conversationId: string, cursor: string): Promise<void> {
    const page = await fetchPage(conversationId, cursor);
    const known = queryClient.getQueryData<Thread>(threadKey(conversationId));
    if (known?.olderCursor !== cursor) return;
    const thread = { ...known, messages: [...page.items, ...known.messages], olderCursor: page.nextCursor };
    queryClient.setQueryData(threadKey(conversationId), thread);
    keepCopy(conversationId, thread);
}
