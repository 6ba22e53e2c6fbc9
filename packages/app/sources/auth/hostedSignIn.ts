import type { AuthExchange } from '@gateway/contract';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';

export type SignInProof = Omit<AuthExchange, 'callbackUrl'>;

export const redirectUri = `${Constants.expoConfig?.scheme}:/callback`;

/** Shows the identity provider's page in the system browser. Resolves with null if the user closes it. */
export async function runHostedSignIn(url: string, proof: SignInProof): Promise<AuthExchange | null> {
    const result = await openAuthSessionAsync(url, redirectUri);
    return result.type === 'success' ? { ...proof, callbackUrl: result.url } : null;
}

/** Only the web build leaves and comes back; see its twin. */
export function takeReturnedSignIn(): AuthExchange | null {
    return null;
}
