import { type ChatEvent, type ChatEventName, chatEventSchemas, HEARTBEAT_SECONDS } from '@gateway/contract';
import { createParser } from 'eventsource-parser';

/** Two missed heartbeats, with some slack for a slow link. */
export const SILENCE_MS = HEARTBEAT_SECONDS * 2_500;

const ENDINGS: ChatEventName[] = ['done', 'blocked', 'error'];

export class StreamDropped extends Error {}

/** Rejects as soon as `signal` aborts, or if `pending` takes longer than the gateway ever stays silent. */
export function unlessDropped<Result>(pending: Promise<Result>, signal: AbortSignal): Promise<Result> {
    let drop = (): void => undefined;
    const dropped = new Promise<never>((_resolve, reject) => {
        drop = () => reject(new StreamDropped());
    });
    const timer = setTimeout(drop, signal.aborted ? 0 : SILENCE_MS);
    signal.addEventListener('abort', drop);
    return Promise.race([pending, dropped]).finally(() => {
        clearTimeout(timer);
        signal.removeEventListener('abort', drop);
    });
}

/** Yields the events of each network chunk together, and throws unless the stream ends with an ending event. */
export async function* readChatEvents(
    body: ReadableStream<Uint8Array>,
    signal: AbortSignal,
): AsyncGenerator<ChatEvent[]> {
    const reader = body.getReader();
    const decoder = new TextDecoder();
    const arrived: ChatEvent[] = [];
    const parser = createParser({
        onEvent({ event = '', data }) {
            // An event that a newer gateway has added is skipped.
            if (!Object.hasOwn(chatEventSchemas, event)) return;
            arrived.push({
                event,
                data: chatEventSchemas[event as ChatEventName].parse(JSON.parse(data)),
            } as ChatEvent);
        },
    });
    for (;;) {
        const { done, value } = await unlessDropped(reader.read(), signal);
        if (done) throw new StreamDropped();
        parser.feed(decoder.decode(value, { stream: true }));
        const events = arrived.splice(0);
        if (events.length > 0) yield events;
        if (events.some(({ event }) => ENDINGS.includes(event))) return;
    }
}
