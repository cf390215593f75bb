import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, createUser, getTimeInHours, type TestLeague } from '../support/factories.js';
import {
    buildBaseLine,
    completeGame,
    countEvents,
    createIssuedStub,
    createPastGame,
    createWorkedGame,
    getAsAssigner,
    getOwedCents,
    revokeOfficial,
    swapOfficials,
} from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function expectRefusedCompletion(league: TestLeague, game, sendRequest, code: string) {
    const before = await getAsAssigner(league, `/games/${game.id}`);
    const response = await sendRequest();
    expect(response.body.code).toBe(code);
    expect(await getAsAssigner(league, `/games/${game.id}`)).toEqual(before);
}

function createPendingPastGame(league: TestLeague, values = {}) {
    return createGame(server, league, { starts_at: getTimeInHours(server, -24), ...values });
}

function substituteOfficial(league: TestLeague, game) {
    return completeGame(league, game, [], {
        substitutes: [{ assignment_id: game.assignments[0].id, user_id: league.otherOfficial.id }],
    });
}

function confirmAssignment(league: TestLeague, game) {
    return league.assigner.api
        .post('/assignments/confirm')
        .send({ org_id: league.orgId, assignment_ids: [game.assignments[0].id] });
}

describe('POST /games/:id/complete', () => {
    it('makes the snapshot of an accepted official payable', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        expect(game).toMatchObject({ status: 'completed', assignments: [{ worked: true, pay_status: 'expected' }] });
        expect(await getOwedCents(league)).toBe(4500);
    });

    it('notifies once and keeps the version when repeated', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        const sendRequest = () => completeGame(league, game, [game.assignments[0].id], { version: game.version }).expect(200);
        const responses = await Promise.all([sendRequest(), sendRequest()]);
        expect(responses.map(({ body }) => body.version)).toEqual([game.version + 1, game.version + 1]);
        expect(await countEvents(server, league.official.id, 'game_payable')).toBe(1);
    });

    it('completes a game that starts at this instant', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league, { starts_at: getTimeInHours(server, 0) });
        expect(game.status).toBe('completed');
    });

    it('removes the pay of an unticked official', async () => {
        const league = await createLeague(server);
        await completeGame(league, await createWorkedGame(server, league), []).expect(200);
        expect(await getOwedCents(league)).toBe(0);
    });

    it('notifies a ticked pending official to confirm, and again once they accept', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        await league.official.api.post(`/assignments/${game.assignments[0].id}/accept`).expect(200);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual([
            'assigned',
            'confirmation_requested',
            'game_payable',
        ]);
    });

    it('pays a ticked pending official once they accept', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        await league.official.api.post(`/assignments/${game.assignments[0].id}/accept`).expect(200);
        expect(await getOwedCents(league)).toBe(4500);
    });

    it('clears worked when a ticked pending official declines', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        const { body } = await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        expect(body).toMatchObject({ status: 'declined', worked: false });
    });

    it('closes the slot of an unticked pending official', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league);
        await completeGame(league, game, []).expect(200);
        const response = await league.official.api.post(`/assignments/${game.assignments[0].id}/accept`).expect(409);
        expect(response.body.code).toBe('assignment_closed');
    });

    it('pays an official who was revoked after the game', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        await revokeOfficial(league);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        expect(await getOwedCents(league)).toBe(4500);
    });

    it('refuses a game that has not started', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league);
        await expectRefusedCompletion(league, game, () => completeGame(league, game, []), 'game_not_started');
    });

    it('refuses a canceled game', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);
        await expectRefusedCompletion(league, game, () => completeGame(league, game, []), 'game_closed');
    });

    it('refuses a ticked declined slot', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league);
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        await expectRefusedCompletion(
            league,
            game,
            () => completeGame(league, game, [game.assignments[0].id]),
            'assignment_closed'
        );
    });

    it('refuses an assignment that is not in the crew', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        await expectRefusedCompletion(league, game, () => completeGame(league, game, [randomUUID()]), 'game_changed');
    });

    it('refuses a correction with a stale version', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        await expectRefusedCompletion(league, game, () => completeGame(league, game, [], { version: 1 }), 'game_changed');
    });

    it('refuses to untick a paid assignment', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        await createIssuedStub(league, [buildBaseLine(game)]);
        await expectRefusedCompletion(league, game, () => completeGame(league, game, []), 'assignment_paid');
    });

    it('refuses to re-tick an official whose time was rebooked', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        await completeGame(league, game, []).expect(200);
        await createPastGame(server, league);
        await expectRefusedCompletion(
            league,
            game,
            () => completeGame(league, game, [game.assignments[0].id]),
            'assignment_overlap'
        );
    });
});

describe('a substitute', () => {
    it('takes the slot as pending and worked', async () => {
        const league = await createLeague(server);
        const { body } = await substituteOfficial(league, await createPastGame(server, league)).expect(200);
        expect(body.assignments).toMatchObject([{ user_id: league.otherOfficial.id, status: 'pending', worked: true }]);
    });

    it('is asked to confirm once when the request is repeated', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        await substituteOfficial(league, game).expect(200);
        await substituteOfficial(league, game).expect(200);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['confirmation_requested']);
        expect(await countEvents(server, league.official.id, 'unassigned')).toBe(1);
    });

    it('fills an unfilled slot', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league, { slots: [{ officiating_role_id: league.referee.id, user_id: null }] });
        const { body } = await substituteOfficial(league, game).expect(200);
        expect(body.assignments).toMatchObject([{ id: game.assignments[0].id, user_id: league.otherOfficial.id, worked: true }]);
    });

    it('is refused when booked on another game at that time', async () => {
        const league = await createLeague(server);
        await createPastGame(server, swapOfficials(league));
        const game = await createPastGame(server, league);
        await expectRefusedCompletion(league, game, () => substituteOfficial(league, game), 'assignment_overlap');
    });

    it('is refused when not an official of the organization', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        const otherOfficial = await createUser(server);
        await expectRefusedCompletion(
            league,
            game,
            () => substituteOfficial({ ...league, otherOfficial }, game),
            'not_an_official'
        );
    });

    it('is refused for a paid slot', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        await createIssuedStub(league, [buildBaseLine(game)]);
        await expectRefusedCompletion(league, game, () => substituteOfficial(league, game), 'assignment_paid');
    });
});

describe('POST /assignments/confirm', () => {
    it('makes a ticked pending assignment payable and notifies once', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        await confirmAssignment(league, game).expect(200);
        await confirmAssignment(league, game).expect(200);
        expect(await getOwedCents(league)).toBe(4500);
        expect(await countEvents(server, league.official.id, 'game_payable')).toBe(1);
    });

    it('refuses an assignment that is not ticked', async () => {
        const league = await createLeague(server);
        const game = await createPendingPastGame(league);
        await expectRefusedCompletion(league, game, () => confirmAssignment(league, game), 'assignment_closed');
    });

    it('refuses another organization’s assignment', async () => {
        const [league, otherLeague] = [await createLeague(server), await createLeague(server)];
        const game = await createPendingPastGame(league);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        await expectRefusedCompletion(league, game, () => confirmAssignment(otherLeague, game), 'not_found');
    });
});
