import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '@/settings';
import { serve } from '../../testing/fakeService';
import { modelFetch } from './modelFetch';
import { MODEL_NAME } from './modelFiles';

async function fetchFrom(answer: Parameters<typeof serve>[0]) {
    const hub = await serve(answer);
    const folder = mkdtempSync(join(tmpdir(), 'model-'));
    onTestFinished(() => {
        hub.stop();
        rmSync(folder, { recursive: true });
    });
    const progress: number[] = [];
    const run = () =>
        modelFetch({
            hubUrl: hub.url,
            folder,
            signal: new AbortController().signal,
            onProgress: (percent) => progress.push(percent),
        });
    return { run, folder, progress };
}

test('fetches once, through redirects, showing progress', async () => {
    const { givenDir, cacheDir, hubUrl } = readSettings(process.env).embedding;
    if (!givenDir)
        await modelFetch({ hubUrl, folder: cacheDir, signal: new AbortController().signal, onProgress() {} });
    let downloads = 0;
    const { run, progress } = await fetchFrom(({ pathname }) => {
        const [, path] = pathname.split(`/${MODEL_NAME}/resolve/main`);
        if (path) return { status: 302, headers: { location: path } };
        downloads++;
        return { body: readFileSync(join(givenDir ?? cacheDir, pathname)) };
    });
    await run();
    await run();
    expect([downloads, progress]).toEqual([3, [0, 20, 40, 60, 80, 100]]);
});

test.each([
    [{ body: 'x'.repeat(366) }, 'wrong checksum'],
    [{ status: 403 }, 'HTTP 403'],
])('keeps nothing of a bad download', async (answer, cause) => {
    const { run, folder } = await fetchFrom(() => answer);
    await expect(run()).rejects.toThrow(cause);
    expect(readdirSync(folder)).toEqual([]);
});
