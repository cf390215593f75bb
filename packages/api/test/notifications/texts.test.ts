import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, getTimeInHours, type TestLeague, type TestUser } from '../support/factories.js';
import { deliverMessages, discardQueuedJobs } from '../support/jobs.js';
import { createLeagueWithPushTokens, queueEvents } from '../support/notificationFactories.js';
import { completeGame, createIssuedStub, createWorkedGame, DUES_LINE, TRAVEL_LINE } from '../support/payFactories.js';
import { cancelGame, postAssign, postDecline, putGame } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const GAME_TEXT = 'U16 Boys · Wed, Mar 17, 12:00 PM · Riverside Park';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeagueWithPushTokens(server);
});

async function getOnlyPush(user: TestUser) {
    const { pushes } = await deliverMessages(server, user);
    expect(pushes).toHaveLength(1);
    return pushes[0];
}

async function createSettledGame(values = {}) {
    const game = await createAcceptedGame(server, league, values);
    await discardQueuedJobs(server);
    return game;
}

describe('a notification of one event', () => {
    it('names the role, the local time and the venue of a new assignment, and opens it', async () => {
        const game = await createGame(server, league);
        expect(await getOnlyPush(league.official)).toMatchObject({
            title: 'New game to answer',
            body: `Referee, ${GAME_TEXT}.`,
            target: { screen: 'assignment', org_id: league.orgId, id: game.assignments[0].id },
        });
    });

    it('names the teams and the field when the game has them', async () => {
        await createGame(server, league, { home_team: 'Hawks', away_team: 'Rovers', playing_field_name: 'Field 2' });
        const { body } = await getOnlyPush(league.official);
        expect(body).toBe('Referee, U16 Boys (Hawks vs Rovers) · Wed, Mar 17, 12:00 PM · Riverside Park, Field 2.');
    });

    it('tells a replaced official which game was taken away', async () => {
        const game = await createSettledGame();
        await postAssign(league, game.assignments[0], { user_id: league.otherOfficial.id }).expect(200);
        expect(await getOnlyPush(league.official)).toMatchObject({
            title: 'You’re no longer on this game',
            body: `Referee, ${GAME_TEXT}.`,
            target: { screen: 'schedule' },
        });
    });

    it('gives a replaced official the time that they knew when the game also moved', async () => {
        const game = await createSettledGame();
        const slot = {
            assignment_id: game.assignments[0].id,
            officiating_role_id: league.referee.id,
            user_id: league.otherOfficial.id,
        };
        await putGame(league, game, { starts_at: getTimeInHours(server, 96), slots: [slot] }).expect(200);
        expect((await getOnlyPush(league.official)).body).toBe(`Referee, ${GAME_TEXT}.`);
    });

    it('gives the old and new start and venue', async () => {
        await putGame(league, await createSettledGame(), { starts_at: getTimeInHours(server, 74), venue_name: 'Oak Hill' }).expect(
            200
        );
        const { body } = await getOnlyPush(league.official);
        expect(body).toContain('Start changed from Wed, Mar 17, 12:00 PM to Wed, Mar 17, 2:00 PM.');
        expect(body).toContain('Venue changed from Riverside Park to Oak Hill.');
    });

    it('asks for a new answer when the game moved', async () => {
        await putGame(league, await createSettledGame(), { starts_at: getTimeInHours(server, 74), venue_name: 'Oak Hill' }).expect(
            200
        );
        const { body } = await getOnlyPush(league.official);
        expect(body).toContain('Please accept or decline.');
    });

    it('asks for no answer when only the notes changed', async () => {
        await putGame(league, await createSettledGame(), { notes: 'Bring flags' }).expect(200);
        expect((await getOnlyPush(league.official)).body).toBe(`The details were updated. Referee, ${GAME_TEXT}.`);
    });

    it('states the fee of a cancellation', async () => {
        const game = await createSettledGame();
        await cancelGame(league, game, { fee_percent: 50 });
        expect(await getOnlyPush(league.official)).toMatchObject({
            title: 'Game canceled',
            body: `Referee, ${GAME_TEXT}. You’ll be paid a cancellation fee of $22.50.`,
        });
    });

    it('tells the assigner who declined and why, and opens the game', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0], { reason: 'Away' }).expect(200);
        expect(await getOnlyPush(league.assigner)).toMatchObject({
            body: `Dana Ortiz declined Referee, ${GAME_TEXT}. Reason: “Away”`,
            target: { screen: 'game', id: game.id },
        });
    });

    it('states the amount earned for a completed game', async () => {
        await createWorkedGame(server, league);
        expect(await getOnlyPush(league.official)).toMatchObject({
            title: 'Game completed',
            body: expect.stringContaining('You earned $45.00.'),
        });
    });

    it('asks an official who worked without answering to confirm', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -3) });
        await discardQueuedJobs(server);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        expect((await getOnlyPush(league.official)).title).toBe('Did you work this game?');
    });

    it('states the net amount and the period of a stub, and opens it', async () => {
        const stub = await createIssuedStub(league, [TRAVEL_LINE, DUES_LINE]);
        expect(await getOnlyPush(league.official)).toMatchObject({
            body: '$5.00 from Valley Youth Soccer for Mar 1, 2027 to Mar 14, 2027.',
            target: { screen: 'stub', id: stub.id },
        });
    });

    it('names the open roles of a flagged game', async () => {
        const game = await createGame(server, league, { slots: [{ officiating_role_id: league.linesman.id, user_id: null }] });
        await queueEvents(server, league, league.assigner, [{ type: 'flag_reminder', game_id: game.id }]);
        expect((await getOnlyPush(league.assigner)).body).toBe(`${GAME_TEXT}. Open: Linesman.`);
    });
});

