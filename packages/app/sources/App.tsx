import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/dialogs/DialogHost';
import { ToastHost } from '@/dialogs/ToastHost';
import { queryClient } from '@/gateway/queryClient';
import { AppNavigator } from '@/navigation/AppNavigator';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { startApp } from '@/startApp';
import { useSessionStore } from '@/state/sessionStore';
import { useThemeStore } from '@/state/themeStore';

export function App(): ReactElement | null {
    const [isStarted, setIsStarted] = useState(false);
    const isSignedIn = useSessionStore((state) => state.session !== null);
    const scheme = useThemeStore((state) => state.scheme);
    useEffect(() => {
        void startApp().then(() => setIsStarted(true));
    }, []);
    if (!isStarted) return null;
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <QueryClientProvider client={queryClient}>
                        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                        {isSignedIn ? <AppNavigator /> : <SignInScreen />}
                        <DialogHost />
                        <ToastHost />
                    </QueryClientProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
