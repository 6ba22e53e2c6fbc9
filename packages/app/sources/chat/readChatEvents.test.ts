import { afterEach, expect, it, vi } from 'vitest';
import { readChatEvents, SILENCE_MS, StreamDropped } from './readChatEvents';

const encode = (text: string) => new TextEncoder().encode(text);
const TOKEN = 'event: token\ndata: {"text":"Zoë 👋","restored":[]}\n\n';
const BLOCKED = 'event: blocked\ndata: {"category":"PCI"}\n\n';

function byteByByte(text: string) {
    return new ReadableStream<Uint8Array>({
        start(controller) {
            for (const byte of encode(text)) controller.enqueue(Uint8Array.of(byte));
            controller.close();
        },
    });
}

async function readAll(body: ReadableStream<Uint8Array>) {
    const events = [];
    for await (const batch of readChatEvents(body, new AbortController().signal)) events.push(...batch);
    return events;
}

afterEach(() => vi.useRealTimers());

it('reads events cut anywhere, past comments and unknown events', async () => {
    expect(await readAll(byteByByte(`: beat\n\nevent: later\ndata: {}\n\n${TOKEN}${BLOCKED}`))).toEqual([
        { event: 'token', data: { text: 'Zoë 👋', restored: [] } },
        { event: 'blocked', data: { category: 'PCI' } },
    ]);
});

it('fails a stream that closes without an ending', async () => {
    await expect(readAll(byteByByte(TOKEN))).rejects.toThrow(StreamDropped);
});

it('waits while heartbeats come, and fails once they stop', async () => {
    vi.useFakeTimers();
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    const writer = writable.getWriter();
    const failed = vi.fn();
    readAll(readable).catch(failed);
    for (let beat = 0; beat < 3; beat++) {
        await vi.advanceTimersByTimeAsync(SILENCE_MS - 1);
        await writer.write(encode(': beat\n\n'));
    }
    expect(failed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(SILENCE_MS + 1);
    expect(failed).toHaveBeenCalledWith(expect.any(StreamDropped));
});
