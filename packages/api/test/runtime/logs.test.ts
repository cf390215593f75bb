import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { serializeError } from '../../src/config/logger.js';
import { extractSignInCode, generateEmail } from '../support/accountFactories.js';
import { setUpDeployment } from '../support/deployment.js';
import { createLeague, type TestLeague } from '../support/factories.js';
import { createGatewayResponder } from '../support/gatewayMock.js';
import { registerPushToken } from '../support/jobs.js';
import { LOOPBACK, POLLING } from '../support/loopback.js';
import { SMTP_PASSWORD } from '../support/smtpSink.js';

const deployment = setUpDeployment(1);
const { fixtures, processes } = deployment;
let league: TestLeague;
let outputOffset: number;

beforeEach(async () => {
    league = await createLeague(fixtures);
    outputOffset = processes[0].output.length;
});

/** Waits for `expectedText` and returns this test's output, without the numbers that could match a code by chance. */
async function getLogContaining(expectedText: string) {
    const getLog = () => processes[0].output.slice(outputOffset).replace(/"(time|pid)":\d+/g, '');
    await expect.poll(getLog, POLLING).toContain(expectedText);
    return getLog();
}

function findSecrets(log: string, secrets: string[]) {
    return secrets.filter((secret) => log.includes(secret));
}

describe('the production log', () => {
    it('holds no e-mail address, IP address, code or token after a sign-in', async () => {
        const email = generateEmail();
        await processes[0].createClient().post('/auth/code').send({ email }).expect(204);
        const code = extractSignInCode(deployment.smtp.getMails(email)[0]);
        const { body } = await processes[0].createClient().post('/auth/verify').send({ email, code }).expect(200);
        await deployment.openSocket(processes[0], body);
        await processes[0].createClient(body).get('/sync').expect(200);
        expect(findSecrets(await getLogContaining('"route":"/sync"'), [email, LOOPBACK, code, body.token])).toEqual([]);
    });

    it('holds the template of a calendar link and not its token', async () => {
        const { body } = await processes[0].createClient(league.official).post('/me/calendar-feed');
        const { pathname } = new URL(body.url);
        await processes[0].createClient().get(pathname).expect(200);
        await processes[0].createClient().get(`${pathname}/unknown`).expect(404);
        const log = await getLogContaining('"route":null,"status":404');
        expect(log).toContain('/:token/');
        expect(log).not.toContain(pathname.split('/')[2]);
    });

    it('holds no search term', async () => {
        const query = { org_id: league.orgId, search: 'Ortiz' };
        await processes[0].createClient(league.assigner).get('/memberships').query(query).expect(200);
        expect(await getLogContaining('"route":"/memberships"')).not.toContain('Ortiz');
    });

    it('holds no value of a row that PostgreSQL rejects', async () => {
        await sql`ALTER TABLE officiating_roles ADD CONSTRAINT test_failure CHECK (name <> 'Rejected')`.execute(fixtures.db);
        onTestFinished(() => sql`ALTER TABLE officiating_roles DROP CONSTRAINT test_failure`.execute(fixtures.db));
        const role = { org_id: league.orgId, name: 'Rejected', base_rate_cents: 7654321 };
        await processes[0].createClient(league.assigner).post('/officiating-roles').send(role).expect(500);
        const log = await getLogContaining('"status":500');
        expect(log).toContain('"constraint":"test_failure"');
        expect(findSecrets(log, ['Rejected', '7654321'])).toEqual([]);
    });

    it('holds no address or token that a failed delivery quotes', async () => {
        const pushToken = await registerPushToken(league.official);
        deployment.gateway.respond = createGatewayResponder(1, [{ type: 'failed-push', error: `Cannot send to ${pushToken}` }]);
        deployment.smtp.isRefusing = true;
        await processes[0].createClient().post('/auth/code').send({ email: league.official.email }).expect(503);
        await deployment.saveGame(processes[0], league).expect(201);
        const log = await getLogContaining('Job failed');
        expect(log).toContain('"responseCode":451');
        expect(findSecrets(log, [league.official.email, pushToken, SMTP_PASSWORD])).toEqual([]);
    });
});

it('does not mistake a line of an error’s message for a stack frame', () => {
    const description = JSON.stringify(serializeError(new Error('Invalid note:\n    at dana@example.com')));
    expect(description).toContain('logs.test.ts');
    expect(description).not.toContain('dana@example.com');
});
