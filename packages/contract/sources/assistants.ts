import { z } from 'zod';
import { labelSchema, uuidSchema } from './common';
import { fileSchema } from './knowledge';
import { LIMITS } from './limits';
import { modelIdSchema } from './models';

export const VISIBILITIES = ['private', 'shared'] as const;

/** `POST /assistants`, `PUT /assistants/{id}` */
export const assistantInputSchema = z.object({
    name: labelSchema(LIMITS.assistantNameChars),
    instructions: z.string().max(LIMITS.assistantInstructionChars, 'At most 8,000 characters').default(''),
    modelId: modelIdSchema.nullable().default(null),
    fileIds: z.array(uuidSchema).max(LIMITS.filesPerAssistant, 'At most 10 files').default([]),
    connectionIds: z.array(uuidSchema).max(100).default([]),
    visibility: z.enum(VISIBILITIES).default('private'),
    sharedGroupIds: z.array(uuidSchema).max(1_000).default([]),
});
export type AssistantInput = z.infer<typeof assistantInputSchema>;

/** `GET /assistants`, `GET /assistants/{id}`. Only its owner may change or delete one. */
export const assistantSchema = assistantInputSchema.extend({
    id: uuidSchema,
    isOwner: z.boolean(),
    files: z.array(fileSchema),
});
export type Assistant = z.infer<typeof assistantSchema>;
