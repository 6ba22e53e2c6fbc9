import { type Adapter, addText, tokenSum, urlUnder } from '@/providers/adapter';
import { alternatingTurns } from '@/providers/alternatingTurns';
import type { FinishReason } from '@/providers/provider';

interface TokenCounts {
    input_tokens?: number;
    cache_creation_input_tokens?: number;
    cache_read_input_tokens?: number;
    output_tokens?: number;
}

interface Chunk {
    type?: string;
    message?: { usage?: TokenCounts };
    content_block?: { type?: string; text?: string };
    delta?: { type?: string; text?: string; stop_reason?: string | null };
    usage?: TokenCounts;
}

/** The format requires a cap. */
const DEFAULT_MAX_TOKENS = 8_192;

const FINISH_REASONS = new Map<string, FinishReason>([
    ['max_tokens', 'length'],
    ['model_context_window_exceeded', 'length'],
    ['refusal', 'content_filter'],
]);

export const anthropicAdapter: Adapter<Chunk> = {
    // Leaving such a sequence out would let the reply run past it.
    objection: ({ stop }) =>
        stop?.some((sequence) => !sequence.trim())
            ? "Anthropic-format models can't stop at white space alone; change stop, or choose another model"
            : undefined,

    call({ baseUrl, upstreamModel, apiKey }, { messages, sampling, stop }) {
        const { system, turns } = alternatingTurns(messages);
        return {
            url: urlUnder(baseUrl, '/messages'),
            headers: { 'anthropic-version': '2023-06-01', ...(apiKey && { 'x-api-key': apiKey }) },
            // No temperature or top_p: newer models refuse them.
            body: {
                model: upstreamModel,
                max_tokens: sampling.maxTokens ?? DEFAULT_MAX_TOKENS,
                stream: true,
                system: system || undefined,
                messages: turns.map(({ role, text }) => ({ role, content: text })),
                stop_sequences: stop?.length ? stop : undefined,
            },
        };
    },

    read({ type, message, content_block: block, delta, usage = message?.usage }, reply) {
        if (block?.type === 'text') addText(reply, block.text);
        if (delta?.type === 'text_delta') addText(reply, delta.text);
        if (delta?.stop_reason) reply.reason = FINISH_REASONS.get(delta.stop_reason) ?? 'stop';
        if (usage) {
            // Counts are cumulative, and later events may leave out the input.
            const input = tokenSum(
                usage.input_tokens,
                usage.cache_creation_input_tokens,
                usage.cache_read_input_tokens,
            );
            reply.usage = {
                inputTokens: Math.max(input, reply.usage?.inputTokens ?? 0),
                outputTokens: tokenSum(usage.output_tokens),
            };
        }
        if (type === 'message_stop') reply.ended = true;
    },
};
