import { z } from 'zod';
import { labelSchema, uuidSchema } from './common';

export const INSIGHT_PERIODS = [7, 30, 90] as const;
export type InsightPeriod = (typeof INSIGHT_PERIODS)[number];

export const insightsQuerySchema = z.object({
    days: z.coerce.number().pipe(z.literal(INSIGHT_PERIODS, 'Must be 7, 30 or 90')).default(30),
});

function amount(max: number): z.ZodNumber {
    const error = `Must be a number from 0 to ${max.toLocaleString('en')}`;
    return z.number({ error }).min(0, { error }).max(max, { error });
}

/** `GET /insights/settings`. `PUT` changes those named. */
export const insightSettingsSchema = z.object({
    minutesPerPrompt: amount(480),
    hourlyRate: amount(10_000_000),
    /** For the whole organisation, for 30 days. */
    monthlyCost: amount(1_000_000_000_000),
    currency: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^[A-Z]{3}$/, 'Must be a three-letter code, such as EUR'),
    timeZone: labelSchema(64),
});
export type InsightSettings = z.infer<typeof insightSettingsSchema>;

export const TRAINING_SIGNALS = ['low_company_data', 'low_assistants', 'high_overrides'] as const;
export type TrainingSignal = (typeof TRAINING_SIGNALS)[number];

/** `count` of `total` prompts used the feature, or `count` of `total` warnings were overridden. */
export const trainingCardSchema = z.object({ signal: z.enum(TRAINING_SIGNALS), count: z.number(), total: z.number() });
export type TrainingCard = z.infer<typeof trainingCardSchema>;

/** `GET /me/training` covers this many days. */
export const TRAINING_DAYS = 30;

const activity = { activeUsers: z.number(), prompts: z.number() };

/** `GET /insights`, and in the demo `GET /insights/sample`. It names no person. */
export const insightsSchema = z.object({
    isSample: z.boolean(),
    scope: z.enum(['organisation', 'groups']),
    settings: insightSettingsSchema,
    /** The part of the organisation's cost that these figures bear, from 0 to 1. */
    costShare: z.number(),
    totals: z.object({ ...activity, minutesSaved: z.number(), value: z.number(), cost: z.number(), roi: z.number() }),
    /** Every day of the period, ending today. `roi` runs from the period's start to the end of that day. */
    daily: z.array(z.object({ date: z.iso.date(), ...activity, minutesSaved: z.number(), roi: z.number() })),
    groups: z.array(
        z.object({
            id: uuidSchema,
            name: z.string(),
            members: z.number(),
            ...activity,
            training: z.array(trainingCardSchema),
        }),
    ),
});
export type Insights = z.infer<typeof insightsSchema>;
