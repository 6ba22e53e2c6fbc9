import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components';
import { radius } from '@/theme/theme';
import { useToastStore } from './toast';

export function ToastHost(): ReactElement {
    const message = useToastStore((state) => state.message);
    return (
        <View role="status" style={styles.host}>
            {message !== null && (
                <View testID="toast" style={styles.pill}>
                    <Text variant="subtitle" color="onToast" centered>
                        {message}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    host: {
        position: 'absolute',
        left: 24,
        right: 24,
        bottom: 140 + runtime.insets.bottom,
        alignItems: 'center',
        pointerEvents: 'none',
        zIndex: 10_000,
    },
    pill: {
        paddingHorizontal: 16,
        paddingVertical: 10,
        borderRadius: radius.pill,
        backgroundColor: theme.colors.toast,
    },
}));
