import { describe, expect, it } from 'vitest';
import { createInvite, getMembershipRow } from '../support/accountFactories.js';
import {
    createAcceptedGame,
    createGame,
    createLeague,
    createMembership,
    createOfficial,
    createUser,
    getTimeInHours,
} from '../support/factories.js';
import { buildBaseLine, createCanceledGame, createIssuedStub, createWorkedGame } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getPage(league, query = {}) {
    const response = await league.assigner.api.get('/memberships').query({ org_id: league.orgId, ...query });
    return response.body;
}

async function listNames(league, query = {}) {
    const { items } = await getPage(league, query);
    return items.map((membership) => membership.display_name ?? membership.invited_email);
}

async function getOfficialDetail(league) {
    const response = await league.assigner.api.get(`/memberships/${league.official.membershipId}`).expect(200);
    return response.body;
}

function patchOfficial(league, values) {
    return league.assigner.api.patch(`/memberships/${league.official.membershipId}`).send(values);
}

describe('GET /memberships', () => {
    it('sorts by name without case, and by address where there is no name', async () => {
        const league = await createLeague(server);
        await createInvite(league, 'bea@example.com');
        expect(await listNames(league)).toEqual(['Alex Rivera', 'bea@example.com', 'Dana Ortiz', 'Marcus Bell']);
    });

    it('sorts former members last', async () => {
        const league = await createLeague(server);
        await league.assigner.api.post(`/memberships/${league.official.membershipId}/revoke`).expect(200);
        expect(await listNames(league)).toEqual(['Alex Rivera', 'Marcus Bell', 'Dana Ortiz']);
    });

    it('returns each member once across pages when names are equal', async () => {
        const league = await createLeague(server);
        await createOfficial(server, league.orgId, { display_name: 'Dana Ortiz' });
        const firstPage = await getPage(league, { limit: 2 });
        const secondPage = await getPage(league, { limit: 2, cursor: firstPage.next_cursor });
        expect([...firstPage.items, ...secondPage.items]).toEqual((await getPage(league)).items);
    });

    it.each([
        [{ search: 'ORTIZ' }, ['Dana Ortiz']],
        [{ search: 'weaver@' }, ['Tom']],
        [{ search: '%' }, []],
        [{ role: 'assigner' }, ['Alex Rivera']],
        [{ status: 'invited' }, ['Tom']],
    ])('filters by %j', async (query, expectedNames) => {
        const league = await createLeague(server);
        await createInvite(league, 'weaver@example.com', { name: 'Tom' });
        expect(await listNames(league, query)).toEqual(expectedNames);
    });

    it('does not match the account name of someone who is only invited', async () => {
        const league = await createLeague(server);
        const user = await createUser(server, { display_name: 'Grace Kim' });
        await createInvite(league, user.email);
        expect(await listNames(league, { search: 'Grace' })).toEqual([]);
    });

    it('returns totals that ignore the filters', async () => {
        const league = await createLeague(server);
        await createInvite(league, 'tom@example.com');
        const { totals } = await getPage(league, { search: 'Dana' });
        expect(totals).toEqual({ official_count: 2, assigner_count: 1, invited_count: 1, declined_count: 0, revoked_count: 0 });
    });
});

describe('GET /memberships/:id', () => {
    it('lists the games that have not ended, by start', async () => {
        const league = await createLeague(server);
        await createGame(server, league, { starts_at: getTimeInHours(server, -5) });
        const laterGame = await createGame(server, league);
        const runningGame = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, -1) });
        expect((await getOfficialDetail(league)).upcoming_games).toMatchObject([
            { game_id: runningGame.id, status: 'accepted', role_name: 'Referee' },
            { game_id: laterGame.id, status: 'pending', role_name: 'Referee' },
        ]);
    });

    it('lists 10 games and counts all of them', async () => {
        const league = await createLeague(server);
        for (let day = 1; day <= 11; day++) await createGame(server, league, { starts_at: getTimeInHours(server, day * 24) });
        const detail = await getOfficialDetail(league);
        expect([detail.upcoming_games.length, detail.upcoming_game_count]).toEqual([10, 11]);
    });

    it('omits the games of another organization', async () => {
        const league = await createLeague(server);
        const otherLeague = { ...(await createLeague(server)), official: league.official };
        await createMembership(server, otherLeague.orgId, league.official);
        await createGame(server, otherLeague);
        expect((await getOfficialDetail(league)).upcoming_games).toEqual([]);
    });

    it('sums worked games and cancellation fees as owed_cents', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        await createCanceledGame(server, league);
        expect((await getOfficialDetail(league)).owed_cents).toBe(4500 + 2250);
    });

    it('leaves a game on an issued stub out of owed_cents', async () => {
        const league = await createLeague(server);
        await createIssuedStub(league, [buildBaseLine(await createWorkedGame(server, league))]);
        expect((await getOfficialDetail(league)).owed_cents).toBe(0);
    });
});

describe('PATCH /memberships/:id', () => {
    it('changes only the given fields', async () => {
        const league = await createLeague(server);
        await patchOfficial(league, { qualified_leagues: ['U12'] }).expect(200);
        const { body } = await patchOfficial(league, { max_games_per_day: 2 }).expect(200);
        expect(body).toMatchObject({ qualified_leagues: ['U12'], max_games_per_day: 2 });
    });

    it('stores a repeated role once', async () => {
        const league = await createLeague(server);
        const { body } = await patchOfficial(league, { qualified_role_ids: [league.referee.id, league.referee.id] }).expect(200);
        expect(body.qualified_role_ids).toEqual([league.referee.id]);
    });

    it('returns the current state for an empty body', async () => {
        const { body } = await patchOfficial(await createLeague(server), {}).expect(200);
        expect(body.max_games_per_day).toBe(4);
    });
});

describe('PATCH /memberships', () => {
    it('updates the selected memberships and no other', async () => {
        const { assigner, official, otherOfficial, orgId } = await createLeague(server);
        const selectedIds = [official.membershipId, otherOfficial.membershipId];
        await assigner.api
            .patch('/memberships')
            .send({ org_id: orgId, membership_ids: selectedIds, max_games_per_day: 2 })
            .expect(200);
        const rows = await Promise.all([...selectedIds, assigner.membershipId].map((id) => getMembershipRow(server, id)));
        expect(rows.map((row) => row.max_games_per_day)).toEqual([2, 2, 4]);
    });
});
