import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';
import { DocumentError, SourceError } from '@/connectors/connector';
import { readUpToLimit } from '@/connectors/readUpToLimit';
import { outboundFetch } from '@/outbound';

export interface Reply {
    status: number;
    headers: Headers;
    body: Buffer;
}

export interface Service {
    /** As an admin knows it. */
    name: string;
    /** The error's short code. Its message isn't kept, since that can quote a path or a credential. */
    errorCode(body: string): string | undefined;
    /** Codes that mean "try later" under a status that otherwise doesn't. */
    passingCodes: readonly string[];
}

const ATTEMPTS = 6;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 300_000;

/** Calls to one outside service, repeated while it throttles or fails in passing. */
export class SourceHttp {
    constructor(
        private readonly service: Service,
        private readonly signal: AbortSignal,
    ) {}

    /** `prepare` runs before each attempt, since tokens and signatures age. */
    async send(url: string, prepare: () => Promise<RequestInit> | RequestInit = () => ({})): Promise<Reply> {
        for (let attempt = 1; ; attempt++) {
            const reply = await this.attempt(url, await prepare());
            if (!(reply instanceof SourceError) && !this.isPassing(reply)) return reply;
            if (attempt === ATTEMPTS) throw reply instanceof SourceError ? reply : this.failure(reply);
            const asked = reply instanceof SourceError ? 0 : Number(reply.headers.get('retry-after')) * 1_000;
            const pause = asked > 0 ? asked : FIRST_PAUSE_MS * 2 ** (attempt - 1);
            await sleep(Math.min(pause, LONGEST_PAUSE_MS), undefined, { signal: this.signal });
        }
    }

    json<Shape>(reply: Reply, schema: z.ZodType<Shape>): Shape {
        if (reply.status !== 200) throw this.failure(reply);
        try {
            return schema.parse(JSON.parse(reply.body.toString()));
        } catch {
            throw this.garbled();
        }
    }

    /** A refusal to give one document doesn't end the sync. */
    async content(reply: Promise<Reply>): Promise<Buffer> {
        const answer = await reply.catch((error) => {
            throw error instanceof SourceError && error.status === 500 ? new DocumentError(error.message) : error;
        });
        if (answer.status !== 200) throw new DocumentError(this.failure(answer).message);
        return answer.body;
    }

    failure(reply: Reply): SourceError {
        const code = this.codeOf(reply);
        const advice = [400, 401, 403, 404].includes(reply.status)
            ? " Check the connection's settings and rights."
            : '';
        return new SourceError(
            `${this.service.name} answered ${reply.status}${code ? ` (${code})` : ''}.${advice}`,
            reply.status,
        );
    }

    garbled(): SourceError {
        return new SourceError(`${this.service.name} sent a reply that can't be understood`);
    }

    private async attempt(url: string, init: RequestInit): Promise<Reply | SourceError> {
        // A signal for each call, since fetch leaves its listener on the one that it is given.
        const call = new AbortController();
        const abort = (): void => call.abort();
        this.signal.throwIfAborted();
        this.signal.addEventListener('abort', abort);
        try {
            const { status, headers, body } = await outboundFetch(url, { ...init, signal: call.signal });
            return { status, headers, body: await readUpToLimit(body) };
        } catch (error) {
            this.signal.throwIfAborted();
            const code = ((error as Error).cause as NodeJS.ErrnoException | undefined)?.code;
            return new SourceError(`${this.service.name} can't be reached (${code ?? 'no connection'})`);
        } finally {
            this.signal.removeEventListener('abort', abort);
        }
    }

    private isPassing(reply: Reply): boolean {
        if ([429, 500, 502, 503, 504].includes(reply.status)) return true;
        return reply.status >= 400 && this.service.passingCodes.includes(this.codeOf(reply) ?? '');
    }

    private codeOf({ body }: Reply): string | undefined {
        try {
            return this.service.errorCode(body.toString())?.match(/^[\w.]{1,60}$/)?.[0];
        } catch {
            return undefined;
        }
    }
}
