import { createNotFoundError } from '../../errors.js';
import type { GameDetail } from '../../schemas/game.schema.js';
import { loadAssignmentsWhere } from '../assignments/assignmentView.js';
import { isFlagged, needsCompletion } from './gameConditions.js';
import type { ScheduleScope } from './scope.js';

/** The game as its assigners see it. */
export async function getGameDetail({ db, organization, now }: ScheduleScope, gameId: string): Promise<GameDetail> {
    const game = await db
        .selectFrom('games')
        .selectAll()
        .select([isFlagged(now).as('is_flagged'), needsCompletion(now).as('needs_completion')])
        .where('id', '=', gameId)
        .where('org_id', '=', organization.id)
        .executeTakeFirstOrThrow(createNotFoundError);
    const assignments = await loadAssignmentsWhere(db, (eb) =>
        eb.and([eb('assignments.game_id', '=', gameId), eb('assignments.is_current', '=', true)])
    );
    return { ...game, assignments };
}
