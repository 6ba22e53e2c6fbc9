import { lstat, realpath } from 'node:fs/promises';
import { isAbsolute, join, relative, sep } from 'node:path';
import { SourceError } from '@/connectors/connector';
import { folderName } from '@/connectors/groupMaps';

/** The real path of a connection's folder, which must lie under one of the roots once links are resolved. */
export async function localRoot(path: string, roots: readonly string[]): Promise<string> {
    const resolve = (folder: string): Promise<string | undefined> => realpath(folder).catch(() => undefined);
    const real = isAbsolute(path) ? await resolve(path) : undefined;
    const allowed = await Promise.all(roots.map(resolve));
    // One message for both causes, so that it can't be used to explore the server.
    if (!real || !allowed.some((root) => root && isInside(root, real)) || !(await isFolder(real))) {
        throw new SourceError("The path isn't an existing folder under GATEWAY_LOCAL_ROOTS");
    }
    return real;
}

/** A misspelt or renamed subfolder would leave its documents to the groups of the folder above. */
export async function requireSubfolders(root: string, spellings: readonly string[]): Promise<void> {
    for (const spelling of spellings) {
        const name = folderName(spelling);
        const path = join(root, name);
        if (
            name.split('/').includes('..') ||
            (await realpath(path).catch(() => '')) !== path ||
            !(await isFolder(path))
        ) {
            throw new SourceError(`There is no subfolder "${spelling}". Links aren't followed.`);
        }
    }
}

function isInside(root: string, path: string): boolean {
    const way = relative(root, path);
    return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

async function isFolder(path: string): Promise<boolean> {
    return (await lstat(path).catch(() => undefined))?.isDirectory() ?? false;
}
