import { beforeEach, describe, expect, it } from 'vitest';
import { createLeague, type TestLeague } from '../support/factories.js';
import {
    buildCounts,
    buildSchedule,
    buildWorkbook,
    importSchedule,
    listStoredGames,
    previewSchedule,
    SCHEDULE_HEADER,
    sendSchedule,
} from '../support/importFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

const SCHEDULE = buildSchedule({ home: 'Atlético' }, { number: '102', time: '1:30 PM' });

describe('CSV files', () => {
    it.each([
        ['semicolons', SCHEDULE.replaceAll(',', ';')],
        ['tabs', SCHEDULE.replaceAll(',', '\t')],
        ['Windows line ends', SCHEDULE.replaceAll('\n', '\r\n')],
        ['a byte order mark', `\uFEFF${SCHEDULE}`],
        ['title rows', `Spring schedule\nDate:,4/1/2027\n\n${SCHEDULE}`],
        ['empty rows', SCHEDULE.replaceAll('\n', '\n\n,,,\n')],
        ['rows longer than the header', SCHEDULE.replaceAll('Normal', 'Normal,Dana Ortiz,Marcus Bell')],
        ['a space after each comma', SCHEDULE.replaceAll(',', ', ')],
        ['decomposed accents', SCHEDULE.normalize('NFD')],
        ['a NUL after a value', SCHEDULE.replaceAll('Park', 'Park\0')],
        [
            'headers in capitals with underscores',
            SCHEDULE.replace(SCHEDULE_HEADER, SCHEDULE_HEADER.toUpperCase().replaceAll(' ', '_')),
        ],
    ])('reads the same games with %s', async (_, file) => {
        await importSchedule(league, file);

        expect(await listStoredGames(server, league)).toMatchObject([
            { game_number: '101', starts_at: new Date('2027-04-17T16:00Z'), home_team: 'Atlético', venue_name: 'Riverside Park' },
            { game_number: '102', starts_at: new Date('2027-04-17T20:30Z'), playing_field_name: 'Field 1' },
        ]);
    });

    it('keeps the columns of a tab-separated row that has empty cells', async () => {
        const { rows } = await previewSchedule(league, buildSchedule({ number: '', venue: '' }).replaceAll(',', '\t'));

        expect(rows[0].game).toMatchObject({ game_number: null, venue_name: '', playing_field_name: 'Field 1' });
    });

    it('keeps the commas in the values of a semicolon file', async () => {
        const { rows } = await previewSchedule(league, 'Date;Time;Venue\nSaturday, April 17, 2027;14:00;Park, North, Gate 2');

        expect(rows[0].game.venue_name).toBe('Park, North, Gate 2');
    });

    it('reads a row that follows 1,000,000 rows of only separators', async () => {
        const { rows } = await previewSchedule(league, `Date,Time,Venue\r\n${',\r\n'.repeat(1_000_000)}2027-04-17,14:00,Park`);

        expect(rows).toMatchObject([{ row_number: 1_000_002, outcome: 'created' }]);
    });

    it('keeps a line of only separators inside a quoted value', async () => {
        await importSchedule(league, 'Date,Time,Notes\n2027-04-17,14:00,"first\n,,\nlast"');

        expect(await listStoredGames(server, league)).toMatchObject([{ notes: 'first\n,,\nlast' }]);
    });

    it('numbers rows as a spreadsheet does', async () => {
        const { rows } = await previewSchedule(
            league,
            'Title\n\nDate,Time,Notes\n2027-04-17,14:00,"two\nlines"\n\n2027-04-17,TBD,'
        );

        expect(rows).toMatchObject([{ row_number: 4 }, { row_number: 6 }]);
    });
});

describe('XLSX files', () => {
    const SHEET = [
        ['ID', 'Match Number', 'Date', 'Start Time', 'End Time', 'Venue', 'Pitch', 'Status', 'Age', 'Division'],
        [9001, 7, '04/17/2027', '15:30', '16:45', 'Léon Park', 'North', 'Rescheduled', 'U08', 'FLIGHT 1'],
    ];

    it('reads the first sheet of a GotSport master schedule', async () => {
        const { rows } = await previewSchedule(league, await buildWorkbook(SHEET, [SHEET[0], SHEET[1], SHEET[1]]));

        expect(rows).toMatchObject([
            { game: { game_number: '9001', duration_min: 75, venue_name: 'Léon Park', league_event: 'U08' } },
        ]);
    });

    it('skips a sheet of notes before the schedule', async () => {
        const { counts } = await previewSchedule(league, await buildWorkbook([['Read me first']], SHEET));

        expect(counts).toEqual(buildCounts({ created: 1 }));
    });

    it('rounds real date and time cells to the minute', async () => {
        const date = { value: new Date('2027-04-05T00:00Z'), format: 'mm/dd/yyyy' };
        const time = { value: new Date('1899-12-30T10:09:59.999Z'), format: 'h:mm' };

        const { rows } = await previewSchedule(
            league,
            await buildWorkbook([
                ['Date', 'Time'],
                [date, time],
            ])
        );

        expect(rows[0].game.starts_at).toBe('2027-04-05T17:10:00.000Z');
    });
});

describe('columns', () => {
    const SPANISH_SCHEDULE = 'Liga de primavera\nFecha;Hora;Campo\n17/04/2027;14:00;El Prado';

    it('takes the first listed header that has values', async () => {
        const { rows } = await previewSchedule(league, 'Date,Time,League,Level,Age Group\n2027-04-17,14:00,Spring,U12,');

        expect(rows[0].game.league_event).toBe('U12');
    });

    it('reads Field as the venue when it is alone', async () => {
        const { rows } = await previewSchedule(league, 'Date,Time,Field\n2027-04-17,14:00,Elm Park');

        expect(rows[0].game).toMatchObject({ venue_name: 'Elm Park', playing_field_name: null });
    });

    it('reads Field as the playing field beside a venue', async () => {
        const { rows } = await previewSchedule(league, 'Date,Time,Field,Venue\n2027-04-17,14:00,North,Elm Park');

        expect(rows[0].game).toMatchObject({ venue_name: 'Elm Park', playing_field_name: 'North' });
    });

    it('returns unknown headers with a sample value for mapping', async () => {
        const { body } = await sendSchedule(league, SPANISH_SCHEDULE).expect(422);

        expect(body.details).toMatchObject({
            cause: 'columns_missing',
            missing_fields: ['date', 'start_time'],
            header_row_number: 2,
        });
        expect(body.details.headers[0]).toEqual({ column_index: 0, name: 'Fecha', sample_value: '17/04/2027' });
    });

    it('reads unknown headers through the mapping option', async () => {
        const { rows } = await previewSchedule(league, SPANISH_SCHEDULE, { columns: { date: 0, start_time: 1, venue_name: 2 } });

        expect(rows[0].game).toMatchObject({ starts_at: '2027-04-17T21:00:00.000Z', venue_name: 'El Prado' });
    });

    it('ignores a column that the mapping sets to null', async () => {
        const { rows } = await previewSchedule(league, SCHEDULE, { columns: { game_number: null } });

        expect(rows[0].game.game_number).toBeNull();
    });

    it('takes the header from the row that the assigner names', async () => {
        const file = `Liga;Primavera;2027\n${SPANISH_SCHEDULE}`;

        const { counts } = await previewSchedule(league, file, { header_row_number: 3, columns: { date: 0, start_time: 1 } });

        expect(counts).toEqual(buildCounts({ created: 1 }));
    });
});
