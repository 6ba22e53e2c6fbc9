import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { strings } from '@/strings';
import type { ColorName } from '@/theme/theme';

export function Spinner({ color = 'muted' }: { color?: ColorName }): ReactElement {
    const { theme } = useUnistyles();
    return <ActivityIndicator color={theme.colors[color]} aria-label={strings.common.loading} />;
}
