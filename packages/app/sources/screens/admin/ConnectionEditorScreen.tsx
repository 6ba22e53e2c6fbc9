import type { Connection, ConnectionSettings } from '@gateway/contract';
import { type ReactElement, useEffect } from 'react';
import { EmptyState, Loaded } from '@/components';
import { gateway } from '@/gateway/client';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { refreshAccess, useWatchedConnections } from './adminQueries';
import { ConnectionDetail } from './connections/ConnectionDetail';
import { ConnectionForm } from './connections/ConnectionForm';

/** The form for a new connection, which turns into its page once it is added. */
export function ConnectionEditorScreen({ route, navigation }: ScreenProps<'ConnectionEditor'>): ReactElement {
    const connections = useWatchedConnections();
    const id = route.params?.connectionId;
    const connection = connections.data?.find((it) => it.id === id);
    const title = id ? (connection?.name ?? strings.shell.screens.ConnectionEditor) : strings.admin.connections.add;
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    async function add(input: ConnectionSettings): Promise<void> {
        const added = await gateway.post<Connection>('/connections', input);
        await refreshAccess();
        navigation.setParams({ connectionId: added.id });
    }

    if (!id) return <ConnectionForm save={add} />;
    return (
        <Loaded query={connections}>
            {() =>
                connection ? (
                    <ConnectionDetail connection={connection} />
                ) : (
                    <EmptyState icon="folder-outline" title={strings.admin.gone} />
                )
            }
        </Loaded>
    );
}
