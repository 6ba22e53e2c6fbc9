import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the rest of the screen, clear of the notch, the home bar and the keyboard. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
    const { left, right, bottom } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, marginLeft: left, marginRight: right, marginBottom: bottom }}
        >
            {children}
        </KeyboardAvoidingView>
    );
}
