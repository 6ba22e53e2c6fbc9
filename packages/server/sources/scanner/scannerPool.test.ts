import { pino } from 'pino';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { type Scanner, startScanner } from './scannerPool';

const PROMPT = 'Write to ana@mail.example today';
const FOUND = [{ category: 'PII', type: 'EMAIL', start: 9, end: 25, reason: 'An email address' }];
const LINE = 'The committee read the quarterly report and sent it back. ';
const document = (chars: number) => `${LINE.repeat(chars / LINE.length)}${PROMPT}`;

let scanner: Scanner;
const workerPid = () => scanner.workerPids()[0] as number;
const replacementOf = (pid: number) =>
    vi.waitFor(() => expect(scanner.isReady() && workerPid() !== pid).toBe(true), { timeout: 50_000 });

beforeAll(async () => {
    scanner = await startScanner({ workers: 1, log: pino({ enabled: false }) });
});
afterAll(() => scanner.close());

test('answers each text in order, thousands at a time', async () => {
    const texts = Array.from({ length: 3_000 }, (_, at) => [PROMPT, '', 'fine'][at % 3] as string);
    expect(await scanner.scan(texts)).toEqual(texts.map((text) => (text === PROMPT ? FOUND : [])));
});

test('a short prompt overtakes a long document, and indexing waits for both', async () => {
    const order: string[] = [];
    const long = document(400_000);
    const [[found]] = await Promise.all([
        scanner.scan([long]).finally(() => order.push('document')),
        scanner.scan([document(100_000)], { background: true }).finally(() => order.push('indexing')),
        scanner.scan([PROMPT]).finally(() => order.push('prompt')),
    ]);
    expect(order).toEqual(['prompt', 'document', 'indexing']);
    expect(found?.map(({ start, end }) => long.slice(start, end))).toEqual(['ana@mail.example']);
});

test('a full queue refuses documents, still takes prompts, and empties when its jobs are cancelled', async () => {
    const stop = new AbortController();
    const huge = document(5_000_000);
    const waiting = Promise.allSettled([1, 2].map(() => scanner.scan([huge], { signal: stop.signal })));
    await expect(scanner.scan([huge])).rejects.toMatchObject({ status: 503, code: 'overloaded' });
    expect(await scanner.scan([PROMPT])).toEqual([FOUND]);
    stop.abort();
    expect(await waiting).toMatchObject([{ reason: { name: 'AbortError' } }, { reason: { name: 'AbortError' } }]);
    expect(await scanner.scan([document(50_000)])).toMatchObject([[{ type: 'EMAIL' }]]);
});

test('a worker outlives the signals that start a shutdown', async () => {
    const pid = workerPid();
    process.kill(pid, 'SIGTERM');
    process.kill(pid, 'SIGINT');
    expect(await scanner.scan([PROMPT])).toEqual([FOUND]);
    expect(workerPid()).toBe(pid);
});

test('a killed worker fails its job and is replaced', async () => {
    const pid = workerPid();
    const job = scanner.scan([document(2_000_000)]);
    process.kill(pid, 'SIGKILL');
    await expect(job).rejects.toMatchObject({ status: 503, code: 'scanner_unavailable' });
    await replacementOf(pid);
    expect(await scanner.scan([PROMPT])).toEqual([FOUND]);
});

test('a hung worker fails its job and is replaced, while cached texts need no worker', async () => {
    const [first] = await scanner.scan([PROMPT], { cache: true });
    first?.pop();
    const pid = workerPid();
    process.kill(pid, 'SIGSTOP');
    expect(await scanner.scan([PROMPT, PROMPT], { cache: true })).toEqual([FOUND, FOUND]);
    await expect(scanner.scan([PROMPT, 'new'], { cache: true })).rejects.toMatchObject({ code: 'scanner_unavailable' });
    await replacementOf(pid);
    expect(await scanner.scan(['new', PROMPT], { cache: true })).toEqual([[], FOUND]);
});

test('closing ends the workers and refuses new work', async () => {
    const pid = workerPid();
    await scanner.close();
    expect(() => process.kill(pid, 0)).toThrow('ESRCH');
    await expect(scanner.scan([PROMPT])).rejects.toMatchObject({ code: 'scanner_unavailable' });
});
