import type { ReactElement } from 'react';
import { Button } from './Button';
import type { QueryStatus } from './QueryState';

export interface PagedQueryStatus extends QueryStatus {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
}

export function loadNextPage(query: PagedQueryStatus | undefined): void {
    if (query?.hasNextPage && !query.isFetching) query.fetchNextPage?.();
}

/** The end of a paged list. Scrolling loads the next page by itself; the button covers a failed load. */
export function NextPageState({ query }: { query: PagedQueryStatus }): ReactElement | null {
    if (!query.hasNextPage) return null;
    return <Button variant="text" label="Show more" loading={query.isFetchingNextPage} onPress={() => query.fetchNextPage?.()} />;
}
