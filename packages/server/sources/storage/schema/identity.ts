import { ROLES, THEMES } from '@gateway/contract';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment, randomId, sealed, uuidList } from './columns';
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

const owner = () =>
    text('user_id')
        .notNull()
        .references(() => users.id);

/** A token is valid only while its row exists. The row alone opens nothing, since a token is also signed. */
export const sessions = pgTable(
    'sessions',
    { id: uuid('id').primaryKey(), userId: owner(), expiresAt: moment('expires_at').notNull() },
    (table) => [index().on(table.userId)],
);

export const apiKeys = pgTable(
    'api_keys',
    {
        id: randomId(),
        userId: owner(),
        name: sealed('name').notNull(),
        hash: bytes('hash').notNull().unique(),
        hint: text('hint').notNull(),
        createdAt: moment('created_at').notNull().defaultNow(),
    },
    (table) => [index().on(table.userId)],
);
