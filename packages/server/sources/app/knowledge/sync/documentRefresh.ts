import { LIMITS } from '@gateway/contract';
import { eq } from 'drizzle-orm';
import { documentClear, documentIndex } from '@/app/knowledge/documentIndex';
import type { StaleDocument } from '@/app/knowledge/sync/changesApply';
import { type SyncRun, unlessEdited } from '@/app/knowledge/sync/syncRun';
import { DocumentError, SourceError } from '@/connectors/connector';
import { type Extraction, TOO_LARGE } from '@/documents/extraction';
import { extractText } from '@/documents/extractText';
import { SearchUnavailable } from '@/embedding/searchUnavailable';
import type { Services } from '@/services';
import { documents } from '@/storage/schema';

/**
 * Reads and indexes one document, or records why it can't be. False if it is worth another try at the next sync.
 * It throws only for what would stop every other document too.
 */
export async function documentRefresh(services: Services, run: SyncRun, document: StaleDocument): Promise<boolean> {
    const { db, cipher, log } = services;
    const { id, title } = document;
    const described = {
        title: cipher.seal(title, `documents.title:${id}`),
        aclGroupIds: document.groupIds,
        modifiedAt: document.modifiedAt,
        problem: null,
    };
    const record = (outcome: { version: string | null; problem?: string }): Promise<unknown> =>
        db.update(documents).set(outcome).where(eq(documents.id, id));
    await unlessEdited(services, run, (tx) =>
        tx
            .insert(documents)
            .values({ id, connectionId: run.connectionId, ...described })
            .onConflictDoUpdate({ target: documents.id, set: described }),
    );
    await documentClear(services, id);

    try {
        const read = await documentRead(services, run, document);
        if ('text' in read) await documentIndex(services, { id, title, text: read.text }, run.signal);
        await record({ version: document.stamp, problem: 'error' in read ? read.error : read.warning });
        return true;
    } catch (err) {
        run.signal.throwIfAborted();
        const isOwnFault = err instanceof DocumentError;
        if (!isOwnFault && (err instanceof SourceError || err instanceof SearchUnavailable)) throw err;
        if (!isOwnFault) log.warn({ err }, 'a document could not be indexed');
        await record({
            version: null,
            problem: isOwnFault ? err.message : "It couldn't be scanned and indexed this time",
        });
        return false;
    }
}

async function documentRead(
    services: Services,
    { connector, signal }: SyncRun,
    document: StaleDocument,
): Promise<Extraction> {
    if (document.sizeBytes > LIMITS.fileBytes) return { error: TOO_LARGE };
    const file = { name: document.fileName ?? document.title, bytes: await connector.read(document) };
    return extractText(services, file, 'sync', signal);
}
