import { z } from 'zod';
import { labelSchema, timeSchema, uuidSchema } from './common';

export const FILE_STATUSES = ['uploading', 'indexing', 'ready', 'failed'] as const;

/** `POST /files`, `GET` and `DELETE /files/{id}`. `warning` names what couldn't be read, such as scanned pages. */
export const fileSchema = z.object({
    id: uuidSchema,
    name: z.string(),
    sizeBytes: z.number().int(),
    status: z.enum(FILE_STATUSES),
    error: z.string().optional(),
    warning: z.string().optional(),
});
export type UploadedFile = z.infer<typeof fileSchema>;

export const CONNECTION_TYPES = ['office_suite_a', 'office_suite_b', 'local', 'cloud_storage'] as const;
export type ConnectionType = (typeof CONNECTION_TYPES)[number];
export const CONNECTION_STATUSES = ['connecting', 'syncing', 'ready', 'error', 'disabled'] as const;

/** From a name in the source (a folder, a key prefix, a group's id or address) to our groups. */
const groupMapSchema = z.record(z.string().max(1_000), z.array(uuidSchema).max(1_000));
const secretSchema = z.string().trim().max(10_000);
const name = labelSchema(100);

function connectionWith<Secret extends z.ZodType>(secret: Secret) {
    return z.discriminatedUnion('type', [
        z.object({
            type: z.literal('local'),
            name,
            settings: z.object({ path: labelSchema(1_000), folders: groupMapSchema }),
        }),
        z.object({
            type: z.literal('office_suite_a'),
            name,
            settings: z.object({
                tenantId: labelSchema(200),
                clientId: labelSchema(200),
                clientSecret: secret,
                driveId: labelSchema(200),
                groups: groupMapSchema,
            }),
        }),
        z.object({
            type: z.literal('office_suite_b'),
            name,
            settings: z.object({
                clientEmail: z.email(),
                privateKey: secret,
                impersonatedUser: z.email().optional(),
                driveId: labelSchema(200).optional(),
                groups: groupMapSchema,
            }),
        }),
        z.object({
            type: z.literal('cloud_storage'),
            name,
            settings: z.object({
                endpoint: z.url({ protocol: /^https?$/ }).optional(),
                region: labelSchema(60),
                bucket: labelSchema(200),
                accessKeyId: labelSchema(200),
                secretAccessKey: secret,
                prefixes: groupMapSchema,
            }),
        }),
    ]);
}

/** `POST /connections` */
export const connectionCreateSchema = connectionWith(secretSchema.min(1, 'Required'));
export type ConnectionCreate = z.infer<typeof connectionCreateSchema>;

/** `GET` and `PUT /connections/{id}/settings`. The secret is never returned, and a blank one keeps what is stored. */
export const connectionSettingsSchema = connectionWith(secretSchema.optional());
export type ConnectionSettings = z.infer<typeof connectionSettingsSchema>;

interface SettingRoles {
    /** Maps the source's names to our groups. */
    map: string;
    /** These choose the documents, so changing one makes it another source. */
    source: string[];
    secret?: string;
    /** Part of the address that the secret is used with. A change needs the secret again. */
    address?: string;
}

export const SETTING_ROLES: Record<ConnectionType, SettingRoles> = {
    local: { map: 'folders', source: ['path'] },
    office_suite_a: { map: 'groups', source: ['tenantId', 'driveId'], secret: 'clientSecret', address: 'tenantId' },
    office_suite_b: { map: 'groups', source: ['clientEmail', 'impersonatedUser', 'driveId'], secret: 'privateKey' },
    cloud_storage: {
        map: 'prefixes',
        source: ['endpoint', 'region', 'bucket'],
        secret: 'secretAccessKey',
        address: 'endpoint',
    },
};

/** `PATCH /connections/{id}`. `POST /connections/{id}/sync` syncs now, and `DELETE` removes it. */
export const connectionUpdateSchema = z.object({ name: name.optional(), enabled: z.boolean().optional() });
export type ConnectionUpdate = z.infer<typeof connectionUpdateSchema>;

/** `GET /connections`: all of them for admins; for others, those they may search, without the errors. */
export const connectionSchema = z.object({
    id: uuidSchema,
    type: z.enum(CONNECTION_TYPES),
    name: z.string(),
    status: z.enum(CONNECTION_STATUSES),
    docCount: z.number().int(),
    lastSyncAt: timeSchema.nullable(),
    error: z.string().nullable(),
    unreadable: z.array(z.object({ title: z.string(), reason: z.string() })),
});
export type Connection = z.infer<typeof connectionSchema>;

/** `GET /sources/{id}`: the document's extracted text, and where the cited passage lies in it. */
export const sourceSchema = z.object({
    title: z.string(),
    text: z.string(),
    passage: z.object({ start: z.number().int(), end: z.number().int() }),
});
export type Source = z.infer<typeof sourceSchema>;
