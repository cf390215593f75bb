import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { groupBy, indexBy } from '../../utils/collections.js';
import { addMilliseconds, type TimeRange } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import { GAME_LABEL_COLUMNS } from '../availability/gameLabel.js';
import { listOccurrences, loadBlocks } from '../availability/occurrences.js';
import { MAX_GAME_DURATION_MS } from '../games/gameConditions.js';
import { nameForAssigner } from '../games/officials.js';
import { type Booking, type Interval, type Official, type Slot, toNameKey, TRAVEL_TIME_MS } from './eligibility.js';
import { createDayLookup, toInterval } from './slots.js';

interface OfficialFilter {
    userIds?: string[];
    search?: string;
    /** A game whose stored crew does not count as booked. */
    ignoredGameId?: string;
}

export type GameCounts = Map<string | null, number>;

/** Loads the officials with empty schedules. */
async function loadActiveOfficials(db: Database, orgId: string, { userIds, search }: OfficialFilter): Promise<Official[]> {
    let query = db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.user_id')
        .select([
            'users.id',
            nameForAssigner.as('name'),
            'qualified_role_ids',
            'qualified_leagues',
            'qualified_venues',
            'max_games_per_day',
        ])
        .where('org_id', '=', orgId)
        .where('role', '=', 'official')
        .where('status', '=', 'active')
        .orderBy('users.id');
    if (userIds) query = query.where('users.id', '=', anyOf(userIds));
    if (search)
        query = query.where(sql<number>`strpos(lower(concat(users.display_name, ' ', users.email)), lower(${search}))`, '>', 0);

    return (await query.execute()).map((row) => ({
        userId: row.id,
        displayName: row.name,
        roleIds: row.qualified_role_ids,
        leagueKeys: row.qualified_leagues.map(toNameKey),
        venueKeys: row.qualified_venues.map(toNameKey),
        maxGamesPerDay: row.max_games_per_day,
        blocks: [],
        bookings: [],
    }));
}

/** Parsing thousands of timestamps to Date would be a large part of the picker's time. */
function toEpochMs(column: string): RawBuilder<number> {
    return sql<number>`round(date_part('epoch', ${sql.ref(column)}) * 1000)`;
}

async function loadBookings(
    db: Database,
    organization: Organization,
    { userIds, range, ignoredGameId }: { userIds: string[]; range: TimeRange; ignoredGameId?: string }
): Promise<Map<string | null, Booking[]>> {
    let query = db
        .selectFrom('assignments')
        .select(['user_id', 'game_id', toEpochMs('starts_at').as('start_ms'), toEpochMs('ends_at').as('end_ms')])
        .where('user_id', '=', anyOf(userIds))
        .where('occupies_time', '=', true)
        // The lower bound on starts_at lets the index skip earlier seasons.
        .where('starts_at', '>', addMilliseconds(range.start, -MAX_GAME_DURATION_MS))
        .where('starts_at', '<', range.end)
        .where('ends_at', '>', range.start)
        .orderBy('starts_at');
    if (ignoredGameId) query = query.where((eb) => eb('game_id', '<>', ignoredGameId).or('org_id', '<>', organization.id));
    const rows = await query.execute();

    // Games of other organizations are never loaded, so nothing about them can reach a response.
    const games = await db
        .selectFrom('games')
        .select(GAME_LABEL_COLUMNS)
        .where('id', '=', anyOf(new Set(rows.map((row) => row.game_id))))
        .where('org_id', '=', organization.id)
        .execute();
    const gamesById = indexBy(games, (game) => game.id);
    const getDay = createDayLookup(organization.timezone);

    const bookings = rows.map((row) => {
        const game = gamesById.get(row.game_id);
        return {
            startMs: row.start_ms,
            endMs: row.end_ms,
            day: game && getDay(game.starts_at),
            venueKey: game && toNameKey(game.venue_name),
            game,
            userId: row.user_id,
        };
    });
    return groupBy(bookings, (booking) => booking.userId);
}

async function loadBlockedIntervals(db: Database, userIds: string[], range: TimeRange): Promise<Map<string, Interval[]>> {
    const blocksByUserId = groupBy(await loadBlocks(db, userIds, range), (block) => block.user_id);
    return new Map(
        [...blocksByUserId].map(([userId, blocks]) => [
            userId,
            blocks.flatMap((block) => listOccurrences(block, range).map(toInterval)),
        ])
    );
}

/** From the earliest start to the latest end of `intervals`, which must not be empty. */
export function getSpan(intervals: Interval[]): TimeRange {
    return {
        start: new Date(Math.min(...intervals.map((interval) => interval.startMs))),
        end: new Date(Math.max(...intervals.map((interval) => interval.endMs))),
    };
}

/** The time in which a booking can affect one of `slots`: their whole days and the travel time around them. */
function getBookingRange(slots: Slot[]): TimeRange {
    return getSpan(
        slots.flatMap(({ day, startMs, endMs }) => [day, { startMs: startMs - TRAVEL_TIME_MS, endMs: endMs + TRAVEL_TIME_MS }])
    );
}

/** Loads the organization's active officials, in id order, with the bookings and blocks that can affect `slots`. */
export async function loadOfficialsWithSchedules(
    db: Database,
    organization: Organization,
    slots: Slot[],
    filter: OfficialFilter = {}
): Promise<Official[]> {
    const officials = await loadActiveOfficials(db, organization.id, filter);
    const userIds = officials.map((official) => official.userId);
    const [bookingsByUserId, blocksByUserId] = await Promise.all([
        loadBookings(db, organization, { userIds, range: getBookingRange(slots), ignoredGameId: filter.ignoredGameId }),
        loadBlockedIntervals(db, userIds, getSpan(slots)),
    ]);
    for (const official of officials) {
        official.bookings = bookingsByUserId.get(official.userId) ?? [];
        official.blocks = blocksByUserId.get(official.userId) ?? [];
    }
    return officials;
}

/** The number of games that each official has in the organization in `range`. */
export async function countGamesByUser(db: Database, orgId: string, range: TimeRange, ignoredGameId?: string): Promise<GameCounts> {
    let query = db
        .selectFrom('assignments')
        .select((eb) => ['user_id', eb.fn.countAll<number>().as('game_count')])
        .where('org_id', '=', orgId)
        .where('is_current', '=', true)
        .where('occupies_time', '=', true)
        .where('starts_at', '>=', range.start)
        .where('starts_at', '<', range.end)
        .groupBy('user_id');
    if (ignoredGameId) query = query.where('game_id', '<>', ignoredGameId);
    return new Map((await query.execute()).map((row) => [row.user_id, row.game_count]));
}
