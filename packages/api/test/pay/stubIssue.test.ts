import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createLeague, type TestLeague } from '../support/factories.js';
import {
    buildBaseLine,
    completeGame,
    countEvents,
    createCanceledGame,
    createDraft,
    createIssuedStub,
    createWorkedGame,
    DUES_LINE,
    getAsAssigner,
    getOwedCents,
    issueStub,
    putStub,
    revokeOfficial,
    TRAVEL_LINE,
} from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function expectRefusedIssue(league: TestLeague, draft, status: number, code: string) {
    const response = await issueStub(league, draft, { version: draft.version }).expect(status);
    expect(response.body.code).toBe(code);
    expect(await getAsAssigner(league, `/stubs/${draft.id}`)).toMatchObject({ status: 'draft' });
    expect(await countEvents(server, league.official.id, 'stub_issued')).toBe(0);
}

function renameOfficialAndRole(league: TestLeague) {
    return Promise.all([
        league.official.api.patch('/me').send({ display_name: 'Dana Kim' }).expect(200),
        league.assigner.api
            .put(`/officiating-roles/${league.referee.id}`)
            .send({ name: 'Center', base_rate_cents: 4500 })
            .expect(200),
    ]);
}

describe('POST /stubs/:id/issue', () => {
    it('shows the official a net of 5000', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        const stub = await createIssuedStub(league, [buildBaseLine(game), TRAVEL_LINE, DUES_LINE]);
        const { body } = await league.official.api.get(`/stubs/${stub.id}`).expect(200);
        expect(body).toMatchObject({ status: 'issued', net_cents: 5000, issued_at: server.clock.now().toISOString() });
    });

    it('leaves nothing owed', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        await createIssuedStub(league, [buildBaseLine(game), TRAVEL_LINE, DUES_LINE]);
        expect(await getOwedCents(league)).toBe(0);
    });

    it('notifies once when the request is repeated', async () => {
        const league = await createLeague(server);
        const stub = await createIssuedStub(league, [TRAVEL_LINE]);
        const repeated = await issueStub(league, stub, { version: 1 }).expect(200);
        expect(repeated.body).toEqual(stub);
        expect(await countEvents(server, league.official.id, 'stub_issued')).toBe(1);
    });

    it('issues exactly one of two concurrent drafts with the same assignment', async () => {
        const league = await createLeague(server);
        const lines = [buildBaseLine(await createWorkedGame(server, league))];
        const drafts = [await createDraft(league, lines), await createDraft(league, lines)];
        const responses = await Promise.all(drafts.map((draft) => issueStub(league, draft)));
        expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual(['assignment_paid', 'issued']);
        expect((await getAsAssigner(league, '/stubs')).items).toHaveLength(1);
    });

    it('accepts exactly one of a concurrent issue and untick', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        const draft = await createDraft(league, [buildBaseLine(game)]);
        const responses = await Promise.all([issueStub(league, draft), completeGame(league, game, [])]);
        expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
    });

    it('pays a cancellation fee once', async () => {
        const league = await createLeague(server);
        const lines = [buildBaseLine(await createCanceledGame(server, league), { kind: 'fee', amount_cents: 2250 })];
        const secondDraft = await createDraft(league, lines);
        await createIssuedStub(league, lines);
        const response = await issueStub(league, secondDraft).expect(409);
        expect(response.body.code).toBe('assignment_paid');
    });

    it('issues a net of 0', async () => {
        const stub = await createIssuedStub(await createLeague(server), [TRAVEL_LINE, { ...DUES_LINE, amount_cents: 1000 }]);
        expect(stub.net_cents).toBe(0);
    });

    it('pays a revoked official', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        await revokeOfficial(league);
        await createIssuedStub(league, [buildBaseLine(game)]);
        expect(await countEvents(server, league.official.id, 'stub_issued')).toBe(1);
    });

    it('uses the names at the time of issue', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [buildBaseLine(await createWorkedGame(server, league))]);
        await renameOfficialAndRole(league);
        const { body } = await issueStub(league, draft).expect(200);
        expect(body).toMatchObject({ official_name: 'Dana Kim', lines: [{ role_name: 'Center' }] });
    });

    it('returns 422 for a negative net', async () => {
        const league = await createLeague(server);
        await expectRefusedIssue(league, await createDraft(league, [DUES_LINE]), 422, 'negative_net');
    });

    it('returns 422 for a draft without lines', async () => {
        const league = await createLeague(server);
        await expectRefusedIssue(league, await createDraft(league, []), 422, 'empty_stub');
    });

    it('returns 422 when a game was unticked after the draft was saved', async () => {
        const league = await createLeague(server);
        const game = await createWorkedGame(server, league);
        const draft = await createDraft(league, [buildBaseLine(game)]);
        await completeGame(league, game, []).expect(200);
        await expectRefusedIssue(league, draft, 422, 'invalid_base_line');
    });

    it('returns 409 for a stale version', async () => {
        const league = await createLeague(server);
        const draft = await createDraft(league, [TRAVEL_LINE]);
        await putStub(league, draft, { lines: [TRAVEL_LINE, DUES_LINE] }).expect(200);
        await expectRefusedIssue(league, draft, 409, 'stub_changed');
    });
});

