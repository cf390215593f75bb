import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, type TestLeague } from '../support/factories.js';
import { getAsAssigner } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

async function createGamesAt(instants: string[]) {
    for (const instant of instants) await createGame(server, league, { starts_at: instant, slots: [] });
}

async function listStartsOn(date: string) {
    const page = await getAsAssigner(league, '/games', { start_date: date, end_date: date });
    return page.items.map((game) => game.starts_at);
}

describe('dates of an organization in America/Los_Angeles', () => {
    it('gives 23 hours to the day on which daylight saving starts', async () => {
        const inside = ['2027-03-14T08:00:00.000Z', '2027-03-15T06:59:00.000Z'];
        await createGamesAt(['2027-03-14T07:59:00Z', ...inside, '2027-03-15T07:00:00Z']);
        expect(await listStartsOn('2027-03-14')).toEqual(inside);
    });

    it('gives 25 hours to the day on which daylight saving ends', async () => {
        const inside = ['2027-11-07T07:00:00.000Z', '2027-11-08T07:59:00.000Z'];
        await createGamesAt(['2027-11-07T06:59:00Z', ...inside, '2027-11-08T08:00:00Z']);
        expect(await listStartsOn('2027-11-07')).toEqual(inside);
    });

    it('lists a game at 20:00 on December 31 under that date', async () => {
        await createGamesAt(['2027-12-31T20:00:00-08:00']);
        expect(await listStartsOn('2027-12-31')).toEqual(['2028-01-01T04:00:00.000Z']);
    });

    it('counts a game at 20:00 on December 31 under that date', async () => {
        await createGamesAt(['2027-12-31T20:00:00-08:00']);
        expect((await getAsAssigner(league, '/games/days')).days).toMatchObject([{ date: '2027-12-31' }]);
    });

    it('ends a game that spans the clock change after its real duration', async () => {
        const game = await createGame(server, league, { starts_at: '2027-11-07T00:45:00-07:00', duration_min: 120 });
        expect(game.ends_at).toBe(new Date('2027-11-07T01:45:00-08:00').toISOString());
    });

    it('allows one official in both occurrences of a repeated hour', async () => {
        await createGame(server, league, { starts_at: '2027-11-07T01:00:00-07:00', duration_min: 60 });
        const second = await createGame(server, league, { starts_at: '2027-11-07T01:00:00-08:00', duration_min: 60 });
        expect(second.assignments[0].status).toBe('pending');
    });

    it('sets the decline deadline 24 real hours before a game that follows the clock change', async () => {
        const game = await createAcceptedGame(server, league, { starts_at: '2027-11-07T10:00:00-08:00' });
        expect(game.assignments[0].decline_deadline).toBe(new Date('2027-11-06T11:00:00-07:00').toISOString());
    });
});
