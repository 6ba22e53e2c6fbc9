import type { Role } from '@gateway/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
    Chat: { conversationId?: string; assistantId?: string } | undefined;
    Source: { sourceId: string };
    Assistants: undefined;
    AssistantEditor: { assistantId?: string } | undefined;
    Settings: undefined;
    Admin: undefined;
    Policies: undefined;
    Access: undefined;
    Users: undefined;
    ModelEditor: { modelId?: string } | undefined;
    Connections: undefined;
    ConnectionEditor: { connectionId?: string } | undefined;
    ConnectionSettings: { connectionId: string };
    Activity: { tab?: 'alerts' } | undefined;
    Insights: undefined;
};

export type DrawerParams = { Main: NavigatorScreenParams<RouteParams> };
export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

interface RouteRule {
    /** The web address, under /app. */
    path: string;
    /** Where Back leads when the address was opened directly. A route without one is a section of the drawer. */
    parent?: RouteName;
    /** Who may open it; otherwise its parent's rule holds. The gateway checks every call regardless. */
    roles?: Role[];
}

export const ROUTES: Record<RouteName, RouteRule> = {
    Chat: { path: 'chat/:conversationId?' },
    Source: { path: 'sources/:sourceId', parent: 'Chat' },
    Assistants: { path: 'assistants' },
    AssistantEditor: { path: 'assistants/edit/:assistantId?', parent: 'Assistants' },
    Settings: { path: 'settings' },
    Admin: { path: 'admin', roles: ['admin'] },
    Policies: { path: 'admin/policies', parent: 'Admin' },
    Access: { path: 'admin/access', parent: 'Admin' },
    Users: { path: 'admin/users', parent: 'Admin' },
    ModelEditor: { path: 'admin/model/:modelId?', parent: 'Access' },
    Connections: { path: 'admin/connections', parent: 'Admin' },
    ConnectionEditor: { path: 'admin/connections/edit/:connectionId?', parent: 'Connections' },
    ConnectionSettings: { path: 'admin/connections/settings/:connectionId', parent: 'Connections' },
    Activity: { path: 'admin/activity', parent: 'Admin' },
    Insights: { path: 'insights', roles: ['admin', 'viewer'] },
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

/** The routes above this one, its section first. */
export function ancestorsOf(name: RouteName): RouteName[] {
    const { parent } = ROUTES[name];
    return parent ? [...ancestorsOf(parent), parent] : [];
}

export function mayOpen(name: RouteName, role: Role): boolean {
    return [...ancestorsOf(name), name].every((step) => ROUTES[step].roles?.includes(role) ?? true);
}
