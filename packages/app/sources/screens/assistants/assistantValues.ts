import { type Assistant, assistantInputSchema } from '@gateway/contract';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { strings } from '@/strings';

export const assistantFormSchema = assistantInputSchema
    .omit({ fileIds: true })
    .refine(({ visibility, sharedGroupIds }) => visibility === 'private' || sharedGroupIds.length > 0, {
        path: ['sharedGroupIds'],
        error: strings.assistants.chooseGroup,
    });
type Values = z.input<typeof assistantFormSchema>;
export type AssistantControl = Control<Values, unknown, z.output<typeof assistantFormSchema>>;

export function valuesOf(saved?: Assistant): Values {
    return {
        name: saved?.name ?? '',
        instructions: saved?.instructions ?? '',
        modelId: saved?.modelId ?? null,
        connectionIds: saved?.connectionIds ?? [],
        visibility: saved?.visibility ?? 'private',
        sharedGroupIds: saved?.sharedGroupIds ?? [],
    };
}