describe('a notification of several events', () => {
    it('counts the new games in one message, which opens the review screen', async () => {
        const events = [];
        for (let gameIndex = 0; gameIndex < 12; gameIndex++) {
            const game = await createGame(server, league, { starts_at: getTimeInHours(server, 72 + 2 * gameIndex) });
            events.push({ type: 'assigned', assignment_id: game.assignments[0].id });
        }
        await discardQueuedJobs(server);
        await queueEvents(server, league, league.official, events);
        expect(await getOnlyPush(league.official)).toMatchObject({
            title: '12 new games to answer',
            body: expect.stringMatching(/\nAnd 9 more\.$/),
            target: { screen: 'review' },
        });
    });

    it('adds up the amounts of completed games', async () => {
        const games = [];
        for (const hourCount of [-6, -3]) {
            const game = await createSettledGame({ starts_at: getTimeInHours(server, hourCount) });
            games.push({ game_id: game.id, worked_assignment_ids: [game.assignments[0].id] });
        }
        await league.assigner.api.post('/games/complete').send({ org_id: league.orgId, games }).expect(200);
        expect((await getOnlyPush(league.official)).title).toBe('2 games completed: you earned $90.00');
    });

    it('labels each line when the events differ in type', async () => {
        const acceptedGame = await createSettledGame();
        const pendingGame = await createGame(server, league, { starts_at: getTimeInHours(server, 96) });
        await discardQueuedJobs(server);
        await queueEvents(server, league, league.official, [
            { type: 'assigned', assignment_id: pendingGame.assignments[0].id },
            { type: 'game_reminder', assignment_id: acceptedGame.assignments[0].id },
        ]);
        expect(await getOnlyPush(league.official)).toMatchObject({
            title: '2 schedule updates',
            body: expect.stringMatching(/^Reminder: you have a game coming up – .+\nNew game to answer – .+$/),
        });
    });
});

it('keeps a push within 4,096 bytes when every name has its greatest length', async () => {
    const name = '球'.repeat(120);
    const game = await createSettledGame({ venue_name: name, playing_field_name: name, league_event: name, home_team: name });
    await putGame(league, game, { venue_name: '場'.repeat(200), away_team: '隊'.repeat(200) }).expect(200);
    expect(Buffer.byteLength(JSON.stringify(await getOnlyPush(league.official)))).toBeLessThan(4096);
});
