import { isDeepStrictEqual } from 'node:util';
import { type Connection, type ConnectionCreate, type ConnectionSettings, SETTING_ROLES } from '@gateway/contract';
import { and, eq, sql } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { connectionUpdate } from '@/app/knowledge/connectionChange';
import { connectionCheck, connectionRow } from '@/app/knowledge/connectionCreate';
import { connectionGet } from '@/app/knowledge/connectionsList';
import { uuids } from '@/app/knowledge/readRights';
import { syncsQueue } from '@/app/knowledge/sync/syncJobs';
import { groupsNarrowed } from '@/connectors/openConnector';
import { badInput, GatewayError, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { connections, documents } from '@/storage/schema';

type Fields = Record<string, unknown>;

const LIST_AFRESH = {
    status: sql`case when ${connections.status} = 'disabled' then 'disabled' else 'syncing' end`,
    error: null,
    syncDueAt: sql`now()`,
    syncCursor: null,
    listedAt: null,
};

async function settingsOpen(
    { db, cipher }: Services,
    id: string,
): Promise<{ sealed: Buffer; stored: ConnectionCreate }> {
    const [row] = await db.select().from(connections).where(eq(connections.id, id));
    if (!row) throw notFound('Connection');
    const stored = { ...cipher.open<ConnectionCreate>(row.settings, `connections.settings:${id}`), name: row.name };
    return { sealed: row.settings, stored };
}

export async function connectionSettingsGet(services: Services, id: string): Promise<ConnectionSettings> {
    const { stored } = await settingsOpen(services, id);
    const shown = Object.entries(stored.settings).filter(([key]) => key !== SETTING_ROLES[stored.type].secret);
    return { ...stored, settings: Object.fromEntries(shown) } as ConnectionSettings;
}

/**
 * Replaces a connection's name and settings, and syncs it. Access is taken away in the same transaction, whatever
 * becomes of the sync: another source's documents are deleted, and a group that may have lost any document loses
 * them all, until the sync gives back those that it keeps.
 */
export async function connectionSettingsUpdate(
    services: Services,
    actor: Actor,
    id: string,
    input: ConnectionSettings,
): Promise<Connection> {
    const { sealed, stored } = await settingsOpen(services, id);
    if (input.type !== stored.type) throw badInput("type: A connection's type can't be changed");
    const edited = withSecret(input, stored);
    const [before, after]: [Fields, Fields] = [stored.settings, edited.settings];
    const changed = Object.keys({ ...before, ...after }).filter((key) => !isDeepStrictEqual(before[key], after[key]));
    if (changed.length === 0) return connectionUpdate(services, actor, id, { name: edited.name });
    await connectionCheck(services, edited);

    const { source, map } = SETTING_ROLES[stored.type];
    const isNewSource = changed.some((key) => source.includes(key));
    const words = changed.map((key) => `new ${key === map ? 'group mapping' : key}`);
    if (edited.name !== stored.name) words.push(`renamed to ${edited.name}`);
    const detail = `Changed ${stored.name}: ${words.join('; ')}`;

    await auditChange(services, actor, { type: 'connection_change', detail }, async (tx) => {
        const { name, settings } = connectionRow(services, id, edited);
        const [updated] = await tx
            .update(connections)
            .set({ name, settings, ...LIST_AFRESH, ...(isNewSource && { docCount: 0, lastSyncAt: null }) })
            .where(and(eq(connections.id, id), eq(connections.settings, sealed)))
            .returning({ id: connections.id });
        if (!updated) {
            throw new GatewayError(
                409,
                'changed',
                'Someone else just changed this connection. Reload it and try again.',
            );
        }
        if (isNewSource) await tx.delete(documents).where(eq(documents.connectionId, id));
        else await documentsClose(tx, id, groupsNarrowed(stored, edited));
    });
    await syncsQueue(services);
    return connectionGet(services, actor, id);
}

/** A blank secret keeps the stored one, but only for the address that it was given for. */
function withSecret(input: ConnectionSettings, stored: ConnectionCreate): ConnectionCreate {
    const { secret, address } = SETTING_ROLES[stored.type];
    const [before, after]: [Fields, Fields] = [stored.settings, input.settings];
    if (!secret || after[secret]) return input as ConnectionCreate;
    if (address && before[address] !== after[address]) {
        throw badInput(`${secret}: Enter it again to use it with a new address`);
    }
    return { ...input, settings: { ...after, [secret]: before[secret] } } as ConnectionCreate;
}

async function documentsClose(tx: Services['db'], connectionId: string, groupIds: string[]): Promise<void> {
    const { aclGroupIds } = documents;
    await tx
        .update(documents)
        .set({
            aclGroupIds: sql`array(select unnest(${aclGroupIds}) except select unnest(${uuids(groupIds)}) order by 1)`,
        })
        .where(and(eq(documents.connectionId, connectionId), sql`${aclGroupIds} && ${uuids(groupIds)}`));
}
