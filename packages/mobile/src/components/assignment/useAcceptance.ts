import { useState } from 'react';
import { useSave } from '../../hooks/useSave';
import type { ApiFailure } from '../../services/apiFailure';
import { type AcceptAssignmentRequest, useAcceptAssignmentMutation } from '../../state/api/endpoints.generated';
import { getDisplayedValues, needsWorkConfirmation, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { useReturnToSchedule } from './useReturnToSchedule';

export interface Acceptance {
    acceptGame: () => void;
    isAccepting: boolean;
    /** The server's description of what changed, after it refused an Accept. */
    changeMessage: string | null;
}

export function useAcceptance(entry: ScheduleEntry): Acceptance {
    const { id } = entry.assignment;
    const returnToSchedule = useReturnToSchedule();
    const [acceptAssignment] = useAcceptAssignmentMutation();
    const { save, isSaving } = useSave();
    // A live update can change the screen just before the tap, so Accept sends the values that it opened with.
    const [displayedValues, setDisplayedValues] = useState<AcceptAssignmentRequest>(() => getDisplayedValues(entry));
    const [changeMessage, setChangeMessage] = useState<string | null>(null);

    function showChange({ code, message, details }: ApiFailure): boolean {
        if (code !== 'game_changed' || !details) return false;
        setChangeMessage(message);
        setDisplayedValues({ starts_at: details.starts_at, venue_name: details.venue_name, rate_cents: details.rate_cents });
        return true;
    }

    function acceptGame(): void {
        void save({
            request: () => acceptAssignment({ id, acceptAssignmentRequest: displayedValues }).unwrap(),
            onSuccess: () => returnToSchedule(needsWorkConfirmation(entry) ? 'Confirmed. Thank you.' : 'Game accepted'),
            onRefusal: showChange,
        });
    }

    return { acceptGame, isAccepting: isSaving, changeMessage };
}
