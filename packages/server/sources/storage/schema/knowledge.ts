import { CONNECTION_STATUSES, CONNECTION_TYPES, FILE_STATUSES, VISIBILITIES } from '@gateway/contract';
import { sql } from 'drizzle-orm';
import { halfvec, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, randomId, sealed, uuidList } from './columns';
import { users } from './identity';
import { tenants } from './tenant';

export const EMBEDDING_DIMENSIONS = 384;

const owner = () =>
    text('owner_id')
        .notNull()
        .references(() => users.id);

/** An upload's extracted text. Its bytes are never stored. */
export const files = pgTable(
    'files',
    {
        id: randomId(),
        ownerId: owner(),
        name: sealed('name').notNull(),
        text: sealed('text'),
        sizeBytes: integer('size_bytes').notNull(),
        status: text('status', { enum: FILE_STATUSES }).notNull(),
        error: text('error'),
        warning: text('warning'),
        /** Renewed by the instance that is indexing it; once it lapses, any instance takes over. */
        leaseEndsAt: moment('lease_ends_at'),
        failedAttempts: integer('failed_attempts').notNull().default(0),
        /** Doesn't apply while an assistant uses the file. */
        expiresAt: moment('expires_at').notNull(),
    },
    (table) => [index().on(table.expiresAt), index('files_indexing').on(table.id).where(sql`status = 'indexing'`)],
);

export const assistants = pgTable(
    'assistants',
    {
        id: randomId(),
        ownerId: owner(),
        name: sealed('name').notNull(),
        instructions: sealed('instructions').notNull(),
        modelId: text('model_id'),
        fileIds: uuidList('file_ids'),
        connectionIds: uuidList('connection_ids'),
        visibility: text('visibility', { enum: VISIBILITIES }).notNull(),
        /** Empty unless it is shared. */
        sharedGroupIds: uuidList('shared_group_ids'),
        createdAt: moment('created_at').notNull().defaultNow(),
    },
    (table) => [
        index().on(table.ownerId),
        index().using('gin', table.fileIds),
        index().using('gin', table.sharedGroupIds),
    ],
);

export const connections = pgTable('connections', {
    id: randomId(),
    tenantId: uuid('tenant_id')
        .notNull()
        .references(() => tenants.id),
    type: text('type', { enum: CONNECTION_TYPES }).notNull(),
    name: text('name').notNull(),
    settings: sealed('settings').notNull(),
    allowedGroupIds: uuidList('allowed_group_ids'),
    status: text('status', { enum: CONNECTION_STATUSES }).notNull().default('connecting'),
    error: text('error'),
    docCount: integer('doc_count').notNull().default(0),
    lastSyncAt: moment('last_sync_at'),
    /** Moves on only when a sync ends, so that an interrupted one is still due. */
    syncDueAt: moment('sync_due_at').notNull().defaultNow(),
    /** Where the source's feed of changes was left, for the sources that have one. */
    syncCursor: sealed('sync_cursor'),
    /** When the source was last listed whole. Null asks for such a listing. */
    listedAt: moment('listed_at'),
    /** The sync that is running, which renews its lease. */
    leaseId: uuid('lease_id'),
    leaseEndsAt: moment('lease_ends_at'),
    createdAt: moment('created_at').notNull().defaultNow(),
});

/** A connection's document, or an assistant's file. Rights live here, so that changing them touches no vector. */
export const documents = pgTable(
    'documents',
    {
        /** A keyed hash of where it comes from, since a path can name a person. */
        id: uuid('id').primaryKey(),
        connectionId: uuid('connection_id').references(() => connections.id, { onDelete: 'cascade' }),
        fileId: uuid('file_id')
            .unique()
            .references(() => files.id, { onDelete: 'cascade' }),
        /** A keyed hash of the source's version, null until the document has been dealt with. */
        version: text('version'),
        title: sealed('title').notNull(),
        text: sealed('text'),
        aclGroupIds: uuidList('acl_group_ids'),
        modifiedAt: moment('modified_at').notNull(),
        /** Zero until every passage is stored; only then is the document searched. */
        passageCount: integer('passage_count').notNull().default(0),
        /** Why it, or a part of it, couldn't be read. */
        problem: text('problem'),
    },
    (table) => [
        index().on(table.connectionId),
        index().using('gin', table.aclGroupIds).with({ fastupdate: 'off' }),
        index('documents_with_problems').on(table.connectionId).where(sql`problem is not null`),
    ],
);

export const passages = pgTable(
    'passages',
    {
        id: uuid('id').primaryKey(),
        documentId: uuid('document_id')
            .notNull()
            .references(() => documents.id, { onDelete: 'cascade' }),
        /** Of unit length, so the inner product is the cosine. */
        embedding: halfvec('embedding', { dimensions: EMBEDDING_DIMENSIONS }).notNull(),
        content: sealed('content').notNull(),
    },
    (table) => [
        index().on(table.documentId),
        index('passages_nearest').using('hnsw', table.embedding.op('halfvec_ip_ops')),
    ],
);
