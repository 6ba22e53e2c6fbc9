import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius } from '@/theme/theme';
import { Text } from './Text';

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
    return (
        <View aria-hidden style={styles.circle(large ? 64 : 36)}>
            <Text variant={large ? 'heading' : 'strong'} allowFontScaling={false}>
                {[...name][0]?.toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    circle: (size: number) => ({
        width: size,
        height: size,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.colors.maskedBox,
    }),
}));
