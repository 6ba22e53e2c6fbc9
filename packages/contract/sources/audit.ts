import { z } from 'zod';
import { pageQuerySchema, pageSchema, timeSchema, userIdSchema, uuidSchema } from './common';
import { actionSchema, categorySchema, findingCountsSchema } from './policy';

export const INTERACTION_TYPES = ['prompt', 'retry', 'warned', 'override', 'edited', 'blocked', 'model_error'] as const;
export type InteractionType = (typeof INTERACTION_TYPES)[number];

export const CHANGE_TYPES = [
    'policy_change',
    'access_change',
    'model_change',
    'model_test',
    'connection_change',
    'key_change',
    'user_change',
    'alert_rule_change',
    'settings_change',
    'audit_export',
] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

export const AUDIT_TYPES = [...INTERACTION_TYPES, ...CHANGE_TYPES] as const;
export type AuditType = (typeof AUDIT_TYPES)[number];

/** `GET /audit`. An event never holds anyone's text; `action` is the strictest one that applied. */
export const auditEventSchema = z.object({
    id: uuidSchema,
    type: z.enum(AUDIT_TYPES),
    userId: z.string(),
    userEmail: z.string(),
    modelId: z.string().nullable(),
    findingCounts: findingCountsSchema,
    action: actionSchema.nullable(),
    channel: z.enum(['app', 'api']),
    detail: z.string().nullable(),
    at: timeSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditFilterSchema = z.object({ category: categorySchema.optional(), userId: userIdSchema.optional() });
export type AuditFilter = z.infer<typeof auditFilterSchema>;
export const auditQuerySchema = pageQuerySchema.extend({
    ...auditFilterSchema.shape,
    cursor: z
        .string()
        .regex(/^\d{1,15}$/, 'Must be the nextCursor of an earlier page')
        .optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

/** `liveCursor` is where `GET /audit/live` takes over from this page. */
export const auditPageSchema = pageSchema(auditEventSchema).extend({ liveCursor: z.string() });
export type AuditPage = z.infer<typeof auditPageSchema>;

/** `GET /audit/live`: what was committed after `since`. If that is too much, `isComplete` is false: page afresh. */
export const auditLiveQuerySchema = auditFilterSchema.extend({
    since: z.string().regex(/^\d+:\d+:[\d,]*$/, 'Must be the liveCursor of an earlier reply'),
});
export type AuditLiveQuery = z.infer<typeof auditLiveQuerySchema>;
export const auditLiveSchema = z.object({
    items: z.array(auditEventSchema),
    liveCursor: z.string(),
    isComplete: z.boolean(),
});
export type AuditLive = z.infer<typeof auditLiveSchema>;
