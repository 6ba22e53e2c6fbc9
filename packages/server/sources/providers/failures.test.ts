import { expect, test } from 'vitest';
import { statusFailure, streamFailure } from './failures';
import { ContextExceeded } from './provider';

test.each([
    ['OpenAI', { code: 'context_length_exceeded' }],
    ['Anthropic', { message: 'prompt is too long: 208310 tokens > 200000 maximum' }],
    ['Anthropic', { message: 'input length and `max_tokens` exceed context limit: 195000 + 8192 > 200000' }],
    ['Gemini', { message: 'The input token count (1200000) exceeds the maximum number of tokens allowed (1048576).' }],
    ['vLLM', { message: "This model's maximum context length is 2048 tokens." }],
    ['vLLM', { message: "However, the model's context length is only 2048 tokens" }],
    ['vLLM', { message: 'The decoder prompt (length 9000) is longer than the maximum model length of 8192.' }],
    ['llama.cpp', { type: 'exceed_context_size_error' }],
    ['llama.cpp', { message: 'the request exceeds the available context size, try increasing it' }],
])('knows that %s finds a request too long from %j', (_, error) => {
    const body = JSON.stringify({ error });
    for (const failure of [statusFailure(400, {}, body), streamFailure(body)]) {
        expect(failure).toBeInstanceOf(ContextExceeded);
        expect(failure.retryable).toBe(false);
    }
});

test('takes no other refusal for that', () => {
    expect(statusFailure(400, {}, '{"error":{"code":"unsupported_value"}}')).not.toBeInstanceOf(ContextExceeded);
});
