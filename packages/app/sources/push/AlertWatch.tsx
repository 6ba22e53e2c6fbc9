import { useEffect, useRef } from 'react';
import { toast } from '@/dialogs/toast';
import { openSection } from '@/navigation/openSection';
import { useLatestAlert } from '@/screens/admin/activity/alertQueries';
import { useProfile } from '@/state/sessionStore';
import { strings } from '@/strings';
import { watchPushes } from './notifications';
import { usePushStatus } from './usePushStatus';

const POLL_MS = 15_000;

/** Brings alerts to an admin on any screen. Anyone's sign-in registers the phone, which takes it from its last user. */
export function AlertWatch(): null {
    const isAdmin = useProfile().role === 'admin';
    usePushStatus();
    const latest = useLatestAlert(isAdmin && POLL_MS);
    const known = useRef(latest);

    useEffect(() => (isAdmin ? watchPushes(() => openSection('Activity', { tab: 'alerts' })) : undefined), [isAdmin]);
    useEffect(() => {
        const isNew = latest && known.current !== undefined && latest.id !== known.current?.id;
        if (isNew) toast(strings.activity.newAlert(strings.activity.alert(latest)));
        known.current = latest;
    }, [latest]);
    return null;
}
