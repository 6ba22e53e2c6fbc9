import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

const fill = { flexGrow: 1 };
// A focused field keeps its label and its error in view, even once a refused save has made the footer taller.
const clearance = { scrollPaddingTop: 40, scrollPaddingBottom: 120 } as ViewStyle;

/** Takes focus, so that a page without controls can be scrolled with the keys. */
export function KeyboardScrollView({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView tabIndex={0} style={clearance} contentContainerStyle={fill}>
            {children}
        </ScrollView>
    );
}
