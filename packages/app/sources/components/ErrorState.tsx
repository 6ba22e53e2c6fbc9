import type { ReactElement } from 'react';
import { isUnreachable, messageOf } from '@/gateway/errors';
import { strings } from '@/strings';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
    compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactElement {
    return (
        <EmptyState
            icon={isUnreachable(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={strings.common.loadFailed}
            message={messageOf(error)}
            action={{ label: strings.common.retry, onPress: () => onRetry() }}
            compact={compact}
        />
    );
}
