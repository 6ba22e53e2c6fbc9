import { type MessageStatus, STAGES } from '@gateway/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text } from '@/components';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { PulsingDot } from '../PulsingDot';

interface StagesProps {
    status: MessageStatus;
    isWriting: boolean;
    hasRetrieved: boolean;
}

/** The stages so far, until text appears. It is as high as the buttons that replace it, so the end of a reply moves nothing. */
export const Stages = memo(function Stages({ status, isWriting, hasRetrieved }: StagesProps): ReactElement {
    if (isWriting) return <View style={styles.progress} />;
    const current = status === 'scanning' || status === 'retrieving' ? status : 'generating';
    const reached = STAGES.slice(0, STAGES.indexOf(current) + 1).filter(
        (stage) => stage !== 'retrieving' || stage === current || hasRetrieved,
    );
    return (
        <View style={styles.progress}>
            {reached.map((stage) => (
                <View key={stage} style={styles.stage}>
                    {stage === current ? (
                        <PulsingDot color="link" isPulsing />
                    ) : (
                        <Icon name="checkmark" size={14} color="success" />
                    )}
                    <Text variant="subtitle" color={stage === current ? 'link' : 'muted'}>
                        {strings.chat.stages[stage]}
                    </Text>
                </View>
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    progress: {
        minHeight: layout.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        columnGap: 14,
    },
    stage: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
