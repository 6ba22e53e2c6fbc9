import { ACTIONS, CATEGORIES, type ErrorDetail, FINDING_TYPES, MESSAGE_STATUSES, type Notice } from '@gateway/contract';
import { sql } from 'drizzle-orm';
import {
    bigint,
    boolean,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { bytes, moment, randomId, sealed, uuidList } from './columns';
import { users } from './identity';

export const conversations = pgTable(
    'conversations',
    {
        id: randomId(),
        userId: text('user_id')
            .notNull()
            .references(() => users.id),
        maskedTitle: sealed('masked_title'),
        /** The title with its originals, which expires like them. */
        restoredTitle: sealed('restored_title'),
        titleExpiresAt: moment('title_expires_at'),
        /** False until a prompt that wasn't blocked, or a rename, settles the title. */
        isTitled: boolean('is_titled').notNull().default(false),
        modelId: text('model_id'),
        assistantId: uuid('assistant_id'),
        useCompanyData: boolean('use_company_data').notNull().default(false),
        /** The last placeholder number used for each type. */
        counters: jsonb('counters').$type<Record<string, number>>().notNull().default({}),
        /** Rises with every turn, so that an instance can tell whether its copy of the history is current. */
        revision: integer('revision').notNull().default(0),
        updatedAt: moment('updated_at').notNull().defaultNow(),
        deletedAt: moment('deleted_at'),
    },
    (table) => [index().on(table.userId, table.updatedAt), index().on(table.titleExpiresAt)],
);

/** The turn that is running in a conversation. Its instance renews the lease; a lapsed one means that it died. */
export const turns = pgTable('turns', {
    conversationId: uuid('conversation_id').primaryKey(),
    replyId: uuid('reply_id').notNull().unique(),
    userId: text('user_id').notNull(),
    stopRequested: boolean('stop_requested').notNull().default(false),
    leaseEndsAt: moment('lease_ends_at').notNull(),
});

export const messages = pgTable(
    'messages',
    {
        id: uuid('id').primaryKey(),
        conversationId: uuid('conversation_id')
            .notNull()
            .references(() => conversations.id),
        /** Twice the revision that added the prompt; its reply's is one more. */
        position: bigint('position', { mode: 'number' }).notNull(),
        role: text('role', { enum: ['user', 'assistant'] }).notNull(),
        storedText: sealed('stored_text').notNull(),
        status: text('status', { enum: MESSAGE_STATUSES }).notNull(),
        /** False for a reply whose scan failed, which is scanned before it is used again. */
        scanned: boolean('scanned').notNull().default(true),
        searchWords: bytes('search_words'),
        modelUsed: text('model_used'),
        sourceIds: uuidList('source_ids'),
        notices: jsonb('notices').$type<Notice[]>().notNull().default([]),
        error: jsonb('error').$type<ErrorDetail>(),
        createdAt: moment('created_at').notNull().defaultNow(),
    },
    (table) => [
        uniqueIndex().on(table.conversationId, table.position),
        index('messages_unsettled').on(table.createdAt).where(sql`status in ('pending', 'streaming')`),
    ],
);

/** Outlives its message, so that a repeated request or a second decision is still recognised after an edit. */
export const submissions = pgTable(
    'submissions',
    {
        messageId: uuid('message_id').primaryKey(),
        conversationId: uuid('conversation_id').notNull(),
        requestId: text('request_id'),
    },
    (table) => [uniqueIndex().on(table.conversationId, table.requestId)],
);

const ownerMessage = () =>
    uuid('message_id')
        .notNull()
        .references(() => messages.id, { onDelete: 'cascade' });

/** A prompt's own masked copy of an attached file. */
export const attachments = pgTable(
    'attachments',
    {
        messageId: ownerMessage(),
        position: integer('position').notNull(),
        fileId: uuid('file_id').notNull(),
        storedName: sealed('stored_name').notNull(),
        storedText: sealed('stored_text').notNull(),
        expiresAt: moment('expires_at').notNull(),
    },
    (table) => [primaryKey({ columns: [table.messageId, table.position] }), index().on(table.expiresAt)],
);

export const findings = pgTable(
    'findings',
    {
        messageId: ownerMessage(),
        /** 0 is the message's text; attachment n has its name in part 2n + 1 and its text in part 2n + 2. */
        part: integer('part').notNull(),
        /** Offsets into the stored, masked text. */
        start: integer('start').notNull(),
        end: integer('end').notNull(),
        type: text('type', { enum: FINDING_TYPES }).notNull(),
        /** Every category found in the span, the one that decided its action first. */
        categories: text('categories', { enum: CATEGORIES }).array().notNull(),
        action: text('action', { enum: ACTIONS }).notNull(),
        placeholder: text('placeholder'),
        userOverride: boolean('user_override').notNull(),
    },
    (table) => [primaryKey({ columns: [table.messageId, table.part, table.start] })],
);

export const vaultEntries = pgTable(
    'vault_entries',
    {
        messageId: ownerMessage(),
        placeholder: text('placeholder').notNull(),
        conversationId: uuid('conversation_id').notNull(),
        originalValueEncrypted: sealed('original_value_encrypted').notNull(),
        searchWords: bytes('search_words').notNull(),
        expiresAt: moment('expires_at').notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.messageId, table.placeholder] }),
        index().on(table.conversationId),
        index().on(table.expiresAt),
    ],
);

/** The values found in a message, kept like its originals, so that their later mentions are caught. */
export const lessons = pgTable(
    'lessons',
    {
        id: uuid('id').primaryKey(),
        messageId: ownerMessage(),
        conversationId: uuid('conversation_id').notNull(),
        content: sealed('content').notNull(),
        /** Null for never-flag values, which stay readable in the message for as long as it lasts. */
        expiresAt: moment('expires_at'),
    },
    (table) => [index().on(table.messageId), index().on(table.conversationId), index().on(table.expiresAt)],
);
