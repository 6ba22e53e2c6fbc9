import { CATEGORIES, type PolicySet, type PolicyUpdate } from '@gateway/contract';
import type { PolicyRules } from '@gateway/guard';
import { eq } from 'drizzle-orm';
import { auditChange } from '@/app/audit/auditWrites';
import type { Actor } from '@/app/identity/actor';
import { NEVER_FLAG_IDENTITY, policyRead, termsIdentity } from '@/app/policy/policyRead';
import { policyRules } from '@/app/policy/policyRules';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';
import { policies, tenants } from '@/storage/schema';

const STALE = new GatewayError(
    409,
    'stale_policy',
    'Someone else saved the policy after you opened it. Load their version, then save again.',
);

/** Saves what is named, in force from the next model call on every instance. */
export async function policyUpdate(services: Services, actor: Actor, update: PolicyUpdate): Promise<PolicySet> {
    for (;;) {
        try {
            return await saveOverLatest(services, actor, update);
        } catch (error) {
            // Without a version, a save that lost a race goes on top of the winner's.
            if (error !== STALE || update.version !== undefined) throw error;
        }
    }
}

async function saveOverLatest(services: Services, actor: Actor, update: PolicyUpdate): Promise<PolicySet> {
    const { cipher, tenant } = services;
    const saved = await policyRead(services);
    const [before, after] = [policyRules(saved), policyRules(saved, update)];
    return auditChange(
        services,
        actor,
        { type: 'policy_change', detail: describeChange(before, after) },
        async (db) => {
            const [locked] = await db.select({ version: tenants.policyVersion }).from(tenants).for('no key update');
            if (locked?.version !== saved.version || (update.version ?? saved.version) !== saved.version) throw STALE;
            await db
                .update(tenants)
                .set({ policyVersion: saved.version + 1, neverFlag: cipher.seal(after.neverFlag, NEVER_FLAG_IDENTITY) })
                .where(eq(tenants.id, tenant.id));
            for (const { category } of update.policies) {
                const customTerms = cipher.seal(after.customTerms[category], termsIdentity(category));
                const fields = {
                    action: after.actions[category],
                    customTerms,
                    updatedBy: actor.id,
                    updatedAt: new Date(),
                };
                await db
                    .insert(policies)
                    .values({ ...fields, category, tenantId: tenant.id })
                    .onConflictDoUpdate({ target: policies.category, set: fields });
            }
            return policyRead({ cipher, db });
        },
    );
}

/** Terms are secrets themselves, so the audit gets only their numbers. */
function describeChange(before: PolicyRules, after: PolicyRules): string {
    const changes = CATEGORIES.flatMap((category) => [
        before.actions[category] !== after.actions[category] &&
            `${category}: ${before.actions[category]} → ${after.actions[category]}`,
        describeList(`${category} terms`, before.customTerms[category], after.customTerms[category]),
    ]);
    return (
        [...changes, describeList('Never-flag list', before.neverFlag, after.neverFlag)].filter(Boolean).join('; ') ||
        'Saved unchanged'
    );
}

function describeList(name: string, before: string[], after: string[]): string | false {
    const earlier = new Set(before);
    const added = after.filter((term) => !earlier.has(term)).length;
    const removed = before.length + added - after.length;
    return added + removed > 0 && `${name}: ${added} added, ${removed} removed`;
}
