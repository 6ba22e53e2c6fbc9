import { z } from 'zod';
import { pageQuerySchema, timeSchema, userIdSchema, uuidSchema } from './common';
import { categorySchema } from './policy';

function wholeNumber(min: number, max: number): z.ZodNumber {
    const error = `Must be a whole number from ${min} to ${max}`;
    return z.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const conditionSchema = z.object({
    category: categorySchema,
    threshold: wholeNumber(1, 1_000),
    windowMinutes: wholeNumber(5, 1_440),
});
export type AlertCondition = z.infer<typeof conditionSchema>;

/** `POST /alert-rules`. Recipients are admins. */
export const alertRuleCreateSchema = conditionSchema.extend({
    recipientIds: z.array(userIdSchema).min(1, 'Choose at least one recipient').max(100, 'At most 100 recipients'),
});
export type AlertRuleCreate = z.infer<typeof alertRuleCreateSchema>;
export const alertRuleSchema = alertRuleCreateSchema.extend({ id: uuidSchema, createdAt: timeSchema });
export type AlertRule = z.infer<typeof alertRuleSchema>;

/** `GET /alert-recipients` */
export const alertRecipientSchema = z.object({ id: z.string(), email: z.string() });
export type AlertRecipient = z.infer<typeof alertRecipientSchema>;

/** `GET /alerts`. `count` is the findings in the window at the moment it reached the threshold. */
export const alertSchema = conditionSchema.extend({
    id: uuidSchema,
    ruleId: uuidSchema,
    count: z.number().int(),
    at: timeSchema,
    silencedUntil: timeSchema,
});
export type Alert = z.infer<typeof alertSchema>;
export const alertQuerySchema = pageQuerySchema.extend({ cursor: uuidSchema.optional() });

/** `POST /devices` */
export const deviceSchema = z.object({
    token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Must be an Expo push token'),
});

/** The Android notification channel, which the app creates and each push names. */
export const ALERT_CHANNEL = 'alerts';
