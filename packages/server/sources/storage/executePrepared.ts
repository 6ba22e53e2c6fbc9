import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from '@/storage/database';

/** Each connection keeps a plan for every named statement, so only this many get a name. */
const MOST_NAMES = 200;
const names = new Map<string, string>();
const dialect = new PgDialect();

/** Like `db.execute`, but PostgreSQL parses and plans each shape of statement once. */
export async function executePrepared<Row>(db: Database, statement: SQL): Promise<Row[]> {
    const query = dialect.sqlToQuery(statement);
    if (!names.has(query.sql) && names.size < MOST_NAMES) names.set(query.sql, `statement_${names.size}`);
    const result = await db._.session.prepareQuery(query, undefined, names.get(query.sql), false).execute();
    return (result as { rows: Row[] }).rows;
}
