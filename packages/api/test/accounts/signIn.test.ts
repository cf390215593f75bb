import { createHash } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { sendSignInCode } from '../../src/services/accounts/signInCodes.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';
import { extractSignInCode, generateEmail, getSortedStatuses } from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

function requestCode(email) {
    return server.createClient().post('/auth/code').send({ email });
}

function verifyCode(email, code) {
    return server.createClient().post('/auth/verify').send({ email, code });
}

async function receiveCode(email) {
    await requestCode(email).expect(204);
    return extractSignInCode(server.mailer.messages.at(-1));
}

function getWrongCode(code) {
    return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}

function requestCodes(email, requestCount) {
    return Promise.all(Array.from({ length: requestCount }, () => requestCode(email)));
}

function submitWrongCodes(email, code, attemptCount) {
    return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, getWrongCode(code))));
}

describe('POST /auth/code', () => {
    it('answers a known and an unknown address alike', async () => {
        const user = await createUser(server);
        const known = await requestCode(user.email);
        const unknown = await requestCode(generateEmail());
        expect([known.status, known.text]).toEqual([204, '']);
        expect([unknown.status, unknown.text]).toEqual([204, '']);
    });

    it('creates no account before the code is verified', async () => {
        const email = generateEmail();
        await receiveCode(email);
        expect(await server.db.selectFrom('users').select('id').where('email', '=', email).execute()).toEqual([]);
    });

    it('stores a hash that cannot be verified without AUTH_SECRET', async () => {
        const email = generateEmail();
        await sendSignInCode({ ...server.context, authSecret: 'another-secret' }, email, '192.0.2.1');
        await verifyCode(email, extractSignInCode(server.mailer.messages.at(-1))).expect(400);
    });

    it('holds no lock on the address while the mail is pending', async () => {
        const email = generateEmail();
        vi.spyOn(server.mailer, 'send').mockImplementation(async (message) => {
            await verifyCode(email, extractSignInCode(message)).expect(200);
        });
        await requestCode(email).expect(204);
    });

    it('sends 5 of 20 concurrently requested codes', async () => {
        const email = generateEmail();
        await requestCodes(email, 20);
        expect(server.mailer.messages.filter((message) => message.to === email)).toHaveLength(5);
    });

    it('gives the seconds until the hourly limit ends in Retry-After', async () => {
        const email = generateEmail();
        await requestCodes(email, 5);
        server.clock.advanceBy(20 * MINUTE_MS);
        const response = await requestCode(email).expect(429);
        expect(response.headers['retry-after']).toBe('2400');
    });

    it('returns 429 for the 16th code of a day from one IP address', async () => {
        const email = generateEmail();
        for (let hour = 0; hour < 3; hour++) {
            expect(getSortedStatuses(await requestCodes(email, 5))).toEqual(Array(5).fill(204));
            server.clock.advanceBy(HOUR_MS);
        }
        await requestCode(email).expect(429);
    });

    it('still serves an IP address after another one has reached its limit', async () => {
        const email = generateEmail();
        for (let index = 0; index < 5; index++) await sendSignInCode(server.context, email, '192.0.2.1');
        await requestCode(email).expect(204);
    });

    it('returns 429 for the 41st code of a day from any IP address', async () => {
        const email = generateEmail();
        for (let index = 0; index < 40; index++) await sendSignInCode(server.context, email, `192.0.2.${index}`);
        const response = await requestCode(email).expect(429);
        expect(response.headers['retry-after']).toBe(String(DAY_MS / 1000));
    });
});

describe('POST /auth/code while mail fails', () => {
    function failMail(beforeFailure: (message) => unknown = () => undefined) {
        vi.spyOn(server.context.logger, 'error').mockReturnValue();
        return vi.spyOn(server.mailer, 'send').mockImplementation(async (message) => {
            await beforeFailure(message);
            throw new Error('SMTP connection refused');
        });
    }

    it('returns 503', async () => {
        failMail();
        const response = await requestCode(generateEmail()).expect(503);
        expect(response.body.message).toContain('couldn’t send the e-mail');
    });

    it('does not count the unsent codes toward the limit', async () => {
        const email = generateEmail();
        const send = failMail();
        await requestCodes(email, 5);
        send.mockRestore();
        await requestCode(email).expect(204);
    });

    it('counts an unsent code that was attempted while its mail was pending', async () => {
        const email = generateEmail();
        failMail((message) => verifyCode(email, getWrongCode(extractSignInCode(message))));
        for (let index = 0; index < 5; index++) await requestCode(email).expect(503);
        await requestCode(email).expect(429);
    });
});

