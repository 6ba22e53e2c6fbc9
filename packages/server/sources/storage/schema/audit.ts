import { ACTIONS, AUDIT_TYPES, type FindingCounts } from '@gateway/contract';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId } from './columns';

export const auditEvents = pgTable('audit_events', {
    id: randomId(),
    tenantId: uuid('tenant_id').notNull(),
    userId: text('user_id').notNull(),
    type: text('type', { enum: AUDIT_TYPES }).notNull(),
    modelId: text('model_id'),
    findingCounts: jsonb('finding_counts').$type<FindingCounts>().notNull().default({}),
    action: text('action', { enum: ACTIONS }),
    channel: text('channel', { enum: ['app', 'api'] })
        .notNull()
        .default('app'),
    detail: text('detail'),
    countsForAlerts: boolean('counts_for_alerts').notNull().default(false),
    at: moment('at').notNull().defaultNow(),
});
