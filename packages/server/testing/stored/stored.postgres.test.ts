import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../apiClient';
import { DemoDriver } from '../demoDriver';
import { spawnGateway } from '../gatewayProcess';
import { asPlainRole } from '../plainRole';
import { RecordingProvider } from '../recordingProvider';
import { createTestDatabase } from '../testDatabase';
import { FIXTURE_KEY, FIXTURE_USER, fixturePath, postgresProgram, readEverything } from './fixture';

const formats = readdirSync(fixturePath('.')).flatMap((name) => name.match(/^(.+)\.dump$/)?.[1] ?? []);

/** The steps in docs/operations.md. */
async function restore(dump: Buffer) {
    const url = await asPlainRole(await createTestDatabase(process.env.TEST_DATABASE_URL));
    execFileSync(postgresProgram('pg_restore'), ['--no-owner', '--no-acl', '--no-comments', `--dbname=${url}`], {
        input: dump,
    });
    return url;
}

test('there is a stored format to open', () => expect(formats).toContain('format-1'));

test.each(formats)('%s opens whole after a backup and restore, and its conversations go on', async (format) => {
    const { apiKey, answers } = JSON.parse(readFileSync(fixturePath(`${format}.json`), 'utf8'));
    const original = await restore(readFileSync(fixturePath(`${format}.dump`)));
    const restored = await restore(
        execFileSync(postgresProgram('pg_dump'), ['--format=custom', '--no-owner', original]),
    );
    const provider = await RecordingProvider.start();
    const gateway = await spawnGateway({ DATABASE_URL: restored, GATEWAY_MASTER_KEY: FIXTURE_KEY });
    onTestFinished(async () => {
        provider.stop();
        await gateway.end('SIGKILL');
    });
    const demo = new DemoDriver(gateway.url, provider);
    const user = await demo.signIn('admin', ['Sales'], FIXTURE_USER);

    expect(await readEverything(user)).toMatchObject(answers);
    expect((await new ApiClient(gateway.url, apiKey).attempt('GET', '/v1/models')).status).toBe(200);

    await (await demo.connect()).addModel('later');
    const conversationId = answers['/conversations?q=7946'].items[0].id;
    const turn = await user.chat('Copy in una@clinic.example and eve@clinic.example', {
        conversationId,
        modelId: 'later',
    });
    expect(turn.last.findings.text).toBe('Copy in [EMAIL_1] and [EMAIL_2]');
    expect(provider.received).toContain('Mention the north merger');
});
