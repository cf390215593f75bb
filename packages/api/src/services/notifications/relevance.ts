import { canAnswer } from '../assignments/assignmentView.js';
import { isHeld } from '../games/slotRows.js';
import type { NotificationEvent } from './events.js';
import type { Assignment, Game, NotificationState } from './state.js';

export type AssignmentEvent = Extract<NotificationEvent, { assignment_id: string }>;

function isRecipientAssigner({ assigners, recipientId }: NotificationState): boolean {
    return assigners.some((assigner) => assigner.id === recipientId);
}

function isRecipientOnCrew(state: NotificationState, gameId: string): boolean {
    const assignments = state.assignmentsByGameId.get(gameId) ?? [];
    return assignments.some((assignment) => assignment.user_id === state.recipientId && isHeld(assignment));
}

export function getOpenSlots(state: NotificationState, gameId: string): Assignment[] {
    const assignments = state.assignmentsByGameId.get(gameId) ?? [];
    return assignments.filter((assignment) => assignment.status === 'unfilled' || assignment.status === 'declined');
}

/** Whether the event still describes the assignment, which may have changed since the job was queued. */
export function isAssignmentEventCurrent(state: NotificationState, event: AssignmentEvent, assignment: Assignment): boolean {
    switch (event.type) {
        case 'assigned':
        case 'answer_reminder':
            return canAnswer(assignment);
        case 'unassigned':
            return !isRecipientOnCrew(state, assignment.game_id);
        case 'game_changed':
            return isHeld(assignment);
        case 'game_canceled':
            // A rescheduled game sends nothing to an official who is left off its new crew, so they still need this event.
            return !isRecipientOnCrew(state, assignment.game_id);
        case 'assignment_declined':
            return assignment.status === 'declined' && assignment.game_status !== 'canceled' && isRecipientAssigner(state);
        case 'official_left':
            return getOpenSlots(state, assignment.game_id).length > 0 && isRecipientAssigner(state);
        case 'confirmation_requested':
            return assignment.status === 'pending' && assignment.worked;
        case 'game_payable':
            return assignment.status === 'accepted' && assignment.worked && assignment.game_status === 'completed';
        case 'game_reminder':
            return assignment.status === 'accepted' && assignment.starts_at > state.now;
    }
}

export function isFlagReminderCurrent(state: NotificationState, game: Game): boolean {
    const isUpcoming = game.status === 'scheduled' && game.ends_at > state.now;
    return isUpcoming && getOpenSlots(state, game.id).length > 0 && isRecipientAssigner(state);
}
