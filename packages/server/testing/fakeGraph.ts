import { hash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Json } from './apiClient';
import { type Answer, FakeService, serve } from './fakeService';

interface Item {
    id: string;
    name: string;
    parent?: string;
    /** Without it, a folder. */
    content?: string;
    permissions?: Json[];
    isBlocked?: boolean;
}

export const groupGrant = (id: string, more: Json = {}): Json => ({
    roles: ['read'],
    grantedToV2: { group: { id } },
    ...more,
});

/** Microsoft Graph's drive API as it is documented. A change to a folder isn't reported for what is in it. */
export class FakeGraph extends FakeService<Item> {
    readonly settings = { tenantId: 'acme', clientId: 'app', clientSecret: 'graph-secret-7c1', driveId: 'b!drive' };
    private downloads = '';
    private readonly sharedAt = new Map<string, number>();

    override async start(): Promise<this> {
        const host = await serve(({ pathname }, { headers }) =>
            headers.authorization ? { status: 401 } : { body: this.items.get(pathname.slice(1))?.content },
        );
        this.downloads = host.url;
        this.stops.push(host.stop);
        return super.start();
    }

    share(id: string, permissions: Json[]): void {
        this.sharedAt.set(id, this.changed.length);
        this.put({ id, permissions });
    }

    protected async refuseGrant(url: URL, form: URLSearchParams): Promise<Answer | undefined> {
        const { clientId, clientSecret } = this.settings;
        const expected = {
            grant_type: 'client_credentials',
            client_id: clientId,
            client_secret: clientSecret,
            scope: `${this.url}/.default`,
        };
        const isRight = Object.entries(expected).every(([name, value]) => form.get(name) === value);
        if (isRight && url.pathname === '/acme/oauth2/v2.0/token') return undefined;
        return {
            status: 401,
            body: { error: 'invalid_client', error_description: `Bad secret ${form.get('client_secret')}` },
        };
    }

    protected answer(url: URL, request: IncomingMessage): Answer {
        const route = url.pathname.replace('/v1.0/drives/b!drive/', '');
        if (route === 'root/delta') return this.delta(url, String(request.headers.prefer));
        const [, id = '', what] = route.split('/');
        const item = this.items.get(id);
        if (!item) return { status: 404, body: { error: { code: 'itemNotFound' } } };
        if (what === 'permissions') return this.paged(url, this.permissionsOf(item));
        if (item.isBlocked) return { status: 403, body: { error: { code: 'accessDenied', message: item.name } } };
        return { status: 302, headers: { location: `${this.downloads}/${id}` } };
    }

    private delta(url: URL, prefer: string): Answer {
        const token = url.searchParams.get('token');
        const ids = token ? this.changed.slice(Number(token)) : [...this.items.keys()];
        const entries = ids.map((id) => {
            const item = this.items.get(id);
            if (!item) return { id, deleted: {} };
            const isShared =
                token && prefer.includes('deltashowsharingchanges') && (this.sharedAt.get(id) ?? -1) >= Number(token);
            const { name, content, parent } = item;
            return {
                id,
                name,
                size: content?.length,
                lastModifiedDateTime: '2026-12-01T10:00:00Z',
                parentReference: { id: parent ?? 'root' },
                ...(content === undefined
                    ? { folder: {} }
                    : { file: { hashes: { quickXorHash: hash('sha1', content) } } }),
                ...(isShared && { '@microsoft.graph.sharedChanged': 'True' }),
            };
        });
        return this.paged(url, entries, {
            '@odata.deltaLink': `${this.url}${url.pathname}?token=${this.changed.length}`,
        });
    }

    private permissionsOf(item: Item | undefined): Json[] {
        return item ? [...this.permissionsOf(this.items.get(item.parent ?? '')), ...(item.permissions ?? [])] : [];
    }

    private paged(url: URL, all: Json[], last: Json = {}): Answer {
        const { entries, next } = this.page(all, Number(url.searchParams.get('skip')));
        url.searchParams.set('skip', String(next));
        return { body: { value: entries, ...(next ? { '@odata.nextLink': url.href } : last) } };
    }
}
