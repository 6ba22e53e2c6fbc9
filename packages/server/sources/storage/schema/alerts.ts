import { CATEGORIES } from '@gateway/contract';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';
import { sessions } from './identity';

const condition = () => ({
    category: text('category', { enum: CATEGORIES }).notNull(),
    threshold: integer('threshold').notNull(),
    windowMinutes: integer('window_minutes').notNull(),
});

export const alertRules = pgTable('alert_rules', {
    id: randomId(),
    ...condition(),
    recipientIds: text('recipient_ids').array().notNull(),
    /** Earlier findings don't count: the rule didn't exist, or was silenced. */
    countsFrom: moment('counts_from').notNull().defaultNow(),
    createdAt: moment('created_at').notNull().defaultNow(),
});

/** An alert repeats its rule's condition, so that it outlives the rule. */
export const alerts = pgTable(
    'alerts',
    {
        id: randomId(),
        ruleId: uuid('rule_id').notNull(),
        ...condition(),
        count: integer('count').notNull(),
        at: moment('at').notNull(),
        silencedUntil: moment('silenced_until').notNull(),
    },
    (table) => [index().on(table.at, table.id)],
);

/** A push token goes with the session that last registered it, so signing out or being disabled removes it. */
export const devices = pgTable(
    'devices',
    {
        token: text('token').primaryKey(),
        sessionId: uuid('session_id')
            .notNull()
            .references(() => sessions.id, { onDelete: 'cascade' }),
    },
    (table) => [index().on(table.sessionId)],
);
