import type { Insights } from '@gateway/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components';
import { strings } from '@/strings';
import { layout, radius } from '@/theme/theme';
import { DayChart, type DayChartProps } from './DayChart';
import { formatDay, formatMoney, formatNumber } from './format';

interface MeasureProps extends Pick<DayChartProps, 'days' | 'color'> {
    title: string;
    headline: string;
    note: string;
    finest?: number;
    formatValue?: (value: number) => string;
}

function Measure({
    title,
    headline,
    note,
    days,
    color,
    finest = 1,
    formatValue = formatNumber,
}: MeasureProps): ReactElement {
    const [chosen, setChosen] = useState<number | null>(null);
    const day = chosen === null ? undefined : days[chosen];
    const values = days.map(({ value }) => value);
    const label = strings.insights.chart(title, formatValue(Math.min(...values)), formatValue(Math.max(...values)));
    return (
        <View role="group" aria-label={title} style={styles.card}>
            <View style={styles.texts}>
                <View style={styles.titles}>
                    <Text role="heading" aria-level={2} variant="label" color="secondary">
                        {title}
                    </Text>
                    {day && <Text variant="label">{`${formatDay(day.date)}: ${formatValue(day.value)}`}</Text>}
                </View>
                <Text variant="display">{headline}</Text>
                <Text variant="subtitle" color="muted">
                    {note}
                </Text>
            </View>
            <DayChart days={days} color={color} finest={finest} label={label} chosen={chosen} onChoose={setChosen} />
        </View>
    );
}

export function Measures({ totals, daily, settings }: Insights): ReactElement {
    const { insights } = strings;
    const series = (read: (day: Insights['daily'][number]) => number): DayChartProps['days'] =>
        daily.map((day) => ({ date: day.date, value: read(day) }));
    const money = (amount: number): string => formatMoney(amount, settings.currency);
    const hours = (value: number): string => insights.hours(formatNumber(value));
    return (
        <View style={styles.grid}>
            <Measure
                title={insights.activeUsers}
                headline={formatNumber(totals.activeUsers)}
                note={insights.activeUsersNote}
                days={series(({ activeUsers }) => activeUsers)}
                color="link"
            />
            <Measure
                title={insights.prompts}
                headline={formatNumber(totals.prompts / daily.length)}
                note={insights.promptsNote(formatNumber(totals.prompts))}
                days={series(({ prompts }) => prompts)}
                color="link"
            />
            <Measure
                title={insights.timeSaved}
                headline={hours(totals.minutesSaved / 60)}
                note={insights.timeSavedNote(formatNumber(settings.minutesPerPrompt))}
                days={series(({ minutesSaved }) => minutesSaved / 60)}
                color="accent"
                finest={0.1}
                formatValue={hours}
            />
            <Measure
                title={insights.roi}
                headline={money(totals.roi)}
                note={insights.roiNote(money(totals.value), money(totals.cost))}
                days={series(({ roi }) => roi)}
                color="success"
                formatValue={(amount) => insights.soFar(money(amount))}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    card: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 300,
        gap: 12,
        justifyContent: 'space-between',
        padding: layout.gutter,
        borderRadius: radius.panel,
        backgroundColor: theme.colors.card,
    },
    texts: { gap: 2 },
    titles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
}));
