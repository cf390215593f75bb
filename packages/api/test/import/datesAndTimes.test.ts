import { beforeEach, describe, expect, it } from 'vitest';
import { createLeague, type TestLeague } from '../support/factories.js';
import { listStoredGames, previewSchedule, sendSchedule } from '../support/importFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function buildFile(header: string, ...lines: string[]) {
    return [header, ...lines].join('\n');
}

async function readStarts(file: string, options = {}) {
    const { rows } = await previewSchedule(league, file, options);
    return rows.map((row: { game?: { starts_at: string }; reason?: string }) => row.game?.starts_at ?? row.reason);
}

// 2027-04-17 at 15:30 in Los Angeles.
const EXPECTED_START = '2027-04-17T22:30:00.000Z';

describe('dates', () => {
    it.each([
        '2027-04-17',
        '2027/4/17',
        '20270417',
        '4/17/27',
        '17.04.2027',
        '17-Apr-27',
        'Sat 4/17/2027',
        'Saturday, April 17th, 2027',
        '17 April 2027',
        '46494',
        '4/17/2027 12:00:00 AM',
    ])('reads %s', async (date) => {
        expect(await readStarts(buildFile('Date;Time', `${date};15:30`))).toEqual([EXPECTED_START]);
    });

    it.each(['4/31/2027', '2/29/2027', '4/17/1927', 'TBD'])('reports %s as invalid', async (date) => {
        expect(await readStarts(buildFile('Date,Time', `${date},15:30`))).toEqual([`“${date}” is not a date`]);
    });

    it('applies the order that one row proves to the whole file', async () => {
        const starts = await readStarts(buildFile('Date,Time', '04/05/2027,15:30', '17/04/2027,15:30'));

        expect(starts).toEqual(['2027-05-04T22:30:00.000Z', EXPECTED_START]);
    });

    it('asks for the order when both fit', async () => {
        const { body } = await sendSchedule(league, buildFile('Date,Time', '04/05/2027,15:30')).expect(422);

        expect(body).toMatchObject({
            code: 'import_ambiguous',
            details: { questions: [{ option: 'date_order', row_number: 2, sample_value: '04/05/2027' }] },
        });
        expect(await listStoredGames(server, league)).toEqual([]);
    });

    it('uses the date_order option', async () => {
        expect(await readStarts(buildFile('Date,Time', '04/05/2027,15:30'), { date_order: 'dmy' })).toEqual([
            '2027-05-04T22:30:00.000Z',
        ]);
    });

    it('asks for a missing year', async () => {
        const { body } = await sendSchedule(league, buildFile('Date,Time', 'Apr 17,15:30')).expect(422);

        expect(body.details.questions).toEqual([{ option: 'year', row_number: 2, sample_value: 'Apr 17' }]);
    });

    it('moves to the next year when a season without years passes New Year', async () => {
        const starts = await readStarts(buildFile('Date,Time', 'Dec 18,15:00', 'Jan 8,15:00'), { year: 2027 });

        expect(starts).toEqual(['2027-12-18T23:00:00.000Z', '2028-01-08T23:00:00.000Z']);
    });
});

