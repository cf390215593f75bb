import type { Assignment, CompleteGameRequest, GameDetail } from '../../state/api/endpoints.generated';
import { isHeldStatus } from '../games/slotStatus';

interface SubstituteChoice {
    user_id: string;
    display_name: string;
}

/** Whether the slot's own official worked, or the substitute who worked instead. */
export type SlotChoice = boolean | SubstituteChoice;

/** By assignment id. It holds only what the assigner changed, so a refetched game keeps these choices. */
export type CrewChoices = Partial<Record<string, SlotChoice>>;

export function isSubstitute(choice: SlotChoice): choice is SubstituteChoice {
    return typeof choice === 'object';
}

/** A first completion starts with the accepted officials ticked, and a correction with those recorded as worked. */
function getDefaultChoice(game: GameDetail, slot: Assignment): boolean {
    return game.status === 'completed' ? slot.worked : slot.status === 'accepted';
}

export function getSlotChoice(game: GameDetail, slot: Assignment, choices: CrewChoices | undefined): SlotChoice {
    const choice = choices?.[slot.id] ?? getDefaultChoice(game, slot);
    return isSubstitute(choice) ? choice : choice && isHeldStatus(slot.status);
}

export function hasChangedChoices(game: GameDetail, choices: CrewChoices | undefined): boolean {
    return game.assignments.some((slot) => getSlotChoice(game, slot, choices) !== getDefaultChoice(game, slot));
}

export function countWorkedSlots(game: GameDetail, choices: CrewChoices | undefined): number {
    return game.assignments.filter((slot) => getSlotChoice(game, slot, choices) !== false).length;
}

/** The officials who cannot also be a substitute in `targetSlot`. */
export function getOtherCrewUserIds(game: GameDetail, targetSlot: Assignment, choices: CrewChoices | undefined): string[] {
    return game.assignments.flatMap((slot) => {
        if (slot.id === targetSlot.id) return [];
        const choice = getSlotChoice(game, slot, choices);
        if (isSubstitute(choice)) return [choice.user_id];
        return slot.user_id && isHeldStatus(slot.status) ? [slot.user_id] : [];
    });
}

export function createCompletion(game: GameDetail, choices: CrewChoices | undefined): CompleteGameRequest {
    const slots = game.assignments.map((slot) => ({ id: slot.id, choice: getSlotChoice(game, slot, choices) }));
    return {
        version: game.version,
        worked_assignment_ids: slots.filter(({ choice }) => choice === true).map(({ id }) => id),
        substitutes: slots.flatMap(({ id, choice }) =>
            isSubstitute(choice) ? [{ assignment_id: id, user_id: choice.user_id }] : []
        ),
    };
}
