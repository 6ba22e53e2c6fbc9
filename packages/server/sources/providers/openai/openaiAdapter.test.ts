import { expect, test } from 'vitest';
import { expectFixture, type Outcome } from '../../../testing/replyStreams';
import { openaiAdapter } from './openaiAdapter';

test.each<[string, Outcome]>([
    ['text', { text: 'Grüß [PERSON_1] 👋', finish: { reason: 'stop', usage: { inputTokens: 12, outputTokens: 5 } } }],
    [
        'tools',
        {
            text: '',
            finish: { reason: 'tool_calls' },
            toolCalls: [
                { type: 'toolCall', index: 0, id: 'call_a', name: 'send', arguments: '' },
                { type: 'toolCall', index: 0, arguments: '{"to":' },
                { type: 'toolCall', index: 1, id: 'call_b', name: 'log', arguments: '{}' },
                { type: 'toolCall', index: 0, arguments: '"[EMAIL_1]"}' },
            ],
        },
    ],
    [
        'toolsOneIndex',
        {
            text: '',
            finish: { reason: 'tool_calls' },
            toolCalls: [
                { type: 'toolCall', index: 0, id: 'call_a', name: 'send', arguments: '{"to":' },
                { type: 'toolCall', index: 0, id: 'call_a', arguments: '"a"}' },
                { type: 'toolCall', index: 1, id: 'call_b', name: 'send', arguments: '{"to":' },
                { type: 'toolCall', index: 1, arguments: '"b"}' },
                { type: 'toolCall', index: 2, id: 'call_c', name: 'log', arguments: '{}' },
            ],
        },
    ],
    ['refusal', { text: "I can't help with that.", finish: { reason: 'stop' } }],
    ['azureFiltered', { text: 'Once', finish: { reason: 'content_filter' } }],
    ['vllmReasoning', { text: 'Four.', finish: { reason: 'length' } }],
    ['vllmError', { text: 'Hi', failure: { message: 'The provider reported an error in mid-reply', retryable: true } }],
    ['ollamaCut', { text: 'Hi', failure: { message: 'The reply ended before it was finished', retryable: true } }],
    ['llamaCppError', { text: '', failure: { message: expect.stringContaining('too long'), retryable: false } }],
])('reads the stream %s', (name, expected) =>
    expectFixture(openaiAdapter, new URL(`fixtures/${name}.sse`, import.meta.url), expected),
);

const endpoint = { protocol: 'openai', baseUrl: 'http://models.example/v1', upstreamModel: 'm', apiKey: 'k' } as const;
const request = { messages: [{ role: 'user' as const, text: 'Hi' }], sampling: { maxTokens: 9 } };
const common = {
    model: 'm',
    messages: [{ role: 'user', content: 'Hi' }],
    stream: true,
    stream_options: { include_usage: true },
};
const bearer = { authorization: 'Bearer k' };

test.each([
    [
        'https://api.openai.com/v1',
        'https://api.openai.com/v1/chat/completions',
        bearer,
        { max_completion_tokens: 9, store: false },
    ],
    [
        'https://r.openai.azure.com/openai/v1/',
        'https://r.openai.azure.com/openai/v1/chat/completions',
        { 'api-key': 'k' },
        { max_completion_tokens: 9 },
    ],
    [
        'https://ai.example/openai/deployments/d?api-version=2024-10-21',
        'https://ai.example/openai/deployments/d/chat/completions?api-version=2024-10-21',
        { 'api-key': 'k' },
        { max_completion_tokens: 9 },
    ],
    [
        'http://localhost:11434/v1/chat/completions',
        'http://localhost:11434/v1/chat/completions',
        bearer,
        { max_tokens: 9 },
    ],
])('words a call for %s', (baseUrl, url, headers, fields) => {
    const call = openaiAdapter.call({ ...endpoint, baseUrl }, request);
    expect({ ...call, url: call.url.href }).toEqual({ url, headers, body: { ...common, ...fields } });
});

test('passes on tools, their results and a JSON schema', () => {
    const { body, headers } = openaiAdapter.call(
        { ...endpoint, apiKey: '' },
        {
            messages: [
                { role: 'assistant', text: '', toolCalls: [{ id: 'c', name: 'send', arguments: '{}' }] },
                { role: 'tool', text: 'sent', toolCallId: 'c' },
            ],
            sampling: { parallelToolCalls: false },
            tools: [{ name: 'send', parameters: '{"type":"object"}' }],
            toolChoice: { name: 'send' },
            jsonReply: { schema: '{"type":"array"}', strict: true },
        },
    );
    expect(headers).toEqual({});
    expect(body).toEqual({
        ...common,
        messages: [
            {
                role: 'assistant',
                content: null,
                tool_calls: [{ id: 'c', type: 'function', function: { name: 'send', arguments: '{}' } }],
            },
            { role: 'tool', content: 'sent', tool_call_id: 'c' },
        ],
        tools: [{ type: 'function', function: { name: 'send', parameters: { type: 'object' } } }],
        tool_choice: { type: 'function', function: { name: 'send' } },
        parallel_tool_calls: false,
        response_format: {
            type: 'json_schema',
            json_schema: { name: 'reply', schema: { type: 'array' }, strict: true },
        },
    });
});
