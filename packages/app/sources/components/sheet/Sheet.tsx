import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetModal,
    BottomSheetScrollView,
    BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { layout, radius } from '@/theme/theme';
import { SheetHeader, type SheetProps } from './SheetHeader';
import { SheetInputContext } from './SheetInputContext';

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export function Sheet({ visible, title, onClose, background = 'surface', footer, children }: SheetProps): ReactElement {
    const modal = useRef<BottomSheetModal>(null);
    const isWanted = useRef(false);
    const { theme } = useUnistyles();
    const insets = useSafeAreaInsets();
    const closeOnBack = useEffectEvent(() => {
        onClose();
        return true;
    });

    useEffect(() => {
        if (!visible) return;
        const sheet = modal.current;
        isWanted.current = true;
        Keyboard.dismiss();
        sheet?.present();
        const back = BackHandler.addEventListener('hardwareBackPress', () => closeOnBack());
        return () => {
            back.remove();
            if (isWanted.current) sheet?.dismiss();
            isWanted.current = false;
        };
    }, [visible]);

    // The library also reports a dismissal that the owner asked for, which isn't the user closing the sheet.
    function reportSwipe(): void {
        if (!isWanted.current) return;
        isWanted.current = false;
        onClose();
    }

    return (
        <BottomSheetModal
            ref={modal}
            accessible={false}
            topInset={insets.top + 24}
            stackBehavior="push"
            keyboardBlurBehavior="restore"
            backdropComponent={Backdrop}
            backgroundStyle={{ backgroundColor: theme.colors[background], borderRadius: radius.panel }}
            handleIndicatorStyle={{ width: 36, height: 5, backgroundColor: theme.colors.disabled }}
            onDismiss={reportSwipe}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <SheetInputContext value={BottomSheetTextInput}>
                    <View accessibilityViewIsModal onAccessibilityEscape={onClose}>
                        <SheetHeader title={title} onClose={onClose} />
                        <View style={styles.content}>
                            {children}
                            {footer ? <View style={styles.footer}>{footer}</View> : null}
                        </View>
                    </View>
                </SheetInputContext>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create((_theme, runtime) => ({
    content: { gap: 16, paddingHorizontal: layout.gutter, paddingBottom: layout.gutter + runtime.insets.bottom },
    footer: { gap: 8 },
}));
