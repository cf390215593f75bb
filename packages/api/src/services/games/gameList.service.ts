import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { AssignmentStatus } from '../../db/schema.generated.js';
import { instantSortKeySchema } from '../../schemas/common.schema.js';
import type { GameDay, GameFilter, GameListQuery, GameSummary } from '../../schemas/game.schema.js';
import { groupBy, sumBy } from '../../utils/collections.js';
import { createPage, type Page, parseCursor } from '../../utils/pagination.js';
import { addDays, getLocalDate, getStartOfDay } from '../../utils/time.js';
import { hasOpenSlots, isAtVenue, isFlagged, isInLeague, needsCompletion, openSlotCount } from './gameConditions.js';
import type { ScheduleScope } from './scope.js';

const slotStatuses = sql<AssignmentStatus[]>`ARRAY(
    SELECT assignments.status::text FROM assignments
    WHERE assignments.game_id = games.id AND assignments.is_current ORDER BY assignments.slot_index
)`;

const searchText = sql<string>`lower(concat_ws(
    ' ', games.league_event, games.venue_name, games.playing_field_name, games.home_team, games.away_team, '#' || games.game_number
))`;

/** Every word must occur, in any of the searched columns. */
function createSearchConditions(search: string): RawBuilder<boolean>[] {
    return search.split(/\s+/).map((word) => sql<boolean>`strpos(${searchText}, lower(${word})) > 0`);
}

function createFlagCondition(condition: RawBuilder<boolean>, expected: boolean): RawBuilder<boolean> {
    return expected ? condition : sql<boolean>`NOT ${condition}`;
}

function createConditions({ organization: { timezone }, now }: ScheduleScope, filter: GameFilter): Expression<SqlBool>[] {
    const conditions: Expression<SqlBool>[] = [];
    if (filter.start_date) conditions.push(sql`games.starts_at >= ${getStartOfDay(filter.start_date, timezone)}`);
    if (filter.end_date) conditions.push(sql`games.starts_at < ${getStartOfDay(addDays(filter.end_date, 1), timezone)}`);
    if (filter.search) conditions.push(...createSearchConditions(filter.search));
    if (filter.league_event) conditions.push(isInLeague(filter.league_event));
    if (filter.venue_name !== undefined) conditions.push(isAtVenue(filter.venue_name));
    if (filter.status) conditions.push(sql`games.status = ${filter.status}`);
    if (filter.has_open_slots !== undefined) conditions.push(createFlagCondition(hasOpenSlots, filter.has_open_slots));
    if (filter.needs_completion !== undefined) conditions.push(createFlagCondition(needsCompletion(now), filter.needs_completion));
    return conditions;
}

/** A page, by start, of the organization's games that meet all `conditions`. */
export async function getGamePage(
    { db, organization, now }: ScheduleScope,
    conditions: Expression<SqlBool>[],
    { cursor, limit }: { cursor?: string; limit: number }
): Promise<Page<GameSummary>> {
    const sortKey = parseCursor(cursor, instantSortKeySchema);
    const cursorConditions = sortKey ? [sql<boolean>`(games.starts_at, games.id) > (${sql.join(sortKey)})`] : [];
    const games = await db
        .selectFrom('games')
        .selectAll()
        .select([isFlagged(now).as('is_flagged'), needsCompletion(now).as('needs_completion'), slotStatuses.as('slot_statuses')])
        .where('org_id', '=', organization.id)
        .where((eb) => eb.and([...conditions, ...cursorConditions]))
        .orderBy('starts_at')
        .orderBy('id')
        .limit(limit + 1)
        .execute();
    return createPage(games, limit, (game) => [game.starts_at, game.id]);
}

export function listGames(scope: ScheduleScope, query: GameListQuery): Promise<Page<GameSummary>> {
    return getGamePage(scope, createConditions(scope, query), query);
}

/** Starts are grouped into days here, since PostgreSQL may not know every time zone name that a phone reports. */
export async function listGameDays(scope: ScheduleScope, filter: GameFilter): Promise<{ days: GameDay[] }> {
    const starts = await scope.db
        .selectFrom('games')
        .select(({ fn }) => [
            'starts_at',
            fn.countAll<number>().as('game_count'),
            fn.countAll<number>().filterWhere('status', '=', 'canceled').as('canceled_count'),
            fn.sum<number>(openSlotCount).as('open_slot_count'),
        ])
        .where('org_id', '=', scope.organization.id)
        .where((eb) => eb.and(createConditions(scope, filter)))
        .groupBy('starts_at')
        .orderBy('starts_at')
        .execute();

    const startsByDate = groupBy(starts, (start) => getLocalDate(start.starts_at, scope.organization.timezone));
    const days = [...startsByDate].map(([date, dayStarts]) => ({
        date,
        game_count: sumBy(dayStarts, (start) => start.game_count),
        canceled_count: sumBy(dayStarts, (start) => start.canceled_count),
        open_slot_count: sumBy(dayStarts, (start) => start.open_slot_count),
    }));
    return { days };
}
