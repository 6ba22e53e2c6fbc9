import { z } from 'zod';
import { errorSchema, labelSchema, pageQuerySchema, timeSchema, uuidSchema } from './common';
import { LIMITS } from './limits';
import { modelIdSchema } from './models';
import { spanSchema } from './policy';

/** `title` is restored and `maskedTitle` is as stored. Both are empty before the first prompt. */
export const conversationSchema = z.object({
    id: uuidSchema,
    title: z.string(),
    maskedTitle: z.string(),
    modelId: z.string().nullable(),
    assistantId: uuidSchema.nullable(),
    useCompanyData: z.boolean(),
    updatedAt: timeSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationQuerySchema = pageQuerySchema.extend({ q: z.string().max(200).optional() });
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;

/** `POST /conversations` */
export const conversationCreateSchema = z.object({
    modelId: modelIdSchema.nullable().optional(),
    assistantId: uuidSchema.nullable().optional(),
    useCompanyData: z.boolean().optional(),
});
export type ConversationCreate = z.infer<typeof conversationCreateSchema>;

/** `PATCH /conversations/{id}` */
export const conversationUpdateSchema = conversationCreateSchema.extend({
    title: labelSchema(LIMITS.titleChars).optional(),
});
export type ConversationUpdate = z.infer<typeof conversationUpdateSchema>;

export const MESSAGE_STATUSES = [
    'pending',
    'scanning',
    'retrieving',
    'streaming',
    'complete',
    'stopped',
    'blocked',
    'failed',
] as const;
export const messageStatusSchema = z.enum(MESSAGE_STATUSES);
export type MessageStatus = z.infer<typeof messageStatusSchema>;

/** `placeholder` has its brackets, as in `[PERSON_1]`, and is null where no original is kept. */
export const findingSchema = spanSchema.extend({ placeholder: z.string().nullable() });
export type Finding = z.infer<typeof findingSchema>;

/** Where a value stands in restored text. */
export const restoredSpanSchema = z.object({ start: z.number().int(), end: z.number().int(), placeholder: z.string() });
export type RestoredSpan = z.infer<typeof restoredSpanSchema>;

export const citedSourceSchema = z.object({ index: z.number().int(), id: uuidSchema, title: z.string() });
export type CitedSource = z.infer<typeof citedSourceSchema>;

export const NOTICE_CODES = [
    'history_trimmed',
    'reply_cut',
    'reply_filtered',
    'no_connections',
    'no_results',
    'search_unavailable',
] as const;
export const noticeSchema = z.object({ code: z.enum(NOTICE_CODES), message: z.string() });
export type Notice = z.infer<typeof noticeSchema>;

/**
 * `GET /conversations/{id}/messages` gives the newest page, oldest first; `nextCursor` leads to older ones.
 * `text`, the attachments' `name` and the sources' `title` can hold originals, and must not be cached on disk.
 */
export const messageSchema = z.object({
    id: uuidSchema,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    maskedText: z.string(),
    status: messageStatusSchema,
    /** A prompt's findings; the offsets point into `text`. */
    findings: z.array(findingSchema),
    /** Where a reply's `text` holds restored values. */
    restored: z.array(restoredSpanSchema),
    attachments: z.array(z.object({ fileId: uuidSchema.nullable(), name: z.string(), maskedName: z.string() })),
    sources: z.array(citedSourceSchema),
    notices: z.array(noticeSchema),
    error: errorSchema.nullable(),
    modelUsed: z.string().nullable(),
    createdAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `GET /messages/{id}/originals`: what each of the message's placeholders hides, until it expires. */
export const originalsSchema = z.object({ originals: z.record(z.string(), z.string()) });
export type Originals = z.infer<typeof originalsSchema>;

/** `GET /messages/{id}/model-view`, for a prompt or its reply: the turn as the model saw and wrote it. */
export const modelViewSchema = z.object({
    modelUsed: z.string().nullable(),
    prompt: z.string(),
    attachments: z.array(z.object({ name: z.string(), text: z.string() })),
    sourceCount: z.number().int(),
    reply: z.string(),
});
export type ModelView = z.infer<typeof modelViewSchema>;
