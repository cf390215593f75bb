import { getCalendars } from 'expo-localization';
import {
    addMinutes,
    getDeviceTimezone,
    getLocalDate,
    getZoneName,
    type Instant,
    matchesDeviceOffset,
    parseDate,
    toWallClock,
} from './time';

export function uses24HourClock(): boolean {
    return getCalendars()[0].uses24hourClock === true;
}

function isCurrentYear(date: string): boolean {
    return Number(date.slice(0, 4)) === new Date().getFullYear();
}

function formatWithYearIfNeeded(date: string, pattern: string): string {
    return parseDate(date).format(isCurrentYear(date) ? pattern : `${pattern}, YYYY`);
}

/** "Sat, Apr 17" */
export function formatDate(date: string): string {
    return formatWithYearIfNeeded(date, 'ddd, MMM D');
}

/** "Apr 17" */
export function formatShortDate(date: string): string {
    return formatWithYearIfNeeded(date, 'MMM D');
}

/** "Saturday, April 17" */
export function formatLongDate(date: string): string {
    return formatWithYearIfNeeded(date, 'dddd, MMMM D');
}

/** "Mar 16 – 31", "Mar 16 – Apr 2, 2026" or "Dec 20, 2026 – Jan 3, 2027" */
export function formatDateRange(startDate: string, endDate: string, { withYear = false } = {}): string {
    const [start, end] = [parseDate(startDate), parseDate(endDate)];
    if (!start.isSame(end, 'year')) return `${start.format('MMM D, YYYY')} – ${end.format('MMM D, YYYY')}`;
    const yearSuffix = withYear || !isCurrentYear(endDate) ? end.format(', YYYY') : '';
    if (startDate === endDate) return `${start.format('MMM D')}${yearSuffix}`;
    return `${start.format('MMM D')} – ${end.format(start.isSame(end, 'month') ? 'D' : 'MMM D')}${yearSuffix}`;
}

/** "1:30 PM" or "13:30" for the wall-clock time "13:30", as the phone is set. */
export function formatClockTime(time: string): string {
    return uses24HourClock() ? time : parseDate(`2000-01-01T${time}`).format('h:mm A');
}

/** "90 min" */
export function formatDuration(durationMin: number): string {
    return `${durationMin} min`;
}

function getZoneSuffix(instant: Instant, timezone: string): string {
    return matchesDeviceOffset(instant, timezone) ? '' : ` ${getZoneName(instant, timezone)}`;
}

/** "11:00 AM", or "11:00 AM PDT" on a phone in another zone. */
export function formatTime(instant: Instant, timezone: string): string {
    return formatClockTime(toWallClock(instant, timezone).time) + getZoneSuffix(instant, timezone);
}

/** "11:00 AM – 12:30 PM" */
export function formatTimeRange(startsAt: Instant, durationMin: number, timezone: string): string {
    return `${formatClockTime(toWallClock(startsAt, timezone).time)} – ${formatTime(addMinutes(startsAt, durationMin), timezone)}`;
}

/** "Sat, Apr 17, 11:00 AM" */
export function formatDateTime(instant: Instant, timezone: string): string {
    return `${formatDate(getLocalDate(instant, timezone))}, ${formatTime(instant, timezone)}`;
}

/** "8:42 AM" on the phone's clock, with the date unless it is today. */
export function formatDeviceTime(instant: Instant): string {
    const timezone = getDeviceTimezone();
    const { date, time } = toWallClock(instant, timezone);
    const isToday = date === getLocalDate(Date.now(), timezone);
    return isToday ? formatClockTime(time) : `${formatClockTime(time)}, ${formatShortDate(date)}`;
}
