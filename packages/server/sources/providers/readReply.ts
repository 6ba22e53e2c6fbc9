import { createParser } from 'eventsource-parser';
import type { Adapter, Reply } from '@/providers/adapter';
import { streamFailure } from '@/providers/failures';
import { ProviderError, type ProviderEvent } from '@/providers/provider';

/** Room for a whole tool call in one event, as Ollama sends it. */
export const MAX_EVENT_CHARS = 2_000_000;
const MAX_STRAY_CHARS = 16_000;

/** Turns a response's bytes into events. What came before a failure is yielded before it is thrown. */
export async function* readReply(adapter: Adapter, body: AsyncIterable<Uint8Array>): AsyncGenerator<ProviderEvent[]> {
    const reply: Reply = { events: [], toolCalls: [], ended: false };
    let failure: ProviderError | undefined;
    let isEventStream = false;
    // Lines outside the framing: Gemini and older llama.cpp report errors there.
    let stray = '';

    const decoder = new TextDecoder();
    const parser = createParser({
        maxBufferSize: MAX_EVENT_CHARS,
        onEvent({ event, data }) {
            isEventStream = true;
            if (!failure && !reply.ended) failure = readEvent(adapter, reply, event, data);
        },
        onError({ type, line }) {
            if (type === 'max-buffer-size-exceeded')
                failure ??= new ProviderError('The provider sent an oversized event', false);
            else if (!reply.ended && stray.length < MAX_STRAY_CHARS) stray += line?.slice(0, MAX_STRAY_CHARS) ?? '';
        },
    });

    for await (const bytes of body) {
        parser.feed(decoder.decode(bytes, { stream: true }));
        if (failure || reply.ended) break;
        if (reply.events.length > 0) yield reply.events.splice(0);
    }
    if (!failure && !reply.ended) parser.feed('\n\n');

    if (/^error:|"error" ?:/.test(stray)) failure ??= streamFailure(stray);
    if (!isEventStream && /^\s*[<{[]/.test(stray))
        failure ??= new ProviderError("The provider didn't answer with an event stream; check the address", false);
    if (!failure && reply.reason) {
        yield [...reply.events, { type: 'finish', reason: reply.reason, usage: reply.usage }];
        return;
    }
    if (reply.events.length > 0) yield reply.events;
    throw failure ?? new ProviderError('The reply ended before it was finished', true);
}

function readEvent(adapter: Adapter, reply: Reply, name: string | undefined, data: string): ProviderError | undefined {
    if (name === 'error') return streamFailure(data);
    if (data === '[DONE]') reply.ended = true;
    if (reply.ended || data === '') return undefined;
    try {
        const chunk = JSON.parse(data);
        if (chunk.error || chunk.object === 'error') return streamFailure(data);
        adapter.read(chunk as never, reply);
        return undefined;
    } catch (error) {
        return error instanceof ProviderError
            ? error
            : new ProviderError("The provider sent an event that can't be read", true);
    }
}
