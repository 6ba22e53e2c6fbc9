import { join } from 'node:path';
import type { ConnectionCreate } from '@gateway/contract';
import type { Connector, GroupMap } from '@/connectors/connector';
import { googleDriveConnector } from '@/connectors/googleDrive/googleDriveConnector';
import { serviceAccountKey } from '@/connectors/googleDrive/serviceAccount';
import { groupsByFolder, groupsByName, prefixOf } from '@/connectors/groupMaps';
import { localConnector } from '@/connectors/local/localConnector';
import { localRoot, requireSubfolders } from '@/connectors/local/localRoot';
import { microsoft365Connector } from '@/connectors/microsoft365/microsoft365Connector';
import { s3Connector } from '@/connectors/s3/s3Connector';
import { INSTALL_ROOT } from '@/paths';
import type { Settings } from '@/settings';

export const SAMPLE_FOLDER = join(INSTALL_ROOT, 'packages/server/demo-documents');

export function openConnector({ type, settings }: ConnectionCreate, gateway: Settings, signal: AbortSignal): Connector {
    switch (type) {
        case 'local':
            return localConnector(settings, rootsOf(gateway), signal);
        case 'office_suite_a':
            return microsoft365Connector(settings, gateway.connectorUrls, signal);
        case 'office_suite_b':
            return googleDriveConnector(settings, gateway.connectorUrls, signal);
        case 'cloud_storage':
            return s3Connector(settings, signal);
    }
}

export function groupMapOf({ settings }: ConnectionCreate): GroupMap {
    return 'folders' in settings ? settings.folders : 'prefixes' in settings ? settings.prefixes : settings.groups;
}

/** The groups to which some document may be open under the first mapping, and closed under the second. */
export function groupsNarrowed(before: ConnectionCreate, after: ConnectionCreate): string[] {
    const readersUnder = (connection: ConnectionCreate): ((name: string) => string[]) => {
        const map = groupMapOf(connection);
        const [byName, byFolder] = [groupsByName(map), groupsByFolder(map)];
        return (name) => ('groups' in connection.settings ? byName([name.trim()]) : byFolder(prefixOf(name)));
    };
    const [was, is] = [readersUnder(before), readersUnder(after)];
    const names = Object.keys({ ...groupMapOf(before), ...groupMapOf(after) });
    return [...new Set(names.flatMap((name) => was(name).filter((id) => !is(name).includes(id))))];
}

/** Throws a `SourceError` for the mistakes that show without calling the source. */
export async function checkSettings({ type, settings }: ConnectionCreate, gateway: Settings): Promise<void> {
    if (type === 'office_suite_b') serviceAccountKey(settings.privateKey);
    if (type === 'local')
        await requireSubfolders(await localRoot(settings.path, rootsOf(gateway)), Object.keys(settings.folders));
}

function rootsOf({ localRoots, organisation }: Settings): string[] {
    return organisation ? localRoots : [...localRoots, SAMPLE_FOLDER];
}
