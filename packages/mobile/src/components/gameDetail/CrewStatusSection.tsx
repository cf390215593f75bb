import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { Assignment, GameDetail } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectIsOffline } from '../../state/sync/syncSlice';
import { ListRow, RowCard, Section } from '../common';
import { OfficialPickerSheet } from '../picker/OfficialPickerSheet';
import { CrewStatusRow } from './CrewStatusRow';
import { useAssignSlot } from './useAssignSlot';

export function CrewStatusSection({ game }: { game: GameDetail }): ReactElement {
    const isOffline = useAppSelector(selectIsOffline);
    const isEditable = game.status === 'scheduled' && !isOffline;
    const { assignOfficial, isAssigning } = useAssignSlot();
    const [pickedSlotId, setPickedSlotId] = useState<string | null>(null);
    // The picker closes if another assigner replaces the row meanwhile.
    const pickedSlot = game.assignments.find(({ id }) => id === pickedSlotId);

    function renderSlot(slot: Assignment): ReactElement {
        return (
            <CrewStatusRow
                key={slot.id}
                slot={slot}
                gameStatus={game.status}
                isEditable={isEditable}
                isDisabled={isAssigning}
                onOpenPicker={() => setPickedSlotId(slot.id)}
                onAskAgain={() => assignOfficial(slot, slot)}
            />
        );
    }

    return (
        <Section title={isEditable ? 'Crew · tap a slot to change it' : 'Crew'}>
            <RowCard>
                {game.assignments.map(renderSlot)}
                {game.assignments.length === 0 && (
                    <ListRow
                        icon="account-plus-outline"
                        title="No crew slots"
                        subtitle="Edit the game to add some."
                        onPress={() => router.push(`/game/${game.id}/edit`)}
                    />
                )}
            </RowCard>
            {pickedSlot && (
                <OfficialPickerSheet
                    game={game}
                    slot={pickedSlot}
                    onPick={(official) => assignOfficial(pickedSlot, official)}
                    onClear={pickedSlot.user_id ? () => assignOfficial(pickedSlot, null) : undefined}
                    onClose={() => setPickedSlotId(null)}
                />
            )}
        </Section>
    );
}
