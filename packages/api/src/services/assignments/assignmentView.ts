import { type Expression, type ExpressionBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import type { Database } from '../../config/database.js';
import { asPrepared } from '../../db/preparedStatements.js';
import type { Assignments, DB } from '../../db/schema.generated.js';
import type { Assignment, PayStatus } from '../../schemas/assignment.schema.js';
import { addMilliseconds, HOUR_MS } from '../../utils/time.js';
import { nameForAssigner } from '../games/officials.js';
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
    'assignments.earned_cents',
    'assignments.paid_stub_id',
    'assignments.starts_at',
    'assignments.game_status',
] as const;

type AssignmentRow = Selectable<Assignments>;

export type AssignmentCondition = (eb: ExpressionBuilder<DB, 'assignments'>) => Expression<SqlBool>;

export interface AssignmentView extends Assignment {
    starts_at: Date;
    venue_name: string;
}

function getPayStatus(row: Pick<AssignmentRow, 'paid_stub_id' | 'earned_cents' | 'cancellation_fee_cents'>): PayStatus {
    if (row.paid_stub_id) return 'paid';
    if (row.earned_cents > 0) return 'expected';
    return row.cancellation_fee_cents > 0 ? 'fee_expected' : 'none';
}

/** On a completed game, only those who were ticked as having worked can still answer. */
export function canAnswer(row: Pick<AssignmentRow, 'status' | 'game_status' | 'worked'>): boolean {
    return row.status === 'pending' && (row.game_status === 'scheduled' || row.worked);
}

function getDeclineDeadline(row: Pick<AssignmentRow, 'status' | 'starts_at'>): Date | null {
    return row.status === 'accepted' ? addMilliseconds(row.starts_at, -DECLINE_NOTICE_MS) : null;
}

/** Loads rows in slot order with their private fields, which only their official and the assigners may see. */
export async function loadAssignmentsWhere(db: Database, condition: AssignmentCondition): Promise<AssignmentView[]> {
    const rows = await db
        .selectFrom('assignments')
        .where(condition)
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .leftJoin('users', 'users.id', 'assignments.user_id')
        .select(ROW_COLUMNS)
        .select([
            'games.venue_name',
            'officiating_roles.name as role_name',
            nameForAssigner.as('display_name'),
            sql<number>`coalesce(assignments.rate_cents_snapshot, ${slotRateCents})`.as('rate_cents'),
        ])
        .orderBy('assignments.slot_index')
        .orderBy('assignments.id')
        .modifyEnd(asPrepared)
        .execute();
    return rows.map((row) =>
        Object.assign(row, {
            display_name: row.user_id ? row.display_name : null,
            pay_status: getPayStatus(row),
            can_answer: canAnswer(row),
            decline_deadline: getDeclineDeadline(row),
        })
    );
}
