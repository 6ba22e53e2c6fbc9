import type { Insights } from '@gateway/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Group, Text } from '@/components';
import { strings } from '@/strings';
import { radius } from '@/theme/theme';
import { formatNumber, formatShare } from './format';

export function Adoption({ groups }: Insights): ReactElement | null {
    const { insights } = strings;
    if (groups.length === 0) return null;
    return (
        <Group title={insights.adoption} footer={insights.adoptionNote} role="group" padded>
            {groups.map(({ id, name, members, activeUsers, prompts }) => {
                const share = members === 0 ? 0 : activeUsers / members;
                return (
                    <View key={id} style={styles.group}>
                        <View style={styles.titles}>
                            <Text style={styles.name}>{name}</Text>
                            <Text variant="strong">{formatShare(share)}</Text>
                        </View>
                        <View style={styles.track}>
                            <View style={[styles.fill, { width: `${share * 100}%` }]} />
                        </View>
                        <Text variant="subtitle" color="secondary">
                            {insights.adoptionOf(
                                formatNumber(activeUsers),
                                formatNumber(members),
                                formatNumber(prompts),
                            )}
                        </Text>
                    </View>
                );
            })}
        </Group>
    );
}

const styles = StyleSheet.create((theme) => ({
    group: { gap: 4 },
    titles: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    name: { flex: 1 },
    track: { height: 8, borderRadius: radius.tag, overflow: 'hidden', backgroundColor: theme.colors.selected },
    fill: { height: 8, borderRadius: radius.tag, backgroundColor: theme.colors.link },
}));
