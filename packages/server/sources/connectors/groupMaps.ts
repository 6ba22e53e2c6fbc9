import type { GroupMap } from '@/connectors/connector';

/** "/Sales/", "./Sales" and "Sales" are one folder. The top is "". */
export function folderName(spelling: string): string {
    return spelling
        .normalize()
        .split(/[/\\]/)
        .filter((part) => part !== '' && part !== '.')
        .join('/');
}

/** A folder as the start of the paths inside it. */
export function prefixOf(spelling: string): string {
    return `${folderName(spelling)}/`.replace(/^\/$/, '');
}

/** Whether one mapped folder lies inside another. */
export function isNested(spelling: string, map: GroupMap): boolean {
    const prefix = prefixOf(spelling);
    return Object.keys(map).some((other) => prefixOf(other) !== prefix && prefix.startsWith(prefixOf(other)));
}

/** The groups of the deepest mapped folder that holds a path. */
export function groupsByFolder(map: GroupMap): (path: string) => string[] {
    const folders = Object.entries(map)
        .map(([spelling, groupIds]) => ({ prefix: prefixOf(spelling), groupIds }))
        .sort((a, b) => b.prefix.length - a.prefix.length);
    return (path) => folders.find(({ prefix }) => path.normalize().startsWith(prefix))?.groupIds ?? [];
}

/** Our groups for a source's group ids or addresses, in whatever case they are written. */
export function groupsByName(map: GroupMap): (names: readonly string[]) => string[] {
    const entries = Object.entries(map).map(([name, groupIds]) => ({ name: name.trim().toLowerCase(), groupIds }));
    return (names) => {
        const granted = new Set(names.map((name) => name.toLowerCase()));
        return entries.flatMap(({ name, groupIds }) => (granted.has(name) ? groupIds : []));
    };
}
