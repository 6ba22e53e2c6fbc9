import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiClient, Json, Turn } from './apiClient';
import type { DemoDriver } from './demoDriver';

export function writeFiles(folder: string, contents: Record<string, string | Uint8Array>): void {
    for (const [path, content] of Object.entries(contents)) {
        mkdirSync(dirname(join(folder, path)), { recursive: true });
        writeFileSync(join(folder, path), content);
    }
}

export async function connectionSettled(admin: ApiClient, id: string): Promise<Json> {
    for (; ; await sleep(100)) {
        const connection = (await admin.items('/connections')).find((item) => item.id === id);
        if (!['connecting', 'syncing'].includes(connection.status)) return connection;
    }
}

/** Adds a connection, grants it to every group, and waits for its first sync. */
export async function connectionAdd({ admin, groups }: DemoDriver, type: string, settings: Json): Promise<Json> {
    const { id } = await admin.json('POST', '/connections', { type, name: 'Share', settings });
    await admin.json('PUT', '/access', { connections: { [id]: Object.values(groups) } });
    return connectionSettled(admin, id);
}

export function citedTitles(turn: Turn): string[] {
    return turn.last.sources?.sources.map(({ title }: Json) => title) ?? [];
}
