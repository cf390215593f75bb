import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { type GameDetail, useCompleteGameMutation, useGetGameQuery } from '../../state/api/endpoints.generated';
import { formatVenue } from '../../utils/gameText';
import { navigateBack } from '../../utils/navigation';
import { joinDetails } from '../../utils/text';
import { toEpochMs } from '../../utils/time';
import { formatDateTime } from '../../utils/timeFormat';
import { AppText, Button, EmptyState, Notice, QueryState, Screen, ScreenScroll, Section, StackHeader } from '../common';
import { HeaderCaption } from '../pay/HeaderAmount';
import { CrewChecklist } from './CrewChecklist';
import { createCompletion, type CrewChoices, hasChangedChoices } from './crewChoices';

function CompletionForm({ game }: { game: GameDetail }): ReactElement {
    const { timezone } = useOrganization();
    const { save, isSaving } = useSave();
    const [completeGame] = useCompleteGameMutation();
    const [choices, setChoices] = useState<CrewChoices>({});
    const closeForm = useCloseForm(hasChangedChoices(game, choices));
    const isCorrection = game.status === 'completed';
    const submitRef = useLatestRef(submitCompletion);

    function submitCompletion(): void {
        void save({
            request: () => completeGame({ id: game.id, completeGameRequest: createCompletion(game, choices) }).unwrap(),
            onSuccess: () => closeForm(isCorrection ? 'Correction saved.' : 'Game marked complete.'),
            onRetry: () => submitRef.current(),
        });
    }

    const header = (
        <StackHeader isForm title={isCorrection ? 'Correct who worked' : 'Complete game'}>
            <View>
                <AppText variant="title" color="onHeader" numberOfLines={2}>
                    {game.league_event}
                </AppText>
                <HeaderCaption>{joinDetails(formatDateTime(game.starts_at, timezone), formatVenue(game))}</HeaderCaption>
            </View>
        </StackHeader>
    );
    const footer = (
        <Button label={isCorrection ? 'Save correction' : 'Mark complete'} loading={isSaving} onPress={submitCompletion} />
    );
    return (
        <Screen header={header} footer={footer}>
            <ScreenScroll>
                <Section title="Who worked?">
                    <CrewChecklist game={game} choices={choices} onChange={setChoices} />
                </Section>
                <Notice message="Everyone ticked is told their pay. You can correct this until their stub is issued." />
            </ScreenScroll>
        </Screen>
    );
}

function UnavailableState({ game }: { game: GameDetail }): ReactElement {
    const action = { label: 'Back to the game', onPress: navigateBack };
    if (game.status === 'canceled') {
        return <EmptyState icon="cancel" title="This game was canceled" message="There is nothing to complete." action={action} />;
    }
    return (
        <EmptyState
            icon="clock-outline"
            title="Not started yet"
            message="You can mark a game complete once it has started."
            action={action}
        />
    );
}

export function CompleteGameScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const now = useNow();
    const query = useGetGameQuery({ id });
    const game = query.currentData;
    if (game && game.status !== 'canceled' && toEpochMs(game.starts_at) <= now) return <CompletionForm game={game} />;
    return (
        <Screen header={<StackHeader isForm title="Complete game" />}>
            <ScreenScroll>{game ? <UnavailableState game={game} /> : <QueryState query={query} />}</ScreenScroll>
        </Screen>
    );
}
