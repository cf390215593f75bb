import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createLeague, createMembership, createOfficial, type TestLeague } from '../support/factories.js';
import {
    buildBaseLine,
    createDraft,
    createIssuedStub,
    createPastGame,
    createWorkedGame,
    DUES_LINE,
    getAsAssigner,
    getOwedCents,
    postStub,
    putStub,
    swapOfficials,
    TRAVEL_LINE,
} from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function listDrafts(league: TestLeague) {
    const page = await getAsAssigner(league, '/stubs', { status: 'draft' });
    return page.items;
}

async function expectRefusedStub(league: TestLeague, request, status: number, code: string) {
    const response = await request.expect(status);
    expect(response.body.code).toBe(code);
    expect(await listDrafts(league)).toEqual([]);
}

describe('POST /stubs', () => {
    it('totals base, fee and deduction lines', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        const draft = await createDraft(league, [buildBaseLine(game), TRAVEL_LINE, DUES_LINE]);
        expect(draft).toMatchObject({ status: 'draft', gross_cents: 5500, deductions_cents: 500, net_cents: 5000, game_count: 1 });
    });

    it('adds the game date and role to a base line', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [buildBaseLine(await createWorkedGame(server, league))]);
        expect(draft.lines).toMatchObject([{ label: 'U16 Boys', game_date: '2027-03-13', role_name: 'Referee' }]);
    });

    it('totals 1,000 lines of the largest amount', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, Array(1000).fill({ ...TRAVEL_LINE, amount_cents: 100_000_000 }));
        expect(draft.net_cents).toBe(100_000_000_000);
    });

    it('stores a draft with a negative net', async () => {
        const draft = await createDraft(await createLeague(server), [DUES_LINE]);
        expect(draft.net_cents).toBe(-500);
    });

    it('shows the address of an official without a name', async () => {
        const league = await createLeague(server);
        const official = await createOfficial(server, league.orgId, { display_name: null });
        const draft = await createDraft(league, [TRAVEL_LINE], { user_id: official.id });
        expect(draft.official_name).toBe(official.email);
    });

    it('creates one stub for concurrent requests with the same id', async () => {
        const league = await createLeague(server);
        const id = randomUUID();
        const responses = await Promise.all([postStub(league, [TRAVEL_LINE], { id }), postStub(league, [TRAVEL_LINE], { id })]);
        expect(responses.map((response) => response.status).sort()).toEqual([200, 201]);
        expect(await listDrafts(league)).toHaveLength(1);
    });

    it('returns 404 for the id of another organization’s stub', async () => {
        const [league, otherLeague] = [await createLeague(server), await createLeague(server)];
        const otherDraft = await createDraft(otherLeague, [TRAVEL_LINE]);
        await expectRefusedStub(league, postStub(league, [DUES_LINE], { id: otherDraft.id }), 404, 'not_found');
        expect(await getAsAssigner(otherLeague, `/stubs/${otherDraft.id}`)).toEqual(otherDraft);
    });

    it('returns 422 for a user who was never an official of the organization', async () => {
        const league = await createLeague(server);
        await expectRefusedStub(league, postStub(league, [TRAVEL_LINE], { user_id: league.assigner.id }), 422, 'not_an_official');
    });

    it.each([
        ['a period that ends before it starts', { period_end: '2027-02-28' }],
        ['an amount of 0', { lines: [{ ...TRAVEL_LINE, amount_cents: 0 }] }],
        ['a fractional amount', { lines: [{ ...TRAVEL_LINE, amount_cents: 10.5 }] }],
        ['a blank label', { lines: [{ ...TRAVEL_LINE, label: ' ' }] }],
        ['1,001 lines', { lines: Array(1001).fill(TRAVEL_LINE) }],
    ])('returns 400 for %s', async (_description, values) => {
        const league = await createLeague(server);
        await expectRefusedStub(league, postStub(league, [], values), 400, 'invalid_request');
    });

    it.each([
        ['a base amount that differs from the snapshot', { amount_cents: 4501 }],
        ['a base line without an assignment', { assignment_id: null }],
        ['an unknown assignment', { assignment_id: randomUUID() }],
        ['a fee tied to a game without a cancellation fee', { kind: 'fee' }],
        ['a deduction tied to a game', { kind: 'deduction' }],
    ])('returns 422 for %s', async (_description, values) => {
        const league = await createLeague(server);
        const line = buildBaseLine(await createWorkedGame(server, league), values);
        await expectRefusedStub(league, postStub(league, [line]), 422, 'invalid_base_line');
    });

    it('returns 422 for a game that is not completed', async () => {
        const league = await createLeague(server);
        const line = buildBaseLine(await createPastGame(server, league));
        await expectRefusedStub(league, postStub(league, [line]), 422, 'invalid_base_line');
    });

    it('returns 422 for another official’s game', async () => {
        const league = await createLeague(server);
        const line = buildBaseLine(await createWorkedGame(server, swapOfficials(league)));
        await expectRefusedStub(league, postStub(league, [line]), 422, 'invalid_base_line');
    });

    it('returns 422 for the official’s game in another organization', async () => {
        const [league, otherLeague] = [await createLeague(server), await createLeague(server)];
        await createMembership(server, otherLeague.orgId, league.official);
        const line = buildBaseLine(await createWorkedGame(server, { ...otherLeague, official: league.official }));
        await expectRefusedStub(league, postStub(league, [line]), 422, 'invalid_base_line');
    });

    it('returns 422 for the same game twice', async () => {
        const league = await createLeague(server);
        const line = buildBaseLine(await createWorkedGame(server, league));
        await expectRefusedStub(league, postStub(league, [line, line]), 422, 'invalid_base_line');
    });

    it('returns 409 for a game that is on an issued stub', async () => {
        const league = await createLeague(server);
        const line = buildBaseLine(await createWorkedGame(server, league));
        await createIssuedStub(league, [line]);
        await expectRefusedStub(league, postStub(league, [line]), 409, 'assignment_paid');
    });
});

