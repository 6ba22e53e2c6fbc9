import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Stops an instance's parts in the reverse of the order they started in. */
export class Lifecycle {
    private readonly stopRequest = new AbortController();
    private readonly cleanups: (() => unknown)[] = [];
    private stopped: Promise<void> | undefined;

    constructor(private readonly log: Logger) {
        setMaxListeners(0, this.stopRequest.signal);
    }

    /** Aborts as soon as a stop is asked for, while open streams are still finishing. */
    get stopping(): AbortSignal {
        return this.stopRequest.signal;
    }

    onStop(cleanup: () => unknown): void {
        this.cleanups.push(cleanup);
    }

    /** Runs `work` now and again after each pause, until its turn to stop. A failure is logged and ends nothing. */
    repeat(name: string, pauseMs: number, work: () => Promise<unknown>): void {
        const end = new AbortController();
        const loop = (async (): Promise<void> => {
            while (!end.signal.aborted) {
                await work().catch((err) => this.log.warn({ err }, `${name} failed`));
                await sleep(pauseMs, undefined, { signal: end.signal }).catch(() => undefined);
            }
        })();
        this.onStop(() => {
            end.abort();
            return loop;
        });
    }

    stop(): Promise<void> {
        this.stopped ??= this.runCleanups();
        return this.stopped;
    }

    private async runCleanups(): Promise<void> {
        this.stopRequest.abort();
        for (const cleanup of this.cleanups.reverse()) {
            try {
                await cleanup();
            } catch (err) {
                this.log.error({ err }, 'a part failed to stop');
            }
        }
    }
}
