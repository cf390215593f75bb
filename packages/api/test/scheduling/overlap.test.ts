import { beforeEach, describe, expect, it } from 'vitest';
import { buildGameBody, createGame, createLeague, type TestLeague } from '../support/factories.js';
import { completeGame, getAsAssigner } from '../support/payFactories.js';
import {
    buildSlot,
    cancelGame,
    createSecondLeague,
    postDecline,
    putFirstSlot,
    putGame,
    reloadGame,
} from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

/** An instant on the day of these tests, from a time in Los Angeles. */
function toInstant(time: string) {
    return new Date(`2027-04-17T${time}:00-07:00`).toISOString();
}

function postGameAt(time: string, values = {}) {
    return league.assigner.api.post('/games').send(buildGameBody(server, league, { starts_at: toInstant(time), ...values }));
}

/** Books `owner.official` from 10:00 to 11:30. */
function createMorningGame(owner = league) {
    return createGame(server, owner, { starts_at: toInstant('10:00'), league_event: 'U12 Girls Rec' });
}

describe('double-booking', () => {
    it.each([
        ['ends one minute after the other starts', '08:31', 90],
        ['starts one minute before the other ends', '11:29', 90],
        ['has the same times', '10:00', 90],
        ['lies inside the other', '10:30', 15],
        ['contains the other', '09:00', 240],
    ])('returns 409 for a game that %s', async (_relation, time, durationMin) => {
        await createMorningGame();
        const { body } = await postGameAt(time, { duration_min: durationMin }).expect(409);
        expect(body.code).toBe('assignment_overlap');
        expect((await getAsAssigner(league, '/games')).items).toHaveLength(1);
    });

    it.each([
        ['ends when the other starts', '08:30'],
        ['starts when the other ends', '11:30'],
    ])('allows a game that %s', async (_relation, time) => {
        await createMorningGame();
        expect((await postGameAt(time)).status).toBe(201);
    });

    it('names the other game inside the organization', async () => {
        const otherGame = await createMorningGame();
        const { body } = await postGameAt('11:00').expect(409);
        expect(body.message).toBe('Dana Ortiz is already on U12 Girls Rec, 10:00 AM – 11:30 AM.');
        expect(body.details.conflicts).toMatchObject([{ slot_index: 0, other_game: { id: otherGame.id } }]);
    });

    it('reveals nothing of another organization’s game', async () => {
        const otherGame = await createMorningGame(await createSecondLeague(server, league));
        const response = await postGameAt('11:00').expect(409);
        expect(response.body.message).toBe('Dana Ortiz is booked elsewhere at that time.');
        expect(response.text).not.toMatch(new RegExp([otherGame.id, otherGame.org_id, otherGame.starts_at, 'U12'].join('|')));
    });

    it('returns 409 for one official in two slots of a game', async () => {
        const slots = [buildSlot(league.referee, league.official), buildSlot(league.linesman, league.official)];
        const { body } = await postGameAt('10:00', { slots }).expect(409);
        expect(body.details.fields).toMatchObject([{ field: 'slots.1.user_id' }]);
        expect((await getAsAssigner(league, '/games')).items).toEqual([]);
    });

    it.each([
        ['moved', { starts_at: toInstant('09:00') }],
        ['lengthened', { duration_min: 121 }],
    ])('returns 409 when a game is %s into another', async (_change, values) => {
        await createMorningGame();
        const { body: game } = await postGameAt('08:00').expect(201);
        await putGame(league, game, values).expect(409);
        expect(await reloadGame(league, game)).toEqual(game);
    });

    it('allows a game to move within its own time', async () => {
        const game = await createMorningGame();
        expect((await putGame(league, game, { starts_at: toInstant('10:30') })).status).toBe(200);
    });

    it('frees the time of a declined slot', async () => {
        const game = await createMorningGame();
        await postDecline(league.official, game.assignments[0]).expect(200);
        expect((await postGameAt('10:00')).status).toBe(201);
    });

    it('frees the time of a canceled game', async () => {
        await cancelGame(league, await createMorningGame());
        expect((await postGameAt('10:00')).status).toBe(201);
    });

    it('frees the time of an official who did not work a completed game', async () => {
        const game = await createMorningGame();
        server.clock.setTime(toInstant('10:30'));
        await completeGame(league, game, []).expect(200);
        expect((await postGameAt('11:00')).status).toBe(201);
    });

    it('returns 409 when an official who is asked again has taken another game', async () => {
        const game = await createMorningGame();
        await postDecline(league.official, game.assignments[0]).expect(200);
        await postGameAt('11:00').expect(201);
        await putFirstSlot(league, game, { ask_again: true }).expect(409);
        expect((await reloadGame(league, game)).assignments[0].status).toBe('declined');
    });

    it('returns 409 when a canceled game is rescheduled into another', async () => {
        const canceled = await cancelGame(league, await createMorningGame());
        await postGameAt('14:00').expect(201);
        await putGame(league, canceled, { starts_at: toInstant('14:30') }).expect(409);
        expect(await reloadGame(league, canceled)).toEqual(canceled);
    });
});

describe('GET /games/overlaps', () => {
    async function getOverlaps(userIds: string[], values = {}) {
        const query = { starts_at: toInstant('11:00'), duration_min: 90, user_ids: userIds.join(','), ...values };
        return (await getAsAssigner(league, '/games/overlaps', query)).overlaps;
    }

    it('returns the booked official with the other game', async () => {
        const game = await createMorningGame();
        expect(await getOverlaps([league.official.id, league.otherOfficial.id])).toMatchObject([
            { user_id: league.official.id, other_game: { id: game.id, league_event: 'U12 Girls Rec' } },
        ]);
    });

    it('ignores the game being edited', async () => {
        const game = await createMorningGame();
        expect(await getOverlaps([league.official.id], { game_id: game.id })).toEqual([]);
    });

    it('does not name another organization’s game, even when game_id is its id', async () => {
        const otherGame = await createMorningGame(await createSecondLeague(server, league));
        expect(await getOverlaps([league.official.id], { game_id: otherGame.id })).toEqual([
            { user_id: league.official.id, message: 'Dana Ortiz is booked elsewhere at that time.', other_game: null },
        ]);
    });

    it('reveals nothing of a user outside the organization', async () => {
        const otherLeague = await createLeague(server);
        await createMorningGame(otherLeague);
        expect(await getOverlaps([otherLeague.official.id])).toEqual([]);
    });

    it('reports an official who is listed twice', async () => {
        expect(await getOverlaps([league.official.id, league.official.id])).toMatchObject([
            { message: 'Dana Ortiz already has another slot in this game.' },
        ]);
    });
});
