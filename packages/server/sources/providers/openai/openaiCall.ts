import type { ModelMessage, ModelRequest, ToolDefinition } from '@/app/policy/clearedRequest';
import { type Adapter, urlUnder } from '@/providers/adapter';
import type { Endpoint } from '@/providers/provider';

const OPENAI_HOST = /(^|\.)api\.openai\.com$/;
const AZURE_HOST =
    /\.((openai|cognitiveservices|services\.ai)\.azure\.(com|us|cn)|api\.cognitive\.microsoft\.com|azure-api\.net)$/;

function wireMessage({ role, text, toolCalls, toolCallId }: ModelMessage): object {
    if (!toolCalls?.length) return { role, content: text, tool_call_id: toolCallId };
    const calls = toolCalls.map(({ id, name, arguments: json }) => ({
        id,
        type: 'function',
        function: { name, arguments: json },
    }));
    return { role, content: text || null, tool_calls: calls };
}

function wireTool({ name, description, parameters, strict }: ToolDefinition): object {
    return {
        type: 'function',
        function: { name, description, parameters: parameters ? JSON.parse(parameters) : undefined, strict },
    };
}

function toolFields({ tools, toolChoice, sampling }: ModelRequest): object | undefined {
    if (!tools?.length) return undefined;
    return {
        tools: tools.map(wireTool),
        tool_choice:
            typeof toolChoice === 'object' ? { type: 'function', function: { name: toolChoice.name } } : toolChoice,
        parallel_tool_calls: sampling.parallelToolCalls,
    };
}

function responseFormat({ jsonReply }: ModelRequest): object | undefined {
    if (!jsonReply?.schema) return jsonReply && { type: 'json_object' };
    return {
        type: 'json_schema',
        json_schema: { name: 'reply', schema: JSON.parse(jsonReply.schema), strict: jsonReply.strict },
    };
}

export function openaiCall(
    { baseUrl, upstreamModel, apiKey }: Endpoint,
    request: ModelRequest,
): ReturnType<Adapter['call']> {
    const url = urlUnder(baseUrl, '/chat/completions');
    const isOpenAi = OPENAI_HOST.test(url.hostname);
    const isAzure = AZURE_HOST.test(url.hostname) || url.pathname.includes('/openai/deployments/');
    const { maxTokens, temperature, topP, seed, frequencyPenalty, presencePenalty } = request.sampling;
    return {
        url,
        headers: apiKey ? (isAzure ? { 'api-key': apiKey } : { authorization: `Bearer ${apiKey}` }) : {},
        body: {
            model: upstreamModel,
            messages: request.messages.map(wireMessage),
            stream: true,
            stream_options: { include_usage: true },
            // Some other servers refuse a field that they don't know.
            store: isOpenAi ? false : undefined,
            // OpenAI's reasoning models refuse the old name, and Ollama ignores the new one.
            [isOpenAi || isAzure ? 'max_completion_tokens' : 'max_tokens']: maxTokens,
            temperature,
            top_p: topP,
            seed,
            frequency_penalty: frequencyPenalty,
            presence_penalty: presencePenalty,
            stop: request.stop?.length ? request.stop : undefined,
            response_format: responseFormat(request),
            ...toolFields(request),
        },
    };
}
