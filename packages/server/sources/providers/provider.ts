import type { Protocol } from '@gateway/contract';
import type { ClearedRequest } from '@/app/policy/clearedRequest';

export interface Endpoint {
    protocol: Protocol;
    baseUrl: string;
    upstreamModel: string;
    apiKey: string;
}

export type FinishReason = 'stop' | 'length' | 'tool_calls' | 'content_filter';

export interface Usage {
    inputTokens: number;
    outputTokens: number;
}

export type ProviderEvent =
    | { type: 'text'; text: string }
    | { type: 'toolCall'; index: number; id?: string; name?: string; arguments: string }
    | { type: 'finish'; reason: FinishReason; usage?: Usage };

/**
 * Yields the events of each network chunk together, and reads no further until asked. The last event is the only
 * `finish`. It throws a ProviderError on any failure, and the signal's reason when aborted.
 */
export type Provider = (
    endpoint: Endpoint,
    request: ClearedRequest,
    signal: AbortSignal,
) => AsyncIterable<ProviderEvent[]>;

/** Its message is the cause, for admins, and holds nothing that the provider might have echoed. */
export class ProviderError extends Error {
    constructor(
        message: string,
        readonly retryable: boolean,
        readonly retryAfterMs?: number,
    ) {
        super(message);
    }
}

/** The provider refused the request as too long for the model's context. */
export class ContextExceeded extends ProviderError {}
