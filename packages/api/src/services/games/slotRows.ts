import { randomUUID } from 'node:crypto';
import type { GameStatus, RemovalReason } from '../../db/schema.generated.js';
import { ApiError } from '../../errors.js';
import type { SlotRow } from './storedGame.js';

export function isHeld(row: Pick<SlotRow, 'status'>): boolean {
    return row.status === 'pending' || row.status === 'accepted';
}

/** The in-memory equivalent of the generated column assignments.occupies_time. */
export function occupiesTime(row: SlotRow, gameStatus: GameStatus): boolean {
    return isHeld(row) && (gameStatus !== 'completed' || row.worked);
}

export function requireUnpaid(row: SlotRow): void {
    if (row.paid_stub_id === null) return;
    throw new ApiError('assignment_paid', 'This game is already on an issued pay stub. Correct it with a line on a new stub.', {
        game_id: row.game_id,
        assignment_id: row.id,
    });
}

export function createUnfilledRow(slot: Pick<SlotRow, 'game_id' | 'slot_index' | 'officiating_role_id'>): SlotRow {
    return {
        id: randomUUID(),
        game_id: slot.game_id,
        slot_index: slot.slot_index,
        is_current: true,
        officiating_role_id: slot.officiating_role_id,
        user_id: null,
        status: 'unfilled',
        offered_at: null,
        responded_at: null,
        decline_reason: null,
        removal_reason: null,
        status_before_removal: null,
        worked: false,
        rate_cents_snapshot: null,
        cancellation_fee_cents: 0,
        canceled_starts_at: null,
        paid_stub_id: null,
    };
}

/** Makes the row pending for `userId`, discarding any earlier answer. */
export function offerRow(row: SlotRow, userId: string, now: Date): SlotRow {
    requireUnpaid(row);
    return {
        ...row,
        user_id: userId,
        status: 'pending',
        offered_at: now,
        responded_at: null,
        decline_reason: null,
        rate_cents_snapshot: null,
    };
}

export function removeRow(row: SlotRow, reason: RemovalReason): SlotRow {
    requireUnpaid(row);
    return { ...row, status: 'removed', removal_reason: reason, status_before_removal: row.status, worked: false };
}

/** Ends the row's turn in its slot. The row of a canceled game is already removed, and keeps its reason and fee. */
export function retireRow(row: SlotRow, reason: RemovalReason): SlotRow {
    const removedRow = row.status === 'removed' ? row : removeRow(row, reason);
    return { ...removedRow, is_current: false };
}
