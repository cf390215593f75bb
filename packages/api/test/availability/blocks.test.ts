import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_UPCOMING_BLOCK_COUNT } from '../../src/services/availability/blocks.js';
import { createBlock, createGameAt, getCrew, getLocalInstant } from '../support/availabilityFactories.js';
import { createAcceptedGame, createLeague, createUser, type TestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const BLOCK = { starts_at: getLocalInstant('08:00'), ends_at: getLocalInstant('18:00') };
const WEEKLY = { timezone: 'America/Los_Angeles' };

async function listBlocks(user: TestUser, query = {}) {
    const response = await user.api.get('/availability-blocks').query(query).expect(200);
    return response.body;
}

async function listOccurrenceTimes(user: TestUser, startsAt: string, endsAt: string) {
    const response = await user.api
        .get('/availability-blocks/occurrences')
        .query({ starts_at: startsAt, ends_at: endsAt })
        .expect(200);
    return response.body.items.map((occurrence) => [occurrence.starts_at, occurrence.ends_at]);
}

describe('POST /availability-blocks', () => {
    it('stores a block from only its start and end', async () => {
        const user = await createUser(server);
        const block = await createBlock(user, BLOCK);
        expect((await listBlocks(user)).items).toEqual([{ id: block.id, ...BLOCK, weekly: null, covered_games: [] }]);
    });

    it('returns 200 and the stored block for a repeated id', async () => {
        const user = await createUser(server);
        const block = await createBlock(user, { id: randomUUID() });
        await user.api
            .post('/availability-blocks')
            .send({ ...BLOCK, id: block.id })
            .expect(200, block);
    });

    it('returns 404 for the id of another user’s block', async () => {
        const block = await createBlock(await createUser(server));
        const user = await createUser(server);
        await user.api
            .post('/availability-blocks')
            .send({ ...BLOCK, id: block.id })
            .expect(404);
        expect((await listBlocks(user)).items).toEqual([]);
    });

    it.each([
        ['an end equal to the start', { ends_at: BLOCK.starts_at }, 'ends_at'],
        ['a block longer than a year', { ends_at: '2028-04-01T00:00:00Z' }, 'ends_at'],
        ['a weekly block longer than a week', { ends_at: '2027-03-29T00:00:00Z', weekly: WEEKLY }, 'ends_at'],
        ['an unreadable start', { starts_at: 'Saturday', weekly: { ...WEEKLY, last_date: '2027-03-27' } }, 'starts_at'],
        ['an unknown time zone', { weekly: { timezone: 'Mars/Olympus', last_date: '2027-03-27' } }, 'weekly.timezone'],
        ['a last date before the first', { weekly: { ...WEEKLY, last_date: '2027-03-19' } }, 'weekly.last_date'],
    ])('returns 400 for %s', async (_title, values, expectedField) => {
        const user = await createUser(server);
        const response = await user.api
            .post('/availability-blocks')
            .send({ ...BLOCK, ...values })
            .expect(400);
        expect(response.body.details.fields.map(({ field }) => field)).toEqual([expectedField]);
        expect((await listBlocks(user)).items).toEqual([]);
    });

    it('returns 400 past the limit of upcoming blocks', async () => {
        const user = await createUser(server);
        const row = { ...BLOCK, user_id: user.id, expires_at: BLOCK.ends_at, created_at: server.clock.now() };
        await server.db.insertInto('availability_blocks').values(Array(MAX_UPCOMING_BLOCK_COUNT).fill(row)).execute();
        await user.api.post('/availability-blocks').send(BLOCK).expect(400);
        const blocks = await server.db.selectFrom('availability_blocks').select('id').where('user_id', '=', user.id).execute();
        expect(blocks).toHaveLength(MAX_UPCOMING_BLOCK_COUNT);
    });
});

describe('covered games', () => {
    it('names an accepted game in the block', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league, { starts_at: getLocalInstant('10:00') });
        const block = await createBlock(league.official);
        expect(block.covered_games).toMatchObject([{ id: game.id, league_event: 'U16 Boys', starts_at: game.starts_at }]);
    });

    it('leaves the covered game accepted', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league, { starts_at: getLocalInstant('10:00') });
        await createBlock(league.official);
        expect(await getCrew(league, game)).toEqual([{ user_id: league.official.id, status: 'accepted' }]);
    });

    it('names an accepted game in a later week of a weekly block', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league, { starts_at: getLocalInstant('10:00', '2027-04-10') });
        const block = await createBlock(league.official, { weekly: WEEKLY });
        expect(block.covered_games).toMatchObject([{ id: game.id }]);
    });

    it('omits a game that starts when the block ends', async () => {
        const league = await createLeague(server);
        await createAcceptedGame(server, league, { starts_at: BLOCK.ends_at });
        expect((await createBlock(league.official, BLOCK)).covered_games).toEqual([]);
    });

    it('omits a pending game', async () => {
        const league = await createLeague(server);
        await createGameAt(server, league, '10:00');
        expect((await createBlock(league.official)).covered_games).toEqual([]);
    });
});

