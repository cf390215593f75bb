import { beforeEach, describe, expect, it } from 'vitest';
import { enqueueJobs } from '../../src/jobs/queue.js';
import { JOB_CONCURRENCY } from '../../src/jobs/runner.js';
import { setUpDeployment } from '../support/deployment.js';
import { openSocket } from '../support/eventSocket.js';
import { createGame, createLeague, type TestLeague } from '../support/factories.js';
import { getJobs, registerPushToken } from '../support/jobs.js';
import { POLLING } from '../support/loopback.js';

const deployment = setUpDeployment(2);
const { fixtures, processes } = deployment;
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(fixtures);
});

async function getHealthStatuses() {
    const responses = await Promise.all(processes.map((serverProcess) => serverProcess.createClient().get('/health')));
    return responses.map((response) => response.status);
}

async function restoreDatabase() {
    deployment.databaseProxy.reconnect();
    await expect.poll(getHealthStatuses, POLLING).toEqual([200, 200]);
}

/** Queues notifications until every job worker of both processes waits for the SMTP server. */
async function occupyAllWorkers() {
    const busyLeague = await createLeague(fixtures);
    const workerCount = processes.length * JOB_CONCURRENCY;
    deployment.smtp.holdMails((mail) => mail.recipients.includes(busyLeague.official.email));
    const game = await createGame(fixtures, busyLeague);
    const events = [{ type: 'answer_reminder', assignment_id: game.assignments[0].id }];
    const payload = { org_id: busyLeague.orgId, user_id: busyLeague.official.id, actor_id: null, events };
    await enqueueJobs(fixtures.db, 'send_notification', Array(2 * workerCount).fill(payload));
    await expect.poll(() => deployment.smtp.heldCount, POLLING).toBeGreaterThanOrEqual(workerCount);
}

function getOfficialMails() {
    return deployment.smtp.getMails(league.official.email);
}

describe('a mail outage', () => {
    it('lets a save succeed, and its notification follows', async () => {
        deployment.smtp.isRefusing = true;
        await deployment.saveGame(processes[0], league).expect(201);
        await expect.poll(() => getJobs(fixtures), POLLING).toMatchObject([{ last_error: expect.any(String) }]);

        deployment.smtp.isRefusing = false;
        await expect.poll(getOfficialMails, POLLING).toHaveLength(1);
    });

    it('answers a request for a sign-in code with 503', async () => {
        deployment.smtp.isRefusing = true;
        const response = await processes[0].createClient().post('/auth/code').send({ email: league.official.email }).expect(503);
        expect(response.body).toMatchObject({ code: 'service_unavailable', message: expect.stringContaining('e-mail') });
    });
});

it('mails a sign-in code while every job worker is busy with notifications', async () => {
    await occupyAllWorkers();
    await processes[0].createClient().post('/auth/code').send({ email: league.official.email }).expect(204);
    expect(getOfficialMails()).toHaveLength(1);
});

it('lets a save succeed during a gateway outage, and e-mails its notification', async () => {
    await registerPushToken(league.official);
    deployment.gateway.respond = (response) => response.destroy();
    await deployment.saveGame(processes[0], league).expect(201);
    await expect.poll(getOfficialMails, POLLING).toHaveLength(1);
});

describe('a database outage', () => {
    it('makes requests answer 503 until it ends', async () => {
        deployment.databaseProxy.disconnect();
        expect(await getHealthStatuses()).toEqual([503, 503]);
        const refusal = await deployment.saveGame(processes[0], league).expect(503);
        expect(refusal.body.code).toBe('service_unavailable');

        await restoreDatabase();
        await deployment.saveGame(processes[0], league).expect(201);
    });

    it('closes a new socket with 1013, which does not sign the user out', async () => {
        deployment.databaseProxy.disconnect();
        const { authenticate, closeCode } = await openSocket(processes[0].url, { ca: deployment.certificate.cert });
        authenticate(league.official.token);
        expect(await closeCode).toBe(1013);
    });

    it('tells an open socket afterwards of a change that it missed', async () => {
        const { messages } = await deployment.openSocket(processes[0], league.assigner);
        deployment.databaseProxy.disconnect();
        await createGame(fixtures, league);

        await restoreDatabase();
        await expect.poll(() => messages, POLLING).toContainEqual({ type: 'changed', org_id: league.orgId });
    });

    it('closes a socket afterwards whose session ended meanwhile', async () => {
        const { closeCode } = await deployment.openSocket(processes[0], league.official);
        deployment.databaseProxy.disconnect();
        await league.official.api.post('/auth/sign-out').expect(204);

        await restoreDatabase();
        expect(await closeCode).toBe(4401);
    });

    it('does not stop the job workers, even if they could not record their results', async () => {
        await occupyAllWorkers();
        const outputLengths = processes.map(({ output }) => output.length);
        deployment.databaseProxy.disconnect();
        deployment.smtp.releaseMails();
        for (const [index, serverProcess] of processes.entries()) {
            await expect
                .poll(() => serverProcess.output.slice(outputLengths[index]), POLLING)
                .toContain('Job runner is restarting');
        }

        await restoreDatabase();
        await deployment.saveGame(processes[0], league).expect(201);
        await expect.poll(getOfficialMails, POLLING).toHaveLength(1);
    });
});
