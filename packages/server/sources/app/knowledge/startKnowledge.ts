import { startFilesPurge } from '@/app/files/filesDiscard';
import { startFilesIndexing } from '@/app/files/filesIndex';
import { startSyncJobs } from '@/app/knowledge/sync/syncJobs';
import { startExtraction } from '@/documents/extractText';
import { startEmbedding } from '@/embedding/embed';
import type { Services } from '@/services';

/** The child processes come last, so that they are stopped first and no job waits for one on the way down. */
export async function startKnowledge(services: Services): Promise<void> {
    await startFilesPurge(services);
    await startSyncJobs(services);
    startFilesIndexing(services);
    startExtraction(services);
    startEmbedding(services);
}
