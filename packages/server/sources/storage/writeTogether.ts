import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '@/storage/database';
import { executePrepared } from '@/storage/executePrepared';

/**
 * Commits inserts, updates and deletes as one statement: atomic, in one round trip.
 * They all see the database as it was before, so no two may change the same row.
 */
export async function writeTogether(db: Database, writes: readonly (SQL | undefined)[]): Promise<void> {
    const steps = writes
        .filter((write) => write !== undefined)
        .map((write, n) => sql`${sql.raw(`w${n}`)} as (${write})`);
    if (steps.length > 0) await executePrepared(db, sql`with ${sql.join(steps, sql`, `)} select`);
}

/** An insert of any number of rows through one parameter. Every row has the first one's fields. */
export function insertRows<Table extends PgTable>(
    table: Table,
    rows: readonly Table['$inferInsert'][],
): SQL | undefined {
    const [first] = rows;
    if (!first) return undefined;
    const columns = Object.entries(getTableColumns(table)).filter(([field]) => field in first);
    const records = rows.map((row: Record<string, unknown>) => {
        const record: Record<string, unknown> = {};
        for (const [field, { name }] of columns) {
            const value = row[field];
            record[name] = Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
        }
        return record;
    });
    const names = sql.raw(columns.map(([, { name }]) => `"${name}"`).join());
    return sql`insert into ${table} (${names}) select ${names} from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)`;
}
