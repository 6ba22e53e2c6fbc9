import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { devicesOf } from '@/app/alerts/devices';
import { receiptCheck } from '@/app/alerts/pushJobs';
import { backlogCount } from '@/app/audit/backlogCount';
import type { ApiClient, Json } from '../../../testing/apiClient';
import { writeEvents } from '../../../testing/auditFixtures';
import { startTestGateway, type TestGateway } from '../../../testing/testGateway';

const SOON = { timeout: 20_000 };
const GONE = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };

/** Expo's push API, which answers as each token's name says. */
const tries: Json[] = [];
const triesOf = (name: string) => tries.filter(({ to }) => to === tokenOf(name));
const tokenOf = (name: string) => `ExponentPushToken[${name}]`;
const expo = createServer(async (request, response) => {
    const body: Json = await json(request);
    if (request.url === '/push/getReceipts') return response.end(JSON.stringify({ data: { late: GONE } }));
    tries.push({ ...body[0], authorization: request.headers.authorization });
    if (body[0].to === tokenOf('flaky') && triesOf('flaky').length === 1) return response.writeHead(503).end();
    response.end(JSON.stringify({ data: [body[0].to === tokenOf('gone') ? GONE : { status: 'ok', id: 'ticket' }] }));
});

let gateway: TestGateway;
beforeAll(async () => {
    await once(expo.listen(0, '127.0.0.1'), 'listening');
    const GATEWAY_PUSH_URL = `http://127.0.0.1:${(expo.address() as AddressInfo).port}/push/send`;
    gateway = await startTestGateway({ GATEWAY_PUSH_URL, GATEWAY_PUSH_ACCESS_TOKEN: 'expo-key' });
});
afterEach(async () => {
    for (const { id } of await gateway.admin.items('/alert-rules'))
        await gateway.admin.json('DELETE', `/alert-rules/${id}`);
});
afterAll(async () => {
    await gateway.stop();
    expo.close();
});

const rule = (fields: Json) => ({
    category: 'PII',
    threshold: 2,
    windowMinutes: 10,
    recipientIds: [gateway.admin.userId],
    ...fields,
});
const addRule = (fields: Json = {}) => gateway.admin.json('POST', '/alert-rules', rule(fields));
const register = (user: ApiClient, name: string) => user.json('POST', '/devices', { token: tokenOf(name) });
const tokensOf = async ({ userId }: ApiClient) =>
    (await devicesOf(gateway.services.db, [userId])).map(({ token }) => token);

async function alertsOf({ id }: Json) {
    await backlogCount(gateway.services);
    return (await gateway.admin.items('/alerts')).filter(({ ruleId }) => ruleId === id).reverse();
}

test('a warned prompt counts once, and the threshold sends one push that names nobody', async () => {
    await gateway.setPolicy({ PII: 'warn' });
    const [admin, member] = [await gateway.signIn('admin'), await gateway.signIn()];
    await register(admin, 'phone');
    await member.chat('Before the rule: ask kim@clinic.example');
    const added = await addRule({ recipientIds: [admin.userId, admin.userId] });
    const { last } = await member.chat('Ask kim@clinic.example');
    await member.json('POST', '/chat/confirm', { messageId: last.findings.messageId, decision: 'send' });
    expect(await alertsOf(added)).toEqual([]);

    await member.chat('Ask lee@clinic.example');
    await expect.poll(() => triesOf('phone'), SOON).toHaveLength(1);
    await member.chat('Ask lee@clinic.example and kim@clinic.example');
    const [alert, ...others] = await alertsOf(added);
    expect(others).toEqual([]);
    expect(triesOf('phone')).toEqual([
        {
            to: tokenOf('phone'),
            title: 'PII alert',
            body: '2 findings within 10 minutes',
            data: { alertId: alert.id },
            priority: 'high',
            sound: 'default',
            channelId: 'alerts',
            authorization: 'Bearer expo-key',
        },
    ]);
});

