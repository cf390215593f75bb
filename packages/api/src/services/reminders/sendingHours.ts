import { toZonedTime } from '../../utils/time.js';

/** Local hours, from `start` up to but not including `end`. */
export interface HourRange {
    start: number;
    end: number;
}

export const SENDING_HOURS: HourRange = { start: 7, end: 21 };

export function isWithinHours(hour: number, { start, end }: HourRange): boolean {
    return hour >= start && hour < end;
}

/** The start of the next sending hours, or null during them. */
export function getQuietHoursEnd(now: Date, timezone: string): Date | null {
    const localTime = toZonedTime(now, timezone);
    if (isWithinHours(localTime.hour, SENDING_HOURS)) return null;
    const morning = localTime.hour < SENDING_HOURS.start ? localTime : localTime.plus({ days: 1 });
    return morning.set({ hour: SENDING_HOURS.start }).startOf('hour').toJSDate();
}
