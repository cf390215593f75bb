import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { JOB_CONCURRENCY, STALE_LOCK_AGE_MS } from '../../src/jobs/runner.js';
import { setUpDeployment } from '../support/deployment.js';
import { createLeague, type TestLeague } from '../support/factories.js';
import { getJobs } from '../support/jobs.js';
import { POLLING } from '../support/loopback.js';

const WRITER_COUNT = 3;

const deployment = setUpDeployment(2);
const { fixtures, processes } = deployment;

/** Stands in for the two minutes after which the locks of a killed process count as stale. */
async function ageJobLocks() {
    await sql`
        UPDATE graphile_worker._private_jobs SET locked_at = locked_at - ${STALE_LOCK_AGE_MS} * interval '1 millisecond'
    `.execute(fixtures.db);
}

async function getMailedLeagueEvents(league: TestLeague) {
    await ageJobLocks();
    return deployment.smtp.getMails(league.official.email).map((mail) => /Match \d+/.exec(mail.text)?.[0]);
}

/** Saves games on the first process from several writers, and kills it. Returns the acknowledged games' league_event. */
async function killDuringWrites(league: TestLeague, minAcknowledgedCount: number) {
    const acknowledged = [];
    let nextIndex = 0;
    const writeUntilKilled = async () => {
        while (acknowledged.length < minAcknowledgedCount) {
            const gameIndex = nextIndex++;
            const response = await deployment
                .saveGame(processes[0], league, gameIndex, { league_event: `Match ${gameIndex}` })
                .expect(201);
            acknowledged.push(response.body.league_event);
        }
        await processes[0].sendSignal('SIGKILL');
    };
    await Promise.allSettled(Array.from({ length: WRITER_COUNT }, writeUntilKilled));
    expect(processes[0].isRunning).toBe(false);
    return acknowledged;
}

async function getLockWaiterCount() {
    const { rows } = await sql`
        SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'
    `.execute(fixtures.db);
    return rows.length;
}

describe('SIGKILL', () => {
    it('loses no acknowledged write and none of their notifications', async () => {
        const league = await createLeague(fixtures);
        const acknowledged = await killDuringWrites(league, 15);

        const games = await processes[1].createClient(league.assigner).get('/games').query({ org_id: league.orgId }).expect(200);
        expect(games.body.items.map((game) => game.league_event)).toEqual(expect.arrayContaining(acknowledged));
        await expect.poll(() => getMailedLeagueEvents(league), POLLING).toEqual(expect.arrayContaining(acknowledged));
    });

    it('leaves the jobs in progress to the other process, once their locks are stale', async () => {
        const league = await createLeague(fixtures);
        const leagueEvents = Array.from({ length: JOB_CONCURRENCY + 1 }, (_, index) => `Match ${index}`);
        deployment.smtp.holdMails();
        for (const [index, leagueEvent] of leagueEvents.entries()) {
            await deployment.saveGame(processes[0], league, index, { league_event: leagueEvent }).expect(201);
        }
        // One process cannot hold them all, so each process has a job in progress.
        await expect.poll(() => deployment.smtp.heldCount, POLLING).toBeGreaterThanOrEqual(leagueEvents.length);

        await processes[0].sendSignal('SIGKILL');
        deployment.smtp.releaseMails();

        await expect.poll(() => getMailedLeagueEvents(league), POLLING).not.toEqual([]);
        await expect.poll(() => getJobs(fixtures), POLLING).toEqual([]);
    });
});

describe('SIGTERM', () => {
    it('finishes the request in progress and exits with status 0', async () => {
        const league = await createLeague(fixtures);
        const lockHolder = await fixtures.db.startTransaction().execute();
        await lockHolder.selectFrom('organizations').select('id').where('id', '=', league.orgId).forUpdate().execute();
        const status = deployment.saveGame(processes[0], league).then((response) => response.status);
        await expect.poll(getLockWaiterCount, POLLING).toBeGreaterThan(0);

        const exitCode = processes[0].sendSignal('SIGTERM');
        await processes[0].waitForOutput(/"msg":"Stopping"/);
        await lockHolder.commit().execute();

        expect(await status).toBe(201);
        expect(await exitCode).toBe(0);
    });

    it('closes the sockets with code 1001, on which the app reconnects', async () => {
        const { official } = await createLeague(fixtures);
        const { closeCode } = await deployment.openSocket(processes[0], official);
        await processes[0].sendSignal('SIGTERM');
        expect(await closeCode).toBe(1001);
    });
});
