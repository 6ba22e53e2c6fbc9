import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { layout, radius } from '@/theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

/** An action that would leave the message less room than this moves under it. */
const MESSAGE_WIDTH = 170;

interface BannerProps {
    message: string;
    /** A second line, such as what to do next. */
    detail?: string;
    tone?: Tone;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
    /** Runs from edge to edge, under a header. */
    flush?: boolean;
}

export function Banner({ message, detail, tone = 'info', icon, action, flush }: BannerProps): ReactElement {
    const { fontScale } = useWindowDimensions();
    const isUrgent = tone === 'error' || tone === 'warning';
    useAnnouncement(isUrgent ? message : undefined);
    return (
        <View
            role={isUrgent ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.banner(tone), flush && styles.flush]}
        >
            <View style={[styles.content, !flush && styles.growing(fontScale)]}>
                <Icon name={icon ?? TONES[tone].icon} size={18} color={TONES[tone].ink} />
                <View style={styles.texts}>
                    <Text variant={detail ? 'strong' : 'subtitle'}>{message}</Text>
                    {detail ? <Text variant="subtitle">{detail}</Text> : null}
                </View>
            </View>
            {action && (
                <Button variant="plain" compact label={action.label} onPress={action.onPress} style={styles.action} />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: (tone: Tone) => ({
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingHorizontal: 12,
        borderRadius: radius.card,
        backgroundColor: theme.colors[TONES[tone].box],
    }),
    flush: { borderRadius: 0, paddingHorizontal: layout.gutter, justifyContent: 'center' },
    content: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 10 },
    growing: (scale: number) => ({ flexGrow: 1, flexShrink: 1, flexBasis: MESSAGE_WIDTH * scale }),
    texts: { flexShrink: 1, gap: 2 },
    action: { marginRight: -8, paddingHorizontal: 12 },
}));
