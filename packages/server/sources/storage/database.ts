import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type PgBoss from 'pg-boss';
import type { Notifier } from '@/storage/notifier';

interface Rows<Row> {
    rows: Row[];
}

/** What both drivers' raw results have in common. */
interface RowsResult extends PgQueryResultHKT {
    type: Rows<this['row']>;
}

/**
 * The database or a transaction on it. Inside `db.transaction`, use only its handle: the embedded database
 * has one connection, so the outer handle would wait for ever.
 */
export type Database = PgDatabase<RowsResult>;

/** A migrated database, embedded or on a server. */
export interface Storage {
    db: Database;
    notifier: Notifier;
    jobsConnection: PgBoss.Db;
    /** Until this is called, other instances wait to set the database up. */
    endSetup(): Promise<void>;
}
