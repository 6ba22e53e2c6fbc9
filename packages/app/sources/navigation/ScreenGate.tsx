import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState, Screen } from '@/components';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { mayOpen, ROUTES, type RouteName } from './routes';

const isSection = (route: { name: string }): boolean => !ROUTES[route.name as RouteName].parent;

/** Keeps a screen from those whose role doesn't allow it. */
export function ScreenGate({ children }: { children: ReactNode }): ReactNode {
    const route = useRoute();
    const { role } = useProfile();
    // A browser's history only grows, so the sections that it has left behind are unmounted.
    const isLeftBehind = useNavigationState(
        ({ routes }) => Platform.OS === 'web' && isSection(route) && routes.findLast(isSection)?.key !== route.key,
    );
    if (isLeftBehind) return null;
    if (mayOpen(route.name as RouteName, role)) return children;
    return (
        <Screen>
            <EmptyState
                icon="lock-closed-outline"
                title={strings.shell.notAllowed}
                message={strings.shell.notAllowedHint}
            />
        </Screen>
    );
}
