import { describe, expect, it } from 'vitest';
import { planNewGame } from '../../src/services/games/planGame.js';
import { savePlans } from '../../src/services/games/savePlans.js';
import { writeToOrganizations } from '../../src/services/write/organizationWrite.js';
import { buildGameBody, createAcceptedGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { createPastGame, createWorkedGame, getAsAssigner, getOwedCents } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function completeGames(league: TestLeague, games) {
    const completions = games.map((game) => ({
        game_id: game.id,
        worked_assignment_ids: game.assignments.filter((row) => row.status === 'accepted').map((row) => row.id),
    }));
    return league.assigner.api.post('/games/complete').send({ org_id: league.orgId, games: completions });
}

function listGames(league: TestLeague, query = {}) {
    return getAsAssigner(league, '/games/needing-completion', query);
}

async function insertUnfilledGames(league: TestLeague, gameCount: number) {
    const game = buildGameBody(server, league, {
        starts_at: new Date(getTimeInHours(server, -24)),
        slots: [{ officiating_role_id: league.referee.id }],
    });
    const plans = Array.from({ length: gameCount }, () => planNewGame(game, server.clock.now()));
    await writeToOrganizations(server.context, { orgIds: [league.orgId], actorId: null }, ([write]) => savePlans(write, plans));
}

describe('GET /games/needing-completion', () => {
    it('lists only ended, uncompleted games, with their crews', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        await createPastGame(server, league, { starts_at: getTimeInHours(server, -1) });
        await createWorkedGame(server, league, { starts_at: getTimeInHours(server, -48) });
        expect((await listGames(league)).items).toEqual([game]);
    });

    it('selects a day in the organization’s time zone', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league, { starts_at: '2026-12-31T20:00:00-08:00' });
        await createPastGame(server, league, { starts_at: '2027-01-01T00:00:00-08:00' });
        expect((await listGames(league, { date: '2026-12-31' })).items).toMatchObject([{ id: game.id }]);
    });
});

describe('POST /games/complete', () => {
    it('completes a day of 269 games read in two pages', async () => {
        const league = await createLeague(server);
        await insertUnfilledGames(league, 269);
        const firstPage = await listGames(league, { limit: 200 });
        const secondPage = await listGames(league, { limit: 200, cursor: firstPage.next_cursor });
        const { body } = await completeGames(league, [...firstPage.items, ...secondPage.items]).expect(200);
        expect(body.game_count).toBe(269);
        expect((await listGames(league)).items).toEqual([]);
    });

    it('sends an official one notification for several games', async () => {
        const league = await createLeague(server);
        const games = [
            await createPastGame(server, league),
            await createPastGame(server, league, { starts_at: getTimeInHours(server, -22) }),
        ];
        await completeGames(league, games).expect(200, { game_count: 2, worked_count: 2, unconfirmed_count: 0 });
        const notifications = await server.getQueuedNotifications(league.official.id);
        expect(notifications.at(-1)?.events).toMatchObject([{ type: 'game_payable' }, { type: 'game_payable' }]);
    });

    it('completes no game and names the one that is refused', async () => {
        const league = await createLeague(server);
        const games = [await createPastGame(server, league), await createAcceptedGame(server, league)];
        const { body } = await completeGames(league, games).expect(409);
        expect(body.message).toBe('U16 Boys on Wed, Mar 17, 12:00 PM hasn’t started yet.');
        expect(await getOwedCents(league)).toBe(0);
    });

    it('returns 404 for another organization’s game', async () => {
        const [league, otherLeague] = [await createLeague(server), await createLeague(server)];
        await completeGames(otherLeague, [await createPastGame(server, league)]).expect(404);
        expect(await getOwedCents(league)).toBe(0);
    });
});
