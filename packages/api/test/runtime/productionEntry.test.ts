import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/postgres.js';
import { extractSignInCode } from '../support/accountFactories.js';
import { setUpDeployment } from '../support/deployment.js';
import { openAuthenticatedSocket, openSocket } from '../support/eventSocket.js';
import { createLeague, createUser } from '../support/factories.js';
import { registerPushToken } from '../support/jobs.js';
import { POLLING } from '../support/loopback.js';
import { EntryProcess, type ProductionProcess } from '../support/serverProcess.js';

const WITHOUT_TLS = { TLS_CERT_FILE: '', TLS_KEY_FILE: '' };
const FORWARDED_HTTPS = { 'X-Forwarded-Proto': 'https' };

const deployment = setUpDeployment(1);
const { fixtures, processes } = deployment;

describe('with TLS', () => {
    it('sends HSTS', async () => {
        const response = await processes[0].createClient().get('/health').expect(200);
        expect(response.headers['strict-transport-security']).toContain('max-age=31536000');
    });

    it('does not answer plain HTTP', async () => {
        await expect(supertest(processes[0].url.replace('https:', 'http:')).get('/health')).rejects.toMatchObject({
            code: 'ECONNRESET',
        });
    });

    it('has no dev routes', async () => {
        const response = await processes[0].createClient().post('/dev/sign-in').send({ email: 'alex@example.com' });
        expect(response.status).toBe(404);
    });

    it('signs in with a code that was mailed over SMTP', async () => {
        const email = 'new@example.com';
        await processes[0].createClient().post('/auth/code').send({ email }).expect(204);
        const code = extractSignInCode(deployment.smtp.getMails(email)[0]);
        const response = await processes[0].createClient().post('/auth/verify').send({ email, code }).expect(200);
        expect(response.body.user.email).toBe(email);
    });

    it('pushes an assignment through the gateway', async () => {
        const league = await createLeague(fixtures);
        const token = await registerPushToken(league.official);
        await deployment.saveGame(processes[0], league).expect(201);
        await expect
            .poll(() => deployment.gateway.getNotifications(token), POLLING)
            .toMatchObject([{ title: 'New game to answer' }]);
    });
});

describe('with TRUST_PROXY', () => {
    let proxiedProcess: ProductionProcess | undefined;

    function getProxiedProcess() {
        proxiedProcess ??= deployment.spawnProcess({ ...WITHOUT_TLS, TRUST_PROXY: 'loopback' });
        return proxiedProcess.waitUntilListening();
    }

    it('serves a request that reached the proxy by HTTPS', async () => {
        const response = await (await getProxiedProcess()).createClient().get('/health').set(FORWARDED_HTTPS);
        expect(response.status).toBe(200);
    });

    it('refuses any other request', async () => {
        const response = await (await getProxiedProcess()).createClient().get('/health').expect(403);
        expect(response.body.code).toBe('https_required');
    });

    it('accepts a socket that reached the proxy by HTTPS', async () => {
        const { token } = await createUser(fixtures);
        const { messages } = await openAuthenticatedSocket((await getProxiedProcess()).url, token, { headers: FORWARDED_HTTPS });
        expect(messages).toEqual([{ type: 'ready' }]);
    });

    it('refuses any other socket', async () => {
        await expect(openSocket((await getProxiedProcess()).url)).rejects.toThrow('403');
    });
});

describe('start-up', () => {
    it('fails with neither TLS nor TRUST_PROXY', async () => {
        const serverProcess = deployment.spawnProcess(WITHOUT_TLS);
        expect(await serverProcess.exitCode).toBe(1);
        expect(serverProcess.output).toMatch(/^Set TLS_CERT_FILE and TLS_KEY_FILE .* or TRUST_PROXY .*\n$/);
    });

    it('fails on an empty database until the migration entry has run', async () => {
        const database = await createTemporaryDatabase();
        onTestFinished(database.drop);
        const settings = { DATABASE_URL: database.url };

        const refusedProcess = deployment.spawnProcess(settings);
        expect(await refusedProcess.exitCode).toBe(1);
        expect(refusedProcess.output).toContain('npm run migrate');

        expect(await new EntryProcess(['src/migrate.ts'], settings).exitCode).toBe(0);
        const serverProcess = await deployment.spawnProcess(settings).waitUntilListening();
        await serverProcess.createClient().get('/health').expect(200);
    });

    it('waits for a database that is unreachable', async () => {
        deployment.databaseProxy.disconnect();
        const client = (await deployment.spawnProcess().waitUntilListening()).createClient();
        await client.get('/health').expect(503);

        deployment.databaseProxy.reconnect();
        await client.get('/health').expect(200);
    });
});
