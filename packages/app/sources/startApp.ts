import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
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

/** Everything that the first screen needs. None of it waits for the gateway, and no failure keeps the app shut. */
export async function startApp(): Promise<void> {
    keepInStep();
    await Promise.allSettled([loadFonts(), restoreTheme(), resumeSession()]);
}
