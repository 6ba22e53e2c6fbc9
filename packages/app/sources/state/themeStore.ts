import { type Theme, themeSchema } from '@gateway/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { create } from 'zustand';
import { paintSystem } from '@/theme/paintSystem';

/** `public/theme.js` reads this key too. */
const STORAGE_KEY = 'theme';

export const useThemeStore = create<{ choice: Theme; scheme: 'light' | 'dark' }>(() => ({
    choice: 'system',
    scheme: 'light',
}));

function show(choice: Theme): void {
    const deviceScheme = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = choice === 'system' ? deviceScheme : choice;
    useThemeStore.setState({ choice, scheme });
    UnistylesRuntime.setTheme(scheme);
    paintSystem(choice, scheme);
}

export async function applyTheme(choice: Theme): Promise<void> {
    show(choice);
    await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export async function restoreTheme(): Promise<void> {
    Appearance.addChangeListener(() => show(useThemeStore.getState().choice));
    show(themeSchema.catch('system').parse(await AsyncStorage.getItem(STORAGE_KEY)));
}
