import { type RawBuilder, sql } from 'kysely';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../utils/time.js';

const RED_FLAG_WINDOW_MS = 48 * HOUR_MS;
export const MAX_GAME_DURATION_MS = 600 * MINUTE_MS;

// The conditions below are for a query that includes `games`.

const isScheduled = sql<boolean>`games.status = 'scheduled'`;

// The statuses match the index assignments_open.
const vacantSlotCount = sql<number>`(
    SELECT count(*) FROM assignments WHERE assignments.game_id = games.id AND assignments.status IN ('unfilled', 'declined')
)`;

/** The number of declined and unfilled slots. A completed game has nothing left to fill, so its slots are not read. */
export const openSlotCount = sql<number>`(CASE WHEN ${isScheduled} THEN ${vacantSlotCount} ELSE 0 END)`;

export const hasOpenSlots = sql<boolean>`(${isScheduled} AND ${vacantSlotCount} > 0)`;

/** The game has not ended and starts within `windowMs`. The lower bound on starts_at lets the query use its index. */
export function isUpcoming(table: 'games' | 'assignments', now: Date, windowMs: number): RawBuilder<boolean> {
    const earliestStart = addMilliseconds(now, -MAX_GAME_DURATION_MS);
    const latestStart = addMilliseconds(now, windowMs);
    return sql<boolean>`(
        ${sql.id(table, 'ends_at')} > ${now} AND ${sql.id(table, 'starts_at')} BETWEEN ${earliestStart} AND ${latestStart}
    )`;
}

/** The red flag: the game has open slots, starts within 48 hours and has not ended. */
export function isFlagged(now: Date): RawBuilder<boolean> {
    return sql<boolean>`(${isUpcoming('games', now, RED_FLAG_WINDOW_MS)} AND ${hasOpenSlots})`;
}

export function needsCompletion(now: Date): RawBuilder<boolean> {
    return sql<boolean>`(${isScheduled} AND games.ends_at <= ${now})`;
}

export function isAtVenue(venueName: string): RawBuilder<boolean> {
    return sql<boolean>`lower(games.venue_name) = lower(${venueName})`;
}

export function isInLeague(leagueEvent: string): RawBuilder<boolean> {
    return sql<boolean>`lower(games.league_event) = lower(${leagueEvent})`;
}