describe('times', () => {
    it.each([
        '15:30',
        '15:30:00',
        '15.30',
        '15h30',
        '1530',
        '3:30 PM',
        '3:30pm',
        '3:30p',
        '3:30 p.m.',
        '0.645833333',
        '6:30 PM EDT',
    ])('reads %s', async (time) => {
        expect(await readStarts(buildFile('Date,Time', `2027-04-17,${time}`))).toEqual([EXPECTED_START]);
    });

    it.each([
        '4/17/2027 3:30 PM',
        '2027-04-17T15:30:00',
        '2027-04-17T22:30:00.000Z',
        '2027-04-17T18:30-04:00',
        'Apr 17 2027 at 3:30pm',
    ])('reads the time in the date cell %s', async (date) => {
        expect(await readStarts(buildFile('Date,Venue', `${date},Elm Park`))).toEqual([EXPECTED_START]);
    });

    it.each([
        ['', 'Start time is missing'],
        ['TBD', 'Start time is “TBD”'],
        ['25:00', 'Start time is “25:00”'],
        ['3:30-5:00', 'Start time is “3:30-5:00”'],
    ])('reports the time "%s" as invalid', async (time, reason) => {
        const starts = await readStarts(buildFile('Date,Time', `2027-04-17,${time}`, '2027-04-17,15:30'));

        expect(starts).toEqual([reason, EXPECTED_START]);
    });

    it('reads bare times as 7:00 to 18:59 when no hour is above 12', async () => {
        const starts = await readStarts(buildFile('Date,Time', '2027-04-17,7:00', '2027-04-17,6:59'));

        expect(starts).toEqual(['2027-04-17T14:00:00.000Z', '2027-04-18T01:59:00.000Z']);
    });

    it('says in the preview that it assumed daytime', async () => {
        const { reading } = await previewSchedule(league, buildFile('Date,Time', '2027-04-17,3:30'));

        expect(reading.clock_format).toBe('daytime');
    });

    it('reads bare times as written when an hour is above 12', async () => {
        const [start] = await readStarts(buildFile('Date,Time', '2027-04-17,6:00', '2027-04-17,13:00'));

        expect(start).toBe('2027-04-17T13:00:00.000Z');
    });

    it('reads bare times as written when the assigner says so', async () => {
        const starts = await readStarts(buildFile('Date,Time', '2027-04-17,6:00'), { clock_format: 'as_written' });

        expect(starts).toEqual(['2027-04-17T13:00:00.000Z']);
    });
});

describe('time zones', () => {
    it('follows the end of daylight saving', async () => {
        const starts = await readStarts(buildFile('Date,Time', '10/26/2025,14:00', '11/02/2025,14:00'), {
            timezone: 'America/New_York',
        });

        expect(starts).toEqual(['2025-10-26T18:00:00.000Z', '2025-11-02T19:00:00.000Z']);
    });

    it('reports a time that daylight saving skips', async () => {
        const starts = await readStarts(buildFile('Date,Time', '2027-03-14,2:30 AM'));

        expect(starts).toEqual(['Clocks skip 2:30 AM that day, when daylight saving starts']);
    });

    it.each(['America/Chicago', 'CDT', 'Central Time (US & Canada)', 'UTC-05:00'])(
        'uses the zone column value %s',
        async (zone) => {
            expect(await readStarts(buildFile('Date,Time,Time Zone', `2027-04-17,17:30,${zone}`))).toEqual([EXPECTED_START]);
        }
    );

    it('reports an unknown zone', async () => {
        const [reason] = await readStarts(buildFile('Date,Time,Timezone', '2027-04-17,17:30,Mars'));

        expect(reason).toContain('“Mars” is not a time zone');
    });
});

describe('durations', () => {
    it.each([
        ['Duration', '14:00', '75', 75],
        ['Duration (HH:MM)', '14:00', '01:15', 75],
        ['Duration', '14:00', '1h 15m', 75],
        ['End Time', '14:00', '15:15', 75],
        ['End Time', '23:30', '00:45', 75],
        ['End Time', '6:00', '7:15', 75],
        ['To Date', '2:00 PM', '4/17/2027 3:15 PM', 75],
        ['End Time', '14:00', 'TBD', 90],
    ])('reads %s after a start at %s: %s gives %i minutes', async (header, start, value, expectedMinutes) => {
        const { rows } = await previewSchedule(league, buildFile(`Date,Time,${header}`, `2027-04-17,${start},${value}`));

        expect(rows[0].game.duration_min).toBe(expectedMinutes);
    });

    it('reports a duration under 15 minutes', async () => {
        const [reason] = await readStarts(buildFile('Date,Time,Duration', '2027-04-17,14:00,14'));

        expect(reason).toContain('lasts 14 minutes');
    });
});
