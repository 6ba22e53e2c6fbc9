import type { ConnectionCreate } from '@gateway/contract';
import { bearerClient } from '@/connectors/bearerClient';
import { type Changes, type Connector, type SourceDocument, SourceError } from '@/connectors/connector';
import { groupsByName } from '@/connectors/groupMaps';
import { isDocument } from '@/connectors/isDocument';
import {
    type DriveItem,
    deltaPageSchema,
    permissionPageSchema,
    readingGroups,
} from '@/connectors/microsoft365/graphShapes';
import { type Reply, type Service, SourceHttp } from '@/connectors/sourceHttp';
import { withReaders } from '@/connectors/withReaders';
import type { Settings } from '@/settings';

type GraphSettings = Extract<ConnectionCreate, { type: 'office_suite_a' }>['settings'];

interface Cursor {
    deltaLink: string;
    /** Each folder's parent, to notice a move. */
    parents: Record<string, string>;
}

const GRAPH: Service = {
    name: 'Microsoft 365',
    errorCode(body) {
        const { error } = JSON.parse(body);
        return error.code ?? error;
    },
    passingCodes: [],
};
const PREFER = { prefer: 'deltashowremovedasdeleted, deltatraversepermissiongaps, deltashowsharingchanges' };

/** A SharePoint library or OneDrive, through Microsoft Graph's delta feed. */
export function microsoft365Connector(
    settings: GraphSettings,
    { microsoftLogin, microsoftGraph }: Settings['connectorUrls'],
    signal: AbortSignal,
): Connector {
    const http = new SourceHttp(GRAPH, signal);
    const get = bearerClient(http, microsoftGraph, {
        url: `${microsoftLogin}/${encodeURIComponent(settings.tenantId)}/oauth2/v2.0/token`,
        form: async () => ({
            grant_type: 'client_credentials',
            client_id: settings.clientId,
            client_secret: settings.clientSecret,
            scope: `${microsoftGraph}/.default`,
        }),
    });
    const drive = `${microsoftGraph}/v1.0/drives/${encodeURIComponent(settings.driveId)}`;
    const groupsOf = groupsByName(settings.groups);

    async function delta(first: string): Promise<{ items: DriveItem[]; deltaLink: string }> {
        // An item can come twice, and the last wins, except that a change of sharing isn't forgotten.
        const items = new Map<string, DriveItem>();
        for (let url: string | undefined = first; url; ) {
            const page: typeof deltaPageSchema._output = http.json(await get(url, PREFER), deltaPageSchema);
            for (const item of page.value) {
                item['@microsoft.graph.sharedChanged'] ??= items.get(item.id)?.['@microsoft.graph.sharedChanged'];
                items.set(item.id, item);
            }
            const deltaLink = page['@odata.deltaLink'];
            if (deltaLink) return { items: [...items.values()], deltaLink };
            url = page['@odata.nextLink'];
        }
        throw http.garbled();
    }

    async function readersOf(id: string): Promise<string[]> {
        const names: string[] = [];
        for (let url: string | undefined = `${drive}/items/${encodeURIComponent(id)}/permissions`; url; ) {
            const page: typeof permissionPageSchema._output = http.json(await get(url), permissionPageSchema);
            names.push(...page.value.flatMap(readingGroups));
            url = page['@odata.nextLink'];
        }
        return groupsOf(names);
    }

    async function describe(items: DriveItem[], { deltaLink, parents }: Cursor): Promise<Changes> {
        for (const item of items) if (item.folder && !item.deleted) parents[item.id] = parentOf(item);
        const documents = await withReaders(items.filter(isLiveDocument).map(asDocument), readersOf);
        return { documents, cursor: JSON.stringify({ deltaLink, parents }) };
    }

    /** Nothing if the feed can't tell: it has lapsed, or a folder changed in a way that isn't reported for its contents. */
    async function since({ deltaLink: link, parents }: Cursor): Promise<Changes | undefined> {
        const changed = await delta(link).catch((error) => {
            if (!(error instanceof SourceError && error.status === 410)) throw error;
        });
        const affectsContents = (item: DriveItem): boolean =>
            item.id in parents &&
            Boolean(item.deleted || item['@microsoft.graph.sharedChanged'] || parents[item.id] !== parentOf(item));
        if (!changed || changed.items.some(affectsContents)) return undefined;
        const { items, deltaLink } = changed;
        const removedKeys = items.filter((item) => !isLiveDocument(item)).map(({ id }) => id);
        return { ...(await describe(items, { deltaLink, parents })), removedKeys };
    }

    async function download(id: string): Promise<Reply> {
        const reply = await get(`${drive}/items/${encodeURIComponent(id)}/content`);
        const location = reply.headers.get('location');
        // The address carries its own authorisation, and is on another host.
        return reply.status === 302 && location ? http.send(location) : reply;
    }

    return {
        async changes(cursor) {
            const changes = cursor && (await since(JSON.parse(cursor)));
            if (changes) return changes;
            const { items, deltaLink } = await delta(`${drive}/root/delta`);
            return describe(items, { deltaLink, parents: {} });
        },
        read: ({ key }) => http.content(download(key)),
    };
}

function parentOf(item: DriveItem): string {
    return item.parentReference?.id ?? '';
}

function isLiveDocument({ file, deleted, name }: DriveItem): boolean {
    return Boolean(file && !deleted && isDocument(name ?? ''));
}

/** SharePoint's delta feed leaves out `cTag`. */
function asDocument(item: DriveItem): Omit<SourceDocument, 'groupIds'> {
    return {
        key: item.id,
        title: item.name ?? '',
        version: item.file?.hashes?.quickXorHash ?? item.cTag ?? `${item.eTag} ${item.lastModifiedDateTime}`,
        modifiedAt: new Date(item.lastModifiedDateTime ?? 0),
        sizeBytes: item.size ?? 0,
    };
}
