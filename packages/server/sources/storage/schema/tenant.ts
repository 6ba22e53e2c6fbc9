import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment, randomId, sealed } from './columns';

/** One row: a database belongs for life to the demo or to one organisation. */
export const tenants = pgTable('tenants', {
    id: randomId(),
    only: boolean('only').notNull().default(true).unique(),
    name: text('name').notNull(),
    domain: text('domain').notNull(),
    idpConnection: text('idp_connection').notNull(),
    isDemo: boolean('is_demo').notNull(),
    keyCheck: sealed('key_check').notNull(),
    policyVersion: integer('policy_version').notNull().default(1),
    neverFlag: sealed('never_flag'),
    createdAt: moment('created_at').notNull().defaultNow(),
});
