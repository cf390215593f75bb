import type { AppContext } from '../../context.js';
import type { AssignmentStatus, GameStatus } from '../../db/schema.generated.js';
import type { GameExportQuery } from '../../schemas/gameImport.schema.js';
import { createCsv, type CsvCell } from '../../utils/csv.js';
import { mapInChunks } from '../../utils/eventLoop.js';
import { addDays, getStartOfDay, memoizeByInstant, toZonedTime } from '../../utils/time.js';
import type { Member } from '../access.service.js';
import { loadOfficials } from '../games/officials.js';
import { loadGamesWhere, type SlotRow, type StoredGame } from '../games/storedGame.js';

export const GAME_HEADER = [
    'Game Number',
    'Date',
    'Start Time',
    'Timezone',
    'Duration (minutes)',
    'League',
    'Home Team',
    'Away Team',
    'Venue',
    'Sub-Venue',
    'Address',
    'Status',
    'Notes',
];

const LABEL_BY_STATUS: Record<GameStatus | AssignmentStatus, string> = {
    scheduled: 'Scheduled',
    completed: 'Completed',
    canceled: 'Canceled',
    unfilled: 'Unfilled',
    pending: 'Pending',
    accepted: 'Accepted',
    declined: 'Declined',
    removed: 'Removed',
};

/** The date, time and zone cells. In the hour that repeats when daylight saving ends, the offset replaces the zone's name. */
function formatStart(startsAt: Date, timezone: string): string[] {
    const start = toZonedTime(startsAt, timezone);
    const isRepeatedHour = start.getPossibleOffsets().length > 1;
    return [start.toFormat('yyyy-MM-dd'), start.toFormat('h:mm a'), isRepeatedHour ? `UTC${start.toFormat('ZZ')}` : timezone];
}

function formatGame(game: StoredGame, startCells: string[]): CsvCell[] {
    const { league_event, home_team, away_team, venue_name, playing_field_name, venue_address } = game;
    const details = [league_event, home_team, away_team, venue_name, playing_field_name, venue_address];
    return [game.game_number, ...startCells, game.duration_min, ...details, LABEL_BY_STATUS[game.status], game.notes];
}

function createCrewHeader(games: StoredGame[]): string[] {
    const slotCount = games.reduce((count, game) => Math.max(count, game.assignments.length), 0);
    const slotNames = Array.from({ length: slotCount }, (_, index) => `Slot ${index + 1}`);
    return slotNames.flatMap((name) => [`${name} Role`, `${name} Official`, `${name} Answer`]);
}

async function createSlotFormatter({ db }: AppContext, orgId: string, games: StoredGame[]): Promise<(row: SlotRow) => CsvCell[]> {
    const roles = await db.selectFrom('officiating_roles').select(['id', 'name']).where('org_id', '=', orgId).execute();
    const roleNameById = new Map(roles.map((role) => [role.id, role.name]));
    const userIds = games.flatMap((game) => game.assignments.flatMap((row) => row.user_id ?? []));
    const officials = await loadOfficials(db, orgId, userIds);
    return (row) => [
        roleNameById.get(row.officiating_role_id) ?? null,
        officials.get(row.user_id ?? '')?.name ?? null,
        LABEL_BY_STATUS[row.status],
    ];
}

function loadExportedGames({ db }: AppContext, { organization }: Member, query: GameExportQuery): Promise<StoredGame[]> {
    const { id, timezone } = organization;
    return loadGamesWhere(db, id, (eb) => {
        const conditions = [];
        if (query.start_date) conditions.push(eb('starts_at', '>=', getStartOfDay(query.start_date, timezone)));
        if (query.end_date) conditions.push(eb('starts_at', '<', getStartOfDay(addDays(query.end_date, 1), timezone)));
        return eb.and(conditions);
    });
}

/** Returns the games and their crews as CSV that imports back as unchanged. */
export async function exportGames(context: AppContext, caller: Member, query: GameExportQuery): Promise<string> {
    const games = await loadExportedGames(context, caller, query);
    const formatSlot = await createSlotFormatter(context, caller.organization.id, games);
    const getStartCells = memoizeByInstant((startsAt) => formatStart(startsAt, caller.organization.timezone));
    const header = [...GAME_HEADER, ...createCrewHeader(games)];
    const rows = await mapInChunks(games, (game) => {
        const cells = [...formatGame(game, getStartCells(game.starts_at)), ...game.assignments.flatMap(formatSlot)];
        return header.map((_, index) => cells[index] ?? null);
    });
    return createCsv(header, rows);
}
