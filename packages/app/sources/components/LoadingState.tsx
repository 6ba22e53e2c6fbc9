import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Spinner } from './Spinner';

export function LoadingState(): ReactElement {
    return (
        <View style={styles.state}>
            <Spinner />
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
});
