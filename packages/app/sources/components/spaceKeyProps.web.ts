import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** React Native Web lets the space bar press only buttons, yet it is the key for switches, radios and checkboxes. */
export function spaceKeyProps(role: Role, onPress?: () => void): object {
    if (role === 'button' || role === 'link' || !onPress) return {};
    return {
        onKeyDown: (event: KeyboardEvent) => {
            if (event.key !== ' ') return;
            event.preventDefault();
            onPress();
        },
    };
}
