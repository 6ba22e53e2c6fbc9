import { PROTOCOLS } from '@gateway/contract';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, sealed, uuidList } from './columns';
import { tenants } from './tenant';

export const models = pgTable('models', {
    id: text('id').primaryKey(),
    tenantId: uuid('tenant_id')
        .notNull()
        .references(() => tenants.id),
    provider: text('provider').notNull(),
    displayName: text('display_name').notNull(),
    isCustom: boolean('is_custom').notNull(),
    protocol: text('protocol', { enum: PROTOCOLS }).notNull(),
    baseUrl: text('base_url').notNull(),
    upstreamModel: text('upstream_model').notNull(),
    apiKey: sealed('api_key'),
    enabled: boolean('enabled').notNull().default(true),
    allowedGroupIds: uuidList('allowed_group_ids'),
    strengths: text('strengths').array().notNull(),
    contextTokens: integer('context_tokens').notNull(),
    createdAt: moment('created_at').notNull().defaultNow(),
});
