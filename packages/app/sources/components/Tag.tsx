import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { fonts, radius } from '@/theme/theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface TagProps {
    label: string;
    tone?: Tone;
}

export function Tag({ label, tone = 'neutral' }: TagProps): ReactElement {
    return (
        <View style={styles.tag(tone)}>
            <Text variant="caption" color={TONES[tone].ink} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    tag: (tone: Tone) => ({
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: radius.tag,
        backgroundColor: theme.colors[TONES[tone].box],
    }),
    label: { fontFamily: fonts.semibold },
}));
