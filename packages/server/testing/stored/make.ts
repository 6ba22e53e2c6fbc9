// Saves a database with one of everything as NAME.dump, and what the API said of it as NAME.json.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { startPostgres } from '../../../../scripts/lib/postgresServer.mjs';
import { readTurn } from '../apiClient';
import { DemoDriver } from '../demoDriver';
import { spawnGateway } from '../gatewayProcess';
import { RecordingProvider } from '../recordingProvider';
import { FIXTURE_KEY, FIXTURE_USER, fixturePath, postgresProgram, readEverything } from './fixture';

const name = process.argv[2];
if (!name) throw new Error('Name the format, as in: make.ts format-2');
const [postgres, provider] = await Promise.all([startPostgres(), RecordingProvider.start()]);
const folder = mkdtempSync(join(tmpdir(), 'gateway-fixture-'));
const gateway = await spawnGateway({
    DATABASE_URL: postgres.url,
    GATEWAY_MASTER_KEY: FIXTURE_KEY,
    GATEWAY_LOCAL_ROOTS: folder,
});
const demo = await new DemoDriver(gateway.url, provider).connect();
const user = await demo.signIn('admin', ['Sales'], FIXTURE_USER);

mkdirSync(join(folder, 'sales'));
writeFileSync(join(folder, 'sales', 'parking.txt'), 'Visitor parking is booked through ivo@clinic.example.');
const settings = { path: folder, folders: { sales: [demo.groups.Sales] } };
const connection = await user.json('POST', '/connections', { type: 'local', name: 'Share', settings });
await user.json('PUT', '/access', { connections: { [connection.id]: [demo.groups.Sales] } });
while ((await user.items('/connections')).some(({ status }) => status !== 'ready')) await sleep(200);

await demo.setPolicy({ PCI: 'block', IP: 'warn' }, { IP: ['north merger'] });
await user.json('POST', '/alert-rules', {
    category: 'PCI',
    threshold: 1,
    windowMinutes: 5,
    recipientIds: [user.userId],
});
const { key } = await user.json('POST', '/api-keys', { name: 'Script' });
const rules = await user.upload('travel.txt', 'The hotel allowance in Oslo is 180 euros a night.');
const assistant = await user.json('POST', '/assistants', {
    name: 'Travel',
    instructions: 'Be brief.',
    fileIds: [rules.id],
});
const notes = await user.upload('notes.txt', 'Ring +44 20 7946 0958.');

const { conversationId } = await user.chat('Write to una@clinic.example', { fileIds: [notes.id] });
const { messageId } = (await user.chat('Mention the north merger', { conversationId })).last.findings;
await readTurn(await user.send('POST', '/chat/confirm', { messageId, decision: 'send' }));
await user.chat('Charge 4111 1111 1111 1111', { conversationId });
await user.chat('How is visitor parking booked?', { useCompanyData: true });
await user.chat('What is the hotel allowance?', { assistantId: assistant.id });
while ((await user.items('/alerts')).length === 0) await sleep(200);

// Dated far ahead, so that its originals never expire under the test.
const client = new pg.Client(postgres.url);
await client.connect();
await client.query(`
    update messages set created_at = '2200-01-01';
    update vault_entries set expires_at = '2200-01-31';
    update attachments set expires_at = '2200-01-31';
    update conversations set title_expires_at = '2200-01-31';`);
await client.end();

writeFileSync(
    fixturePath(`${name}.json`),
    JSON.stringify({ apiKey: key, answers: await readEverything(user) }, null, 4),
    { flag: 'wx' },
);
await gateway.end('SIGTERM');
execFileSync(postgresProgram('pg_dump'), [
    '--format=custom',
    '--no-owner',
    `--file=${fixturePath(`${name}.dump`)}`,
    postgres.url,
]);
rmSync(folder, { recursive: true });
process.exit(0);
