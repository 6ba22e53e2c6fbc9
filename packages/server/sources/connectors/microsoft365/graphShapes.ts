import { z } from 'zod';

const facet = z.object({}).nullish();

const itemSchema = z.object({
    id: z.string(),
    name: z.string().nullish(),
    size: z.number().nullish(),
    eTag: z.string().nullish(),
    cTag: z.string().nullish(),
    lastModifiedDateTime: z.string().nullish(),
    parentReference: z.object({ id: z.string().nullish() }).nullish(),
    file: z.object({ hashes: z.object({ quickXorHash: z.string().nullish() }).nullish() }).nullish(),
    folder: facet,
    deleted: facet,
    '@microsoft.graph.sharedChanged': z.string().optional(),
});
export type DriveItem = z.infer<typeof itemSchema>;

export const deltaPageSchema = z.object({
    value: z.array(itemSchema),
    '@odata.nextLink': z.string().optional(),
    '@odata.deltaLink': z.string().optional(),
});

const identitySchema = z.object({ group: z.object({ id: z.string().nullish() }).nullish() });

const permissionSchema = z.object({
    roles: z.array(z.string()).default([]),
    grantedToV2: identitySchema.nullish(),
    grantedToIdentitiesV2: z.array(identitySchema).nullish(),
    link: z.object({ scope: z.string().nullish() }).nullish(),
    expirationDateTime: z.string().nullish(),
});
export type Permission = z.infer<typeof permissionSchema>;

export const permissionPageSchema = z.object({
    value: z.array(permissionSchema),
    '@odata.nextLink': z.string().optional(),
});

/** The Entra groups that a permission lets read. Broad links, people, SharePoint's own groups and grants that expire give none. */
export function readingGroups({ roles, link, expirationDateTime, ...granted }: Permission): string[] {
    const expires = expirationDateTime && !expirationDateTime.startsWith('0001-');
    const canRead = roles.some((role) => ['read', 'write', 'owner'].includes(role));
    if (expires || !canRead || (link && link.scope !== 'users')) return [];
    return [granted.grantedToV2, ...(granted.grantedToIdentitiesV2 ?? [])].flatMap(
        (identity) => identity?.group?.id ?? [],
    );
}
