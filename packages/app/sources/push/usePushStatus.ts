import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { registerForPush } from './notifications';
import type { PushStatus } from './pushStatus';

const HOUR_MS = 3_600_000;

/** Registers once for each session. Until that works, it tries again whenever the app returns to the front. */
export function usePushStatus(): UseQueryResult<PushStatus> {
    return useQuery({
        queryKey: ['push'],
        queryFn: registerForPush,
        staleTime: ({ state }) => (state.data === 'registered' ? HOUR_MS : 0),
    });
}
