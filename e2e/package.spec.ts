import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, test } from '@playwright/test';
import { DemoDriver } from '../packages/server/testing/demoDriver';
import { spawnGateway } from '../packages/server/testing/gatewayProcess';
import { RecordingProvider } from '../packages/server/testing/recordingProvider';

test('the packed command runs governed chat and its web app outside the checkout', async () => {
    test.slow();
    const folder = mkdtempSync(join(tmpdir(), 'gateway-package-'));
    execFileSync('npm', ['pack', '--ignore-scripts', '--silent', '--pack-destination', folder]);
    execFileSync('sh', ['-c', 'tar -xzf *.tgz'], { cwd: folder });
    // In place of a slow install: the build has checked that the bundles import only the package's dependencies.
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
    const command = join(folder, 'package/dist/cli.js');
    expect(execFileSync(command, ['--version'], { encoding: 'utf8' })).toMatch(/^\d+\.\d+\.\d+\n$/);

    const provider = await RecordingProvider.start();
    const gateway = await spawnGateway({ GATEWAY_DATA_DIR: join(folder, 'data'), GATEWAY_WEB_DIR: '' }, [command]);
    try {
        const { admin } = await new DemoDriver(gateway.url, provider).connect();
        expect((await admin.chat('Email Jane Roe about the audit')).reply).toBe('Email Jane Roe about the audit');
        expect(provider.calls[0]?.prompt).toBe('Email [PERSON_1] about the audit');
        const page: string = await admin.json('GET', '/');
        expect((await admin.attempt('GET', page.match(/\/app\/_expo[^"]+\.js/)?.[0] ?? '/missing')).status).toBe(200);
    } finally {
        provider.stop();
        await gateway.end('SIGKILL');
        rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    }
});
