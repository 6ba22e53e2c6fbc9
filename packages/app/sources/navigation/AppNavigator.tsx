import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useIsWide } from '@/hooks/useIsWide';
import { linking } from './linking';
import { MainStack } from './MainStack';
import { navigationRef } from './openSection';

const Drawer = createDrawerNavigator();

export function AppNavigator(): ReactElement {
    const { theme } = useUnistyles();
    const isWide = useIsWide();
    const colors = { ...DefaultTheme.colors, background: theme.colors.surface, card: theme.colors.grouped };
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={{ ...DefaultTheme, colors }}
            linking={Platform.OS === 'web' ? linking : undefined}
        >
            <BottomSheetModalProvider>
                <Drawer.Navigator screenOptions={{ headerShown: false, drawerType: isWide ? 'permanent' : 'front' }}>
                    <Drawer.Screen name="Main" component={MainStack} />
                </Drawer.Navigator>
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}
