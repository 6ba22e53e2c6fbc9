import { ACTIONS, CATEGORIES } from '@gateway/contract';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId, sealed } from './columns';
import { tenants } from './tenant';

export const policies = pgTable('policies', {
    id: randomId(),
    tenantId: uuid('tenant_id')
        .notNull()
        .references(() => tenants.id),
    category: text('category', { enum: CATEGORIES }).notNull().unique(),
    action: text('action', { enum: ACTIONS }).notNull(),
    customTerms: sealed('custom_terms'),
    updatedBy: text('updated_by'),
    updatedAt: moment('updated_at').notNull().defaultNow(),
});
