import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { backlogCount } from '@/app/audit/backlogCount';
import { backlogLock } from '@/app/audit/backlogLock';
import { writeEvents } from '../../../testing/auditFixtures';
import { createTestDatabase } from '../../../testing/testDatabase';
import { startTestGateway, type TestGateway } from '../../../testing/testGateway';

const SOON = { timeout: 20_000 };

let one: TestGateway;
let two: TestGateway;
beforeAll(async () => {
    const DATABASE_URL = await createTestDatabase(process.env.TEST_DATABASE_URL);
    const shared = { DATABASE_URL, GATEWAY_MASTER_KEY: randomBytes(32).toString('base64') };
    one = await startTestGateway(shared);
    two = await startTestGateway(shared);
    await one.admin.json('POST', '/devices', { token: 'ExponentPushToken[admin]' });
});
afterAll(() => Promise.all([one.stop(), two.stop()]));

const addRule = (category: string) =>
    one.admin.json('POST', '/alert-rules', {
        category,
        threshold: 3,
        windowMinutes: 10,
        recipientIds: [one.admin.userId],
    });
const pushesFor = (category: string) =>
    [...one.provider.pushes, ...two.provider.pushes].filter(({ title }) => title === `${category} alert`);

test('an event that commits after a later one still reaches the live feed, on either instance', async () => {
    const { userId } = await one.signIn();
    const live = ({ admin }: TestGateway, { liveCursor }) =>
        admin.json('GET', `/audit/live?userId=${userId}&since=${liveCursor}`);
    const page = await one.admin.json('GET', '/audit');
    const meanwhile = await one.services.db.transaction(async (slow) => {
        await writeEvents(one.services, [{ userId, detail: 'began first' }], slow);
        await writeEvents(two.services, [{ userId, detail: 'committed first' }]);
        return live(one, page);
    });
    expect(meanwhile.items).toMatchObject([{ detail: 'committed first' }]);
    expect((await live(two, meanwhile)).items).toMatchObject([{ detail: 'began first' }]);
});

test('concurrent prompts on both instances raise one alert and one push, and each counts once', async () => {
    await one.setPolicy({}, { IP: ['Larkspur'] });
    await addRule('IP');
    const viewer = await one.signIn('viewer', ['Racers']);
    await Promise.all(
        [one, two].flatMap((gateway) =>
            Array.from({ length: 12 }, async () => {
                await (await gateway.signIn('member', ['Sales', 'Racers'])).chat('Describe Larkspur');
                await backlogCount(gateway.services);
            }),
        ),
    );
    await expect.poll(() => pushesFor('IP'), SOON).toHaveLength(1);
    expect(await two.admin.items('/alerts')).toHaveLength(1);
    expect((await one.services.db.execute(sql`select from pgboss.job where name = 'alert-push'`)).rows).toHaveLength(1);
    expect((await viewer.json('GET', '/insights?days=7')).totals).toMatchObject({ prompts: 24, activeUsers: 24 });
});

test('turns go on while counting is stuck, and an instance that dies while counting loses no alert', async () => {
    await one.setPolicy({}, { SECRET: ['Foxglove'] });
    await addRule('SECRET');
    const member = await one.signIn();
    const dying = two.services.db.transaction(async (tx) => {
        await backlogLock(tx);
        for (let n = 0; n < 3; n++) await member.chat('Describe Foxglove');
        expect((await tx.execute(sql`delete from audit_backlog returning seq`)).rows).toHaveLength(3);
        expect(pushesFor('SECRET')).toEqual([]);
        throw new Error('died');
    });
    await expect(dying).rejects.toThrow('died');
    await expect.poll(() => pushesFor('SECRET'), SOON).toHaveLength(1);
});
