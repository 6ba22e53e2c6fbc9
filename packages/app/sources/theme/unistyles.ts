import { Appearance } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type AppTheme, themes } from './theme';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        light: AppTheme;
        dark: AppTheme;
    }
}

StyleSheet.configure({
    themes,
    settings: { initialTheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light' },
});
