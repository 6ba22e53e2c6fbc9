import type { Detection } from '@gateway/guard';
import type { Logger } from 'pino';
import { Admission } from './admission';
import { sizeOf } from './messages';
import { ScanCache } from './scanCache';
import { ScanProcess, scannerUnavailable } from './scanProcess';

export interface ScanOptions {
    signal?: AbortSignal;
    /** For indexing: runs only while no chat is waiting. */
    background?: boolean;
    /** For texts that come back, such as the history of an API request. */
    cache?: boolean;
}

export interface Scanner {
    /** Each text's detections, or an error: never a partial result. */
    scan(texts: readonly string[], options?: ScanOptions): Promise<Detection[][]>;
    isReady(): boolean;
    workerPids(): number[];
    close(): Promise<void>;
}

/** The wait before trying again when a worker couldn't even start. */
const RETRY_MS = 2_000;

class ScannerPool implements Scanner {
    private readonly processes = new Set<ScanProcess>();
    private readonly cache = new ScanCache();
    private readonly admission: Admission;
    private isClosed = false;

    constructor(
        workers: number,
        private readonly log: Logger,
    ) {
        this.admission = new Admission(workers);
    }

    /** Starts a worker that is replaced whenever it ends, and rejects if this first one doesn't get ready. */
    async addWorker(): Promise<void> {
        if (this.isClosed) return;
        const worker = new ScanProcess(this.log);
        this.processes.add(worker);
        const started = worker.started;
        worker.exited.then(async () => {
            this.processes.delete(worker);
            if (this.isClosed) return;
            this.log.warn({ workerPid: worker.pid }, 'A scanner worker ended, and is being replaced');
            const replace = (): Promise<void> => this.addWorker().catch(() => {});
            if (await started) await replace();
            else setTimeout(replace, RETRY_MS).unref();
        });
        if (!(await started)) throw scannerUnavailable();
    }

    async scan(texts: readonly string[], options: ScanOptions = {}): Promise<Detection[][]> {
        options.signal?.throwIfAborted();
        if (options.cache)
            return this.cache.through(texts, (missing) => this.scan(missing, { ...options, cache: false }));
        if (texts.every((text) => text === '')) return texts.map(() => []);

        const { background = false, signal } = options;
        const ready = this.inState('ready');
        const [worker] = (ready.length > 0 ? ready : this.inState('starting')).toSorted((a, b) => a.load - b.load);
        if (!worker) throw scannerUnavailable();
        return this.admission.admit(sizeOf(texts), background, () => worker.scan(texts, background, signal));
    }

    isReady(): boolean {
        return this.inState('ready').length > 0;
    }

    workerPids(): number[] {
        return [...this.processes].flatMap(({ pid, state }) => (pid && state !== 'ended' ? [pid] : []));
    }

    async close(): Promise<void> {
        this.isClosed = true;
        for (const worker of this.processes) worker.end();
        await Promise.all([...this.processes].map(({ exited }) => exited));
    }

    private inState(state: ScanProcess['state']): ScanProcess[] {
        return [...this.processes].filter((worker) => worker.state === state);
    }
}

/** Starts the scanner's worker processes, and resolves once one of them is ready. */
export async function startScanner({ workers, log }: { workers: number; log: Logger }): Promise<Scanner> {
    const pool = new ScannerPool(workers, log);
    try {
        await Promise.any(Array.from({ length: workers }, () => pool.addWorker()));
    } catch {
        await pool.close();
        throw new Error("The privacy scanner couldn't start. Its own error is printed above.");
    }
    return pool;
}
