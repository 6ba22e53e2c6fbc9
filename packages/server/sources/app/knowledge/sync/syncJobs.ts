import { connectionSync, isDue } from '@/app/knowledge/sync/connectionSync';
import { perInstance, type Services } from '@/services';
import { connections } from '@/storage/schema';

const QUEUE = 'connection-sync';
/** So that one large source doesn't hold up the others. */
const AT_ONCE = 3;

const workerIdsOf = perInstance((): string[] => []);

/** Queues a job for each connection that is due: new, asked for, on schedule, or left by an instance that died. */
export async function syncsQueue(services: Services): Promise<void> {
    const { db, jobs, lifecycle } = services;
    if (lifecycle.stopping.aborted) return;
    const due = await db.select({ id: connections.id }).from(connections).where(isDue);
    for (const { id } of due) await jobs.send(QUEUE, { id }, { singletonKey: id, retryLimit: 0, expireInHours: 23 });
    if (due.length > 0) for (const workerId of workerIdsOf(services)) jobs.notifyWorker(workerId);
}

export async function startSyncJobs(services: Services): Promise<void> {
    const { jobs, lifecycle, log } = services;
    const running = new Set<Promise<void>>();
    lifecycle.onStop(() => Promise.all(running));
    const sync = async (id: string): Promise<void> => {
        if (lifecycle.stopping.aborted) return;
        const run = connectionSync(services, id)
            .then(() => syncsQueue(services))
            .catch((err) => log.warn({ err }, 'a sync job failed'));
        running.add(run);
        await run;
        running.delete(run);
    };

    await jobs.createQueue(QUEUE, { name: QUEUE, policy: 'short' });
    for (let count = 0; count < AT_ONCE; count++) {
        const workerId = await jobs.work<{ id: string }>(QUEUE, { pollingIntervalSeconds: 60 }, async (batch) => {
            for (const { data } of batch) await sync(data.id);
        });
        workerIdsOf(services).push(workerId);
    }
    lifecycle.repeat('queueing syncs', 10_000, () => syncsQueue(services));
}
