import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { modelEndpoint, modelFind } from '@/app/models/modelEndpoint';
import { createLog } from '@/log';
import { PHONE_REDIRECT, parseOrganisation } from '@/organisation';
import { readSettings } from '@/settings';
import { type Gateway, startGateway } from '@/startGateway';
import { auditEvents, tenants } from '@/storage/schema';
import { ApiClient } from '../../../testing/apiClient';
import { Browser, beginSignIn } from '../../../testing/hostedSignIn';
import {
    CLIENT_SECRET,
    type Person,
    startOrganisationProvider,
    WEB_REDIRECT,
} from '../../../testing/organisationProvider';
import { createTestDatabase } from '../../../testing/testDatabase';
import { identityProviderCheck, identitySource } from './identityProvider';
import { organisationApply } from './organisationApply';

const folder = mkdtempSync(join(tmpdir(), 'gateway-sign-in-'));
const model = {
    id: 'own',
    provider: 'Us',
    displayName: 'Own',
    protocol: 'openai',
    baseUrl: 'http://127.0.0.1:9/v1',
    upstreamModel: 'own',
    apiKey: { env: 'KEY' },
    groups: ['Sales'],
};
let provider: Awaited<ReturnType<typeof startOrganisationProvider>>;
let gateway: Gateway;
let anyone: ApiClient;

function organisation(signIn = {}, fields = {}, KEY = 'first-key') {
    const defaults = {
        issuer: provider.issuer,
        clientId: 'public',
        redirectUris: [WEB_REDIRECT, PHONE_REDIRECT],
        roles: { admin: ['Gateway.Admin'], viewer: ['Gateway.Viewer'] },
    };
    const json = {
        name: 'Example',
        domain: 'example.org',
        signIn: { ...defaults, ...signIn },
        models: [model],
        ...fields,
    };
    return parseOrganisation(json, { KEY, SECRET: CLIENT_SECRET, WRONG: 'wrong' });
}

function configure(signIn = {}) {
    Object.assign(identitySource(gateway.services), { signIn: organisation(signIn).signIn, found: undefined });
}

async function returnFromProvider(person: Person, redirectUri = WEB_REDIRECT) {
    provider.person = person;
    const { url, proof } = beginSignIn(
        await anyone.json('POST', '/auth/resolve', { domain: 'Example.org' }),
        redirectUri,
    );
    return { ...proof, callbackUrl: (await new Browser().visit(url)).url };
}

const exchange = (body: unknown) => anyone.attempt('POST', '/auth/exchange', body);
const signIn = async (person: Person, redirectUri?: string) =>
    (await exchange(await returnFromProvider(person, redirectUri))).body;
const named = (...names: string[]) => names.map((name) => ({ name }));

beforeAll(async () => {
    provider = await startOrganisationProvider();
    const server = process.env.TEST_DATABASE_URL;
    const settings = readSettings({
        GATEWAY_PORT: '0',
        GATEWAY_SCAN_WORKERS: '1',
        GATEWAY_DATA_DIR: folder,
        GATEWAY_MASTER_KEY: randomBytes(32).toString('base64'),
        DATABASE_URL: server && (await createTestDatabase(server)),
    });
    gateway = await startGateway({ ...settings, organisation: organisation() }, createLog('silent'));
    anyone = new ApiClient(gateway.url);
});

beforeEach(() => {
    provider.failingPath = '';
    configure();
});

afterAll(async () => {
    provider.stop();
    await gateway.stop();
    rmSync(folder, { recursive: true });
});

test('an organisation has none of the demo, and only its own domain', async () => {
    expect(await anyone.json('GET', '/auth/info')).toEqual({ demoDomain: null });
    expect(
        (await anyone.attempt('POST', '/auth/stand-in', { role: 'admin', email: 'a@example.org', groups: [] })).status,
    ).toBe(404);
    expect((await anyone.attempt('GET', '/idp/auth')).status).toBe(404);
    expect(await anyone.attempt('POST', '/auth/resolve', { domain: 'demo.example' })).toMatchObject({
        status: 404,
        body: { error: { message: "Your organisation isn't set up" } },
    });
});

describe('claims shaped like Entra', () => {
    const entra = { claims: { subject: 'oid' }, groups: { 'id-of-sales': 'Sales' } };

    test('maps app roles and group ids, on a phone', async () => {
        configure(entra);
        const idToken = {
            oid: 'oid-1',
            preferred_username: 'ann@example.org',
            roles: ['Gateway.Viewer', 'Gateway.Admin'],
            groups: ['id-of-sales', 'constructor'],
        };
        const { token, user } = await signIn({ sub: 'pairwise', idToken }, PHONE_REDIRECT);
        expect(user).toMatchObject({ id: 'oid-1', email: 'ann@example.org', role: 'admin', groups: named('Sales') });
        expect(await new ApiClient(gateway.url, token).items('/models')).toMatchObject([{ id: 'own' }]);
    });

    test.each([
        { hasgroups: true },
        { _claim_names: { groups: 'src1' }, _claim_sources: { src1: { endpoint: 'https://graph.invalid' } } },
    ])('refuses a group overflow given as %j', async (overflow) => {
        configure(entra);
        const { error } = await signIn({ sub: 'busy', idToken: { oid: 'oid-2', ...overflow } });
        expect(error).toEqual({ code: 'too_many_groups', message: expect.stringContaining('too many groups') });
    });
});

