import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { type ColorName, fonts } from '@/theme/theme';
import { axisTicks } from './axisTicks';
import { formatDay, formatShort } from './format';

const HEIGHT = 132;
const MARGIN = { left: 40, top: 8, bottom: 22 };

export interface DayChartProps {
    days: { date: string; value: number }[];
    color: ColorName;
    /** The smallest step that the axis may take. */
    finest: number;
    label: string;
    chosen: number | null;
    onChoose: (index: number | null) => void;
}

/** A bar for each day. A touch or the pointer chooses one. */
export function DayChart({ days, color, finest, label, chosen, onChoose }: DayChartProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const [width, setWidth] = useState(0);
    const ticks = axisTicks(
        days.map(({ value }) => value),
        finest,
    );
    const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
    const y = (value: number): number =>
        MARGIN.top + ((high - value) / (high - low)) * (HEIGHT - MARGIN.top - MARGIN.bottom);
    const slot = Math.max(0, width - MARGIN.left) / days.length;
    const x = (index: number): number => MARGIN.left + index * slot;
    const chooseAt = (offset: number): void =>
        onChoose(Math.max(0, Math.min(days.length - 1, Math.floor((offset - MARGIN.left) / slot))));
    const lettering = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 12 };
    const middle = Math.floor(days.length / 2);
    const dateMarks = [
        { day: days[0], at: x(0), anchor: 'start' },
        { day: days[middle], at: x(middle + 0.5), anchor: 'middle' },
        { day: days.at(-1), at: width, anchor: 'end' },
    ] as const;

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={styles.chart}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => chooseAt(nativeEvent.locationX)}
            onResponderMove={({ nativeEvent }) => chooseAt(nativeEvent.locationX)}
            onPointerMove={({ nativeEvent }) => chooseAt(nativeEvent.offsetX)}
            onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onChoose(null)}
        >
            <View style={styles.drawing}>
                {width > 0 && (
                    <Svg width={width} height={HEIGHT}>
                        {ticks.map((tick) => (
                            <Fragment key={tick}>
                                <Line
                                    x1={MARGIN.left}
                                    x2={width}
                                    y1={y(tick)}
                                    y2={y(tick)}
                                    stroke={tick === 0 ? colors.outline : colors.divider}
                                />
                                <SvgText x={MARGIN.left - 8} y={y(tick) + 4} textAnchor="end" {...lettering}>
                                    {formatShort(tick)}
                                </SvgText>
                            </Fragment>
                        ))}
                        {days.map(({ date, value }, index) => (
                            <Rect
                                key={date}
                                x={x(index + 0.15)}
                                y={y(Math.max(0, value))}
                                width={slot * 0.7}
                                height={Math.abs(y(value) - y(0))}
                                rx={Math.min(2, slot / 5)}
                                fill={colors[value < 0 ? 'error' : color]}
                                opacity={chosen === null || chosen === index ? 1 : 0.4}
                            />
                        ))}
                        {dateMarks.map(({ day, at, anchor }) => (
                            <SvgText key={anchor} x={at} y={HEIGHT - 4} textAnchor={anchor} {...lettering}>
                                {day && formatDay(day.date)}
                            </SvgText>
                        ))}
                    </Svg>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { height: HEIGHT },
    drawing: { position: 'absolute', pointerEvents: 'none' },
});
