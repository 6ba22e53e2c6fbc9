import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type ChatState, useChatState } from '@/chat/chatStore';
import { Text } from '@/components';
import { useIsOnline } from '@/state/connectivityStore';
import { strings } from '@/strings';
import type { ColorName } from '@/theme/theme';
import { PulsingDot } from '../PulsingDot';

const LABELS = { ...strings.chat.status, ...strings.chat.stages };
type Status = keyof typeof LABELS;
const RESTING: Partial<Record<Status, ColorName>> = { ready: 'success', waiting: 'warning', offline: 'muted' };

function statusOf({ turn, review }: ChatState): Status {
    if (turn?.phase === 'running') return turn.stage;
    if (turn?.phase === 'stopping') return 'stopping';
    return review ? 'waiting' : 'ready';
}

export function StatusLine({ chatId }: { chatId: string }): ReactElement {
    const ownStatus = useChatState(chatId, statusOf);
    const status = useIsOnline() ? ownStatus : 'offline';
    const color = RESTING[status] ?? 'link';
    return (
        <View role="status" aria-live="polite" style={styles.line}>
            <PulsingDot color={color} isPulsing={!RESTING[status]} />
            <Text variant="caption" color={color}>
                {LABELS[status]}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
