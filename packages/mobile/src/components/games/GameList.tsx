import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameSummary } from '../../state/api/endpoints.generated';
import { createSectionRows } from '../../utils/listRows';
import { getLocalDate } from '../../utils/time';
import { ScreenList } from '../common';
import type { PagedQueryStatus } from '../common/NextPageState';
import { GameCard } from './GameCard';

interface GameListProps {
    /** Undefined while `query` has no data. */
    games: GameSummary[] | undefined;
    query: PagedQueryStatus;
    renderDayHeading: (date: string) => ReactElement;
    header: ReactNode;
    empty: ReactElement | undefined;
}

/** Game cards beneath a heading per day, with room for the "New game" button. */
export function GameList({ games, renderDayHeading, ...listProps }: GameListProps): ReactElement {
    const { timezone } = useOrganization();
    const rows = useMemo(() => {
        const getDate = (game: GameSummary): string => getLocalDate(game.starts_at, timezone);
        return games && createSectionRows(games, getDate, (game) => game.id);
    }, [games, timezone]);
    return (
        <ScreenList
            {...listProps}
            hasFab
            items={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item: row }) =>
                row.type === 'label' ? renderDayHeading(row.label) : <GameCard game={row.item} timezone={timezone} />
            }
        />
    );
}
