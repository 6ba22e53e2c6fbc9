import type {
    AuditEvent,
    AuditFilter,
    AuditLive,
    AuditLiveQuery,
    AuditPage,
    AuditQuery,
    Page,
} from '@gateway/contract';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { badInput } from '@/gatewayError';
import type { Services } from '@/services';
import { auditEvents, findingsIn, users } from '@/storage/schema';

const LIVE_LIMIT = 200;
const DATA_EXCEPTION = '22';

const { seq, id, type, userId, modelId, findingCounts, action, channel, detail, at } = getTableColumns(auditEvents);
const shown = { seq, id, type, userId, modelId, findingCounts, action, channel, detail, at };

async function newest(
    { db }: Services,
    filter: AuditFilter,
    where: SQL | undefined,
    limit: number,
): Promise<Page<AuditEvent>> {
    const rows = await db
        .select({ ...shown, userEmail: users.email })
        .from(auditEvents)
        .leftJoin(users, eq(users.id, userId))
        .where(
            and(
                where,
                filter.category && sql`${findingsIn(filter.category)} > 0`,
                filter.userId ? eq(userId, filter.userId) : undefined,
            ),
        )
        .orderBy(desc(at), desc(seq))
        .limit(limit + 1);
    const items = rows.slice(0, limit).map(({ seq: _, ...event }) => ({
        ...event,
        userEmail: event.userEmail ?? event.userId,
        at: event.at.toISOString(),
    }));
    return { items, nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null };
}

/** PostgreSQL's own record of which transactions have ended. It means the same on every instance. */
async function currentSnapshot({ db }: Services): Promise<string> {
    const { rows } = await db.execute<{ snapshot: string }>(sql`select pg_current_snapshot()::text as snapshot`);
    return String(rows[0]?.snapshot);
}

export function auditPage(services: Services, { cursor, limit, ...filter }: AuditQuery): Promise<Page<AuditEvent>> {
    const afterCursor = sql`(${at}, ${seq}) < (select at, seq from ${auditEvents} where seq = ${cursor})`;
    return newest(services, filter, cursor ? afterCursor : undefined, limit);
}

/** The snapshot comes first, so an event may be both on the page and after the live cursor, but never in neither. */
export async function auditList(services: Services, query: AuditQuery): Promise<AuditPage> {
    const liveCursor = await currentSnapshot(services);
    return { ...(await auditPage(services, query)), liveCursor };
}

/** The events whose transactions committed between two snapshots, in whatever order they began. */
export async function auditLive(services: Services, { since, ...filter }: AuditLiveQuery): Promise<AuditLive> {
    const liveCursor = await currentSnapshot(services);
    const { writtenBy } = auditEvents;
    const [before, now] = [sql`${since}::pg_snapshot`, sql`${liveCursor}::pg_snapshot`];
    // A snapshot reads "xmin:xmax:running". Given plain values, the planner takes the index on `writtenBy`.
    const stillRunning = `{${since.split(':')[2]}}`;
    const committedBetween = sql`pg_visible_in_snapshot(${writtenBy}, ${now}) and (
        ${writtenBy} between pg_snapshot_xmax(${before}) and pg_snapshot_xmax(${now})
        or ${writtenBy} = any(${stillRunning}::xid8[]))`;
    const { items, nextCursor } = await newest(services, filter, committedBetween, LIVE_LIMIT).catch((error) => {
        throw error.cause?.code?.startsWith(DATA_EXCEPTION)
            ? badInput('since must be the liveCursor of an earlier reply')
            : error;
    });
    return { items, liveCursor, isComplete: nextCursor === null };
}
