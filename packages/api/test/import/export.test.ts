import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, type TestLeague } from '../support/factories.js';
import { buildCounts, importSchedule } from '../support/importFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

async function exportGames(query = {}) {
    const response = await league.assigner.api
        .get('/games/export')
        .query({ org_id: league.orgId, ...query })
        .expect(200);
    return response.text;
}

async function exportRecords(query = {}) {
    return parse(await exportGames(query), { bom: true, columns: true });
}

describe('GET /games/export', () => {
    it('lists each slot’s role, official and answer', async () => {
        await createAcceptedGame(server, league);

        expect(await exportRecords()).toMatchObject([
            { 'Slot 1 Role': 'Referee', 'Slot 1 Official': 'Dana Ortiz', 'Slot 1 Answer': 'Accepted' },
        ]);
    });

    it('escapes text that a spreadsheet would run', async () => {
        await createGame(server, league, { venue_name: '=SUM(A1)' });

        expect(await exportRecords()).toMatchObject([{ Venue: "'=SUM(A1)" }]);
    });

    it('limits the games to inclusive dates in the organization’s zone', async () => {
        await createGame(server, league, { starts_at: '2027-04-18T06:59:00Z', slots: [] });
        await createGame(server, league, { starts_at: '2027-04-18T07:00:00Z', slots: [] });

        const records = await exportRecords({ start_date: '2027-04-17', end_date: '2027-04-17' });

        expect(records).toMatchObject([{ Date: '2027-04-17', 'Start Time': '11:59 PM' }]);
    });

    it('returns 403 to an official', async () => {
        const { body } = await league.official.api.get('/games/export').query({ org_id: league.orgId }).expect(403);

        expect(body.code).toBe('role_required');
    });
});

describe('importing an export', () => {
    it.each([
        [
            'formula-like text',
            [{ venue_name: '=Park', home_team: '+44 Club', away_team: "'@Away", notes: '- bring flags\r\n- "gate" 2' }],
        ],
        ['text with tabs and decomposed accents', [{ venue_name: 'Le\u0301on\tPark' }]],
        ['a field and no venue', [{ venue_name: '', venue_address: '', playing_field_name: 'North' }]],
        ['identical games with no number', [{}, {}, { duration_min: 60 }]],
        ['games that share a number', [{ game_number: '7' }, { game_number: '7', starts_at: '2027-04-17T16:00:00Z' }]],
        ['teams named Bye and Practice', [{ home_team: 'Otters', away_team: 'Bye' }, { home_team: 'Practice' }]],
        ['a start with seconds', [{ starts_at: '2027-04-17T16:00:45.500Z' }]],
        ['an early morning start', [{ starts_at: '2027-04-17T13:00:00Z' }]],
        ['both occurrences of the repeated hour', [{ starts_at: '2027-11-07T08:30:00Z' }, { starts_at: '2027-11-07T09:30:00Z' }]],
    ])('reports no change for %s', async (_, games) => {
        for (const values of games) await createGame(server, league, { slots: [], ...values });

        const { counts } = await importSchedule(league, await exportGames());

        expect(counts).toEqual(buildCounts({ unchanged: games.length }));
    });

    it('reports no change for a canceled game beside its replacement', async () => {
        const game = await createGame(server, league);
        await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);
        await createGame(server, league);

        const { counts } = await importSchedule(league, await exportGames());

        expect(counts).toEqual(buildCounts({ unchanged: 2 }));
    });
});

describe('GET /game-imports/example', () => {
    it('returns a file that imports without questions', async () => {
        const { text } = await league.assigner.api.get('/game-imports/example').expect(200);

        const { counts } = await importSchedule(league, text);

        expect(counts).toEqual(buildCounts({ created: 2 }));
    });
});
