import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

const fill = { flexGrow: 1 };

/** Takes focus, so that a page without controls can be scrolled with the keys. */
export function KeyboardScrollView({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView tabIndex={0} contentContainerStyle={fill}>
            {children}
        </ScrollView>
    );
}