describe('an issued stub', () => {
    it('keeps its names after a rename', async () => {
        const league = await createLeague(server);
        const stub = await createIssuedStub(league, [buildBaseLine(await createWorkedGame(server, league))]);
        await renameOfficialAndRole(league);
        expect(await getAsAssigner(league, `/stubs/${stub.id}`)).toEqual(stub);
    });

    it.each([
        ['PUT', (league, stub) => putStub(league, stub, { lines: [] })],
        ['DELETE', (league, stub) => league.assigner.api.delete(`/stubs/${stub.id}`)],
    ])('returns 409 for %s', async (_method, sendRequest) => {
        const league = await createLeague(server);
        const stub = await createIssuedStub(league, [TRAVEL_LINE]);
        const response = await sendRequest(league, stub).expect(409);
        expect(response.body.code).toBe('stub_issued');
        expect(await getAsAssigner(league, `/stubs/${stub.id}`)).toEqual(stub);
    });

    const insertLine = (id: string, status: string) => sql`
        INSERT INTO pay_lines (stub_id, stub_status, line_index, kind, label, amount_cents)
        VALUES (${id}, ${status}, 5, 'fee', 'Bonus', 1)`;
    const moveLines = (fromId: string, toId: string, status: string) =>
        sql`UPDATE pay_lines SET stub_id = ${toId}, stub_status = ${status}, line_index = 5 WHERE stub_id = ${fromId}`;

    it.each([
        ['updating it', (id) => sql`UPDATE pay_stubs SET official_name = 'Other' WHERE id = ${id}`],
        ['returning it to draft', (id) => sql`UPDATE pay_stubs SET status = 'draft', issued_at = NULL WHERE id = ${id}`],
        ['deleting it', (id) => sql`DELETE FROM pay_stubs WHERE id = ${id}`],
        ['updating a line', (id) => sql`UPDATE pay_lines SET amount_cents = 1 WHERE stub_id = ${id}`],
        ['deleting a line', (id) => sql`DELETE FROM pay_lines WHERE stub_id = ${id}`],
        ['inserting an issued line', (id) => insertLine(id, 'issued')],
        ['inserting a draft line', (id) => insertLine(id, 'draft')],
        ['moving a line to a draft', (id, draftId) => moveLines(id, draftId, 'draft')],
        ['moving a draft’s line in as issued', (id, draftId) => moveLines(draftId, id, 'issued')],
        ['moving a draft’s line in as draft', (id, draftId) => moveLines(draftId, id, 'draft')],
        ['truncating pay_lines', () => sql`TRUNCATE pay_lines`],
        ['truncating pay_stubs', () => sql`TRUNCATE pay_stubs CASCADE`],
    ])('rejects %s in SQL', async (_description, buildStatement) => {
        const league = await createLeague(server);
        const stub = await createIssuedStub(league, [TRAVEL_LINE]);
        const draft = await createDraft(league, [DUES_LINE]);
        await expect(buildStatement(stub.id, draft.id).execute(server.db)).rejects.toThrow(/read-only|foreign key/);
        expect(await getAsAssigner(league, `/stubs/${stub.id}`)).toEqual(stub);
    });

    it('rejects a second issued line for its assignment in SQL', async () => {
        const league = await createLeague(server);
        const lines = [buildBaseLine(await createWorkedGame(server, league))];
        const draft = await createDraft(league, lines);
        await createIssuedStub(league, lines);
        const statement = sql`UPDATE pay_stubs SET status = 'issued', issued_at = now() WHERE id = ${draft.id}`;
        await expect(statement.execute(server.db)).rejects.toThrow('pay_lines_one_issued_per_assignment');
    });
});
