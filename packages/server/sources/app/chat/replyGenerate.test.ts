import { once } from 'node:events';
import { createServer } from 'node:http';
import OpenAI from 'openai';
import { expect, onTestFinished, test } from 'vitest';
import { gateway, lastSent, useChatGateway, user } from '../../../testing/chatSuite';

useChatGateway();

async function complete(fields) {
    const { key } = await user.json('POST', '/api-keys', { name: 'editor' });
    const client = new OpenAI({ baseURL: `${gateway.url}/v1`, apiKey: key, maxRetries: 0 });
    return client.chat.completions.create({ messages: [{ role: 'user', content: 'Summarise this' }], ...fields });
}

/** Auto tries it first for the prompt above. */
async function addFirstChoice(id: string, fields) {
    await gateway.addModel(id, { strengths: ['summarising'], ...fields });
    onTestFinished(() => gateway.admin.json('DELETE', `/models/${id}`));
}

test("names a provider's refusal of a long request in our own words, and Auto moves on", async () => {
    let calls = 0;
    const server = createServer((_, response) => {
        calls++;
        response.writeHead(400).end('{"error":{"code":"context_length_exceeded","message":"echoed"}}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    await addFirstChoice('short', { baseUrl: `http://127.0.0.1:${server.address().port}/v1` });

    expect((await complete({ model: 'auto' })).model).toBe('recorded');
    expect(calls).toBe(1);
    for (const stream of [false, true]) {
        const error = await complete({ model: 'short', stream }).catch((thrown) => thrown);
        expect(error).toMatchObject({ status: 400, code: 'context_length_exceeded' });
        expect(JSON.stringify(error.error)).not.toContain('echoed');
    }
    expect((await user.chat('Hi', { modelId: 'short' })).last.error.code).toBe('too_long');
});

test('refuses a stop at white space for an Anthropic model, which Auto passes over', async () => {
    await addFirstChoice('other-format', { protocol: 'anthropic' });
    await expect(complete({ model: 'other-format', stop: ['END', '\n'] })).rejects.toMatchObject({
        status: 400,
        message: expect.stringContaining('white space'),
    });
    expect((await complete({ model: 'auto', stop: '\n' })).model).toBe('recorded');
    expect(gateway.provider.calls.map(({ body }) => [body.model, body.stop])).toEqual([['recorded', ['\n']]]);
});

test('keeps the roles alternating after a prompt that got no reply', async () => {
    gateway.provider.script = () => ({ status: 400 });
    const { conversationId } = await user.chat('first');
    gateway.provider.reset();
    await user.chat('second', { conversationId });
    expect(lastSent()).toEqual(['first', '(No text.)', 'second']);
});
