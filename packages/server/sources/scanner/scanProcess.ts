import { type ChildProcess, fork } from 'node:child_process';
import type { Detection } from '@gateway/guard';
import type { Logger } from 'pino';
import { GatewayError } from '@/gatewayError';
import { workerEntry } from '@/paths';
import { type FromWorker, HEARTBEAT_MS, sizeOf, type ToWorker } from './messages';

/** Silence is counted in the gateway's own ticks, so that a stall of the gateway isn't blamed on a worker. */
const SILENT_TICKS = { starting: 120, ready: 12 };

interface Job {
    size: number;
    background: boolean;
    resolve: (detections: Detection[][]) => void;
    reject: (error: unknown) => void;
}

export function scannerUnavailable(): GatewayError {
    const message = "The privacy scanner isn't available, so nothing was sent. Try again in a moment.";
    return new GatewayError(503, 'scanner_unavailable', message, { retryAfterSeconds: 2 });
}

/** One worker process and its jobs. When it dies or falls silent, they all fail. */
export class ScanProcess {
    state: 'starting' | 'ready' | 'ended' = 'starting';
    /** Whether it became ready, rather than ending first. */
    readonly started: Promise<boolean>;
    readonly exited: Promise<void>;
    private readonly child: ChildProcess;
    private readonly jobs = new Map<number, Job>();
    private readonly watchdog = setInterval(() => this.tick(), HEARTBEAT_MS);
    private lastId = 0;
    private silentTicks = 0;

    constructor(private readonly log: Logger) {
        this.child = fork(workerEntry('scanWorker'), {
            env: { ORT_DISABLE_TELEMETRY: '1' },
            // By default the heap may grow to four times what is in use before it is collected.
            execArgv: ['--heap-growing-percent=25', '--max-semi-space-size=8'],
            serialization: 'advanced',
            stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
        });
        this.exited = new Promise<void>((resolve) => {
            this.child.once('exit', () => resolve()).on('error', () => resolve());
        }).then(() => this.end());
        this.started = new Promise((resolve) => {
            this.child.on('message', (message: FromWorker) => {
                this.receive(message);
                if (message.kind === 'ready') resolve(true);
            });
            this.exited.then(() => resolve(false));
        });
    }

    get pid(): number | undefined {
        return this.child.pid;
    }

    /** The characters waiting here. Indexing yields to chat, so for chat it hardly counts. */
    get load(): number {
        return [...this.jobs.values()].reduce((sum, { size, background }) => sum + (background ? size / 100 : size), 0);
    }

    async scan(texts: readonly string[], background: boolean, signal?: AbortSignal): Promise<Detection[][]> {
        const id = ++this.lastId;
        const cancel = (): void => {
            this.send({ kind: 'cancel', id });
            this.jobs.get(id)?.reject(signal?.reason);
        };
        signal?.addEventListener('abort', cancel);
        try {
            return await new Promise((resolve, reject) => {
                this.jobs.set(id, { size: sizeOf(texts), background, resolve, reject });
                this.send({ kind: 'scan', id, texts, background });
            });
        } finally {
            this.jobs.delete(id);
            signal?.removeEventListener('abort', cancel);
        }
    }

    end(): void {
        this.state = 'ended';
        clearInterval(this.watchdog);
        this.child.kill('SIGKILL');
        for (const job of this.jobs.values()) job.reject(scannerUnavailable());
    }

    private send(message: ToWorker): void {
        this.child.send(message, (error) => error && this.end());
    }

    private receive(message: FromWorker): void {
        this.silentTicks = 0;
        if (message.kind === 'ready' && this.state === 'starting') this.state = 'ready';
        if (message.kind === 'scanned') this.jobs.get(message.id)?.resolve(message.detections);
        if (message.kind === 'failed') {
            this.log.error({ fault: message.fault }, 'A scan failed');
            this.jobs.get(message.id)?.reject(scannerUnavailable());
        }
    }

    private tick(): void {
        const isAwaited = this.state === 'ready' || this.jobs.size > 0;
        if (++this.silentTicks < SILENT_TICKS[isAwaited ? 'ready' : 'starting']) return;
        this.log.error({ workerPid: this.pid }, 'A scanner worker stopped answering');
        this.end();
    }
}
