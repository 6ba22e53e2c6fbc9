import { modelFetch } from '@/embedding/modelFetch';
import { perInstance, type Services } from '@/services';

const RETRY_MS = 30_000;

const stateOf = perInstance((): { attempt?: Promise<void>; retryAt: number } => ({ retryAt: 0 }));

/** The folder that holds the embedding model, once it does. A failed download is tried again on a later call. */
export async function modelFolder(services: Services): Promise<string> {
    const { settings, log, lifecycle } = services;
    const { givenDir, cacheDir, hubUrl } = settings.embedding;
    if (givenDir) return givenDir;

    const state = stateOf(services);
    if (Date.now() >= state.retryAt) {
        state.retryAt = Number.POSITIVE_INFINITY;
        const onProgress = (percent: number): void => log.info(`Downloading the search model (23 MB): ${percent}%`);
        state.attempt = modelFetch({ hubUrl, folder: cacheDir, signal: lifecycle.stopping, onProgress });
        state.attempt.catch((err) => {
            state.retryAt = Date.now() + RETRY_MS;
            if (!lifecycle.stopping.aborted) log.warn({ err }, 'The search model is missing; chat works without it');
        });
    }
    await state.attempt;
    return cacheDir;
}
