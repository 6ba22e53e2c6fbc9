import type { Alert, Page, PageQuery } from '@gateway/contract';
import { desc, sql } from 'drizzle-orm';
import type { Services } from '@/services';
import { alerts } from '@/storage/schema';

/** Every admin sees every alert, whether or not a push reached anyone. */
export async function alertsList({ db }: Services, { cursor, limit }: PageQuery): Promise<Page<Alert>> {
    const rows = await db
        .select()
        .from(alerts)
        .where(cursor ? sql`(at, id) < (select at, id from ${alerts} where id = ${cursor})` : undefined)
        .orderBy(desc(alerts.at), desc(alerts.id))
        .limit(limit + 1);
    const items = rows
        .slice(0, limit)
        .map((alert) => ({ ...alert, at: alert.at.toISOString(), silencedUntil: alert.silencedUntil.toISOString() }));
    return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
