import { type ReactElement, useEffect } from 'react';
import { EmptyState, Loaded } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { useWatchedConnections } from './adminQueries';
import { ConnectionDetail } from './connections/ConnectionDetail';
import { ConnectionForm } from './connections/ConnectionForm';

/** The form for a new connection, which turns into its page once it is added. */
export function ConnectionEditorScreen({ route, navigation }: ScreenProps<'ConnectionEditor'>): ReactElement {
    const connections = useWatchedConnections();
    const id = route.params?.connectionId;
    const connection = connections.data?.find((it) => it.id === id);
    const title = id ? (connection?.name ?? strings.shell.screens.ConnectionEditor) : strings.admin.connections.add;
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    if (!id) return <ConnectionForm onAdded={(connectionId) => navigation.setParams({ connectionId })} />;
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
