import { describe, expect, it } from 'vitest';
import { createLeague, createRole, type TestLeague } from '../support/factories.js';
import {
    buildBaseLine,
    completeGame,
    createCanceledGame,
    createDraft,
    createIssuedStub,
    createIssuedStubs,
    createPastGame,
    createWorkedGame,
    getAsAssigner,
    revokeOfficial,
    swapOfficials,
    TRAVEL_LINE,
} from '../support/payFactories.js';
import { putGame, reloadGame } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function getPreview(league: TestLeague, query = {}) {
    return getAsAssigner(league, '/stubs/preview', { user_id: league.official.id, ...query });
}

function getIds(stubs) {
    return stubs.map((stub) => stub.id);
}

describe('GET /stubs/preview', () => {
    it('pre-fills the official’s base lines from the earliest unpaid game through today', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league, { starts_at: '2027-03-02T18:00:00Z' });
        await createWorkedGame(server, swapOfficials(league));
        expect(await getPreview(league)).toMatchObject({
            period_start: '2027-03-02',
            period_end: '2027-03-14',
            lines: [{ ...buildBaseLine(game), game_date: '2027-03-02', role_name: 'Referee' }],
        });
    });

    it('points out unpaid games before the period', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league, { starts_at: '2027-02-20T18:00:00Z' });
        expect(await getPreview(league, { period_start: '2027-03-01' })).toMatchObject({
            lines: [],
            unpaid_before_period: { game_count: 1, amount_cents: 4500, earliest_date: '2027-02-20' },
        });
    });

    it.each([
        ['2026-12-31', 1],
        ['2026-12-30', 0],
        ['2027-01-01', 0],
    ])('gives the period %s %i lines for a game at 20:00 local time on December 31', async (date, lineCount) => {
        const league = await createLeague(server);
        await createWorkedGame(server, league, { starts_at: '2026-12-31T20:00:00-08:00' });
        const preview = await getPreview(league, { period_start: date, period_end: date });
        expect(preview.lines).toHaveLength(lineCount);
    });

    it('pre-fills the cancellation fee of a game after the period', async () => {
        const league = await createLeague(server);
        const game = await createCanceledGame(server, league);
        const preview = await getPreview(league);
        expect(preview.lines).toMatchObject([
            { kind: 'fee', label: 'Cancellation fee: U16 Boys', amount_cents: 2250, assignment_id: game.assignments[0].id },
        ]);
    });

    it('dates a cancellation fee by the canceled start after the game is rescheduled', async () => {
        const league = await createLeague(server);
        const canceled = await reloadGame(league, await createCanceledGame(server, league));
        await putGame(league, canceled, { starts_at: '2027-04-17T16:00:00Z' }).expect(200);
        expect((await getPreview(league)).lines).toMatchObject([{ kind: 'fee', game_date: '2027-03-17' }]);
    });

    it('omits what an issued stub has paid', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        await createCanceledGame(server, league);
        await createIssuedStub(league, (await getPreview(league)).lines);
        expect((await getPreview(league)).lines).toEqual([]);
    });

    it('gives a volunteer no base line', async () => {
        const league = await createLeague(server);
        const role = await createRole(server, league.orgId, 'Volunteer', 0);
        await createWorkedGame(server, league, { slots: [{ officiating_role_id: role.id, user_id: league.official.id }] });
        expect((await getPreview(league)).lines).toEqual([]);
    });

    it('keeps the accepted rate after a rate change', async () => {
        const league = await createLeague(server);
        const game = await createPastGame(server, league);
        await league.assigner.api
            .put(`/officiating-roles/${league.referee.id}`)
            .send({ name: 'Referee', base_rate_cents: 9000 })
            .expect(200);
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        expect((await getPreview(league)).lines).toMatchObject([{ amount_cents: 4500 }]);
    });

    it('returns the existing draft', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [TRAVEL_LINE]);
        expect((await getPreview(league)).draft).toEqual(draft);
    });
});

describe('GET /stubs/:id', () => {
    it('returns 404 to an official for their draft', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [TRAVEL_LINE]);
        await league.official.api.get(`/stubs/${draft.id}`).expect(404);
    });

    it('returns 404 for another official’s stub', async () => {
        const league = await createLeague(server);
        const stub = await createIssuedStub(league, [TRAVEL_LINE]);
        await league.otherOfficial.api.get(`/stubs/${stub.id}`).expect(404);
    });

    it('returns 404 to another organization’s assigner', async () => {
        const stub = await createIssuedStub(await createLeague(server), [TRAVEL_LINE]);
        const otherLeague = await createLeague(server);
        await otherLeague.assigner.api.get(`/stubs/${stub.id}`).expect(404);
    });

    it('returns 403 to a revoked official', async () => {
        const league = await createLeague(server);
        const stub = await createIssuedStub(league, [TRAVEL_LINE]);
        await revokeOfficial(league);
        const response = await league.official.api.get(`/stubs/${stub.id}`).expect(403);
        expect(response.body.code).toBe('membership_revoked');
    });
});

describe('GET /stubs', () => {
    it('pages issued stubs, newest first', async () => {
        const league = await createLeague(server);
        const stubs = await createIssuedStubs(server, league, 3);
        const firstPage = await getAsAssigner(league, '/stubs', { limit: 2 });
        const secondPage = await getAsAssigner(league, '/stubs', { limit: 2, cursor: firstPage.next_cursor });
        expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(stubs).reverse());
    });

    it.each([
        ['ORTIZ', ['Dana Ortiz']],
        ['%', []],
    ])('matches the search %s as text without case', async (search, expectedNames) => {
        const league = await createLeague(server);
        await createIssuedStub(league, [TRAVEL_LINE]);
        await createIssuedStub(swapOfficials(league), [TRAVEL_LINE]);
        const page = await getAsAssigner(league, '/stubs', { search });
        expect(page.items.map((stub) => stub.official_name)).toEqual(expectedNames);
    });
});

describe('GET /me/stubs', () => {
    it('lists only the caller’s issued stubs', async () => {
        const league = await createLeague(server);
        const stub = await createIssuedStub(league, [TRAVEL_LINE]);
        await createDraft(league, [TRAVEL_LINE]);
        await createIssuedStub(swapOfficials(league), [TRAVEL_LINE]);
        const { body } = await league.official.api.get('/me/stubs').expect(200);
        expect(getIds(body.items)).toEqual([stub.id]);
    });

    it('lists the stubs issued before issued_before', async () => {
        const league = await createLeague(server);
        const [older, newer] = await createIssuedStubs(server, league, 2);
        const { body } = await league.official.api.get('/me/stubs').query({ issued_before: newer.issued_at }).expect(200);
        expect(getIds(body.items)).toEqual([older.id]);
    });

    it('omits an organization that revoked the caller', async () => {
        const league = await createLeague(server);
        await createIssuedStub(league, [TRAVEL_LINE]);
        await revokeOfficial(league);
        const { body } = await league.official.api.get('/me/stubs').expect(200);
        expect(body.items).toEqual([]);
    });
});
