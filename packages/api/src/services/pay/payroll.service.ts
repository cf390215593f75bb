import { type SqlBool, sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { createTextSchema, idSchema, instantSortKeySchema } from '../../schemas/common.schema.js';
import type {
    PayrollRow,
    PayrollRowsQuery,
    PayrollSummary,
    UnconfirmedAssignment,
    UnconfirmedQuery,
} from '../../schemas/payroll.schema.js';
import { indexBy } from '../../utils/collections.js';
import { createPage, type Page, parseCursor } from '../../utils/pagination.js';
import { getLocalDate } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import { slotRateCents } from '../assignments/slotRate.js';
import { needsCompletion } from '../games/gameConditions.js';
import { loadOfficials, nameForAssigner } from '../games/officials.js';
import { isUnpaid } from './earnings.js';
import { matchesPayee } from './payees.js';
import { findLatestDrafts } from './stubStore.js';

const nameSortKeySchema = z.tuple([createTextSchema(254), idSchema]);

const rowCount = sql<number>`count(*)`.as('count');
const owedCents = sql<number>`coalesce(sum(earned_cents + cancellation_fee_cents), 0)`.as('owed_cents');
const gameCount = sql<number>`count(*) FILTER (WHERE earned_cents > 0)`.as('game_count');
const isUnconfirmed = sql<SqlBool>`assignments.status = 'pending' AND assignments.worked`;

export async function getPayrollSummary(
    { db, clock }: AppContext,
    organization: Organization,
    requestedEnd?: string
): Promise<PayrollSummary> {
    const { id: orgId, currency, timezone } = organization;
    const now = clock.now();
    const periodEnd = requestedEnd ?? getLocalDate(now, timezone);
    const drafts = db.selectFrom('pay_stubs').select(rowCount).where('org_id', '=', orgId).where('status', '=', 'draft');
    const unconfirmed = db.selectFrom('assignments').select(rowCount).where('org_id', '=', orgId).where(isUnconfirmed);
    const uncompleted = db.selectFrom('games').select(rowCount).where('org_id', '=', orgId).where(needsCompletion(now));

    const { earliest_start, ...totals } = await db
        .selectFrom('assignments')
        .select([
            owedCents,
            gameCount,
            sql<number>`count(DISTINCT user_id)`.as('official_count'),
            sql<Date | null>`min(starts_at) FILTER (WHERE earned_cents > 0)`.as('earliest_start'),
            drafts.$asScalar().$notNull().as('draft_count'),
            unconfirmed.$asScalar().$notNull().as('unconfirmed_count'),
            uncompleted.$asScalar().$notNull().as('needs_completion_count'),
        ])
        .where(isUnpaid(organization, periodEnd))
        .executeTakeFirstOrThrow();
    const periodStart = earliest_start ? getLocalDate(earliest_start, timezone) : periodEnd;
    return { ...totals, currency, period_start: periodStart, period_end: periodEnd };
}

export async function listPayrollRows(
    { db, clock }: AppContext,
    organization: Organization,
    { period_end, search, cursor, limit }: PayrollRowsQuery
): Promise<Page<PayrollRow>> {
    const owed = db
        .selectFrom('assignments')
        .select(['user_id', owedCents, gameCount, sql<number>`sum(cancellation_fee_cents)`.as('cancellation_fee_cents')])
        .where(isUnpaid(organization, period_end ?? getLocalDate(clock.now(), organization.timezone)))
        .groupBy('user_id');
    // The limit forces a lookup per official. With a plain join, the planner overestimates `owed` and reads all users.
    const payee = db.selectFrom('users').selectAll().where('id', '=', sql.ref<string>('owed.user_id')).limit(1);
    let query = db
        .selectFrom(owed.as('owed'))
        .crossJoinLateral(payee.as('users'))
        .select(['users.id as user_id', nameForAssigner.as('official_name'), 'owed_cents', 'game_count', 'cancellation_fee_cents']);
    const sortKey = parseCursor(cursor, nameSortKeySchema);
    if (sortKey) query = query.where(sql<SqlBool>`(lower(${nameForAssigner}), users.id) > (lower(${sortKey[0]}), ${sortKey[1]})`);
    if (search) query = query.where(matchesPayee(search));
    const rows = await query
        .orderBy(sql`lower(${nameForAssigner})`)
        .orderBy('users.id')
        .limit(limit + 1)
        .execute();

    const userIds = rows.map((row) => row.user_id);
    const officials = await loadOfficials(db, organization.id, userIds);
    const draftsByUserId = indexBy(await findLatestDrafts(db, organization.id, userIds), (draft) => draft.user_id);
    const items = rows.map((row) => ({
        ...row,
        is_active: officials.get(row.user_id)?.is_active ?? false,
        draft_id: draftsByUserId.get(row.user_id)?.id ?? null,
        draft_net_cents: draftsByUserId.get(row.user_id)?.net_cents ?? null,
    }));
    return createPage(items, limit, (item) => [item.official_name, item.user_id]);
}

export async function listUnconfirmedAssignments(
    db: Database,
    { org_id, cursor, limit }: UnconfirmedQuery
): Promise<Page<UnconfirmedAssignment>> {
    let query = db
        .selectFrom('assignments')
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .innerJoin('users', 'users.id', 'assignments.user_id')
        .select(['assignments.id as assignment_id', 'game_id', 'games.starts_at', 'games.league_event'])
        .select(['users.id as user_id', nameForAssigner.as('official_name')])
        .select(['officiating_roles.name as role_name', slotRateCents.as('rate_cents')])
        .where('assignments.org_id', '=', org_id)
        .where(isUnconfirmed);
    const sortKey = parseCursor(cursor, instantSortKeySchema);
    if (sortKey) query = query.where(sql<SqlBool>`(assignments.starts_at, assignments.id) > (${sql.join(sortKey)})`);
    const rows = await query
        .orderBy('assignments.starts_at')
        .orderBy('assignments.id')
        .limit(limit + 1)
        .execute();
    return createPage(rows, limit, (row) => [row.starts_at, row.assignment_id]);
}
