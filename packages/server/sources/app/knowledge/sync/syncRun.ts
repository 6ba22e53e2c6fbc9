import { and, eq } from 'drizzle-orm';
import type { Connector } from '@/connectors/connector';
import type { Services } from '@/services';
import { connections } from '@/storage/schema';

export interface SyncRun {
    connectionId: string;
    /** Sealed, as they were when the sync began. Every edit seals them anew. */
    settings: Buffer;
    connector: Connector;
    signal: AbortSignal;
}

export class SettingsEdited extends Error {}

/**
 * Writes documents' rights only while the sync's settings stand. The lock orders it against an edit, which therefore
 * either sees the write and corrects it, or ends the sync.
 */
export function unlessEdited(
    { db }: Services,
    { connectionId, settings }: SyncRun,
    write: (tx: Services['db']) => Promise<unknown>,
): Promise<void> {
    return db.transaction(async (tx) => {
        const [unedited] = await tx
            .select({ id: connections.id })
            .from(connections)
            .where(and(eq(connections.id, connectionId), eq(connections.settings, settings)))
            .for('share');
        if (!unedited) throw new SettingsEdited();
        await write(tx);
    });
}
