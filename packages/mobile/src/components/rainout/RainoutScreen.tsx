import { memo, type ReactElement, useCallback, useState } from 'react';
import { useDateParam } from '../../hooks/useDateParam';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameSummary } from '../../state/api/endpoints.generated';
import { formatTeams, formatVenue } from '../../utils/gameText';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { formatLongDate, formatTime } from '../../utils/timeFormat';
import {
    AppText,
    Button,
    CardSegment,
    CheckRow,
    DateTimeField,
    EmptyState,
    RowCard,
    Screen,
    ScreenList,
    SelectField,
    StackHeader,
    Tag,
} from '../common';
import { RainoutSheet } from './RainoutSheet';
import { useScheduledGames } from './useScheduledGames';
import { createVenueOptions, getVenueKey } from './venueOptions';

interface GameRowProps {
    game: GameSummary;
    timezone: string;
    isSelected: boolean;
    onChange: (games: GameSummary[], isSelected: boolean) => void;
}

const GameRow = memo(function GameRow({ game, timezone, isSelected, onChange }: GameRowProps): ReactElement {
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

export function RainoutScreen(): ReactElement {
    const { timezone } = useOrganization();
    const [date, setDate] = useState(useDateParam(timezone));
    const [venueKey, setVenueKey] = useState<string | null>(null);
    const [choicesByGameId, setChoicesByGameId] = useState<Record<string, boolean>>({});
    // Fixed when the sheet opens, so that a refresh does not change what is being confirmed.
    const [gameIdsToConfirm, setGameIdsToConfirm] = useState<string[] | null>(null);
    const { games: dayGames, query } = useScheduledGames(date);

    const venueOptions = createVenueOptions(dayGames ?? []);
    const games = dayGames?.filter((game) => venueKey === null || getVenueKey(game) === venueKey) ?? [];
    // A game that has ended was probably played, so it starts unticked.
    const isSelected = (game: GameSummary): boolean => choicesByGameId[game.id] ?? !game.needs_completion;
    const selectedIds = games.filter(isSelected).map((game) => game.id);

    const setSelected = useCallback((changedGames: GameSummary[], value: boolean) => {
        setChoicesByGameId((current) => ({ ...current, ...Object.fromEntries(changedGames.map((game) => [game.id, value])) }));
    }, []);

    function changeDate(newDate: string): void {
        setDate(newDate);
        setVenueKey(null);
    }

    const listHeader = (
        <>
            <DateTimeField mode="date" label="Day" value={date} onChange={changeDate} />
            {venueOptions.length > 1 && (
                <SelectField label="Venue" options={venueOptions} value={venueKey} onChange={setVenueKey} />
            )}
            {games.length > 1 && (
                <RowCard>
                    <CheckRow
                        title="Select all"
                        trailing={
                            <AppText variant="secondary">{`${formatNumber(selectedIds.length)} of ${formatNumber(games.length)}`}</AppText>
                        }
                        value={selectedIds.length === games.length}
                        onChange={(value) => setSelected(games, value)}
                    />
                </RowCard>
            )}
        </>
    );
    const footer = games.length > 0 && (
        <Button
            variant="danger"
            label={selectedIds.length > 0 ? `Cancel ${formatCount(selectedIds.length, 'game')}` : 'Tick the games to cancel'}
            disabled={selectedIds.length === 0}
            onPress={() => setGameIdsToConfirm(selectedIds)}
        />
    );
    return (
        <Screen header={<StackHeader title="Rainout" isForm />} footer={footer}>
            <ScreenList
                items={dayGames && games}
                query={query}
                header={listHeader}
                keyExtractor={(game) => game.id}
                renderItem={({ item, index }) => (
                    <CardSegment isFirst={index === 0} isLast={index === games.length - 1}>
                        <GameRow game={item} timezone={timezone} isSelected={isSelected(item)} onChange={setSelected} />
                    </CardSegment>
                )}
                empty={<EmptyState icon="weather-pouring" title="No games to cancel" message="Choose another day above." />}
            />
            {gameIdsToConfirm && (
                <RainoutSheet
                    gameIds={gameIdsToConfirm}
                    subtitle={joinDetails(formatLongDate(date), venueOptions.find((option) => option.value === venueKey)?.label)}
                    onClose={() => setGameIdsToConfirm(null)}
                />
            )}
        </Screen>
    );
}
