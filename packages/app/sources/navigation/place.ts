import type { InitialState } from '@react-navigation/native';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { navigationRef, stackRoutes } from './openSection';
import { ancestorsOf, type RouteName } from './routes';

interface Place {
    section?: RouteName;
    conversationId?: string;
    userId?: string;
    state?: InitialState;
}

/** Where the user is: for the drawer to mark, and for a phone to return to after an expired session. */
export const usePlace = create<Place>(() => ({}));

export function notePlace(userId: string): void {
    const route = stackRoutes().at(-1);
    const name = (route?.name ?? 'Chat') as RouteName;
    const section = ancestorsOf(name)[0] ?? name;
    usePlace.setState({
        section,
        conversationId: route?.params?.conversationId,
        userId,
        state: navigationRef.getRootState(),
    });
}

/** A browser needs none of this, since its address is the place. */
export function placeLeftBy(userId: string): InitialState | undefined {
    const place = usePlace.getState();
    return Platform.OS !== 'web' && place.userId === userId ? place.state : undefined;
}

export function forgetPlace(): void {
    usePlace.setState({}, true);
    if (Platform.OS === 'web') history.replaceState(null, '', '/app');
}
