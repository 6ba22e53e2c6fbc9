import { expect, onTestFinished, test, vi } from 'vitest';
import { paragraph, sampleDocx } from '../../testing/sampleOffice';
import { ChildPool, type ChildPoolOptions } from './childPool';

const note = (text: string) => ({ name: 'note.txt', bytes: Buffer.from(text) });

function poolWith(options: Partial<ChildPoolOptions>) {
    const usual = {
        worker: 'extractWorker',
        size: 1,
        isBackground: false,
        jobMs: 30_000,
        idleMs: 5_000,
        memoryMb: 512,
    } as const;
    const pool = new ChildPool({ ...usual, ...options });
    onTestFinished(() => pool.close());
    return pool;
}

test('jobs take turns, and a cancelled one gives up its place', async () => {
    const pool = poolWith({});
    const cancel = new AbortController();
    const jobs = [pool.run(note('one')), pool.run(note('two'), cancel.signal), pool.run(note('three'))];
    cancel.abort('cancelled');
    expect(await Promise.allSettled(jobs)).toMatchObject([
        { value: { text: 'one' } },
        { reason: 'cancelled' },
        { value: { text: 'three' } },
    ]);
});

test('a job that outlasts its time fails', async () => {
    const pool = poolWith({});
    await pool.run(note('one'));
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const job = pool.run(note('two'));
    await new Promise((resolve) => process.nextTick(resolve));
    vi.advanceTimersByTime(30_000);
    await expect(job).rejects.toMatchObject({ code: 'timeout' });
});

test("a process that can't start is told apart from a job that ends it", async () => {
    await expect(poolWith({ worker: 'absentWorker' }).run(note('one'))).rejects.toMatchObject({ code: 'unstarted' });
});

test('a job that outgrows its memory fails, and the next gets a new process', async () => {
    const pool = poolWith({ memoryMb: 150 });
    const bytes = sampleDocx(paragraph('Hello') + '<w:x/>'.repeat(12_000_000));
    await expect(pool.run({ name: 'swollen.docx', bytes })).rejects.toMatchObject({ code: 'ended' });
    expect(await pool.run(note('after'))).toEqual({ text: 'after' });
});
