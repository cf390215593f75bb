import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameDetail } from '../../state/api/endpoints.generated';
import { formatClockTime, formatDate, formatDuration } from '../../utils/timeFormat';
import { AppText, Button, ListRow, RowCard, Sheet } from '../common';
import { type DetailName, getChangedDetailNames, hasCrewChanges } from './gameChanges';
import { type FormSlot, type GameFormValues, toFormValues } from './gameForm';

const LABELS_BY_DETAIL: Record<DetailName, string> = {
    date: 'Date',
    time: 'Start',
    duration_min: 'Duration',
    league_event: 'League or event',
    venue_name: 'Venue',
    venue_address: 'Address',
    playing_field_name: 'Field or court',
    home_team: 'Home team',
    away_team: 'Away team',
    game_number: 'Game number',
    notes: 'Notes',
};

const STATUS_TEXTS: Record<GameDetail['status'], string> = {
    scheduled: 'Rescheduled',
    completed: 'Marked complete',
    canceled: 'Canceled',
};

interface ConflictSheetProps {
    baseGame: GameDetail;
    latestGame: GameDetail;
    editedValues: GameFormValues;
    onMerge: () => void;
    onDiscard: () => void;
    onClose: () => void;
}

function formatDetail(values: GameFormValues, name: DetailName): string {
    if (name === 'date') return formatDate(values.date);
    if (name === 'time') return formatClockTime(values.time);
    if (name === 'duration_min') return formatDuration(values.duration_min);
    return values[name] || 'empty';
}

function formatSlots(slots: FormSlot[]): string {
    return slots.map((slot) => `${slot.role_name}: ${slot.display_name ?? 'unfilled'}`).join('\n') || 'No slots';
}

/** Shows what another assigner changed while the form was open. */
export function ConflictSheet({
    baseGame,
    latestGame,
    editedValues,
    onMerge,
    onDiscard,
    onClose,
}: ConflictSheetProps): ReactElement {
    const { timezone } = useOrganization();
    const baseValues = toFormValues(baseGame, timezone);
    const latestValues = toFormValues(latestGame, timezone);
    const editedNames = getChangedDetailNames(baseValues, editedValues);
    const changedNames = getChangedDetailNames(baseValues, latestValues);
    const isStatusChanged = baseGame.status !== latestGame.status;
    const isCrewChanged = hasCrewChanges(baseValues, latestValues);

    function describeChange(name: DetailName): string {
        const change = `${formatDetail(baseValues, name)} → ${formatDetail(latestValues, name)}`;
        return editedNames.includes(name)
            ? `${change}\nYour edit would replace it with: ${formatDetail(editedValues, name)}`
            : change;
    }

    return (
        <Sheet title="Someone else changed this game" subtitle="Your edits haven’t been saved yet." onClose={onClose}>
            {(isStatusChanged || isCrewChanged || changedNames.length > 0) && (
                <RowCard>
                    {isStatusChanged && <ListRow title="Status" subtitle={STATUS_TEXTS[latestGame.status]} />}
                    {changedNames.map((name) => (
                        <ListRow key={name} title={LABELS_BY_DETAIL[name]} subtitle={describeChange(name)} />
                    ))}
                    {isCrewChanged && <ListRow title="Crew is now" subtitle={formatSlots(latestValues.slots)} />}
                </RowCard>
            )}
            <AppText variant="secondary">
                Combining adds your edits to their version, for you to check and save. A crew slot that you both changed stays as
                they set it.
            </AppText>
            <Button label="Combine with my edits" onPress={onMerge} />
            <Button variant="dangerText" label="Discard my edits" onPress={onDiscard} />
        </Sheet>
    );
}
