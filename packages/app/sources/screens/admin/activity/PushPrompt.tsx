import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components';
import { useAction } from '@/hooks/useAction';
import { askForPush } from '@/push/notifications';
import { usePushStatus } from '@/push/usePushStatus';
import { strings } from '@/strings';

/** Says why pushes don't reach this device, and offers the way to change that. */
export function PushPrompt({ onlyIfFixable }: { onlyIfFixable?: boolean }): ReactElement | null {
    const { push } = strings.activity;
    const { data: status, refetch } = usePushStatus();
    const ask = useAction(() => askForPush().then(() => refetch()));
    if (!status || status === 'registered') return null;
    const action = {
        undetermined: { label: push.allow, onPress: () => ask.run() },
        denied: { label: push.openSettings, onPress: () => Linking.openSettings() },
        failed: { label: strings.common.retry, onPress: () => refetch() },
        unsupported: undefined,
    }[status];
    if (onlyIfFixable && !action) return null;
    const isFault = status === 'denied' || status === 'failed';
    return (
        <Banner
            tone={isFault ? 'warning' : 'info'}
            icon={isFault ? 'notifications-off-outline' : 'notifications-outline'}
            message={push[status]}
            action={action}
        />
    );
}
