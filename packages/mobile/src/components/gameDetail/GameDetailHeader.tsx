import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameDetail } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { formatTeams } from '../../utils/gameText';
import { joinDetails } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { formatDate, formatTimeRange } from '../../utils/timeFormat';
import { AppText, StackHeader, StatusChip } from '../common';

const MAX_LARGE_TITLE_LENGTH = 30;

export function GameDetailHeader({ game }: { game: GameDetail }): ReactElement {
    const { timezone } = useOrganization();
    const teams = formatTeams(game);
    const title = teams ?? game.league_event;
    const overline = joinDetails(teams && game.league_event, game.game_number && `Game ${game.game_number}`);
    const textStyle = game.status === 'canceled' && layout.struckText;
    const date = formatDate(getLocalDate(game.starts_at, timezone));
    return (
        <StackHeader title="Game" trailing={game.status !== 'scheduled' && <StatusChip status={game.status} />}>
            <View>
                {overline !== '' && (
                    <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                        {overline}
                    </AppText>
                )}
                <AppText
                    variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figure' : 'title'}
                    color="onHeader"
                    numberOfLines={3}
                    maxFontSizeMultiplier={1.3}
                    style={textStyle}
                >
                    {title}
                </AppText>
            </View>
            <AppText variant="figure" color="onHeader" maxFontSizeMultiplier={1.3} style={textStyle}>
                {joinDetails(date, formatTimeRange(game.starts_at, game.duration_min, timezone))}
            </AppText>
        </StackHeader>
    );
}
