import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getMembershipRow, getSortedStatuses } from '../support/accountFactories.js';
import { createAcceptedGame, createGame, createLeague } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postRole(league, values = {}) {
    return league.assigner.api
        .post('/officiating-roles')
        .send({ org_id: league.orgId, name: 'Umpire', base_rate_cents: 2500, ...values });
}

function putReferee(league, values) {
    return league.assigner.api
        .put(`/officiating-roles/${league.referee.id}`)
        .send({ name: 'Referee', base_rate_cents: 4500, ...values });
}

function removeReferee(league) {
    return league.assigner.api.delete(`/officiating-roles/${league.referee.id}`).expect(204);
}

function findRefereeRow(league) {
    return server.db.selectFrom('officiating_roles').selectAll().where('id', '=', league.referee.id).executeTakeFirst();
}

async function listRoles(league, query = {}) {
    const response = await league.assigner.api.get('/officiating-roles').query({ org_id: league.orgId, ...query });
    return { names: response.body.items.map((role) => role.name), cursor: response.body.next_cursor };
}

function qualifyOfficial(league, roleIds) {
    return league.assigner.api
        .patch(`/memberships/${league.official.membershipId}`)
        .send({ qualified_role_ids: roleIds })
        .expect(200);
}

describe('GET /officiating-roles', () => {
    it('pages the roles in creation order', async () => {
        const league = await createLeague(server);
        await postRole(league).expect(201);
        const firstPage = await listRoles(league, { limit: 2 });
        const secondPage = await listRoles(league, { limit: 2, cursor: firstPage.cursor });
        expect([firstPage.names, secondPage.names]).toEqual([['Referee', 'Linesman'], ['Umpire']]);
    });

    it('omits a retired role', async () => {
        const league = await createLeague(server);
        await createGame(server, league);
        await removeReferee(league);
        expect((await listRoles(league)).names).toEqual(['Linesman']);
    });
});

describe('POST /officiating-roles', () => {
    it('accepts a rate of 0', async () => {
        const { body } = await postRole(await createLeague(server), { base_rate_cents: 0 }).expect(201);
        expect(body).toMatchObject({ name: 'Umpire', base_rate_cents: 0, retired_at: null });
    });

    it('returns 200 and the stored record for a repeated id', async () => {
        const league = await createLeague(server);
        const id = randomUUID();
        const { body: stored } = await postRole(league, { id }).expect(201);
        await postRole(league, { id, base_rate_cents: 1 }).expect(200, stored);
    });

    it('returns 409 for a name that differs only in case', async () => {
        const league = await createLeague(server);
        const { body } = await postRole(league, { name: 'REFEREE' }).expect(409);
        expect(body.code).toBe('name_taken');
        expect((await listRoles(league)).names).toEqual(['Referee', 'Linesman']);
    });

    it('creates one role when one name arrives twice at once', async () => {
        const league = await createLeague(server);
        expect(getSortedStatuses(await Promise.all([postRole(league), postRole(league)]))).toEqual([201, 409]);
    });

    it('accepts the name of a retired role', async () => {
        const league = await createLeague(server);
        await createGame(server, league);
        await removeReferee(league);
        await postRole(league, { name: 'Referee' }).expect(201);
    });
});

describe('PUT /officiating-roles/:id', () => {
    it('stores the name and rate', async () => {
        const league = await createLeague(server);
        await putReferee(league, { name: 'Center referee', base_rate_cents: 5000 }).expect(200);
        expect(await findRefereeRow(league)).toMatchObject({ name: 'Center referee', base_rate_cents: 5000 });
    });

    it('keeps the snapshot of an accepted slot', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league);
        await putReferee(league, { base_rate_cents: 5000 }).expect(200);
        const { body } = await league.assigner.api.get(`/games/${game.id}`);
        expect(body.assignments[0].rate_cents_snapshot).toBe(4500);
    });

    it('returns 409 for the name of another role', async () => {
        const league = await createLeague(server);
        await putReferee(league, { name: 'Linesman' }).expect(409);
        expect(await findRefereeRow(league)).toEqual(league.referee);
    });
});

describe('DELETE /officiating-roles/:id', () => {
    it('deletes a role that was never used', async () => {
        const league = await createLeague(server);
        await removeReferee(league);
        expect(await findRefereeRow(league)).toBeUndefined();
    });

    it('retires a role that a game uses', async () => {
        const league = await createLeague(server);
        await createGame(server, league);
        await removeReferee(league);
        expect(await findRefereeRow(league)).toMatchObject({ retired_at: server.clock.now() });
    });

    it('removes a retired role from the crew and rates of league templates', async () => {
        const league = await createLeague(server);
        const { referee, linesman } = league;
        await createGame(server, league);
        const { id } = await server.db
            .insertInto('league_templates')
            .values({ org_id: league.orgId, name: 'U12', duration_min: 60, crew_role_ids: [referee.id, linesman.id, referee.id] })
            .returning('id')
            .executeTakeFirstOrThrow();
        await server.db
            .insertInto('league_template_rates')
            .values({ template_id: id, officiating_role_id: referee.id, rate_cents: 1 })
            .execute();

        await removeReferee(league);

        const rows = await server.db
            .selectFrom('league_templates')
            .leftJoin('league_template_rates', 'template_id', 'id')
            .select(['crew_role_ids', 'rate_cents'])
            .where('id', '=', id)
            .execute();
        expect(rows).toEqual([{ crew_role_ids: [linesman.id], rate_cents: null }]);
    });

    it('removes a deleted role from qualifications that name other roles', async () => {
        const league = await createLeague(server);
        await qualifyOfficial(league, [league.referee.id, league.linesman.id]);
        await removeReferee(league);
        expect((await getMembershipRow(server, league.official.membershipId)).qualified_role_ids).toEqual([league.linesman.id]);
    });

    it('does not widen a qualification for only that role to every role', async () => {
        const league = await createLeague(server);
        await qualifyOfficial(league, [league.referee.id]);
        await removeReferee(league);
        expect((await getMembershipRow(server, league.official.membershipId)).qualified_role_ids).toEqual([league.referee.id]);
    });
});
