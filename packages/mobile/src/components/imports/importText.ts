import timezones from '@vvo/tzdb/raw-time-zones.json';
import type {
    DateOrder,
    GameImportChange,
    GameImportColumns,
    GameImportReading,
    GameImportRow,
    ImportCounts,
} from '../../state/api/endpoints.generated';
import { formatTeams } from '../../utils/gameText';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { formatDateTime, formatTime } from '../../utils/timeFormat';
import type { Option } from '../common';

export const GAME_IMPORT_TITLE = 'Import games';

export const GAME_FIELD_LABELS: Record<keyof GameImportColumns, string> = {
    date: 'Date',
    start_time: 'Start time',
    league_event: 'League or event',
    venue_name: 'Venue',
    playing_field_name: 'Field',
    venue_address: 'Address',
    home_team: 'Home team',
    away_team: 'Away team',
    game_number: 'Game number',
    end_time: 'End time',
    duration: 'Duration',
    status: 'Status',
    event_type: 'Event type',
    timezone: 'Time zone',
    notes: 'Notes',
};

export const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
    { value: 'mdy', label: 'Month first', description: '3/4 is March 4' },
    { value: 'dmy', label: 'Day first', description: '3/4 is April 3' },
];

export interface ChangeText {
    /** Null if the values need no label. */
    label: string | null;
    oldText: string | null;
    newText: string;
}

export function formatRowNumber(row: { row_number: number }): string {
    return `Row ${row.row_number}`;
}

/** "times read as Pacific Time" */
export function describeTimezone({ timezone, file_timezones }: GameImportReading): string {
    if (file_timezones.length > 0) return 'time zones from the file';
    return `times read as ${timezones.find(({ group }) => group.includes(timezone))?.alternativeName ?? timezone}`;
}

/** "#1042 U14 Girls Premier" */
export function formatGameTitle(row: GameImportRow): string {
    if (!row.game) return formatRowNumber(row);
    const { game_number, league_event } = row.game;
    return game_number ? `#${game_number} ${league_event}` : league_event;
}

export function formatGameDetails({ game }: GameImportRow, timezone: string): string {
    return game ? joinDetails(formatDateTime(game.starts_at, timezone), formatTeams(game)) : '';
}

export function describeChange({ field, old_value, new_value }: GameImportChange, timezone: string): ChangeText {
    if (field === 'status')
        return { label: null, oldText: null, newText: new_value === 'canceled' ? 'Will be canceled' : 'Will be rescheduled' };
    if (field === 'duration_min') return { label: null, oldText: `${old_value} min`, newText: `${new_value} min` };
    if (field !== 'starts_at') return { label: GAME_FIELD_LABELS[field], oldText: old_value, newText: new_value ?? 'removed' };

    const [oldStart, newStart] = [String(old_value), String(new_value)];
    const isSameDay = getLocalDate(oldStart, timezone) === getLocalDate(newStart, timezone);
    const formatStart = isSameDay ? formatTime : formatDateTime;
    return { label: null, oldText: formatStart(oldStart, timezone), newText: formatStart(newStart, timezone) };
}

/** "Import 218 games, skip 2" */
export function formatConfirmLabel(verb: string, noun: string, counts: ImportCounts): string {
    const action = `${verb} ${formatCount(counts.created + counts.updated, noun)}`;
    const omittedCount = counts.invalid + counts.skipped;
    return omittedCount === 0 ? action : `${action}, skip ${formatNumber(omittedCount)}`;
}

/** "212 new · 6 changed · 2 skipped" */
export function formatCountSummary({ created, updated, unchanged, skipped, invalid }: ImportCounts): string {
    const countsByLabel = { new: created, changed: updated, unchanged, skipped: skipped + invalid };
    return joinDetails(...Object.entries(countsByLabel).map(([label, count]) => count > 0 && `${formatNumber(count)} ${label}`));
}
