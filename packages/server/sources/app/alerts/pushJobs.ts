import type { AlertCondition } from '@gateway/contract';
import type PgBoss from 'pg-boss';
import { deviceForget, devicesOf } from '@/app/alerts/devices';
import { type PushMessage, type PushOutcome, pushReceipt, pushSend } from '@/app/alerts/expoPush';
import type { Services } from '@/services';
import type { Database } from '@/storage/database';

const PUSHES = 'alert-push';
const RECEIPTS = 'alert-push-receipt';
const RECEIPT_WAIT_SECONDS = 15 * 60;

interface Push {
    userId: string;
    message: PushMessage;
}
interface Receipt {
    ticketId: string;
    token: string;
}

/** One job a device, so that a retry for one repeats nobody else's push. They commit with `tx`. */
export async function pushesQueue(
    { jobs }: Services,
    tx: Database,
    alert: AlertCondition & { id: string; count: number },
    recipientIds: string[],
): Promise<void> {
    const title = `${alert.category} alert`;
    const body = `${alert.count} ${alert.count === 1 ? 'finding' : 'findings'} within ${alert.windowMinutes} minutes`;
    const db: PgBoss.Db = {
        executeSql: (sql, params) =>
            tx._.session.prepareQuery({ sql, params }, undefined, undefined, false).execute() as Promise<{ rows: [] }>,
    };
    for (const { token, userId } of await devicesOf(tx, recipientIds)) {
        const push: Push = { userId, message: { to: token, title, body, data: { alertId: alert.id } } };
        await jobs.send(PUSHES, push, { db });
    }
}

async function deliver(services: Services, { userId, message }: Push): Promise<void> {
    // The phone may have changed hands, or its user lost the role, while this job waited.
    if (!(await devicesOf(services.db, [userId])).some(({ token }) => token === message.to)) return;
    const ticket = await pushSend(services.settings, message);
    if (ticket.details?.error === 'MessageRateExceeded') throw new Error('The push service asked for a pause');
    if (ticket.status === 'error' || !ticket.id) return noteFailure(services, message.to, ticket);
    const receipt: Receipt = { ticketId: ticket.id, token: message.to };
    // The push is out, so a failure from here on must not repeat it.
    await services.jobs
        .send(RECEIPTS, receipt, { startAfter: RECEIPT_WAIT_SECONDS })
        .catch((err) => services.log.warn({ err }, "a push's receipt won't be checked"));
}

export async function receiptCheck(services: Services, { ticketId, token }: Receipt): Promise<void> {
    const receipt = await pushReceipt(services.settings, ticketId);
    if (!receipt) throw new Error('The receipt is not ready');
    await noteFailure(services, token, receipt);
}

async function noteFailure(services: Services, token: string, { status, details }: PushOutcome): Promise<void> {
    if (details?.error === 'DeviceNotRegistered') await deviceForget(services, token);
    else if (status === 'error') services.log.warn({ reason: details?.error }, 'the push service refused an alert');
}

/** pg-boss fails a whole batch when its handler throws, so each job that fails is failed by itself. */
async function startQueue<Data extends object>(
    services: Services,
    queue: PgBoss.Queue,
    pollingIntervalSeconds: number,
    run: (services: Services, data: Data) => Promise<void>,
): Promise<string> {
    const { jobs, log } = services;
    await jobs.createQueue(queue.name, { retryBackoff: true, expireInSeconds: 60, ...queue });
    return jobs.work<Data>(queue.name, { batchSize: 100, pollingIntervalSeconds }, async (batch) => {
        const failedIds: string[] = [];
        await Promise.all(
            batch.map(({ id, data }) =>
                run(services, data).catch((err) => {
                    log.warn({ err, queue: queue.name }, 'a push job failed');
                    failedIds.push(id);
                }),
            ),
        );
        if (failedIds.length > 0) await jobs.fail(queue.name, failedIds);
    });
}

/** Gives the function that makes this instance look for pushes at once. */
export async function startPushJobs(services: Services): Promise<() => void> {
    const worker = await startQueue(services, { name: PUSHES, retryLimit: 12, retryDelay: 1 }, 2, deliver);
    await startQueue(services, { name: RECEIPTS, retryLimit: 4, retryDelay: 600 }, 60, receiptCheck);
    return () => services.jobs.notifyWorker(worker);
}
