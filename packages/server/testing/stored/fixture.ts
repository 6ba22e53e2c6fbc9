import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { TOOLS_DIR } from '../../../../scripts/lib/testTools.mjs';
import type { ApiClient, Json } from '../apiClient';

/** It guards only made-up data. */
export const FIXTURE_KEY = Buffer.alloc(32, 'stored-data').toString('base64');
export const FIXTURE_USER = 'stored@demo.example';

export const fixturePath = (name: string): string => fileURLToPath(new URL(name, import.meta.url));
export const postgresProgram = (name: string): string => join(TOOLS_DIR, 'bin', name);

/** The answer to each call that shows the user's stored data, by path. */
export async function readEverything(user: ApiClient): Promise<Record<string, Json>> {
    const answers: Record<string, Json> = {};
    async function read(path: string): Promise<Json> {
        answers[path] = await user.json('GET', path);
        return answers[path];
    }
    for (const path of [
        '/policies',
        '/access',
        '/assistants',
        '/api-keys',
        '/alert-rules',
        '/alerts',
        '/conversations?q=7946',
    ])
        await read(path);
    answers['/audit'] = { items: await user.items('/audit') };
    for (const { id } of (await read('/conversations')).items) {
        for (const message of (await read(`/conversations/${id}/messages`)).items) {
            await read(`/messages/${message.id}/originals`);
            if (message.role === 'assistant') await read(`/messages/${message.id}/model-view`);
            for (const source of message.sources.slice(0, 1)) await read(`/sources/${source.id}`);
        }
    }
    return answers;
}
