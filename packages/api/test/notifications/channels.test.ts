import { beforeEach, describe, expect, it } from 'vitest';
import { createInvite, generateEmail, getUserRow } from '../support/accountFactories.js';
import { createGame, createLeague, createMembership, type TestLeague } from '../support/factories.js';
import { deliverMessages, discardQueuedJobs, getJobs, makeJobsDue, registerPushToken, runQueuedJobs } from '../support/jobs.js';
import { queueEvents } from '../support/notificationFactories.js';
import {
    buildBaseLine,
    createIssuedStub,
    createWorkedGame,
    DUES_LINE,
    revokeOfficial,
    TRAVEL_LINE,
} from '../support/payFactories.js';
import { postDecline } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    await discardQueuedJobs(server);
    league = await createLeague(server);
});

async function deliverWithPushResult(result: string) {
    await registerPushToken(league.official);
    await createGame(server, league);
    return deliverMessages(server, league.official, { ...server.context, pushService: { send: async () => result } });
}

async function getPushToken() {
    return (await getUserRow(server, league.official.id)).push_id;
}

async function disableNotifications() {
    await league.official.api.patch('/me').send({ notifications_enabled: false }).expect(200);
}

async function runJobsWithFailingMailer() {
    const send = async () => Promise.reject(new Error(`550 ${league.official.email} rejected`));
    await runQueuedJobs(server, { ...server.context, mailer: { send } });
}

describe('a notification', () => {
    it('goes only by push to a user with a token', async () => {
        const token = await registerPushToken(league.official, 'android');
        await createGame(server, league);
        expect(await deliverMessages(server, league.official)).toMatchObject({
            pushes: [{ token, platform: 'android' }],
            mails: [],
        });
    });

    it('goes by e-mail to a user without a token', async () => {
        await createGame(server, league);
        expect(await deliverMessages(server, league.official)).toMatchObject({
            pushes: [],
            mails: [
                { subject: 'New game to answer – Valley Youth Soccer', text: expect.stringContaining('Wed, Mar 17, 12:00 PM') },
            ],
        });
    });

    it('goes by e-mail when no gateway is configured', async () => {
        await registerPushToken(league.official);
        await createGame(server, league);
        const { mails } = await deliverMessages(server, league.official, { ...server.context, pushService: null });
        expect(mails).toHaveLength(1);
    });

    it('goes by e-mail when the push fails', async () => {
        expect((await deliverWithPushResult('failed')).mails).toHaveLength(1);
    });

    it('keeps the token when the push fails', async () => {
        await deliverWithPushResult('failed');
        expect(await getPushToken()).not.toBeNull();
    });

    it('goes by e-mail when the token is invalid', async () => {
        expect((await deliverWithPushResult('token_invalid')).mails).toHaveLength(1);
    });

    it('deletes an invalid token', async () => {
        await deliverWithPushResult('token_invalid');
        expect(await getPushToken()).toBeNull();
    });

    it('is not sent while notifications are switched off', async () => {
        await registerPushToken(league.official);
        await disableNotifications();
        await createGame(server, league);
        expect(await deliverMessages(server, league.official)).toEqual({ pushes: [], mails: [] });
    });

    it('is sent on a later attempt when the mailer fails', async () => {
        await createGame(server, league);
        await runJobsWithFailingMailer();
        await makeJobsDue(server);
        expect((await deliverMessages(server, league.official)).mails).toHaveLength(1);
    });

    it('stores no address with a failed job', async () => {
        await createGame(server, league);
        await runJobsWithFailingMailer();
        expect(await getJobs(server)).toMatchObject([{ attempts: 1, last_error: expect.not.stringContaining('@') }]);
    });

    it('escapes the users’ text in the HTML part', async () => {
        await createGame(server, league, { venue_name: '<b>Park & "Ride"</b>' });
        const { mails } = await deliverMessages(server, league.official);
        expect(mails[0].html).toContain('&lt;b&gt;Park &amp; &quot;Ride&quot;&lt;/b&gt;');
    });
});

describe('Reply-To', () => {
    it('is the assigner who made the change', async () => {
        await createMembership(server, league.orgId, league.otherOfficial, { role: 'assigner' });
        await createGame(server, league);
        expect((await deliverMessages(server, league.official)).mails[0].replyTo).toEqual([league.assigner.email]);
    });

    it('is every assigner for a scheduled reminder', async () => {
        await createMembership(server, league.orgId, league.otherOfficial, { role: 'assigner' });
        const game = await createGame(server, league);
        await discardQueuedJobs(server);
        await queueEvents(server, league, league.official, [{ type: 'answer_reminder', assignment_id: game.assignments[0].id }]);
        const { mails } = await deliverMessages(server, league.official);
        expect(new Set(mails[0].replyTo)).toEqual(new Set([league.assigner.email, league.otherOfficial.email]));
    });

    it('is the official for a decline', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        expect((await deliverMessages(server, league.assigner)).mails[0].replyTo).toEqual([league.official.email]);
    });
});

describe('an issued stub', () => {
    it('is e-mailed with its lines and totals, in addition to the push', async () => {
        await registerPushToken(league.official);
        await createIssuedStub(league, [TRAVEL_LINE, DUES_LINE]);
        const { pushes, mails } = await deliverMessages(server, league.official);
        expect(pushes).toHaveLength(1);
        expect(mails[0].text).toContain('Travel: $10.00\nGross: $10.00\nAssociation dues: -$5.00\nNet pay: $5.00');
    });

    it('gives the date and the role of each game', async () => {
        const game = await createWorkedGame(server, league);
        await createIssuedStub(league, [buildBaseLine(game)]);
        const { mails } = await deliverMessages(server, league.official);
        expect(mails.at(-1).text).toContain('Mar 13, 2027 · U16 Boys · Referee: $45.00');
    });

    it('is e-mailed, without a push, while notifications are switched off', async () => {
        await registerPushToken(league.official);
        await disableNotifications();
        await createIssuedStub(league, [TRAVEL_LINE, DUES_LINE]);
        expect(await deliverMessages(server, league.official)).toMatchObject({
            pushes: [],
            mails: [{ to: league.official.email }],
        });
    });

    it('is e-mailed, without a push, to a revoked official', async () => {
        await registerPushToken(league.official);
        await revokeOfficial(league);
        await createIssuedStub(league, [TRAVEL_LINE, DUES_LINE]);
        expect(await deliverMessages(server, league.official)).toMatchObject({
            pushes: [],
            mails: [{ to: league.official.email }],
        });
    });
});

describe('an invite', () => {
    async function inviteOfficial() {
        const invite = await createInvite(league, generateEmail());
        return { id: invite.id, email: invite.invited_email };
    }

    it('is e-mailed with the inviter, the organization and the role', async () => {
        const { mails } = await deliverMessages(server, await inviteOfficial());
        expect(mails).toMatchObject([
            {
                replyTo: [league.assigner.email],
                text: expect.stringContaining('Alex Rivera invited you to join Valley Youth Soccer as an official.'),
            },
        ]);
    });

    it('is not e-mailed once it has been withdrawn', async () => {
        const invite = await inviteOfficial();
        await league.assigner.api.post(`/memberships/${invite.id}/revoke`).expect(200);
        expect((await deliverMessages(server, invite)).mails).toEqual([]);
    });
});
