import { readFileSync } from 'node:fs';
import { z } from 'zod';

const organisationSchema = z.object({ name: z.string(), domain: z.string() });
export type Organisation = z.infer<typeof organisationSchema>;

/** Reads the file that `GATEWAY_ORGANISATION` names. */
export function readOrganisation(path: string): Organisation {
    return organisationSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
}
