import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface QueryStatus {
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
}

/** What to show while a query has no data: its error, or a skeleton. */
export function QueryState({ query }: { query: QueryStatus }): ReactElement {
    return query.error && !query.isFetching ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}
