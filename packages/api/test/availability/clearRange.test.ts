import { describe, expect, it } from 'vitest';
import { createBlock, getLocalInstant } from '../support/availabilityFactories.js';
import { createUser, type TestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function buildRange(startTime: string, endTime: string) {
    return { starts_at: getLocalInstant(startTime), ends_at: getLocalInstant(endTime) };
}

function clearRange(user: TestUser, startTime: string, endTime: string) {
    return user.api.post('/availability-blocks/clear').send(buildRange(startTime, endTime)).expect(204);
}

async function listRanges(user: TestUser) {
    const response = await user.api.get('/availability-blocks').expect(200);
    return response.body.items.map(({ starts_at, ends_at }) => ({ starts_at, ends_at }));
}

describe('POST /availability-blocks/clear', () => {
    it('deletes a block that equals the range', async () => {
        const user = await createUser(server);
        await createBlock(user, buildRange('08:00', '18:00'));
        await clearRange(user, '08:00', '18:00');
        expect(await listRanges(user)).toEqual([]);
    });

    it('splits a block that extends beyond both ends of the range', async () => {
        const user = await createUser(server);
        await createBlock(user, buildRange('08:00', '18:00'));
        await clearRange(user, '10:00', '12:00');
        expect(await listRanges(user)).toEqual([buildRange('08:00', '10:00'), buildRange('12:00', '18:00')]);
    });

    it('applies both of two concurrent requests to one block', async () => {
        const user = await createUser(server);
        await createBlock(user, buildRange('08:00', '18:00'));
        await Promise.all([clearRange(user, '08:00', '10:00'), clearRange(user, '16:00', '18:00')]);
        expect(await listRanges(user)).toEqual([buildRange('10:00', '16:00')]);
    });

    it('keeps a weekly block', async () => {
        const user = await createUser(server);
        await createBlock(user, { ...buildRange('08:00', '18:00'), weekly: { timezone: 'America/Los_Angeles' } });
        await clearRange(user, '08:00', '18:00');
        expect(await listRanges(user)).toEqual([buildRange('08:00', '18:00')]);
    });

    it('keeps another user’s block', async () => {
        const otherUser = await createUser(server);
        await createBlock(otherUser, buildRange('08:00', '18:00'));
        await clearRange(await createUser(server), '08:00', '18:00');
        expect(await listRanges(otherUser)).toEqual([buildRange('08:00', '18:00')]);
    });
});
