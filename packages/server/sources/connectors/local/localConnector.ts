import { constants } from 'node:fs';
import { lstat, open, readdir, realpath } from 'node:fs/promises';
import { join } from 'node:path';
import { type Connector, DocumentError, type GroupMap, type SourceDocument, SourceError } from '@/connectors/connector';
import { groupsByFolder, isNested } from '@/connectors/groupMaps';
import { isDocument } from '@/connectors/isDocument';
import { localRoot, requireSubfolders } from '@/connectors/local/localRoot';
import { readUpToLimit } from '@/connectors/readUpToLimit';

/** A folder on the gateway's machine. No link is followed: even one that stays inside could cross between groups. */
export function localConnector(
    settings: { path: string; folders: GroupMap },
    roots: readonly string[],
    signal: AbortSignal,
): Connector {
    const groupsOf = groupsByFolder(settings.folders);
    let root = '';

    async function* walk(folder: string): AsyncGenerator<SourceDocument> {
        const entries = await readdir(join(root, folder), { withFileTypes: true }).catch(({ code }) => {
            // A subfolder that was closed to the gateway, or has just gone, has nothing to search.
            if (folder && ['EACCES', 'EPERM', 'ENOENT'].includes(code)) return [];
            throw new SourceError(`The folder can't be read (${code})`);
        });
        for (const entry of entries) {
            signal.throwIfAborted();
            const key = folder + entry.name;
            if (entry.isDirectory() && !entry.name.startsWith('.')) yield* walk(`${key}/`);
            if (!entry.isFile() || !isDocument(entry.name)) continue;
            const stats = await lstat(join(root, key)).catch(() => undefined);
            if (!stats) continue;
            const version = `${stats.size} ${stats.mtimeMs} ${stats.ctimeMs}`;
            yield {
                key,
                title: entry.name,
                version,
                modifiedAt: stats.mtime,
                sizeBytes: stats.size,
                groupIds: groupsOf(key),
            };
        }
    }

    return {
        async changes() {
            root = await localRoot(settings.path, roots);
            await requireSubfolders(
                root,
                Object.keys(settings.folders).filter((name) => isNested(name, settings.folders)),
            );
            const documents: SourceDocument[] = [];
            for await (const document of walk('')) documents.push(document);
            return { documents };
        },

        async read({ key }) {
            const path = join(root, key);
            const file = await open(path, constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK).catch(
                ({ code }) => {
                    throw new DocumentError(`The file can't be opened (${code})`);
                },
            );
            try {
                // Checked after opening, in case a folder on the way has become a link since it was listed.
                const [opened, real, named] = await Promise.all([file.stat(), realpath(path), lstat(path)]);
                if (!opened.isFile() || real !== path || opened.ino !== named.ino || opened.dev !== named.dev) {
                    throw new DocumentError("The file is reached through a link, and links aren't followed");
                }
                return await readUpToLimit(file.createReadStream({ autoClose: false }));
            } finally {
                await file.close();
            }
        },
    };
}
