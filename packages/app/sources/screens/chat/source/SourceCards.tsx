import type { CitedSource } from '@gateway/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, Touchable } from '@/components';
import { strings } from '@/strings';
import { layout, radius } from '@/theme/theme';

interface SourceCardsProps {
    sources: CitedSource[];
    onOpen: (sourceId: string) => void;
}

export function SourceCards({ sources, onOpen }: SourceCardsProps): ReactElement {
    const { title: heading, card, untitled } = strings.chat.sources;
    return (
        <View role="group" aria-label={heading} style={styles.cards}>
            {sources.map(({ index, id, title }) => (
                <Touchable
                    key={index}
                    aria-label={card(index, title || untitled)}
                    style={styles.card}
                    onPress={() => onOpen(id)}
                >
                    <View style={styles.number}>
                        <Text variant="label" color="link">
                            {index}
                        </Text>
                    </View>
                    <Text variant="subtitle" numberOfLines={2} style={styles.title}>
                        {title || untitled}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
    card: {
        maxWidth: '100%',
        minHeight: layout.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 10,
        paddingRight: 14,
        paddingVertical: 6,
        borderRadius: radius.code,
        backgroundColor: theme.colors.input,
    },
    number: {
        minWidth: 24,
        minHeight: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: theme.colors.surface,
    },
    title: { flexShrink: 1 },
}));
