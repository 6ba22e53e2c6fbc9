import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar, Icon, Text, Touchable } from '@/components';
import { openSection } from '@/navigation/openSection';
import { usePlace } from '@/navigation/place';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { radius } from '@/theme/theme';

export function SettingsLink(): ReactElement {
    const { email } = useProfile();
    const isCurrent = usePlace((place) => place.section === 'Settings');
    return (
        <View style={styles.footer}>
            <Touchable
                aria-label={strings.shell.screens.Settings}
                aria-current={isCurrent ? 'page' : undefined}
                onPress={() => openSection('Settings')}
                style={[styles.link, isCurrent && styles.current]}
            >
                <Avatar name={email} />
                <View style={styles.texts}>
                    <Text variant="strong">{strings.shell.screens.Settings}</Text>
                    <Text variant="caption" color="secondary" numberOfLines={1}>
                        {email}
                    </Text>
                </View>
                <Icon name="settings-outline" color="secondary" />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    footer: {
        paddingHorizontal: 12,
        paddingTop: 8,
        paddingBottom: 8 + runtime.insets.bottom,
        borderTopWidth: 1,
        borderTopColor: theme.colors.divider,
    },
    link: {
        padding: 8,
        paddingRight: 12,
        borderRadius: radius.card,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    current: { backgroundColor: theme.colors.selected },
    texts: { flex: 1 },
}));
