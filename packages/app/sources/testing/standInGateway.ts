import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { http } from '@/gateway/client';

export interface Call {
    route: string;
    // biome-ignore lint/suspicious/noExplicitAny: tests read whatever JSON was sent
    body: any;
    params: Record<string, unknown>;
    signal?: AbortSignal;
}

export class Refusal {
    readonly data: unknown;

    constructor(
        readonly status: number,
        code: string,
        message: string,
    ) {
        this.data = { error: { code, message } };
    }
}

type Reply = object | null | ((call: Call) => unknown);

const pathOf = (url: string): string => url.replace(/^https?:\/\/[^/]+/, '');

/** Answers the app's calls from a table of routes such as "GET /models". A stream's reply is a `ReadableStream`. */
class StandInGateway {
    calls: Call[] = [];
    isReachable = true;
    private replies: Record<string, Reply> = {};

    on(replies: Record<string, Reply>): void {
        Object.assign(this.replies, replies);
    }

    callsTo(route: string): Call[] {
        return this.calls.filter((call) => call.route === route);
    }

    reset(): void {
        this.calls = [];
        this.isReachable = true;
        this.replies = {};
    }

    private async answer(call: Call): Promise<{ status: number; data: unknown }> {
        if (!this.isReachable) throw new AxiosError('Network Error');
        this.calls.push(call);
        const reply = call.route === 'GET /health/ready' ? {} : this.replies[call.route];
        const data = typeof reply === 'function' ? await reply(call) : reply;
        if (reply === undefined) return new Refusal(404, 'not_found', `No reply is scripted for ${call.route}`);
        return data instanceof Refusal ? data : { status: 200, data };
    }

    adapter: AxiosAdapter = async (config) => {
        const route = `${config.method?.toUpperCase()} ${pathOf(config.url ?? '')}`;
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const { status, data } = await this.answer({ route, body, params: config.params ?? {} });
        const response = { status, data, statusText: '', headers: {}, config };
        if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
        return response;
    };

    async fetch(url: string, init: { body: string; signal: AbortSignal }): Promise<unknown> {
        const call = { route: `POST ${pathOf(url)}`, body: JSON.parse(init.body), params: {}, signal: init.signal };
        const { status, data } = await this.answer(call);
        return { ok: status < 400, status, body: data, json: async () => data };
    }
}

export const standIn = new StandInGateway();
http.defaults.adapter = standIn.adapter;
axios.defaults.adapter = standIn.adapter;
