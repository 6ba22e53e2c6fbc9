import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { strings } from '@/strings';
import { Header } from './Header';
import { isDrawerOpen } from './openSection';
import { ROUTE_NAMES, type RouteParams } from './routes';
import { ScreenGate } from './ScreenGate';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<RouteParams>();

function renderHeader({ options, back }: NativeStackHeaderProps): ReactElement {
    return <Header title={options.title ?? ''} right={options.headerRight?.({ canGoBack: back !== undefined })} />;
}

export function MainStack(): ReactElement {
    return (
        <Stack.Navigator
            UNSTABLE_router={(router) => ({
                // A browser's Back reaches this stack first; while the drawer is open, it is meant for the drawer.
                getStateForAction: (state, action, options) =>
                    action.type === 'GO_BACK' && isDrawerOpen()
                        ? null
                        : router.getStateForAction(state, action, options),
            })}
            screenOptions={{ header: renderHeader }}
            screenLayout={({ children }) => <ScreenGate>{children}</ScreenGate>}
        >
            {ROUTE_NAMES.map((name) => (
                <Stack.Screen
                    key={name}
                    name={name}
                    component={SCREENS[name] as ComponentType}
                    // The chat draws its own header, with the conversation's title.
                    options={{
                        title: strings.shell.screens[name],
                        ...(name === 'Chat' && { headerShown: false, animation: 'none' }),
                    }}
                />
            ))}
        </Stack.Navigator>
    );
}
