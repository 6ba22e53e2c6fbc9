import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { KEPT_MS } from '@/app/files/fileCreate';
import { documentClear, documentIndex } from '@/app/knowledge/documentIndex';
import { fingerprint } from '@/app/knowledge/fingerprint';
import { isLapsed, NEW_LEASE_END, whileLeased } from '@/app/knowledge/whileLeased';
import { embedPassages } from '@/embedding/embed';
import { SearchUnavailable } from '@/embedding/searchUnavailable';
import { perInstance, type Services } from '@/services';
import { documents, files } from '@/storage/schema';

type FileRow = typeof files.$inferSelect;

const AT_ONCE = 3;
const MAX_ATTEMPTS = 3;
const TURN_WAIT_MS = 30_000;

const isIndexing = eq(files.status, 'indexing');
const runsOf = perInstance(() => new Set<Promise<void>>());

/** Marks for indexing those of an assistant's files that have no passages yet. Plain attachments never get any. */
export function filesToIndexWrite(fileIds: readonly string[]): SQL {
    return sql`update ${files} set status = 'indexing' where ${inArray(files.id, [...fileIds])} and status = 'ready'
        and not exists (select from ${documents} where ${documents.fileId} = ${files.id})`;
}

/** Begins on the files that wait, or whose instance died. */
export function filesIndexWaiting(services: Services): void {
    const runs = runsOf(services);
    if (runs.size >= AT_ONCE || services.lifecycle.stopping.aborted) return;
    const run: Promise<void> = (async () => {
        for (let file = await claimNext(services); file; file = await claimNext(services)) {
            filesIndexWaiting(services);
            await fileIndex(services, file);
        }
    })()
        .catch((err) => services.log.warn({ err }, 'indexing files failed'))
        .finally(() => runs.delete(run));
    runs.add(run);
}

export function startFilesIndexing(services: Services): void {
    services.lifecycle.onStop(() => Promise.all(runsOf(services)));
    services.lifecycle.repeat('indexing files', 10_000, async () => filesIndexWaiting(services));
}

/** Lets a turn wait for an assistant that was only just saved. False if it ran out of patience. */
export async function filesAwaitIndexed(
    { db }: Services,
    ids: readonly string[],
    signal: AbortSignal,
): Promise<boolean> {
    if (ids.length === 0) return true;
    for (const end = Date.now() + TURN_WAIT_MS; Date.now() < end; await sleep(150, undefined, { signal })) {
        if ((await db.$count(files, and(inArray(files.id, [...ids]), isIndexing))) === 0) return true;
    }
    return false;
}

async function claimNext({ db, lifecycle }: Services): Promise<FileRow | undefined> {
    if (lifecycle.stopping.aborted) return undefined;
    const isFree = and(isIndexing, isLapsed(files.leaseEndsAt));
    const next = sql`(select id from ${files} where ${isFree} order by ${files.sizeBytes} limit 1 for update skip locked)`;
    const [file] = await db.update(files).set({ leaseEndsAt: NEW_LEASE_END }).where(eq(files.id, next)).returning();
    return file;
}

function fileIndex(services: Services, file: FileRow): Promise<void> {
    const change = (values: PgUpdateSetSource<typeof files>): Promise<unknown[]> =>
        services.db
            .update(files)
            .set(values)
            .where(and(eq(files.id, file.id), isIndexing))
            .returning({ id: files.id });
    return whileLeased(
        services,
        () => change({ leaseEndsAt: NEW_LEASE_END }),
        async (signal) => {
            try {
                await passagesMake(services, file, signal);
                await change({ status: 'ready', error: null, leaseEndsAt: null });
            } catch (err) {
                if (signal.aborted) return;
                services.log.warn({ err }, 'a file could not be indexed');
                await change(afterFailure(file, err));
            }
        },
    );
}

/** The next attempt comes when the lease lapses. A missing search model is no fault of the file's, so it waits. */
function afterFailure(file: FileRow, error: unknown): Partial<FileRow> {
    if (error instanceof SearchUnavailable) return { error: error.message };
    const failedAttempts = file.failedAttempts + 1;
    if (failedAttempts < MAX_ATTEMPTS) return { failedAttempts };
    return { status: 'failed', error: "The file couldn't be scanned and indexed. Upload it again." };
}

async function passagesMake(services: Services, file: FileRow, signal: AbortSignal): Promise<void> {
    const { db, cipher } = services;
    // Without the model, fail before the scan rather than after it.
    await embedPassages(services, [], signal);
    const id = fingerprint(services, [file.id]);
    const title = cipher.open(file.name, `files.name:${file.id}`);
    const uploadedAt = new Date(file.expiresAt.getTime() - KEPT_MS);
    await db
        .insert(documents)
        .values({ id, fileId: file.id, title: cipher.seal(title, `documents.title:${id}`), modifiedAt: uploadedAt })
        .onConflictDoNothing();
    await documentClear(services, id);
    await documentIndex(
        services,
        { id, title, text: cipher.open(file.text as Buffer, `files.text:${file.id}`) },
        signal,
    );
}
