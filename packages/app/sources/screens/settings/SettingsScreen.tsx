import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { signOut } from '@/auth/signOut';
import { Avatar, Group, Row, Screen, Text } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { useAction } from '@/hooks/useAction';
import { TrainingCards } from '@/screens/insights/TrainingCards';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { ApiKeysGroup } from './ApiKeysGroup';
import { ThemeGroup } from './ThemeGroup';

export function SettingsScreen(): ReactElement {
    const { settings, common } = strings;
    const { email, role, groups, tenant } = useProfile();
    const leave = useAction(async () => {
        const question = {
            title: settings.signOutTitle,
            message: settings.signOutMessage,
            confirmLabel: settings.signOut,
        };
        if (await dialogs.confirm({ ...question, destructive: true })) await signOut();
    });
    return (
        <Screen>
            <View style={styles.identity}>
                <Avatar name={email} large />
                <Text variant="title" centered selectable style={styles.email}>
                    {email}
                </Text>
            </View>
            <Group title={settings.account} footer={settings.accountNote}>
                <Row icon="business-outline" title={settings.organisation} value={tenant.name} />
                <Row icon="person-outline" iconColor="success" title={settings.role} value={common.roles[role]} />
                <Row
                    icon="people-outline"
                    iconColor="accent"
                    title={settings.groups}
                    value={groups.map(({ name }) => name).join(', ') || settings.noGroups}
                />
            </Group>
            <ThemeGroup />
            <TrainingCards />
            <ApiKeysGroup />
            <Group>
                <Row
                    icon="log-out-outline"
                    title={settings.signOut}
                    destructive
                    busy={leave.isBusy}
                    onPress={leave.run}
                />
            </Group>
            <Text variant="caption" color="muted" centered>
                {settings.version(common.appName, Constants.expoConfig?.version ?? '')}
            </Text>
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: 12, paddingTop: 4 },
    email: { maxWidth: '100%' },
});
