import type { AuthExchange, SignedIn } from '@gateway/contract';
import { eq } from 'drizzle-orm';
import { decodeJwt } from 'jose';
import {
    AuthorizationResponseError,
    authorizationCodeGrant,
    fetchUserInfo,
    type IDToken,
    ResponseBodyError,
    WWWAuthenticateChallengeError,
} from 'openid-client';
import { type Claims, claimFind, identityOf, subjectOf } from '@/app/identity/claimMapping';
import { type IdentityProvider, identityProviderDown, identityProviderGet } from '@/app/identity/identityProvider';
import { type Identity, sessionStart } from '@/app/identity/sessions';
import { badInput, GatewayError } from '@/gatewayError';
import { isLoopback } from '@/outbound';
import type { Services } from '@/services';
import { users } from '@/storage/schema';

/** A loopback address may be on any port (RFC 8252); the rest must match exactly. */
function comparable(address: string): string {
    const url = URL.canParse(address) ? new URL(address) : undefined;
    if (url && isLoopback(url.hostname)) url.port = '';
    return url?.href ?? address;
}

function refusalFor(error: unknown): GatewayError {
    const { cause } = error as Error;
    if (cause instanceof GatewayError) return cause;
    // undici's Response, which isn't the global one.
    if (Number((cause as Response | undefined)?.status) >= 500) return identityProviderDown();
    const refused = (message: string): GatewayError => new GatewayError(400, 'sign_in_failed', message);
    if (error instanceof AuthorizationResponseError) {
        const code = /^[a-z_]{1,40}$/.test(error.error) ? ` (${error.error})` : '';
        return refused(`Sign-in was cancelled, or your organisation refused it${code}`);
    }
    if (
        error instanceof WWWAuthenticateChallengeError ||
        (error instanceof ResponseBodyError && /_client$/.test(error.error))
    ) {
        return refused("Your organisation's sign-in service refused this app's client id or secret. Ask your admin.");
    }
    return refused("Sign-in expired or couldn't be verified. Try again.");
}

/** Keycloak puts roles only in the access token. It came with the ID token, and counts if it is for the same person. */
function accessTokenClaims(accessToken: string, { iss, sub }: IDToken, clientId: string): Claims {
    try {
        const claims = decodeJwt(accessToken);
        return claims.iss === iss && claims.sub === sub && claims.azp === clientId ? claims : {};
    } catch {
        return {};
    }
}

async function redeem(
    services: Services,
    { signIn, client }: IdentityProvider,
    exchange: AuthExchange,
): Promise<[Claims, ...Claims[]]> {
    const callback = Object.assign(new URL(exchange.redirectUri), { search: new URL(exchange.callbackUrl).search });
    const checks = {
        pkceCodeVerifier: exchange.codeVerifier,
        expectedState: exchange.state,
        expectedNonce: exchange.nonce,
    };
    const tokens = await authorizationCodeGrant(client, callback, checks).catch((err) => {
        services.log.warn({ err }, 'a sign-in failed');
        throw refusalFor(err);
    });
    // Expecting a nonce makes the ID token required.
    const idToken = tokens.claims() as IDToken;
    const fromAccessToken = accessTokenClaims(tokens.access_token, idToken, signIn.clientId);

    const { email, roles, groups } = signIn.claims;
    const isComplete = [email, roles, groups].every((path) => claimFind([idToken], path) !== undefined);
    if (isComplete || !client.serverMetadata().userinfo_endpoint) return [idToken, fromAccessToken];
    // Carrying on without it would take away the user's groups.
    const userInfo = await fetchUserInfo(client, tokens.access_token, idToken.sub).catch((err) => {
        services.log.warn({ err }, "the identity provider's userinfo can't be read");
        throw identityProviderDown();
    });
    return [idToken, userInfo, fromAccessToken];
}

export async function signInExchange(services: Services, exchange: AuthExchange): Promise<SignedIn> {
    const provider = await identityProviderGet(services);
    if (!provider.signIn.redirectUris.map(comparable).includes(comparable(exchange.redirectUri))) {
        throw badInput("This app's address isn't among the organisation's signIn.redirectUris. Ask your admin.");
    }
    if (!URL.canParse(exchange.callbackUrl)) throw badInput('callbackUrl: Must be a whole address');

    const sources = await redeem(services, provider, exchange);
    const subject = subjectOf(provider.signIn, sources[0]);
    let identity: Identity;
    try {
        identity = identityOf(provider.signIn, subject, sources);
    } catch (refusal) {
        // The provider no longer vouches for their old rights, so open sessions and API keys lose them too.
        await services.db.update(users).set({ role: 'member', groupIds: [] }).where(eq(users.id, subject));
        throw refusal;
    }
    return sessionStart(services, identity);
}
