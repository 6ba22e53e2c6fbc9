import { ROLES, THEMES } from '@gateway/contract';
import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId, uuidList } from './columns';
import { tenants } from './tenant';

export const groups = pgTable('groups', {
    id: randomId(),
    tenantId: uuid('tenant_id')
        .notNull()
        .references(() => tenants.id),
    name: text('name').notNull().unique(),
});

export const users = pgTable('users', {
    id: text('id').primaryKey(),
    tenantId: uuid('tenant_id')
        .notNull()
        .references(() => tenants.id),
    email: text('email').notNull(),
    role: text('role', { enum: ROLES }).notNull(),
    groupIds: uuidList('group_ids'),
    theme: text('theme', { enum: THEMES }).notNull().default('system'),
    recentModelIds: text('recent_model_ids').array().notNull().default([]),
    disabled: boolean('disabled').notNull().default(false),
    lastSignInAt: moment('last_sign_in_at').notNull().defaultNow(),
});
