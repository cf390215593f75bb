import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { groupBy } from '../../utils/collections.js';
import { getDateRange, getLocalDate, type TimeRange } from '../../utils/time.js';
import { type Interval, type Slot, toNameKey } from './eligibility.js';

type DayLookup = (instant: Date) => Interval;

interface GameFields {
    starts_at: Date;
    ends_at: Date;
    league_event: string;
    venue_name: string;
}

interface CrewPosition {
    officiating_role_id: string;
    /** Only auto-assign compares it. */
    slot_index?: number;
}

export function toInterval({ start, end }: TimeRange): Interval {
    return { startMs: start.getTime(), endMs: end.getTime() };
}

/** Finds the calendar day of an instant. It keeps the days that it has found, since zone conversion is slow. */
export function createDayLookup(timezone: string): DayLookup {
    const knownDays: Interval[] = [];
    return (instant) => {
        const knownDay = knownDays.find((day) => day.startMs <= instant.getTime() && instant.getTime() < day.endMs);
        if (knownDay) return knownDay;
        const date = getLocalDate(instant, timezone);
        const day = toInterval(getDateRange(date, date, timezone));
        knownDays.push(day);
        return day;
    };
}

export function createSlot(game: GameFields, position: CrewPosition, declinedUserIds: string[], getDay: DayLookup): Slot {
    return {
        startMs: game.starts_at.getTime(),
        endMs: game.ends_at.getTime(),
        day: getDay(game.starts_at),
        venueKey: toNameKey(game.venue_name),
        leagueKey: toNameKey(game.league_event),
        roleId: position.officiating_role_id,
        slotIndex: position.slot_index ?? 0,
        declinedUserIds,
    };
}

/** Returns a lookup of the users who declined a game, including those whose slot has since been reassigned. */
export async function loadDeclinedUserIds(db: Database, orgId: string, gameIds: string[]): Promise<(gameId: string) => string[]> {
    const rows = await db
        .selectFrom('assignments')
        .select(['game_id', 'user_id'])
        .where('org_id', '=', orgId)
        .where('game_id', '=', anyOf(gameIds))
        .where((eb) => eb('status', '=', 'declined').or('status_before_removal', '=', 'declined'))
        .execute();
    const rowsByGameId = groupBy(rows, (row) => row.game_id);
    return (gameId) => rowsByGameId.get(gameId)?.flatMap((row) => row.user_id ?? []) ?? [];
}
