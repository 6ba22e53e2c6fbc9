import { gateway } from '@/gateway/client';
import { forgetPlace } from '@/navigation/place';
import { wipeDrafts } from '@/state/draftStore';
import { endSession } from '@/state/sessionStore';
import { maskedCache } from '@/storage/maskedCache';

const TIMEOUT_MS = 5_000;

/** Ends the session and wipes the device. Offline it still does the second, and the token runs out by itself. */
export async function signOut(): Promise<void> {
    await gateway.post('/auth/sign-out', {}, { timeout: TIMEOUT_MS }).catch(() => undefined);
    forgetPlace();
    await Promise.all([wipeDrafts(), endSession('signedOut'), maskedCache.wipe()]);
}
