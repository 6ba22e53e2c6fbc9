import { type Adapter, addText, tokenSum, urlUnder } from '@/providers/adapter';
import { alternatingTurns } from '@/providers/alternatingTurns';
import { type FinishReason, ProviderError } from '@/providers/provider';

interface Chunk {
    candidates?: { content?: { parts?: { text?: string; thought?: boolean }[] }; finishReason?: string }[];
    promptFeedback?: { blockReason?: string };
    usageMetadata?: { promptTokenCount?: number; candidatesTokenCount?: number; thoughtsTokenCount?: number };
}

const FILTERED = /SAFETY|RECITATION|LANGUAGE|BLOCKLIST|PROHIBITED_CONTENT|SPII/;

function finishReason(reason: string): FinishReason {
    if (reason === 'STOP') return 'stop';
    if (reason === 'MAX_TOKENS') return 'length';
    if (FILTERED.test(reason)) return 'content_filter';
    throw new ProviderError('The provider cut the reply off', true);
}

export const geminiAdapter: Adapter<Chunk> = {
    call({ baseUrl, upstreamModel, apiKey }, { messages, sampling, stop }) {
        const { system, turns } = alternatingTurns(messages);
        const resource = /^(models|tunedModels)\//.test(upstreamModel) ? upstreamModel : `models/${upstreamModel}`;
        const url = urlUnder(baseUrl, `/${resource}:streamGenerateContent`);
        url.searchParams.set('alt', 'sse');
        const { maxTokens, temperature, topP, seed } = sampling;
        return {
            url,
            headers: { ...(apiKey && { 'x-goog-api-key': apiKey }) },
            body: {
                systemInstruction: system ? { parts: [{ text: system }] } : undefined,
                contents: turns.map(({ role, text }) => ({
                    role: role === 'user' ? 'user' : 'model',
                    parts: [{ text }],
                })),
                generationConfig: { maxOutputTokens: maxTokens, temperature, topP, seed, stopSequences: stop },
            },
        };
    },

    read({ candidates, promptFeedback, usageMetadata: usage }, reply) {
        const candidate = candidates?.[0];
        for (const { text, thought } of candidate?.content?.parts ?? []) {
            if (!thought) addText(reply, text);
        }
        if (promptFeedback?.blockReason) reply.reason = 'content_filter';
        if (candidate?.finishReason && candidate.finishReason !== 'FINISH_REASON_UNSPECIFIED') {
            reply.reason = finishReason(candidate.finishReason);
        }
        if (usage) {
            reply.usage = {
                inputTokens: tokenSum(usage.promptTokenCount),
                outputTokens: tokenSum(usage.candidatesTokenCount, usage.thoughtsTokenCount),
            };
        }
    },
};
