import type { ReactElement } from 'react';
import { useComposeMail } from '../../hooks/useComposeMail';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../state/hooks';
import { needsWorkConfirmation, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { selectIsOffline } from '../../state/sync/syncSlice';
import { layout } from '../../styles/layout';
import { toEpochMs } from '../../utils/time';
import { formatDateTime } from '../../utils/timeFormat';
import { AppText, Button, ButtonRow, Notice } from '../common';
import type { Acceptance } from './useAcceptance';

export function ContactAssignerButton({ entry: { game, organization } }: { entry: ScheduleEntry }): ReactElement {
    const composeMail = useComposeMail();
    const subject = `${game.league_event}, ${formatDateTime(game.starts_at, organization.timezone)}`;
    return (
        <Button
            variant="outlined"
            icon="email-outline"
            label="Contact your assigner"
            onPress={() => composeMail(organization.assigner_emails, subject)}
        />
    );
}

interface ControlsProps {
    entry: ScheduleEntry;
    onDecline: () => void;
}

export function PendingControls({ entry, onDecline, acceptance }: ControlsProps & { acceptance: Acceptance }): ReactElement {
    const { acceptGame, isAccepting, changeMessage } = acceptance;
    const isOffline = useAppSelector(selectIsOffline);
    const isConfirmation = needsWorkConfirmation(entry);
    return (
        <>
            {changeMessage && <Notice tone="warning" message={`${changeMessage} Accept again if that works for you.`} />}
            <ButtonRow>
                <Button variant="outlined" label="Decline" disabled={isOffline || isAccepting} onPress={onDecline} />
                <Button
                    icon="check"
                    label={isConfirmation ? 'I worked it' : 'Accept'}
                    disabled={isOffline}
                    loading={isAccepting}
                    onPress={acceptGame}
                />
            </ButtonRow>
        </>
    );
}

export function AcceptedControls({ entry, onDecline }: ControlsProps): ReactElement {
    const now = useNow();
    const isOffline = useAppSelector(selectIsOffline);
    const deadline = entry.assignment.decline_deadline;
    if (deadline && now < toEpochMs(deadline)) {
        return <Button variant="text" label="Can’t make it? Decline" disabled={isOffline} onPress={onDecline} />;
    }
    const hasStarted = now >= toEpochMs(entry.game.starts_at);
    return (
        <>
            <AppText variant="secondary" maxFontSizeMultiplier={1.4} style={layout.centeredText}>
                {hasStarted
                    ? 'Pay shows once your assigner marks the game complete.'
                    : 'Can’t make it? This game starts within 24 hours.'}
            </AppText>
            <ContactAssignerButton entry={entry} />
        </>
    );
}
