import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { dialogs } from '@/dialogs/dialogs';
import { unsavedRouteKeys } from '@/navigation/openSection';
import { strings } from '@/strings';
import { useUnloadGuard } from './useUnloadGuard';

/** Asks before a screen with unsaved changes is left. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
    const navigation = useNavigation();
    const isReleased = useRef(false);
    const { key } = useRoute();
    useUnloadGuard(hasChanges);

    useEffect(() => {
        if (hasChanges) unsavedRouteKeys.add(key);
        return () => void unsavedRouteKeys.delete(key);
    }, [hasChanges, key]);

    usePreventRemove(hasChanges, async ({ data }) => {
        const mayLeave =
            isReleased.current ||
            (await dialogs.confirm({
                title: strings.common.discardTitle,
                message: strings.common.discardMessage,
                confirmLabel: strings.common.discard,
                cancelLabel: strings.common.keepEditing,
                destructive: true,
            }));
        if (mayLeave) navigation.dispatch(data.action);
    });

    return () => {
        isReleased.current = true;
    };
}
