import { memo, type ReactElement } from 'react';
import type { GameSummary } from '../../state/api/endpoints.generated';
import { formatTeams, formatVenue } from '../../utils/gameText';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/timeFormat';
import { AppText, CheckRow, Tag } from '../common';

interface RainoutGameRowProps {
    game: GameSummary;
    timezone: string;
    isSelected: boolean;
    onChange: (games: GameSummary[], isSelected: boolean) => void;
}

export const RainoutGameRow = memo(function RainoutGameRow({
    game,
    timezone,
    isSelected,
    onChange,
}: RainoutGameRowProps): ReactElement {
    const teams = formatTeams(game);
    return (
        <CheckRow
            title={joinDetails(formatTime(game.starts_at, timezone), game.league_event)}
            subtitle={formatVenue(game)}
            trailing={game.needs_completion && <Tag label="Ended" tone="neutral" />}
            value={isSelected}
            onChange={(value) => onChange([game], value)}
        >
            {teams && (
                <AppText variant="secondary" numberOfLines={1}>
                    {teams}
                </AppText>
            )}
        </CheckRow>
    );
});
