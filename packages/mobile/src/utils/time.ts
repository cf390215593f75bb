import './intlPolyfill';
import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import { getCalendars } from 'expo-localization';

// All time zone conversion is in this module. Elsewhere, an instant is ISO 8601 text or epoch milliseconds, and
// wall-clock values are text: YYYY-MM-DD for a date and HH:mm for a time.
dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Instant = string | number;

export interface WallClock {
    date: string;
    time: string;
}

interface ZoneOffset {
    minutes: number;
    name: string;
}

// Reading an offset goes through Intl, which takes about a millisecond on a phone.
const offsetCache = new Map<string, ZoneOffset>();

function readZoneOffset(epochMs: number, timezone: string): ZoneOffset {
    const key = `${timezone} ${epochMs}`;
    let offset = offsetCache.get(key);
    if (!offset) {
        const zonedTime = dayjs(epochMs).tz(timezone);
        offset = { minutes: zonedTime.utcOffset(), name: zonedTime.offsetName() ?? timezone };
        offsetCache.set(key, offset);
    }
    return offset;
}

/** Instants of one week share two cached readings, unless the offset changes in that week. */
function getZoneOffset(epochMs: number, timezone: string): ZoneOffset {
    const weekMs = 7 * DAY_MS;
    const weekStartMs = Math.floor(epochMs / weekMs) * weekMs;
    const startOffset = readZoneOffset(weekStartMs, timezone);
    const endOffset = readZoneOffset(weekStartMs + weekMs, timezone);
    return startOffset.minutes === endOffset.minutes ? startOffset : readZoneOffset(epochMs, timezone);
}

export function toEpochMs(instant: Instant): number {
    return new Date(instant).getTime();
}

export function toWallClock(instant: Instant, timezone: string): WallClock {
    const epochMs = toEpochMs(instant);
    const isoText = new Date(epochMs + getZoneOffset(epochMs, timezone).minutes * MINUTE_MS).toISOString();
    return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function toInstant({ date, time }: WallClock, timezone: string): string {
    return dayjs.tz(`${date} ${time}`, timezone).toISOString();
}

export function getLocalDate(instant: Instant, timezone: string): string {
    return toWallClock(instant, timezone).date;
}

/** "PDT" */
export function getZoneName(instant: Instant, timezone: string): string {
    return getZoneOffset(toEpochMs(instant), timezone).name;
}

/** True if the phone's clock and a clock in `timezone` show the same time at `instant`. */
export function matchesDeviceOffset(instant: Instant, timezone: string): boolean {
    return getZoneOffset(toEpochMs(instant), timezone).minutes === -new Date(instant).getTimezoneOffset();
}

export function getDeviceTimezone(): string {
    return getCalendars()[0].timeZone ?? 'UTC';
}

export function addMinutes(instant: Instant, minuteCount: number): string {
    return new Date(toEpochMs(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** A wall-clock date as a dayjs value, for calendar arithmetic and formatting that no time zone affects. */
export function parseDate(date: string): dayjs.Dayjs {
    return dayjs.utc(date);
}

export function addToDate(date: string, amount: number, unit: 'day' | 'week' | 'month' | 'year'): string {
    return parseDate(date).add(amount, unit).format('YYYY-MM-DD');
}

/** 0 for Sunday to 6 for Saturday, as set on the phone. */
export function getFirstWeekday(): number {
    return (getCalendars()[0].firstWeekday ?? 1) - 1;
}

export function getStartOfWeek(date: string): string {
    const daysSinceStart = (parseDate(date).day() - getFirstWeekday() + 7) % 7;
    return addToDate(date, -daysSinceStart, 'day');
}
