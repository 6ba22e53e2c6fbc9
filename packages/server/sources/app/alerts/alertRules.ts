import type { AlertCondition, AlertRecipient, AlertRule, AlertRuleCreate } from '@gateway/contract';
import { and, desc, eq, not } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { badInput, notFound } from '@/gatewayError';
import type { Services } from '@/services';
import { alertRules, users } from '@/storage/schema';

const MOST_RULES = 200;

export const isActiveAdmin = and(eq(users.role, 'admin'), not(users.disabled));

function asRule({ countsFrom: _, createdAt, ...rule }: typeof alertRules.$inferSelect): AlertRule {
    return { ...rule, createdAt: createdAt.toISOString() };
}

function inWords({ category, threshold, windowMinutes }: AlertCondition): string {
    return `${threshold} or more ${category} findings in ${windowMinutes} minutes`;
}

export function alertRecipientsList({ db }: Services): Promise<AlertRecipient[]> {
    return db.select({ id: users.id, email: users.email }).from(users).where(isActiveAdmin).orderBy(users.email);
}

export async function alertRulesList({ db }: Services): Promise<AlertRule[]> {
    return (await db.select().from(alertRules).orderBy(desc(alertRules.createdAt))).map(asRule);
}

export async function alertRuleCreate(services: Services, actor: Actor, input: AlertRuleCreate): Promise<AlertRule> {
    const recipientIds = [...new Set(input.recipientIds)];
    const admins = new Set((await alertRecipientsList(services)).map(({ id }) => id));
    if (!recipientIds.every((id) => admins.has(id)))
        throw badInput('Every recipient must be an admin who is not disabled');
    if ((await services.db.$count(alertRules)) >= MOST_RULES) {
        throw badInput(`There can be at most ${MOST_RULES} alert rules; delete one first`);
    }
    const detail = `Added the alert for ${inWords(input)}`;
    return auditChange(services, actor, { type: 'alert_rule_change', detail }, async (tx) => {
        const [rule] = await tx
            .insert(alertRules)
            .values({ ...input, recipientIds })
            .returning();
        return asRule(rule as typeof alertRules.$inferSelect);
    });
}

export async function alertRuleDelete(services: Services, actor: Actor, id: string): Promise<void> {
    const [rule] = await services.db.select().from(alertRules).where(eq(alertRules.id, id));
    if (!rule) throw notFound('Alert rule');
    const detail = `Deleted the alert for ${inWords(rule)}`;
    await auditChange(services, actor, { type: 'alert_rule_change', detail }, (tx) =>
        tx.delete(alertRules).where(eq(alertRules.id, id)),
    );
}
