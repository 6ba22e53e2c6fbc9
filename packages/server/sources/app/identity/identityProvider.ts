import {
    allowInsecureRequests,
    ClientSecretBasic,
    ClientSecretPost,
    Configuration,
    type CustomFetch,
    customFetch,
    discovery,
    enableNonRepudiationChecks,
    None,
} from 'openid-client';
import { GatewayError } from '@/gatewayError';
import type { SignInSettings } from '@/organisation';
import { outboundFetch } from '@/outbound';
import { perInstance, type Services } from '@/services';
import type { Settings } from '@/settings';

const TIMEOUT_SECONDS = 10;
const REDISCOVER_MS = 60 * 60_000;

export interface IdentityProvider {
    signIn: SignInSettings;
    client: Configuration;
}

export function identityProviderDown(): GatewayError {
    const message = "Your organisation's sign-in service can't be reached. Try again in a moment.";
    return new GatewayError(503, 'identity_provider_unavailable', message, { retryAfterSeconds: 5 });
}

const fetchFromProvider: CustomFetch = (url, options) =>
    outboundFetch(url, options as RequestInit).catch((error) => {
        throw Object.assign(identityProviderDown(), { cause: error });
    });

async function discover({ issuer, clientId, clientSecret }: SignInSettings): Promise<Configuration> {
    // The settings allow http on loopback only.
    const execute = issuer.startsWith('http:') ? [allowInsecureRequests] : [];
    const options = { [customFetch]: fetchFromProvider, timeout: TIMEOUT_SECONDS, execute };
    const server = (await discovery(new URL(issuer), clientId, undefined, undefined, options)).serverMetadata();

    // Basic is the standard's default, and Okta's.
    const takesBasic = server.token_endpoint_auth_methods_supported?.includes('client_secret_basic') ?? true;
    const withSecret = takesBasic ? ClientSecretBasic : ClientSecretPost;
    const client = new Configuration(server, clientId, undefined, clientSecret ? withSecret(clientSecret) : None());
    client[customFetch] = fetchFromProvider;
    client.timeout = TIMEOUT_SECONDS;
    for (const enable of [...execute, enableNonRepudiationChecks]) enable(client);
    return client;
}

/** The demo fills in `signIn` once it knows its own address. */
export const identitySource = perInstance(
    ({ settings }): { signIn?: SignInSettings; found?: { client: Promise<Configuration>; at: number } } => ({
        signIn: settings.organisation?.signIn,
    }),
);

/** Discovered on first use, so that the gateway starts, and sessions go on, while the provider is down. */
export async function identityProviderGet(services: Services): Promise<IdentityProvider> {
    const source = identitySource(services);
    const { signIn } = source;
    if (!signIn) throw identityProviderDown();
    if (!source.found || Date.now() - source.found.at > REDISCOVER_MS) {
        source.found = { client: discover(signIn), at: Date.now() };
    }
    try {
        return { signIn, client: await source.found.client };
    } catch (err) {
        source.found = undefined;
        services.log.warn({ err }, "the identity provider's discovery document can't be read");
        throw identityProviderDown();
    }
}

/** For an operator: whether the issuer answers and offers what sign-in needs. It can't try the client's registration. */
export async function identityProviderCheck({
    organisation,
}: Pick<Settings, 'organisation'>): Promise<{ ok: boolean; message: string }> {
    if (!organisation) return { ok: true, message: 'The demo uses its own stand-in' };
    const { issuer } = organisation.signIn;
    const server = await discover(organisation.signIn).then(
        (client) => client.serverMetadata(),
        () => undefined,
    );
    if (!server)
        return {
            ok: false,
            message: `No discovery document for the issuer ${issuer} could be read; check signIn.issuer`,
        };
    const needs = {
        'an authorization endpoint': server.authorization_endpoint,
        'a token endpoint': server.token_endpoint,
        'signing keys': server.jwks_uri,
        'the code flow': server.response_types_supported?.includes('code') ?? true,
        'PKCE with S256': server.code_challenge_methods_supported?.includes('S256') ?? true,
    };
    const missing = Object.entries(needs).flatMap(([need, offered]) => (offered ? [] : need));
    if (missing.length > 0) return { ok: false, message: `${issuer} doesn't offer ${missing.join(', ')}` };
    return { ok: true, message: `${issuer} offers the code flow` };
}
