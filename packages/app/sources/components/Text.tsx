import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type ColorName, typography } from '@/theme/theme';

export interface TextProps extends NativeTextProps {
    variant?: keyof typeof typography;
    color?: ColorName;
    centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered = false, style, ...props }: TextProps): ReactElement {
    return <NativeText {...props} style={[styles.text(variant, color), centered && styles.centered, style]} />;
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: keyof typeof typography, color: ColorName) => ({
        ...typography[variant],
        color: theme.colors[color],
    }),
    centered: { textAlign: 'center' },
}));
