import { Worker } from 'node:worker_threads';

export const STARTED = 'started';

/**
 * The heap limit doesn't cover buffers, and a busy main thread runs no timers, so a thread of its own
 * ends the process when it outgrows its cap or its parent has died.
 */
const WATCHDOG = `
    const { capBytes, parent } = require('node:worker_threads').workerData;
    setInterval(() => {
        if (process.memoryUsage.rss() > capBytes) process.kill(process.pid, 'SIGKILL');
        try { process.kill(parent, 0); } catch { process.kill(process.pid, 'SIGKILL'); }
    }, 100);`;

/** The child's side of `ChildPool`. An error that `answer` lets through ends the process. */
export function serveParent<Request, Reply>(answer: (request: Request) => Promise<Reply>): void {
    const workerData = { capBytes: Number(process.argv[2]) * 2 ** 20, parent: process.ppid };
    new Worker(WATCHDOG, { eval: true, workerData }).unref();
    // Ctrl-C reaches the whole process group; the parent decides when this one ends.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
    process.on('message', async (request) => process.send?.(await answer(request as Request)));
    process.send?.(STARTED);
}
