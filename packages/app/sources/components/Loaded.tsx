import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface LoadedProps<Data> {
    query: { data: Data | undefined; error: unknown; refetch: () => unknown };
    compact?: boolean;
    children: (data: Data) => ReactNode;
}

/** Shows a query's data, or that it is loading, or its error with Retry. */
export function Loaded<Data>({ query, compact, children }: LoadedProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);
    return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} compact={compact} />
    ) : (
        <LoadingState />
    );
}
