import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Lifecycle } from '@/lifecycle';
import { createLog } from '@/log';
import { SetupError } from '@/setupError';
import { asPlainRole, runSql } from '../../testing/plainRole';
import { createTestDatabase } from '../../testing/testDatabase';
import { openPostgres } from './openPostgres';

const newDatabase = () => createTestDatabase(process.env.TEST_DATABASE_URL);

function open(url: string, log = createLog('silent')) {
    const lifecycle = new Lifecycle(log);
    onTestFinished(() => lifecycle.stop());
    return openPostgres(url, lifecycle, log);
}

async function refusalOf(url: string) {
    const error = await open(url).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(SetupError);
    expect(error.message).not.toContain('\n');
    return error.message;
}

test.each(['/', '?', '#'])('a %s in the password gets advice that quotes none of it', async (sign) => {
    const message = await refusalOf(`postgres://gateway:hidden${sign}hidden@127.0.0.1/gateway`);
    expect(message).toContain(encodeURIComponent(sign));
    expect(message).not.toContain('hidden');
});

test('a role that may not create is told to own the database', async () => {
    const url = await asPlainRole(await newDatabase(), { isOwner: false });
    expect(await refusalOf(url)).toMatch(/permission denied.*owner of the database/);
});

test('a read-only database is named as one', async () => {
    const url = await asPlainRole(await newDatabase());
    await runSql(url, 'alter role current_user set default_transaction_read_only = on');
    expect(await refusalOf(url)).toMatch(/^Can't set the database up.*read-only/);
});

test("an instance says that it waits for its turn, and waits past its role's timeouts", async () => {
    const url = await asPlainRole(await newDatabase());
    const log = createLog('silent');
    const info = vi.spyOn(log, 'info');
    const first = await open(url, log);
    expect(info).not.toHaveBeenCalled();
    await runSql(
        url,
        'alter role current_user set statement_timeout = 2000; alter role current_user set lock_timeout = 2000',
    );

    const second = open(url, log).catch((error) => error);
    await vi.waitUntil(() => info.mock.calls.length > 0, 10_000);
    await sleep(2_200);
    await first.endSetup();
    expect(await second).toHaveProperty('db');
    expect(info.mock.calls).toEqual([[expect.stringContaining('waiting for another instance')]]);
});
