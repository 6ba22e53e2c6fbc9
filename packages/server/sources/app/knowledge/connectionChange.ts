import type { Connection, ConnectionUpdate } from '@gateway/contract';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { connectionGet } from '@/app/knowledge/connectionsList';
import { syncsQueue } from '@/app/knowledge/sync/syncJobs';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { assistants, connections, documents } from '@/storage/schema';

const SYNC_NOW = { status: 'syncing', syncDueAt: sql`now()`, listedAt: null } as const;
const DISABLE = { status: 'disabled' } as const;

export async function connectionUpdate(
    services: Services,
    actor: Actor,
    id: string,
    { name, enabled }: ConnectionUpdate,
): Promise<Connection> {
    const before = await connectionGet(services, actor, id);
    const isRenamed = name !== undefined && name !== before.name;
    const isSwitched = enabled === (before.status === 'disabled');
    if (!isRenamed && !isSwitched) return before;

    const detail = [
        ...(isSwitched ? [`${enabled ? 'Enabled' : 'Disabled'} ${before.name}`] : []),
        ...(isRenamed ? [`Renamed ${before.name} to ${name}`] : []),
    ].join('; ');
    await auditChange(services, actor, { type: 'connection_change', detail }, async (tx) => {
        const switched = isSwitched && (enabled ? SYNC_NOW : DISABLE);
        await tx
            .update(connections)
            .set({ name, ...switched })
            .where(eq(connections.id, id));
    });
    await syncsQueue(services);
    return connectionGet(services, actor, id);
}

/** Lists the whole source again and retries what was unreadable, now or right after the sync that is running. */
export async function connectionSyncNow(services: Services, actor: Actor, id: string): Promise<Connection> {
    const isUnreadable = and(
        eq(documents.connectionId, id),
        isNotNull(documents.problem),
        eq(documents.passageCount, 0),
    );
    await services.db.update(documents).set({ version: null }).where(isUnreadable);
    await services.db
        .update(connections)
        .set(SYNC_NOW)
        .where(and(eq(connections.id, id), ne(connections.status, 'disabled')));
    const connection = await connectionGet(services, actor, id);
    if (connection.status === 'disabled')
        throw new GatewayError(409, 'connection_disabled', 'Enable the connection first');
    await syncsQueue(services);
    return connection;
}

/** Deletes its documents and passages too. */
export async function connectionDelete(services: Services, actor: Actor, id: string): Promise<void> {
    const { name } = await connectionGet(services, actor, id);
    await auditChange(services, actor, { type: 'connection_change', detail: `Removed ${name}` }, async (tx) => {
        await tx.delete(connections).where(eq(connections.id, id));
        await tx
            .update(assistants)
            .set({ connectionIds: sql`array_remove(${assistants.connectionIds}, ${id}::uuid)` })
            .where(sql`${id}::uuid = any(${assistants.connectionIds})`);
    });
}
