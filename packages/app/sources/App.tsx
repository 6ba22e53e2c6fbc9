import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/dialogs/DialogHost';
import { ToastHost } from '@/dialogs/ToastHost';
import { queryClient } from '@/gateway/queryClient';
import { AppNavigator } from '@/navigation/AppNavigator';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { RootedScreen } from '@/screens/signIn/RootedScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { startApp } from '@/startApp';
import { useSessionStore } from '@/state/sessionStore';
import { useThemeStore } from '@/state/themeStore';

// The splash screen stays until the fonts and the chosen theme are in place.
void preventAutoHideAsync();

export function App(): ReactElement | null {
    const [start, setStart] = useState<'pending' | 'ready' | 'rooted'>('pending');
    const isSignedIn = useSessionStore((state) => state.session !== null);
    const scheme = useThemeStore((state) => state.scheme);
    useEffect(() => {
        if (start === 'pending') void startApp().then(setStart);
        else hideSplash();
    }, [start]);
    if (start === 'pending') return null;
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <QueryClientProvider client={queryClient}>
                        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                        <CrashBoundary>
                            {start === 'rooted' ? <RootedScreen /> : isSignedIn ? <AppNavigator /> : <SignInScreen />}
                        </CrashBoundary>
                        <DialogHost />
                        <ToastHost />
                    </QueryClientProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
