import type { ReactElement } from 'react';
import { Group, type IconName, Row, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import type { ColorName } from '@/theme/theme';

type Page = 'Policies' | 'Access' | 'Users' | 'Connections' | 'Activity';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
    const { home } = strings.admin;
    const link = (page: Page, icon: IconName, color: ColorName): ReactElement => (
        <Row
            title={strings.shell.screens[page]}
            subtitle={home[page]}
            icon={icon}
            iconColor={color}
            onPress={() => navigation.navigate(page)}
        />
    );
    return (
        <Screen>
            <Group title={home.rules}>
                {link('Policies', 'shield-checkmark-outline', 'link')}
                {link('Access', 'key-outline', 'accent')}
                {link('Users', 'people-outline', 'accent')}
            </Group>
            <Group title={home.oversight}>
                {link('Connections', 'folder-open-outline', 'success')}
                {link('Activity', 'pulse-outline', 'warning')}
            </Group>
        </Screen>
    );
}
