import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme/theme';

/** Whether the window has room for the drawer to stay open. */
export function useIsWide(): boolean {
    return useWindowDimensions().width >= layout.wideWindow;
}
