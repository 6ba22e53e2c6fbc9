import { type Conversation, conversationSchema, type Page } from '@gateway/contract';
import {
    type InfiniteData,
    keepPreviousData,
    type UseInfiniteQueryResult,
    useInfiniteQuery,
} from '@tanstack/react-query';
import { z } from 'zod';
import { setDraft } from '@/state/draftStore';
import { maskedCache, messagesCacheName } from '@/storage/maskedCache';
import { strings } from '@/strings';
import { gateway } from './client';
import { isUnreachable } from './errors';
import { queryClient } from './queryClient';

const LIST_KEY = 'conversations';
const PAGE_SIZE = 30;

export function titleOf(conversation: Pick<Conversation, 'title'>): string {
    return conversation.title || strings.shell.newChat;
}

/** The offline copy of the list, in which each `title` is the masked one. */
export async function readCachedConversations(): Promise<Conversation[]> {
    return (await maskedCache.read(LIST_KEY, z.array(conversationSchema))) ?? [];
}

/** A page replaces the stretch of the copy that it covers, so that what was deleted elsewhere goes too. */
async function cachePage({ items, nextCursor }: Page<Conversation>, isFirst: boolean): Promise<void> {
    const ids = new Set(items.map(({ id }) => id));
    const others = (await readCachedConversations()).filter(({ id }) => !ids.has(id));
    const newer = isFirst ? [] : others.filter(({ updatedAt }) => updatedAt >= (items[0]?.updatedAt ?? ''));
    const older = nextCursor ? others.filter(({ updatedAt }) => updatedAt < (items.at(-1)?.updatedAt ?? '')) : [];
    const masked = items.map((item) => ({ ...item, title: item.maskedTitle }));
    await maskedCache.write(LIST_KEY, [...newer, ...masked, ...older]);
    const kept = new Set([...newer, ...older]);
    for (const gone of others.filter((other) => !kept.has(other))) await maskedCache.remove(messagesCacheName(gone.id));
}

async function loadPage(search: string, cursor: string | undefined, signal: AbortSignal): Promise<Page<Conversation>> {
    try {
        const params = { q: search || undefined, cursor, limit: PAGE_SIZE };
        const page = await gateway.get<Page<Conversation>>('/conversations', { params, signal });
        if (!search) await cachePage(page, cursor === undefined);
        return page;
    } catch (error) {
        if (!isUnreachable(error) || cursor !== undefined) throw error;
        const cached = await readCachedConversations();
        if (cached.length === 0) throw error;
        const items = cached.filter(({ title }) => title.toLowerCase().includes(search.toLowerCase()));
        return { items, nextCursor: null };
    }
}

const flatten = (data: InfiniteData<Page<Conversation>>): Conversation[] => data.pages.flatMap((page) => page.items);

/** The user's conversations by last activity; from the masked copy when the gateway can't be reached. */
export function useConversations(search = ''): UseInfiniteQueryResult<Conversation[]> {
    return useInfiniteQuery({
        queryKey: [LIST_KEY, 'list', search],
        queryFn: ({ pageParam, signal }) => loadPage(search, pageParam, signal),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: (page) => page.nextCursor ?? undefined,
        placeholderData: keepPreviousData,
        select: flatten,
    });
}

/** Refetches every query whose key starts with "conversations". */
export function invalidateConversations(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: [LIST_KEY] });
}

export async function renameConversation(id: string, title: string): Promise<void> {
    await gateway.patch(`/conversations/${id}`, { title });
    await invalidateConversations();
}

export async function deleteConversation(id: string): Promise<void> {
    await gateway.delete(`/conversations/${id}`);
    setDraft(id, '');
    await maskedCache.remove(messagesCacheName(id));
    const kept = (await readCachedConversations()).filter((conversation) => conversation.id !== id);
    await maskedCache.write(LIST_KEY, kept);
    void queryClient.invalidateQueries({ queryKey: [LIST_KEY, 'list'] });
}
