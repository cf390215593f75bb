import { strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { createLeague, type TestLeague } from '../support/factories.js';
import { buildSchedule, buildWorkbook, listStoredGames, previewSchedule, sendSchedule } from '../support/importFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

const MEGABYTE = 1024 * 1024;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function buildWorkbookWithSheet(editXml: (xml: string) => string) {
    const entries = unzipSync(
        await buildWorkbook([
            ['Date', 'Time'],
            ['2027-04-17', '14:00'],
        ])
    );
    const xml = editXml(Buffer.from(entries[SHEET_PATH]).toString());
    return Buffer.from(zipSync({ ...entries, [SHEET_PATH]: strToU8(xml) }, { level: 1 }));
}

function buildOversizedArchive() {
    return Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(101 * MEGABYTE) }, { level: 1 }));
}

/** Overwrites the unpacked size in the local and the central header of the archive's only entry. */
function declareUnpackedSize(archive: Buffer, byteCount: number) {
    archive.writeUInt32LE(byteCount, 22);
    archive.writeUInt32LE(byteCount, archive.lastIndexOf('PK\x01\x02') + 24);
    return archive;
}

async function expectRefusal(file: string | Buffer, status: number, cause: string) {
    const { body } = await sendSchedule(league, file).expect(status);
    expect(body.details.cause).toBe(cause);
    expect(await listStoredGames(server, league)).toEqual([]);
    return body;
}

describe('limits', () => {
    it('refuses a file over 10 MB', async () => {
        await expectRefusal(Buffer.alloc(10 * MEGABYTE + 1, ' '), 413, 'file_size');
    });

    it('reads a file of exactly 10 MB', async () => {
        const { counts } = await previewSchedule(league, buildSchedule({}).padEnd(10 * MEGABYTE, ' '));

        expect(counts.created).toBe(1);
    });

    it('refuses 30,001 rows', async () => {
        await expectRefusal(`Date,Time\n${'2027-04-17,14:00\n'.repeat(30_001)}`, 413, 'row_count');
    });

    it('lists all of 30,000 rows and describes the first 100 new games', async () => {
        const { rows } = await previewSchedule(league, `Date,Time\n${'2027-04-17,14:00\n'.repeat(30_000)}`);

        expect(rows).toHaveLength(30_000);
        expect(rows.filter((row: { game?: object }) => row.game)).toHaveLength(100);
    });

    it('refuses a workbook that unpacks to over 100 MB', async () => {
        await expectRefusal(buildOversizedArchive(), 413, 'unpacked_size');
    });

    it('refuses an oversized workbook whose headers declare a small size', async () => {
        await expectRefusal(declareUnpackedSize(buildOversizedArchive(), 1000), 413, 'unpacked_size');
    });

    it('refuses a sheet with a value in its farthest cell', async () => {
        const farRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

        await expectRefusal(await buildWorkbookWithSheet((xml) => xml.replace('</sheetData>', `${farRow}$&`)), 413, 'sheet_size');
    });

    it('reads a small sheet that declares a huge dimension', async () => {
        const file = await buildWorkbookWithSheet((xml) => xml.replace('<sheetData>', '<dimension ref="A1:XFD1048576"/>$&'));

        const { counts } = await previewSchedule(league, file);

        expect(counts.created).toBe(1);
    });
});

describe('unreadable files', () => {
    it('tells how to save a file that is not UTF-8', async () => {
        const body = await expectRefusal(Buffer.from(buildSchedule({ home: 'Atlético' }), 'latin1'), 422, 'not_utf8');

        expect(body.message).toContain('CSV UTF-8');
    });

    it.each([
        ['an empty file', '', 'no_rows'],
        ['a header with no rows', buildSchedule(), 'no_rows'],
        ['a table that is no schedule', 'Item,Price\nWhistle,4.50', 'columns_missing'],
        ['a table with dates and no times', 'Date,Amount\n2027-04-17,45.00', 'columns_missing'],
        ['a quotation mark that is never closed', buildSchedule({ home: '"Otters' }, {}), 'invalid_csv'],
        ['a zip file that is no workbook', Buffer.from(zipSync({ 'letter.txt': strToU8('Hello') })), 'not_xlsx'],
        ['a truncated workbook', 'PK\x03\x04 cut off', 'not_xlsx'],
    ])('refuses %s', async (_, file, cause) => {
        await expectRefusal(file, 422, cause);
    });
});

describe('requests', () => {
    it('returns 400 without a file', async () => {
        const { body } = await league.assigner.api
            .post('/game-imports')
            .field({ org_id: league.orgId, dry_run: 'true' })
            .expect(400);

        expect(body.details.fields).toEqual([{ field: 'file', message: 'Choose a file.' }]);
    });

    it('returns 400 for options that are not JSON', async () => {
        const { body } = await league.assigner.api
            .post('/game-imports')
            .field({ org_id: league.orgId, dry_run: 'true', options: '{' })
            .attach('file', Buffer.from(buildSchedule({})), 'games.csv')
            .expect(400);

        expect(body.details.fields[0].field).toBe('options');
    });

    it('returns 403 to an official', async () => {
        await sendSchedule({ ...league, assigner: league.official }, buildSchedule({})).expect(403);

        expect(await listStoredGames(server, league)).toEqual([]);
    });

    it('returns 404 for a crew role of another organization', async () => {
        const otherLeague = await createLeague(server);

        await sendSchedule(league, buildSchedule({}), { default_crew_role_ids: [otherLeague.referee.id] }).expect(404);

        expect(await listStoredGames(server, league)).toEqual([]);
    });
});
