import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { asPrepared } from '../../db/preparedStatements.js';
import { gameSchema } from '../../schemas/game.schema.js';
import type { CrewAssignment, Sync } from '../../schemas/sync.schema.js';
import { toZonedTime } from '../../utils/time.js';
import { isAnswerable, isAwaitingStub } from '../assignments/assignmentConditions.js';
import { type AssignmentView, loadAssignmentsWhere } from '../assignments/assignmentView.js';

const HISTORY_MONTH_COUNT = 12;
const GAME_COLUMNS = gameSchema.keyof().options;

// A canceled game stays on the schedule of those who were pending or accepted on it.
const isOnSchedule = sql<boolean>`(assignments.is_current AND assignments.status_before_removal IS DISTINCT FROM 'declined')`;

const nameForCrew = sql<string | null>`CASE WHEN users.id IS NOT NULL THEN coalesce(users.display_name, 'Official') END`;

function loadOwnRows(db: Database, userId: string, orgIds: string[], now: Date): Promise<AssignmentView[]> {
    const historyStart = toZonedTime(now, 'utc').minus({ months: HISTORY_MONTH_COUNT }).toJSDate();
    return loadAssignmentsWhere(db, (eb) =>
        eb.and([
            eb('assignments.user_id', '=', userId),
            eb('assignments.org_id', '=', anyOf(orgIds)),
            eb.or([eb('assignments.starts_at', '>=', historyStart).and(isOnSchedule), isAnswerable, isAwaitingStub]),
        ])
    );
}

/** Selects only the columns that crew partners may see. */
function loadCrewRows(db: Database, ownRows: AssignmentView[]): Promise<CrewAssignment[]> {
    const gameIds = ownRows.filter((row) => row.is_current).map((row) => row.game_id);
    return db
        .selectFrom('assignments')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .leftJoin('users', 'users.id', 'assignments.user_id')
        .select(['assignments.id', 'game_id', 'slot_index', 'officiating_role_id', 'user_id', 'status', 'status_before_removal'])
        .select(['officiating_roles.name as role_name', nameForCrew.as('display_name'), sql<false>`false`.as('is_own')])
        .where('game_id', '=', anyOf(gameIds))
        .where('is_current', '=', true)
        .where((eb) => eb.not(eb('assignments.id', '=', anyOf(ownRows.map((row) => row.id)))))
        .orderBy('game_id')
        .orderBy('slot_index')
        .modifyEnd(asPrepared)
        .execute();
}

/** The user's games in `orgIds`: future ones, those of the last 12 months, and any that is unpaid or unanswered. */
export async function loadSchedule(
    db: Database,
    userId: string,
    orgIds: string[],
    now: Date
): Promise<Pick<Sync, 'games' | 'assignments'>> {
    const ownRows = orgIds.length > 0 ? await loadOwnRows(db, userId, orgIds, now) : [];
    if (ownRows.length === 0) return { games: [], assignments: [] };

    const games = await db
        .selectFrom('games')
        .select(GAME_COLUMNS)
        .where('id', '=', anyOf(ownRows.map((row) => row.game_id)))
        .orderBy('starts_at')
        .orderBy('id')
        .modifyEnd(asPrepared)
        .execute();
    const crewRows = await loadCrewRows(db, ownRows);
    return { games, assignments: [...ownRows.map((row) => Object.assign(row, { is_own: true as const })), ...crewRows] };
}
