import type { Assistant, Connection, Conversation, Model } from '@gateway/contract';
import { skipToken, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { gateway } from '@/gateway/client';
import { readCachedConversations } from '@/gateway/conversations';
import { isUnreachable } from '@/gateway/errors';
import { queryClient } from '@/gateway/queryClient';

export type ChatSettings = Pick<Conversation, 'modelId' | 'assistantId' | 'useCompanyData'>;

export const conversationKey = (id: string | undefined): unknown[] => ['conversations', 'one', id];

async function loadConversation(id: string): Promise<Conversation> {
    try {
        return await gateway.get<Conversation>(`/conversations/${id}`);
    } catch (error) {
        if (!isUnreachable(error) || queryClient.getQueryData(conversationKey(id))) throw error;
        const cached = (await readCachedConversations()).find((conversation) => conversation.id === id);
        if (!cached) throw error;
        return cached;
    }
}

export function useConversation(id: string | undefined): UseQueryResult<Conversation> {
    return useQuery({ queryKey: conversationKey(id), queryFn: id ? () => loadConversation(id) : skipToken });
}

function useItems<Item>(resource: 'models' | 'assistants' | 'connections'): UseQueryResult<Item[]> {
    return useQuery({
        queryKey: [resource, 'usable'],
        queryFn: async ({ signal }) => (await gateway.get<{ items: Item[] }>(`/${resource}`, { signal })).items,
    });
}

export const useModels = (): UseQueryResult<Model[]> => useItems('models');
export const useAssistants = (): UseQueryResult<Assistant[]> => useItems('assistants');
export const useConnections = (): UseQueryResult<Connection[]> => useItems('connections');

/** A model that the user can no longer use is known only by its id. */
export function modelName(models: Model[] | undefined, id: string): string {
    return models?.find((model) => model.id === id)?.displayName ?? id;
}
