import { DrawerActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, IconButton, Text } from '@/components';
import { useIsWide } from '@/hooks/useIsWide';
import { useIsOnline } from '@/state/connectivityStore';
import { strings } from '@/strings';
import { layout } from '@/theme/theme';
import { ROUTES, type RouteName } from './routes';

interface HeaderProps {
    title: string;
    subtitle?: string;
    align?: 'center' | 'left';
    right?: ReactNode;
}

function LeadingButton(): ReactElement | null {
    const navigation = useNavigation();
    const { name } = useRoute();
    const isWide = useIsWide();
    if (ROUTES[name as RouteName]?.parent) {
        return (
            <IconButton icon="chevron-back" size={24} label={strings.common.back} onPress={() => navigation.goBack()} />
        );
    }
    if (isWide) return null;
    return (
        <IconButton
            icon="menu-outline"
            size={26}
            label={strings.shell.openMenu}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
    );
}

/** Every screen's top bar, with the menu or Back button, and the offline banner under it. */
export function Header({ title, subtitle, align = 'center', right }: HeaderProps): ReactElement {
    const isOnline = useIsOnline();
    const isFocused = useIsFocused();
    const isCentred = align === 'center';
    const balance = isCentred && styles.balanced(right ? 2 : 1);
    return (
        <View style={styles.header}>
            <View style={styles.bar}>
                <View style={[styles.side, balance]}>
                    <LeadingButton />
                </View>
                <View style={[styles.titles, !isCentred && styles.leftTitles]}>
                    <Text
                        role="heading"
                        aria-level={1}
                        variant={isCentred ? 'title' : 'strong'}
                        numberOfLines={1}
                        centered={isCentred}
                    >
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="caption" color="secondary" numberOfLines={1} centered={isCentred}>
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                <View style={[styles.side, styles.end, balance]}>{right}</View>
            </View>
            {!isOnline && isFocused && (
                <Banner flush tone="warning" icon="cloud-offline-outline" message={strings.shell.offline} />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    header: {
        paddingTop: runtime.insets.top,
        paddingLeft: runtime.insets.left,
        paddingRight: runtime.insets.right,
        backgroundColor: theme.colors.surface,
    },
    bar: {
        minHeight: Platform.OS === 'ios' ? 44 : 56,
        paddingHorizontal: 6,
        flexDirection: 'row',
        alignItems: 'center',
    },
    side: { flexDirection: 'row', alignItems: 'center', minWidth: 10 },
    balanced: (buttons: number) => ({ flexGrow: 1, flexBasis: 0, minWidth: layout.touchTarget * buttons }),
    end: { justifyContent: 'flex-end' },
    titles: { flexShrink: 1, paddingHorizontal: 4 },
    leftTitles: { flex: 1 },
}));
