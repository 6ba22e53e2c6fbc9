import type { Profile } from '@gateway/contract';
import { saveSession, useSessionStore } from '@/state/sessionStore';
import { gateway } from './client';

/** Reads the user's role, groups and recent models again. If that fails, the stored ones stay. */
export async function refreshProfile(): Promise<void> {
    const { session } = useSessionStore.getState();
    if (!session) return;
    const user = await gateway.get<Profile>('/me').catch(() => null);
    if (user && useSessionStore.getState().session?.token === session.token) await saveSession({ ...session, user });
}
