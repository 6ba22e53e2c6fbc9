import { inArray, lte, type SQL, sql } from 'drizzle-orm';
import { isUsedByAssistant } from '@/app/files/fileRows';
import type { Services } from '@/services';
import { files } from '@/storage/schema';

const QUEUE = 'files-purge';

function deleteUnused(which: SQL): SQL {
    return sql`delete from ${files} where ${which} and not ${isUsedByAssistant}`;
}

/** Deletes the files, except those that an assistant uses. */
export function filesDiscardWrite(fileIds: readonly string[]): SQL | undefined {
    return fileIds.length > 0 ? deleteUnused(inArray(files.id, [...fileIds])) : undefined;
}

export async function filesPurge({ db }: Services): Promise<void> {
    await db.execute(deleteUnused(lte(files.expiresAt, sql`now()`)));
}

export async function startFilesPurge(services: Services): Promise<void> {
    const { jobs } = services;
    await jobs.createQueue(QUEUE);
    await jobs.schedule(QUEUE, '*/10 * * * *');
    await jobs.work(QUEUE, { pollingIntervalSeconds: 60 }, () => filesPurge(services));
}
