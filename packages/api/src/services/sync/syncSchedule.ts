import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { createJsonRowsSelector } from '../../db/jsonRows.js';
import { gameSchema } from '../../schemas/game.schema.js';
import { crewAssignmentSchema, ownAssignmentSchema } from '../../schemas/sync.schema.js';
import { toZonedTime } from '../../utils/time.js';
import { isAnswerable, isAwaitingStub } from '../assignments/assignmentConditions.js';
import { selectAssignmentsWhere } from '../assignments/assignmentView.js';
import { anyOfficialOrgId } from './syncMemberships.js';

const HISTORY_MONTH_COUNT = 12;

const toGamesJson = createJsonRowsSelector(gameSchema, ['starts_at', 'id']);
const toOwnRowsJson = createJsonRowsSelector(ownAssignmentSchema, ['slot_index', 'id']);
const toCrewRowsJson = createJsonRowsSelector(crewAssignmentSchema, ['game_id', 'slot_index']);

// A canceled game stays on the schedule of those who were pending or accepted on it.
const isOnSchedule = sql<boolean>`(assignments.is_current AND assignments.status_before_removal IS DISTINCT FROM 'declined')`;

const games = sql`(SELECT * FROM games WHERE id = any(ARRAY(SELECT game_id FROM own_rows)))`;

const ownRows = sql`(SELECT *, true AS is_own FROM own_rows)`;

// Of these columns, crewAssignmentSchema names those that crew partners may see.
const crewRows = sql`(
    SELECT assignments.*, false AS is_own, officiating_roles.name AS role_name,
        CASE WHEN users.id IS NOT NULL THEN coalesce(users.display_name, 'Official') END AS display_name
    FROM assignments
    JOIN officiating_roles ON officiating_roles.id = assignments.officiating_role_id
    LEFT JOIN users ON users.id = assignments.user_id
    WHERE assignments.game_id = any(ARRAY(SELECT game_id FROM own_rows WHERE is_current))
        AND assignments.is_current AND assignments.id NOT IN (SELECT id FROM own_rows)
)`;

/** Defines own_rows: the user's future assignments, those of the last 12 months, and any that is unpaid or unanswered. */
export function defineOwnRows(db: Database, userId: string, now: Date): RawBuilder<unknown> {
    const historyStart = toZonedTime(now, 'utc').minus({ months: HISTORY_MONTH_COUNT }).toJSDate();
    const rows = selectAssignmentsWhere(db, (eb) =>
        eb.and([
            eb('assignments.user_id', '=', userId),
            eb('assignments.org_id', '=', anyOfficialOrgId),
            eb.or([eb('assignments.starts_at', '>=', historyStart).and(isOnSchedule), isAnswerable, isAwaitingStub]),
        ])
    );
    return sql`own_rows AS ${rows}`;
}

export const scheduleFields = sql`
    ${toGamesJson(games)} AS games,
    ${toOwnRowsJson(ownRows)} || ${toCrewRowsJson(crewRows)} AS assignments
`;
