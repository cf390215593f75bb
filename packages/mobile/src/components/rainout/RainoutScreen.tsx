import { type ReactElement, useCallback, useState } from 'react';
import { useDateParam } from '../../hooks/useDateParam';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameSummary } from '../../state/api/endpoints.generated';
import { useScheduledGamesQuery } from '../../state/rainout/rainoutEndpoints';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { formatLongDate } from '../../utils/timeFormat';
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
} from '../common';
import { RainoutGameRow } from './RainoutGameRow';
import { RainoutSheet } from './RainoutSheet';
import { createVenueOptions, getVenueKey } from './venueOptions';

export function RainoutScreen(): ReactElement {
    const { id: orgId, timezone } = useOrganization();
    const [date, setDate] = useState(useDateParam(timezone));
    const [venueKey, setVenueKey] = useState<string | null>(null);
    const [choicesByGameId, setChoicesByGameId] = useState<Record<string, boolean>>({});
    // Fixed when the sheet opens, so that a refresh does not change what is being confirmed.
    const [gameIdsToConfirm, setGameIdsToConfirm] = useState<string[] | null>(null);
    const query = useScheduledGamesQuery({ org_id: orgId, start_date: date, end_date: date, status: 'scheduled' });
    const dayGames = query.currentData;

    const venueOptions = createVenueOptions(dayGames ?? []);
    const hasSeveralVenues = new Set(dayGames?.map(getVenueKey)).size > 1;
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
            {(hasSeveralVenues || venueKey !== null) && (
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
                        <RainoutGameRow game={item} timezone={timezone} isSelected={isSelected(item)} onChange={setSelected} />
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
