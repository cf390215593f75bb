import type { RemovalReason } from '../../db/schema.generated.js';
import { createFieldError } from '../../errors.js';
import type { SlotInput } from '../../schemas/game.schema.js';
import { createUnfilledRow, isHeld, offerRow, retireRow } from './slotRows.js';
import type { SlotRow, StoredGame } from './storedGame.js';

export interface PlannedCrew {
    rows: SlotRow[];
    retiredRows: SlotRow[];
    /** The rows of `rows` that this change offers to their official. */
    offeredIds: Set<string>;
}

interface PlannedSlot {
    row: SlotRow;
    isOffered: boolean;
}

/** Describes the game's slots as they are, as the starting point of a change to some of them. */
export function toSlotInputs(game: StoredGame): SlotInput[] {
    return game.assignments.map((row) => ({
        assignment_id: row.id,
        officiating_role_id: row.officiating_role_id,
        user_id: row.user_id,
    }));
}

/** Returns the stored row of each slot: by assignment_id, or else the unreferenced row of the same official. */
function matchStoredRows(storedRows: SlotRow[], slots: SlotInput[]): (SlotRow | undefined)[] {
    const unmatchedRows = new Set(storedRows);
    const takeRow = (isMatch: (row: SlotRow) => boolean): SlotRow | undefined => {
        const row = [...unmatchedRows].find(isMatch);
        if (row) unmatchedRows.delete(row);
        return row;
    };

    const referencedRows = slots.map((slot, index) => {
        if (!slot.assignment_id) return undefined;
        const row = takeRow(({ id }) => id === slot.assignment_id);
        if (!row) throw createFieldError(`slots.${index}.assignment_id`, 'This slot is no longer part of the game.');
        return row;
    });
    return slots.map((slot, index) => referencedRows[index] ?? takeRow((row) => !!row.user_id && row.user_id === slot.user_id));
}

function fillRow(unfilledRow: SlotRow, slot: SlotInput, now: Date): PlannedSlot {
    if (!slot.user_id) return { row: unfilledRow, isOffered: false };
    return { row: offerRow(unfilledRow, slot.user_id, now), isOffered: true };
}

/** A rescheduled game gets new rows, so that the old ones keep their cancellation fee. A decline carries over. */
function planRescheduledSlot(stored: SlotRow, newRow: SlotRow, slot: SlotInput, now: Date): PlannedSlot {
    const staysDeclined = stored.status_before_removal === 'declined' && stored.user_id === slot.user_id && !slot.ask_again;
    if (!staysDeclined) return fillRow(newRow, slot, now);
    const { user_id, offered_at, responded_at, decline_reason } = stored;
    return { row: { ...newRow, status: 'declined', user_id, offered_at, responded_at, decline_reason }, isOffered: false };
}

function planSlot(stored: SlotRow, newRow: SlotRow, slot: SlotInput, now: Date): PlannedSlot {
    if (stored.status === 'removed') return planRescheduledSlot(stored, newRow, slot, now);

    const keptRow = { ...stored, slot_index: newRow.slot_index, officiating_role_id: slot.officiating_role_id };
    if (stored.user_id === null) return fillRow(keptRow, slot, now);
    if (stored.user_id !== slot.user_id) return fillRow(newRow, slot, now);

    // Another role means another rate, to which the official has not agreed.
    const hasNewRole = isHeld(stored) && stored.officiating_role_id !== slot.officiating_role_id;
    const isAskedAgain = stored.status === 'declined' && slot.ask_again;
    return hasNewRole || isAskedAgain ? fillRow(keptRow, slot, now) : { row: keptRow, isOffered: false };
}

function getRemovalReason(slot: SlotInput | undefined): RemovalReason {
    if (!slot) return 'slot_deleted';
    return slot.user_id ? 'reassigned' : 'cleared';
}

/** Computes the rows that turn the crew of `game` into `slots`. */
export function planCrew(game: StoredGame, slots: SlotInput[], now: Date): PlannedCrew {
    const matchedRows = matchStoredRows(game.assignments, slots);
    const plannedSlots = slots.map((slot, index) => {
        const newRow = createUnfilledRow({ game_id: game.id, slot_index: index, officiating_role_id: slot.officiating_role_id });
        const stored = matchedRows[index];
        return stored ? planSlot(stored, newRow, slot, now) : fillRow(newRow, slot, now);
    });

    const rows = plannedSlots.map(({ row }) => row);
    const retiredRows = game.assignments
        .filter((stored) => !rows.some((row) => row.id === stored.id))
        .map((stored) => retireRow(stored, getRemovalReason(slots[matchedRows.indexOf(stored)])));
    const offeredIds = new Set(plannedSlots.filter(({ isOffered }) => isOffered).map(({ row }) => row.id));
    return { rows, retiredRows, offeredIds };
}