describe('claims shaped like Okta', () => {
    const okta = {
        clientId: 'confidential',
        clientSecret: { env: 'SECRET' },
        claims: { roles: 'groups' },
        roles: { admin: ['AI Admins'] },
    };
    const person = { sub: '00u1', userInfo: { email: 'bo@example.org', groups: ['Everyone', 'AI Admins'] } };

    test('reads groups that only userinfo gives, using the client secret', async () => {
        configure(okta);
        expect((await signIn(person)).user).toMatchObject({
            email: 'bo@example.org',
            role: 'admin',
            groups: named('AI Admins', 'Everyone'),
        });
    });

    test("keeps a user's groups when userinfo is down", async () => {
        configure(okta);
        const earlier = new ApiClient(gateway.url, (await signIn(person)).token);
        provider.failingPath = '/me';
        expect((await signIn(person)).error.code).toBe('identity_provider_unavailable');
        expect((await earlier.json('GET', '/me')).groups).toHaveLength(2);
    });

    test('names a wrong client secret', async () => {
        configure({ ...okta, clientSecret: { env: 'WRONG' } });
        expect((await signIn(person)).error.message).toContain('client id or secret');
    });
});

test.each([
    ['realm_access.roles', { realm_access: { roles: ['Gateway.Viewer'] } }, 'viewer'],
    ['resource_access.ai.app.roles', { resource_access: { 'ai.app': { roles: ['Gateway.Admin'] } } }, 'admin'],
    ['realm_access.roles', { azp: 'another-app', realm_access: { roles: ['Gateway.Admin'] } }, 'member'],
])("reads Keycloak's %s from the access token, and its group paths", async (roles, accessToken, role) => {
    configure({ claims: { roles } });
    const { user } = await signIn({ sub: 'kc', idToken: { groups: ['/Sales', '/Europe/Sales'] }, accessToken });
    expect(user).toMatchObject({ role, groups: named('Europe/Sales', 'Sales') });
});

test.each([
    ['their claims vanish', {}, undefined],
    ['they no longer hold a required role', { roles: { admin: ['Gateway.Admin'], member: ['Staff'] } }, 'no_role'],
])('open sessions lose their role and last group when %s', async (_, settings, refusal) => {
    configure(settings);
    const { token } = await signIn({ sub: 'leaver', idToken: { roles: 'Gateway.Admin', groups: 'Sales' } });
    const earlier = new ApiClient(gateway.url, token);
    expect(await earlier.items('/models')).toHaveLength(1);
    expect((await signIn({ sub: 'leaver' })).error?.code).toBe(refusal);
    expect(await earlier.json('GET', '/me')).toMatchObject({ role: 'member', groups: [] });
    expect(await earlier.items('/models')).toEqual([]);
});

test.each([
    { state: 'other' },
    { nonce: 'other' },
    { codeVerifier: 'v'.repeat(43) },
    { redirectUri: 'https://other.example/app/callback' },
    { callbackUrl: 'nonsense' },
])('refuses an exchange with %j', async (change) => {
    expect((await exchange({ ...(await returnFromProvider({ sub: 'cy' })), ...change })).status).toBe(400);
});

test('a code works once, and a cancelled sign-in says so', async () => {
    const answer = await returnFromProvider({ sub: 'cy' });
    expect([(await exchange(answer)).status, (await exchange(answer)).status]).toEqual([200, 400]);
    expect((await signIn({ sub: '' })).error.message).toContain('cancelled');
});

test('reports a provider that is down, and recovers', async () => {
    const settings = { organisation: organisation() };
    provider.failingPath = '/.well-known/openid-configuration';
    expect((await anyone.attempt('POST', '/auth/resolve', { domain: 'example.org' })).status).toBe(503);
    expect(await identityProviderCheck(settings)).toEqual({
        ok: false,
        message: expect.stringContaining('signIn.issuer'),
    });
    provider.failingPath = '/token';
    expect((await signIn({ sub: 'cy' })).error.code).toBe('identity_provider_unavailable');
    provider.failingPath = '';
    expect((await signIn({ sub: 'cy' })).user.id).toBe('cy');
    expect((await identityProviderCheck(settings)).ok).toBe(true);
});

test("a start follows the file's name and keys, leaves access to admins, and audits only real changes", async () => {
    const { services } = gateway;
    const admin = new ApiClient(
        gateway.url,
        (await signIn({ sub: 'di', idToken: { roles: ['Gateway.Admin'] } })).token,
    );
    await admin.json('PUT', '/access', { models: { own: [] } });
    const audited = await services.db.$count(auditEvents);
    const settings = { ...services.settings, organisation: organisation({}, { name: 'Renamed' }, 'second-key') };
    await organisationApply({ ...services, settings });
    await organisationApply({ ...services, settings });

    expect(await services.db.select().from(tenants)).toMatchObject([
        { name: 'Renamed', idpConnection: provider.issuer },
    ]);
    const stored = await modelFind(services, 'own');
    expect([modelEndpoint(services, stored).apiKey, stored.allowedGroupIds]).toEqual(['second-key', []]);
    expect(await services.db.$count(auditEvents)).toBe(audited + 1);
});
