import type { AuditFilter, AuditLive, AuditPage } from '@gateway/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { gateway } from '@/gateway/client';
import { queryClient } from '@/gateway/queryClient';
import { type Action, useAction } from '@/hooks/useAction';
import { withNews, withOlder } from './feed';

const POLL_MS = 1_500;

/** The cursor moves only with an answer, so after a lost connection the next poll brings all that was missed. */
export function useFeed(filter: AuditFilter, isLive: boolean): { query: UseQueryResult<AuditPage>; older: Action<[]> } {
    const queryKey = ['audit', filter];
    const held = (): AuditPage | undefined => queryClient.getQueryData(queryKey);

    async function catchUp(signal: AbortSignal): Promise<AuditPage | undefined> {
        const before = held();
        if (!before) return undefined;
        const params = { ...filter, since: before.liveCursor };
        const news = await gateway.get<AuditLive>('/audit/live', { params, signal });
        return withNews(held() ?? before, news);
    }

    const query = useQuery({
        queryKey,
        queryFn: async ({ signal }) =>
            (await catchUp(signal)) ?? gateway.get<AuditPage>('/audit', { params: filter, signal }),
        enabled: ({ state }) => isLive || !state.data,
        refetchInterval: POLL_MS,
        staleTime: 0,
        structuralSharing: false,
    });

    const older = useAction(async () => {
        const cursor = held()?.nextCursor;
        if (!cursor) return;
        const page = await gateway.get<AuditPage>('/audit', { params: { ...filter, cursor } });
        queryClient.setQueryData<AuditPage>(queryKey, (feed) => feed && withOlder(feed, cursor, page));
    });

    return { query, older };
}
