import type { Group } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';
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
const ROW_HEIGHT = 56;

/** The names stay in place while the groups scroll sideways, so each cell takes the measured height of its name. */
export function Matrix({ rows, groups, onOpen, onTick }: MatrixProps): ReactElement {
    const { cell, open, nobody, moreGroups } = strings.admin.access;
    const { fontScale } = useWindowDimensions();
    const [heights, setHeights] = useState<Record<string, number>>({});
    const measure =
        (key: string) =>
        ({
            nativeEvent: {
                layout: { height },
            },
        }: LayoutChangeEvent): void =>
            setHeights((others) => ({ ...others, [key]: height }));
    const head = { height: Math.max(0, ...groups.map(({ id }) => heights[`group ${id}`] ?? 0)) + 20 };
    const [shownWidth, setShownWidth] = useState(Infinity);
    const [fullWidth, setFullWidth] = useState(0);
    return (
        <>
            <View style={styles.matrix}>
                <View style={styles.names}>
                    <View style={head} />
                    {rows.map(({ id, name, note, groupIds }) => (
                        <Touchable
                            key={id}
                            aria-label={open(name)}
                            onPress={() => onOpen(id)}
                            onLayout={measure(`row ${id}`)}
                            style={[styles.line, styles.name]}
                        >
                            <Text variant="subtitle" color="link">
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
                            <View style={[styles.head, head]}>
                                <Text
                                    variant="caption"
                                    color="secondary"
                                    centered
                                    onLayout={measure(`group ${group.id}`)}
                                    style={styles.group(fontScale)}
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
                                        style={[styles.line, styles.cell, { height: heights[`row ${id}`] }]}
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
    group: (scale: number) => ({ maxWidth: 120 * scale, flexShrink: 0 }),
    hint: { paddingHorizontal: layout.gutter, paddingBottom: 10 },
    head: { paddingHorizontal: 6, alignItems: 'center', justifyContent: 'center' },
    line: { minHeight: ROW_HEIGHT, justifyContent: 'center', borderTopWidth: 1, borderTopColor: theme.colors.divider },
    name: { paddingLeft: layout.gutter, paddingRight: 4, paddingVertical: 8 },
    cell: { alignItems: 'center' },
}));
