import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { type ColorName, layout, radius } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
    primary: { fill: 'primary', ink: 'onPrimary' },
    secondary: { fill: 'selected', ink: 'text' },
    destructive: { fill: 'errorBox', ink: 'error' },
    plain: { fill: null, ink: 'link' },
} as const;

interface ButtonProps extends TouchableProps {
    label: string;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    compact?: boolean;
    busy?: boolean;
}

export function Button({
    label,
    variant = 'primary',
    icon,
    compact,
    busy,
    disabled,
    style,
    ...props
}: ButtonProps): ReactElement {
    const { fill, ink } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            {...props}
            aria-busy={busy}
            disabled={disabled || busy}
            feedback={fill ? 'fade' : 'tint'}
            style={[
                styles.button,
                fill && styles.filled(fill),
                compact && styles.compact,
                disabled && styles.disabled,
                style,
            ]}
        >
            {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
            {!busy && (
                <Text variant="strong" color={ink} centered style={styles.label}>
                    {label}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        minHeight: 48,
        minWidth: 72,
        paddingHorizontal: 24,
        paddingVertical: 8,
        borderRadius: radius.pill,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    filled: (fill: ColorName) => ({ backgroundColor: theme.colors[fill] }),
    compact: { minHeight: layout.touchTarget, paddingHorizontal: 16 },
    disabled: { opacity: 0.35 },
    label: { flexShrink: 1 },
}));
