import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { createWorkedGame, getAsAssigner } from '../support/payFactories.js';
import { buildFullCrew, buildSlot, cancelGame, postDecline, putFirstSlot } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function createOpenGame(hourCount: number) {
    return createGame(server, league, { starts_at: getTimeInHours(server, hourCount), slots: [buildSlot(league.referee, null)] });
}

function getDashboard(query = {}) {
    return getAsAssigner(league, '/dashboard', query);
}

describe('GET /dashboard', () => {
    it('counts slots by status, and filled as accepted plus pending', async () => {
        await createAcceptedGame(server, league, { slots: buildFullCrew(league) });
        const declinedGame = await createGame(server, league, { starts_at: getTimeInHours(server, 96) });
        await postDecline(league.official, declinedGame.assignments[0]).expect(200);
        await createOpenGame(120);
        expect((await getDashboard()).counts).toEqual({ filled: 2, accepted: 1, pending: 1, declined: 1, unfilled: 1 });
    });

    it('counts a reassigned slot once', async () => {
        await putFirstSlot(league, await createAcceptedGame(server, league), { user_id: league.otherOfficial.id }).expect(200);
        expect((await getDashboard()).counts).toEqual({ filled: 1, accepted: 0, pending: 1, declined: 0, unfilled: 0 });
    });

    it('omits canceled games', async () => {
        await cancelGame(league, await createOpenGame(24));
        expect(await getDashboard()).toMatchObject({
            counts: { unfilled: 0 },
            game_count: 0,
            flagged_count: 0,
            games: { items: [] },
        });
    });

    it.each([
        ['omits a game that has just ended', -1.5, 0],
        ['counts a game in progress', -1, 1],
        ['counts a game that starts in exactly 14 days', 14 * 24, 1],
        ['omits a game that starts after 14 days', 14 * 24 + 1, 0],
    ])('%s', async (_title, hourCount, expectedCount) => {
        await createOpenGame(hourCount);
        expect(await getDashboard()).toMatchObject({ game_count: expectedCount, counts: { unfilled: expectedCount } });
    });

    it('flags a game with an open slot from exactly 48 hours before its start', async () => {
        await createOpenGame(48);
        await createOpenGame(48.25);
        const dashboard = await getDashboard();
        expect(dashboard.flagged_count).toBe(1);
        expect(dashboard.games.items.map((game) => game.is_flagged)).toEqual([true, false]);
    });

    it('flags a game for a declined slot but not for a pending one', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, 10) });
        expect((await getDashboard()).flagged_count).toBe(0);
        await postDecline(league.official, game.assignments[0]).expect(200);
        expect((await getDashboard()).flagged_count).toBe(1);
    });

    it.each([
        ['all', 3],
        ['open', 2],
        ['flagged', 1],
    ])('with filter %s lists %i of the 3 games that it counts', async (filter, expectedCount) => {
        await createOpenGame(10);
        await createOpenGame(100);
        await createGame(server, league);
        const dashboard = await getDashboard({ filter });
        expect([dashboard.games.items.length, dashboard.game_count]).toEqual([expectedCount, 3]);
    });

    it('counts the past games that are not marked complete', async () => {
        await createOpenGame(-24 * 30);
        await createWorkedGame(server, league);
        expect((await getDashboard()).needs_completion_count).toBe(1);
    });

    it('returns an empty checklist for a new organization', async () => {
        const { api } = league.assigner;
        const created = await api.post('/organizations').send({ name: 'New League', currency: 'USD', timezone: 'UTC' }).expect(201);
        const dashboard = await getDashboard({ org_id: created.body.id });
        expect(dashboard.setup).toEqual({ has_rates: false, has_officials: false, has_games: false });
    });

    it('completes the checklist once there are rates, officials and a game', async () => {
        await createOpenGame(24 * 60);
        expect((await getDashboard()).setup).toEqual({ has_rates: true, has_officials: true, has_games: true });
    });

    it('returns 403 for an official', async () => {
        const response = await league.official.api.get('/dashboard').query({ org_id: league.orgId });
        expect(response.status).toBe(403);
    });
});
