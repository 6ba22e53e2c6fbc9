import type { Role } from 'react-native';

/** Phones activate every role alike; see the web twin. */
export function spaceKeyProps(_role: Role, _onPress?: () => void): object {
    return {};
}
