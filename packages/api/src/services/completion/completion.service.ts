import { type SqlBool, sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { instantSortKeySchema } from '../../schemas/common.schema.js';
import type { CompleteGamesResult, Completion, CompletionQueueQuery, GameCompletion } from '../../schemas/completion.schema.js';
import type { GameDetail } from '../../schemas/game.schema.js';
import { groupBy, indexBy } from '../../utils/collections.js';
import { createPage, type Page, parseCursor } from '../../utils/pagination.js';
import { getDateRange } from '../../utils/time.js';
import type { Member } from '../access.service.js';
import { acceptRows } from '../assignments/acceptRows.js';
import { loadAssignmentsWhere } from '../assignments/assignmentView.js';
import { needsCompletion } from '../games/gameConditions.js';
import { getGameDetail } from '../games/gameDetail.js';
import { applyPlans } from '../games/savePlans.js';
import type { ScheduleScope } from '../games/scope.js';
import { loadGame, loadGames } from '../games/storedGame.js';
import { writeAsMember } from '../write/organizationWrite.js';
import { planCompletion } from './planCompletion.js';

export function completeGame(context: AppContext, caller: Member, gameId: string, completion: Completion): Promise<GameDetail> {
    return writeAsMember(context, caller, async (write) => {
        const game = await loadGame(write.db, write.organization.id, gameId);
        await applyPlans(write, [planCompletion(write, game, completion)]);
        return getGameDetail(write, gameId);
    });
}

/** Completes all games or none. */
export function completeGames(context: AppContext, caller: Member, completions: GameCompletion[]): Promise<CompleteGamesResult> {
    return writeAsMember(context, caller, async (write) => {
        const gameIds = completions.map((completion) => completion.game_id);
        const gamesById = indexBy(await loadGames(write.db, write.organization.id, gameIds), (game) => game.id);
        const plans = completions.map((completion) => {
            const game = gamesById.get(completion.game_id);
            if (!game) throw createNotFoundError();
            return planCompletion(write, game, completion);
        });
        await applyPlans(write, plans);

        const workedRows = plans.flatMap((plan) => plan.game.assignments).filter((row) => row.worked);
        const unconfirmedRows = workedRows.filter((row) => row.status === 'pending');
        return { game_count: plans.length, worked_count: workedRows.length, unconfirmed_count: unconfirmedRows.length };
    });
}

/** Accepts worked assignments on behalf of their officials, all or none. Returns their number. */
export function confirmAssignments(context: AppContext, caller: Member, assignmentIds: string[]): Promise<number> {
    return writeAsMember(context, caller, async (write) => {
        const rows = await write.db
            .selectFrom('assignments')
            .select(['id', 'user_id', 'worked'])
            .where('org_id', '=', write.organization.id)
            .where('id', '=', anyOf(assignmentIds))
            .execute();
        if (rows.length < new Set(assignmentIds).size) throw createNotFoundError();

        const unworkedRow = rows.find((row) => !row.worked);
        if (unworkedRow) {
            const message = 'You can only confirm for an official who is marked as having worked the game.';
            throw new ApiError('assignment_closed', message, { assignment_id: unworkedRow.id });
        }
        await acceptRows(write, rows);
        return rows.length;
    });
}

export async function listGamesNeedingCompletion(
    { db, organization, now }: ScheduleScope,
    { date, cursor, limit }: CompletionQueueQuery
): Promise<Page<GameDetail>> {
    let query = db.selectFrom('games').selectAll().where('org_id', '=', organization.id).where(needsCompletion(now));
    if (date) {
        const { start, end } = getDateRange(date, date, organization.timezone);
        query = query.where('starts_at', '>=', start).where('starts_at', '<', end);
    }
    const sortKey = parseCursor(cursor, instantSortKeySchema);
    if (sortKey) query = query.where(sql<SqlBool>`(starts_at, id) > (${sql.join(sortKey)})`);
    const games = await query
        .orderBy('starts_at')
        .orderBy('id')
        .limit(limit + 1)
        .execute();

    const gameIds = anyOf(games.map((game) => game.id));
    const rows = await loadAssignmentsWhere(db, (eb) =>
        eb('assignments.game_id', '=', gameIds).and('assignments.is_current', '=', true)
    );
    const rowsByGameId = groupBy(rows, (row) => row.game_id);
    const details = games.map((game) => ({
        ...game,
        is_flagged: false,
        needs_completion: true,
        assignments: rowsByGameId.get(game.id) ?? [],
    }));
    return createPage(details, limit, (game) => [game.starts_at, game.id]);
}
