import { router } from 'expo-router';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { type Dashboard, useLazyGetDashboardQuery } from '../../state/api/endpoints.generated';
import { getLocalDate, toEpochMs } from '../../utils/time';

/** Returns a function that opens auto-assign at the next game with an open slot, which may not be on a loaded page. */
export function useOpenAutoAssign(): () => Promise<void> {
    const { id: orgId, timezone } = useOrganization();
    const [getDashboard] = useLazyGetDashboardQuery();
    const { save: loadOpenGames } = useSave();

    function openFirstDay({ games }: Dashboard): void {
        const now = Date.now();
        const nextGame = games.items.find((game) => toEpochMs(game.starts_at) > now);
        router.push(`/auto-assign?date=${getLocalDate(nextGame?.starts_at ?? now, timezone)}`);
    }

    return () =>
        loadOpenGames({
            isReadOnly: true,
            request: () => getDashboard({ orgId, filter: 'open' }).unwrap(),
            onSuccess: openFirstDay,
        });
}
