import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import type { GameSuggestions } from '../../schemas/game.schema.js';

const MAX_SUGGESTION_COUNT = 1000;

/**
 * Returns one game per distinct non-empty value of `column`, without regard to case: the first in `order`.
 * This is a loose index scan, so each value costs one index lookup however many games share it.
 */
async function loadFirstGamePerValue(
    db: Database,
    orgId: string,
    column: 'venue_name' | 'league_event',
    order: RawBuilder<unknown>
): Promise<GameSuggestions['venues']> {
    const selectNextGame = (previousName: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
        SELECT ${sql.ref(column)} AS name, venue_address AS address FROM games
        WHERE org_id = ${orgId} AND lower(${sql.ref(column)}) > lower(${previousName})
        ORDER BY lower(${sql.ref(column)}), ${order} LIMIT 1
    )`;
    const { rows } = await sql<{ name: string; address: string }>`
        WITH RECURSIVE found AS (
            ${selectNextGame(sql.lit(''))}
            UNION ALL
            SELECT next_game.* FROM found, LATERAL ${selectNextGame(sql.ref('found.name'))} AS next_game
        )
        SELECT name, address FROM found LIMIT ${MAX_SUGGESTION_COUNT}
    `.execute(db);
    return rows;
}

/** A venue's address is that of its latest game that has one. */
export async function getGameSuggestions(db: Database, orgId: string): Promise<GameSuggestions> {
    const venues = await loadFirstGamePerValue(db, orgId, 'venue_name', sql`venue_address = '', starts_at DESC`);
    const leagues = await loadFirstGamePerValue(db, orgId, 'league_event', sql`starts_at`);
    return { venues, leagues: leagues.map((league) => league.name) };
}
