import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, getTimeInHours, type TestLeague } from '../support/factories.js';
import { deliverMessages } from '../support/jobs.js';
import { createLeagueWithPushTokens } from '../support/notificationFactories.js';
import { reloadGame } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeagueWithPushTokens(server);
});

function leaveOrganization() {
    return league.official.api.post(`/memberships/${league.official.membershipId}/leave`).expect(200);
}

async function getAssignerPushes() {
    return (await deliverMessages(server, league.assigner)).pushes;
}

describe('the assigners', () => {
    it('are told which game an official who leaves was on', async () => {
        const game = await createAcceptedGame(server, league);
        await leaveOrganization();
        expect(await getAssignerPushes()).toMatchObject([
            { body: expect.stringContaining('Dana Ortiz left. Open again: Referee'), target: { screen: 'game', id: game.id } },
        ]);
    });

    it('are told when an official deletes their account 3 hours before a game', async () => {
        await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, 3) });
        await league.official.api.delete('/me').expect(204);
        expect(await getAssignerPushes()).toMatchObject([{ title: 'An official has left' }]);
    });

    it('are not told of a slot that has been filled since', async () => {
        const game = await createAcceptedGame(server, league);
        await leaveOrganization();
        const { assignments } = await reloadGame(league, game);
        await league.assigner.api
            .post(`/assignments/${assignments[0].id}/assign`)
            .send({ user_id: league.otherOfficial.id })
            .expect(200);
        expect(await getAssignerPushes()).toEqual([]);
    });

    it('are not told of an official whom they revoked', async () => {
        await createAcceptedGame(server, league);
        await league.assigner.api.post(`/memberships/${league.official.membershipId}/revoke`).expect(200);
        expect(await getAssignerPushes()).toEqual([]);
    });
});
