import type { Group } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable } from '@/components';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';

export interface MatrixRow {
    id: string;
    name: string;
    note?: string;
    groupIds: string[];
}

interface MatrixProps {
    rows: MatrixRow[];
    groups: Group[];
    onOpen: (id: string) => void;
    onTick: (id: string, groupId: string, isGranted: boolean) => void;
}

const fill = { flexGrow: 1 };

/** The names stay in place while the groups scroll sideways, so both halves share one row height. */
export function Matrix({ rows, groups, onOpen, onTick }: MatrixProps): ReactElement {
    const { cell, open, nobody, moreGroups } = strings.admin.access;
    const scale = Math.max(1, useWindowDimensions().fontScale);
    const [shownWidth, setShownWidth] = useState(Infinity);
    const [fullWidth, setFullWidth] = useState(0);
    return (
        <>
            <View style={styles.matrix}>
                <View style={styles.names}>
                    <View style={styles.head(scale)} />
                    {rows.map(({ id, name, note, groupIds }) => (
                        <Touchable
                            key={id}
                            aria-label={open(name)}
                            onPress={() => onOpen(id)}
                            style={[styles.line(scale), styles.name]}
                        >
                            <Text variant="subtitle" color="link" numberOfLines={2}>
                                {name}
                            </Text>
                            {(note || groupIds.length === 0) && (
                                <Text
                                    variant="caption"
                                    color={groupIds.length === 0 ? 'warning' : 'muted'}
                                    numberOfLines={1}
                                >
                                    {groupIds.length === 0 ? nobody : note}
                                </Text>
                            )}
                        </Touchable>
                    ))}
                </View>
                <ScrollView
                    horizontal
                    persistentScrollbar
                    contentContainerStyle={fill}
                    onLayout={({ nativeEvent }) => setShownWidth(nativeEvent.layout.width)}
                    onContentSizeChange={setFullWidth}
                >
                    {groups.map((group) => (
                        <View key={group.id} style={styles.column}>
                            <View style={styles.head(scale)}>
                                <Text
                                    variant="caption"
                                    color="secondary"
                                    centered
                                    numberOfLines={2}
                                    style={styles.group}
                                >
                                    {group.name}
                                </Text>
                            </View>
                            {rows.map(({ id, name, groupIds }) => {
                                const isGranted = groupIds.includes(group.id);
                                return (
                                    <Touchable
                                        key={id}
                                        role="checkbox"
                                        aria-label={cell(name, group.name)}
                                        aria-checked={isGranted}
                                        onPress={() => onTick(id, group.id, !isGranted)}
                                        style={[styles.line(scale), styles.cell]}
                                    >
                                        <Icon
                                            name={isGranted ? 'checkbox' : 'square-outline'}
                                            size={24}
                                            color={isGranted ? 'link' : 'outline'}
                                        />
                                    </Touchable>
                                );
                            })}
                        </View>
                    ))}
                </ScrollView>
            </View>
            {fullWidth > shownWidth + 1 && (
                <Text variant="caption" color="muted" style={styles.hint}>
                    {moreGroups(groups.length)}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    matrix: { flexDirection: 'row' },
    names: { width: '42%' },
    column: { flexGrow: 1, minWidth: 60 },
    group: { maxWidth: 120 },
    hint: { paddingHorizontal: layout.gutter, paddingBottom: 10 },
    head: (scale: number) => ({
        height: 44 * scale,
        paddingHorizontal: 6,
        alignItems: 'center',
        justifyContent: 'center',
    }),
    line: (scale: number) => ({
        height: 68 * scale,
        justifyContent: 'center',
        borderTopWidth: 1,
        borderTopColor: theme.colors.divider,
    }),
    name: { paddingLeft: layout.gutter, paddingRight: 4 },
    cell: { alignItems: 'center' },
}));
