import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { AssignmentStatus } from '../db/schema.generated.js';
import type { Dashboard, DashboardQuery } from '../schemas/dashboard.schema.js';
import { DAY_MS } from '../utils/time.js';
import { hasOpenSlots, isFlagged, isUpcoming, needsCompletion } from './games/gameConditions.js';
import { getGamePage } from './games/gameList.service.js';
import type { ScheduleScope } from './games/scope.js';

const WINDOW_MS = 14 * DAY_MS;

type Totals = Pick<Dashboard, 'game_count' | 'flagged_count' | 'needs_completion_count' | 'setup'>;

function isInWindow(now: Date): RawBuilder<boolean> {
    return sql<boolean>`(games.status <> 'canceled' AND ${isUpcoming('games', now, WINDOW_MS)})`;
}

async function countSlots({ db, organization, now }: ScheduleScope): Promise<Dashboard['counts']> {
    const rows = await db
        .selectFrom('assignments')
        .select(({ fn }) => ['status', fn.countAll<number>().as('slot_count')])
        .where('org_id', '=', organization.id)
        .where('is_current', '=', true)
        .where(isUpcoming('assignments', now, WINDOW_MS))
        .groupBy('status')
        .execute();
    const getCount = (status: AssignmentStatus): number => rows.find((row) => row.status === status)?.slot_count ?? 0;
    return {
        filled: getCount('accepted') + getCount('pending'),
        accepted: getCount('accepted'),
        pending: getCount('pending'),
        declined: getCount('declined'),
        unfilled: getCount('unfilled'),
    };
}

async function loadTotals({ db, organization, now }: ScheduleScope): Promise<Totals> {
    const countGames = (condition: Expression<SqlBool>): RawBuilder<number> =>
        sql<number>`(SELECT count(*) FROM games WHERE games.org_id = ${organization.id} AND ${condition})`;
    const selectRoles = db.selectFrom('officiating_roles').select('id').where('org_id', '=', organization.id);
    const selectOfficials = db
        .selectFrom('memberships')
        .select('id')
        .where('org_id', '=', organization.id)
        .where('role', '=', 'official')
        .where('status', 'in', ['active', 'invited']);

    const { has_rates, has_officials, has_games, ...counts } = await db
        .selectNoFrom(({ exists }) => [
            countGames(isInWindow(now)).as('game_count'),
            countGames(isFlagged(now)).as('flagged_count'),
            countGames(needsCompletion(now)).as('needs_completion_count'),
            exists(selectRoles.where('retired_at', 'is', null))
                .$castTo<boolean>()
                .as('has_rates'),
            exists(selectOfficials).$castTo<boolean>().as('has_officials'),
            exists(db.selectFrom('games').select('id').where('org_id', '=', organization.id))
                .$castTo<boolean>()
                .as('has_games'),
        ])
        .executeTakeFirstOrThrow();
    return { ...counts, setup: { has_rates, has_officials, has_games } };
}

export async function getDashboard(scope: ScheduleScope, query: DashboardQuery): Promise<Dashboard> {
    const conditionsByFilter = {
        all: [isInWindow(scope.now)],
        flagged: [isFlagged(scope.now)],
        open: [isInWindow(scope.now), hasOpenSlots],
    };
    const [games, counts, totals] = await Promise.all([
        getGamePage(scope, conditionsByFilter[query.filter], query),
        countSlots(scope),
        loadTotals(scope),
    ]);
    return { counts, ...totals, games };
}
