import { EventSourceParserStream } from 'eventsource-parser/stream';

// biome-ignore lint/suspicious/noExplicitAny: tests read whatever JSON came back
export type Json = any;

export interface Turn {
    events: { event: string; data: Json }[];
    /** The reply as a client shows it. */
    reply: string;
    /** The last data of each event. */
    last: Record<string, Json>;
}

export async function* readEvents(response: Response): AsyncGenerator<{ event: string; data: Json }> {
    if (response.status !== 200 || !response.body) throw new Error(`${response.status}: ${await response.text()}`);
    const stream = response.body.pipeThrough(new TextDecoderStream()).pipeThrough(new EventSourceParserStream());
    for await (const { event = 'message', data } of stream) {
        yield { event, data: data === '[DONE]' ? data : JSON.parse(data) };
    }
}

export async function readTurn(response: Response, watch?: (event: string, turn: Turn) => unknown): Promise<Turn> {
    const turn: Turn = { events: [], reply: '', last: {} };
    for await (const item of readEvents(response)) {
        turn.events.push(item);
        turn.last[item.event] = item.data;
        if (item.event === 'token') turn.reply += item.data.text;
        else if (item.data.stage === 'generating') turn.reply = '';
        await watch?.(item.event, turn);
    }
    return turn;
}

/** One caller of a running gateway. */
export class ApiClient {
    constructor(
        readonly url: string,
        readonly token = '',
        readonly userId = '',
    ) {}

    send(method: string, path: string, body?: unknown, init: RequestInit = {}): Promise<Response> {
        const headers = new Headers(init.headers);
        if (this.token) headers.set('authorization', `Bearer ${this.token}`);
        if (body === undefined || body instanceof FormData)
            return fetch(this.url + path, { ...init, method, headers, body });
        headers.set('content-type', 'application/json');
        return fetch(this.url + path, { ...init, method, headers, body: JSON.stringify(body) });
    }

    /** The status and body of any answer. */
    async attempt(method: string, path: string, body?: unknown): Promise<{ status: number; body: Json }> {
        const response = await this.send(method, path, body);
        const isJson = response.headers.get('content-type')?.includes('json');
        return { status: response.status, body: await (isJson ? response.json() : response.text()) };
    }

    /** The body of a successful answer. */
    async json(method: string, path: string, body?: unknown): Promise<Json> {
        const answer = await this.attempt(method, path, body);
        if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
        return answer.body;
    }

    async items(path: string): Promise<Json[]> {
        return (await this.json('GET', path)).items;
    }

    async newConversation(): Promise<string> {
        return (await this.json('POST', '/conversations', {})).id;
    }

    /** Sends a prompt to the model `recorded`, in a new conversation unless one is given. */
    async chat(
        text: string,
        fields: Json = {},
        watch?: Parameters<typeof readTurn>[1],
    ): Promise<Turn & { conversationId: string }> {
        const conversationId = fields.conversationId ?? (await this.newConversation());
        const response = await this.send('POST', '/chat', { modelId: 'recorded', ...fields, conversationId, text });
        return { ...(await readTurn(response, watch)), conversationId };
    }

    /** Uploads a file and waits until it is ready or has failed. */
    async upload(name: string, content: string | Uint8Array): Promise<Json> {
        const form = new FormData();
        form.set('file', new Blob([content as string]), name);
        let file = await this.json('POST', '/files', form);
        while (file.status !== 'ready' && file.status !== 'failed') {
            await new Promise((resolve) => setTimeout(resolve, 25));
            file = await this.json('GET', `/files/${file.id}`);
        }
        return file;
    }
}
