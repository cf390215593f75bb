import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { swapOfficials } from '../support/payFactories.js';
import {
    buildFullCrew,
    buildSlot,
    cancelGame,
    createPaidGame,
    getSlotInputs,
    loadAssignmentRow,
    postAssign,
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

async function createDeclinedGame() {
    const game = await createGame(server, league);
    await postDecline(league.official, game.assignments[0], { reason: 'Injured' }).expect(200);
    return reloadGame(league, game);
}

describe('slots in PUT /games/:id', () => {
    it('fills an unfilled slot in its own row', async () => {
        const game = await createGame(server, league, { slots: [buildSlot(league.referee, null)] });
        const { body } = await putFirstSlot(league, game, { user_id: league.official.id }).expect(200);
        expect(body.assignments).toMatchObject([{ id: game.assignments[0].id, status: 'pending', user_id: league.official.id }]);
    });

    it('reassigns a slot by removing its row and inserting a pending one', async () => {
        const game = await createAcceptedGame(server, league);
        const { body } = await putFirstSlot(league, game, { user_id: league.otherOfficial.id }).expect(200);
        expect(body.assignments).toMatchObject([
            { status: 'pending', user_id: league.otherOfficial.id, rate_cents_snapshot: null },
        ]);
        expect(await loadAssignmentRow(server, game.assignments[0].id)).toMatchObject({
            status: 'removed',
            removal_reason: 'reassigned',
        });
    });

    it('notifies both officials of a reassignment', async () => {
        const game = await createGame(server, league);
        await putFirstSlot(league, game, { user_id: league.otherOfficial.id }).expect(200);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'unassigned']);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['assigned']);
    });

    it('does not notify the rest of the crew of a reassignment', async () => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        await putFirstSlot(league, game, { user_id: null }).expect(200);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['assigned']);
    });

    it('clears a slot by removing its row and inserting an unfilled one', async () => {
        const game = await createGame(server, league);
        const { body } = await putFirstSlot(league, game, { user_id: null }).expect(200);
        expect(body.assignments).toMatchObject([{ status: 'unfilled', user_id: null }]);
        expect(await loadAssignmentRow(server, game.assignments[0].id)).toMatchObject({
            status: 'removed',
            removal_reason: 'cleared',
        });
    });

    it('deletes an omitted slot and renumbers the others', async () => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        const { body } = await putGame(league, game, { slots: getSlotInputs(game).slice(1) }).expect(200);
        expect(body.assignments).toMatchObject([{ id: game.assignments[1].id, slot_index: 0 }]);
        expect(await loadAssignmentRow(server, game.assignments[0].id)).toMatchObject({ removal_reason: 'slot_deleted' });
    });

    it('keeps the answers when slots are reordered', async () => {
        const game = await createAcceptedGame(server, league, { slots: buildFullCrew(league) });
        const { body } = await putGame(league, game, { slots: getSlotInputs(game).toReversed() }).expect(200);
        expect(body.assignments.map((row) => row.status)).toEqual(['pending', 'accepted']);
    });

    it('sends only the new offer to officials who swap slots', async () => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        const [first, second] = getSlotInputs(game);
        const slots = [
            { ...first, user_id: second.user_id },
            { ...second, user_id: first.user_id },
        ];
        await putGame(league, game, { slots }).expect(200);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'assigned']);
    });

    it('keeps an official’s row when its slot omits assignment_id', async () => {
        const game = await createAcceptedGame(server, league);
        const { body } = await putFirstSlot(league, game, { assignment_id: undefined }).expect(200);
        expect(body).toEqual(game);
    });

    it('asks an accepted official again, at the new rate, when the role changes', async () => {
        const game = await createAcceptedGame(server, league);
        const { body } = await putFirstSlot(league, game, { officiating_role_id: league.linesman.id }).expect(200);
        expect(body.assignments).toMatchObject([{ status: 'pending', role_name: 'Linesman', rate_cents: 3000 }]);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'assigned']);
    });

    it('leaves a declined slot declined when the game moves', async () => {
        const game = await createDeclinedGame();
        const { body } = await putGame(league, game, { starts_at: getTimeInHours(server, 96) }).expect(200);
        expect(body.assignments).toMatchObject([{ status: 'declined', decline_reason: 'Injured' }]);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned']);
    });

    it('returns a declined slot to pending with ask_again', async () => {
        const game = await createDeclinedGame();
        const { body } = await putFirstSlot(league, game, { ask_again: true }).expect(200);
        expect(body.assignments).toMatchObject([{ status: 'pending', decline_reason: null }]);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'assigned']);
    });

    it('returns 400 for an assignment_id of another game', async () => {
        const game = await createGame(server, league);
        const otherGame = await createGame(server, swapOfficials(league));
        await putFirstSlot(league, game, { assignment_id: otherGame.assignments[0].id }).expect(400);
        expect(await reloadGame(league, otherGame)).toEqual(otherGame);
    });

    it.each([
        ['reassigned', () => ({ user_id: league.otherOfficial.id })],
        ['cleared', () => ({ user_id: null })],
        ['given another role', () => ({ officiating_role_id: league.linesman.id })],
    ])('returns 409 when a paid slot is %s', async (_change, buildValues) => {
        const game = await createPaidGame(server, league);
        const response = await putFirstSlot(league, game, buildValues()).expect(409);
        expect(response.body.code).toBe('assignment_paid');
        expect(await reloadGame(league, game)).toEqual(game);
    });
});

describe('POST /assignments/:id/assign', () => {
    it('replaces a declined official', async () => {
        const game = await createDeclinedGame();
        const { body } = await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(200);
        expect(body).toMatchObject({
            version: game.version + 1,
            assignments: [{ status: 'pending', display_name: 'Marcus Bell' }],
        });
    });

    it('asks a declined official again', async () => {
        const game = await createDeclinedGame();
        const { body } = await postAssign(league, game.assignments[0], { user_id: league.official.id, ask_again: true }).expect(
            200
        );
        expect(body.assignments[0].status).toBe('pending');
    });

    it('clears one slot and leaves the others', async () => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        const { body } = await postAssign(league, game.assignments[1], { user_id: null }).expect(200);
        expect(body.assignments).toMatchObject([game.assignments[0], { status: 'unfilled' }]);
    });

    it('returns the current state and notifies nobody when repeated', async () => {
        const game = await createGame(server, league);
        const first = await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(200);
        const second = await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(200);
        expect(second.body).toEqual(first.body);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['assigned']);
    });

    it('returns 409 for a row that was replaced', async () => {
        const game = await createGame(server, league);
        const { body: reassigned } = await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(
            200
        );
        const response = await postAssign(league, game.assignments[0], { user_id: null }).expect(409);
        expect(response.body.code).toBe('game_changed');
        expect(await reloadGame(league, game)).toEqual(reassigned);
    });

    it('returns 409 for a canceled game', async () => {
        const game = await cancelGame(league, await createGame(server, league));
        await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(409);
        expect(await reloadGame(league, game)).toEqual(game);
    });
});
