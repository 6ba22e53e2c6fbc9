import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Json } from './apiClient';

export interface RecordedCall {
    body: Json;
    /** The last user message. */
    prompt: string;
    closedEarly: boolean;
}

export interface Script {
    /** The reply, by default an echo of the prompt. */
    text?: string;
    /** Sends the reply as the arguments of a call to this tool. */
    tool?: string;
    chunkChars?: number;
    pauseMs?: number;
    status?: number;
    finishReason?: string;
    /** After the text: `cut` closes without the end marker, and `hang` never ends. */
    ending?: 'cut' | 'hang';
}

/** An OpenAI-format model and an Expo push endpoint on loopback, which keep all that they receive. */
export class RecordingProvider {
    calls: RecordedCall[] = [];
    pushes: Json[] = [];
    script: (call: RecordedCall) => Script | Promise<Script> = () => ({});
    url = '';
    private readonly server = createServer((request, response) =>
        this.answer(request, response).catch(() => response.destroy()),
    );

    static async start(): Promise<RecordingProvider> {
        const provider = new RecordingProvider();
        await once(provider.server.listen(0, '127.0.0.1'), 'listening');
        provider.url = `http://127.0.0.1:${(provider.server.address() as AddressInfo).port}`;
        return provider;
    }

    /** Every request body since the last reset, as JSON. */
    get received(): string {
        return JSON.stringify(this.calls.map(({ body }) => body));
    }

    reset(): void {
        this.calls = [];
        this.pushes = [];
        this.script = () => ({});
    }

    stop(): void {
        this.server.close().closeAllConnections();
    }

    private async answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
        const body: Json = await json(request);
        if (request.url?.startsWith('/push')) {
            const messages = Array.isArray(body) ? body : [];
            this.pushes.push(...messages);
            const data = messages.map(() => ({ status: 'ok', id: crypto.randomUUID() }));
            response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify({ data }));
            return;
        }
        const prompt = body.messages.findLast(({ role }: Json) => role === 'user')?.content ?? '';
        const call = { body, prompt, closedEarly: false };
        this.calls.push(call);
        response.once('close', () => {
            call.closedEarly = !response.writableEnded;
        });
        await play({ text: prompt, ...(await this.script(call)) }, response);
    }
}

async function play(script: Script, response: ServerResponse): Promise<void> {
    const {
        text = '',
        tool,
        chunkChars = 3,
        pauseMs,
        status,
        ending,
        finishReason = tool ? 'tool_calls' : 'stop',
    } = script;
    if (status) {
        response.writeHead(status, { 'content-type': 'application/json' }).end('{"error":{"message":"scripted"}}');
        return;
    }
    const emit = (delta: Json, reason: string | null = null): boolean =>
        response.write(`data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: reason }] })}\n\n`);
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    emit(
        tool
            ? { tool_calls: [{ index: 0, id: 'call_a', type: 'function', function: { name: tool, arguments: '' } }] }
            : { role: 'assistant' },
    );
    for (let at = 0; at < text.length && !response.destroyed; at += chunkChars) {
        const piece = text.slice(at, at + chunkChars);
        emit(tool ? { tool_calls: [{ index: 0, function: { arguments: piece } }] } : { content: piece });
        if (pauseMs) await sleep(pauseMs);
    }
    if (ending === 'hang') return;
    if (!ending) emit({}, finishReason);
    response.end(ending ? undefined : 'data: [DONE]\n\n');
}
