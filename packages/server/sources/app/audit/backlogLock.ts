import { sql } from 'drizzle-orm';
import type { Database } from '@/storage/database';

const BACKLOG_LOCK = 7_203_115;

/** One transaction at a time, among all instances, counts events into alerts and usage. */
export async function backlogLock(tx: Database): Promise<void> {
    // An instance that hangs while it holds the lock must not hold up the others' alerts for long.
    await tx.execute(sql`
        select set_config('idle_in_transaction_session_timeout', '30s', true), pg_advisory_xact_lock(${BACKLOG_LOCK})`);
}
