import type { Action, ChangeType, FindingCounts, InteractionType } from '@gateway/contract';
import type { SQL } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import type { Services } from '@/services';
import { auditEvents } from '@/storage/schema';
import { insertRows, writeTogether } from '@/storage/writeTogether';

export interface AuditEntry {
    type: InteractionType | ChangeType;
    modelId?: string | null;
    findingCounts?: FindingCounts;
    /** The strictest action that applied. */
    action?: Action | null;
    channel?: 'app' | 'api';
    /** Never anyone's text. */
    detail?: string;
    /** True on the first event of a prompt, so that its findings count once. */
    countsForAlerts?: boolean;
    usedCompanyData?: boolean;
    usedAssistant?: boolean;
}

/** Commits the entries atomically with `writes` (see `writeTogether`). */
export async function auditCommit(
    services: Services,
    actor: Actor,
    entries: readonly AuditEntry[],
    writes: readonly (SQL | undefined)[] = [],
): Promise<void> {
    const rows = entries.map((entry) => ({
        tenantId: services.tenant.id,
        userId: actor.id,
        type: entry.type,
        modelId: entry.modelId ?? null,
        findingCounts: entry.findingCounts ?? {},
        action: entry.action ?? null,
        channel: entry.channel ?? 'app',
        detail: entry.detail ?? null,
        countsForAlerts: entry.countsForAlerts ?? false,
    }));
    await writeTogether(services.db, [...writes, insertRows(auditEvents, rows)]);
}

/** Runs an admin's change and its audit event in one transaction. `detail` says what changed, without any secret. */
export function auditChange<Result>(
    services: Services,
    actor: Actor,
    entry: { type: ChangeType; detail: string; modelId?: string },
    change: (tx: Services['db']) => Promise<Result>,
): Promise<Result> {
    return services.db.transaction(async (tx) => {
        const result = await change(tx);
        await tx.insert(auditEvents).values({ ...entry, tenantId: services.tenant.id, userId: actor.id });
        return result;
    });
}
