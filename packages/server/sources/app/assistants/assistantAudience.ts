import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { assistants } from '@/storage/schema';

/** Selects the assistants that a user owns, or that are shared with one of their groups. */
export function isInAudience(userId: string | Placeholder, groupIds: readonly string[] | Placeholder): SQL {
    const groups = Array.isArray(groupIds) ? sql.param(groupIds) : groupIds;
    return sql`(${assistants.ownerId} = ${userId} or ${assistants.sharedGroupIds} && ${groups}::uuid[])`;
}
