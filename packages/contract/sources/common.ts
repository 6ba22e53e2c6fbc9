import { z } from 'zod';

/** A short, single-line name. PostgreSQL text can't hold a NUL, so control characters are refused. */
export function labelSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .min(1, 'Required')
        .max(maxLength, `At most ${maxLength} characters`)
        .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Must be one line of text');
}

/** Ids are part of what a value is sealed with, so they have one spelling. */
export const uuidSchema = z.uuid().toLowerCase();
export const userIdSchema = labelSchema(255);
export const timeSchema = z.iso.datetime();
export const idParamsSchema = z.object({ id: uuidSchema });

export const pageQuerySchema = z.object({
    cursor: labelSchema(200).optional(),
    limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorDetail = z.infer<typeof errorSchema>;
export const errorReplySchema = z.object({ error: errorSchema });
export type ErrorReply = z.infer<typeof errorReplySchema>;
