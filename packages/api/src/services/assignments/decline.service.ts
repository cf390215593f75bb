import type { AppContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { Assignment } from '../../schemas/assignment.schema.js';
import { notifyAssigners } from '../members/notifyAssigners.js';
import { answerAssignment, createClosedError } from './ownAssignment.js';

function requireDeclinable(assignment: Assignment, now: Date): void {
    const { can_answer, decline_deadline } = assignment;
    if (can_answer) return;
    if (!decline_deadline) throw createClosedError(assignment);
    if (now >= decline_deadline) {
        throw new ApiError('decline_deadline_passed', 'It’s too late to decline this game here. Contact your assigner.', {
            decline_deadline,
        });
    }
}

export function declineAssignment(
    context: AppContext,
    userId: string,
    assignmentId: string,
    reason?: string | null
): Promise<Assignment> {
    return answerAssignment(context, { userId, assignmentId }, async (write, assignment) => {
        if (assignment.status === 'declined' || assignment.status_before_removal === 'declined') return;
        requireDeclinable(assignment, write.now);

        await write.lockUsers([userId]);
        await write.db
            .updateTable('assignments')
            .set({
                status: 'declined',
                decline_reason: reason || null,
                responded_at: write.now,
                rate_cents_snapshot: null,
                worked: false,
            })
            .where('id', '=', assignmentId)
            .execute();
        write.changes.markGameChanged(assignment.game_id);
        await notifyAssigners(write, [{ type: 'assignment_declined', assignment_id: assignmentId }]);
    });
}
