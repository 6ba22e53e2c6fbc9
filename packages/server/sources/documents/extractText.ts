import { LIMITS } from '@gateway/contract';
import { ChildFailure, ChildPool } from '@/documents/childPool';
import { type Extraction, TOO_LARGE } from '@/documents/extraction';
import type { NamedBytes } from '@/documents/readDocument';
import { GatewayError } from '@/gatewayError';
import { perInstance, type Services } from '@/services';

type Purpose = 'upload' | 'sync';

const FAILURES = {
    timeout: 'The file took too long to read. Split it, or save it in another format.',
    ended: 'The file needs too much memory to read. Split it, or save it in another format.',
};

const poolsOf = perInstance((): Record<Purpose, ChildPool<NamedBytes, Extraction>> => {
    const options = { worker: 'extractWorker', memoryMb: 1_024 } as const;
    return {
        upload: new ChildPool({ ...options, size: 2, isBackground: false, jobMs: 45_000, idleMs: 15_000 }),
        sync: new ChildPool({ ...options, size: 1, isBackground: true, jobMs: 180_000, idleMs: 3_000 }),
    };
});

export function startExtraction(services: Services): void {
    services.lifecycle.onStop(() => {
        for (const pool of Object.values(poolsOf(services))) pool.close();
    });
}

/** Reads a file in a child process, under caps on time and memory. */
export async function extractText(
    services: Services,
    file: NamedBytes,
    purpose: Purpose,
    signal: AbortSignal,
): Promise<Extraction> {
    if (file.bytes.length > LIMITS.fileBytes) return { error: TOO_LARGE };
    try {
        return await poolsOf(services)[purpose].run(file, signal);
    } catch (error) {
        signal.throwIfAborted();
        if (!(error instanceof ChildFailure)) throw error;
        if (error.code !== 'unstarted') return { error: FAILURES[error.code] };
        services.log.error({ err: error }, "The process that reads files didn't start");
        throw new GatewayError(503, 'reader_unavailable', "Files can't be read just now. Try again in a moment.", {
            retryAfterSeconds: 5,
        });
    }
}
