import type { Insights } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Group, Row, Sheet, Text } from '@/components';
import { strings } from '@/strings';
import { formatDay, formatMoney, formatNumber } from './format';

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
    return (
        <View role="row" style={styles.row}>
            {strings.insights.columns.map((column, index) => (
                <View key={column} role={isHeader ? 'columnheader' : 'cell'} style={styles.cell(index, cells.length)}>
                    <Text variant={isHeader ? 'label' : 'subtitle'}>{cells[index]}</Text>
                </View>
            ))}
        </View>
    );
}

/** The charts' values as a table, for screen readers and for anyone who wants them exact. */
export function DailyFigures({ daily, settings }: Insights): ReactElement {
    const { insights } = strings;
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Group>
                <Row icon="list-outline" title={insights.dailyFigures} onPress={() => setIsOpen(true)} />
            </Group>
            <Sheet visible={isOpen} title={insights.dailyFigures} onClose={() => setIsOpen(false)}>
                <View role="table" aria-label={insights.dailyFigures}>
                    <TableRow isHeader cells={insights.columns} />
                    {[...daily].reverse().map(({ date, activeUsers, prompts, minutesSaved, roi }) => (
                        <TableRow
                            key={date}
                            cells={[
                                formatDay(date),
                                ...[activeUsers, prompts, minutesSaved / 60].map(formatNumber),
                                formatMoney(roi, settings.currency),
                            ]}
                        />
                    ))}
                </View>
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', paddingVertical: 8, borderBottomWidth: 1, borderBottomColor: theme.colors.divider },
    cell: (index: number, count: number) => ({
        flex: index === count - 1 ? 1.6 : 1,
        alignItems: index === 0 ? 'flex-start' : 'flex-end',
    }),
}));