test.each([
    ['spread wider than the window', [0, 11, 22], []],
    ['on both sides of a round time', [0, 12, 21], [21]],
    ['again within the window', [0, 1, 2, 9], [1]],
    ['again after the window', [0, 1, 9, 11, 12], [1, 12]],
])('findings %s, counted together or singly', async (_, minutes, expected) => {
    for (const batches of [[minutes], minutes.map((minute) => [minute])]) {
        await gateway.services.db.execute(sql`delete from audit_events`);
        const added = await addRule({ category: 'PHI' });
        const start = Date.parse(added.createdAt);
        for (const batch of batches) {
            const events = batch.map((minute) => ({
                userId: 'anyone',
                findingCounts: { PHI: 1, PCI: 5 },
                at: new Date(start + minute * 60_000),
            }));
            await writeEvents(gateway.services, events);
            await backlogCount(gateway.services);
        }
        expect((await alertsOf(added)).map(({ at }) => (Date.parse(at) - start) / 60_000)).toEqual(expected);
    }
});

test("a failed push is retried without repeating the others', and a dead token is dropped", async () => {
    const admin = await gateway.signIn('admin');
    for (const name of ['flaky', 'steady', 'gone']) await register(admin, name);
    await addRule({ category: 'IP', recipientIds: [admin.userId] });
    await writeEvents(gateway.services, [{ userId: admin.userId, findingCounts: { IP: 2 } }]);
    await expect.poll(() => triesOf('flaky'), SOON).toHaveLength(2);
    expect([triesOf('steady').length, triesOf('gone').length]).toEqual([1, 1]);

    await receiptCheck(gateway.services, { ticketId: 'late', token: tokenOf('steady') });
    expect(await tokensOf(admin)).toEqual([tokenOf('flaky')]);
    expect(gateway.logLines.join()).not.toContain('PushToken');
});

test.each<[string, (admin: ApiClient, email: string) => Promise<unknown>]>([
    ['signs out', (admin) => admin.json('POST', '/auth/sign-out')],
    ['is disabled', ({ userId }) => gateway.admin.json('PATCH', `/users/${userId}`, { disabled: true })],
    ['is no longer an admin', (_, email) => gateway.signIn('member', [], email)],
    ['hands it to someone else', async () => register(await gateway.signIn(), 'shared')],
    [
        'has not signed in for 30 days',
        ({ userId }) =>
            gateway.services.db.execute(
                sql`update users set last_sign_in_at = now() - interval '31 days' where id = ${userId}`,
            ),
    ],
])('a phone gets nothing once its admin %s', async (_, change) => {
    const email = `${crypto.randomUUID()}@demo.example`;
    const admin = await gateway.signIn('admin', [], email);
    await register(admin, 'shared');
    expect(await tokensOf(admin)).toEqual([tokenOf('shared')]);
    await change(admin, email);
    expect(await tokensOf(admin)).toEqual([]);
});

test('a phone keeps its alerts when its session expires and its admin signs in elsewhere', async () => {
    const admin = await gateway.signIn('admin', [], 'night@demo.example');
    await register(admin, 'bedside');
    await gateway.services.db.execute(
        sql`update sessions set expires_at = now() - interval '1 hour' where user_id = ${admin.userId}`,
    );
    await (await gateway.signIn('admin', [], 'night@demo.example')).json('POST', '/auth/sign-out');
    expect(await tokensOf(admin)).toEqual([tokenOf('bedside')]);
});

test('rules keep to their ranges and to admins, and are audited', async () => {
    const { userId } = await gateway.signIn('viewer');
    const refused = [
        { threshold: 0 },
        { threshold: 1_001 },
        { threshold: 1.5 },
        { windowMinutes: 4 },
        { windowMinutes: 1_441 },
        { recipientIds: [] },
        { recipientIds: [userId] },
    ];
    for (const fields of refused)
        expect((await gateway.admin.attempt('POST', '/alert-rules', rule(fields))).status).toBe(400);

    const { id } = await addRule({ threshold: 1_000, windowMinutes: 1_440 });
    await gateway.admin.json('DELETE', `/alert-rules/${id}`);
    expect((await gateway.admin.attempt('DELETE', `/alert-rules/${id}`)).status).toBe(404);
    expect(
        (await gateway.admin.items(`/audit?userId=${gateway.admin.userId}&limit=2`)).map(({ detail }) => detail),
    ).toEqual([
        'Deleted the alert for 1000 or more PII findings in 1440 minutes',
        'Added the alert for 1000 or more PII findings in 1440 minutes',
    ]);
});
