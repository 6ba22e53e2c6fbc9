import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

export const BottomSheetModalProvider = ({ children }: { children: ReactNode }): ReactNode => children;

/** Shows its content only between `present` and `dismiss`, which the library's own mock doesn't. */
export function BottomSheetModal({ ref, children }: { ref: Ref<unknown>; children: ReactNode }): ReactNode {
    const [isShown, setIsShown] = useState(false);
    useImperativeHandle(ref, () => ({ present: () => setIsShown(true), dismiss: () => setIsShown(false) }), []);
    return isShown ? children : null;
}
