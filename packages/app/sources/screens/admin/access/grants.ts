import type { Access, AccessUpdate } from '@gateway/contract';

export type Kind = keyof Access;

/** One cell of a matrix that was ticked or cleared. */
export interface Tick {
    kind: Kind;
    id: string;
    groupId: string;
    isGranted: boolean;
}

type Grantable = { id: string; allowedGroupIds: string[] };

/** A second tap on a cell takes back the first. */
export function withTick(ticks: Tick[], tick: Tick): Tick[] {
    const others = ticks.filter(
        ({ kind, id, groupId }) => kind !== tick.kind || id !== tick.id || groupId !== tick.groupId,
    );
    return others.length < ticks.length ? others : [...ticks, tick];
}

export function groupsAfter(ticks: Tick[], kind: Kind, { id, allowedGroupIds }: Grantable): string[] {
    const groupIds = new Set(allowedGroupIds);
    for (const tick of ticks) {
        if (tick.kind === kind && tick.id === id) groupIds[tick.isGranted ? 'add' : 'delete'](tick.groupId);
    }
    return [...groupIds];
}

/** Names only the rows that were touched, and in those keeps the cells that weren't as `latest` has them. */
export function updateOf(ticks: Tick[], latest: Record<Kind, Grantable[]>): AccessUpdate {
    const touched = (kind: Kind): Record<string, string[]> =>
        Object.fromEntries(
            latest[kind]
                .filter(({ id }) => ticks.some((tick) => tick.kind === kind && tick.id === id))
                .map((row) => [row.id, groupsAfter(ticks, kind, row)]),
        );
    return { models: touched('models'), connections: touched('connections') };
}
