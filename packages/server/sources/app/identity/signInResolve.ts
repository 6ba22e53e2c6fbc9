import type { AuthResolved } from '@gateway/contract';
import { identityProviderDown, identityProviderGet } from '@/app/identity/identityProvider';
import { GatewayError } from '@/gatewayError';
import type { Services } from '@/services';

/** `host` is the name by which the caller reached the gateway. */
export async function signInResolve(services: Services, domain: string, host: string): Promise<AuthResolved> {
    const { tenant } = services;
    if (domain.toLowerCase() !== tenant.domain)
        throw new GatewayError(404, 'not_found', "Your organisation isn't set up");
    const { signIn, client } = await identityProviderGet(services);
    const endpoint = client.serverMetadata().authorization_endpoint;
    if (!endpoint) throw identityProviderDown();
    // The demo's provider is on the gateway's own origin, under whichever name and port that has for the caller.
    const authorizationEndpoint = tenant.isDemo ? `http://${host}${new URL(endpoint).pathname}` : endpoint;
    return { tenant, idpConnection: { authorizationEndpoint, clientId: signIn.clientId, scopes: signIn.scopes } };
}
