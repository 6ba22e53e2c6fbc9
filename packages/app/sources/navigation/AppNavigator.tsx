import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useIsWide } from '@/hooks/useIsWide';
import { AlertWatch } from '@/push/AlertWatch';
import { DrawerContent } from '@/screens/drawer/DrawerContent';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { DrawerSide } from './DrawerSide';
import { linking } from './linking';
import { MainStack } from './MainStack';
import { navigationRef } from './openSection';
import { notePlace, placeLeftBy } from './place';
import type { DrawerParams, RouteName } from './routes';

const Drawer = createDrawerNavigator<DrawerParams>();

// The browser keeps titles in its history, so a tab is named for its screen, never for a conversation.
function tabTitle(_options: unknown, route?: { name: string }): string {
    const screen = strings.shell.screens[route?.name as RouteName];
    return screen ? `${screen} · ${strings.common.appName}` : strings.common.appName;
}

export function AppNavigator(): ReactElement {
    const { colors } = useUnistyles().theme;
    const { width } = useWindowDimensions();
    const isWide = useIsWide();
    const userId = useProfile().id;
    const [initialState] = useState(() => placeLeftBy(userId));
    return (
        <NavigationContainer
            ref={navigationRef}
            theme={{
                ...DefaultTheme,
                colors: {
                    ...DefaultTheme.colors,
                    background: colors.surface,
                    card: colors.grouped,
                    border: colors.divider,
                },
            }}
            linking={Platform.OS === 'web' ? linking : undefined}
            initialState={initialState}
            documentTitle={{ formatter: tabTitle }}
            onReady={() => notePlace(userId)}
            onStateChange={() => notePlace(userId)}
        >
            <BottomSheetModalProvider>
                <Drawer.Navigator
                    drawerContent={() => (
                        <DrawerSide side="menu">
                            <DrawerContent />
                        </DrawerSide>
                    )}
                    screenLayout={({ children }) => <DrawerSide side="page">{children}</DrawerSide>}
                    screenOptions={{
                        headerShown: false,
                        drawerType: isWide ? 'permanent' : 'front',
                        drawerStyle: {
                            width: isWide ? 320 : Math.min(width - layout.touchTarget, 340),
                            borderTopRightRadius: 0,
                            borderBottomRightRadius: 0,
                        },
                        overlayColor: colors.backdrop,
                        overlayAccessibilityLabel: strings.shell.closeMenu,
                    }}
                >
                    <Drawer.Screen name="Main" component={MainStack} />
                </Drawer.Navigator>
                <AlertWatch />
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
}
