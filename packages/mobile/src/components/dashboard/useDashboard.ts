import { useEffect, useMemo, useState } from 'react';
import { readCache, writeCache } from '../../services/cache';
import type { Dashboard, GameSummary } from '../../state/api/endpoints.generated';
import { type DashboardFilter, useDashboardPagesInfiniteQuery } from '../../state/dashboard/dashboardEndpoints';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';
import type { PagedQueryStatus } from '../common/NextPageState';
import { isOpenStatus } from '../games/slotStatus';

interface CachedDashboard {
    orgId: string;
    dashboard: Dashboard;
}

interface DashboardData {
    dashboard: Dashboard | undefined;
    games: GameSummary[] | undefined;
    query: PagedQueryStatus;
}

const PREDICATES_BY_FILTER: Record<DashboardFilter, (game: GameSummary) => boolean> = {
    all: () => true,
    flagged: (game) => game.is_flagged,
    open: (game) => game.slot_statuses.some(isOpenStatus),
};

/** Stores `latest` on the phone, and returns the stored dashboard for as long as `latest` is undefined. */
function useCachedDashboard(orgId: string, latest: Dashboard | undefined): Dashboard | undefined {
    const userId = useAppSelector(selectUserId);
    const [cached, setCached] = useState<CachedDashboard | null>(null);

    useEffect(() => {
        if (userId) void readCache<CachedDashboard>('dashboard', userId).then(setCached);
    }, [userId]);

    useEffect(() => {
        if (userId && latest) void writeCache('dashboard', userId, { orgId, dashboard: latest });
    }, [latest, orgId, userId]);

    return latest ?? (cached?.orgId === orgId ? cached.dashboard : undefined);
}

/** The counts and the games that match `filter`. Until the server responds, both come from the cache. */
export function useDashboard(orgId: string, filter: DashboardFilter): DashboardData {
    const unfilteredQuery = useDashboardPagesInfiniteQuery({ org_id: orgId, filter: 'all' });
    const query = useDashboardPagesInfiniteQuery({ org_id: orgId, filter });
    const dashboard = useCachedDashboard(orgId, unfilteredQuery.currentData?.pages[0]);

    const pages = query.currentData?.pages;
    const games = useMemo(() => {
        if (pages) return pages.flatMap((page) => page.games.items);
        const knownGames = dashboard?.games.items.filter(PREDICATES_BY_FILTER[filter]);
        // No match on the first page says nothing about later pages.
        return knownGames?.length === 0 && dashboard?.games.next_cursor ? undefined : knownGames;
    }, [dashboard, filter, pages]);

    return { dashboard, games, query };
}
