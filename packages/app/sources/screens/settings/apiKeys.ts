import type { ApiKey, ApiKeyCreated, Page } from '@gateway/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { gateway } from '@/gateway/client';
import { queryClient } from '@/gateway/queryClient';

const queryKey = ['apiKeys'];

export function useApiKeys(): UseQueryResult<ApiKey[]> {
    return useQuery({ queryKey, queryFn: async () => (await gateway.get<Page<ApiKey>>('/api-keys')).items });
}

export async function createApiKey(name: string): Promise<string> {
    const { key } = await gateway.post<ApiKeyCreated>('/api-keys', { name });
    void queryClient.invalidateQueries({ queryKey });
    return key;
}

export async function revokeApiKey(id: string): Promise<void> {
    await gateway.delete(`/api-keys/${id}`);
    await queryClient.invalidateQueries({ queryKey });
}
