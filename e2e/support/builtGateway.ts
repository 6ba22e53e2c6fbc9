import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DemoDriver } from '../../packages/server/testing/demoDriver';
import { spawnGateway } from '../../packages/server/testing/gatewayProcess';
import { RecordingProvider } from '../../packages/server/testing/recordingProvider';

export interface BuiltGateway extends DemoDriver {
    /** A scratch folder that local connections may read. */
    folder: string;
    stop(): Promise<void>;
}

/** Runs the built server as a demo organisation, on a free port and a new data folder. Call `connect` next. */
export async function startBuiltGateway(): Promise<BuiltGateway> {
    const folder = mkdtempSync(join(tmpdir(), 'gateway-e2e-'));
    const provider = await RecordingProvider.start();
    const server = await spawnGateway({
        GATEWAY_DATA_DIR: join(folder, 'data'),
        GATEWAY_LOCAL_ROOTS: folder,
        GATEWAY_PUSH_URL: `${provider.url}/push`,
    });

    async function stop(): Promise<void> {
        provider.stop();
        await server.end('SIGKILL');
        rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    }
    return Object.assign(new DemoDriver(server.url, provider), { folder, stop });
}
