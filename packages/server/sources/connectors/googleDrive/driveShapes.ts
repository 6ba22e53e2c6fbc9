import { z } from 'zod';

export const FOLDER = 'application/vnd.google-apps.folder';
const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** Google's own formats are exported as Office files; CSV would hold only a spreadsheet's first sheet. */
export const EXPORTS = [
    {
        from: 'application/vnd.google-apps.document',
        to: `${OFFICE}.wordprocessingml.document`,
        fileName: 'export.docx',
    },
    { from: 'application/vnd.google-apps.spreadsheet', to: `${OFFICE}.spreadsheetml.sheet`, fileName: 'export.xlsx' },
    {
        from: 'application/vnd.google-apps.presentation',
        to: `${OFFICE}.presentationml.presentation`,
        fileName: 'export.pptx',
    },
];

const fileSchema = z.object({
    id: z.string(),
    name: z.string(),
    mimeType: z.string(),
    modifiedTime: z.string(),
    size: z.coerce.number().default(0),
    md5Checksum: z.string().optional(),
    trashed: z.boolean().optional(),
});
export type DriveFile = z.infer<typeof fileSchema>;

const permissionSchema = z.object({
    type: z.string(),
    emailAddress: z.string().optional(),
    deleted: z.boolean().optional(),
    expirationTime: z.string().optional(),
    view: z.string().optional(),
});

const nextPageToken = z.string().optional();
const fieldsOf = (schema: z.ZodObject): string => Object.keys(schema.shape).join();

/** Drive sends only the fields that are asked for, page tokens included. */
export const PAGES = {
    files: {
        fields: `nextPageToken,incompleteSearch,files(${fieldsOf(fileSchema)})`,
        schema: z.object({ nextPageToken, incompleteSearch: z.boolean().optional(), files: z.array(fileSchema) }),
    },
    changes: {
        fields: `nextPageToken,newStartPageToken,changes(changeType,fileId,removed,file(${fieldsOf(fileSchema)}))`,
        schema: z.object({
            nextPageToken,
            newStartPageToken: z.string().optional(),
            changes: z.array(
                z.object({
                    changeType: z.string(),
                    fileId: z.string().optional(),
                    removed: z.boolean().optional(),
                    file: fileSchema.optional(),
                }),
            ),
        }),
    },
    permissions: {
        fields: `nextPageToken,permissions(${fieldsOf(permissionSchema)})`,
        schema: z.object({ nextPageToken, permissions: z.array(permissionSchema) }),
    },
    start: { fields: 'startPageToken', schema: z.object({ nextPageToken, startPageToken: z.string() }) },
};

/** The group that a permission lets read. People, domains, links, limited views and grants that expire give none. */
export function readingGroup(permission: z.infer<typeof permissionSchema>): string[] {
    const { type, emailAddress, deleted, expirationTime, view } = permission;
    return type === 'group' && emailAddress && !deleted && !expirationTime && !view ? [emailAddress] : [];
}
