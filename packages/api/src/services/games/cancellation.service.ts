import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import type { CancelGamesRequest, CancelGamesResult, GameDetail } from '../../schemas/game.schema.js';
import { sumBy } from '../../utils/collections.js';
import { getDateRange } from '../../utils/time.js';
import type { Member } from '../access.service.js';
import { writeAsMember } from '../write/organizationWrite.js';
import { isAtVenue } from './gameConditions.js';
import { getGameDetail } from './gameDetail.js';
import type { GamePlan } from './gamePlan.js';
import { planCancellation } from './planGame.js';
import { savePlans } from './savePlans.js';
import { createReadScope, type ScheduleScope } from './scope.js';
import { loadGame, loadGames, loadGamesWhere, type StoredGame } from './storedGame.js';

async function loadSelectedGames({ db, organization }: ScheduleScope, request: CancelGamesRequest): Promise<StoredGame[]> {
    const { date, venue_name } = request;
    if (!date) {
        const gameIds = new Set(request.game_ids);
        const games = await loadGames(db, organization.id, gameIds);
        if (games.length !== gameIds.size) throw createNotFoundError();
        return games;
    }
    const day = getDateRange(date, date, organization.timezone);
    return loadGamesWhere(db, organization.id, (eb) =>
        eb.and([
            eb('starts_at', '>=', day.start),
            eb('starts_at', '<', day.end),
            eb('status', '=', 'scheduled'),
            venue_name === undefined ? sql.lit(true) : isAtVenue(venue_name),
        ])
    );
}

async function planCancellations(scope: ScheduleScope, request: CancelGamesRequest): Promise<GamePlan[]> {
    const excludedIds = new Set(request.excluded_game_ids);
    const games = await loadSelectedGames(scope, request);
    return games
        .filter((game) => game.status !== 'canceled' && !excludedIds.has(game.id))
        .map((game) => planCancellation(game, request.fee_percent));
}

function summarizeCancellations(plans: GamePlan[]): CancelGamesResult {
    const rows = plans.flatMap((plan) => plan.game.assignments);
    const userIds = plans.flatMap((plan) => plan.events.map((event) => event.userId));
    return {
        game_count: plans.length,
        official_count: new Set(userIds).size,
        fee_total_cents: sumBy(rows, (row) => row.cancellation_fee_cents),
    };
}

export function cancelGame(context: AppContext, member: Member, gameId: string, feePercent?: number): Promise<GameDetail> {
    return writeAsMember(context, member, async (write) => {
        const stored = await loadGame(write.db, write.organization.id, gameId);
        await savePlans(write, [planCancellation(stored, feePercent)]);
        return getGameDetail(write, gameId);
    });
}

/** Cancels all the selected games or none. The counts leave out games that were canceled before. */
export async function cancelGames(context: AppContext, member: Member, request: CancelGamesRequest): Promise<CancelGamesResult> {
    if (request.dry_run) return summarizeCancellations(await planCancellations(createReadScope(context, member), request));
    return writeAsMember(context, member, async (write) => {
        const plans = await planCancellations(write, request);
        await savePlans(write, plans);
        return summarizeCancellations(plans);
    });
}
