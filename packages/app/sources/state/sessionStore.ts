import { type Profile, type SignedIn, signedInSchema } from '@gateway/contract';
import { create } from 'zustand';
import { parseStored } from '@/storage/parseStored';
import { secureStorage } from '@/storage/secureStorage';

const STORAGE_KEY = 'session';

interface SessionState {
    session: SignedIn | null;
    /** Who was signed in last. Screens still read it in the moment between a session's end and their removal. */
    profile: Profile | null;
    hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, profile: null, hasExpired: false }));

/** The signed-in user, for screens inside the navigator. */
export function useProfile(): Profile {
    const profile = useSessionStore((state) => state.profile);
    if (!profile) throw new Error('Nobody has signed in');
    return profile;
}

export async function restoreSession(): Promise<void> {
    const session = parseStored(await secureStorage.read(STORAGE_KEY), signedInSchema);
    if (!session) return;
    useSessionStore.setState({ session, profile: session.user });
    if (Date.parse(session.expiresAt) <= Date.now()) await endSession('expired');
}

export async function saveSession(session: SignedIn): Promise<void> {
    useSessionStore.setState({ session, profile: session.user, hasExpired: false });
    await secureStorage.write(STORAGE_KEY, JSON.stringify(session));
}

export async function endSession(cause: 'expired' | 'signedOut'): Promise<void> {
    useSessionStore.setState({ session: null, hasExpired: cause === 'expired' });
    await secureStorage.remove(STORAGE_KEY);
}
