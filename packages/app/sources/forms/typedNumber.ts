import { z } from 'zod';

/**
 * A number as typed in a field, with either decimal mark, then checked by the contract's own rule.
 * "1,500" is a different number in different countries, so it is refused.
 */
export function typedNumber(rule: z.ZodNumber): z.ZodType<number, string> {
    return z
        .string()
        .trim()
        .refine((text) => !/[.,\s]\d{3}/.test(text), 'Leave out thousands separators, and use at most two decimals')
        .transform((text) => (text === '' ? Number.NaN : Number(text.replace(',', '.'))))
        .pipe(rule);
}
