import { once } from 'node:events';
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { HEARTBEAT_SECONDS } from '@gateway/contract';
import type { FastifyReply } from 'fastify';

const STALLED_READER_MS = 60_000;

/** A server-sent event response. Its headers go out with the first event, so a refusal before that is plain HTTP. */
export class EventStream {
    private readonly drop = new AbortController();
    private readonly response: ServerResponse;
    private heartbeat: NodeJS.Timeout | undefined;

    constructor(private readonly reply: FastifyReply) {
        this.response = reply.raw;
        if (this.response.destroyed) this.drop.abort();
        this.response.on('close', () => {
            clearInterval(this.heartbeat);
            if (!this.response.writableEnded) this.drop.abort();
        });
    }

    /** Aborts when the client goes away before the end. */
    get dropped(): AbortSignal {
        return this.drop.signal;
    }

    get isOpen(): boolean {
        return this.reply.sent;
    }

    open(): void {
        if (this.isOpen) return;
        this.reply.hijack();
        this.response.writeHead(200, {
            ...(this.reply.getHeaders() as OutgoingHttpHeaders),
            'content-type': 'text/event-stream; charset=utf-8',
            'cache-control': 'no-store, no-transform',
            'x-accel-buffering': 'no',
        });
        if (!this.dropped.aborted) this.heartbeat = setInterval(() => this.write(':\n\n'), HEARTBEAT_SECONDS * 1_000);
    }

    send(data: unknown, event?: string, id?: string): void {
        this.write(`${event ? `event: ${event}\n` : ''}${id ? `id: ${id}\n` : ''}data: ${JSON.stringify(data)}\n\n`);
    }

    write(text: string): void {
        this.open();
        if (!this.response.writableEnded) this.response.write(text);
    }

    /** Waits while the reader is behind, so that no buffer grows. One that stays behind is dropped. */
    async caughtUp(signal: AbortSignal = this.dropped): Promise<void> {
        if (!this.response.writableNeedDrain) return;
        const stalled = setTimeout(() => this.response.destroy(), STALLED_READER_MS);
        await once(this.response, 'drain', { signal }).catch(() => undefined);
        clearTimeout(stalled);
    }

    end(): void {
        this.open();
        clearInterval(this.heartbeat);
        this.response.end();
    }
}
