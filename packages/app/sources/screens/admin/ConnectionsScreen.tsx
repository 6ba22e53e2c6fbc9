import type { Connection } from '@gateway/contract';
import type { ReactElement } from 'react';
import { Button, EmptyState, Group, Loaded, Row, Screen } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { formatMoment } from './activity/formatMoment';
import { useAccess, useWatchedConnections } from './adminQueries';
import { statusTag, TYPE_ICONS } from './connections/connectionLook';

function summaryOf({ docCount, unreadable, lastSyncAt, error }: Connection, isUngranted: boolean): string {
    const { documentCount, unreadableCount, synced } = strings.admin.connections;
    const counts = [documentCount(docCount), unreadable.length > 0 && unreadableCount(unreadable.length)];
    const lines = [counts.filter(Boolean).join(' · '), lastSyncAt && synced(formatMoment(lastSyncAt)), error];
    return [...lines, isUngranted && strings.admin.access.nobody].filter(Boolean).join('\n');
}

export function ConnectionsScreen({ navigation }: ScreenProps<'Connections'>): ReactElement {
    const words = strings.admin.connections;
    const ungranted = useAccess().data?.connections.flatMap(({ id, allowedGroupIds }) =>
        allowedGroupIds.length === 0 ? [id] : [],
    );
    const add = { label: words.add, onPress: () => navigation.navigate('ConnectionEditor') };
    return (
        <Loaded query={useWatchedConnections()}>
            {(connections) =>
                connections.length === 0 ? (
                    <Screen>
                        <EmptyState
                            icon="folder-open-outline"
                            title={words.empty}
                            message={words.emptyHint}
                            action={add}
                        />
                    </Screen>
                ) : (
                    <Screen footer={<Button icon="add" {...add} />}>
                        <Group>
                            {connections.map((connection) => (
                                <Row
                                    key={connection.id}
                                    icon={TYPE_ICONS[connection.type]}
                                    title={connection.name}
                                    subtitle={summaryOf(connection, ungranted?.includes(connection.id) ?? false)}
                                    tag={statusTag(connection)}
                                    onPress={() =>
                                        navigation.navigate('ConnectionEditor', { connectionId: connection.id })
                                    }
                                />
                            ))}
                        </Group>
                    </Screen>
                )
            }
        </Loaded>
    );
}
