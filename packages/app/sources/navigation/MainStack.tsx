import { createNativeStackNavigator, type NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { strings } from '@/strings';
import { Header } from './Header';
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
