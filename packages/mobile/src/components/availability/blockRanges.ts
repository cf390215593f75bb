import type { BlockOccurrence } from '../../state/api/endpoints.generated';
import { addToDate, getLocalDate, toEpochMs, toInstant, toWallClock } from '../../utils/time';

export const MIDNIGHT = '00:00';

export interface InstantRange {
    starts_at: string;
    ends_at: string;
}

/** The part of an occurrence that lies on one date. */
export interface DayBlock {
    occurrence: BlockOccurrence;
    isAllDay: boolean;
}

/** From the start of `firstDate` to the end of `lastDate`. */
export function createDateRange(firstDate: string, lastDate: string, timezone: string): InstantRange {
    return {
        starts_at: toInstant({ date: firstDate, time: MIDNIGHT }, timezone),
        ends_at: toInstant({ date: addToDate(lastDate, 1, 'day'), time: MIDNIGHT }, timezone),
    };
}

/** The end of a range is exclusive, so one that ends at midnight belongs to the day before. */
export function getLastDate({ ends_at }: InstantRange, timezone: string): string {
    return getLocalDate(toEpochMs(ends_at) - 1, timezone);
}

export function groupBlocksByDate(occurrences: BlockOccurrence[], timezone: string): Map<string, DayBlock[]> {
    const blocksByDate = new Map<string, DayBlock[]>();
    for (const occurrence of occurrences) {
        const start = toWallClock(occurrence.starts_at, timezone);
        const endDate = getLocalDate(occurrence.ends_at, timezone);
        const lastDate = getLastDate(occurrence, timezone);
        for (let date = start.date; date <= lastDate; date = addToDate(date, 1, 'day')) {
            const isAllDay = (date > start.date || start.time === MIDNIGHT) && date < endDate;
            blocksByDate.set(date, [...(blocksByDate.get(date) ?? []), { occurrence, isAllDay }]);
        }
    }
    return blocksByDate;
}
