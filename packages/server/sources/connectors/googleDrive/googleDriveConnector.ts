import type { z } from 'zod';
import { bearerClient } from '@/connectors/bearerClient';
import { type Changes, type Connector, type SourceDocument, SourceError } from '@/connectors/connector';
import { type DriveFile, EXPORTS, FOLDER, PAGES, readingGroup } from '@/connectors/googleDrive/driveShapes';
import { type DriveSettings, grantForm } from '@/connectors/googleDrive/serviceAccount';
import { groupsByName } from '@/connectors/groupMaps';
import { isDocument } from '@/connectors/isDocument';
import { type Service, SourceHttp } from '@/connectors/sourceHttp';
import { withReaders } from '@/connectors/withReaders';
import type { Settings } from '@/settings';

type Query = Record<string, string>;

interface Cursor {
    pageToken: string;
    /** A removal doesn't say whether it was a folder's. */
    folderIds: string[];
}

const DRIVE: Service = {
    name: 'Google Drive',
    errorCode(body) {
        const { error } = JSON.parse(body);
        return error.errors?.[0]?.reason ?? error.status ?? error;
    },
    passingCodes: ['userRateLimitExceeded', 'rateLimitExceeded'],
};

/** One shared drive, or all that one user can see. */
export function googleDriveConnector(
    settings: DriveSettings,
    { googleOauth, googleApi }: Settings['connectorUrls'],
    signal: AbortSignal,
): Connector {
    const http = new SourceHttp(DRIVE, signal);
    const tokenUrl = `${googleOauth}/token`;
    const get = bearerClient(http, googleApi, { url: tokenUrl, form: () => grantForm(settings, tokenUrl) });
    const urlOf = (path: string, query: Query): string => `${googleApi}/drive/v3/${path}?${new URLSearchParams(query)}`;
    const filePath = (id: string): string => `files/${encodeURIComponent(id)}`;
    const inDrive: Query = settings.driveId ? { driveId: settings.driveId } : {};
    const listing: Query = { ...inDrive, includeItemsFromAllDrives: 'true', pageSize: '1000' };
    const groupsOf = groupsByName(settings.groups);

    async function pages<Page extends { nextPageToken?: string }>(
        path: string,
        { fields, schema }: { fields: string; schema: z.ZodType<Page> },
        query: Query,
    ): Promise<Page[]> {
        const all: Page[] = [];
        for (let next: Query | undefined = {}; next; ) {
            const page: Page = http.json(
                await get(urlOf(path, { ...query, ...next, fields, supportsAllDrives: 'true' })),
                schema,
            );
            all.push(page);
            next = page.nextPageToken ? { pageToken: page.nextPageToken } : undefined;
        }
        return all;
    }

    function describe(files: DriveFile[]): Promise<SourceDocument[]> {
        return withReaders(files.flatMap(asDocument), async (id) => {
            const all = await pages(`${filePath(id)}/permissions`, PAGES.permissions, { pageSize: '100' });
            return groupsOf(all.flatMap(({ permissions }) => permissions.flatMap(readingGroup)));
        });
    }

    async function everything(): Promise<Changes> {
        // Taken first, so that a change made during the listing comes up next time.
        const [start] = await pages('changes/startPageToken', PAGES.start, inDrive);
        const corpora = settings.driveId ? 'drive' : 'user';
        const all = await pages('files', PAGES.files, { ...listing, corpora, q: 'trashed=false' });
        if (all.some((page) => page.incompleteSearch)) {
            throw new SourceError('Google Drive listed only some of the files. Connect one shared drive at a time.');
        }
        const files = all.flatMap((page) => page.files);
        const folderIds = files.filter(({ mimeType }) => mimeType === FOLDER).map(({ id }) => id);
        return {
            documents: await describe(files),
            cursor: JSON.stringify({ pageToken: start?.startPageToken, folderIds }),
        };
    }

    /** Nothing if the feed can't tell: a change to a folder or the drive may not be reported for what is in it. */
    async function since({ pageToken, folderIds }: Cursor): Promise<Changes | undefined> {
        const all = await pages('changes', PAGES.changes, { ...listing, pageToken }).catch((error) => {
            if (error instanceof SourceError && [400, 404, 410].includes(error.status ?? 0)) return [];
            throw error;
        });
        const next = all.at(-1)?.newStartPageToken;
        const folders = new Set(folderIds);
        const latest = new Map<string, DriveFile | undefined>();
        for (const { changeType, fileId, removed, file } of all.flatMap((page) => page.changes)) {
            if (changeType !== 'file' || !fileId || folders.has(fileId) || file?.mimeType === FOLDER) return undefined;
            latest.set(fileId, removed ? undefined : file);
        }
        if (!next) return undefined;
        const documents = await describe([...latest.values()].filter((file) => file !== undefined));
        for (const { key } of documents) latest.delete(key);
        return { documents, removedKeys: [...latest.keys()], cursor: JSON.stringify({ pageToken: next, folderIds }) };
    }

    return {
        changes: async (cursor) => (cursor && (await since(JSON.parse(cursor)))) || everything(),
        read({ key, fileName }) {
            const format = EXPORTS.find((candidate) => candidate.fileName === fileName);
            const url = format
                ? urlOf(`${filePath(key)}/export`, { mimeType: format.to })
                : urlOf(filePath(key), { alt: 'media', supportsAllDrives: 'true' });
            return http.content(get(url));
        },
    };
}

function asDocument({
    id,
    name,
    mimeType,
    modifiedTime,
    size,
    md5Checksum,
    trashed,
}: DriveFile): Omit<SourceDocument, 'groupIds'>[] {
    const fileName = EXPORTS.find(({ from }) => from === mimeType)?.fileName;
    const isUpload = !mimeType.startsWith('application/vnd.google-apps.');
    if (trashed || !(fileName || (isUpload && isDocument(name)))) return [];
    const version = md5Checksum ?? modifiedTime;
    return [
        { key: id, title: name, fileName, version, modifiedAt: new Date(modifiedTime), sizeBytes: fileName ? 0 : size },
    ];
}
