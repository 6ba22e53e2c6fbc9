import { type SQL, sql } from 'drizzle-orm';
import { isInAudience } from '@/app/assistants/assistantAudience';
import type { Actor } from '@/app/identity/actor';
import { assistants, connections, documents } from '@/storage/schema';

export function uuids(ids: readonly string[]): SQL {
    return sql`${sql.param(ids)}::uuid[]`;
}

/** Selects the connections that are enabled and granted to one of the actor's groups. Being an admin grants none. */
export function isSearchableConnection(actor: Actor): SQL {
    return sql`(${connections.status} <> 'disabled' and ${connections.allowedGroupIds} && ${uuids(actor.groupIds)})`;
}

/** What one search covers, once the asker's right to each connection and file has been checked. */
export interface SearchScope {
    groupIds: readonly string[];
    connectionIds: readonly string[];
    fileIds: readonly string[];
}

export function isInScope({ groupIds, connectionIds, fileIds }: SearchScope): SQL {
    return sql`(${documents.passageCount} > 0 and (
        (${documents.connectionId} = any(${uuids(connectionIds)}) and ${documents.aclGroupIds} && ${uuids(groupIds)})
        or ${documents.fileId} = any(${uuids(fileIds)})))`;
}

/** Selects the documents that the actor may read now, through any connection or assistant. */
export function isReadable(actor: Actor): SQL<boolean> {
    return sql<boolean>`(
        (${documents.aclGroupIds} && ${uuids(actor.groupIds)} and exists (
            select from ${connections} where ${connections.id} = ${documents.connectionId} and ${isSearchableConnection(actor)}))
        or exists (
            select from ${assistants} where ${assistants.fileIds} @> array[${documents.fileId}] and ${isInAudience(actor.id, actor.groupIds)}))`;
}
