import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { layout } from '@/theme/theme';
import { KeyboardScrollView } from './KeyboardScrollView';

interface ScreenProps {
    background?: 'grouped' | 'surface';
    /** Stays in view under the scrolling content, for a Save button. */
    footer?: ReactNode;
    children: ReactNode;
}

/** A scrolling page: one centred column, clear of the keyboard, the notch and the home bar. */
export function Screen({ background = 'grouped', footer, children }: ScreenProps): ReactElement {
    return (
        <View style={styles.screen(background)}>
            <KeyboardScrollView>
                <View style={[styles.column, styles.content]}>{children}</View>
            </KeyboardScrollView>
            {footer ? (
                <View style={styles.bar}>
                    <View style={[styles.column, styles.footer]}>{footer}</View>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    screen: (background: 'grouped' | 'surface') => ({
        flex: 1,
        paddingLeft: runtime.insets.left,
        paddingRight: runtime.insets.right,
        backgroundColor: theme.colors[background],
    }),
    column: { width: '100%', maxWidth: layout.contentWidth, alignSelf: 'center', paddingHorizontal: layout.gutter },
    content: { flexGrow: 1, gap: 24, paddingTop: 20, paddingBottom: 24 + runtime.insets.bottom },
    bar: { borderTopWidth: 1, borderTopColor: theme.colors.divider, backgroundColor: theme.colors.surface },
    footer: { gap: 8, paddingTop: 12, paddingBottom: 12 + runtime.insets.bottom },
}));
