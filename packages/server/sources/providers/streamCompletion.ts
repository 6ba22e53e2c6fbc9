import type { Protocol } from '@gateway/contract';
import { type Dispatcher, request as send } from 'undici';
import { outbound } from '@/outbound';
import type { Adapter } from '@/providers/adapter';
import { anthropicAdapter } from '@/providers/anthropic/anthropicAdapter';
import { networkFailure, statusFailure } from '@/providers/failures';
import { geminiAdapter } from '@/providers/gemini/geminiAdapter';
import { openaiAdapter } from '@/providers/openai/openaiAdapter';
import { type Provider, ProviderError } from '@/providers/provider';
import { readReply } from '@/providers/readReply';

type Body = Dispatcher.ResponseData['body'];

export const ADAPTERS: Record<Protocol, Adapter> = {
    openai: openaiAdapter,
    anthropic: anthropicAdapter,
    gemini: geminiAdapter,
};

const MAX_ERROR_BYTES = 16_000;
const LINGER_MS = 2_000;

/** Providers refuse JSON that holds half a surrogate pair. */
function wellFormedJson(value: unknown): string {
    return JSON.stringify(value).replace(/\\(?:\\|(ud[89a-f][\da-f]{2}))/g, (match, half) => (half ? '\ufffd' : match));
}

async function errorText(body: Body): Promise<string> {
    const giveUp = setTimeout(() => body.destroy(), LINGER_MS);
    let text = '';
    try {
        for await (const bytes of body) {
            text += bytes;
            if (text.length > MAX_ERROR_BYTES) break;
        }
    } catch {
        // The status says enough.
    }
    clearTimeout(giveUp);
    return text;
}

/** The end marker can arrive just before the response's end. Waiting for that keeps the connection for the next call. */
function release(body: Body): void {
    if (body.destroyed) return;
    const giveUp = setTimeout(() => body.destroy(), LINGER_MS).unref();
    body.once('close', () => clearTimeout(giveUp)).resume();
}

export function createProvider(dispatcher: Dispatcher, timeouts: { firstByteMs: number; idleMs: number }): Provider {
    return async function* (endpoint, request, signal) {
        const adapter = ADAPTERS[endpoint.protocol];
        const call = adapter.call(endpoint, request);
        let body: Body | undefined;
        let finished = false;
        try {
            signal.throwIfAborted();
            const response = await send(call.url, {
                dispatcher,
                signal,
                method: 'POST',
                headers: { ...call.headers, 'content-type': 'application/json', accept: 'text/event-stream' },
                body: wellFormedJson(call.body),
                headersTimeout: timeouts.firstByteMs,
                bodyTimeout: timeouts.idleMs,
            });
            body = response.body.on('error', () => undefined);
            if (response.statusCode !== 200)
                throw statusFailure(response.statusCode, response.headers, await errorText(body));
            for await (const events of readReply(adapter, body.iterator({ destroyOnReturn: false }))) {
                finished = events.at(-1)?.type === 'finish';
                yield events;
                if (!finished) signal.throwIfAborted();
            }
        } catch (error) {
            signal.throwIfAborted();
            throw error instanceof ProviderError ? error : networkFailure(error);
        } finally {
            if (body && finished) release(body);
            else body?.destroy();
        }
    };
}

/** The waits are long because a reasoning model, or a local one reading a long prompt, says nothing for a while. */
export const streamCompletion: Provider = createProvider(outbound, { firstByteMs: 120_000, idleMs: 180_000 });
