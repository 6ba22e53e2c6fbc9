import { afterAll, beforeAll, expect, test } from 'vitest';
import { ApiClient } from '../../testing/apiClient';
import { startTestGateway, type TestGateway } from '../../testing/testGateway';

/** Who gets past the door of each route. A new route fails the first test until it has a place here. */
const ROUTES = {
    'nobody member viewer admin key': `
        GET /  GET /app  GET /app/*  GET /openapi.json  GET /health/live  GET /health/ready  GET /idp/*  POST /idp/*
        GET /auth/info  POST /auth/resolve  POST /auth/exchange  POST /auth/stand-in`,
    'member viewer admin': `
        POST /auth/sign-out  GET /me  PATCH /me  GET /me/training  GET /groups  GET /models  POST /devices
        GET /api-keys  POST /api-keys  DELETE /api-keys/:id
        GET /conversations  POST /conversations  GET /conversations/:id  PATCH /conversations/:id  DELETE /conversations/:id
        GET /conversations/:id/messages  GET /messages/:id/originals  GET /messages/:id/model-view
        POST /chat  POST /chat/confirm  POST /chat/retry  DELETE /chat/:id
        POST /files  GET /files/:id  DELETE /files/:id  GET /connections  GET /sources/:id
        GET /assistants  POST /assistants  GET /assistants/:id  PUT /assistants/:id  DELETE /assistants/:id`,
    'viewer admin': 'GET /insights  GET /insights/settings  GET /insights/sample',
    admin: `
        GET /policies  PUT /policies  POST /policies/preview  GET /access  PUT /access  GET /users  PATCH /users/:id
        POST /models  PATCH /models/:id  DELETE /models/:id  POST /models/:id/test
        POST /connections  PATCH /connections/:id  DELETE /connections/:id  POST /connections/:id/sync
        GET /connections/:id/settings  PUT /connections/:id/settings
        GET /audit  GET /audit/live  GET /audit/export  PUT /insights/settings
        GET /alerts  GET /alert-recipients  GET /alert-rules  POST /alert-rules  DELETE /alert-rules/:id`,
    key: 'GET /v1/models  POST /v1/chat/completions',
};
const rows = Object.entries(ROUTES).flatMap(([callers, routes]) =>
    routes.match(/[A-Z]+ \S+/g).map((route) => [route, callers]),
);

let gateway: TestGateway;
let key: ApiClient;

beforeAll(async () => {
    gateway = await startTestGateway();
    key = new ApiClient(gateway.url, (await gateway.admin.json('POST', '/api-keys', { name: 'script' })).key);
});
afterAll(() => gateway.stop());

test('every route has a row', () => {
    expect([...gateway.api.routeAccess.keys()].sort()).toEqual(rows.map(([route]) => route).sort());
});

test.each(rows)('%s admits: %s', async (route, admitted) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(':id', crypto.randomUUID()).replace('*', 'x');
    const callers = {
        nobody: new ApiClient(gateway.url),
        member: await gateway.signIn('member'),
        viewer: await gateway.signIn('viewer'),
        admin: await gateway.signIn('admin'),
        key,
    };
    for (const [name, caller] of Object.entries(callers)) {
        const response = await caller.send(method, path, /^(GET|DELETE)/.test(method) ? undefined : {}, {
            redirect: 'manual',
        });
        await response.body?.cancel();
        const hasWrongCredential = name === 'nobody' || (name === 'key') !== (admitted === 'key');
        if (admitted.includes(name)) expect([401, 403, 500], name).not.toContain(response.status);
        else expect(response.status, name).toBe(hasWrongCredential ? 401 : 403);
    }
});

test('the OpenAPI document has the contract, with its schemas', async () => {
    const { paths, components } = await new ApiClient(gateway.url).json('GET', '/openapi.json');
    expect(paths['/chat'].post.requestBody.content['application/json'].schema.required).toEqual([
        'conversationId',
        'text',
    ]);
    expect(Object.keys(components.schemas['ChatEvent.token'].properties)).toEqual(['text', 'restored']);
});

test('replies and streams are same-origin and never cached', async () => {
    const headers = { origin: 'https://elsewhere.example' };
    const prompt = { conversationId: await gateway.admin.newConversation(), text: 'Hello', modelId: 'recorded' };
    for (const response of [
        await gateway.admin.send('GET', '/conversations', undefined, { headers }),
        await gateway.admin.send('POST', '/chat', prompt, { headers }),
    ]) {
        await response.text();
        expect(response.headers.get('access-control-allow-origin')).toBeNull();
        expect(response.headers.get('cache-control')).toContain('no-store');
        expect(response.headers.get('content-security-policy')).toContain("script-src 'self';");
    }
});

test.each([
    ['{"text": "Jane', 'Body is not valid JSON'],
    ['{"conversationId": "x", "text": "Jane"}', 'conversationId: Invalid UUID'],
])('a bad body gets the cause and none of its text: %s', async (body, cause) => {
    const headers = { authorization: `Bearer ${gateway.admin.token}`, 'content-type': 'application/json' };
    const response = await fetch(`${gateway.url}/chat`, { method: 'POST', headers, body });
    const { error } = await response.json();
    expect([response.status, error.code]).toEqual([400, 'bad_input']);
    expect(error.message).toContain(cause);
    expect(error.message + gateway.logLines).not.toContain('Jane');
});
