import { type RawBuilder, sql } from 'kysely';
import { anyOf } from '../../db/operators.js';
import { createNotFoundError } from '../../errors.js';
import type { OrganizationWrite } from '../write/organizationWrite.js';
import { findConflicts, requireNoConflicts } from './conflicts.js';
import { type GamePlan, getChangedRows, hasChanges } from './gamePlan.js';
import { GAME_FIELD_NAMES, SLOT_COLUMNS, type SlotRow, type StoredGame } from './storedGame.js';

const GAME_COLUMNS = ['id', ...GAME_FIELD_NAMES, 'ends_at', 'status'];

function listColumns(table: string | null, columns: readonly string[]): RawBuilder<unknown> {
    return sql.join(columns.map((column) => (table ? sql.id(table, column) : sql.id(column))));
}

/** One JSON parameter carries any number of rows, whereas a statement takes at most 65,535 parameters. */
function toRecordSet(table: 'games' | 'assignments', rows: object[], columns: readonly string[]): RawBuilder<unknown> {
    return sql`json_populate_recordset(NULL::${sql.id(table)}, ${JSON.stringify(rows, [...columns])}::json) AS planned`;
}

async function insertGames({ db, organization, now }: OrganizationWrite, games: StoredGame[]): Promise<void> {
    if (games.length === 0) return;
    const { numAffectedRows } = await sql`
        INSERT INTO games (${listColumns(null, GAME_COLUMNS)}, org_id, created_at, updated_at)
        SELECT ${listColumns('planned', GAME_COLUMNS)}, ${organization.id}, ${now}, ${now}
        FROM ${toRecordSet('games', games, GAME_COLUMNS)}
        ON CONFLICT (id) DO NOTHING
    `.execute(db);
    // A client chose an id that another organization uses.
    if (Number(numAffectedRows) !== games.length) throw createNotFoundError();
}

async function updateGames({ db, now }: OrganizationWrite, games: StoredGame[]): Promise<void> {
    if (games.length === 0) return;
    await sql`
        UPDATE games
        SET (${listColumns(null, GAME_COLUMNS)}) = (${listColumns('planned', GAME_COLUMNS)}),
            version = games.version + 1, updated_at = ${now}
        FROM ${toRecordSet('games', games, GAME_COLUMNS)}
        WHERE games.id = planned.id AND games.id = ${anyOf(games.map((game) => game.id))}
    `.execute(db);
}

async function upsertRows({ db }: OrganizationWrite, rows: SlotRow[]): Promise<void> {
    if (rows.length === 0) return;
    await sql`
        INSERT INTO assignments (${listColumns(null, SLOT_COLUMNS)}, org_id, starts_at, ends_at, game_status)
        SELECT ${listColumns('planned', SLOT_COLUMNS)}, games.org_id, games.starts_at, games.ends_at, games.status
        FROM ${toRecordSet('assignments', rows, SLOT_COLUMNS)}
        JOIN games ON games.id = planned.game_id
        ON CONFLICT (id) DO UPDATE SET (${listColumns(null, SLOT_COLUMNS)}) = (${listColumns('excluded', SLOT_COLUMNS)})
    `.execute(db);
}

/** A new time or status cascades from the game to all its rows. */
function getAffectedRows(plan: GamePlan): SlotRow[] {
    const { previous, game } = plan;
    const isCascading =
        previous?.starts_at.getTime() !== game.starts_at.getTime() ||
        previous.duration_min !== game.duration_min ||
        previous.status !== game.status;
    return isCascading ? [...plan.retiredRows, ...game.assignments] : getChangedRows(plan);
}

/** Locks the officials whose rows `plans` change. Call it before `findConflicts`. */
export async function lockPlannedOfficials(write: OrganizationWrite, plans: GamePlan[]): Promise<void> {
    await write.lockUsers(plans.flatMap(getAffectedRows).flatMap((row) => row.user_id ?? []));
}

/** Stores conflict-free plans in at most three statements, and queues their events. Unchanged plans are skipped. */
export async function savePlans(write: OrganizationWrite, allPlans: GamePlan[]): Promise<void> {
    const plans = allPlans.filter(hasChanges);
    const newGames = plans.filter((plan) => !plan.previous).map((plan) => plan.game);
    const changedGames = plans.filter((plan) => plan.previous).map((plan) => plan.game);

    await lockPlannedOfficials(write, plans);
    await insertGames(write, newGames);
    await updateGames(write, changedGames);
    await upsertRows(write, plans.flatMap(getChangedRows));

    for (const { game, retiredRows, events } of plans) {
        const userIds = [...game.assignments, ...retiredRows].flatMap((row) => row.user_id ?? []);
        userIds.forEach((userId) => write.changes.markUserChanged(userId));
        events.forEach(({ userId, event }) => write.changes.notifyUser(userId, event));
    }
}

/** Stores all `plans`, or throws `assignment_overlap` or `not_an_official` for the first conflict. */
export async function applyPlans(write: OrganizationWrite, plans: GamePlan[]): Promise<void> {
    await lockPlannedOfficials(write, plans);
    requireNoConflicts(await findConflicts(write, plans));
    await savePlans(write, plans);
}
