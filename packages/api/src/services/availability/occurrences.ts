import type { Selectable } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import type { AvailabilityBlocks } from '../../db/schema.generated.js';
import { DAY_MS, HOUR_MS, type TimeRange, toZonedTime } from '../../utils/time.js';

const WEEK_MS = 7 * DAY_MS;
// How far daylight saving can move an occurrence from a whole number of weeks after the first.
const MAX_OFFSET_CHANGE_MS = 2 * HOUR_MS;

export type StoredBlock = Selectable<AvailabilityBlocks>;

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
    return first.start < second.end && second.start < first.end;
}

/** The occurrences of a weekly block that lie in or near `range`. */
function listWeeklyOccurrences(block: StoredBlock, timezone: string, range: TimeRange): TimeRange[] {
    const firstIndex = Math.ceil((range.start.getTime() - MAX_OFFSET_CHANGE_MS - block.ends_at.getTime()) / WEEK_MS);
    const lastIndex = Math.floor((range.end.getTime() + MAX_OFFSET_CHANGE_MS - block.starts_at.getTime()) / WEEK_MS);

    const occurrences: TimeRange[] = [];
    for (let weeks = Math.max(0, firstIndex); weeks <= lastIndex; weeks++) {
        const start = toZonedTime(block.starts_at, timezone).plus({ weeks });
        if (block.weekly_last_date && start.toFormat('yyyy-MM-dd') > block.weekly_last_date) break;
        occurrences.push({ start: start.toJSDate(), end: toZonedTime(block.ends_at, timezone).plus({ weeks }).toJSDate() });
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
        .selectAll()
        .where('user_id', '=', anyOf(userIds))
        .where('starts_at', '<', range.end)
        .where((eb) => eb('expires_at', '>', range.start).or('expires_at', 'is', null))
        .execute();
}
