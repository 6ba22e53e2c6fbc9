import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import logo from '@/theme/logo.json';

/** A message with one word masked. The app's icon is drawn from the same shapes. */
export function Logo({ size }: { size: number }): ReactElement {
    const { colors } = useUnistyles().theme;
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
            <Path d={logo.bubble} fill={colors.primary} />
            <Path d={logo.words} fill={colors.onPrimary} />
            <Path d={logo.token} fill={logo.tokenColor} />
        </Svg>
    );
}
