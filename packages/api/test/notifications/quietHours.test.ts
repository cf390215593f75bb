import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { getLocalInstant } from '../support/availabilityFactories.js';
import { createGame, type TestLeague } from '../support/factories.js';
import { deliverMessages, discardQueuedJobs, makeJobsDue, runQueuedJobs } from '../support/jobs.js';
import { createLeagueWithPushTokens, queueEvents } from '../support/notificationFactories.js';
import { setUpTestServer } from '../support/testServer.js';

// Later than the database's clock, which decides when a job is due.
const EVENING = getLocalInstant('21:00', '2099-03-14');
const NEXT_MORNING = getLocalInstant('07:00', '2099-03-15');

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    server.clock.setTime(EVENING);
    league = await createLeagueWithPushTokens(server);
});

describe('a reminder that reaches delivery at 21:00', () => {
    beforeEach(async () => {
        const game = await createGame(server, league);
        await discardQueuedJobs(server);
        await queueEvents(server, league, league.official, [{ type: 'answer_reminder', assignment_id: game.assignments[0].id }]);
    });

    it('is not sent', async () => {
        expect(await deliverMessages(server, league.official)).toEqual({ pushes: [], mails: [] });
    });

    it('is queued again for 07:00', async () => {
        await runQueuedJobs(server);
        const { rows } = await sql`SELECT run_at FROM graphile_worker.jobs`.execute(server.db);
        expect(rows).toEqual([{ run_at: new Date(NEXT_MORNING) }]);
    });

    it('is sent once at 07:00', async () => {
        await runQueuedJobs(server);
        server.clock.setTime(NEXT_MORNING);
        await makeJobsDue(server);
        const { pushes } = await deliverMessages(server, league.official);
        expect(pushes).toMatchObject([{ title: 'Reminder: a game needs your answer' }]);
    });
});

describe('an assignment at 21:00', () => {
    it('is sent at once', async () => {
        await createGame(server, league);
        const { pushes } = await deliverMessages(server, league.official);
        expect(pushes).toMatchObject([{ title: 'New game to answer' }]);
    });
});
