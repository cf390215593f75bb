import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { createPastGame, createWorkedGame, revokeOfficial } from '../support/payFactories.js';
import { cancelGame, postAccept, putFirstSlot, putGame, reloadGame } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

describe('details in PUT /games/:id', () => {
    it.each([
        ['start', () => ({ starts_at: getTimeInHours(server, 96) })],
        ['venue', () => ({ venue_name: 'Harbor Turf' })],
    ])('returns an accepted slot to pending when the %s changes', async (_field, buildValues) => {
        const game = await createAcceptedGame(server, league);
        const { body } = await putGame(league, game, buildValues()).expect(200);
        expect(body.assignments).toMatchObject([{ id: game.assignments[0].id, status: 'pending', rate_cents_snapshot: null }]);
    });

    it('gives the previous start and venue in the notification', async () => {
        const game = await createAcceptedGame(server, league);
        await putGame(league, game, { starts_at: getTimeInHours(server, 96), venue_name: 'Harbor Turf' }).expect(200);
        const notifications = await server.getQueuedNotifications(league.official.id);
        expect(notifications.at(-1)?.events).toMatchObject([
            { type: 'game_changed', previous: { starts_at: game.starts_at, venue_name: 'Riverside Park' } },
        ]);
    });

    it('keeps the acceptance when reconfirm is false', async () => {
        const game = await createAcceptedGame(server, league);
        const { body } = await putGame(league, game, { starts_at: getTimeInHours(server, 73), reconfirm: false }).expect(200);
        expect(body.assignments[0]).toMatchObject({ status: 'accepted', rate_cents_snapshot: 4500 });
    });

    it.each([{ duration_min: 60 }, { playing_field_name: 'Field 4' }, { venue_address: '9 Elm St' }, { notes: 'Bring flags' }])(
        'only notifies of the change %o',
        async (values) => {
            const game = await createAcceptedGame(server, league);
            const { body } = await putGame(league, game, values).expect(200);
            expect(body.assignments[0].status).toBe('accepted');
            expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'game_changed']);
        }
    );

    it('leaves an omitted detail unchanged', async () => {
        const game = await createGame(server, league, { notes: 'Bring flags', game_number: '1042' });
        const { body } = await putGame(league, game, { duration_min: 60 }).expect(200);
        expect(body).toMatchObject({ notes: 'Bring flags', game_number: '1042' });
    });

    it.each([null, ''])('clears a detail that is given as %j', async (notes) => {
        const game = await createGame(server, league, { notes: 'Bring flags' });
        const { body } = await putGame(league, game, { notes }).expect(200);
        expect(body.notes).toBeNull();
    });

    it('keeps acceptance and pay when a completed game is corrected', async () => {
        const game = await createWorkedGame(server, league);
        const { body } = await putGame(league, game, { starts_at: getTimeInHours(server, -26), venue_name: 'Harbor Turf' }).expect(
            200
        );
        expect(body).toMatchObject({ status: 'completed', assignments: [{ status: 'accepted', pay_status: 'expected' }] });
    });

    it('asks the crew again when a past game moves into the future', async () => {
        const game = await createPastGame(server, league);
        const { body } = await putGame(league, game, { starts_at: getTimeInHours(server, 48) }).expect(200);
        expect(body.assignments[0].status).toBe('pending');
    });

    it('returns 400 when a completed game moves into the future', async () => {
        const game = await createWorkedGame(server, league);
        await putGame(league, game, { starts_at: getTimeInHours(server, 1) }).expect(400);
        expect(await reloadGame(league, game)).toEqual(game);
    });

    it('keeps a revoked official on a past game that is corrected', async () => {
        const game = await createPastGame(server, league);
        await revokeOfficial(league);
        const { body } = await putGame(league, game, { starts_at: getTimeInHours(server, -26) }).expect(200);
        expect(body.assignments[0].status).toBe('accepted');
    });

    it('returns 422 when a game with a revoked official moves into the future', async () => {
        const game = await createPastGame(server, league);
        await revokeOfficial(league);
        await putGame(league, game, { starts_at: getTimeInHours(server, 48) }).expect(422);
        expect(await reloadGame(league, game)).toEqual(game);
    });

    it('saves a game that uses a retired role', async () => {
        const game = await createGame(server, league);
        await server.db
            .updateTable('officiating_roles')
            .set({ retired_at: server.clock.now() })
            .where('id', '=', league.referee.id)
            .execute();
        const { body } = await putGame(league, game, { duration_min: 60 }).expect(200);
        expect(body.duration_min).toBe(60);
    });
});

describe('the version of a game', () => {
    it('stays the same when an official answers', async () => {
        const game = await createGame(server, league);
        await postAccept(league.official, game.assignments[0]).expect(200);
        expect((await reloadGame(league, game)).version).toBe(game.version);
    });

    it('stays the same when a save changes nothing', async () => {
        const game = await createGame(server, league);
        const { body } = await putGame(league, game).expect(200);
        expect(body).toEqual(game);
    });

    it('makes a stale edit return 409 and overwrite nothing', async () => {
        const game = await createGame(server, league);
        const { body: firstEdit } = await putGame(league, game, { venue_name: 'Harbor Turf' }).expect(200);
        const response = await putGame(league, game, { duration_min: 60 }).expect(409);
        expect(response.body).toMatchObject({ code: 'game_changed', details: { version: firstEdit.version } });
        expect(await reloadGame(league, game)).toEqual(firstEdit);
    });

    it('does not let a stale edit reopen a canceled game', async () => {
        const game = await createGame(server, league);
        const canceled = await cancelGame(league, game);
        await putGame(league, game).expect(409);
        expect(await reloadGame(league, game)).toEqual(canceled);
    });

    it('lets a repeated reassignment return the current state without notifying', async () => {
        const game = await createGame(server, league);
        const first = await putFirstSlot(league, game, { user_id: league.otherOfficial.id }).expect(200);
        const second = await putFirstSlot(league, game, { user_id: league.otherOfficial.id }).expect(200);
        expect(second.body).toEqual(first.body);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['assigned']);
    });

    it('keeps an acceptance that was given before a move is repeated', async () => {
        const game = await createAcceptedGame(server, league);
        const move = { starts_at: getTimeInHours(server, 96) };
        await putGame(league, game, move).expect(200);
        await postAccept(league.official, game.assignments[0]).expect(200);
        const { body } = await putGame(league, game, move).expect(200);
        expect(body.assignments[0].status).toBe('accepted');
    });
});
