import { useEffect } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameSummary } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useScheduledGamePagesInfiniteQuery } from '../../state/rainout/rainoutEndpoints';
import type { QueryStatus } from '../common';

const PAGE_SIZE = 200;

/** Loads every scheduled game of `date`. `games` is undefined until the last page arrives, so a selection is never partial. */
export function useScheduledGames(date: string): { games: GameSummary[] | undefined; query: QueryStatus } {
    const { id: orgId } = useOrganization();
    const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = useScheduledGamePagesInfiniteQuery({
        org_id: orgId,
        start_date: date,
        end_date: date,
        status: 'scheduled',
        limit: PAGE_SIZE,
    });
    const games = usePageItems(currentData);
    const pageCount = currentData?.pages.length;

    useEffect(() => {
        if (pageCount && hasNextPage && !isFetching && !error) void fetchNextPage();
    }, [pageCount, hasNextPage, isFetching, error, fetchNextPage]);

    return { games: hasNextPage ? undefined : games, query: { error, isFetching, refetch } };
}
