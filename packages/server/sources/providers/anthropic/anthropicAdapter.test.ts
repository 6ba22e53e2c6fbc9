import { expect, test } from 'vitest';
import { expectFixture, type Outcome } from '../../../testing/replyStreams';
import { anthropicAdapter } from './anthropicAdapter';

const usage = { inputTokens: 12, outputTokens: 5 };

test.each<[string, Outcome]>([
    ['text', { text: 'Grüß [PERSON_1] 👋', finish: { reason: 'stop', usage } }],
    ['refusal', { text: '', finish: { reason: 'content_filter', usage } }],
    ['length', { text: 'Hi', finish: { reason: 'length', usage } }],
    ['overloaded', { text: 'Hi', failure: { message: expect.stringMatching(/it is overloaded$/), retryable: true } }],
    ['cut', { text: 'Hi', failure: { message: 'The reply ended before it was finished', retryable: true } }],
])('reads the stream %s', (name, expected) =>
    expectFixture(anthropicAdapter, new URL(`fixtures/${name}.sse`, import.meta.url), expected),
);

test('sends turns that alternate, begin and end with the user, and are never empty', () => {
    const { url, headers, body } = anthropicAdapter.call(
        { protocol: 'anthropic', baseUrl: 'https://api.anthropic.com/v1', upstreamModel: 'm', apiKey: 'k' },
        {
            messages: [
                { role: 'system', text: 'Be brief' },
                { role: 'assistant', text: 'Welcome' },
                { role: 'user', text: 'One' },
                { role: 'assistant', text: ' ' },
                { role: 'system', text: 'Be kind' },
                { role: 'user', text: 'Two' },
                { role: 'assistant', text: 'Well' },
            ],
            sampling: { temperature: 0.2 },
        },
    );
    expect(url.href).toBe('https://api.anthropic.com/v1/messages');
    expect(headers).toEqual({ 'x-api-key': 'k', 'anthropic-version': '2023-06-01' });
    expect(body).toEqual({
        model: 'm',
        max_tokens: 8_192,
        stream: true,
        system: 'Be brief\n\nBe kind',
        messages: [
            { role: 'user', content: 'Begin.' },
            { role: 'assistant', content: 'Welcome' },
            { role: 'user', content: 'One\n\nTwo' },
            { role: 'assistant', content: 'Well' },
            { role: 'user', content: 'Continue.' },
        ],
    });
});
