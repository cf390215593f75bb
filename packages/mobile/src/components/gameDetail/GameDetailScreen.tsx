import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { type GameDetail, useGetGameQuery } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { toEpochMs } from '../../utils/time';
import { VenueCard } from '../assignment/VenueCard';
import { AppText, Button, ButtonRow, Card, ListRow, Notice, QueryScreen, RowCard, Screen, ScreenScroll, Section } from '../common';
import { isOpenStatus } from '../games/slotStatus';
import { CancelGameSheet } from './CancelGameSheet';
import { CrewStatusSection } from './CrewStatusSection';
import { GameDetailHeader } from './GameDetailHeader';

function GameNotice({ game }: { game: GameDetail }): ReactElement | null {
    if (game.needs_completion) {
        return <Notice tone="warning" icon="flag-checkered" message="Needs completion. Confirm who worked to make it payable." />;
    }
    if (!game.is_flagged) return null;
    const openSlotCount = game.assignments.filter(({ status }) => isOpenStatus(status)).length;
    return <Notice tone="error" icon="flag" message={`${formatCount(openSlotCount, 'open slot')} within 48 hours of the start.`} />;
}

function MainActions({ game }: { game: GameDetail }): ReactElement {
    const hasStarted = toEpochMs(game.starts_at) <= useNow();
    const openEditor = (): void => router.push(`/game/${game.id}/edit`);
    if (game.status === 'canceled') return <Button label="Reschedule" onPress={openEditor} />;
    if (!hasStarted) return <Button variant="outlined" icon="pencil-outline" label="Edit game" onPress={openEditor} />;

    const isCompleted = game.status === 'completed';
    return (
        <ButtonRow>
            <Button variant="outlined" label="Edit game" onPress={openEditor} />
            <Button
                variant={isCompleted ? 'outlined' : 'primary'}
                label={isCompleted ? 'Who worked' : 'Mark complete'}
                onPress={() => router.push(`/game/${game.id}/complete`)}
            />
        </ButtonRow>
    );
}

function LoadedGame({ game }: { game: GameDetail }): ReactElement {
    const [isCanceling, setIsCanceling] = useState(false);
    const canCancel = game.status !== 'canceled' && game.assignments.every((slot) => slot.paid_stub_id === null);
    return (
        <Screen header={<GameDetailHeader game={game} />} footer={<MainActions game={game} />}>
            <ScreenScroll isRefreshable>
                <GameNotice game={game} />
                <CrewStatusSection game={game} />
                <VenueCard game={game} />
                {game.notes && (
                    <Section title="Notes for the crew">
                        <Card>
                            <AppText selectable>{game.notes}</AppText>
                        </Card>
                    </Section>
                )}
                <RowCard>
                    <ListRow icon="content-copy" title="Duplicate" onPress={() => router.push(`/game/new?sourceId=${game.id}`)} />
                    {canCancel && <ListRow icon="cancel" color="error" title="Cancel game" onPress={() => setIsCanceling(true)} />}
                </RowCard>
            </ScreenScroll>
            {isCanceling && <CancelGameSheet game={game} onClose={() => setIsCanceling(false)} />}
        </Screen>
    );
}

export function GameDetailScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useGetGameQuery({ id });
    if (query.currentData) return <LoadedGame key={id} game={query.currentData} />;
    return <QueryScreen title="Game" query={query} />;
}
