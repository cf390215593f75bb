import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { createWorkedGame, getAsAssigner, getOwedCents } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function postTemplate(league: TestLeague, values = {}) {
    return league.assigner.api.post('/league-templates').send({
        org_id: league.orgId,
        name: 'u16 boys',
        duration_min: 80,
        crew_role_ids: [league.referee.id, league.linesman.id, league.linesman.id],
        rates: [{ officiating_role_id: league.referee.id, rate_cents: 6000 }],
        ...values,
    });
}

async function createTemplate(league: TestLeague, values = {}) {
    const response = await postTemplate(league, values).expect(201);
    return response.body;
}

async function listTemplates(league: TestLeague) {
    const list = await getAsAssigner(league, '/league-templates');
    return list.items;
}

function applyTemplate(league: TestLeague, template) {
    return league.assigner.api.post(`/league-templates/${template.id}/apply`);
}

function createUnassignedGame(league: TestLeague, values = {}) {
    return createGame(server, league, { slots: [{ officiating_role_id: league.referee.id, user_id: null }], ...values });
}

describe('saving a league template', () => {
    it('stores the duration, crew and rates', async () => {
        const league = await createLeague(server);
        await createTemplate(league);
        expect(await listTemplates(league)).toMatchObject([
            {
                duration_min: 80,
                crew_role_ids: [league.referee.id, league.linesman.id, league.linesman.id],
                rates: [{ officiating_role_id: league.referee.id, rate_cents: 6000 }],
            },
        ]);
    });

    it('returns 200 and the stored template for a repeated id', async () => {
        const league = await createLeague(server);
        const template = await createTemplate(league, { id: randomUUID() });
        await postTemplate(league, { id: template.id }).expect(200, template);
    });

    it('replaces the name and rates on update', async () => {
        const league = await createLeague(server);
        const template = await createTemplate(league);
        await league.assigner.api
            .put(`/league-templates/${template.id}`)
            .send({ ...template, name: 'U16 Boys', rates: [] })
            .expect(200);
        expect(await listTemplates(league)).toMatchObject([{ name: 'U16 Boys', rates: [] }]);
    });

    it('returns 409 for a name that differs only in case', async () => {
        const league = await createLeague(server);
        await createTemplate(league);
        const response = await postTemplate(league, { name: 'U16 BOYS' }).expect(409);
        expect(response.body.code).toBe('name_taken');
        expect(await listTemplates(league)).toHaveLength(1);
    });

    it('returns 404 for another organization’s role', async () => {
        const [league, otherLeague] = [await createLeague(server), await createLeague(server)];
        await postTemplate(league, { crew_role_ids: [otherLeague.referee.id] }).expect(404);
        expect(await listTemplates(league)).toEqual([]);
    });

    it('returns 404 for the id of another organization’s template', async () => {
        const [league, otherLeague] = [await createLeague(server), await createLeague(server)];
        const template = await createTemplate(otherLeague);
        await postTemplate(league, { id: template.id, duration_min: 50 }).expect(404);
        expect(await listTemplates(otherLeague)).toMatchObject([{ duration_min: 80, rates: template.rates }]);
    });

    it('returns 400 for two rates of one role', async () => {
        const league = await createLeague(server);
        const rate = { officiating_role_id: league.referee.id, rate_cents: 6000 };
        await postTemplate(league, { rates: [rate, rate] }).expect(400);
        expect(await listTemplates(league)).toEqual([]);
    });
});

describe('a template’s rate', () => {
    it('replaces the base rate in the snapshot', async () => {
        const league = await createLeague(server);
        await createTemplate(league);
        await createWorkedGame(server, league);
        expect(await getOwedCents(league)).toBe(6000);
    });

    it('does not change the snapshot of an accepted game', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        await createTemplate(league);
        expect(await getOwedCents(league)).toBe(4500);
    });

    it('ends when the template is deleted', async () => {
        const league = await createLeague(server);
        const template = await createTemplate(league);
        await league.assigner.api.delete(`/league-templates/${template.id}`).expect(204);
        await createWorkedGame(server, league);
        expect(await getOwedCents(league)).toBe(4500);
    });
});

describe('POST /league-templates/:id/apply', () => {
    it('applies the duration and crew to the games that saving counted', async () => {
        const league = await createLeague(server);
        const game = await createUnassignedGame(league);
        const template = await createTemplate(league);
        expect(template.applicable_game_count).toBe(1);
        await applyTemplate(league, template).expect(200, { updated_game_count: 1 });
        expect(await getAsAssigner(league, `/games/${game.id}`)).toMatchObject({
            duration_min: 80,
            assignments: [{ role_name: 'Referee' }, { role_name: 'Linesman' }, { role_name: 'Linesman' }],
        });
    });

    it('skips assigned, past and canceled games, and other leagues', async () => {
        const league = await createLeague(server);
        await createGame(server, league);
        await createUnassignedGame(league, { starts_at: getTimeInHours(server, -24) });
        await createUnassignedGame(league, { league_event: 'U10 Girls' });
        const canceledGame = await createUnassignedGame(league);
        await league.assigner.api.post(`/games/${canceledGame.id}/cancel`).expect(200);
        await applyTemplate(league, await createTemplate(league)).expect(200, { updated_game_count: 0 });
    });

    it('changes nothing when repeated', async () => {
        const league = await createLeague(server);
        await createUnassignedGame(league);
        const template = await createTemplate(league);
        await applyTemplate(league, template).expect(200);
        await applyTemplate(league, template).expect(200, { updated_game_count: 0 });
    });

    it('keeps a declined slot declined', async () => {
        const league = await createLeague(server);
        const game = await createGame(server, league);
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        await applyTemplate(league, await createTemplate(league)).expect(200);
        const { assignments } = await getAsAssigner(league, `/games/${game.id}`);
        expect(assignments.map((row) => row.status)).toEqual(['declined', 'unfilled', 'unfilled']);
    });

    it('keeps the slots when the template has no crew', async () => {
        const league = await createLeague(server);
        const game = await createUnassignedGame(league);
        await applyTemplate(league, await createTemplate(league, { crew_role_ids: [], rates: [] })).expect(200);
        expect(await getAsAssigner(league, `/games/${game.id}`)).toMatchObject({ duration_min: 80, assignments: game.assignments });
    });
});
