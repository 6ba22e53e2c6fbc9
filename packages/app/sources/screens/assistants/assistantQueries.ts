import type { Assistant, Page, UploadedFile } from '@gateway/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { gateway } from '@/gateway/client';
import { queryClient } from '@/gateway/queryClient';

export function isInProgress({ status }: Pick<UploadedFile, 'status'>): boolean {
    return status === 'uploading' || status === 'indexing';
}

/** Every assistant of the user's, followed while a file is being indexed. */
export function useWatchedAssistants(): UseQueryResult<Assistant[]> {
    return useQuery({
        queryKey: ['assistants', 'watched'],
        queryFn: async ({ signal }) => (await gateway.get<Page<Assistant>>('/assistants', { signal })).items,
        refetchInterval: ({ state }) => state.data?.some(({ files }) => files.some(isInProgress)) === true && 1_000,
    });
}

export function refreshAssistants(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: ['assistants'] });
}
