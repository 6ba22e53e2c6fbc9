import type { Connection } from '@gateway/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, Group, Row, Screen, SwitchRow } from '@/components';
import { gateway } from '@/gateway/client';
import { groupNames, useGroups } from '@/gateway/groups';
import { useAction } from '@/hooks/useAction';
import type { AppNavigation } from '@/navigation/routes';
import { strings } from '@/strings';
import { formatMoment } from '../activity/formatMoment';
import { confirmRemoval, isSyncing, refreshAccess, useAccess } from '../adminQueries';
import { statusTag } from './connectionLook';

export function ConnectionDetail({ connection }: { connection: Connection }): ReactElement {
    const words = strings.admin.connections;
    const { id, name, type, status, docCount, lastSyncAt, error, unreadable } = connection;
    const navigation = useNavigation<AppNavigation>();
    const groups = useGroups().data;
    const granted = useAccess().data?.connections.find((it) => it.id === id)?.allowedGroupIds;
    const path = `/connections/${id}`;
    const sync = useAction(() => gateway.post(`${path}/sync`).then(refreshAccess));
    const enable = useAction((enabled: boolean) => gateway.patch(path, { enabled }).then(refreshAccess));
    const remove = useAction(async () => {
        if (!(await confirmRemoval(name, words.removeMessage))) return;
        await gateway.delete(path);
        navigation.goBack();
        await refreshAccess();
    });
    const openAccess = (): void => navigation.navigate('Access', undefined, { pop: true });

    return (
        <Screen>
            {error && <Banner tone="error" message={error} />}
            {granted?.length === 0 && (
                <Banner tone="warning" message={words.ungranted} action={{ label: words.grant, onPress: openAccess }} />
            )}
            <Group>
                <Row title={words.status} tag={statusTag(connection)} />
                <Row title={words.type} value={words.types[type]} />
                <Row title={words.documents} value={docCount.toLocaleString('en')} />
                <Row title={words.lastSync} value={lastSyncAt ? formatMoment(lastSyncAt) : words.never} />
                {granted && granted.length > 0 && (
                    <Row title={words.openTo} value={groupNames(groups, granted)} onPress={openAccess} />
                )}
            </Group>
            <Group>
                <SwitchRow
                    icon="power-outline"
                    iconColor="success"
                    title={strings.admin.enabled}
                    subtitle={words.enabledHint}
                    checked={status !== 'disabled'}
                    busy={enable.isBusy}
                    onChange={enable.run}
                />
                <Row
                    icon="sync-outline"
                    title={words.syncNow}
                    chevron={false}
                    disabled={status === 'disabled'}
                    busy={sync.isBusy || isSyncing(connection)}
                    onPress={() => sync.run()}
                />
                <Row
                    icon="create-outline"
                    title={words.edit}
                    subtitle={words.editHint}
                    onPress={() => navigation.navigate('ConnectionSettings', { connectionId: id })}
                />
            </Group>
            {unreadable.length > 0 && (
                <Group title={words.unreadable}>
                    {unreadable.map(({ title, reason }, position) => (
                        <Row
                            key={position}
                            icon="alert-circle-outline"
                            iconColor="warning"
                            title={title}
                            subtitle={reason}
                        />
                    ))}
                </Group>
            )}
            <Group>
                <Row
                    destructive
                    icon="trash-outline"
                    title={words.remove}
                    busy={remove.isBusy}
                    onPress={() => remove.run()}
                />
            </Group>
        </Screen>
    );
}
