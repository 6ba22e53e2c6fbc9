import { ChildFailure, ChildPool } from '@/documents/childPool';
import type { EmbedReply, EmbedRequest } from '@/embedding/embedWorker';
import { modelFolder } from '@/embedding/modelFolder';
import { SearchUnavailable } from '@/embedding/searchUnavailable';
import { perInstance, type Services } from '@/services';

type Pool = ChildPool<EmbedRequest, EmbedReply>;

const DOWNLOAD_WAIT_MS = 10_000;
const QUESTION_CHARS = 1_000;

/** Questions have a process of their own, so that they never wait behind a sync. */
const poolsOf = perInstance((): Record<'questions' | 'passages', Pool> => {
    const options = { worker: 'embedWorker', size: 1, memoryMb: 768 } as const;
    return {
        questions: new ChildPool({ ...options, isBackground: false, jobMs: 20_000, idleMs: 300_000 }),
        passages: new ChildPool({ ...options, isBackground: true, jobMs: 120_000, idleMs: 3_000 }),
    };
});

/** Fetches the model if this machine lacks it, without holding up the start. */
export function startEmbedding(services: Services): void {
    modelFolder(services).catch(() => undefined);
    services.lifecycle.onStop(() => {
        for (const pool of Object.values(poolsOf(services))) pool.close();
    });
}

export async function embedQuestion(services: Services, question: string, signal: AbortSignal): Promise<Float32Array> {
    const folder = await withinWait(modelFolder(services), signal);
    // In a long prompt, the question comes before or after what was pasted.
    const half = QUESTION_CHARS / 2;
    const text = question.length > QUESTION_CHARS ? `${question.slice(0, half)}\n${question.slice(-half)}` : question;
    const [vector] = await embed(poolsOf(services).questions, { folder, texts: [text] }, signal);
    return vector as Float32Array;
}

export async function embedPassages(services: Services, texts: string[], signal: AbortSignal): Promise<Float32Array[]> {
    return embed(poolsOf(services).passages, { folder: await modelFolder(services), texts }, signal);
}

async function embed(pool: Pool, request: EmbedRequest, signal: AbortSignal): Promise<Float32Array[]> {
    const reply = await pool.run(request, signal).catch((error) => {
        throw error instanceof ChildFailure ? new SearchUnavailable('its model stopped answering. Try again.') : error;
    });
    if ('fault' in reply) throw new SearchUnavailable(reply.fault);
    return reply.vectors;
}

function withinWait(folder: Promise<string>, signal: AbortSignal): Promise<string> {
    return new Promise((resolve, reject) => {
        const giveUp = (): void => reject(new SearchUnavailable('its model is still downloading. Try again shortly.'));
        const timer = setTimeout(giveUp, DOWNLOAD_WAIT_MS).unref();
        const stop = (): void => reject(signal.reason);
        signal.addEventListener('abort', stop);
        folder.then(resolve, reject).finally(() => {
            clearTimeout(timer);
            signal.removeEventListener('abort', stop);
        });
    });
}
