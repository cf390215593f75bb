import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildGameBody, createGame, createLeague, createOfficial, createUser, type TestLeague } from '../support/factories.js';
import { getAsAssigner, revokeOfficial } from '../support/payFactories.js';
import { buildSlot, reloadGame } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function postGame(values = {}) {
    return league.assigner.api.post('/games').send(buildGameBody(server, league, values));
}

async function countGames() {
    const page = await getAsAssigner(league, '/games');
    return page.items.length;
}

describe('POST /games', () => {
    it('returns the slots in order, pending or unfilled', async () => {
        const game = await createGame(server, league, {
            slots: [buildSlot(league.referee, league.official), buildSlot(league.linesman, null)],
        });
        expect(game.assignments).toMatchObject([
            { slot_index: 0, role_name: 'Referee', display_name: 'Dana Ortiz', status: 'pending', rate_cents: 4500 },
            { slot_index: 1, role_name: 'Linesman', display_name: null, status: 'unfilled', rate_cents: 3000 },
        ]);
    });

    it('notifies the assigned official', async () => {
        await createGame(server, league);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned']);
    });

    it('stores an empty optional detail as null', async () => {
        const game = await createGame(server, league, { notes: ' ', home_team: 'Rapids' });
        expect(game).toMatchObject({ notes: null, home_team: 'Rapids', away_team: null });
    });

    it('accepts an empty venue and address', async () => {
        const game = await createGame(server, league, { venue_name: '', venue_address: '' });
        expect(game).toMatchObject({ venue_name: '', venue_address: '' });
    });

    it('returns 200 with the stored game and notifies nobody when the id is repeated', async () => {
        const game = await createGame(server, league, { id: randomUUID() });
        const response = await postGame({ id: game.id, league_event: 'U10 Girls' }).expect(200);
        expect(response.body).toEqual(game);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned']);
    });

    it('returns 404 for the id of another organization’s game', async () => {
        const otherLeague = await createLeague(server);
        const otherGame = await createGame(server, otherLeague);
        await postGame({ id: otherGame.id }).expect(404);
        expect(await reloadGame(otherLeague, otherGame)).toEqual(otherGame);
    });

    it('returns 404 for another organization’s role', async () => {
        const otherLeague = await createLeague(server);
        await postGame({ slots: [buildSlot(otherLeague.referee, null)] }).expect(404);
        expect(await countGames()).toBe(0);
    });

    it('returns 400 for a retired role', async () => {
        await server.db
            .updateTable('officiating_roles')
            .set({ retired_at: server.clock.now() })
            .where('id', '=', league.referee.id)
            .execute();
        const response = await postGame().expect(400);
        expect(response.body.details.fields[0].field).toBe('slots.0.officiating_role_id');
        expect(await countGames()).toBe(0);
    });

    it('returns 422 without the name of a user from another organization', async () => {
        const stranger = await createUser(server, { display_name: 'Grace Kim' });
        const response = await postGame({ slots: [buildSlot(league.referee, stranger)] }).expect(422);
        expect(response.body.code).toBe('not_an_official');
        expect(response.text).not.toContain('Grace');
        expect(await countGames()).toBe(0);
    });

    it('returns 422 for a revoked official', async () => {
        await revokeOfficial(league);
        await postGame().expect(422);
        expect(await countGames()).toBe(0);
    });

    it('returns 422 for an assigner who is not also an official', async () => {
        await postGame({ slots: [buildSlot(league.referee, league.assigner)] }).expect(422);
        expect(await countGames()).toBe(0);
    });

    it.each([14, 601])('returns 400 for a duration of %i minutes', async (durationMin) => {
        await postGame({ duration_min: durationMin }).expect(400);
        expect(await countGames()).toBe(0);
    });

    it('returns 400 for 21 slots', async () => {
        await postGame({ slots: Array(21).fill(buildSlot(league.referee, null)) }).expect(400);
        expect(await countGames()).toBe(0);
    });

    it('returns 403 for an official', async () => {
        await league.official.api.post('/games').send(buildGameBody(server, league)).expect(403);
        expect(await countGames()).toBe(0);
    });
});

describe('GET /games/:id', () => {
    it('names an official without a display name by address', async () => {
        const official = await createOfficial(server, league.orgId, { display_name: null });
        const game = await createGame(server, league, { slots: [buildSlot(league.referee, official)] });
        expect((await reloadGame(league, game)).assignments[0].display_name).toBe(official.email);
    });

    it('returns 404 for another organization’s assigner', async () => {
        const game = await createGame(server, league);
        const otherLeague = await createLeague(server);
        const response = await otherLeague.assigner.api.get(`/games/${game.id}`);
        expect(response.status).toBe(404);
    });
});
