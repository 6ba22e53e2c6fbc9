import type { ConnectionSettings } from '@gateway/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loaded } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { toast } from '@/dialogs/toast';
import { gateway } from '@/gateway/client';
import type { ScreenProps } from '@/navigation/routes';
import { strings } from '@/strings';
import { refreshAccess } from './adminQueries';
import { ConnectionForm } from './connections/ConnectionForm';
import { isNewSource } from './connections/connectionValues';

export function ConnectionSettingsScreen({ route, navigation }: ScreenProps<'ConnectionSettings'>): ReactElement {
    const words = strings.admin.connections;
    const path = `/connections/${encodeURIComponent(route.params.connectionId)}/settings`;
    // Never cached: a form filled from an old copy would save old rights again.
    const settings = useQuery({
        queryKey: [path],
        queryFn: ({ signal }) => gateway.get<ConnectionSettings>(path, { signal }),
        gcTime: 0,
    });

    async function save(saved: ConnectionSettings, edited: ConnectionSettings, release: () => void): Promise<void> {
        const question = {
            title: words.newSourceTitle,
            message: words.newSourceMessage,
            confirmLabel: words.newSource,
        };
        if (isNewSource(saved, edited) && !(await dialogs.confirm({ ...question, destructive: true }))) return;
        await gateway.put(path, edited);
        await refreshAccess();
        release();
        navigation.goBack();
        toast(words.saved);
    }

    return (
        <Loaded query={settings}>
            {(saved) => <ConnectionForm saved={saved} save={(edited, release) => save(saved, edited, release)} />}
        </Loaded>
    );
}
