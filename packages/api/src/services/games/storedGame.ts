import type { Expression, ExpressionBuilder, Selectable, SqlBool } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import type { Assignments, DB, Games } from '../../db/schema.generated.js';
import { createNotFoundError } from '../../errors.js';
import { TEXT_FIELDS } from '../../schemas/game.schema.js';
import { groupBy } from '../../utils/collections.js';

/** The columns of an assignment that the engine writes. The others are copies of the game's, or generated. */
export const SLOT_COLUMNS = [
    'id',
    'game_id',
    'slot_index',
    'is_current',
    'officiating_role_id',
    'user_id',
    'status',
    'offered_at',
    'responded_at',
    'decline_reason',
    'removal_reason',
    'status_before_removal',
    'worked',
    'rate_cents_snapshot',
    'cancellation_fee_cents',
    'canceled_starts_at',
    'paid_stub_id',
] as const;

/** The columns of a game that an assigner edits. */
export const GAME_FIELD_NAMES = ['starts_at', 'duration_min', ...TEXT_FIELDS] as const;

export type SlotRow = Pick<Selectable<Assignments>, (typeof SLOT_COLUMNS)[number]>;
export type GameFields = Pick<Selectable<Games>, (typeof GAME_FIELD_NAMES)[number]>;
export type GameCondition = (eb: ExpressionBuilder<DB, 'games'>) => Expression<SqlBool>;

export interface StoredGame extends Selectable<Games> {
    /** The current row of each slot, in slot order. */
    assignments: SlotRow[];
}

/** Loads the organization's games that meet `condition`, by start, in two queries. */
export async function loadGamesWhere(db: Database, orgId: string, condition: GameCondition): Promise<StoredGame[]> {
    const games = await db
        .selectFrom('games')
        .selectAll()
        .where('org_id', '=', orgId)
        .where(condition)
        .orderBy('starts_at')
        .orderBy('id')
        .execute();
    if (games.length === 0) return [];

    const rows = await db
        .selectFrom('assignments')
        .select(SLOT_COLUMNS)
        .where('game_id', '=', anyOf(games.map((game) => game.id)))
        .where('is_current', '=', true)
        .orderBy('slot_index')
        .execute();
    const rowsByGameId = groupBy(rows, (row) => row.game_id);
    return games.map((game) => ({ ...game, assignments: rowsByGameId.get(game.id) ?? [] }));
}

/** Ids that are unknown or belong to another organization are left out. */
export function loadGames(db: Database, orgId: string, gameIds: Iterable<string>): Promise<StoredGame[]> {
    return loadGamesWhere(db, orgId, (eb) => eb('id', '=', anyOf(gameIds)));
}

export async function loadGame(db: Database, orgId: string, gameId: string): Promise<StoredGame> {
    const [game] = await loadGames(db, orgId, [gameId]);
    if (!game) throw createNotFoundError();
    return game;
}
