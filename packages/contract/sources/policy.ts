import { z } from 'zod';
import { labelSchema, timeSchema } from './common';
import { LIMITS } from './limits';

export const CATEGORIES = ['PII', 'PHI', 'PCI', 'SECRET', 'IP'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

/** From the most lenient to the strictest. */
export const ACTIONS = ['allow', 'warn', 'mask', 'redact', 'block'] as const;
export const actionSchema = z.enum(ACTIONS);
export type Action = z.infer<typeof actionSchema>;

/** A finding's type is also the stem of its placeholder. */
export const FINDING_TYPES = [
    'PERSON',
    'EMAIL',
    'PHONE',
    'ADDRESS',
    'BIRTH_DATE',
    'GOV_ID',
    'IBAN',
    'BANK_ACCOUNT',
    'IP_ADDRESS',
    'RECORD_ID',
    'INSURANCE_ID',
    'CONDITION',
    'DRUG',
    'PROCEDURE',
    'CARD',
    'CARD_CODE',
    'CARD_EXPIRY',
    'CREDENTIAL',
    'CONFIDENTIAL',
    'TERM',
] as const;
export const findingTypeSchema = z.enum(FINDING_TYPES);
export type FindingType = z.infer<typeof findingTypeSchema>;

export const REDACTED = '[REDACTED]';

export const findingCountsSchema = z.partialRecord(categorySchema, z.number().int());
export type FindingCounts = z.infer<typeof findingCountsSchema>;

export const spanSchema = z.object({
    category: categorySchema,
    type: findingTypeSchema,
    start: z.number().int(),
    end: z.number().int(),
    action: actionSchema,
});

const termsSchema = z.array(labelSchema(LIMITS.termChars)).max(LIMITS.termsPerList);

/** `GET /policies`, and the reply to `PUT /policies`. */
export const policySetSchema = z.object({
    version: z.number().int(),
    policies: z.array(
        z.object({
            category: categorySchema,
            action: actionSchema,
            customTerms: z.array(z.string()),
            updatedBy: z.string().nullable(),
            updatedAt: timeSchema,
        }),
    ),
    neverFlag: z.array(z.string()),
});
export type PolicySet = z.infer<typeof policySetSchema>;

const policyChangesSchema = z.object({
    policies: z
        .array(z.object({ category: categorySchema, action: actionSchema, customTerms: termsSchema.optional() }))
        .max(CATEGORIES.length)
        .default([]),
    neverFlag: termsSchema.optional(),
});
export type PolicyChanges = z.infer<typeof policyChangesSchema>;

/** `PUT /policies` changes what is named. With `version`, a save over a newer one gets 409. */
export const policyUpdateSchema = policyChangesSchema.extend({ version: z.number().int().optional() });
export type PolicyUpdate = z.infer<typeof policyUpdateSchema>;

/** `POST /policies/preview`; `draft` tries changes that aren't saved yet. */
export const policyPreviewSchema = z.object({ text: z.string(), draft: policyChangesSchema.optional() });
export type PolicyPreview = z.infer<typeof policyPreviewSchema>;
export const policyPreviewedSchema = z.object({ findings: z.array(spanSchema.extend({ reason: z.string() })) });
export type PolicyPreviewed = z.infer<typeof policyPreviewedSchema>;
