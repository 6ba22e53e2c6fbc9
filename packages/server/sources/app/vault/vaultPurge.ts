import { lte } from 'drizzle-orm';
import type { Services } from '@/services';
import { attachments, conversations, lessons, vaultEntries } from '@/storage/schema';

const QUEUE = 'vault-purge';

/** Deletes the originals that have expired. Reads check the time too, so nothing waits for this. */
export async function vaultPurge({ db }: Services): Promise<void> {
    const now = new Date();
    await db.delete(vaultEntries).where(lte(vaultEntries.expiresAt, now));
    await db.delete(lessons).where(lte(lessons.expiresAt, now));
    await db.delete(attachments).where(lte(attachments.expiresAt, now));
    await db
        .update(conversations)
        .set({ restoredTitle: null, titleExpiresAt: null })
        .where(lte(conversations.titleExpiresAt, now));
}

export async function startVaultPurge(services: Services): Promise<void> {
    const { jobs } = services;
    await jobs.createQueue(QUEUE);
    await jobs.schedule(QUEUE, '*/10 * * * *');
    await jobs.work(QUEUE, { pollingIntervalSeconds: 60 }, () => vaultPurge(services));
}
