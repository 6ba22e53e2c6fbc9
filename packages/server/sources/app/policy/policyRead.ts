import { type Action, CATEGORIES, type Category, type PolicySet } from '@gateway/contract';
import { eq } from 'drizzle-orm';
import type { Services } from '@/services';
import { policies, tenants } from '@/storage/schema';

const DEFAULT_ACTIONS: Record<Category, Action> = {
    PII: 'mask',
    PHI: 'warn',
    PCI: 'block',
    SECRET: 'mask',
    IP: 'warn',
};

export const NEVER_FLAG_IDENTITY = 'tenants.neverFlag';
export const termsIdentity = (category: Category): string => `policies.customTerms:${category}`;

/** The saved policy, read in one statement so that it matches its version. A category never saved has its default. */
export async function policyRead({ cipher, db }: Pick<Services, 'cipher' | 'db'>): Promise<PolicySet> {
    const rows = await db.select().from(tenants).leftJoin(policies, eq(policies.tenantId, tenants.id));
    const tenant = rows[0]?.tenants as typeof tenants.$inferSelect;
    return {
        version: tenant.policyVersion,
        neverFlag: tenant.neverFlag ? cipher.open(tenant.neverFlag, NEVER_FLAG_IDENTITY) : [],
        policies: CATEGORIES.map((category) => {
            const saved = rows.find((row) => row.policies?.category === category)?.policies;
            return {
                category,
                action: saved?.action ?? DEFAULT_ACTIONS[category],
                customTerms: saved?.customTerms
                    ? cipher.open<string[]>(saved.customTerms, termsIdentity(category))
                    : [],
                updatedBy: saved?.updatedBy ?? null,
                updatedAt: (saved?.updatedAt ?? tenant.createdAt).toISOString(),
            };
        }),
    };
}
