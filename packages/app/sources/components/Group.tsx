import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { layout, radius } from '@/theme/theme';
import { Text } from './Text';

interface GroupProps {
    title?: string;
    footer?: string;
    /** For fields and other free content: padding and gaps in place of dividers. */
    padded?: boolean;
    role?: 'radiogroup' | 'group';
    children: ReactNode;
}

/** A card of rows, under a heading. */
export function Group({ title, footer, padded, role, children }: GroupProps): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View style={styles.group}>
            {title !== undefined && (
                <Text
                    role="heading"
                    aria-level={2}
                    variant="label"
                    color="secondary"
                    style={[styles.aside, styles.title]}
                >
                    {title}
                </Text>
            )}
            <View role={role} aria-label={role && title} style={[styles.card, padded && styles.padded]}>
                {padded
                    ? children
                    : rows.map((row, index) => (
                          <View key={row.key} style={index > 0 && styles.divided}>
                              {row}
                          </View>
                      ))}
            </View>
            {footer !== undefined && (
                <Text variant="subtitle" color="muted" style={styles.aside}>
                    {footer}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    group: { gap: 8 },
    aside: { paddingHorizontal: layout.gutter },
    title: { textTransform: 'uppercase', letterSpacing: 0.4 },
    card: { borderRadius: radius.panel, overflow: 'hidden', backgroundColor: theme.colors.card },
    padded: { padding: layout.gutter, gap: 16 },
    divided: { borderTopWidth: 1, borderTopColor: theme.colors.divider },
}));
