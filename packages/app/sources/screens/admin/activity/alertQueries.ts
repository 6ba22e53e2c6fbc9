import type { Alert, AlertRecipient, AlertRule, AlertRuleCreate, Page } from '@gateway/contract';
import { type UseInfiniteQueryResult, type UseQueryResult, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { gateway } from '@/gateway/client';
import { queryClient } from '@/gateway/queryClient';

export const ALERT_POLL_MS = 3_000;

/** Null when there is none, and undefined until that is known. */
export function useLatestAlert(pollMs: number | false): Alert | null | undefined {
    return useQuery({
        queryKey: ['alerts', 'latest'],
        queryFn: async () => (await gateway.get<Page<Alert>>('/alerts', { params: { limit: 1 } })).items[0] ?? null,
        enabled: pollMs !== false,
        refetchInterval: pollMs,
    }).data;
}

export function useAlerts(): UseInfiniteQueryResult<Alert[]> {
    return useInfiniteQuery({
        queryKey: ['alerts', 'pages'],
        queryFn: ({ pageParam }) => gateway.get<Page<Alert>>('/alerts', { params: { cursor: pageParam, limit: 10 } }),
        initialPageParam: undefined as string | undefined,
        getNextPageParam: ({ nextCursor }) => nextCursor,
        select: ({ pages }) => pages.flatMap(({ items }) => items),
        refetchInterval: ALERT_POLL_MS,
        staleTime: 0,
    });
}

export interface AlertSetup {
    rules: AlertRule[];
    admins: AlertRecipient[];
}

export function useAlertSetup(): UseQueryResult<AlertSetup> {
    return useQuery({
        queryKey: ['alertSetup'],
        queryFn: async () => {
            const [rules, admins] = await Promise.all([
                gateway.get<Page<AlertRule>>('/alert-rules'),
                gateway.get<Page<AlertRecipient>>('/alert-recipients'),
            ]);
            return { rules: rules.items, admins: admins.items };
        },
    });
}

const reread = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ['alertSetup'] });

export async function createRule(rule: AlertRuleCreate): Promise<void> {
    await gateway.post('/alert-rules', rule).finally(reread);
}

export async function deleteRule(id: string): Promise<void> {
    await gateway.delete(`/alert-rules/${id}`).finally(reread);
}
