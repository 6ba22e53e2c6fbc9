import { and, eq, gte, sql } from 'drizzle-orm';
import { pushesQueue } from '@/app/alerts/pushJobs';
import type { Services } from '@/services';
import type { Database } from '@/storage/database';
import { alertRules, alerts, auditEvents, findingsIn } from '@/storage/schema';

type Rule = typeof alertRules.$inferSelect;

/** The first moment at which a window's findings reach the threshold. The window starts at its first finding. */
async function firstBreach(
    tx: Database,
    { category, threshold, windowMinutes, countsFrom }: Rule,
    earliestNew: Date,
): Promise<{ count: number; at: Date; silencedUntil: Date } | undefined> {
    const { at, countsForAlerts } = auditEvents;
    const length = sql`make_interval(mins => ${windowMinutes})`;
    const overWindow = sql`over (order by ${at} range ${length} preceding)`;
    const from = new Date(Math.max(countsFrom.getTime(), earliestNew.getTime() - windowMinutes * 60_000));
    const windows = tx
        .select({
            at,
            count: sql<number>`(sum(${findingsIn(category)}) ${overWindow})::int`.as('count'),
            silencedUntil: sql`(min(${at}) ${overWindow}) + ${length}`.mapWith(at).as('silenced_until'),
        })
        .from(auditEvents)
        .where(and(sql`${findingsIn(category)} > 0 and ${countsForAlerts}`, gte(at, from)))
        .as('windows');
    const [breach] = await tx.select().from(windows).where(gte(windows.count, threshold)).orderBy(windows.at).limit(1);
    return breach;
}

/**
 * Raises the alerts that new findings call for, judged by when they happened, so an outage loses none.
 * The caller holds the backlog's lock. An alert, its silence and its pushes commit together.
 */
export async function alertsRaise(
    services: Services,
    tx: Database,
    news: { categories: readonly string[]; earliest: Date },
): Promise<number> {
    if (news.categories.length === 0) return 0;
    const rules = (await tx.select().from(alertRules)).filter(({ category }) => news.categories.includes(category));
    let raised = 0;
    for (const rule of rules) {
        const { id: ruleId, category, threshold, windowMinutes } = rule;
        while (true) {
            const breach = await firstBreach(tx, rule, news.earliest);
            if (!breach) break;
            const alert = { id: crypto.randomUUID(), ruleId, category, threshold, windowMinutes, ...breach };
            rule.countsFrom = new Date(breach.silencedUntil.getTime() + 1);
            await tx.insert(alerts).values(alert);
            await tx.update(alertRules).set({ countsFrom: rule.countsFrom }).where(eq(alertRules.id, ruleId));
            await pushesQueue(services, tx, alert, rule.recipientIds);
            raised++;
        }
    }
    return raised;
}
