import { z } from 'zod';
import { errorSchema, labelSchema, uuidSchema } from './common';
import { citedSourceSchema, findingSchema, noticeSchema, restoredSpanSchema } from './conversations';
import { LIMITS } from './limits';
import { modelIdSchema } from './models';
import { categorySchema } from './policy';

/** `POST /chat` */
export const chatRequestSchema = z.object({
    conversationId: uuidSchema,
    text: z.string(),
    modelId: modelIdSchema.nullable().default(null),
    assistantId: uuidSchema.nullable().default(null),
    useCompanyData: z.boolean().default(false),
    fileIds: z.array(uuidSchema).max(LIMITS.filesPerMessage).default([]),
    requestId: labelSchema(100).optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/** `POST /chat/retry`. Without `modelId`, the conversation's model answers. */
export const chatRetrySchema = z.object({ messageId: uuidSchema, modelId: modelIdSchema.nullable().optional() });
export type ChatRetry = z.infer<typeof chatRetrySchema>;

/** `POST /chat/confirm`: an event stream for `send`, 204 for `edit`. */
export const chatConfirmSchema = z.object({ messageId: uuidSchema, decision: z.enum(['send', 'edit']) });
export type ChatConfirm = z.infer<typeof chatConfirmSchema>;

export const STAGES = ['scanning', 'retrieving', 'generating'] as const;
export type Stage = (typeof STAGES)[number];

/** A warned span of an attachment, inside an excerpt that the offsets point into. */
export const attachmentWarningSchema = findingSchema.extend({ excerpt: z.string() });
export type AttachmentWarning = z.infer<typeof attachmentWarningSchema>;

/**
 * The data of each server-sent event, by name. A stream ends with exactly one of `done`, `blocked` and `error`.
 * The prompt is stored once `findings` arrives: if the stream ends before it, nothing was kept.
 */
export const chatEventSchemas = {
    stage: z.object({ stage: z.enum(STAGES), messageId: uuidSchema, replyId: uuidSchema }),
    findings: z.object({
        messageId: uuidSchema,
        text: z.string(),
        maskedText: z.string(),
        needsConfirmation: z.boolean(),
        findings: z.array(findingSchema),
        attachments: z.array(
            z.object({
                fileId: uuidSchema.nullable(),
                name: z.string(),
                maskedName: z.string(),
                findingCount: z.number().int(),
                warnings: z.array(attachmentWarningSchema),
            }),
        ),
    }),
    sources: z.object({ sources: z.array(citedSourceSchema) }),
    notice: noticeSchema,
    token: z.object({ text: z.string(), restored: z.array(restoredSpanSchema) }),
    blocked: z.object({ category: categorySchema }),
    done: z.object({
        replyId: uuidSchema,
        status: z.enum(['complete', 'stopped', 'pending']),
        modelUsed: z.string().nullable(),
    }),
    error: errorSchema,
};
export type ChatEventName = keyof typeof chatEventSchemas;
export type ChatEventData<Name extends ChatEventName> = z.infer<(typeof chatEventSchemas)[Name]>;
export type ChatEvent = { [Name in ChatEventName]: { event: Name; data: ChatEventData<Name> } }[ChatEventName];

/** A stream sends a comment this often, so a longer silence means that it has dropped. */
export const HEARTBEAT_SECONDS = 10;

export const MODEL_FORBIDDEN = {
    code: 'model_forbidden',
    message: 'Model no longer available – choose another',
} as const;
export const MODEL_UNAVAILABLE = { code: 'model_unavailable', message: 'Model unavailable' } as const;
