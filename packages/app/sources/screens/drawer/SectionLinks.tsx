import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable } from '@/components';
import { openSection } from '@/navigation/openSection';
import { usePlace } from '@/navigation/place';
import { mayOpen } from '@/navigation/routes';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { layout, radius } from '@/theme/theme';

const LINKS = [
    { name: 'Assistants', icon: 'sparkles-outline' },
    { name: 'Insights', icon: 'bar-chart-outline' },
    { name: 'Admin', icon: 'shield-checkmark-outline' },
] as const;

export function SectionLinks(): ReactElement {
    const { role } = useProfile();
    const section = usePlace((place) => place.section);
    return (
        <View>
            {LINKS.filter(({ name }) => mayOpen(name, role)).map(({ name, icon }) => (
                <Touchable
                    key={name}
                    aria-current={section === name ? 'page' : undefined}
                    onPress={() => openSection(name)}
                    style={[styles.link, section === name && styles.current]}
                >
                    <Icon name={icon} />
                    <Text variant="strong">{strings.shell.screens[name]}</Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    link: {
        minHeight: layout.touchTarget,
        paddingHorizontal: 12,
        borderRadius: radius.card,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    current: { backgroundColor: theme.colors.selected },
}));
