import { CommonActions, createNavigationContainerRef, DrawerActions, StackActions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { ancestorsOf, type DrawerParams, type RouteName, type RouteParams } from './routes';

export const navigationRef = createNavigationContainerRef<DrawerParams>();

export const unsavedRouteKeys = new Set<string>();

/** The screens in the stack, the one in view last. */
export function stackRoutes(): { key?: string; name: string; params?: { conversationId?: string } }[] {
    return navigationRef.getRootState()?.routes[0]?.state?.routes ?? [];
}

export function isDrawerOpen(): boolean {
    const history = (navigationRef.getRootState()?.history ?? []) as { type: string }[];
    return history.some(({ type }) => type === 'drawer');
}

/**
 * Goes to a route from anywhere, as the drawer does. A browser gains a history entry, so that Back returns to the
 * page before. A phone's stack starts afresh, so that Back leads up to the chat and then out of the app.
 */
export function openSection<Name extends RouteName>(name: Name, params?: RouteParams[Name]): void {
    if (!navigationRef.isReady()) return;
    if (isDrawerOpen()) {
        navigationRef.dispatch(DrawerActions.closeDrawer());
        // The open drawer is an entry in a browser's history. Leaving it and adding a page in one step would cancel out.
        if (Platform.OS === 'web') {
            const stopWaiting = navigationRef.addListener('state', () => {
                stopWaiting();
                setTimeout(openSection, 0, name, params);
            });
            return;
        }
    }
    const current = stackRoutes().at(-1);
    if (current?.name === name && JSON.stringify(current.params ?? {}) === JSON.stringify(params ?? {})) return;
    if (Platform.OS === 'web') {
        // A page with unsaved changes is replaced rather than covered, so that it gets to ask first.
        const go = unsavedRouteKeys.has(current?.key ?? '') ? StackActions.replace : StackActions.push;
        navigationRef.dispatch(go(name, params));
        return;
    }
    const bottom = stackRoutes()[0];
    const chat = bottom?.name === 'Chat' ? { key: bottom.key, name: 'Chat', params: bottom.params } : { name: 'Chat' };
    const between = ancestorsOf(name)
        .filter((step) => step !== 'Chat')
        .map((step) => ({ name: step }));
    const routes = [...(name === 'Chat' ? [] : [chat]), ...between, { name, params }];
    navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}

/** Opens a conversation or, without an id, a new chat. */
export function openChat(params?: RouteParams['Chat']): void {
    openSection('Chat', params);
}

/** Puts a new chat wherever a deleted conversation is open. */
export function closeChat(conversationId: string): void {
    const open = stackRoutes();
    if (!open.some(({ params }) => params?.conversationId === conversationId)) return;
    const routes = open.map((route) => (route.params?.conversationId === conversationId ? { name: 'Chat' } : route));
    navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}
