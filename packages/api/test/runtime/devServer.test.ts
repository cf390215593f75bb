import { createServer } from 'node:net';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listenOnLoopback, LOOPBACK, POLLING } from '../support/loopback.js';
import { EntryProcess } from '../support/serverProcess.js';

const DEMO_START_TIMEOUT_MS = 180_000;

describe('the temporary server with demo data', () => {
    let serverProcess: EntryProcess;
    let url: string;

    beforeAll(async () => {
        serverProcess = new EntryProcess(['dev/temporaryServer.ts', '--demo'], {});
        const [line] = await serverProcess.waitForOutput(/^{.+}\n/, DEMO_START_TIMEOUT_MS);
        url = JSON.parse(line).url;
    }, DEMO_START_TIMEOUT_MS);

    afterAll(() => serverProcess.sendSignal('SIGTERM'));

    async function signIn(email: string) {
        const { body } = await supertest(url).post('/dev/sign-in').send({ email }).expect(200);
        const api = supertest.agent(url).auth(body.token, { type: 'bearer' });
        const sync = (await api.get('/sync').expect(200)).body;
        return { api, sync, ownAssignments: sync.assignments.filter((assignment) => assignment.user_id === body.user.id) };
    }

    it('lists the three demo accounts', async () => {
        const { body } = await supertest(url).get('/dev/accounts').expect(200);
        expect(body.map((account) => account.label)).toEqual(['Assigner', 'Official', 'Both']);
    });

    it('gives the official three games to answer', async () => {
        const { ownAssignments } = await signIn('dana@example.com');
        expect(ownAssignments.filter((assignment) => assignment.can_answer)).toHaveLength(3);
    });

    it('gives the official pay in every state', async () => {
        const { ownAssignments } = await signIn('dana@example.com');
        const payStatuses = new Set(ownAssignments.map((assignment) => assignment.pay_status));
        expect(payStatuses).toEqual(new Set(['none', 'expected', 'fee_expected', 'paid']));
    });

    it('gives the assigner flagged games and games to complete', async () => {
        const { api, sync } = await signIn('alex@example.com');
        const { body } = await api.get('/dashboard').query({ org_id: sync.organizations[0].id }).expect(200);
        expect(body.flagged_count).toBeGreaterThan(0);
        expect(body.needs_completion_count).toBeGreaterThan(0);
    });

    it('sends none of the invites that the demo data queued', async () => {
        const { body } = await supertest(url).get('/dev/mail').query({ to: 'jordan.lee@example.com' }).expect(200);
        expect(body).toEqual([]);
    });

    it('records the mail of a sign-in code', async () => {
        await supertest(url).post('/auth/code').send({ email: 'new@example.com' }).expect(204);
        const { body } = await supertest(url).get('/dev/mail').query({ to: 'new@example.com' }).expect(200);
        expect(body).toMatchObject([{ subject: expect.stringMatching(/^\d{6} /) }]);
    });

    it('records pushes, and skips those that the caller has received', async () => {
        const assigner = await signIn('alex@example.com');
        await assigner.api.put('/me/push-token').send({ push_id: 'dev-token', platform: 'ios' }).expect(204);
        const { api, ownAssignments } = await signIn('sam@example.com');
        await api.post(`/assignments/${ownAssignments.find((assignment) => assignment.can_answer).id}/decline`).expect(200);

        const getTitles = async (after: number) => {
            const { body } = await supertest(url).get('/dev/pushes').query({ token: 'dev-token', after }).expect(200);
            return body.map((push) => push.title);
        };
        await expect.poll(() => getTitles(0), POLLING).toContain('Assignment declined');
        expect(await getTitles((await getTitles(0)).length)).not.toContain('Assignment declined');
    });

    it('lets a browser read the ETag', async () => {
        const { headers } = await supertest(url).get('/health').set('Origin', 'http://localhost:8081');
        expect(headers).toMatchObject({
            'access-control-allow-origin': '*',
            'access-control-expose-headers': expect.stringContaining('ETag'),
        });
    });
});

it('says in two lines what to set when PostgreSQL is unreachable', async () => {
    const refusingServer = createServer((socket) => socket.destroy());
    const port = await listenOnLoopback(refusingServer);
    const serverProcess = new EntryProcess(['dev/server.ts'], { DATABASE_URL: `postgres://${LOOPBACK}:${port}/whistlebook_dev` });
    expect(await serverProcess.exitCode).toBe(1);
    refusingServer.close();
    expect(serverProcess.output).toMatch(/^Cannot use PostgreSQL .+\n.+DATABASE_URL=.+\n$/);
});
