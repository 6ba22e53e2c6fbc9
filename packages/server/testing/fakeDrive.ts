import { generateKeyPairSync, hash } from 'node:crypto';
import { jwtVerify } from 'jose';
import type { Json } from './apiClient';
import { type Answer, FakeService } from './fakeService';

interface Item {
    id: string;
    name: string;
    mimeType?: string;
    parent?: string;
    content?: string;
    trashed?: boolean;
    permissions?: Json[];
}

export const driveError = (status: number, reason: string): Answer => ({
    status,
    body: { error: { code: status, message: 'Details', errors: [{ reason }] } },
});

/** One shared drive of Google Drive v3 as it is documented. A change to a folder isn't reported for what is in it. */
export class FakeDrive extends FakeService<Item> {
    private readonly keys = generateKeyPairSync('rsa', { modulusLength: 2_048 });
    readonly settings = {
        clientEmail: 'sync@acme.example',
        privateKey: this.keys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
        impersonatedUser: 'reader@acme.example',
        driveId: 'shared',
    };

    protected async refuseGrant(_: URL, form: URLSearchParams): Promise<Answer | undefined> {
        const expected = {
            issuer: this.settings.clientEmail,
            subject: this.settings.impersonatedUser,
            audience: `${this.url}/token`,
            maxTokenAge: '1h',
        };
        const verified = await jwtVerify(form.get('assertion') ?? '', this.keys.publicKey, expected).catch(
            () => undefined,
        );
        const isRight =
            form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
            verified?.payload.scope === 'https://www.googleapis.com/auth/drive.readonly';
        return isRight ? undefined : { status: 401, body: { error: 'unauthorized_client' } };
    }

    protected answer({ pathname, searchParams }: URL): Answer {
        const query = Object.fromEntries(searchParams);
        const [kind, id = '', what] = pathname.replace('/drive/v3/', '').split('/');
        const item = this.items.get(id);
        const isNative = item?.mimeType?.startsWith('application/vnd.google-apps.');
        if (what === 'export')
            return isNative ? { body: `${query.mimeType} of ${item?.content}` } : driveError(403, 'fileNotExportable');
        if (query.supportsAllDrives !== 'true') return driveError(404, 'notFound');
        if (item && query.alt === 'media')
            return isNative ? driveError(403, 'fileNotDownloadable') : { body: item.content };

        const from = Number(query.pageToken ?? 0);
        const paged = (name: string, all: Json[], last: Json = {}): Answer => {
            const { entries, next } = this.page(all, from);
            return onlyFields({ [name]: entries, ...(next ? { nextPageToken: String(next) } : last) }, query.fields);
        };
        if (item && what === 'permissions') return paged('permissions', this.permissionsOf(item));
        if (query.driveId !== 'shared') return driveError(404, 'notFound');
        const end = String(this.changed.length);
        if (id === 'startPageToken') return { body: { startPageToken: end } };
        if (id || query.includeItemsFromAllDrives !== 'true') return driveError(404, 'notFound');
        if (kind === 'changes') {
            const change = (fileId: string): Json => ({
                changeType: 'file',
                fileId,
                removed: !this.items.has(fileId),
                file: this.fileOf(fileId),
            });
            return paged('changes', this.changed.map(change), { newStartPageToken: end });
        }
        const files = [...this.items.keys()].map((fileId) => this.fileOf(fileId));
        return paged('files', query.q === 'trashed=false' ? files.filter(({ trashed }) => !trashed) : files);
    }

    private fileOf(id: string): Json {
        const item = this.items.get(id);
        if (!item) return undefined;
        const { name, mimeType = 'text/plain', content = '', trashed = false } = item;
        const stored = mimeType === 'text/plain' && { size: String(content.length), md5Checksum: hash('md5', content) };
        return { id, name, mimeType, trashed, modifiedTime: '2026-12-01T10:00:00.000Z', ...stored };
    }

    private permissionsOf(item: Item | undefined): Json[] {
        return item ? [...this.permissionsOf(this.items.get(item.parent ?? '')), ...(item.permissions ?? [])] : [];
    }
}

function onlyFields(body: Json, fields = 'files,id,name,mimeType'): Answer {
    return { body: JSON.stringify(body, fields.match(/\w+/g)) };
}
