import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type ColorName, layout, radius } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
    icon: IconName;
    label: string;
    size?: number;
    color?: ColorName;
    /** Draws the icon on a 32-point primary circle. */
    filled?: boolean;
    busy?: boolean;
}

export function IconButton({
    icon,
    label,
    size = 22,
    color = 'text',
    filled,
    busy,
    disabled,
    style,
    ...props
}: IconButtonProps): ReactElement {
    const ink = filled ? 'onPrimary' : color;
    return (
        <Touchable
            {...props}
            aria-label={label}
            aria-busy={busy}
            disabled={disabled || busy}
            feedback={filled ? 'fade' : 'tint'}
            style={[styles.target, disabled && styles.disabled, style]}
        >
            <View style={[styles.circle, filled && styles.filled]}>
                {busy ? <Spinner color={ink} /> : <Icon name={icon} size={filled ? 18 : size} color={ink} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    target: {
        width: layout.touchTarget,
        height: layout.touchTarget,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    circle: { width: 32, height: 32, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
    filled: { backgroundColor: theme.colors.primary },
    disabled: { opacity: 0.3 },
}));
