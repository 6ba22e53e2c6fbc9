import { type Adapter, addText, type Reply, tokenSum } from '@/providers/adapter';
import { openaiCall } from '@/providers/openai/openaiCall';
import { type FinishReason, ProviderError } from '@/providers/provider';

interface ToolCallDelta {
    index?: number;
    id?: string | null;
    function?: { name?: string | null; arguments?: string | null };
}

interface Chunk {
    choices?: {
        delta?: { content?: string | null; refusal?: string | null; tool_calls?: ToolCallDelta[] | null };
        finish_reason?: string | null;
    }[];
    usage?: { prompt_tokens?: number; completion_tokens?: number } | null;
}

const MAX_TOOL_CALLS = 1_000;

function finishReason(reason: string): FinishReason {
    if (reason === 'error' || reason === 'abort') throw new ProviderError('The provider gave up in mid-reply', true);
    return reason === 'length' || reason === 'tool_calls' || reason === 'content_filter' ? reason : 'stop';
}

/** Some servers give every call the index 0, so a new id with a name is a new call. Others change ids in mid-call. */
function callIndex({ toolCalls }: Reply, place: number, id: string | undefined): number {
    const index = toolCalls.findLastIndex((call) => call.place === place && (!id || !call.id || call.id === id));
    const known = toolCalls[index];
    if (!known) return toolCalls.push({ place, id }) - 1;
    known.id ??= id;
    return index;
}

function addToolCall(reply: Reply, call: ToolCallDelta, position: number): void {
    const place = call.index ?? position;
    const [id, name, json] = [call.id, call.function?.name, call.function?.arguments].map((part) => part || undefined);
    const isText = [id, name, json].every((part) => part === undefined || typeof part === 'string');
    if (!isText || !Number.isInteger(place) || place < 0 || place >= MAX_TOOL_CALLS) throw new TypeError('Not a call');
    const index = callIndex(reply, place, name && id);
    if (index >= MAX_TOOL_CALLS) throw new TypeError('Too many calls');
    reply.events.push({ type: 'toolCall', index, id, name, arguments: json ?? '' });
}

/** OpenAI, Azure OpenAI, vLLM, Ollama and llama.cpp. Reasoning deltas are left out. */
export const openaiAdapter: Adapter<Chunk> = {
    call: openaiCall,
    read({ choices, usage }, reply) {
        const choice = choices?.[0];
        addText(reply, choice?.delta?.content || choice?.delta?.refusal);
        choice?.delta?.tool_calls?.forEach((call, position) => {
            addToolCall(reply, call, position);
        });
        if (choice?.finish_reason) reply.reason = finishReason(choice.finish_reason);
        if (usage)
            reply.usage = {
                inputTokens: tokenSum(usage.prompt_tokens),
                outputTokens: tokenSum(usage.completion_tokens),
            };
    },
};
