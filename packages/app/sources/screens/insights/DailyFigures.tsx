import type { Insights } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Group, Row, Sheet, Text } from '@/components';
import { strings } from '@/strings';
import { formatDay, formatMoney, formatNumber } from './format';

const CHARACTER_WIDTH = 8.5;
const fill = { flexGrow: 1 };

function TableRow({
    cells,
    widths,
    isHeader,
}: {
    cells: string[];
    widths: number[];
    isHeader?: boolean;
}): ReactElement {
    return (
        <View role="row" style={styles.row}>
            {strings.insights.columns.map((column, index) => (
                <View key={column} role={isHeader ? 'columnheader' : 'cell'} style={styles.cell(index, widths[index])}>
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
    const { fontScale } = useWindowDimensions();
    const rows = [...daily]
        .reverse()
        .map(({ date, activeUsers, prompts, minutesSaved, roi }) => [
            formatDay(date),
            ...[activeUsers, prompts, minutesSaved / 60].map(formatNumber),
            formatMoney(roi, settings.currency),
        ]);
    const widths = insights.columns.map(
        (name, at) =>
            Math.max(name.length, ...rows.map((cells) => cells[at]?.length ?? 0)) * CHARACTER_WIDTH * fontScale,
    );
    return (
        <>
            <Group>
                <Row icon="list-outline" title={insights.dailyFigures} onPress={() => setIsOpen(true)} />
            </Group>
            <Sheet visible={isOpen} title={insights.dailyFigures} onClose={() => setIsOpen(false)}>
                <ScrollView horizontal tabIndex={0} contentContainerStyle={fill}>
                    <View role="table" aria-label={insights.dailyFigures} style={fill}>
                        <TableRow isHeader cells={insights.columns} widths={widths} />
                        {rows.map((cells) => (
                            <TableRow key={cells[0]} cells={cells} widths={widths} />
                        ))}
                    </View>
                </ScrollView>
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', paddingVertical: 8, borderBottomWidth: 1, borderBottomColor: theme.colors.divider },
    cell: (index: number, width?: number) => ({
        flexGrow: 1,
        width,
        alignItems: index === 0 ? 'flex-start' : 'flex-end',
    }),
}));
