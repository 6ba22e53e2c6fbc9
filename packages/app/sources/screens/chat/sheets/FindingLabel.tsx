import type { Finding } from '@gateway/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Tag, Text } from '@/components';
import { strings } from '@/strings';

export function FindingLabel({ finding: { category, type, action } }: { finding: Finding }): ReactElement {
    const { categories, types } = strings.chat;
    return (
        <View style={styles.label}>
            <Tag label={category} tone={action === 'warn' ? 'warning' : 'info'} />
            <Text variant="subtitle" color="secondary" style={styles.words}>
                {categories[category]} · {types[type]}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    words: { flexShrink: 1 },
});
