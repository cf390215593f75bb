import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { type GameDay, useListGameDaysQuery } from '../../state/api/endpoints.generated';
import { useListCompletionDayQuery } from '../../state/pay/payEndpoints';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/timeFormat';
import { AppText, Button, ChipScroller, ChoiceChip, EmptyState, Screen, ScreenList, StackHeader } from '../common';
import { CompletionCard } from './CompletionCard';
import { useDayCompletion } from './useDayCompletion';

interface DayChipsProps {
    days: GameDay[];
    selectedDate: string;
    onSelect: (date: string) => void;
}

function DayChips({ days, selectedDate, onSelect }: DayChipsProps): ReactElement {
    return (
        <>
            <ChipScroller>
                {days.map(({ date, game_count }) => (
                    <ChoiceChip
                        key={date}
                        label={joinDetails(formatDate(date), formatCount(game_count, 'game'))}
                        selected={date === selectedDate}
                        onPress={() => onSelect(date)}
                    />
                ))}
            </ChipScroller>
            <AppText variant="secondary">Untick anyone who didn’t work. If a game wasn’t played, open it and cancel it.</AppText>
        </>
    );
}

function AllComplete(): ReactElement {
    return (
        <EmptyState
            icon="clipboard-check-outline"
            title="All games are complete"
            message="A game shows up here once it has ended."
            action={{ label: 'Go to Payroll', onPress: () => router.dismissTo('/payroll') }}
        />
    );
}

/** The games that have ended and are not marked complete, one day at a time, oldest day first. */
export function CompletionScreen(): ReactElement {
    const { id: orgId } = useOrganization();
    const [chosenDate, setChosenDate] = useState<string>();
    const daysQuery = useListGameDaysQuery({ orgId, needsCompletion: 'true' }, { refetchOnMountOrArgChange: true });
    const days = daysQuery.data?.days;
    const date = (days?.find((day) => day.date === chosenDate) ?? days?.[0])?.date;
    const gamesQuery = useListCompletionDayQuery(date ? { org_id: orgId, date } : skipToken, { refetchOnMountOrArgChange: true });
    const games = days?.length === 0 ? [] : gamesQuery.currentData;
    const { choicesByGameId, isSaving, changeChoices, completeGame, confirmCompleteAll } = useDayCompletion(games ?? []);

    const footer = games && games.length > 1 && (
        <Button label={`Complete all ${formatNumber(games.length)} games`} loading={isSaving} onPress={confirmCompleteAll} />
    );
    return (
        <Screen header={<StackHeader title="Needs completion" />} footer={footer}>
            <ScreenList
                items={games}
                query={date ? gamesQuery : daysQuery}
                header={days && date && <DayChips days={days} selectedDate={date} onSelect={setChosenDate} />}
                keyExtractor={(game) => game.id}
                renderItem={({ item }) => (
                    <CompletionCard
                        game={item}
                        choices={choicesByGameId[item.id]}
                        isSaving={isSaving}
                        onChange={changeChoices}
                        onComplete={completeGame}
                    />
                )}
                empty={<AllComplete />}
            />
        </Screen>
    );
}
