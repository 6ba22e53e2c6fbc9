import { type AuthExchange, authExchangeSchema } from '@gateway/contract';
import { z } from 'zod';
import { parseStored } from '@/storage/parseStored';
import type { SignInProof } from './hostedSignIn';

const CALLBACK_PATH = '/app/callback';
const PENDING_KEY = 'pendingSignIn';
const pendingSchema = z.object({ proof: authExchangeSchema.omit({ callbackUrl: true }), returnTo: z.string() });

export const redirectUri = location.origin + CALLBACK_PATH;

/** Takes this tab to the identity provider. Resolves only if the user comes back with the browser's Back. */
export function runHostedSignIn(url: string, proof: SignInProof): Promise<AuthExchange | null> {
    sessionStorage.setItem(PENDING_KEY, JSON.stringify({ proof, returnTo: location.pathname + location.search }));
    location.assign(url);
    return new Promise((resolve) => addEventListener('pageshow', () => resolve(null), { once: true }));
}

/** If the identity provider has just sent the tab back: its answer, once. The address the user had opened returns. */
export function takeReturnedSignIn(): AuthExchange | null {
    if (location.pathname !== CALLBACK_PATH) return null;
    const callbackUrl = location.href;
    const pending = parseStored(sessionStorage.getItem(PENDING_KEY), pendingSchema);
    sessionStorage.removeItem(PENDING_KEY);
    history.replaceState(null, '', pending?.returnTo ?? '/app');
    return pending && { ...pending.proof, callbackUrl };
}
