import type { z } from 'zod';

/** Stored JSON may be absent, cut short or from another version of the app; all of those read as null. */
export function parseStored<Value>(json: string | null, schema: z.ZodType<Value>): Value | null {
    try {
        return schema.parse(JSON.parse(json ?? ''));
    } catch {
        return null;
    }
}