describe('POST /auth/verify', () => {
    it('creates an account without a name at the first sign-in', async () => {
        const email = generateEmail();
        const { body } = await verifyCode(email, await receiveCode(email)).expect(200);
        expect(body.user).toEqual({
            id: expect.any(String),
            email,
            display_name: null,
            notifications_enabled: true,
            push_id: null,
            has_calendar_feed: false,
        });
    });

    it('returns a token that authenticates requests', async () => {
        const email = generateEmail();
        const { body } = await verifyCode(email, await receiveCode(email)).expect(200);
        await server.createClient(body.token).patch('/me').expect(200);
    });

    it('stores only the hash of the token', async () => {
        const email = generateEmail();
        const { body } = await verifyCode(email, await receiveCode(email)).expect(200);
        const sessions = await server.db.selectFrom('sessions').select('token_hash').where('user_id', '=', body.user.id).execute();
        expect(sessions).toEqual([{ token_hash: createHash('sha256').update(body.token).digest() }]);
    });

    it('finds the account whatever the case and padding of the address', async () => {
        const user = await createUser(server);
        const { body } = await verifyCode(` ${user.email?.toUpperCase()} `, await receiveCode(user.email)).expect(200);
        expect(body.user.id).toBe(user.id);
    });

    it('accepts a code that contains spaces', async () => {
        const email = generateEmail();
        const code = await receiveCode(email);
        await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
    });

    it('refuses the code of another address', async () => {
        await verifyCode(generateEmail(), await receiveCode(generateEmail())).expect(400);
    });

    it('reports the attempts left after a wrong code', async () => {
        const email = generateEmail();
        const { body } = await verifyCode(email, getWrongCode(await receiveCode(email))).expect(400);
        expect(body).toMatchObject({
            code: 'code_invalid',
            message: 'That code doesn’t match. 4 tries left.',
            details: { attempts_left: 4 },
        });
    });

    it('accepts the right code on the fifth attempt', async () => {
        const email = generateEmail();
        const code = await receiveCode(email);
        await submitWrongCodes(email, code, 4);
        await verifyCode(email, code).expect(200);
    });

    it('refuses the right code on the sixth attempt', async () => {
        const email = generateEmail();
        const code = await receiveCode(email);
        await submitWrongCodes(email, code, 5);
        await verifyCode(email, code).expect(400);
    });

    it('counts 5 attempts when 50 arrive at once', async () => {
        const email = generateEmail();
        const responses = await submitWrongCodes(email, await receiveCode(email), 50);
        const attemptsLeft = responses.map((response) => response.body.details.attempts_left).sort();
        expect(attemptsLeft).toEqual([...Array(46).fill(0), 1, 2, 3, 4]);
    });

    it('signs in once when the right code arrives 10 times at once', async () => {
        const email = generateEmail();
        const code = await receiveCode(email);
        const responses = await Promise.all(Array.from({ length: 10 }, () => verifyCode(email, code)));
        expect(getSortedStatuses(responses)).toEqual([200, ...Array(9).fill(400)]);
    });

    it.each([
        [200, 10 * MINUTE_MS - 1],
        [400, 10 * MINUTE_MS],
    ])('returns %i for a code that is %i ms old', async (expectedStatus, ageMs) => {
        const email = generateEmail();
        const code = await receiveCode(email);
        server.clock.advanceBy(ageMs);
        await verifyCode(email, code).expect(expectedStatus);
    });

    it('accepts an earlier code after a new one was sent', async () => {
        const email = generateEmail();
        const firstCode = await receiveCode(email);
        await receiveCode(email);
        await verifyCode(email, firstCode).expect(200);
    });

    it('counts a wrong attempt against every open code', async () => {
        const email = generateEmail();
        const firstCode = await receiveCode(email);
        await submitWrongCodes(email, await receiveCode(email), 5);
        await verifyCode(email, firstCode).expect(400);
    });

    it('voids every open code at sign-in', async () => {
        const email = generateEmail();
        const firstCode = await receiveCode(email);
        await verifyCode(email, await receiveCode(email)).expect(200);
        await verifyCode(email, firstCode).expect(400);
    });
});
