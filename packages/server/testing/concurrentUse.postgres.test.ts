import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ACTIONS } from '@gateway/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiClient, readTurn } from './apiClient';
import { createTestDatabase } from './testDatabase';
import { startTestGateway, type TestGateway } from './testGateway';

const STEPS = Number(process.env.TEST_STEPS ?? 500);
const AT_ONCE = 16;

let gateways: TestGateway[];

beforeAll(async () => {
    const DATABASE_URL = await createTestDatabase(process.env.TEST_DATABASE_URL);
    const environment = { DATABASE_URL, GATEWAY_MASTER_KEY: randomBytes(32).toString('base64') };
    const first = await startTestGateway(environment);
    gateways = [first, await startTestGateway({ ...environment, GATEWAY_LOCAL_ROOTS: first.folder })];
});
afterAll(() => Promise.all(gateways.map((gateway) => gateway.stop())));

test('whatever people do at once to the same things, on two instances, is served or refused but never fails', async () => {
    const [{ groups, provider, folder, admin: owner }] = gateways;
    const member = await gateways[0].signIn('member', ['Sales'], 'member@demo.example');
    mkdirSync(join(folder, 'source/all'), { recursive: true });
    writeFileSync(join(folder, 'source/all/leave.txt'), 'Leave is approved by secret0@clinic.example');
    provider.script = () => ({ chunkChars: 40, pauseMs: 2 });

    // Only the newest few of each kind are used, so that steps collide.
    const made = { conversations: [], files: [], assistants: [], connections: [], 'alert-rules': [], models: [] };
    const prompts = [];
    const pending = [];
    const replies = [];
    const failures = [];
    const completed = [];

    function stepsFor(url: string, n: number) {
        const [user, admin] = [member, owner].map(({ token }) => new ApiClient(url, token));
        const one = (ids) => ids.at(-1 - (n % 2)) ?? crypto.randomUUID();
        const someGroups = Object.values(groups).filter((id, at) => id === groups.Sales || (n >> at) % 2);
        const create = async (client, kind, body) => {
            const answer = await client.attempt('POST', `/${kind}`, body);
            if (answer.status < 300) made[kind].push(answer.body.id);
            return answer;
        };
        async function remove(client, kind) {
            const id = one(made[kind]);
            const answer = await client.attempt('DELETE', `/${kind}/${id}`);
            if (answer.status !== 409) made[kind] = made[kind].filter((other) => other !== id);
            return answer;
        }
        async function stream(path, body) {
            const response = await user.send('POST', path, body);
            if (!response.headers.get('content-type')?.includes('event-stream')) return response;
            const { last } = await readTurn(response, (event, { last }) => {
                if (event === 'stage') replies.push(last.stage.replyId);
                if (event === 'findings')
                    (last.findings.needsConfirmation ? pending : prompts).push(last.findings.messageId);
            });
            if (last.done?.status === 'complete') completed.push(last.done.replyId);
            return { status: last.error?.code === 'internal' ? 500 : 200 };
        }
        const chat = (fields) =>
            stream('/chat', {
                conversationId: one(made.conversations),
                text: `Ask secret${n}@clinic.example about leave${n % 3 ? '; she was diagnosed with asthma' : ''}`,
                modelId: 'recorded',
                ...fields,
            });
        const assistant = { name: 'Desk', fileIds: n % 3 ? made.files.slice(-2) : [] };
        const file = new FormData();
        file.set('file', new Blob([`Leave for secret${n}@clinic.example`]), 'leave.txt');
        const settings = { path: join(folder, 'source'), folders: { all: someGroups } };
        const model = { provider: 'x', displayName: 'x', protocol: 'openai', upstreamModel: 'x' };
        const rule = { category: 'PII', threshold: 1, windowMinutes: 5, recipientIds: [owner.userId] };
        return {
            open: () => create(user, 'conversations', {}),
            chat: () => chat({}),
            attach: () => chat({ fileIds: [one(made.files)] }),
            search: () => chat({ useCompanyData: true }),
            ask: () => chat({ assistantId: one(made.assistants) }),
            other: () => chat({ modelId: one(made.models) }),
            confirm: () => stream('/chat/confirm', { messageId: one(pending), decision: n % 3 ? 'send' : 'edit' }),
            retry: () => stream('/chat/retry', { messageId: one(prompts) }),
            stop: () => user.attempt('DELETE', `/chat/${one(replies)}`),
            read: () => user.attempt('GET', `/conversations/${one(made.conversations)}/messages`),
            rename: () =>
                user.attempt('PATCH', `/conversations/${one(made.conversations)}`, { title: 'A', modelId: 'recorded' }),
            close: () => remove(user, 'conversations'),
            upload: () => create(user, 'files', file),
            discard: () => remove(user, 'files'),
            addAssistant: () => create(user, 'assistants', assistant),
            editAssistant: () => user.attempt('PUT', `/assistants/${one(made.assistants)}`, assistant),
            removeAssistant: () => remove(user, 'assistants'),
            connect: () => create(admin, 'connections', { type: 'local', name: `Folder ${n}`, settings }),
            sync: () => admin.attempt('POST', `/connections/${one(made.connections)}/sync`),
            remap: () =>
                admin.attempt('PUT', `/connections/${one(made.connections)}/settings`, {
                    type: 'local',
                    name: 'Folder',
                    settings,
                }),
            disconnect: () => remove(admin, 'connections'),
            addModel: () =>
                create(admin, 'models', {
                    ...model,
                    id: `m${n}`,
                    baseUrl: `${provider.url}/v1`,
                    allowedGroupIds: someGroups,
                }),
            removeModel: () => remove(admin, 'models'),
            grant: () =>
                admin.attempt('PUT', '/access', {
                    models: Object.fromEntries(
                        [one(made.models), 'recorded'].sort(() => (n % 2) - 0.5).map((id) => [id, someGroups]),
                    ),
                    connections: { [one(made.connections)]: someGroups },
                }),
            policy: () =>
                admin.attempt('PUT', '/policies', {
                    policies: [
                        { category: 'PII', action: n % 4 ? 'mask' : 'redact' },
                        { category: 'PHI', action: ACTIONS[n % 10] ?? 'warn' },
                    ],
                }),
            addRule: () => create(admin, 'alert-rules', rule),
            removeRule: () => remove(admin, 'alert-rules'),
            signIn: () =>
                user.attempt('POST', '/auth/stand-in', {
                    role: 'member',
                    email: 'member@demo.example',
                    groups: ['Sales', `G${n % 5}`],
                }),
        };
    }

    const names = Object.keys(stepsFor('', 0));
    const step = fc.tuple(fc.constantFrom(...names), fc.nat(1), fc.nat(999));
    const steps = fc.sample(fc.noBias(step), { seed: Number(process.env.TEST_SEED ?? 7), numRuns: STEPS }).values();
    await Promise.all(
        Array.from({ length: AT_ONCE }, async () => {
            for (const [name, at, n] of steps) {
                const { status } = await stepsFor(gateways[at].url, n)[name]();
                if (status === 500) failures.push(name);
                globalThis.T ??= {};
                T[name] ??= {};
            }
        }),
    );

    const errors = gateways.flatMap(({ logLines }) => logLines.filter((line) => JSON.parse(line).level >= 50));
    expect({ failures, errors }).toEqual({ failures: [], errors: [] });
    expect(completed.length).toBeGreaterThan(0);
    expect(provider.received).not.toMatch(/secret\d/);
}, 600_000);
