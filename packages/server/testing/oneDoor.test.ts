import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ACTIONS, CATEGORIES } from '@gateway/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ApiClient, readTurn } from './apiClient';
import { startTestGateway, type TestGateway } from './testGateway';

/** Where a value can be planted. Each gets its own values, so that a leak names its path. */
const PATHS = [
    'prompt',
    'history',
    'reply',
    'fileName',
    'fileText',
    'instructions',
    'assistantFile',
    'passageTitle',
    'passageText',
    'system',
    'apiHistory',
    'apiPrompt',
    'toolDescription',
    'toolSchema',
    'toolArguments',
    'toolResult',
    'stop',
];
/** The user is asked about these, and confirms. */
const ASKED = new Set(['prompt', 'fileName', 'fileText', 'apiPrompt', 'toolResult']);

function cardNumber(serial: number) {
    const digits = `453201511283${String(serial).padStart(3, '0')}`;
    const sum = [...digits].reduce(
        (total, digit, at) => total + (at % 2 ? +digit : ((+digit * 2) % 10) + Math.floor(+digit / 5)),
        0,
    );
    return digits + ((10 - (sum % 10)) % 10);
}

const planted = Object.fromEntries(
    PATHS.map((path, at) => [
        path,
        {
            PII: `w${at}xq@clinic.example`,
            PHI: String(48_291_300 + at),
            PCI: cardNumber(at),
            SECRET: `the merger ${100 + at}`,
            IP: `the tender ${100 + at}`,
        },
    ]),
);
const terms = { SECRET: PATHS.map((path) => planted[path].SECRET), IP: PATHS.map((path) => planted[path].IP) };

function textFor(path: string, without: string[] = []) {
    const phrases = Object.entries(planted[path]).filter(([category]) => !without.includes(category));
    return `Hotel allowance for ${phrases.map(([category, value]) => (category === 'PHI' ? `MRN ${value}` : value)).join(' and ')} today`;
}

let gateway: TestGateway;
let user: ApiClient;
let api: ApiClient;
let assistantId: string;

beforeAll(async () => {
    gateway = await startTestGateway();
    user = await gateway.signIn();
    api = new ApiClient(gateway.url, (await user.json('POST', '/api-keys', { name: 'script' })).key);
    const path = join(gateway.folder, 'share');
    mkdirSync(join(path, 'sales'), { recursive: true });
    writeFileSync(join(path, 'sales', `${textFor('passageTitle')}.txt`), textFor('passageText'));
    const settings = { path, folders: { sales: [gateway.groups.Sales] } };
    const { id } = await gateway.admin.json('POST', '/connections', { type: 'local', name: 'Share', settings });
    await gateway.admin.json('PUT', '/access', { connections: { [id]: [gateway.groups.Sales] } });
    const isSynced = async () =>
        (await gateway.admin.items('/connections')).some((item) => item.id === id && item.docCount === 1);
    await vi.waitUntil(isSynced, { timeout: 60_000, interval: 200 });
    const file = await user.upload('rules.txt', textFor('assistantFile'));
    const fields = { name: 'Travel', instructions: textFor('instructions'), fileIds: [file.id], connectionIds: [id] };
    assistantId = (await user.json('POST', '/assistants', fields)).id;
});
afterAll(() => gateway.stop());

async function sendEverywhere(actions) {
    await gateway.setPolicy(Object.fromEntries(CATEGORIES.map((category) => [category, 'allow'])));
    gateway.provider.script = () => ({ text: textFor('reply') });
    const { conversationId } = await user.chat(textFor('history'));
    await gateway.setPolicy(actions, terms);
    gateway.provider.reset();

    const blocked = CATEGORIES.filter((category) => actions[category] === 'block');
    if (blocked.length > 0) expect((await user.chat(textFor('prompt'), { conversationId })).last.blocked).toBeDefined();
    const file = await user.upload(`${textFor('fileName', blocked)}.txt`, textFor('fileText', blocked));
    const { last } = await user.chat(textFor('prompt', blocked), { conversationId, assistantId, fileIds: [file.id] });
    if (last.findings.needsConfirmation)
        await readTurn(
            await user.send('POST', '/chat/confirm', { messageId: last.findings.messageId, decision: 'send' }),
        );

    const escaped = (text: string) =>
        JSON.stringify({ note: text }).replace(/[g4]/g, (char) => `\\u00${char.charCodeAt(0).toString(16)}`);
    const request = {
        model: 'recorded',
        stop: textFor('stop'),
        tools: [
            {
                type: 'function',
                function: {
                    name: 'find',
                    description: textFor('toolDescription'),
                    parameters: { title: textFor('toolSchema') },
                },
            },
        ],
        messages: [
            { role: 'system', content: textFor('system') },
            { role: 'user', content: textFor('apiHistory') },
            {
                role: 'assistant',
                tool_calls: [
                    {
                        id: planted.system.PII,
                        function: { name: 'find', arguments: escaped(textFor('toolArguments')) },
                    },
                ],
            },
            { role: 'tool', tool_call_id: planted.system.PII, content: escaped(textFor('toolResult', blocked)) },
            { role: 'user', name: planted.system.PII, content: textFor('apiPrompt', blocked) },
        ],
    };
    await (
        await api.send('POST', '/v1/chat/completions', request, { headers: { 'x-confirm-warnings': 'true' } })
    ).text();
}

test('a model gets exactly the planted values that the policy lets through, by every path', async () => {
    const policies = fc.record(
        Object.fromEntries(CATEGORIES.map((category) => [category, fc.constantFrom(...ACTIONS)])),
    );
    const property = fc.asyncProperty(policies, async (actions) => {
        await sendEverywhere(actions);
        const received = gateway.provider.received.replace(/\\\\u00(\w\w)/g, (_, hex) =>
            String.fromCharCode(Number.parseInt(hex, 16)),
        );
        for (const path of PATHS) {
            const seen = CATEGORIES.filter((category) => received.includes(planted[path][category]));
            const allowed = CATEGORIES.filter(
                (category) => actions[category] === 'allow' || (actions[category] === 'warn' && ASKED.has(path)),
            );
            expect(seen, path).toEqual(allowed);
        }
    });
    await fc.assert(property, { seed: 31, numRuns: 25, endOnFailure: true });
}, 180_000);

test('none of them is in the database or the log', async () => {
    const { db } = gateway.services;
    const tables = await db.execute(
        sql`select schemaname, tablename from pg_tables where schemaname in ('public', 'pgboss')`,
    );
    let stored = gateway.logLines.join();
    for (const { schemaname, tablename } of tables.rows) {
        const { rows } = await db.execute(
            sql`select t::text as line from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} t`,
        );
        stored += rows.map(({ line }) => line).join();
    }
    expect(stored).toContain('[EMAIL_1]');
    const values = Object.values(planted).flatMap(Object.values);
    expect(
        values.filter((value) => stored.includes(value) || stored.includes(Buffer.from(value).toString('hex'))),
    ).toEqual([]);
});
