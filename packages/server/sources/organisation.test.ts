import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { parseOrganisation, readOrganisation } from './organisation';
import { INSTALL_ROOT } from './paths';

const signIn = {
    issuer: 'https://id.example.org',
    clientId: 'app',
    redirectUris: ['https://ai.example.org/app/callback'],
    roles: { admin: ['Admins'] },
};
const valid = { name: 'Example', domain: 'Example.org', signIn };
const model = {
    id: 'm',
    provider: 'P',
    displayName: 'M',
    protocol: 'openai',
    baseUrl: 'https://m.example/v1',
    upstreamModel: 'm',
};

test('fills in defaults, and takes a key only from the variable named', () => {
    const models = [model, { ...model, id: 'n', apiKey: { env: 'N_KEY' } }];
    expect(parseOrganisation({ ...valid, models }, { N_KEY: 'n-key\n', OPENAI_API_KEY: 'other' })).toMatchObject({
        domain: 'example.org',
        timeZone: 'UTC',
        signIn: { scopes: ['openid', 'profile', 'email'], claims: { subject: 'sub', groups: 'groups' } },
        models: [{ apiKey: '', groups: [] }, { apiKey: 'n-key' }],
    });
});

test.each([
    [{ name: undefined }, 'name: is required'],
    [{ domain: 'https://example.org' }, 'domain: must be a bare domain'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone: must be an IANA'],
    [{ timezone: 'UTC' }, '"timezone"'],
    [{ signIn: { ...signIn, issuer: 'id.example.org' } }, 'signIn.issuer: must be an https'],
    [{ signIn: { ...signIn, issuer: 'http://id.example.org' } }, 'signIn.issuer: must use https'],
    [{ signIn: { ...signIn, issuer: 'https://login.microsoftonline.com/common/v2.0' } }, 'your own Entra tenant'],
    [{ signIn: { ...signIn, scopes: ['email'] } }, 'signIn.scopes: must include'],
    [{ signIn: { ...signIn, redirectUris: ['/app/callback'] } }, 'signIn.redirectUris[0]: must be a whole'],
    [{ signIn: { ...signIn, clientSecret: 'hunter2' } }, 'signIn.clientSecret: must name a variable'],
    [{ models: [{ ...model, apiKey: { env: 'UNSET' } }] }, "models[0].apiKey: names a variable that isn't set"],
    [
        { models: [{ ...model, baseUrl: 'https://me:hunter2@m.example/v1' }] },
        'models[0].baseUrl: Must hold no password',
    ],
    [{ models: [model, model] }, 'models: has one id twice'],
])('names the mistake in %j', (change, message) => {
    const parse = () => parseOrganisation({ ...valid, ...change }, {});
    expect(parse).toThrow(message);
    expect(parse).not.toThrow(/\n|hunter2/);
});

test('reads a file with a byte order mark, and says what is wrong with others', () => {
    const folder = mkdtempSync(join(tmpdir(), 'organisation-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const path = join(folder, 'organisation.json');
    expect(() => readOrganisation(path, {})).toThrow("can't be read (ENOENT)");
    writeFileSync(path, '{"name": "Example",}');
    expect(() => readOrganisation(path, {})).toThrow("isn't valid JSON");
    writeFileSync(path, `\ufeff${JSON.stringify(valid)}`);
    expect(readOrganisation(path, {}).name).toBe('Example');
});

test("accepts the manual's example", () => {
    const [, example = ''] =
        readFileSync(join(INSTALL_ROOT, 'docs/sign-in.md'), 'utf8').match(/```json\n(.*?)```/s) ?? [];
    expect(parseOrganisation(JSON.parse(example), { OPENAI_KEY: 'k' }).models).toHaveLength(1);
});
