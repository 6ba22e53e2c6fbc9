import type { Group } from '@gateway/contract';
import { inArray } from 'drizzle-orm';
import { badInput } from '@/gatewayError';
import type { Services } from '@/services';
import { groups } from '@/storage/schema';

const groupColumns = { id: groups.id, name: groups.name };

/** Every group, or those with the given ids, by name. */
export function groupsList({ db }: Services, ids?: readonly string[]): Promise<Group[]> {
    return db
        .select(groupColumns)
        .from(groups)
        .where(ids && inArray(groups.id, [...ids]))
        .orderBy(groups.name);
}

/** The groups with these names, created if they are new. */
export async function groupsEnsure({ db, tenant }: Services, names: readonly string[]): Promise<Group[]> {
    if (names.length === 0) return [];
    // Sorted, so that two sign-ins creating the same groups can't deadlock.
    const sorted = [...new Set(names)].sort();
    await db
        .insert(groups)
        .values(sorted.map((name) => ({ tenantId: tenant.id, name })))
        .onConflictDoNothing();
    return db.select(groupColumns).from(groups).where(inArray(groups.name, sorted)).orderBy(groups.name);
}

/** The groups with these ids, each once. An id that isn't one of ours is refused. */
export async function groupsRequire(services: Services, ids: readonly string[]): Promise<Group[]> {
    const found = await groupsList(services, ids);
    const unknown = ids.find((id) => !found.some((group) => group.id === id.toLowerCase()));
    if (unknown) throw badInput(`There is no group with the id ${unknown}`);
    return found;
}
