import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout, radius } from '@/theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
    message: string;
    tone?: Tone;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
    /** Runs from edge to edge, under a header. */
    flush?: boolean;
}

export function Banner({ message, tone = 'info', icon, action, flush }: BannerProps): ReactElement {
    const isUrgent = tone === 'error' || tone === 'warning';
    useAnnouncement(isUrgent ? message : undefined);
    return (
        <View
            role={isUrgent ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.banner(tone), flush && styles.flush]}
        >
            <Icon name={icon ?? TONES[tone].icon} size={18} color={TONES[tone].ink} />
            <Text variant="subtitle" style={[styles.message, !flush && styles.growing]}>
                {message}
            </Text>
            {action && <Button variant="plain" compact label={action.label} onPress={action.onPress} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: (tone: Tone) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 12,
        borderRadius: radius.card,
        backgroundColor: theme.colors[TONES[tone].box],
    }),
    flush: { borderRadius: 0, paddingHorizontal: layout.gutter, justifyContent: 'center' },
    message: { flexShrink: 1, paddingVertical: 10 },
    growing: { flexGrow: 1 },
}));
