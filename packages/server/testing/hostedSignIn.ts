import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { AuthExchange, AuthResolved } from '@gateway/contract';

/** Follows redirects and keeps cookies, as a browser does, until it reaches a page or is sent back to the app. */
export class Browser {
    private readonly cookies = new Map<string, string>();

    async visit(address: string, method = 'GET'): Promise<{ url: string; page: string }> {
        const cookie = [...this.cookies.values()].join('; ');
        const response = await fetch(address, { method, redirect: 'manual', headers: { cookie } });
        for (const [pair = ''] of response.headers.getSetCookie().map((header) => header.split(';'))) {
            this.cookies.set(pair.slice(0, pair.indexOf('=')), pair);
        }
        const page = await response.text();
        const location = response.headers.get('location');
        if (!location) return { url: address, page };
        const next = new URL(location, address);
        return next.pathname.endsWith('/callback') ? { url: next.href, page } : this.visit(next.href);
    }
}

/** What the app does before it opens the browser. */
export function beginSignIn(
    { idpConnection }: AuthResolved,
    redirectUri: string,
): { url: string; proof: Omit<AuthExchange, 'callbackUrl'> } {
    const proof = {
        redirectUri,
        state: randomUUID(),
        nonce: randomUUID(),
        codeVerifier: randomBytes(32).toString('hex'),
    };
    const query = new URLSearchParams({
        response_type: 'code',
        client_id: idpConnection.clientId,
        scope: idpConnection.scopes.join(' '),
        redirect_uri: redirectUri,
        state: proof.state,
        nonce: proof.nonce,
        code_challenge: hash('sha256', proof.codeVerifier, 'base64url'),
        code_challenge_method: 'S256',
    });
    return { url: `${idpConnection.authorizationEndpoint}?${query}`, proof };
}
