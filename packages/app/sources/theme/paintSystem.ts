import type { Theme } from '@gateway/contract';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { themes } from './theme';

/** Makes what the system draws (alerts, the keyboard, the window behind the app) follow the user's choice. */
export function paintSystem(choice: Theme, scheme: 'light' | 'dark'): void {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(themes[scheme].colors.surface);
}
