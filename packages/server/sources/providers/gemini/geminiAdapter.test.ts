import { expect, test } from 'vitest';
import { expectFixture, type Outcome } from '../../../testing/replyStreams';
import { geminiAdapter } from './geminiAdapter';

test.each<[string, Outcome]>([
    ['text', { text: 'Grüß [PERSON_1] 👋', finish: { reason: 'stop', usage: { inputTokens: 12, outputTokens: 5 } } }],
    ['blockedPrompt', { text: '', finish: { reason: 'content_filter' } }],
    ['recitation', { text: 'Hi', finish: { reason: 'content_filter' } }],
    ['bareError', { text: 'Hi', failure: { message: expect.stringMatching(/it is overloaded$/), retryable: true } }],
    ['cut', { text: 'Hi', failure: { message: 'The reply ended before it was finished', retryable: true } }],
])('reads the stream %s', (name, expected) =>
    expectFixture(geminiAdapter, new URL(`fixtures/${name}.sse`, import.meta.url), expected),
);

test.each(['flash', 'models/flash'])('words a call for %s, with the key in a header', (upstreamModel) => {
    const { url, headers, body } = geminiAdapter.call(
        { protocol: 'gemini', baseUrl: 'https://gemini.example/v1beta', upstreamModel, apiKey: 'k' },
        {
            messages: [
                { role: 'system', text: 'Be brief' },
                { role: 'user', text: 'One' },
                { role: 'assistant', text: 'Two' },
                { role: 'user', text: 'Three' },
            ],
            sampling: { maxTokens: 9 },
        },
    );
    expect(url.href).toBe('https://gemini.example/v1beta/models/flash:streamGenerateContent?alt=sse');
    expect(headers).toEqual({ 'x-goog-api-key': 'k' });
    expect(body).toEqual({
        systemInstruction: { parts: [{ text: 'Be brief' }] },
        contents: [
            { role: 'user', parts: [{ text: 'One' }] },
            { role: 'model', parts: [{ text: 'Two' }] },
            { role: 'user', parts: [{ text: 'Three' }] },
        ],
        generationConfig: { maxOutputTokens: 9 },
    });
});
