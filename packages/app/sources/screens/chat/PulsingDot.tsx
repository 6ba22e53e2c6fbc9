import { memo, type ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '@/theme/theme';

const DOT = { width: 6, height: 6, borderRadius: 3 };
const PULSE = {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
    animationDuration: '1s',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
} as const;

export const PulsingDot = memo(function PulsingDot({
    color,
    isPulsing,
}: {
    color: ColorName;
    isPulsing: boolean;
}): ReactElement {
    const { theme } = useUnistyles();
    const isStill = useReducedMotion() || !isPulsing;
    return <Animated.View style={{ ...DOT, backgroundColor: theme.colors[color], ...(!isStill && PULSE) }} />;
});
