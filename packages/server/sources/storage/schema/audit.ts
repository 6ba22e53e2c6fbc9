import { ACTIONS, AUDIT_TYPES, CATEGORIES, type Category, type FindingCounts } from '@gateway/contract';
import { type SQL, sql } from 'drizzle-orm';
import { bigint, boolean, customType, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, uuidList } from './columns';

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** An event's findings in one category. Written out, since a partial index matches no parameter. */
export function findingsIn(category: Category): SQL<number> {
    return sql.raw(`(finding_counts ->> '${category}')::int`) as SQL<number>;
}

/** Rows are only ever added. */
export const auditEvents = pgTable(
    'audit_events',
    {
        seq: bigint('seq', { mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
        id: uuid('id').notNull().defaultRandom(),
        /** Events commit out of order, so the live feed follows transactions, not `seq`. */
        writtenBy: transactionId('written_by').notNull().default(sql`pg_current_xact_id()`),
        tenantId: uuid('tenant_id').notNull(),
        userId: text('user_id').notNull(),
        groupIds: uuidList('group_ids'),
        type: text('type', { enum: AUDIT_TYPES }).notNull(),
        modelId: text('model_id'),
        findingCounts: jsonb('finding_counts').$type<FindingCounts>().notNull().default({}),
        action: text('action', { enum: ACTIONS }),
        channel: text('channel', { enum: ['app', 'api'] })
            .notNull()
            .default('app'),
        detail: text('detail'),
        countsForAlerts: boolean('counts_for_alerts').notNull().default(false),
        usedCompanyData: boolean('used_company_data').notNull().default(false),
        usedAssistant: boolean('used_assistant').notNull().default(false),
        at: moment('at').notNull().defaultNow(),
    },
    (table) => [
        index().on(table.at, table.seq),
        index().on(table.userId, table.at, table.seq),
        index().on(table.writtenBy),
        ...CATEGORIES.map((category) =>
            index(`audit_events_${category.toLowerCase()}_index`)
                .on(table.at, table.seq)
                .where(sql`${findingsIn(category)} > 0`),
        ),
    ],
);

/** Events that alerts and usage have yet to count. Each is added by the statement that writes its event. */
export const auditBacklog = pgTable('audit_backlog', { seq: bigint('seq', { mode: 'number' }).primaryKey() });
