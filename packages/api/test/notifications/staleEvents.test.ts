import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/utils/time.js';
import { createAcceptedGame, createGame, getTimeInHours, type TestLeague, type TestUser } from '../support/factories.js';
import { deliverMessages, discardQueuedJobs } from '../support/jobs.js';
import { completeFirstSlot, createLeagueWithPushTokens, editGame, queueEvents } from '../support/notificationFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeagueWithPushTokens(server);
});

async function getDeliveredTitles(user: TestUser) {
    const { pushes, mails } = await deliverMessages(server, user);
    return [...pushes.map((push) => push.title), ...mails.map((mail) => mail.subject)];
}

async function assignSlot(assignmentId: string, user: TestUser) {
    await league.assigner.api.post(`/assignments/${assignmentId}/assign`).send({ user_id: user.id }).expect(200);
}

describe('a delayed notification', () => {
    it('drops the assignment of a game that has been canceled', async () => {
        const game = await createGame(server, league);
        await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);
        expect(await getDeliveredTitles(league.official)).toEqual(['Game canceled']);
    });

    it('drops an assignment that has been answered', async () => {
        await createAcceptedGame(server, league);
        expect(await getDeliveredTitles(league.official)).toEqual([]);
    });

    it('drops the cancellation of a game that has been rescheduled', async () => {
        const game = await createAcceptedGame(server, league);
        await discardQueuedJobs(server);
        const canceled = await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);
        await editGame(league, canceled.body, { starts_at: getTimeInHours(server, 96) });
        expect(await getDeliveredTitles(league.official)).toEqual(['New game to answer']);
    });

    it('drops the removal of an official who is on the game again', async () => {
        const game = await createGame(server, league);
        await assignSlot(game.assignments[0].id, league.otherOfficial);
        const reassigned = await league.assigner.api.get(`/games/${game.id}`).expect(200);
        await assignSlot(reassigned.body.assignments[0].id, league.official);
        expect(await getDeliveredTitles(league.official)).toEqual(['New game to answer']);
    });

    it('drops a decline whose slot has been filled', async () => {
        const game = await createGame(server, league);
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        await assignSlot(game.assignments[0].id, league.otherOfficial);
        expect(await getDeliveredTitles(league.assigner)).toEqual([]);
    });

    it('drops a decline for someone who is no longer an assigner', async () => {
        const game = await createGame(server, league);
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        await server.db
            .updateTable('memberships')
            .set({ status: 'revoked' })
            .where('id', '=', league.assigner.membershipId)
            .execute();
        expect(await getDeliveredTitles(league.assigner)).toEqual([]);
    });

    it('drops the pay of a game that has been unticked', async () => {
        const game = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, -3) });
        await completeFirstSlot(league, game);
        await league.assigner.api.post(`/games/${game.id}/complete`).send({ worked_assignment_ids: [] }).expect(200);
        expect(await getDeliveredTitles(league.official)).toEqual([]);
    });

    it('drops the reminder of a game that has started', async () => {
        const game = await createAcceptedGame(server, league);
        await queueEvents(server, league, league.official, [{ type: 'game_reminder', assignment_id: game.assignments[0].id }]);
        server.clock.advanceBy(72 * HOUR_MS);
        expect(await getDeliveredTitles(league.official)).toEqual([]);
    });

    it('drops the flag of a game whose crew is complete', async () => {
        const game = await createGame(server, league);
        await queueEvents(server, league, league.assigner, [{ type: 'flag_reminder', game_id: game.id }]);
        expect(await getDeliveredTitles(league.assigner)).toEqual([]);
    });
});
