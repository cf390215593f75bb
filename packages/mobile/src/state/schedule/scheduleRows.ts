import { createSectionRows, type SectionRow } from '../../utils/listRows';
import { addToDate, getStartOfWeek } from '../../utils/time';
import { formatDateRange } from '../../utils/timeFormat';
import type { ScheduleEntry } from './scheduleEntries';

interface Week {
    label: string;
    firstDate: string;
    lastDate: string;
}

function describeWeek(date: string, today: string): Week {
    const firstDate = getStartOfWeek(date);
    const lastDate = addToDate(firstDate, 6, 'day');
    if (firstDate <= today) return { firstDate, lastDate, label: 'This week' };
    const isNextWeek = firstDate <= addToDate(today, 1, 'week');
    return { firstDate, lastDate, label: isNextWeek ? 'Next week' : formatDateRange(firstDate, lastDate) };
}

/** The List tab: past games that can still be answered, then the games that have not ended, by week. */
export function createScheduleRows(entries: ScheduleEntry[], now: number, today: string): SectionRow<ScheduleEntry>[] {
    const pastEntries = entries.filter(({ assignment, endMs }) => endMs <= now && assignment.can_answer);
    const upcomingEntries = entries.filter(({ endMs }) => endMs > now);

    // Date arithmetic is slow without a JIT, so consecutive entries of one week share its result.
    let week: Week | undefined;
    function getLabel({ date, endMs }: ScheduleEntry): string {
        if (endMs <= now) return 'Past games to answer';
        if (!week || date < week.firstDate || date > week.lastDate) week = describeWeek(date, today);
        return week.label;
    }

    return createSectionRows([...pastEntries, ...upcomingEntries], getLabel, ({ assignment }) => assignment.id);
}
