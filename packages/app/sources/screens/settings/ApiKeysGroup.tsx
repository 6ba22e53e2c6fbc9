import type { ApiKey } from '@gateway/contract';
import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Button, Group, IconButton, Row } from '@/components';
import { dialogs } from '@/dialogs/dialogs';
import { toast } from '@/dialogs/toast';
import { messageOf } from '@/gateway/errors';
import { gatewayOrigin } from '@/gateway/gatewayOrigin';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/state/connectivityStore';
import { strings } from '@/strings';
import { revokeApiKey, useApiKeys } from './apiKeys';
import { NewKeySheet } from './NewKeySheet';

const { settings, common } = strings;

function KeyRow({ id, name, hint, createdAt }: ApiKey): ReactElement {
    const revoke = useAction(async () => {
        const question = {
            title: settings.revokeTitle(name),
            message: settings.revokeMessage,
            confirmLabel: settings.revoke,
        };
        if (!(await dialogs.confirm({ ...question, destructive: true }))) return;
        await revokeApiKey(id);
        toast(settings.revoked);
    });
    return (
        <Row
            icon="key-outline"
            iconColor="warning"
            title={name}
            subtitle={settings.keyDetail(hint, format(createdAt, 'd MMM yyyy'))}
            action={
                <IconButton
                    icon="trash-outline"
                    size={20}
                    color="error"
                    label={settings.revokeKey(name)}
                    onPress={revoke.run}
                />
            }
        />
    );
}

export function ApiKeysGroup(): ReactElement {
    const keys = useApiKeys();
    const isOnline = useIsOnline();
    const [isCreating, setIsCreating] = useState(false);
    return (
        <>
            <Group title={settings.apiKeys} footer={settings.apiKeysNote(`${gatewayOrigin}/v1`)}>
                {keys.isPending && <Row title={common.loading} busy />}
                {keys.isError && (
                    <Row
                        title={common.loadFailed}
                        subtitle={messageOf(keys.error)}
                        action={<Button variant="plain" compact label={common.retry} onPress={() => keys.refetch()} />}
                    />
                )}
                {keys.data?.map((key) => (
                    <KeyRow key={key.id} {...key} />
                ))}
                <Row
                    icon="add-circle-outline"
                    title={settings.createKey}
                    disabled={!isOnline}
                    onPress={() => setIsCreating(true)}
                />
            </Group>
            <NewKeySheet visible={isCreating} onClose={() => setIsCreating(false)} />
        </>
    );
}
