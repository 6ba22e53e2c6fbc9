import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { checkDevice } from '@/auth/checkDevice';
import { refreshProfile } from '@/gateway/profile';
import { queryClient } from '@/gateway/queryClient';
import { useConnectivityStore, watchConnectivity } from '@/state/connectivityStore';
import { openDrafts, saveDrafts } from '@/state/draftStore';
import { restoreSession, useSessionStore } from '@/state/sessionStore';
import { restoreTheme } from '@/state/themeStore';
import { loadFonts } from '@/theme/loadFonts';

async function resumeSession(): Promise<void> {
    await restoreSession();
    const { session } = useSessionStore.getState();
    if (!session) return;
    await openDrafts(session.user.id);
    void refreshProfile();
}

function keepInStep(): void {
    watchConnectivity();
    useConnectivityStore.subscribe(({ isOnline }, before) => {
        if (!isOnline || before.isOnline) return;
        void queryClient.invalidateQueries();
        void refreshProfile();
    });
    useSessionStore.subscribe(({ session }, before) => {
        if (session || !before.session) return;
        void saveDrafts();
        queryClient.clear();
    });
    AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state === 'active');
        void (state === 'active' ? refreshProfile() : saveDrafts());
    });
}

/** Loads what the first screen needs, without waiting for the gateway. A rooted device never opens the session. */
export async function startApp(): Promise<'ready' | 'rooted'> {
    keepInStep();
    const [verdict] = await Promise.all([checkDevice(), Promise.allSettled([loadFonts(), restoreTheme()])]);
    if (verdict === 'ready') await resumeSession().catch(() => undefined);
    return verdict;
}
