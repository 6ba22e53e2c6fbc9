import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import type { ClearedRequest } from '@/app/policy/clearedRequest';
import { outbound } from '@/outbound';
import { outcomeOf } from '../../testing/replyStreams';
import { createProvider, streamCompletion } from './streamCompletion';

const piece = (content: string) => `data: ${JSON.stringify({ choices: [{ delta: { content } }] })}\n\n`;
const END = 'data: {"choices":[{"delta":{},"finish_reason":"stop"}]}\n\ndata: [DONE]\n\n';

let answer: RequestListener;
const server = createServer((request, response) => answer(request, response));
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function call({ provider = streamCompletion, signal = new AbortController().signal, text = 'Hi' } = {}) {
    const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
    const request = { messages: [{ role: 'user', text }], sampling: {} } as ClearedRequest;
    return provider({ protocol: 'openai', baseUrl, upstreamModel: 'm', apiKey: 'sk-secret' }, request, signal);
}

test('keeps the connection for later calls, even when the response ends after its end marker', async () => {
    const sockets = new Set();
    for (let turn = 0; turn < 6; turn++) {
        const opened = new Promise<ServerResponse>((resolve) => {
            answer = (request, response) => {
                sockets.add(request.socket);
                response.write(piece('Hi') + END);
                resolve(response);
            };
        });
        expect((await outcomeOf(call())).text).toBe('Hi');
        await once((await opened).end(), 'close');
        await sleep(5);
    }
    expect(sockets.size).toBeLessThan(4);
});

test.each([
    [401, {}, 'Incorrect key sk-secret', false, undefined, '401: the key was refused'],
    [400, {}, '{"error":{"code":"context_length_exceeded","message":"Jane Roe"}}', false, undefined, 'too long'],
    [429, { 'retry-after': '7' }, '', true, 7_000, 'rate limit'],
    [429, { 'retry-after': '7', 'retry-after-ms': '250' }, '', true, 250, 'rate limit'],
    [429, {}, '{"error":{"details":[{"retryDelay": "58s"}]}}', true, 58_000, 'rate limit'],
    [429, {}, '{"error":{"type":"insufficient_quota"}}', false, undefined, 'out of credit'],
    [503, { 'retry-after': 'Wed, 21 Oct 2015 07:28:00 GMT' }, '', true, 0, 'overloaded'],
    [500, { 'x-should-retry': 'false' }, '', false, undefined, '500'],
    [529, {}, '', true, undefined, 'overloaded'],
    [307, { location: '/elsewhere' }, '', false, undefined, "redirects aren't followed"],
])('reports a %i with %j and %j', async (status, headers, body, retryable, retryAfterMs, cause) => {
    answer = vi.fn((_, response) => response.writeHead(status, headers).end(body));
    const error = await call()
        [Symbol.asyncIterator]()
        .next()
        .catch((thrown) => thrown);
    expect(error).toMatchObject({ retryable, retryAfterMs, message: expect.stringContaining(cause) });
    expect(error.message).not.toMatch(/sk-secret|Jane/);
    expect(answer).toHaveBeenCalledOnce();
});

test.each<[string, RequestListener]>([
    ["didn't start to answer", () => undefined],
    ['fell silent', (_, response) => response.write(piece('Hi'))],
    ['broke', (_, response) => response.write(piece('Hi'), () => response.destroy())],
])('fails, to be retried, when the provider %s', async (cause, behaviour) => {
    answer = behaviour;
    const { failure } = await outcomeOf(
        call({ provider: createProvider(outbound, { firstByteMs: 900, idleMs: 900 }) }),
    );
    expect(failure).toEqual({ message: expect.stringContaining(cause), retryable: true });
});

test.each(['aborts', 'stops reading'])('hangs up when the caller %s', async (how) => {
    const closed = new Promise((resolve) => {
        answer = (_, response) => response.on('close', resolve).write(piece('Hi'));
    });
    const stop = new AbortController();
    const events = call({ signal: stop.signal })[Symbol.asyncIterator]();
    await events.next();
    if (how === 'aborts') {
        const waiting = events.next();
        stop.abort('stopped');
        await expect(waiting).rejects.toBe('stopped');
    } else await events.return?.();
    await closed;
});

test('reads no further than it is asked to', async () => {
    const total = 1_000;
    let written = 0;
    answer = async (_, response) => {
        for (; written < total && !response.destroyed; written++) {
            if (!response.write(piece('x'.repeat(64_000)))) await once(response, 'drain');
        }
    };
    const events = call()[Symbol.asyncIterator]();
    await events.next();
    for (let before = -1; before !== written; await sleep(100)) before = written;
    expect(written).toBeLessThan(total / 2);
    await events.return?.();
});

test('holds many streams open at once', async () => {
    const waiting: ServerResponse[] = [];
    answer = (_, response) => {
        if (waiting.push(response) === 300) for (const each of waiting) each.end(piece('Hi') + END);
    };
    const outcomes = await Promise.all(Array.from({ length: 300 }, () => outcomeOf(call())));
    expect(new Set(outcomes.map(({ text }) => text))).toEqual(new Set(['Hi']));
});

test('replaces half a surrogate pair, and nothing else', async () => {
    answer = async (request, response) => {
        const { messages } = (await json(request)) as { messages: [{ content: string }] };
        response.end(piece(messages[0].content) + END);
    };
    expect((await outcomeOf(call({ text: 'a\ud83d \\ud83d \\\udc00 👋\0' }))).text).toBe(
        'a\ufffd \\ud83d \\\ufffd 👋\0',
    );
});
