import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/utils/time.js';
import { createSecondClient, getSortedStatuses, getUserRow, recordChannelMessages } from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function registerToken(client, pushId) {
    return client.put('/me/push-token').send({ push_id: pushId, platform: 'ios' });
}

async function createUserWithToken() {
    const user = await createUser(server);
    const pushId = randomUUID();
    await registerToken(user.api, pushId).expect(204);
    return { ...user, pushId };
}

async function getPushId(user) {
    return (await getUserRow(server, user.id)).push_id;
}

describe('session tokens', () => {
    it('expire after 90 idle days', async () => {
        const user = await createUser(server);
        server.clock.advanceBy(90 * DAY_MS);
        await user.api.patch('/me').expect(401);
    });

    it('stay valid beyond 90 days when they are used', async () => {
        const user = await createUser(server);
        server.clock.advanceBy(89 * DAY_MS);
        await user.api.patch('/me').expect(200);
        server.clock.advanceBy(89 * DAY_MS);
        await user.api.patch('/me').expect(200);
    });
});

describe('POST /auth/sign-out', () => {
    it('ends the session', async () => {
        const user = await createUser(server);
        await user.api.post('/auth/sign-out').expect(204);
        await user.api.patch('/me').expect(401);
    });

    it('keeps the user’s other sessions', async () => {
        const user = await createUser(server);
        const secondClient = await createSecondClient(server, user);
        await user.api.post('/auth/sign-out').expect(204);
        await secondClient.patch('/me').expect(200);
    });

    it('publishes sessions_ended', async () => {
        const user = await createUser(server);
        const session = await server.db
            .selectFrom('sessions')
            .select('id')
            .where('user_id', '=', user.id)
            .executeTakeFirstOrThrow();
        const messages = await recordChannelMessages(server);
        await user.api.post('/auth/sign-out').expect(204);
        await expect.poll(() => messages).toEqual([{ type: 'sessions_ended', session_ids: [session.id] }]);
    });

    it('clears the push token that the session registered', async () => {
        const user = await createUserWithToken();
        await user.api.post('/auth/sign-out').expect(204);
        expect(await getPushId(user)).toBeNull();
    });

    it('keeps the push token of another session', async () => {
        const user = await createUserWithToken();
        const secondClient = await createSecondClient(server, user);
        await secondClient.post('/auth/sign-out').expect(204);
        expect(await getPushId(user)).toBe(user.pushId);
    });

    it('leaves no push token when it races with the registration', async () => {
        for (let round = 0; round < 10; round++) {
            const user = await createUser(server);
            await Promise.all([registerToken(user.api, randomUUID()), user.api.post('/auth/sign-out').expect(204)]);
            expect(await getPushId(user)).toBeNull();
        }
    });
});

describe('PUT /me/push-token', () => {
    it('stores the token and platform', async () => {
        const user = await createUserWithToken();
        expect(await getUserRow(server, user.id)).toMatchObject({ push_id: user.pushId, push_platform: 'ios' });
    });

    it('removes the token from the user who held it', async () => {
        const previousUser = await createUserWithToken();
        const user = await createUser(server);
        await registerToken(user.api, previousUser.pushId).expect(204);
        expect([await getPushId(previousUser), await getPushId(user)]).toEqual([null, previousUser.pushId]);
    });

    it('leaves one holder when 10 users register one token at once', async () => {
        const users = await Promise.all(Array.from({ length: 10 }, () => createUser(server)));
        const pushId = randomUUID();
        await Promise.all(users.map((user) => registerToken(user.api, pushId).expect(204)));
        expect((await Promise.all(users.map(getPushId))).filter(Boolean)).toEqual([pushId]);
    });

    it('lets two users swap tokens at once', async () => {
        const first = await createUserWithToken();
        const second = await createUserWithToken();
        const responses = await Promise.all([registerToken(first.api, second.pushId), registerToken(second.api, first.pushId)]);
        expect(getSortedStatuses(responses)).toEqual([204, 204]);
    });
});

describe('DELETE /me/push-token', () => {
    it('clears the token', async () => {
        const user = await createUserWithToken();
        await user.api.delete('/me/push-token').expect(204);
        expect(await getPushId(user)).toBeNull();
    });

    it('keeps the token of another device', async () => {
        const user = await createUserWithToken();
        const secondClient = await createSecondClient(server, user);
        await secondClient.delete('/me/push-token').expect(204);
        expect(await getPushId(user)).toBe(user.pushId);
    });
});
