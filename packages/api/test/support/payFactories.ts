import { HOUR_MS } from '../../src/utils/time.js';
import { createAcceptedGame, getTimeInHours, type TestLeague } from './factories.js';
import type { TestServer } from './testServer.js';

export const TRAVEL_LINE = { kind: 'fee', label: 'Travel', amount_cents: 1000 };
export const DUES_LINE = { kind: 'deduction', label: 'Association dues', amount_cents: 500 };

export function completeGame(league: TestLeague, game, workedAssignmentIds: string[], values = {}) {
    return league.assigner.api.post(`/games/${game.id}/complete`).send({ worked_assignment_ids: workedAssignmentIds, ...values });
}

/** Creates a game of the day before, whose first slot `league.official` has accepted. */
export function createPastGame(server: TestServer, league: TestLeague, values = {}) {
    return createAcceptedGame(server, league, { starts_at: getTimeInHours(server, -24), ...values });
}

/** Creates a completed game whose first slot `league.official` accepted and worked. */
export async function createWorkedGame(server: TestServer, league: TestLeague, values = {}) {
    const game = await createPastGame(server, league, values);
    const response = await completeGame(league, game, [game.assignments[0].id]).expect(200);
    return response.body;
}

/** Creates a future game that `league.official` accepted, and cancels it with a fee of 2250. */
export async function createCanceledGame(server: TestServer, league: TestLeague) {
    const game = await createAcceptedGame(server, league);
    await league.assigner.api.post(`/games/${game.id}/cancel`).send({ fee_percent: 50 }).expect(200);
    return game;
}

/** The same league with `otherOfficial` in the place of `official`, for factories that use `league.official`. */
export function swapOfficials(league: TestLeague): TestLeague {
    return { ...league, official: league.otherOfficial, otherOfficial: league.official };
}

export function buildBaseLine(game, values = {}) {
    return { kind: 'base', label: 'U16 Boys', amount_cents: 4500, assignment_id: game.assignments[0].id, ...values };
}

export function postStub(league: TestLeague, lines: object[], values = {}) {
    const body = { org_id: league.orgId, user_id: league.official.id, period_start: '2027-03-01', period_end: '2027-03-14', lines };
    return league.assigner.api.post('/stubs').send({ ...body, ...values });
}

export async function createDraft(league: TestLeague, lines: object[], values = {}) {
    const response = await postStub(league, lines, values).expect(201);
    return response.body;
}

export function putStub(league: TestLeague, stub, values = {}) {
    const { version, period_start, period_end, lines } = stub;
    return league.assigner.api.put(`/stubs/${stub.id}`).send({ version, period_start, period_end, lines, ...values });
}

export function issueStub(league: TestLeague, stub, values = {}) {
    return league.assigner.api.post(`/stubs/${stub.id}/issue`).send(values);
}

export async function createIssuedStub(league: TestLeague, lines: object[], values = {}) {
    const response = await issueStub(league, await createDraft(league, lines, values)).expect(200);
    return response.body;
}

/** Issues `stubCount` stubs, an hour apart. */
export async function createIssuedStubs(server: TestServer, league: TestLeague, stubCount: number) {
    const stubs = [];
    for (let index = 0; index < stubCount; index++) {
        stubs.push(await createIssuedStub(league, [TRAVEL_LINE]));
        server.clock.advanceBy(HOUR_MS);
    }
    return stubs;
}

/** Sends a GET request for the league as its assigner, and returns the body. */
export async function getAsAssigner(league: TestLeague, path: string, query = {}) {
    const response = await league.assigner.api
        .get(path)
        .query({ org_id: league.orgId, ...query })
        .expect(200);
    return response.body;
}

export async function getOwedCents(league: TestLeague) {
    const payroll = await getAsAssigner(league, '/payroll');
    return payroll.owed_cents;
}

export async function revokeOfficial(league: TestLeague) {
    await league.assigner.api.post(`/memberships/${league.official.membershipId}/revoke`).expect(200);
}

export async function countEvents(server: TestServer, userId: string, eventType: string) {
    const eventTypes = await server.getQueuedEventTypes(userId);
    return eventTypes.filter((type) => type === eventType).length;
}
