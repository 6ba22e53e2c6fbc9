import type { ModelRequest } from '@/app/policy/clearedRequest';
import type { Endpoint, FinishReason, ProviderEvent, Usage } from '@/providers/provider';

/** What has been read of one reply. */
export interface Reply {
    /** Not yet handed on. */
    events: ProviderEvent[];
    /** The tool calls begun, with the index that the provider gave each. */
    toolCalls: { place: number; id?: string }[];
    reason?: FinishReason;
    usage?: Usage;
    /** Set at the end marker, after which nothing is read. */
    ended: boolean;
}

/** One wire format. Transport, event framing and errors are shared. */
export interface Adapter<Chunk = never> {
    /** Why the format can't take this request, in words for the caller. */
    objection?(request: ModelRequest): string | undefined;
    call(endpoint: Endpoint, request: ModelRequest): { url: URL; headers: Record<string, string>; body: unknown };
    /** Takes the JSON of one event, which need not have the shape that it should. */
    read(chunk: Chunk, reply: Reply): void;
}

/** Keeps the address's query, and accepts an address that was pasted with `path` already on it. */
export function urlUnder(baseUrl: string, path: string): URL {
    const url = new URL(baseUrl);
    const base = url.pathname.replace(/\/+$/, '');
    url.pathname = base.endsWith(path) ? base : base + path;
    return url;
}

export function addText(reply: Reply, text: string | null | undefined): void {
    if (!text) return;
    if (typeof text !== 'string') throw new TypeError('Not text');
    reply.events.push({ type: 'text', text });
}

export function tokenSum(...counts: (number | undefined)[]): number {
    return counts.reduce((sum: number, count = 0) => (Number.isSafeInteger(count) && count > 0 ? sum + count : sum), 0);
}
