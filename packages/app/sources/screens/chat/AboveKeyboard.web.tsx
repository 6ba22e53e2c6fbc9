import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A browser makes room for its keyboard itself. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactElement {
    return <View style={styles.area}>{children}</View>;
}

const styles = StyleSheet.create((_theme, { insets }) => ({
    area: { flex: 1, marginLeft: insets.left, marginRight: insets.right, marginBottom: insets.bottom },
}));
