import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

const fill = { flexGrow: 1 };

/** Scrolls the focused field clear of the keyboard. */
export function KeyboardScrollView({ children }: { children: ReactNode }): ReactElement {
    return (
        <KeyboardAwareScrollView bottomOffset={96} keyboardShouldPersistTaps="handled" contentContainerStyle={fill}>
            {children}
        </KeyboardAwareScrollView>
    );
}
