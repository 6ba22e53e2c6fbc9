import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { ancestorsOf, type DrawerParams, ROUTE_NAMES, ROUTES, type RouteName } from './routes';

const screens = Object.fromEntries(ROUTE_NAMES.map((name) => [name, ROUTES[name].path]));

export const linking: LinkingOptions<DrawerParams> = {
    prefixes: [],
    config: { path: 'app', screens: { Main: { screens } } },

    // With no action for an address, the navigator rebuilds its stack from it, so Forward acts as Back does.
    getActionFromState: () => undefined,

    // Puts a page's ancestors under it, so that Back works after a reload. An unknown address opens a new chat.
    getStateFromPath(path, options) {
        const route = getStateFromPath(path, options)?.routes[0]?.state?.routes.at(-1) ?? { name: 'Chat' };
        const routes = [...ancestorsOf(route.name as RouteName).map((name) => ({ name })), route];
        return { routes: [{ name: 'Main', state: { index: routes.length - 1, routes } }] };
    },
};
