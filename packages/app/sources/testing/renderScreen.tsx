import type { Profile, SignedIn } from '@gateway/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { cleanup, renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ToastHost } from '@/dialogs/ToastHost';
import { useToastStore } from '@/dialogs/toast';
import { queryClient } from '@/gateway/queryClient';
import type { RouteName, RouteParams, ScreenProps } from '@/navigation/routes';
import { checkConnectivity } from '@/state/connectivityStore';
import { openDrafts, wipeDrafts } from '@/state/draftStore';
import { saveSession, useSessionStore } from '@/state/sessionStore';
import { entries } from './keychain';
import { standIn } from './standInGateway';

const Stack = createNativeStackNavigator();

// The timers that empty the cache would keep Jest running after the last test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
});

export function sessionOf(changes: Partial<Profile> = {}): SignedIn {
    const user: Profile = {
        id: 'user-1',
        email: 'member@demo.example',
        role: 'member',
        groups: [{ id: '0b0e6c1c-52f6-4d53-9c3f-1f6d6a0c7a01', name: 'Sales' }],
        theme: 'system',
        recentModelIds: [],
        tenant: { id: '0b0e6c1c-52f6-4d53-9c3f-1f6d6a0c7a02', name: 'Demo organisation', isDemo: true },
        ...changes,
    };
    return { token: `token-of-${user.id}`, expiresAt: new Date(Date.now() + 3_600_000).toISOString(), user };
}

export async function signInAs(changes: Partial<Profile> = {}): Promise<void> {
    const session = sessionOf(changes);
    standIn.on({ 'GET /me': session.user });
    await openDrafts(session.user.id);
    await saveSession(session);
}

/** Draws one screen inside a navigator; for a member, unless `signInAs` came first. */
export async function renderScreen<Name extends RouteName>(
    name: Name,
    screen: ComponentType<ScreenProps<Name>>,
    params?: RouteParams[Name],
): Promise<void> {
    if (!useSessionStore.getState().session) await signInAs();
    await renderAsync(
        <QueryClientProvider client={queryClient}>
            <NavigationContainer>
                <Stack.Navigator>
                    <Stack.Screen name={name as string} component={screen as ComponentType} initialParams={params} />
                </Stack.Navigator>
            </NavigationContainer>
            <ToastHost />
        </QueryClientProvider>,
    );
}

export async function resetApp(): Promise<void> {
    cleanup();
    standIn.reset();
    useSessionStore.setState({ session: null, hasExpired: false });
    useToastStore.setState({ message: null });
    queryClient.clear();
    await Promise.all([checkConnectivity(), wipeDrafts(), AsyncStorage.clear()]);
    entries.clear();
    standIn.reset();
}
