import { type ModelDetail, type ModelUpdate, modelCreateSchema } from '@gateway/contract';
import { z } from 'zod';
import { strings } from '@/strings';

const { contextTokens, apiKey, isCustom, strengths, baseUrl } = modelCreateSchema.shape;

const fieldsSchema = modelCreateSchema.omit({ allowedGroupIds: true }).extend({
    baseUrl: z.string().trim().pipe(baseUrl),
    apiKey: apiKey.unwrap(),
    isCustom: isCustom.unwrap(),
    strengths: strengths.unwrap(),
    // A whole number, so any mark between its thousands is unambiguous.
    contextTokens: z
        .string()
        .transform((text) => Number(text.replace(/[\s,.](?=\d{3})/g, '')))
        .refine((size) => contextTokens.safeParse(size).success, strings.admin.model.wholeNumber),
});
export type ModelValues = z.input<typeof fieldsSchema>;
export type ModelFields = z.output<typeof fieldsSchema>;

export function modelFormSchema(saved?: ModelDetail): typeof fieldsSchema {
    return fieldsSchema.refine((model) => !saved?.hasKey || model.baseUrl === saved.baseUrl || model.apiKey !== '', {
        path: ['apiKey'],
        error: strings.admin.model.apiKeyAgain,
    });
}

export function valuesOf(saved?: ModelDetail): ModelValues {
    return {
        id: saved?.id ?? '',
        displayName: saved?.displayName ?? '',
        provider: saved?.provider ?? '',
        protocol: saved?.protocol ?? 'openai',
        baseUrl: saved?.baseUrl ?? '',
        upstreamModel: saved?.upstreamModel ?? '',
        apiKey: '',
        isCustom: saved?.isCustom ?? false,
        strengths: saved?.strengths ?? strengths.parse(undefined),
        contextTokens: String(saved?.contextTokens ?? contextTokens.parse(undefined)),
    };
}

/** An empty key would remove the stored one, so it is left out. */
export function modelUpdateOf({ id: _, apiKey: key, ...fields }: ModelFields): ModelUpdate {
    return key === '' ? fields : { ...fields, apiKey: key };
}

export function modelPath(id: string): string {
    return `/models/${encodeURIComponent(id)}`;
}
