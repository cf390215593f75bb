import { z } from 'zod';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import type { GameLabel } from '../../schemas/availability.schema.js';
import type { Candidate, CandidateQuery, Conflict } from '../../schemas/candidate.schema.js';
import { createPage, type Page, parseCursor } from '../../utils/pagination.js';
import { type TimeRange, toZonedTime } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import { getGameEnd } from '../games/planGame.js';
import { findConflict, getGapMs, isForbidden, isSameVenueAndDay, type Official, type Slot } from './eligibility.js';
import { countGamesByUser, loadOfficialsWithSchedules } from './officials.js';
import { createDayLookup, createSlot, loadDeclinedUserIds } from './slots.js';

const RANK_BY_STATUS = { available: 1, warning: 2, forbidden: 3 };

const sortKeySchema = z.tuple([z.int(), z.int(), z.string(), z.string()]);
type SortKey = z.output<typeof sortKeySchema>;

const nameCollator = new Intl.Collator('en');

/** Available officials who are already at the venue come first. The rest follow by name. */
function getSortKey({ status, same_venue_game, week_game_count, display_name, user_id }: Candidate): SortKey {
    if (status !== 'available') return [RANK_BY_STATUS[status], 0, display_name, user_id];
    return [same_venue_game ? 0 : RANK_BY_STATUS.available, week_game_count, display_name, user_id];
}

function compareSortKeys([rank, load, name, id]: SortKey, [otherRank, otherLoad, otherName, otherId]: SortKey): number {
    return rank - otherRank || load - otherLoad || nameCollator.compare(name, otherName) || nameCollator.compare(id, otherId);
}

function getWeek(instant: Date, timezone: string): TimeRange {
    const monday = toZonedTime(instant, timezone).startOf('week');
    return { start: monday.toJSDate(), end: monday.plus({ weeks: 1 }).toJSDate() };
}

function findSameVenueGame(official: Official, slot: Slot): GameLabel | undefined {
    if (slot.venueKey === '') return undefined;
    const bookings = official.bookings.filter((booking) => isSameVenueAndDay(booking, slot));
    return bookings.sort((first, second) => getGapMs(first, slot) - getGapMs(second, slot))[0]?.game;
}

function getStatus(conflict: Conflict | undefined): Candidate['status'] {
    if (!conflict) return 'available';
    return isForbidden(conflict) ? 'forbidden' : 'warning';
}

async function loadSlot(db: Database, organization: Organization, query: CandidateQuery): Promise<Slot> {
    await db
        .selectFrom('officiating_roles')
        .select('id')
        .where('id', '=', query.officiating_role_id)
        .where('org_id', '=', organization.id)
        .executeTakeFirstOrThrow(createNotFoundError);

    const gameId = query.game_id;
    const declinedUserIds = gameId ? (await loadDeclinedUserIds(db, organization.id, [gameId]))(gameId) : [];
    const game = { ...query, ends_at: getGameEnd(query) };
    return createSlot(game, query, declinedUserIds, createDayLookup(organization.timezone));
}

async function loadCrewUserIds(db: Database, orgId: string, query: CandidateQuery): Promise<string[]> {
    if (query.crew_user_ids) return query.crew_user_ids;
    if (!query.game_id) return [];
    const rows = await db
        .selectFrom('assignments')
        .select('user_id')
        .where('game_id', '=', query.game_id)
        .where('org_id', '=', orgId)
        .where('occupies_time', '=', true)
        .execute();
    return rows.flatMap((row) => row.user_id ?? []);
}

export async function listCandidates(
    { db }: AppContext,
    organization: Organization,
    query: CandidateQuery
): Promise<Page<Candidate>> {
    const cursorKey = parseCursor(query.cursor, sortKeySchema);
    const slot = await loadSlot(db, organization, query);
    const filter = { userIds: query.user_id ? [query.user_id] : undefined, search: query.search, ignoredGameId: query.game_id };
    const [officials, weekGameCounts, crewUserIds] = await Promise.all([
        loadOfficialsWithSchedules(db, organization, [slot], filter),
        countGamesByUser(db, organization.id, getWeek(query.starts_at, organization.timezone), query.game_id),
        loadCrewUserIds(db, organization.id, query),
    ]);

    const candidates = officials.map((official): Candidate => {
        const conflict: Conflict | undefined = crewUserIds.includes(official.userId)
            ? { code: 'in_crew' }
            : findConflict(official, slot);
        return {
            user_id: official.userId,
            display_name: official.displayName,
            status: getStatus(conflict),
            reason: conflict ?? null,
            week_game_count: weekGameCounts.get(official.userId) ?? 0,
            same_venue_game: findSameVenueGame(official, slot) ?? null,
        };
    });
    const remainingEntries = candidates
        .map((candidate) => ({ candidate, sortKey: getSortKey(candidate) }))
        .filter(({ sortKey }) => !cursorKey || compareSortKeys(sortKey, cursorKey) > 0)
        .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));
    const remainingCandidates = remainingEntries.map(({ candidate }) => candidate);
    return createPage(remainingCandidates, query.limit, getSortKey);
}
