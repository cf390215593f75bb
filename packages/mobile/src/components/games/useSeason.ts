import { skipToken } from '@reduxjs/toolkit/query';
import { useOrganization } from '../../hooks/useOrganization';
import { type GameDay, type GameSummary, useListGameDaysQuery } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useGameListPagesInfiniteQuery } from '../../state/games/gameEndpoints';
import type { PagedQueryStatus } from '../common/NextPageState';
import { findNearestDay } from './gameDays';
import type { GameFilters } from './GameFilterChips';

interface Season {
    /** The days that have a matching game. While new filters load, those of the previous filters. */
    days: GameDay[];
    /** The day nearest to the requested date. */
    shownDay: GameDay | undefined;
    /** The matching games from `shownDay` on. Undefined while `query` has no data. */
    games: GameSummary[] | undefined;
    query: PagedQueryStatus;
}

export function useSeason(date: string, filters: GameFilters, search: string | undefined): Season {
    const { id: orgId } = useOrganization();
    const daysQuery = useListGameDaysQuery({ orgId, search, ...filters });
    const days = daysQuery.data?.days ?? [];
    const shownDay = findNearestDay(days, date);

    const listQuery = {
        org_id: orgId,
        start_date: shownDay?.date,
        search,
        league_event: filters.leagueEvent,
        venue_name: filters.venueName,
        has_open_slots: filters.hasOpenSlots,
    };
    const gamesQuery = useGameListPagesInfiniteQuery(daysQuery.currentData && shownDay ? listQuery : skipToken);
    const games = usePageItems(gamesQuery.currentData);

    if (!daysQuery.currentData) return { days, shownDay, games: undefined, query: daysQuery };
    if (!shownDay) return { days, shownDay, games: [], query: daysQuery };
    return { days, shownDay, games, query: gamesQuery };
}
