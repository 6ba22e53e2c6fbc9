import { useRef, useState } from 'react';
import { dialogs } from '@/dialogs/dialogs';
import { hasStatus, messageOf } from '@/gateway/errors';
import { strings } from '@/strings';

export interface Action<Args extends unknown[]> {
    run: (...args: Args) => Promise<void>;
    isBusy: boolean;
}

function alertFailure(error: unknown): void {
    // The sign-in screen explains an expired session.
    if (!hasStatus(error, 401)) void dialogs.alert(strings.common.actionFailed, messageOf(error));
}

/** Wraps what a control does: tracks that it is running, ignores taps meanwhile, and reports a failure. */
export function useAction<Args extends unknown[]>(
    work: (...args: Args) => Promise<unknown>,
    onError: (error: unknown) => void = alertFailure,
): Action<Args> {
    const [isBusy, setIsBusy] = useState(false);
    const isRunning = useRef(false);

    async function run(...args: Args): Promise<void> {
        if (isRunning.current) return;
        isRunning.current = true;
        setIsBusy(true);
        try {
            await work(...args);
        } catch (error) {
            onError(error);
        } finally {
            isRunning.current = false;
            setIsBusy(false);
        }
    }

    return { run, isBusy };
}
