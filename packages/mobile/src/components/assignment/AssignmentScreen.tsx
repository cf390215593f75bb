import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../state/hooks';
import { getEntryStatus, isOfficiating, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { selectEntry } from '../../state/schedule/scheduleSelectors';
import { selectIsOffline } from '../../state/sync/syncSlice';
import { AppText, Card, EmptyState, Screen, ScreenScroll, Section, StackHeader } from '../common';
import { AcceptedControls, ContactAssignerButton, PendingControls } from './AnswerControls';
import { AssignmentHeader } from './AssignmentHeader';
import { CrewSection } from './CrewSection';
import { DeclineSheet } from './DeclineSheet';
import { StatusNotice } from './StatusNotice';
import { useAcceptance } from './useAcceptance';
import { VenueCard } from './VenueCard';

function AssignmentDetail({ entry }: { entry: ScheduleEntry }): ReactElement {
    const { game } = entry;
    const acceptance = useAcceptance(entry);
    const [isDeclineOpen, setIsDeclineOpen] = useState(false);

    function renderControls(): ReactElement | null {
        const status = getEntryStatus(entry);
        const openDecline = (): void => setIsDeclineOpen(true);
        if (status === 'pending') return <PendingControls entry={entry} acceptance={acceptance} onDecline={openDecline} />;
        if (status === 'accepted') return <AcceptedControls entry={entry} onDecline={openDecline} />;
        return isOfficiating(entry) ? null : <ContactAssignerButton entry={entry} />;
    }

    return (
        <Screen header={<AssignmentHeader entry={entry} />} footer={renderControls()}>
            <ScreenScroll isRefreshable>
                <StatusNotice entry={entry} />
                <VenueCard game={game} />
                <CrewSection gameId={game.id} />
                {game.notes ? (
                    <Section title="Notes from your assigner">
                        <Card>
                            <AppText selectable>{game.notes}</AppText>
                        </Card>
                    </Section>
                ) : null}
            </ScreenScroll>
            <DeclineSheet entry={entry} isOpen={isDeclineOpen} onClose={() => setIsDeclineOpen(false)} />
        </Screen>
    );
}

function MissingAssignment(): ReactElement {
    const isOffline = useAppSelector(selectIsOffline);
    const action = { label: 'Go to Schedule', onPress: () => router.dismissTo('/schedule') };
    return (
        <Screen header={<StackHeader title="Assignment" />}>
            <ScreenScroll isRefreshable>
                {isOffline ? (
                    <EmptyState
                        icon="cloud-off-outline"
                        title="No connection"
                        message="This game isn’t saved on your phone. It will load once you’re back online."
                        action={action}
                    />
                ) : (
                    <EmptyState
                        icon="calendar-remove-outline"
                        title="No longer your game"
                        message="Your assigner took you off this game or gave it to someone else."
                        action={action}
                    />
                )}
            </ScreenScroll>
        </Screen>
    );
}

export function AssignmentScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const entry = useAppSelector((state) => selectEntry(state, id));
    return entry ? <AssignmentDetail key={id} entry={entry} /> : <MissingAssignment />;
}
