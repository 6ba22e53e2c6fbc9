import type { Access, Connection, Page } from '@gateway/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { dialogs } from '@/dialogs/dialogs';
import { gateway } from '@/gateway/client';
import { queryClient } from '@/gateway/queryClient';
import { strings } from '@/strings';

export function useAccess(): UseQueryResult<Access> {
    return useQuery({ queryKey: ['access'], queryFn: ({ signal }) => gateway.get<Access>('/access', { signal }) });
}

export function isSyncing({ status }: Connection): boolean {
    return status === 'connecting' || status === 'syncing';
}

/** Every connection, followed closely while one is syncing. */
export function useWatchedConnections(): UseQueryResult<Connection[]> {
    return useQuery({
        queryKey: ['connections', 'watched'],
        queryFn: async ({ signal }) => (await gateway.get<Page<Connection>>('/connections', { signal })).items,
        refetchInterval: ({ state }) => (state.data?.some(isSyncing) ? 1_000 : 30_000),
    });
}

/** After a change to a model, a connection or who may use them. */
export async function refreshAccess(): Promise<void> {
    await Promise.all(
        ['access', 'models', 'connections'].map((key) => queryClient.invalidateQueries({ queryKey: [key] })),
    );
}

export function confirmRemoval(name: string, message: string): Promise<boolean> {
    const { removeTitle, remove } = strings.admin;
    return dialogs.confirm({ title: removeTitle(name), message, confirmLabel: remove, destructive: true });
}
