import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
    buildRefereeSlots,
    createBlock,
    createGameAt,
    createGameElsewhere,
    getLocalInstant,
    updateMembership,
} from '../support/availabilityFactories.js';
import { createLeague, createOfficial, type TestLeague } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

/** Asks for a referee from 11:00 to 12:30 on Saturday. */
function requestCandidates(query = {}, user = league.assigner) {
    return user.api.get('/official-candidates').query({
        org_id: league.orgId,
        starts_at: getLocalInstant('11:00'),
        duration_min: 90,
        officiating_role_id: league.referee.id,
        league_event: 'U16 Boys',
        venue_name: 'Riverside Park',
        ...query,
    });
}

async function listNames(query = {}) {
    const response = await requestCandidates(query).expect(200);
    return response.body.items.map((candidate) => candidate.display_name);
}

async function getCandidate(query = {}) {
    const response = await requestCandidates({ user_id: league.official.id, ...query }).expect(200);
    return response.body.items[0];
}

describe('order', () => {
    it('lists the official with fewer games that week first', async () => {
        await createGameAt(server, league, '11:00', { starts_at: getLocalInstant('11:00', '2027-03-21') });
        expect(await listNames()).toEqual(['Marcus Bell', 'Dana Ortiz']);
    });

    it('lists an official at the venue before one with fewer games', async () => {
        await createGameAt(server, league, '09:00', { slots: buildRefereeSlots(league, league.otherOfficial) });
        expect(await listNames()).toEqual(['Marcus Bell', 'Dana Ortiz']);
    });

    it('lists available, then warned, then forbidden officials', async () => {
        await createOfficial(server, league.orgId, { display_name: 'Priya Nair' });
        await createBlock(league.otherOfficial);
        await createGameAt(server, league, '10:00');
        expect(await listNames()).toEqual(['Priya Nair', 'Marcus Bell', 'Dana Ortiz']);
    });

    it('omits a revoked official', async () => {
        await updateMembership(server, league.official, { status: 'revoked' });
        expect(await listNames()).toEqual(['Marcus Bell']);
    });

    it('continues from the cursor', async () => {
        const firstPage = await requestCandidates({ limit: 1 }).expect(200);
        expect(await listNames({ cursor: firstPage.body.next_cursor })).toEqual(['Marcus Bell']);
    });

    it('searches names without case', async () => {
        expect(await listNames({ search: 'ORT' })).toEqual(['Dana Ortiz']);
    });

    it('treats % in the search as text', async () => {
        expect(await listNames({ search: '%' })).toEqual([]);
    });
});

describe('reasons', () => {
    it('forbids an overlap and names the game', async () => {
        const game = await createGameAt(server, league, '10:00', { league_event: 'U12 Girls' });
        expect(await getCandidate()).toMatchObject({
            status: 'forbidden',
            reason: { code: 'overlap', game: { league_event: 'U12 Girls', starts_at: game.starts_at } },
        });
    });

    it('allows a back-to-back game at the same venue, in any case', async () => {
        const game = await createGameAt(server, league, '09:30', { venue_name: 'RIVERSIDE PARK' });
        expect(await getCandidate()).toMatchObject({ status: 'available', same_venue_game: { id: game.id } });
    });

    it('warns of 29 minutes between different venues', async () => {
        await createGameAt(server, league, '12:59', { venue_name: 'Lincoln School' });
        expect(await getCandidate()).toMatchObject({ status: 'warning', reason: { code: 'travel_time' } });
    });

    it('allows exactly 30 minutes between different venues', async () => {
        await createGameAt(server, league, '13:00', { venue_name: 'Lincoln School' });
        expect(await getCandidate()).toMatchObject({ status: 'available', reason: null });
    });

    it('warns of a block without giving its times', async () => {
        await createBlock(league.official);
        const { status, reason } = await getCandidate();
        expect({ status, reason }).toEqual({ status: 'warning', reason: { code: 'blocked', is_all_day: false } });
    });

    it('warns of a weekly all-day block that began a week earlier', async () => {
        const weekly = { timezone: 'America/Los_Angeles' };
        await createBlock(league.official, {
            starts_at: '2027-03-13T00:00:00-08:00',
            ends_at: '2027-03-14T00:00:00-08:00',
            weekly,
        });
        expect((await getCandidate()).reason).toEqual({ code: 'blocked', is_all_day: true });
    });

    it.each([
        ['role', { qualified_role_ids: [randomUUID()] }],
        ['league', { qualified_leagues: ['U8'] }],
        ['venue', { qualified_venues: ['Lincoln School'] }],
    ])('warns of a missing %s qualification', async (qualification, values) => {
        await updateMembership(server, league.official, values);
        expect(await getCandidate()).toMatchObject({ status: 'warning', reason: { code: 'not_qualified', qualification } });
    });

    it('counts a late game toward the daily limit of its local date', async () => {
        await updateMembership(server, league.official, { max_games_per_day: 1 });
        await createGameAt(server, league, '22:00');
        expect(await getCandidate()).toMatchObject({ status: 'warning', reason: { code: 'daily_limit', max_games_per_day: 1 } });
    });

    it('warns of an official who declined the game', async () => {
        const game = await createGameAt(server, league, '11:00');
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        expect(await getCandidate({ game_id: game.id })).toMatchObject({ status: 'warning', reason: { code: 'declined' } });
    });

    it('forbids an official on the stored crew', async () => {
        const game = await createGameAt(server, league, '11:00');
        expect(await getCandidate({ game_id: game.id })).toMatchObject({ status: 'forbidden', reason: { code: 'in_crew' } });
    });

    it('allows an official whom crew_user_ids takes off the stored crew', async () => {
        const game = await createGameAt(server, league, '11:00');
        expect(await getCandidate({ game_id: game.id, crew_user_ids: '' })).toMatchObject({ status: 'available' });
    });

    it('accepts the id of a game that is not saved yet', async () => {
        expect(await getCandidate({ game_id: randomUUID() })).toMatchObject({ status: 'available' });
    });
});

describe('other organizations', () => {
    it('says only that the official is booked elsewhere', async () => {
        await createGameElsewhere(server, league.official, '10:00');
        expect(await getCandidate()).toEqual({
            user_id: league.official.id,
            display_name: 'Dana Ortiz',
            status: 'forbidden',
            reason: { code: 'booked_elsewhere' },
            week_game_count: 0,
            same_venue_game: null,
        });
    });

    it('does not reveal that an adjacent game elsewhere is at the same venue', async () => {
        await createGameElsewhere(server, league.official, '09:30');
        expect((await getCandidate()).reason).toEqual({ code: 'travel_time' });
    });

    it('treats the id of a game elsewhere like an unsaved one', async () => {
        const game = await createGameElsewhere(server, league.official, '10:00');
        expect((await getCandidate({ game_id: game.id })).reason).toEqual({ code: 'booked_elsewhere' });
    });

    it('returns 404 for another organization’s role', async () => {
        const otherLeague = await createLeague(server);
        await requestCandidates({ officiating_role_id: otherLeague.referee.id }).expect(404);
    });
});

it('returns 403 to an official', async () => {
    await requestCandidates({}, league.official).expect(403);
});
