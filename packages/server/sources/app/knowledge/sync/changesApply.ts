import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq, inArray } from 'drizzle-orm';
import { fingerprint } from '@/app/knowledge/fingerprint';
import { inBatches } from '@/app/knowledge/inBatches';
import { type SyncRun, unlessEdited } from '@/app/knowledge/sync/syncRun';
import type { Changes, SourceDocument } from '@/connectors/connector';
import type { Services } from '@/services';
import { documents } from '@/storage/schema';

const BATCH = 200;

export interface StaleDocument extends SourceDocument {
    id: string;
    /** What `documents.version` becomes once it has been read. */
    stamp: string;
}

/**
 * Removes what is gone and changes who may read the rest, all before any slow reading begins.
 * Returns the documents that have to be read. Those that no group may read aren't kept at all.
 */
export async function changesApply(services: Services, run: SyncRun, changes: Changes): Promise<StaleDocument[]> {
    const { db } = services;
    const { connectionId, signal } = run;
    const idOf = (key: string): string => fingerprint(services, [connectionId, key]);
    const ours = eq(documents.connectionId, connectionId);
    const gone = new Set(
        changes.removedKeys?.map(idOf) ??
            (await db.select({ id: documents.id }).from(documents).where(ours)).map(({ id }) => id),
    );
    const stale: StaleDocument[] = [];

    for (const batch of inBatches(changes.documents, BATCH)) {
        signal.throwIfAborted();
        const listed = batch.map((document) => ({
            ...document,
            id: idOf(document.key),
            stamp: fingerprint(services, [document.version, document.title]),
            groupIds: [...new Set(document.groupIds.map((id) => id.toLowerCase()))].sort(),
        }));
        const { id, version, aclGroupIds } = documents;
        const rows = await db
            .select({ id, version, aclGroupIds })
            .from(documents)
            .where(
                inArray(
                    id,
                    listed.map((one) => one.id),
                ),
            );
        const stored = new Map(rows.map((row) => [row.id, row]));
        for (const document of listed) {
            const row = stored.get(document.id);
            if (row && row.aclGroupIds.join() !== document.groupIds.join()) {
                await unlessEdited(services, run, (tx) =>
                    tx.update(documents).set({ aclGroupIds: document.groupIds }).where(eq(id, row.id)),
                );
            }
            if (document.groupIds.length === 0) {
                if (row) gone.add(row.id);
                continue;
            }
            gone.delete(document.id);
            if (row?.version !== document.stamp) stale.push(document);
        }
        await nextTurn();
    }

    for (const ids of inBatches(gone, BATCH)) {
        await unlessEdited(services, run, (tx) => tx.delete(documents).where(and(ours, inArray(documents.id, ids))));
    }
    return stale;
}
