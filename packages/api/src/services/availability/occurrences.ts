import type { Selectable } from 'kysely';
import type { DateTime } from 'luxon';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import type { AvailabilityBlocks } from '../../db/schema.generated.js';
import { DAY_MS, HOUR_MS, type TimeRange, toZonedTime } from '../../utils/time.js';

const WEEK_MS = 7 * DAY_MS;
// How far daylight saving can move an occurrence from a whole number of weeks after the first.
const MAX_OFFSET_CHANGE_MS = 2 * HOUR_MS;
const MAX_CACHE_SIZE = 5000;

export type StoredBlock = Omit<Selectable<AvailabilityBlocks>, 'expires_at' | 'created_at'>;

const shiftedTimeCache = new Map<string, DateTime>();

/** Keeps the wall-clock time. Memoized, since zone conversion would otherwise dominate the picker's time. */
function addWeeks(instant: Date, weeks: number, timezone: string): DateTime {
    if (shiftedTimeCache.size >= MAX_CACHE_SIZE) shiftedTimeCache.clear();
    const key = `${instant.getTime()} ${weeks} ${timezone}`;
    const shiftedTime = shiftedTimeCache.get(key) ?? toZonedTime(instant, timezone).plus({ weeks });
    shiftedTimeCache.set(key, shiftedTime);
    return shiftedTime;
}

function hasOverlap(first: TimeRange, second: TimeRange): boolean {
    return first.start < second.end && second.start < first.end;
}

/** The occurrences of a weekly block that lie in or near `range`. */
function listWeeklyOccurrences(block: StoredBlock, timezone: string, range: TimeRange): TimeRange[] {
    const firstIndex = Math.ceil((range.start.getTime() - MAX_OFFSET_CHANGE_MS - block.ends_at.getTime()) / WEEK_MS);
    const lastIndex = Math.floor((range.end.getTime() + MAX_OFFSET_CHANGE_MS - block.starts_at.getTime()) / WEEK_MS);

    const occurrences: TimeRange[] = [];
    for (let weeks = Math.max(0, firstIndex); weeks <= lastIndex; weeks++) {
        const start = addWeeks(block.starts_at, weeks, timezone);
        if (block.weekly_last_date && start.toFormat('yyyy-MM-dd') > block.weekly_last_date) break;
        occurrences.push({ start: start.toJSDate(), end: addWeeks(block.ends_at, weeks, timezone).toJSDate() });
    }
    return occurrences;
}

/** The occurrences of `block` that overlap `range`, in time order. */
export function listOccurrences(block: StoredBlock, range: TimeRange): TimeRange[] {
    const occurrences = block.weekly_timezone
        ? listWeeklyOccurrences(block, block.weekly_timezone, range)
        : [{ start: block.starts_at, end: block.ends_at }];
    return occurrences.filter((occurrence) => hasOverlap(occurrence, range));
}

/** The blocks of `userIds` that may have an occurrence in `range`. */
export async function loadBlocks(db: Database, userIds: string[], range: TimeRange): Promise<StoredBlock[]> {
    return db
        .selectFrom('availability_blocks')
        .select(['id', 'user_id', 'starts_at', 'ends_at', 'weekly_timezone', 'weekly_last_date'])
        .where('user_id', '=', anyOf(userIds))
        .where('starts_at', '<', range.end)
        .where((eb) => eb('expires_at', '>', range.start).or('expires_at', 'is', null))
        .execute();
}
