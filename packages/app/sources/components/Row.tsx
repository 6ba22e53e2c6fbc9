import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type ColorName, layout } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
    title: string;
    subtitle?: string;
    value?: string;
    /** A status in the value's place. */
    tag?: TagProps | false;
    icon?: IconName;
    iconColor?: ColorName;
    destructive?: boolean;
    busy?: boolean;
    /** Shown by default on a row that can be pressed. */
    chevron?: boolean;
    /** A mark at the end of the row. */
    accessory?: ReactNode;
    /** A control of its own, beside the part that can be pressed. */
    action?: ReactNode;
}

export function Row({
    title,
    subtitle,
    value,
    tag,
    icon,
    iconColor = 'link',
    destructive,
    busy,
    chevron,
    accessory,
    action,
    ...props
}: RowProps): ReactElement {
    const content = (
        <>
            {icon && <Icon name={icon} size={24} color={destructive ? 'error' : iconColor} />}
            <View style={styles.texts}>
                <View style={styles.firstLine}>
                    <Text color={destructive ? 'error' : 'text'} style={styles.wrapping}>
                        {title}
                    </Text>
                    {value ? (
                        <Text color="secondary" style={styles.wrapping}>
                            {value}
                        </Text>
                    ) : null}
                    {tag && <Tag {...tag} />}
                </View>
                {subtitle ? (
                    <Text variant="subtitle" color="secondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {busy ? <Spinner /> : accessory}
            {(chevron ?? (props.onPress && !destructive)) && <Icon name="chevron-forward" size={18} color="muted" />}
        </>
    );
    return (
        <View style={styles.line}>
            {props.onPress ? (
                <Touchable
                    {...props}
                    disabled={props.disabled || busy}
                    style={[styles.row, props.disabled && styles.disabled]}
                >
                    {content}
                </Touchable>
            ) : (
                <View testID={props.testID} style={styles.row}>
                    {content}
                </View>
            )}
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    row: {
        flex: 1,
        minHeight: 56,
        paddingHorizontal: layout.gutter,
        paddingVertical: 10,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    texts: { flex: 1 },
    // A value that has no room beside its title moves under it.
    firstLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        rowGap: 2,
    },
    wrapping: { maxWidth: '100%' },
    action: { paddingRight: 6, flexDirection: 'row', alignItems: 'center' },
    disabled: { opacity: 0.45 },
});
