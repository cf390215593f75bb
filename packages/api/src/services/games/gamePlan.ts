import { isDeepStrictEqual } from 'node:util';
import type { GameSnapshot, NotificationEvent } from '../notifications/events.js';
import type { SlotRow, StoredGame } from './storedGame.js';

export interface PlannedEvent {
    userId: string;
    event: Extract<NotificationEvent, { assignment_id: string }>;
}

/** The outcome of a change to one game, computed in memory. `savePlans` stores the difference from `previous`. */
export interface GamePlan {
    /** Null for a new game. */
    previous: StoredGame | null;
    game: StoredGame;
    /** The rows that stop being current. */
    retiredRows: SlotRow[];
    events: PlannedEvent[];
}

export function hasChanges(plan: GamePlan): boolean {
    return !isDeepStrictEqual(plan.previous, plan.game);
}

export function findPreviousRow(plan: GamePlan, assignmentId: string): SlotRow | undefined {
    return plan.previous?.assignments.find((row) => row.id === assignmentId);
}

/** The rows to insert or update. */
export function getChangedRows(plan: GamePlan): SlotRow[] {
    const changedRows = plan.game.assignments.filter((row) => !isDeepStrictEqual(row, findPreviousRow(plan, row.id)));
    return [...plan.retiredRows, ...changedRows];
}

/** Returns the event for the official of `row`, or no event if the slot is unfilled. */
export function createRowEvents(row: SlotRow, type: 'assigned' | 'confirmation_requested'): PlannedEvent[] {
    return row.user_id ? [{ userId: row.user_id, event: { type, assignment_id: row.id } }] : [];
}

function toSnapshot({ starts_at, duration_min, venue_name, playing_field_name }: StoredGame): GameSnapshot {
    return { starts_at: starts_at.toISOString(), duration_min, venue_name, playing_field_name };
}

/** As `createRowEvents`, for the events that describe the game as the official knew it before the change. */
export function createChangeEvents(
    row: SlotRow,
    type: 'game_changed' | 'game_canceled' | 'unassigned',
    previous: StoredGame
): PlannedEvent[] {
    return row.user_id ? [{ userId: row.user_id, event: { type, assignment_id: row.id, previous: toSnapshot(previous) } }] : [];
}
