import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { vi } from 'vitest';

const PORTS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);

function findWeed(): string {
    const { TEST_TOOLS_DIR: tools, PATH = '' } = process.env;
    const folders = [...(tools ? [join(tools, 'bin')] : []), ...PATH.split(delimiter)];
    const weed = folders.map((folder) => join(folder, 'weed')).find(existsSync);
    if (!weed) throw new Error("The S3 tests need SeaweedFS: put `weed` on PATH or in TEST_TOOLS_DIR's bin/");
    return weed;
}

async function freePorts(count: number): Promise<number[]> {
    const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
    await Promise.all(servers.map((server) => once(server, 'listening')));
    const ports = servers.map((server) => (server.address() as AddressInfo).port);
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
    return ports;
}

/** A real S3 server on loopback, with one empty bucket. */
export async function startSeaweed() {
    const weed = findWeed();
    const folder = mkdtempSync(join(tmpdir(), 'seaweed-'));
    const keys = { accessKeyId: 'test-access', secretAccessKey: 'test-secret' };
    const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
    writeFileSync(
        join(folder, 's3.json'),
        JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
    );
    const ports = await freePorts(PORTS.length);
    const options = {
        ...Object.fromEntries(PORTS.map((name, at) => [name, ports[at]])),
        dir: folder,
        ip: '127.0.0.1',
        'ip.bind': '127.0.0.1',
        s3: true,
        's3.config': join(folder, 's3.json'),
        's3.port.iceberg': 0,
        'master.telemetry': false,
        'master.peers': 'none',
        'master.volumeSizeLimitMB': 16,
        'volume.max': 32,
        'volume.minFreeSpace': 0,
    };
    const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
    const server = spawn(weed, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
    const exited = once(server, 'exit');
    const settings = {
        ...keys,
        endpoint: `http://127.0.0.1:${ports[PORTS.indexOf('s3.port')]}`,
        region: 'us-east-1',
        bucket: 'files',
    };
    const client = new AwsClient({ ...keys, service: 's3', region: settings.region, retries: 3 });

    async function call(method: string, key: string, body?: string): Promise<void> {
        const path = key.split('/').map(encodeURIComponent).join('/');
        const response = await client.fetch(`${settings.endpoint}/files/${path}`, { method, body });
        const text = await response.text();
        if (!response.ok) throw new Error(`${response.status} ${text}`);
    }
    async function stop(): Promise<void> {
        server.kill('SIGKILL');
        await exited;
        rmSync(folder, { recursive: true, force: true });
    }

    await vi
        .waitFor(() => call('PUT', ''), { timeout: 60_000, interval: 200 })
        .catch(async (error) => {
            await stop();
            throw error;
        });
    return { settings, call, stop };
}
