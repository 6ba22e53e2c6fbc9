import { memo, type ReactElement } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { strings } from '@/strings';
import { fonts, radius } from '@/theme/theme';
import { Batches } from './Batches';
import { columnWidths } from './columnWidths';
import { SEALED, STACKED } from './containment';
import type { Alignment, TableBlock, TableRow } from './document';
import { renderInlines } from './renderInlines';

export function Table({ block: { header, rows, alignments } }: { block: TableBlock }): ReactElement {
    const { fontScale } = useWindowDimensions();
    const widths = columnWidths(header, rows).map((width) => width * fontScale);
    return (
        <View style={styles.frame}>
            <ScrollView horizontal tabIndex={0} role="group" aria-label={strings.chat.markdown.table}>
                <View role="table" style={styles.table(widths.reduce((sum, width) => sum + width, 0))}>
                    <Batches
                        role="rowgroup"
                        items={[header, ...rows]}
                        look={widths.join()}
                        renderItem={(cells, position) => (
                            <Row
                                key={position}
                                cells={cells}
                                isHeader={position === 0}
                                widths={widths}
                                alignments={alignments}
                            />
                        )}
                    />
                </View>
            </ScrollView>
        </View>
    );
}

interface RowProps {
    cells: TableRow;
    isHeader: boolean;
    widths: number[];
    alignments: Alignment[];
}

const Row = memo(
    function Row({ cells, isHeader, widths, alignments }: RowProps): ReactElement {
        return (
            <View role="row" style={[styles.row, isHeader ? styles.header : styles.underLine]}>
                {cells.map((cell, column) => (
                    <Text
                        key={column}
                        selectable
                        role={isHeader ? 'columnheader' : 'cell'}
                        style={styles.cell(widths[column], alignments[column], isHeader, column === 0)}
                    >
                        {renderInlines(cell)}
                    </Text>
                ))}
            </View>
        );
    },
    (before, after) =>
        before.cells === after.cells && before.widths.every((width, column) => width === after.widths[column]),
);

const styles = StyleSheet.create((theme) => ({
    frame: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        borderWidth: 1,
        borderColor: theme.colors.divider,
        borderRadius: radius.code,
        overflow: 'hidden',
    },
    table: (width: number) => ({ width, _web: STACKED }),
    row: { flexDirection: 'row', _web: SEALED },
    header: { backgroundColor: theme.colors.inset },
    underLine: { borderTopWidth: 1, borderTopColor: theme.colors.divider },
    cell: (width: number | undefined, textAlign: Alignment | undefined, isHeader: boolean, isFirst: boolean) => ({
        width,
        textAlign,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderLeftWidth: isFirst ? 0 : 1,
        borderLeftColor: theme.colors.divider,
        fontFamily: isHeader ? fonts.semibold : fonts.regular,
        fontSize: 15,
        lineHeight: 22,
        color: theme.colors.text,
    }),
}));
