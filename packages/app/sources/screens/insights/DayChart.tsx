import { Fragment, type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { type ColorName, fonts } from '@/theme/theme';
import { axisTicks } from './axisTicks';
import { formatDay, formatShort } from './format';

/** Beyond this the dates would collide. Daily figures has every value at the full size. */
const MAX_SCALE = 1.5;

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
    // Text in a drawing doesn't follow the phone's text size by itself.
    const scale = Math.min(MAX_SCALE, useWindowDimensions().fontScale);
    const height = 132 * scale;
    const margin = { left: 40 * scale, top: 8 * scale, bottom: 22 * scale };
    const [width, setWidth] = useState(0);
    const ticks = axisTicks(
        days.map(({ value }) => value),
        finest,
    );
    const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
    const y = (value: number): number =>
        margin.top + ((high - value) / (high - low)) * (height - margin.top - margin.bottom);
    const slot = Math.max(0, width - margin.left) / days.length;
    const x = (index: number): number => margin.left + index * slot;
    const chooseAt = (offset: number): void =>
        onChoose(Math.max(0, Math.min(days.length - 1, Math.floor((offset - margin.left) / slot))));
    const lettering = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 12 * scale };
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
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => chooseAt(nativeEvent.locationX)}
            onResponderMove={({ nativeEvent }) => chooseAt(nativeEvent.locationX)}
            onPointerMove={({ nativeEvent }) => chooseAt(nativeEvent.offsetX)}
            onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onChoose(null)}
        >
            <View style={styles.drawing}>
                {width > 0 && (
                    <Svg width={width} height={height}>
                        {ticks.map((tick) => (
                            <Fragment key={tick}>
                                <Line
                                    x1={margin.left}
                                    x2={width}
                                    y1={y(tick)}
                                    y2={y(tick)}
                                    stroke={tick === 0 ? colors.outline : colors.divider}
                                />
                                <SvgText x={margin.left - 8} y={y(tick) + 4 * scale} textAnchor="end" {...lettering}>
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
                            <SvgText key={anchor} x={at} y={height - 4 * scale} textAnchor={anchor} {...lettering}>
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
    drawing: { position: 'absolute', pointerEvents: 'none' },
});
