import { type ReactElement, type ReactNode, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { Assignment, GameDetail, OfficialCandidate } from '../../state/api/endpoints.generated';
import { ListRow, RowCard } from '../common';
import { isHeldStatus } from '../games/slotStatus';
import { OfficialPickerSheet } from '../picker/OfficialPickerSheet';
import { type CrewChoices, getOtherCrewUserIds, getSlotChoice } from './crewChoices';
import { SlotChoiceRow } from './SlotChoiceRow';

interface CrewChecklistProps {
    game: GameDetail;
    choices: CrewChoices | undefined;
    onChange: (choices: CrewChoices) => void;
    /** The card's first and last rows. */
    header?: ReactNode;
    footer?: ReactNode;
}

/** A card with a worked checkbox and a substitute picker for each slot. */
export function CrewChecklist({ game, choices, onChange, header, footer }: CrewChecklistProps): ReactElement {
    const { currency } = useOrganization();
    const [swapSlotId, setSwapSlotId] = useState<string | null>(null);
    const swapSlot = game.assignments.find((slot) => slot.id === swapSlotId);

    function pickSubstitute(slot: Assignment, { user_id, display_name }: OfficialCandidate): void {
        const isOwnOfficial = user_id === slot.user_id && isHeldStatus(slot.status);
        onChange({ ...choices, [slot.id]: isOwnOfficial ? true : { user_id, display_name } });
    }

    return (
        <>
            <RowCard>
                {header}
                {game.assignments.length === 0 && <ListRow title="No crew" subtitle="Nobody is paid for this game." />}
                {game.assignments.map((slot) => (
                    <SlotChoiceRow
                        key={slot.id}
                        slot={slot}
                        choice={getSlotChoice(game, slot, choices)}
                        currency={currency}
                        onChange={(choice) => onChange({ ...choices, [slot.id]: choice })}
                        onSwap={() => setSwapSlotId(slot.id)}
                    />
                ))}
                {footer}
            </RowCard>
            {swapSlot && (
                <OfficialPickerSheet
                    game={game}
                    slot={swapSlot}
                    crewUserIds={getOtherCrewUserIds(game, swapSlot, choices)}
                    onPick={(official) => pickSubstitute(swapSlot, official)}
                    onClose={() => setSwapSlotId(null)}
                />
            )}
        </>
    );
}
