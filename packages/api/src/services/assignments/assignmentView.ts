import { type Expression, type ExpressionBuilder, type Selectable, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../config/database.js';
import { asPrepared } from '../../db/preparedStatements.js';
import type { Assignments, DB } from '../../db/schema.generated.js';
import type { Assignment, PayStatus } from '../../schemas/assignment.schema.js';
import { HOUR_MS } from '../../utils/time.js';
import { nameForAssigner } from '../games/officials.js';
import { isAnswerable } from './assignmentConditions.js';
import { slotRateCents } from './slotRate.js';

export const DECLINE_NOTICE_MS = 24 * HOUR_MS;

const ROW_COLUMNS = [
    'assignments.id',
    'assignments.org_id',
    'assignments.game_id',
    'assignments.slot_index',
    'assignments.is_current',
    'assignments.officiating_role_id',
    'assignments.user_id',
    'assignments.status',
    'assignments.status_before_removal',
    'assignments.removal_reason',
    'assignments.decline_reason',
    'assignments.responded_at',
    'assignments.worked',
    'assignments.rate_cents_snapshot',
    'assignments.cancellation_fee_cents',
    'assignments.canceled_starts_at',
    'assignments.paid_stub_id',
    'assignments.starts_at',
] as const;

type AssignmentRow = Selectable<Assignments>;

export type AssignmentCondition = (eb: ExpressionBuilder<DB, 'assignments'>) => Expression<SqlBool>;

export interface AssignmentView extends Assignment {
    starts_at: Date;
    venue_name: string;
}

const payStatus = sql<PayStatus>`CASE
    WHEN assignments.paid_stub_id IS NOT NULL THEN 'paid'
    WHEN assignments.earned_cents > 0 THEN 'expected'
    WHEN assignments.cancellation_fee_cents > 0 THEN 'fee_expected'
    ELSE 'none'
END`;

const declineDeadline = sql<Date | null>`CASE
    WHEN assignments.status = 'accepted' THEN assignments.starts_at - ${sql.lit(DECLINE_NOTICE_MS)} * interval '1 millisecond'
END`;

/** On a completed game, only those who were ticked as having worked can still answer. */
export function canAnswer(row: Pick<AssignmentRow, 'status' | 'game_status' | 'worked'>): boolean {
    return row.status === 'pending' && (row.game_status === 'scheduled' || row.worked);
}

/** Selects rows with their private fields, which only their official and the assigners may see. */
export function selectAssignmentsWhere(
    db: Database,
    condition: AssignmentCondition
): SelectQueryBuilder<DB, 'assignments', AssignmentView> {
    return db
        .selectFrom('assignments')
        .where(condition)
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .leftJoin('users', 'users.id', 'assignments.user_id')
        .select(ROW_COLUMNS)
        .select([
            'games.venue_name',
            'officiating_roles.name as role_name',
            sql<string | null>`CASE WHEN assignments.user_id IS NOT NULL THEN ${nameForAssigner} END`.as('display_name'),
            sql<number>`coalesce(assignments.rate_cents_snapshot, ${slotRateCents})`.as('rate_cents'),
            payStatus.as('pay_status'),
            isAnswerable.as('can_answer'),
            declineDeadline.as('decline_deadline'),
        ]);
}

/** Loads the rows of selectAssignmentsWhere in slot order. */
export function loadAssignmentsWhere(db: Database, condition: AssignmentCondition): Promise<AssignmentView[]> {
    return selectAssignmentsWhere(db, condition)
        .orderBy('assignments.slot_index')
        .orderBy('assignments.id')
        .modifyEnd(asPrepared)
        .execute();
}
