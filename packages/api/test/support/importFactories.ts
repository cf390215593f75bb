import writeXlsxFile from 'write-excel-file/node';
import type { TestLeague } from './factories.js';
import type { TestServer } from './testServer.js';

export const SCHEDULE_HEADER = 'Game ID,Date,Time,Level,Home Team,Away Team,Site,Subsite,Status';

const DEFAULT_ROW = {
    number: '101',
    date: '4/17/2027',
    time: '9:00 AM',
    league: 'U14',
    home: 'Otters',
    away: 'Comets',
    venue: 'Riverside Park',
    field: 'Field 1',
    status: 'Normal',
};

/** A CSV schedule with one line per entry of `rows`, each overriding game 101 on 2027-04-17 at 9:00 AM. */
export function buildSchedule(...rows: Partial<typeof DEFAULT_ROW>[]) {
    const lines = rows.map((row) => Object.values({ ...DEFAULT_ROW, ...row }).join(','));
    return [SCHEDULE_HEADER, ...lines].join('\n');
}

export function buildWorkbook(...sheets: unknown[][][]) {
    return writeXlsxFile(sheets.map((data) => ({ data }))).toBuffer();
}

export function uploadFile(league: TestLeague, path: string, file: string | Buffer, { dryRun = false, options = {} } = {}) {
    return league.assigner.api
        .post(path)
        .field({ org_id: league.orgId, dry_run: String(dryRun), options: JSON.stringify(options) })
        .attach('file', Buffer.from(file), 'upload');
}

export function sendSchedule(league: TestLeague, file: string | Buffer, options = {}) {
    return uploadFile(league, '/game-imports', file, { options });
}

export async function importSchedule(league: TestLeague, file: string | Buffer, options = {}) {
    const response = await sendSchedule(league, file, options).expect(200);
    return response.body;
}

export async function previewSchedule(league: TestLeague, file: string | Buffer, options = {}) {
    const response = await uploadFile(league, '/game-imports', file, { dryRun: true, options }).expect(200);
    return response.body;
}

export function buildCounts(counts = {}) {
    return { created: 0, updated: 0, unchanged: 0, skipped: 0, invalid: 0, ...counts };
}

export function listStoredGames(server: TestServer, league: TestLeague) {
    return server.db.selectFrom('games').selectAll().where('org_id', '=', league.orgId).orderBy('starts_at').execute();
}

export function listCurrentSlots(server: TestServer, gameId: string) {
    return server.db
        .selectFrom('assignments')
        .selectAll()
        .where('game_id', '=', gameId)
        .where('is_current', '=', true)
        .orderBy('slot_index')
        .execute();
}

/** The POST /games values of the game that `buildSchedule({})` describes. */
export const DEFAULT_ROW_GAME = {
    game_number: '101',
    starts_at: '2027-04-17T16:00:00.000Z',
    league_event: 'U14',
    home_team: 'Otters',
    away_team: 'Comets',
    venue_name: 'Riverside Park',
    playing_field_name: 'Field 1',
};
