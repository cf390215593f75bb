import { DateTime } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open interval: `start` is inside it and `end` is not. */
export interface TimeRange {
    start: Date;
    end: Date;
}

export function addMilliseconds(instant: Date, milliseconds: number): Date {
    return new Date(instant.getTime() + milliseconds);
}

export function toZonedTime(instant: Date, timezone: string): DateTime {
    return DateTime.fromMillis(instant.getTime(), { zone: timezone, locale: 'en-US' });
}

/** Returns the YYYY-MM-DD date of `instant` in `timezone`. */
export function getLocalDate(instant: Date, timezone: string): string {
    return toZonedTime(instant, timezone).toFormat('yyyy-MM-dd');
}

export function addDays(date: string, dayCount: number): string {
    return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

export function getStartOfDay(date: string, timezone: string): Date {
    return DateTime.fromISO(date, { zone: timezone }).toJSDate();
}

/** Converts the inclusive dates `startDate` to `endDate` in `timezone` to instants. */
export function getDateRange(startDate: string, endDate: string, timezone: string): TimeRange {
    return { start: getStartOfDay(startDate, timezone), end: getStartOfDay(addDays(endDate, 1), timezone) };
}

/** Caches `convert` by instant. A time zone conversion is slow, and the games of a bulk action share few start times. */
export function memoizeByInstant<Result>(convert: (instant: Date) => Result): (instant: Date) => Result {
    const resultByTimestamp = new Map<number, Result>();
    return (instant) => {
        const result = resultByTimestamp.get(instant.getTime()) ?? convert(instant);
        resultByTimestamp.set(instant.getTime(), result);
        return result;
    };
}

export const systemClock = { now: (): Date => new Date() };
