import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { createWorkedGame, getAsAssigner } from '../support/payFactories.js';
import { buildFullCrew, buildSlot, cancelGame, reloadGame } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function createGameIn(hourCount: number, values = {}) {
    return createGame(server, league, { starts_at: getTimeInHours(server, hourCount), slots: [], ...values });
}

async function listGameIds(query = {}) {
    const page = await getAsAssigner(league, '/games', query);
    return page.items.map((game) => game.id);
}

describe('GET /games', () => {
    it('pages through games with the same start without gaps or repeats', async () => {
        const games = [await createGameIn(72), await createGameIn(72), await createGameIn(72)];
        const firstPage = await getAsAssigner(league, '/games', { limit: 2 });
        const lastPage = await getAsAssigner(league, '/games', { limit: 2, cursor: firstPage.next_cursor });
        expect([...firstPage.items, ...lastPage.items].map((game) => game.id)).toEqual(games.map((game) => game.id).toSorted());
        expect(lastPage.next_cursor).toBeNull();
    });

    it('summarizes the crew in slot order', async () => {
        await createAcceptedGame(server, league, { slots: [...buildFullCrew(league), buildSlot(league.linesman, null)] });
        const page = await getAsAssigner(league, '/games');
        expect(page.items[0].slot_statuses).toEqual(['accepted', 'pending', 'unfilled']);
    });

    it('omits other organizations’ games', async () => {
        await createGame(server, await createLeague(server));
        expect(await listGameIds()).toEqual([]);
    });

    it.each([
        [{ search: 'rapids HARBOR' }],
        [{ search: '#1042' }],
        [{ search: '%' }],
        [{ league_event: '100% cup' }],
        [{ venue_name: 'harbor turf' }],
    ])('returns only the game that matches %o', async (query) => {
        await createGameIn(72, { home_team: 'Rapids' });
        const game = await createGameIn(72, {
            home_team: 'Rapids',
            venue_name: 'Harbor Turf',
            league_event: '100% Cup',
            game_number: '1042',
        });
        expect(await listGameIds(query)).toEqual([game.id]);
    });

    it('filters by open slots', async () => {
        await createGame(server, league);
        const openGame = await createGameIn(96, { slots: [buildSlot(league.referee, null)] });
        expect(await listGameIds({ has_open_slots: true })).toEqual([openGame.id]);
    });

    it('filters by status', async () => {
        await createGameIn(72);
        const canceled = await cancelGame(league, await createGameIn(96));
        expect(await listGameIds({ status: 'canceled' })).toEqual([canceled.id]);
    });

    it('lists a game as needing completion from its end time', async () => {
        const ended = await createGameIn(-1.5);
        await createGameIn(-1);
        await createWorkedGame(server, league);
        expect(await listGameIds({ needs_completion: true })).toEqual([ended.id]);
    });
});

describe('GET /games/days', () => {
    it('counts the games, canceled games and open slots of each day', async () => {
        const openSlots = [buildSlot(league.referee, null), buildSlot(league.linesman, null)];
        await createGameIn(72, { slots: openSlots });
        await cancelGame(league, await createGameIn(74, { slots: openSlots }));
        await createGameIn(96, { slots: buildFullCrew(league) });
        expect((await getAsAssigner(league, '/games/days')).days).toEqual([
            { date: '2027-03-17', game_count: 2, canceled_count: 1, open_slot_count: 2 },
            { date: '2027-03-18', game_count: 1, canceled_count: 0, open_slot_count: 0 },
        ]);
    });

    it('applies the filters of the game list', async () => {
        await createGameIn(72);
        await createGameIn(96, { venue_name: 'Harbor Turf' });
        expect((await getAsAssigner(league, '/games/days', { venue_name: 'Harbor Turf' })).days).toMatchObject([
            { date: '2027-03-18' },
        ]);
    });
});

describe('GET /games/suggestions', () => {
    it('lists each league once, without regard to case', async () => {
        await createGameIn(24, { league_event: 'U16 Boys' });
        await createGameIn(48, { league_event: 'u16 boys' });
        await createGameIn(72, { league_event: 'Adult Coed' });
        expect((await getAsAssigner(league, '/games/suggestions')).leagues).toEqual(['Adult Coed', 'U16 Boys']);
    });

    it('gives a venue the address of its latest game that has one', async () => {
        await createGameIn(24, { venue_address: '1 Old Rd' });
        await createGameIn(48, { venue_address: '2 New Rd' });
        await createGameIn(72, { venue_address: '' });
        expect((await getAsAssigner(league, '/games/suggestions')).venues).toEqual([
            { name: 'Riverside Park', address: '2 New Rd' },
        ]);
    });

    it('omits the empty venue and other organizations’ venues', async () => {
        await createGameIn(24, { venue_name: '' });
        await createGame(server, await createLeague(server));
        expect((await getAsAssigner(league, '/games/suggestions')).venues).toEqual([]);
    });
});

describe('/games/venue-address', () => {
    const change = { venue_name: 'riverside park', venue_address: '2 New Rd' };

    function postAddress() {
        return league.assigner.api
            .post('/games/venue-address')
            .send({ org_id: league.orgId, ...change })
            .expect(200);
    }

    it('counts the venue’s upcoming games that have another address', async () => {
        await createGameIn(24);
        await createGameIn(24, { venue_address: change.venue_address });
        await createGameIn(24, { venue_name: 'Harbor Turf' });
        await createGameIn(-24);
        expect(await getAsAssigner(league, '/games/venue-address', change)).toEqual({ game_count: 1 });
    });

    it('applies the address and keeps the acceptance', async () => {
        const game = await createAcceptedGame(server, league);
        await postAddress();
        expect(await reloadGame(league, game)).toMatchObject({ venue_address: '2 New Rd', assignments: [{ status: 'accepted' }] });
    });

    it('leaves a canceled game unchanged', async () => {
        const canceled = await cancelGame(league, await createGame(server, league));
        await postAddress();
        expect(await reloadGame(league, canceled)).toEqual(canceled);
    });
});
