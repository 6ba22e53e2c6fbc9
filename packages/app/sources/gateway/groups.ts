import type { Group, Page } from '@gateway/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { gateway } from './client';

export function useGroups(): UseQueryResult<Group[]> {
    return useQuery({
        queryKey: ['groups'],
        queryFn: async ({ signal }) => (await gateway.get<Page<Group>>('/groups', { signal })).items,
    });
}

export function groupNames(groups: Group[] | undefined, ids: string[]): string {
    return (groups ?? []).flatMap(({ id, name }) => (ids.includes(id) ? [name] : [])).join(', ');
}
