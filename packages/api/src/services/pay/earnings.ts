import { type Expression, type SqlBool, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import type { LineContent } from '../../schemas/stub.schema.js';
import { indexBy } from '../../utils/collections.js';
import { getDateRange, getLocalDate, memoizeByInstant } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import { isAwaitingStub } from '../assignments/assignmentConditions.js';

/** What one assignment has earned: its base rate or its cancellation fee, never both. */
export interface Earning {
    assignment_id: string;
    user_id: string;
    earned_cents: number;
    cancellation_fee_cents: number;
    paid_stub_id: string | null;
    league_event: string;
    game_date: string;
    role_name: string;
}

const earningStart = sql<Date>`coalesce(assignments.canceled_starts_at, assignments.starts_at)`;

/**
 * Selects the rows of `assignments` that await a stub, for games through `periodEnd`. A cancellation fee belongs on the
 * official's next stub whatever the game's date, which often lies in the future.
 */
export function isUnpaid({ id, timezone }: Organization, periodEnd: string): Expression<SqlBool> {
    const { end } = getDateRange(periodEnd, periodEnd, timezone);
    return sql<SqlBool>`(
        assignments.org_id = ${id} AND ${isAwaitingStub}
        AND (assignments.starts_at < ${end} OR assignments.cancellation_fee_cents > 0)
    )`;
}

async function findEarnings(db: Database, organization: Organization, condition: Expression<SqlBool>): Promise<Earning[]> {
    const rows = await db
        .selectFrom('assignments')
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .select(['assignments.id as assignment_id', 'user_id', 'earned_cents', 'cancellation_fee_cents', 'paid_stub_id'])
        .select(['games.league_event', earningStart.as('starts_at'), 'officiating_roles.name as role_name'])
        .where('assignments.org_id', '=', organization.id)
        .where('user_id', 'is not', null)
        .where(condition)
        .$narrowType<{ user_id: string }>()
        .orderBy(earningStart)
        .orderBy('assignments.id')
        .execute();
    const getGameDate = memoizeByInstant((instant) => getLocalDate(instant, organization.timezone));
    return rows.map(({ starts_at, ...row }) => ({ game_date: getGameDate(starts_at), ...row }));
}

/** Oldest game first. Without `userId`, for every official. */
export async function findUnpaidEarnings(
    db: Database,
    organization: Organization,
    { periodEnd, userId }: { periodEnd: string; userId?: string }
): Promise<Earning[]> {
    const unpaid = isUnpaid(organization, periodEnd);
    return findEarnings(db, organization, userId ? sql<SqlBool>`${unpaid} AND assignments.user_id = ${userId}` : unpaid);
}

/** The earnings that `lines` refer to, by assignment id. Assignments of other organizations are omitted. */
export async function findLineEarnings(
    db: Database,
    organization: Organization,
    lines: { assignment_id?: string | null }[]
): Promise<Map<string, Earning>> {
    const assignmentIds = lines.flatMap((line) => line.assignment_id ?? []);
    const earnings = await findEarnings(db, organization, sql<SqlBool>`assignments.id = ${anyOf(assignmentIds)}`);
    return indexBy(earnings, (earning) => earning.assignment_id);
}

export function createEarningLine(earning: Earning): LineContent {
    const { assignment_id, game_date, role_name } = earning;
    const details = { assignment_id, game_date, role_name };
    const label = earning.league_event;
    if (earning.earned_cents > 0) return { ...details, kind: 'base', label, amount_cents: earning.earned_cents };
    return { ...details, kind: 'fee', label: `Cancellation fee: ${label}`, amount_cents: earning.cancellation_fee_cents };
}

/** The date of the first worked game in `earnings`, which are sorted by date. */
export function getEarliestGameDate(earnings: Earning[]): string | undefined {
    return earnings.find((earning) => earning.earned_cents > 0)?.game_date;
}
