import { z } from 'zod';
import { pageQuerySchema, timeSchema, userIdSchema, uuidSchema } from './common';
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
export const auditQuerySchema = pageQuerySchema.extend(auditFilterSchema.shape);
export type AuditQuery = z.infer<typeof auditQuerySchema>;
