import type { Action, ChangeType, FindingCounts, InteractionType } from '@gateway/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { Actor } from '@/app/identity/actor';
import type { Services } from '@/services';
import { auditBacklog, auditEvents } from '@/storage/schema';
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

/**
 * Commits the entries atomically with `writes` (see `writeTogether`). It only adds rows, so that turns never wait
 * for each other: alerts and usage count the entries afterwards, from the backlog.
 */
export async function auditCommit(
    services: Services,
    actor: Actor,
    entries: readonly AuditEntry[],
    writes: readonly (SQL | undefined)[] = [],
): Promise<void> {
    const groupIds = actor.groupIds.toSorted();
    const rows = entries.map((entry) => ({
        tenantId: services.tenant.id,
        userId: actor.id,
        groupIds,
        type: entry.type,
        modelId: entry.modelId ?? null,
        findingCounts: entry.findingCounts ?? {},
        action: entry.action ?? null,
        channel: entry.channel ?? 'app',
        detail: entry.detail ?? null,
        countsForAlerts: entry.countsForAlerts ?? false,
        usedCompanyData: entry.usedCompanyData ?? false,
        usedAssistant: entry.usedAssistant ?? false,
    }));
    const events = insertRows(auditEvents, rows);
    // `writeTogether` names its first step w0.
    const audit = events ? [sql`${events} returning seq`, sql`insert into ${auditBacklog} select seq from w0`] : [];
    await writeTogether(services.db, [...audit, ...writes]);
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
