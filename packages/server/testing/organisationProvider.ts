import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SignJWT } from 'jose';
import Provider from 'oidc-provider';
import { memoryStore } from '@/demo/identity/memoryStore';
import { PHONE_REDIRECT } from '@/organisation';

export const WEB_REDIRECT = 'https://ai.example.org/app/callback';
export const CLIENT_SECRET = 'client-secret-5e1f';

/** Who signs in next, and which claims the provider puts where. */
export interface Person {
    sub: string;
    idToken?: Record<string, unknown>;
    userInfo?: Record<string, unknown>;
    accessToken?: Record<string, unknown>;
}

const CLAIMS = ['email', 'preferred_username', 'oid', 'roles', 'groups', 'hasgroups', '_claim_names', '_claim_sources'];

/** A real OpenID provider on loopback, with the clients `public` and `confidential`, that signs in `person` unasked. */
export async function startOrganisationProvider() {
    const server = createServer();
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const control = {
        issuer,
        person: { sub: '' } as Person,
        failingPath: '',
        stop: () => server.close().closeAllConnections(),
    };
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2_048 });
    const client = { application_type: 'native' as const, redirect_uris: [WEB_REDIRECT, PHONE_REDIRECT] };

    const provider = new Provider(issuer, {
        adapter: memoryStore,
        clients: [
            { ...client, client_id: 'public', token_endpoint_auth_method: 'none' },
            { ...client, client_id: 'confidential', client_secret: CLIENT_SECRET },
        ],
        jwks: { keys: [privateKey.export({ format: 'jwk' })] },
        cookies: { keys: ['test'] },
        claims: { profile: CLAIMS, email: [], groups: [] },
        conformIdTokenClaims: false,
        features: { devInteractions: { enabled: false } },
        ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
        findAccount: (_, sub) => ({
            accountId: sub,
            claims: (use) => ({ sub, ...control.person[use === 'id_token' ? 'idToken' : 'userInfo'] }),
        }),
    });

    provider.use(async (context, next) => {
        const { req, res, path } = context;
        const { sub, accessToken } = control.person;
        if (path === control.failingPath) return context.throw(503, { expose: true });
        if (path.startsWith('/interaction/')) {
            const { params } = await provider.interactionDetails(req, res);
            const grant = new provider.Grant({ accountId: sub, clientId: String(params.client_id) });
            grant.addOIDCScope(String(params.scope));
            const result = { login: { accountId: sub }, consent: { grantId: await grant.save() } };
            return context.redirect(
                await provider.interactionResult(req, res, sub ? result : { error: 'access_denied' }),
            );
        }
        // This provider's own access tokens are opaque, so a JWT carries one as its id.
        const jwtClaims = context.get('authorization').match(/^Bearer [\w-]+\.([\w-]+)\./)?.[1];
        if (jwtClaims)
            req.headers.authorization = `Bearer ${JSON.parse(Buffer.from(jwtClaims, 'base64url').toString()).jti}`;
        await next();
        const tokens = context.body as { access_token?: string } | undefined;
        if (accessToken && tokens?.access_token) {
            const claims = { iss: issuer, sub, azp: 'public', jti: tokens.access_token, ...accessToken };
            tokens.access_token = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
        }
    });
    server.on('request', provider.callback());
    return control;
}
