import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { layout, radius } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
    label: string;
    icon?: IconName;
    /** `plain` is unfilled, for the composer; `filter` is a pill that fills when selected. */
    variant?: 'plain' | 'filter';
    /** Giving this makes the chip a switch (`plain`) or a radio (`filter`), unless `role` says otherwise. */
    selected?: boolean;
    /** Shares a row's width with its siblings, so that five fit a small phone. */
    stretched?: boolean;
}

export function Chip({
    label,
    icon,
    variant = 'plain',
    selected,
    stretched,
    style,
    ...props
}: ChipProps): ReactElement {
    const isFilter = variant === 'filter';
    const ink = selected ? (isFilter ? 'onPrimary' : 'link') : isFilter ? 'text' : 'muted';
    return (
        <Touchable
            aria-label={label}
            role={selected === undefined ? 'button' : isFilter ? 'radio' : 'switch'}
            aria-checked={props.role === 'button' ? undefined : selected}
            {...props}
            feedback="fade"
            style={[styles.target, stretched && styles.stretchedTarget, props.disabled && styles.disabled, style]}
        >
            <View
                style={[
                    styles.chip,
                    isFilter && styles.filter,
                    stretched && styles.stretched,
                    selected && (isFilter ? styles.chosen : styles.on),
                ]}
            >
                {icon && <Icon name={icon} size={15} color={ink} />}
                <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    target: {
        minHeight: layout.touchTarget,
        minWidth: layout.touchTarget,
        maxWidth: '100%',
        borderRadius: radius.panel,
        justifyContent: 'center',
    },
    chip: {
        minHeight: 32,
        paddingHorizontal: 8,
        borderRadius: radius.pill,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
    },
    filter: { paddingHorizontal: 14, backgroundColor: theme.colors.selected },
    stretchedTarget: { flexGrow: 1 },
    stretched: { paddingHorizontal: 5 },
    chosen: { backgroundColor: theme.colors.primary },
    on: { backgroundColor: theme.colors.infoBox },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1 },
}));
