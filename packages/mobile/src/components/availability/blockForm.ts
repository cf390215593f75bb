import type { CreateAvailabilityBlockRequest } from '../../state/api/endpoints.generated';
import { addToDate, parseDate, toInstant } from '../../utils/time';
import { createDateRange, type InstantRange, MIDNIGHT } from './blockRanges';

export type BlockKind = 'hours' | 'days' | 'weekly';

export interface BlockValues {
    kind: BlockKind;
    firstDate: string;
    lastDate: string;
    startTime: string;
    endTime: string;
    /** For a weekly time: 0 for Sunday to 6 for Saturday. */
    weekdays: number[];
    isAllDay: boolean;
    hasLastDate: boolean;
}

export function createInitialValues(date: string): BlockValues {
    return {
        kind: 'hours',
        firstDate: date,
        lastDate: addToDate(date, 6, 'day'),
        startTime: '09:00',
        endTime: '17:00',
        weekdays: [],
        isAllDay: false,
        hasLastDate: false,
    };
}

/** The first date, from `firstDate` on, of each chosen weekday that occurs before the repetition ends. */
function listWeeklyStartDates({ firstDate, lastDate, hasLastDate, weekdays }: BlockValues): string[] {
    const firstWeekday = parseDate(firstDate).day();
    const dates = weekdays.map((weekday) => addToDate(firstDate, (weekday - firstWeekday + 7) % 7, 'day'));
    return dates.filter((date) => !hasLastDate || date <= lastDate);
}

export function validateEndTime(endTime: string, { startTime }: BlockValues): true | string {
    return endTime > startTime || endTime === MIDNIGHT || 'The end must be after the start.';
}

export function validateFirstDate(firstDate: string, today: string): true | string {
    return firstDate >= today || 'Choose today or a later day.';
}

export function validateLastDate(lastDate: string, values: BlockValues): true | string {
    if (lastDate < values.firstDate) return 'The last day can’t be before the first.';
    const hasNoDate = values.kind === 'weekly' && values.weekdays.length > 0 && listWeeklyStartDates(values).length === 0;
    return !hasNoDate || 'None of the days you chose comes before this.';
}

function createHoursRange(date: string, { startTime, endTime }: BlockValues, timezone: string): InstantRange {
    const endDate = endTime === MIDNIGHT ? addToDate(date, 1, 'day') : date;
    return {
        starts_at: toInstant({ date, time: startTime }, timezone),
        ends_at: toInstant({ date: endDate, time: endTime }, timezone),
    };
}

/** One block, or for a weekly time one per weekday. */
export function createBlockRequests(values: BlockValues, timezone: string): CreateAvailabilityBlockRequest[] {
    if (values.kind === 'days') return [createDateRange(values.firstDate, values.lastDate, timezone)];
    if (values.kind === 'hours') return [createHoursRange(values.firstDate, values, timezone)];
    const weekly = { timezone, last_date: values.hasLastDate ? values.lastDate : null };
    return listWeeklyStartDates(values).map((date) => ({
        ...(values.isAllDay ? createDateRange(date, date, timezone) : createHoursRange(date, values, timezone)),
        weekly,
    }));
}
