import { describe, expect, it } from 'vitest';
import { createGame, createLeague, getTimeInHours } from '../support/factories.js';
import {
    completeGame,
    createCanceledGame,
    createDraft,
    createPastGame,
    createWorkedGame,
    getAsAssigner,
    revokeOfficial,
    swapOfficials,
    TRAVEL_LINE,
} from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('GET /payroll', () => {
    it('totals unpaid games and cancellation fees', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        await createCanceledGame(server, swapOfficials(league));
        expect(await getAsAssigner(league, '/payroll')).toMatchObject({
            owed_cents: 6750,
            official_count: 2,
            game_count: 1,
            period_start: '2027-03-13',
            period_end: '2027-03-14',
        });
    });

    it('omits games after period_end', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        expect(await getAsAssigner(league, '/payroll', { period_end: '2027-03-12' })).toMatchObject({ owed_cents: 0 });
    });

    it('counts the games that have ended without completion', async () => {
        const league = await createLeague(server);
        await createPastGame(server, league);
        await createPastGame(server, league, { starts_at: getTimeInHours(server, -1) });
        expect(await getAsAssigner(league, '/payroll')).toMatchObject({ needs_completion_count: 1, owed_cents: 0 });
    });

    it('returns 403 to an official', async () => {
        const league = await createLeague(server);
        await league.official.api.get('/payroll').query({ org_id: league.orgId }).expect(403);
    });
});

describe('GET /payroll/officials', () => {
    it('gives each official’s game count, amount and draft', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        await createWorkedGame(server, league, { starts_at: getTimeInHours(server, -48) });
        const draft = await createDraft(league, [TRAVEL_LINE]);
        expect((await getAsAssigner(league, '/payroll/officials')).items).toMatchObject([
            { official_name: 'Dana Ortiz', game_count: 2, owed_cents: 9000, draft_id: draft.id, is_active: true },
        ]);
    });

    it('keeps a revoked official', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        await revokeOfficial(league);
        expect((await getAsAssigner(league, '/payroll/officials')).items).toMatchObject([{ owed_cents: 4500, is_active: false }]);
    });

    it('pages by name', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, swapOfficials(league));
        await createWorkedGame(server, league);
        const firstPage = await getAsAssigner(league, '/payroll/officials', { limit: 1 });
        const secondPage = await getAsAssigner(league, '/payroll/officials', { limit: 1, cursor: firstPage.next_cursor });
        expect(firstPage.items).toMatchObject([{ official_name: 'Dana Ortiz' }]);
        expect(secondPage).toMatchObject({ items: [{ official_name: 'Marcus Bell' }], next_cursor: null });
    });

    it('searches by name', async () => {
        const league = await createLeague(server);
        await createWorkedGame(server, league);
        await createWorkedGame(server, swapOfficials(league));
        const page = await getAsAssigner(league, '/payroll/officials', { search: 'marcus' });
        expect(page.items).toMatchObject([{ official_name: 'Marcus Bell' }]);
    });
});

describe('GET /payroll/unconfirmed', () => {
    it('lists a pending official who worked, with the rate that confirming would fix', async () => {
        const league = await createLeague(server);
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -24) });
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        expect((await getAsAssigner(league, '/payroll/unconfirmed')).items).toMatchObject([
            { assignment_id: game.assignments[0].id, official_name: 'Dana Ortiz', role_name: 'Referee', rate_cents: 4500 },
        ]);
        expect(await getAsAssigner(league, '/payroll')).toMatchObject({ unconfirmed_count: 1, owed_cents: 0 });
    });

    it('omits a pending official who did not work', async () => {
        const league = await createLeague(server);
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -24) });
        await completeGame(league, game, []).expect(200);
        expect((await getAsAssigner(league, '/payroll/unconfirmed')).items).toEqual([]);
    });
});
