import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import { asPrepared } from '../../db/preparedStatements.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Assignment } from '../../schemas/assignment.schema.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { type AssignmentView, loadAssignmentsWhere } from './assignmentView.js';

/** The ids of the organizations to which the user's rows among `assignmentIds` belong. */
export async function findOrgIds(db: Database, userId: string, assignmentIds: string[]): Promise<string[]> {
    const rows = await db
        .selectFrom('assignments')
        .select('org_id')
        .distinct()
        .where('id', '=', anyOf(assignmentIds))
        .where('user_id', '=', userId)
        .modifyEnd(asPrepared)
        .execute();
    return rows.map((row) => row.org_id);
}

async function loadAssignment(db: Database, assignmentId: string): Promise<AssignmentView> {
    const [assignment] = await loadAssignmentsWhere(db, (eb) => eb('assignments.id', '=', assignmentId));
    if (!assignment) throw createNotFoundError();
    return assignment;
}

export function createClosedError({ status, removal_reason }: Assignment): ApiError {
    const createError = (message: string): ApiError => new ApiError('assignment_closed', message, { status, removal_reason });
    if (removal_reason === 'game_canceled') return createError('This game was canceled.');
    if (status === 'removed') return createError('You are no longer assigned to this game.');
    if (status === 'declined') return createError('You declined this game. Ask your assigner to offer it again.');
    return createError('This game is complete and can no longer be answered.');
}

/** Runs `answer` on the user's own row while its organization is locked, and returns the row's new state. */
export async function answerAssignment(
    context: AppContext,
    { userId, assignmentId }: { userId: string; assignmentId: string },
    answer: (write: OrganizationWrite, assignment: AssignmentView) => Promise<void>
): Promise<Assignment> {
    const [orgId] = await findOrgIds(context.db, userId, [assignmentId]);
    if (!orgId) throw createNotFoundError();
    await writeAsMember(context, { userId, organization: { id: orgId }, role: 'official' }, async (write) => {
        await answer(write, await loadAssignment(write.db, assignmentId));
    });
    // Read after the commit, so that the next official does not wait for it.
    return loadAssignment(context.db, assignmentId);
}
