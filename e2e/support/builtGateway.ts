import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DemoDriver } from '../../packages/server/testing/demoDriver';
import { RecordingProvider } from '../../packages/server/testing/recordingProvider';

const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

export interface BuiltGateway extends DemoDriver {
    /** A scratch folder that local connections may read. */
    folder: string;
    stop(): Promise<void>;
}

/** Runs the built server as a demo organisation, on a free port and a new data folder. Call `connect` next. */
export async function startBuiltGateway(): Promise<BuiltGateway> {
    const folder = mkdtempSync(join(tmpdir(), 'gateway-e2e-'));
    const provider = await RecordingProvider.start();
    const server = spawn(process.execPath, [CLI], {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
            ...process.env,
            GATEWAY_ORGANISATION: '',
            DATABASE_URL: '',
            GATEWAY_HOST: '',
            GATEWAY_PORT: '0',
            GATEWAY_SCAN_WORKERS: '1',
            GATEWAY_DATA_DIR: join(folder, 'data'),
            GATEWAY_LOCAL_ROOTS: folder,
            GATEWAY_PUSH_URL: `${provider.url}/push`,
        },
    });
    const exited = once(server, 'exit');
    process.once('exit', () => server.kill());

    async function stop(): Promise<void> {
        provider.stop();
        server.kill('SIGKILL');
        await exited;
        rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    }

    const url = await new Promise<string | null>((resolve) => {
        server.stdout.on('data', (output) => {
            const address = String(output).match(/is ready at (\S+)\/app/)?.[1];
            if (address) resolve(address);
        });
        void exited.then(() => resolve(null));
    });
    if (url === null) {
        await stop();
        throw new Error('The gateway stopped before it was ready; "node scripts/build.mjs" builds it');
    }
    return Object.assign(new DemoDriver(url, provider), { folder, stop });
}
