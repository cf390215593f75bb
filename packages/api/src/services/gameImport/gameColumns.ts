import type { GameField } from '../../schemas/gameImport.schema.js';
import type { ImportHeader } from '../../schemas/importError.schema.js';
import { type Columns, createHeaderCounter, type HeaderNames, mapColumns } from '../tables/columns.js';

export type GameColumns = Columns<GameField>;

const HEADER_NAMES: HeaderNames<GameField> = [
    ['game_number', ['Assignr Database ID', 'ID', 'Game ID', 'Custom Game ID', 'Match Number', 'Game Number']],
    ['date', ['Date', 'Start Date', 'Match Date', 'Game Date', 'From Date', 'Date/Time']],
    ['start_time', ['Start Time', 'Time', 'Game Time', 'From Time', 'Start']],
    ['end_time', ['End Time', 'To Date', 'End']],
    ['duration', ['Duration', 'Duration (minutes)', 'Duration (HH:MM)']],
    ['venue_name', ['Venue', 'Site', 'Site Name', 'Location', 'Location Name', 'Field']],
    ['playing_field_name', ['Sub-Venue', 'Subsite', 'Sub Site Name', 'Sub Location', 'Pitch', 'Field', 'Playing Surface']],
    ['venue_address', ['Address', 'Location Address']],
    ['league_event', ['Age Group', 'Age', 'Level', 'Level Name', 'Grade', 'Division', 'Sub Program', 'League', 'Event']],
    ['home_team', ['Home', 'Home Team', 'Home Teams']],
    ['away_team', ['Away', 'Away Team', 'Away Teams', 'Visitor']],
    ['status', ['Status', 'Game Status']],
    ['event_type', ['Event Type']],
    ['timezone', ['Timezone']],
    ['notes', ['Notes']],
];

export const countGameHeaders = createHeaderCounter(HEADER_NAMES);

export function mapGameColumns(headers: ImportHeader[], overrides?: GameColumns): GameColumns {
    return mapColumns(headers, HEADER_NAMES, overrides);
}

/** True even if the column under the header is empty. */
export function hasHeaderOf(field: GameField, headerCells: string[]): boolean {
    return createHeaderCounter(HEADER_NAMES.filter(([name]) => name === field))(headerCells) > 0;
}
