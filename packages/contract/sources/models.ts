import { z } from 'zod';
import { labelSchema, uuidSchema } from './common';

export const PROTOCOLS = ['openai', 'anthropic', 'gemini'] as const;
export const protocolSchema = z.enum(PROTOCOLS);
export type Protocol = z.infer<typeof protocolSchema>;

export const TASKS = ['code', 'summarising', 'search', 'general'] as const;
export type Task = (typeof TASKS)[number];

export const modelIdSchema = z.string().regex(/^\w[\w.:@/-]{0,99}$/, 'Use up to 100 letters, digits and . : @ / _ -');

/** `GET /models`: those that the caller may use. */
export const modelSchema = z.object({
    id: z.string(),
    provider: z.string(),
    displayName: z.string(),
    isCustom: z.boolean(),
});
export type Model = z.infer<typeof modelSchema>;

const modelFields = {
    provider: labelSchema(60),
    displayName: labelSchema(100),
    protocol: protocolSchema,
    baseUrl: z
        .url({ protocol: /^https?$/, error: 'Must be an http or https address' })
        .max(2_000)
        .regex(/^[^\s\p{Cc}]*$/u, 'Must not contain spaces')
        // The address is shown to admins and stored in the clear, so it may hold no secret.
        .regex(
            /^(?!\w+:[/\\]*[^/]*@)[^?#]*(\?api-version=[\w.-]+)?$/,
            'Must hold no password or query, except api-version',
        ),
    upstreamModel: labelSchema(200),
    apiKey: z
        .string()
        .trim()
        .max(4_000)
        .regex(/^[\x20-\x7e]*$/, 'Must be plain ASCII on one line'),
    isCustom: z.boolean(),
    allowedGroupIds: z.array(uuidSchema).max(1_000),
    strengths: z.array(labelSchema(40)).max(20),
    contextTokens: z.number().int().min(512).max(10_000_000),
};

/** `POST /models` */
export const modelCreateSchema = z.object({
    ...modelFields,
    id: modelIdSchema.refine((id) => id.toLowerCase() !== 'auto', '"auto" is reserved'),
    apiKey: modelFields.apiKey.default(''),
    isCustom: modelFields.isCustom.default(false),
    allowedGroupIds: modelFields.allowedGroupIds.default([]),
    strengths: modelFields.strengths.default(['general']),
    contextTokens: modelFields.contextTokens.default(128_000),
});
export type ModelCreate = z.infer<typeof modelCreateSchema>;

/** `PATCH /models/{id}`. A new address needs the key again. */
export const modelUpdateSchema = z.object({ ...modelFields, enabled: z.boolean() }).partial();
export type ModelUpdate = z.infer<typeof modelUpdateSchema>;

/** A model as admins see it. The key is never returned. */
export const modelDetailSchema = z
    .object({ ...modelFields, id: z.string(), enabled: z.boolean(), hasKey: z.boolean() })
    .omit({ apiKey: true });
export type ModelDetail = z.infer<typeof modelDetailSchema>;

/** `POST /models/{id}/test` */
export const modelTestSchema = z.object({ ok: z.boolean(), message: z.string() });
export type ModelTest = z.infer<typeof modelTestSchema>;

/** `GET /access`, and the reply to `PUT /access`. */
export const accessSchema = z.object({
    models: z.array(modelDetailSchema),
    connections: z.array(z.object({ id: uuidSchema, name: z.string(), allowedGroupIds: z.array(uuidSchema) })),
});
export type Access = z.infer<typeof accessSchema>;

export const accessUpdateSchema = z.object({
    models: z.record(modelIdSchema, modelFields.allowedGroupIds).optional(),
    connections: z.record(uuidSchema, modelFields.allowedGroupIds).optional(),
});
export type AccessUpdate = z.infer<typeof accessUpdateSchema>;
