import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/utils/time.js';
import { createAcceptedGame, createGame, getTimeInHours, type TestLeague, type TestUser } from '../support/factories.js';
import { deliverMessages, discardQueuedJobs } from '../support/jobs.js';
import { createLeagueWithPushTokens, queueEvents } from '../support/notificationFactories.js';
import { completeGame, createWorkedGame } from '../support/payFactories.js';
import { buildSlot, cancelGame, postAssign, postDecline, putGame, reloadGame } from '../support/scheduleFactories.js';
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

describe('a delayed notification', () => {
    it('drops the assignment of a game that has been canceled', async () => {
        const game = await createGame(server, league);
        await cancelGame(league, game);
        expect(await getDeliveredTitles(league.official)).toEqual(['Game canceled']);
    });

    it('drops an assignment that has been answered', async () => {
        await createAcceptedGame(server, league);
        expect(await getDeliveredTitles(league.official)).toEqual([]);
    });

    it('drops the cancellation of a game that has been rescheduled', async () => {
        const game = await createAcceptedGame(server, league);
        await discardQueuedJobs(server);
        const canceled = await cancelGame(league, game);
        await putGame(league, canceled, { starts_at: getTimeInHours(server, 96) }).expect(200);
        expect(await getDeliveredTitles(league.official)).toEqual(['New game to answer']);
    });

    it('keeps the cancellation, with the old start, of a game that has been rescheduled to another official', async () => {
        const game = await createAcceptedGame(server, league);
        await discardQueuedJobs(server);
        const canceled = await cancelGame(league, game);
        const slots = [buildSlot(league.referee, league.otherOfficial)];
        await putGame(league, canceled, { starts_at: getTimeInHours(server, 96), slots }).expect(200);
        const { pushes } = await deliverMessages(server, league.official);
        expect(pushes).toMatchObject([{ title: 'Game canceled', body: expect.stringContaining('Wed, Mar 17, 12:00 PM') }]);
    });

    it('drops the removal of an official who is on the game again', async () => {
        const game = await createGame(server, league);
        await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(200);
        const reassigned = await reloadGame(league, game);
        await postAssign(league, reassigned.assignments[0], { user_id: league.official.id }).expect(200);
        expect(await getDeliveredTitles(league.official)).toEqual(['New game to answer']);
    });

    it('drops a decline whose slot has been filled', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(200);
        expect(await getDeliveredTitles(league.assigner)).toEqual([]);
    });

    it('drops a decline for someone who is no longer an assigner', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        await server.db
            .updateTable('memberships')
            .set({ status: 'revoked' })
            .where('id', '=', league.assigner.membershipId)
            .execute();
        expect(await getDeliveredTitles(league.assigner)).toEqual([]);
    });

    it('drops the pay of a game that has been unticked', async () => {
        const game = await createWorkedGame(server, league);
        await completeGame(league, game, []).expect(200);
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