describe('PUT /stubs/:id', () => {
    it('replaces the lines and increments the version', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [TRAVEL_LINE]);
        const { body } = await putStub(league, draft, { lines: [DUES_LINE, TRAVEL_LINE] }).expect(200);
        expect(body).toMatchObject({ version: 2, net_cents: 500, lines: [DUES_LINE, TRAVEL_LINE] });
    });

    it('returns the current state for a repeated request', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [TRAVEL_LINE]);
        const first = await putStub(league, draft, { lines: [DUES_LINE] }).expect(200);
        const second = await putStub(league, draft, { lines: [DUES_LINE] }).expect(200);
        expect(second.body).toEqual(first.body);
    });

    it('returns 409 for a stale version', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [TRAVEL_LINE]);
        const updated = await putStub(league, draft, { lines: [DUES_LINE] }).expect(200);
        const response = await putStub(league, draft, { lines: [] }).expect(409);
        expect(response.body.code).toBe('stub_changed');
        expect(await getAsAssigner(league, `/stubs/${draft.id}`)).toEqual(updated.body);
    });

    it('returns 422 for an invalid base line', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [TRAVEL_LINE]);
        await putStub(league, draft, { lines: [buildBaseLine(await createPastGame(server, league))] }).expect(422);
        expect(await getAsAssigner(league, `/stubs/${draft.id}`)).toEqual(draft);
    });
});

describe('DELETE /stubs/:id', () => {
    it('deletes a draft', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [buildBaseLine(await createWorkedGame(server, league))]);
        await league.assigner.api.delete(`/stubs/${draft.id}`).expect(204);
        expect(await listDrafts(league)).toEqual([]);
    });

    it('leaves the games of the draft owed', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [buildBaseLine(await createWorkedGame(server, league))]);
        await league.assigner.api.delete(`/stubs/${draft.id}`).expect(204);
        expect(await getOwedCents(league)).toBe(4500);
    });
});
