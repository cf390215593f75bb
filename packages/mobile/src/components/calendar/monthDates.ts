import { addToDate, getFirstWeekday, parseDate } from '../../utils/time';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const WEEK_LENGTH = WEEKDAY_NAMES.length;

/** A month is identified by its first date. */
export function getMonth(date: string): string {
    return `${date.slice(0, 7)}-01`;
}

/** The indexes of WEEKDAY_NAMES, starting with the phone's first weekday. */
export function listWeekdays(): number[] {
    const firstWeekday = getFirstWeekday();
    return WEEKDAY_NAMES.map((_, index) => (firstWeekday + index) % WEEK_LENGTH);
}

/** The rows of a month grid, with null for the cells before and after the month. */
export function listMonthWeeks(month: string): (string | null)[][] {
    const firstDay = parseDate(month);
    const dayCount = firstDay.daysInMonth();
    const leadingCount = listWeekdays().indexOf(firstDay.day());
    const weekCount = Math.ceil((leadingCount + dayCount) / WEEK_LENGTH);
    return Array.from({ length: weekCount }, (_week, weekIndex) =>
        Array.from({ length: WEEK_LENGTH }, (_day, columnIndex) => {
            const dayIndex = weekIndex * WEEK_LENGTH + columnIndex - leadingCount;
            return dayIndex >= 0 && dayIndex < dayCount ? addToDate(month, dayIndex, 'day') : null;
        })
    );
}
