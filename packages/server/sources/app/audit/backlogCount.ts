import { inArray, min, sql } from 'drizzle-orm';
import { alertsRaise } from '@/app/alerts/alertsRaise';
import { startPushJobs } from '@/app/alerts/pushJobs';
import { backlogLock } from '@/app/audit/backlogLock';
import { insightSettingsSeed } from '@/app/insights/insightSettings';
import { usageAdd } from '@/app/insights/usageWrites';
import { perInstance, type Services } from '@/services';
import { auditBacklog, auditEvents } from '@/storage/schema';

const BATCH = 5_000;
const PAUSE_MS = 700;

const anyWaiting = perInstance(({ db }) => db.select().from(auditBacklog).limit(1).prepare('any_audit_backlog'));

/** Takes events off the backlog and counts them in one transaction, so a crash neither drops nor repeats one. */
function countBatch(services: Services): Promise<{ taken: number; raised: number }> {
    return services.db.transaction(async (tx) => {
        await backlogLock(tx);
        const oldest = tx.select().from(auditBacklog).orderBy(auditBacklog.seq).limit(BATCH);
        const taken = await tx.delete(auditBacklog).where(inArray(auditBacklog.seq, oldest)).returning();
        if (taken.length === 0) return { taken: 0, raised: 0 };

        const isTaken = sql`seq = any(${sql.param(taken.map(({ seq }) => seq))}::bigint[])`;
        await usageAdd(tx, isTaken);
        const [{ categories, earliest } = {}] = await tx
            .select({ categories: sql<string[]>`array_agg(distinct category)`, earliest: min(auditEvents.at) })
            .from(auditEvents)
            .crossJoin(sql`jsonb_object_keys(finding_counts) as category`)
            .where(sql`${isTaken} and counts_for_alerts`);
        const raised = categories && earliest ? await alertsRaise(services, tx, { categories, earliest }) : 0;
        return { taken: taken.length, raised };
    });
}

/** Brings alerts and usage up to date with the audit. Gives the number of alerts raised. */
export async function backlogCount(services: Services): Promise<number> {
    let raised = 0;
    let hasMore = (await anyWaiting(services).execute()).length > 0;
    while (hasMore && !services.lifecycle.stopping.aborted) {
        const batch = await countBatch(services);
        raised += batch.raised;
        hasMore = batch.taken === BATCH;
    }
    return raised;
}

export async function startBacklogCount(services: Services): Promise<void> {
    await insightSettingsSeed(services);
    const pushNow = await startPushJobs(services);
    services.lifecycle.repeat('counting audit events', PAUSE_MS, async () => {
        if (await backlogCount(services)) pushNow();
    });
}
