import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@gateway/contract';
import { sql } from 'drizzle-orm';
import { LEASE_END } from '@/app/chat/turnClaim';
import { GatewayError } from '@/gatewayError';
import { perInstance, type Services } from '@/services';

const RENEW_PAUSE_MS = 3_000;
const SHUTDOWN_GRACE_MS = 120_000;
export const STOP_TOPIC = 'turn-stop';

/** The reasons that a turn is aborted with. */
export const STOPPED = new GatewayError(409, 'stopped', 'Stopped');
export const DROPPED = new GatewayError(400, 'dropped', 'The connection dropped before the reply was finished');
export const INTERRUPTED = new GatewayError(503, 'interrupted', 'The gateway restarted before the reply was finished', {
    retryAfterSeconds: 1,
});

/** This instance's turns, the API's too, by reply id. */
export const runningTurns = perInstance(() => new Map<string, AbortController>());

/** Runs one turn within the instance's capacity. Its signal aborts on a stop, a dropped client or a late shutdown. */
export async function whileRunning<Result>(
    services: Services,
    replyId: string,
    dropped: AbortSignal,
    work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
    const running = runningTurns(services);
    if (running.size >= services.settings.maxStreams) {
        throw new GatewayError(503, 'overloaded', 'The gateway is at capacity. Try again in a moment.', {
            retryAfterSeconds: 2,
        });
    }
    const control = new AbortController();
    if (dropped.aborted) control.abort(DROPPED);
    dropped.addEventListener('abort', () => control.abort(DROPPED));
    running.set(replyId, control);
    try {
        return await work(control.signal);
    } finally {
        running.delete(replyId);
    }
}

export function startTurnUpkeep(services: Services): void {
    const { lifecycle, notifier } = services;
    const running = runningTurns(services);
    notifier.subscribe(STOP_TOPIC, (replyId) => running.get(replyId)?.abort(STOPPED));
    lifecycle.repeat('keeping turns', RENEW_PAUSE_MS, async () => {
        await renewLeases(services);
        await settleAbandoned(services);
    });

    let grace: NodeJS.Timeout | undefined;
    lifecycle.stopping.addEventListener('abort', () => {
        grace = setTimeout(() => {
            for (const control of running.values()) control.abort(INTERRUPTED);
        }, SHUTDOWN_GRACE_MS);
    });
    // A turn whose client has gone is still storing its reply.
    lifecycle.onStop(async () => {
        while (running.size > 0) await sleep(20);
        clearTimeout(grace);
    });
}

/** Also picks up any stop whose notification was lost. */
async function renewLeases(services: Services): Promise<void> {
    const running = runningTurns(services);
    if (running.size === 0) return;
    const { rows } = await services.db.execute<{ replyId: string }>(sql`
        with renewed as (
            update turns set lease_ends_at = ${LEASE_END} where reply_id in (
                select reply_id from turns where reply_id = any(${sql.param([...running.keys()])}::uuid[]) for update skip locked
            ) returning reply_id, stop_requested
        )
        select reply_id as "replyId" from renewed where stop_requested`);
    for (const { replyId } of rows) running.get(replyId)?.abort(STOPPED);
}

/** Fails the replies whose instance died, and removes the warnings that nobody answered. */
async function settleAbandoned({ db }: Services): Promise<void> {
    const error = JSON.stringify({ code: INTERRUPTED.code, message: INTERRUPTED.message });
    await db.execute(sql`
        with live as (select reply_id, conversation_id from turns where lease_ends_at >= now()),
        failed as (
            update messages set status = 'failed', error = ${error}::text::jsonb
            where status = 'streaming' and id not in (select reply_id from live)
        )
        delete from messages
        where status = 'pending' and created_at < now() - make_interval(mins => ${LIMITS.confirmMinutes})
            and conversation_id not in (select conversation_id from live)`);
}
