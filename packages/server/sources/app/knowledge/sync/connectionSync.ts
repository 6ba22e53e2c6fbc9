import { randomUUID } from 'node:crypto';
import type { ConnectionCreate } from '@gateway/contract';
import { and, eq, lte, ne, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { changesApply } from '@/app/knowledge/sync/changesApply';
import { documentRefresh } from '@/app/knowledge/sync/documentRefresh';
import { SettingsEdited } from '@/app/knowledge/sync/syncRun';
import { isLapsed, NEW_LEASE_END, whileLeased } from '@/app/knowledge/whileLeased';
import { SourceError } from '@/connectors/connector';
import { openConnector } from '@/connectors/openConnector';
import { SearchUnavailable } from '@/embedding/searchUnavailable';
import type { Services } from '@/services';
import { connections, documents } from '@/storage/schema';

type ConnectionRow = typeof connections.$inferSelect;
type Update = PgUpdateSetSource<typeof connections>;

const SYNC_MINUTES = 15;
const RETRY_MINUTES = 2;
/** A feed of changes can miss things, such as a grant made above the drive, so it is trusted for a day at most. */
const LISTING_MS = 86_400_000;
/** A long sync starts over this often, keeping its work, so that deletions and lost rights don't wait for its end. */
const ROUND_MS = SYNC_MINUTES * 60_000;
const PROGRESS_MS = 3_000;

export const isDue = and(
    ne(connections.status, 'disabled'),
    lte(connections.syncDueAt, sql`now() + interval '1 millisecond'`),
    isLapsed(connections.leaseEndsAt),
);

/** Syncs a connection if it is due and no other instance has it. An interrupted sync stays due, and keeps its work. */
export async function connectionSync(services: Services, id: string): Promise<void> {
    const { db, log } = services;
    const leaseId = randomUUID();
    const [row] = await db
        .update(connections)
        .set({ status: 'syncing', leaseId, leaseEndsAt: NEW_LEASE_END })
        .where(and(eq(connections.id, id), isDue))
        .returning();
    if (!row) return;

    const isOurs = and(eq(connections.id, id), eq(connections.leaseId, leaseId));
    // Once the connection is disabled or edited this changes nothing, so the next renewal ends the sync.
    const update = (values: Update): Promise<unknown[]> =>
        db
            .update(connections)
            .set(values)
            .where(and(isOurs, ne(connections.status, 'disabled'), eq(connections.settings, row.settings)))
            .returning({ id: connections.id });
    const docCount = sql`(select count(*) from ${documents} where ${documents.connectionId} = ${id} and ${documents.passageCount} > 0)`;

    await whileLeased(
        services,
        () => update({ leaseEndsAt: NEW_LEASE_END }),
        async (signal) => {
            const outcome = await syncRound(services, row, signal, () => update({ docCount })).catch((err): Update => {
                if (signal.aborted || err instanceof SettingsEdited) return {};
                const isKnown = err instanceof SourceError || err instanceof SearchUnavailable;
                log.warn({ err, connectionId: id }, 'a sync failed');
                const error = isKnown ? err.message : "The sync failed unexpectedly. The gateway's log has more.";
                return { status: 'error', error, ...unlessAskedAgain(row, RETRY_MINUTES) };
            });
            await update({ ...outcome, docCount });
            await db.update(connections).set({ docCount, leaseId: null, leaseEndsAt: null }).where(isOurs);
        },
    );
}

async function syncRound(
    services: Services,
    row: ConnectionRow,
    signal: AbortSignal,
    showProgress: () => Promise<unknown>,
): Promise<Update> {
    const { cipher } = services;
    const source = cipher.open<ConnectionCreate>(row.settings, `connections.settings:${row.id}`);
    const connector = openConnector(source, services.settings, signal);
    const cursorIdentity = `connections.syncCursor:${row.id}`;
    const isFeedTrusted = row.listedAt !== null && Date.now() - row.listedAt.getTime() < LISTING_MS;
    const listingStart = Date.now();
    const changes = await connector.changes(
        isFeedTrusted && row.syncCursor ? cipher.open(row.syncCursor, cursorIdentity) : undefined,
    );
    const isListing = !changes.removedKeys;
    const run = { connectionId: row.id, settings: row.settings, connector, signal };
    const stale = await changesApply(services, run, changes);
    if (isListing && changes.documents.length > 0 && changes.documents.every(({ groupIds }) => groupIds.length === 0)) {
        throw new SourceError("None of the source's documents is open to a mapped group. Check the mapping.");
    }

    let shownAt = Date.now();
    // Where listing is slow, most of the time must still go to reading.
    const roundEnd = shownAt + Math.max(ROUND_MS, 4 * (shownAt - listingStart));
    let isSettled = true;
    for (const document of stale) {
        signal.throwIfAborted();
        if (Date.now() > roundEnd) return {};
        if (!(await documentRefresh(services, run, document))) isSettled = false;
        if (Date.now() - shownAt < PROGRESS_MS) continue;
        shownAt = Date.now();
        await showProgress();
    }
    return {
        status: 'ready',
        error: null,
        lastSyncAt: new Date(),
        // Without a cursor the next sync lists everything, and so comes back to what was left.
        syncCursor: isSettled && changes.cursor ? cipher.seal(changes.cursor, cursorIdentity) : null,
        ...(isListing && { listedAt: sql`case when ${wasAskedAgain(row)} then null else now() end` }),
        ...unlessAskedAgain(row, SYNC_MINUTES),
    };
}

function wasAskedAgain({ syncDueAt }: ConnectionRow): SQL {
    return ne(connections.syncDueAt, syncDueAt);
}

/** A request that came during the sync stays due. */
function unlessAskedAgain(row: ConnectionRow, minutes: number): Update {
    const later = sql`now() + make_interval(mins => ${minutes})`;
    return { syncDueAt: sql`case when ${wasAskedAgain(row)} then ${connections.syncDueAt} else ${later} end` };
}
