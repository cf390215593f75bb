import { router } from 'expo-router';
import { type EntryStatus, getEntryStatus, isOfficiating, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import type { ColorName } from '../../styles/theme';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

const DOT_COLORS_BY_STATUS: Record<EntryStatus, ColorName> = {
    accepted: 'acceptedMark',
    completed: 'acceptedMark',
    pending: 'pendingMark',
    declined: 'unfilledMark',
    canceled: 'unfilledMark',
};

export function getDotColor(entry: ScheduleEntry): ColorName {
    return DOT_COLORS_BY_STATUS[getEntryStatus(entry)];
}

/** "Referee · $45.00", without the rate if the user will not earn it. */
export function formatRoleAndRate(entry: ScheduleEntry): string {
    const { assignment, organization } = entry;
    const isPaid = isOfficiating(entry) && assignment.rate_cents > 0;
    return joinDetails(assignment.role_name, isPaid && formatMoney(assignment.rate_cents, organization.currency));
}

/** Opens the detail from one of Schedule's lists. `origin` makes an answer return to that list. */
export function openAssignment({ assignment }: ScheduleEntry): void {
    router.navigate({ pathname: '/assignment/[id]', params: { id: assignment.id, origin: 'schedule' } });
}
