import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Services } from '@/services';

const RENEW_MS = 3_000;

export const NEW_LEASE_END = sql`now() + interval '15 seconds'`;

export function isLapsed(leaseEndsAt: PgColumn): SQL {
    return sql`(${leaseEndsAt} is null or ${leaseEndsAt} < now())`;
}

/** Runs `work` while renewing a lease. Its signal aborts when the instance stops, or `renew` updates no row. */
export async function whileLeased(
    { lifecycle, log }: Services,
    renew: () => Promise<unknown[]>,
    work: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
    const ended = new AbortController();
    const end = (): void => ended.abort();
    const timer = setInterval(() => {
        renew().then(
            (rows) => rows.length === 0 && end(),
            (err) => log.warn({ err }, 'a lease could not be renewed'),
        );
    }, RENEW_MS);
    lifecycle.stopping.addEventListener('abort', end);
    if (lifecycle.stopping.aborted) end();
    try {
        await work(ended.signal);
    } finally {
        clearInterval(timer);
        lifecycle.stopping.removeEventListener('abort', end);
    }
}