describe('GET /availability-blocks', () => {
    it('omits a block that has ended', async () => {
        const user = await createUser(server);
        await createBlock(user, BLOCK);
        server.clock.setTime(BLOCK.ends_at);
        expect((await listBlocks(user)).items).toEqual([]);
    });

    it('continues from the cursor', async () => {
        const user = await createUser(server);
        const laterBlock = await createBlock(user, { starts_at: getLocalInstant('12:00') });
        await createBlock(user);
        const firstPage = await listBlocks(user, { limit: 1 });
        expect(await listBlocks(user, { limit: 1, cursor: firstPage.next_cursor })).toEqual({
            items: [laterBlock],
            next_cursor: null,
        });
    });
});

describe('GET /availability-blocks/occurrences', () => {
    it('keeps the wall-clock time of a weekly block when daylight saving starts', async () => {
        const user = await createUser(server);
        await createBlock(user, { starts_at: '2027-03-09T18:00:00-08:00', ends_at: '2027-03-09T20:00:00-08:00', weekly: WEEKLY });
        expect(await listOccurrenceTimes(user, '2027-03-15T00:00:00Z', '2027-03-22T00:00:00Z')).toEqual([
            [getLocalInstant('18:00', '2027-03-16'), getLocalInstant('20:00', '2027-03-16')],
        ]);
    });

    it('covers all 25 hours of the day on which daylight saving ends', async () => {
        const user = await createUser(server);
        await createBlock(user, { starts_at: '2027-03-21T00:00:00-07:00', ends_at: '2027-03-22T00:00:00-07:00', weekly: WEEKLY });
        expect(await listOccurrenceTimes(user, '2027-11-08T07:30:00Z', '2027-11-08T07:45:00Z')).toEqual([
            ['2027-11-07T07:00:00.000Z', '2027-11-08T08:00:00.000Z'],
        ]);
    });

    it('repeats a weekly block from its first date through its last', async () => {
        const user = await createUser(server);
        await createBlock(user, { weekly: { ...WEEKLY, last_date: '2027-03-27' } });
        const times = await listOccurrenceTimes(user, '2027-03-01T00:00:00Z', '2027-05-01T00:00:00Z');
        expect(times.map(([startsAt]) => startsAt)).toEqual([getLocalInstant('08:00'), getLocalInstant('08:00', '2027-03-27')]);
    });

    it('returns 400 for a range of more than 100 days', async () => {
        const user = await createUser(server);
        const query = { starts_at: '2027-01-01T00:00:00Z', ends_at: '2027-06-01T00:00:00Z' };
        await user.api.get('/availability-blocks/occurrences').query(query).expect(400);
    });
});

describe('DELETE /availability-blocks/:id', () => {
    it('deletes the block', async () => {
        const user = await createUser(server);
        const block = await createBlock(user);
        await user.api.delete(`/availability-blocks/${block.id}`).expect(204);
        expect((await listBlocks(user)).items).toEqual([]);
    });

    it('leaves another user’s block in place', async () => {
        const { assigner, official } = await createLeague(server);
        const block = await createBlock(official);
        await assigner.api.delete(`/availability-blocks/${block.id}`).expect(404);
        expect((await listBlocks(official)).items).toEqual([block]);
    });
});
