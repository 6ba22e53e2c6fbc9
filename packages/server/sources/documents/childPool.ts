import { type ChildProcess, fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import { STARTED } from '@/documents/serveParent';
import { workerEntry } from '@/paths';

export interface ChildPoolOptions {
    worker: `${string}Worker`;
    size: number;
    /** Yields the CPU to chat. */
    isBackground: boolean;
    jobMs: number;
    idleMs: number;
    memoryMb: number;
}

/** The process ran out of time, ended (most likely at its memory cap), or never started, which is no job's fault. */
export class ChildFailure extends Error {
    constructor(readonly code: 'timeout' | 'ended' | 'unstarted') {
        super(`A worker process failed: ${code}`);
    }
}

/** Child processes that take one job at a time, start on demand and end when idle. See `serveParent`. */
export class ChildPool<Request extends object, Reply> {
    private readonly children = new Set<ChildProcess>();
    private readonly idle = new Map<ChildProcess, NodeJS.Timeout>();
    private readonly waiting = new Set<() => void>();
    private running = 0;
    private isClosed = false;

    constructor(private readonly options: ChildPoolOptions) {}

    async run(request: Request, signal?: AbortSignal): Promise<Reply> {
        await this.takeTurn(signal);
        try {
            signal?.throwIfAborted();
            if (this.isClosed) throw new ChildFailure('unstarted');
            const idle = this.takeIdle();
            return await this.ask(idle ?? this.start(), request, idle !== undefined);
        } finally {
            const [next] = this.waiting;
            if (next) next();
            else this.running--;
        }
    }

    close(): void {
        this.isClosed = true;
        for (const child of this.children) this.end(child);
    }

    private async takeTurn(signal?: AbortSignal): Promise<void> {
        signal?.throwIfAborted();
        if (this.running < this.options.size) return void this.running++;
        await new Promise<void>((resolve, reject) => {
            const leave = (): void => {
                this.waiting.delete(proceed);
                reject(signal?.reason);
            };
            const proceed = (): void => {
                this.waiting.delete(proceed);
                signal?.removeEventListener('abort', leave);
                resolve();
            };
            this.waiting.add(proceed);
            signal?.addEventListener('abort', leave, { once: true });
        });
    }

    private ask(child: ChildProcess, request: Request, wasRunning: boolean): Promise<Reply> {
        return new Promise((resolve, reject) => {
            let hasStarted = wasRunning;
            const settle = (): void => {
                clearTimeout(timer);
                child.off('message', onReply).off('exit', onEnd).off('error', onEnd);
            };
            const fail = (code: ChildFailure['code']): void => {
                settle();
                this.end(child);
                reject(new ChildFailure(hasStarted ? code : 'unstarted'));
            };
            const onEnd = (): void => fail('ended');
            const onReply = (reply: unknown): void => {
                hasStarted = true;
                if (reply === STARTED) return;
                settle();
                this.idle.set(child, setTimeout(() => this.end(child), this.options.idleMs).unref());
                resolve(reply as Reply);
            };
            const timer = setTimeout(() => fail('timeout'), this.options.jobMs);
            child.on('message', onReply).on('exit', onEnd).on('error', onEnd).send(request);
        });
    }

    private takeIdle(): ChildProcess | undefined {
        const [child] = this.idle.keys();
        if (child) this.wake(child);
        return child;
    }

    private start(): ChildProcess {
        const { worker, memoryMb, isBackground } = this.options;
        // It gets none of the gateway's keys, and no output: a parser's warnings can quote the document.
        const child = fork(workerEntry(worker), [String(memoryMb)], {
            env: { ORT_DISABLE_TELEMETRY: '1' },
            execArgv: [`--max-old-space-size=${memoryMb}`],
            serialization: 'advanced',
            stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        });
        this.children.add(child);
        child.on('exit', () => this.end(child)).on('error', () => this.end(child));
        const lower = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
        if (isBackground && child.pid) setPriority(child.pid, lower);
        return child;
    }

    private wake(child: ChildProcess): void {
        clearTimeout(this.idle.get(child));
        this.idle.delete(child);
    }

    private end(child: ChildProcess): void {
        this.wake(child);
        if (this.children.delete(child)) child.kill('SIGKILL');
    }
}
