import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLog } from '@/log';
import { readSettings } from '@/settings';
import { startGateway } from '@/startGateway';
import { DemoDriver } from './demoDriver';
import { RecordingProvider } from './recordingProvider';
import { createTestDatabase } from './testDatabase';

export type TestGateway = Awaited<ReturnType<typeof startTestGateway>>;

/**
 * A whole demo gateway in this process, on a new database: embedded, or on the server in TEST_DATABASE_URL.
 * `folder` is a scratch folder that local connections may read.
 */
export async function startTestGateway(environment: Record<string, string> = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'gateway-test-'));
    const provider = await RecordingProvider.start();
    const server = process.env.TEST_DATABASE_URL;
    const emptyDatabase = process.env.TEST_EMPTY_DATABASE;
    if (emptyDatabase) cpSync(emptyDatabase, join(folder, 'data/database'), { recursive: true });
    const settings = readSettings({
        ...process.env,
        GATEWAY_PORT: '0',
        GATEWAY_SCAN_WORKERS: '1',
        GATEWAY_DATA_DIR: join(folder, 'data'),
        GATEWAY_LOCAL_ROOTS: folder,
        GATEWAY_PUSH_URL: `${provider.url}/push`,
        DATABASE_URL: environment.DATABASE_URL ?? (server && (await createTestDatabase(server))),
        ...environment,
    });
    const logLines: string[] = [];
    const write = (line: string): void => {
        logLines.push(line);
        if (process.env.TEST_SHOW_LOG) console.log(line);
    };
    const gateway = await startGateway(settings, createLog('debug', { write }));
    return Object.assign(await new DemoDriver(gateway.url, provider).connect(), {
        api: gateway.api,
        services: gateway.services,
        folder,
        logLines,
        async stop(): Promise<void> {
            provider.stop();
            await gateway.stop();
            rmSync(folder, { recursive: true, force: true });
        },
    });
}
