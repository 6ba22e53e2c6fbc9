import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Json } from './apiClient';

export interface Answer {
    status?: number;
    headers?: Record<string, string>;
    body?: Json;
}

export async function serve(answer: (url: URL, request: IncomingMessage) => Answer | Promise<Answer>) {
    const server = createServer(async (request, response) => {
        const { status = 200, headers, body = '' } = await answer(new URL(request.url ?? '', url), request);
        response
            .writeHead(status, headers)
            .end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return { url, stop: () => server.close().closeAllConnections() };
}

/** What the stand-ins for Microsoft and Google share: tokens that expire, throttling, paging and a log of changes. */
export abstract class FakeService<Item extends { id: string }> {
    url = '';
    items = new Map<string, Item>();
    /** The path and query of each authorised call. */
    calls: string[] = [];
    tokensIssued = 0;
    /** Answers for the next calls, in place of the usual ones. */
    upcoming: Answer[] = [];
    protected changed: string[] = [];
    private readonly callsLeft = new Map<string, number>();
    protected readonly stops: (() => void)[] = [];

    async start(): Promise<this> {
        const server = await serve(async (url, request) => {
            if (request.method === 'POST') {
                const refusal = await this.refuseGrant(url, new URLSearchParams(await text(request)));
                return refusal ?? this.issueToken();
            }
            const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
            const left = this.callsLeft.get(token) ?? 0;
            if (left === 0) return { status: 401, body: { error: { code: 'InvalidAuthenticationToken' } } };
            this.callsLeft.set(token, left - 1);
            this.calls.push(url.pathname + url.search);
            return this.upcoming.shift() ?? this.answer(url, request);
        });
        this.url = server.url;
        this.stops.push(server.stop);
        return this;
    }

    stop(): void {
        for (const stop of this.stops) stop();
    }

    put(item: Partial<Item> & { id: string }): void {
        this.items.set(item.id, { ...this.items.get(item.id), ...item } as Item);
        this.changed.push(item.id);
    }

    remove(id: string): void {
        this.items.delete(id);
        this.changed.push(id);
    }

    /** Two to a page. */
    protected page<Entry>(entries: Entry[], from: number): { entries: Entry[]; next: number | undefined } {
        return { entries: entries.slice(from, from + 2), next: from + 2 < entries.length ? from + 2 : undefined };
    }

    /** It claims to last an hour, and is refused after eight calls. */
    private issueToken(): Answer {
        const token = randomUUID();
        this.callsLeft.set(token, 8);
        this.tokensIssued++;
        return { body: { access_token: token, token_type: 'Bearer', expires_in: 3_599 } };
    }

    protected abstract refuseGrant(url: URL, form: URLSearchParams): Promise<Answer | undefined>;
    protected abstract answer(url: URL, request: IncomingMessage): Answer;
}
