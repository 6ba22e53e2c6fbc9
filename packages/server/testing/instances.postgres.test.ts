import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startPostgres } from '../../../scripts/lib/postgresServer.mjs';
import { ApiClient, readTurn } from './apiClient';
import { DemoDriver } from './demoDriver';
import { type GatewayProcess, spawnGateway } from './gatewayProcess';
import { commandLineOf, processTree } from './processTree';
import { RecordingProvider } from './recordingProvider';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let provider: RecordingProvider;
let demo: DemoDriver;
let environment: Record<string, string>;
const instances: GatewayProcess[] = [];
const everStarted: GatewayProcess[] = [];

async function start(at: number) {
    instances[at] = await spawnGateway(environment);
    everStarted.push(instances[at]);
}
const via = (at: number, user: ApiClient) => new ApiClient(instances[at].url, user.token, user.userId);

beforeAll(async () => {
    [postgres, provider] = await Promise.all([startPostgres(['fsync=off']), RecordingProvider.start()]);
    environment = { DATABASE_URL: postgres.url, GATEWAY_MASTER_KEY: randomBytes(32).toString('base64') };
    await Promise.all([start(0), start(1)]);
    demo = await new DemoDriver(instances[0].url, provider).connect();
});
afterAll(async () => {
    await Promise.all(everStarted.map((instance) => instance.end('SIGKILL')));
    provider.stop();
    postgres.stop();
});
beforeEach(async () => {
    provider.reset();
    await demo.setPolicy();
});

test('a policy change, a confirmation, a stop and a history cross instances', async () => {
    const user = await demo.signIn();
    const { conversationId } = await via(1, user).chat('Write to ivo@clinic.example');
    await demo.setPolicy({ PII: 'warn' });
    const { last } = await via(1, user).chat('And to una@clinic.example', { conversationId });
    expect(last.done.status).toBe('pending');

    provider.script = () => ({ text: 'Dear [EMAIL_1] ', ending: 'hang', chunkChars: 99 });
    const confirmed = await user.send('POST', '/chat/confirm', {
        messageId: last.findings.messageId,
        decision: 'send',
    });
    const turn = await readTurn(
        confirmed,
        (event, { last }) => event === 'token' && via(1, user).json('DELETE', `/chat/${last.stage.replyId}`),
    );
    expect([turn.reply, turn.last.done.status]).toEqual(['Dear ivo@clinic.example ', 'stopped']);

    await demo.setPolicy();
    provider.reset();
    for (const at of [1, 0, 1])
        await via(at, user).chat(`Then n${provider.calls.length}@clinic.example`, { conversationId });
    const prompts = provider.calls[2].body.messages.filter(({ role }) => role === 'user').map(({ content }) => content);
    expect(prompts).toEqual([
        'Write to [EMAIL_1]',
        'And to [EMAIL_2]',
        'Then [EMAIL_3]',
        'Then [EMAIL_4]',
        'Then [EMAIL_5]',
    ]);
});

test('another key is refused at start, in one line', async () => {
    const wrongKey = spawnGateway({ ...environment, GATEWAY_MASTER_KEY: randomBytes(32).toString('base64') });
    await expect(wrongKey).rejects.toThrow(
        /ready: This database was encrypted with another key; set GATEWAY_MASTER_KEY to that one\n$/,
    );
});

test('SIGTERM lets a stream finish', async () => {
    const user = via(1, await demo.signIn());
    const text = 'word '.repeat(60);
    provider.script = () => ({ text, pauseMs: 10 });
    let exit: Promise<number> | undefined;
    const turn = await user.chat('Go on', {}, (event) => {
        if (event === 'token') exit ??= instances[1].end('SIGTERM');
    });
    expect([turn.reply, turn.last.done.status, await exit]).toEqual([text, 'complete', 0]);
    await start(1);
});

test('under load, no fault leaks a value, loses a reply, skips the audit or leaves a reply streaming', async () => {
    const seed = 41;
    const scripts = fc.sample(
        fc.constantFrom({}, {}, {}, { pauseMs: 5 }, { ending: 'cut' }, { status: 503 }, { ending: 'hang' }),
        { seed, numRuns: 500 },
    );
    provider.script = () => scripts[provider.calls.length % scripts.length];
    const faults = {
        killInstance: () => instances[1].end('SIGKILL').then(() => start(1)),
        restartDatabase: () => postgres.crashAndRestart(),
        killScanner() {
            const workers = processTree(instances[0].child.pid).filter((pid) =>
                commandLineOf(pid).includes('scanWorker'),
            );
            expect(workers).toHaveLength(1);
            process.kill(workers[0], 'SIGKILL');
        },
    };

    const user = await demo.signIn();
    const conversations = await Promise.all(Array.from({ length: 8 }, () => user.newConversation()));
    const completed = new Map<string, string>();
    let isLoading = true;
    let turns = 0;
    const load = conversations.map(async (_, client) => {
        let conversationId = conversations[client];
        while (isLoading) {
            const text = `Turn ${turns} is for secret${turns++}@clinic.example`;
            const gateway = via(turns % 2, user);
            try {
                const response = await gateway.send(
                    'POST',
                    '/chat',
                    { conversationId, text, modelId: 'recorded' },
                    { signal: AbortSignal.timeout(3_000) },
                );
                // A conversation stays taken until a dead instance's lease lapses.
                if (response.status === 409)
                    conversations.push(await gateway.newConversation().then((id) => (conversationId = id)));
                const { last, reply } = await readTurn(response);
                if (last.done?.status === 'complete')
                    completed.set(last.done.replyId, reply === text ? text : `wrongly restored: ${reply}`);
            } catch {
                await sleep(100);
            }
        }
    });
    const [order] = fc.sample(fc.shuffledSubarray(Object.keys(faults), { minLength: 3 }), { seed, numRuns: 1 });
    for (const fault of [...order, undefined]) {
        const before = completed.size;
        await expect.poll(() => completed.size, { timeout: 60_000 }).toBeGreaterThan(before + 10);
        if (fault) await faults[fault]();
    }
    isLoading = false;
    await Promise.all(load);

    async function everything(client: ApiClient, path: string) {
        const items = [];
        for (let cursor = ''; cursor !== null; ) {
            const page = await client.json(
                'GET',
                `${path}limit=200${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
            );
            items.push(...page.items);
            cursor = page.nextCursor;
        }
        return items;
    }
    const stored = async () =>
        (await Promise.all(conversations.map((id) => everything(user, `/conversations/${id}/messages?`)))).flat();
    await expect
        .poll(async () => (await stored()).filter(({ status }) => status === 'streaming'), {
            timeout: 30_000,
            interval: 1_000,
        })
        .toEqual([]);
    const replies = new Map(
        (await stored()).filter(({ status }) => status === 'complete').map(({ id, text }) => [id, text]),
    );
    expect([...completed].filter(([id, text]) => replies.get(id) !== text || text.startsWith('wrongly'))).toEqual([]);

    const audit = await everything(demo.admin, `/audit?userId=${user.userId}&`);
    expect(audit.filter(({ type }) => type === 'prompt' || type === 'retry').length).toBeGreaterThanOrEqual(
        provider.calls.length,
    );
    expect(provider.received + everStarted.map((instance) => instance.output()).join()).not.toMatch(/secret\d|clinic/);
}, 240_000);
