import type { RosterImportColumns, RosterImportResult, RosterImportRow } from '../../state/api/endpoints.generated';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { formatRowNumber } from '../imports/importText';

export const ROSTER_IMPORT_TITLE = 'Invite many officials';

export const ROSTER_FIELD_LABELS: Record<keyof RosterImportColumns, string> = {
    email: 'E-mail address',
    name: 'Full name',
    first_name: 'First name',
    last_name: 'Last name',
};

/** Pasted text has no `reading`, and its row numbers count addresses, not lines, so they are omitted. */
export function formatRosterRow(row: RosterImportRow, { reading }: RosterImportResult): string {
    const person = row.name ?? row.email;
    return reading || !person ? joinDetails(formatRowNumber(row), person) : person;
}

export function formatLimitWarning({ remaining_invite_count, excess_invite_count }: RosterImportResult): string {
    if (remaining_invite_count === 0) return 'You have used today’s invites. Try again tomorrow.';
    const remainingText = formatCount(remaining_invite_count, 'more invite');
    return `You can send ${remainingText} today, and this list has ${formatNumber(excess_invite_count)} too many. Bring it in again tomorrow for the rest.`;
}
