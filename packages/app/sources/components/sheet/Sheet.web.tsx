import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { layout, radius } from '@/theme/theme';
import { SheetHeader, type SheetProps } from './SheetHeader';
import { WebModal } from './WebModal';

const PANEL_WIDTH = 520;

/** Sits at the bottom of a narrow window, and in the middle of a wide one. */
export function Sheet({
    visible,
    title,
    onClose,
    background = 'surface',
    footer,
    children,
}: SheetProps): ReactElement | null {
    const isCentred = useWindowDimensions().width > PANEL_WIDTH + 80;
    if (!visible) return null;
    return (
        <WebModal label={title} onClose={onClose}>
            <View style={[styles.stage, isCentred && styles.centredStage]}>
                <View style={styles.backdrop} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
                <View style={[styles.panel(background), isCentred && styles.centredPanel]}>
                    <SheetHeader title={title} onClose={onClose} />
                    <ScrollView tabIndex={0} style={styles.scroller}>
                        <View style={styles.content}>{children}</View>
                    </ScrollView>
                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                </View>
            </View>
        </WebModal>
    );
}

const styles = StyleSheet.create((theme) => ({
    stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
    centredStage: { justifyContent: 'center' },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.backdrop },
    panel: (background: 'surface' | 'grouped') => ({
        width: '100%',
        maxHeight: '88%',
        borderTopLeftRadius: radius.panel,
        borderTopRightRadius: radius.panel,
        overflow: 'hidden',
        boxShadow: `0 0 0 1px ${theme.colors.divider}`,
        backgroundColor: theme.colors[background],
        _web: { _classNames: 'rising' },
    }),
    centredPanel: { width: PANEL_WIDTH, borderBottomLeftRadius: radius.panel, borderBottomRightRadius: radius.panel },
    scroller: { flexGrow: 0 },
    content: { gap: 16, paddingHorizontal: layout.gutter, paddingBottom: layout.gutter },
    footer: { gap: 8, padding: layout.gutter, paddingTop: 12, borderTopWidth: 1, borderTopColor: theme.colors.divider },
}));
