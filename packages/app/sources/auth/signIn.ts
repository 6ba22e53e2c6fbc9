import type { AuthExchange, AuthResolved, SignedIn } from '@gateway/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { gateway } from '@/gateway/client';
import { openDrafts } from '@/state/draftStore';
import { saveSession } from '@/state/sessionStore';
import { applyTheme } from '@/state/themeStore';
import { maskedCache } from '@/storage/maskedCache';
import { redirectUri, runHostedSignIn } from './hostedSignIn';

const LAST_DOMAIN_KEY = 'lastDomain';

export function readLastDomain(): Promise<string | null> {
    return AsyncStorage.getItem(LAST_DOMAIN_KEY);
}

/** Trades the identity provider's answer for a session. What another user left on the device goes first. */
export async function finishSignIn(exchange: AuthExchange): Promise<void> {
    const session = await gateway.post<SignedIn>('/auth/exchange', exchange);
    await maskedCache.wipe(session.user.id);
    await openDrafts(session.user.id);
    await applyTheme(session.user.theme);
    await saveSession(session);
}

/** OpenID Connect's code flow with PKCE. The gateway checks the state and nonce, and redeems the code. */
export async function signIn(domain: string): Promise<void> {
    const { idpConnection } = await gateway.post<AuthResolved>('/auth/resolve', { domain });
    await AsyncStorage.setItem(LAST_DOMAIN_KEY, domain);
    const { clientId, scopes } = idpConnection;
    const [state, nonce] = [randomUUID(), randomUUID()];
    const request = new AuthRequest({ clientId, scopes, redirectUri, state, extraParams: { nonce } });
    const url = await request.makeAuthUrlAsync(idpConnection);
    const exchange = await runHostedSignIn(url, {
        redirectUri,
        state,
        nonce,
        codeVerifier: request.codeVerifier ?? '',
    });
    if (exchange) await finishSignIn(exchange);
}
