import { createLeague, createMembership, type TestLeague, type TestUser } from './factories.js';
import { buildBaseLine, createIssuedStub, createWorkedGame } from './payFactories.js';
import type { TestServer } from './testServer.js';

export function buildSlot(role: { id: string }, user: { id: string } | null) {
    return { officiating_role_id: role.id, user_id: user?.id ?? null };
}

/** A referee slot with `league.official` and a linesman slot with `league.otherOfficial`. */
export function buildFullCrew(league: TestLeague) {
    return [buildSlot(league.referee, league.official), buildSlot(league.linesman, league.otherOfficial)];
}

export function getSlotInputs(game) {
    return game.assignments.map(({ id, officiating_role_id, user_id }) => ({ assignment_id: id, officiating_role_id, user_id }));
}

/** Sends the editor's request for `game`, as it was loaded, with `values` changed. */
export function putGame(league: TestLeague, game, values = {}) {
    const { version, starts_at, duration_min, venue_name, venue_address, league_event } = game;
    const body = { version, starts_at, duration_min, venue_name, venue_address, league_event, slots: getSlotInputs(game) };
    return league.assigner.api.put(`/games/${game.id}`).send({ ...body, ...values });
}

/** Sends the editor's request with `values` changed in the first slot. */
export function putFirstSlot(league: TestLeague, game, values) {
    const [firstSlot, ...otherSlots] = getSlotInputs(game);
    return putGame(league, game, { slots: [{ ...firstSlot, ...values }, ...otherSlots] });
}

export async function reloadGame(league: TestLeague, game) {
    const response = await league.assigner.api.get(`/games/${game.id}`).expect(200);
    return response.body;
}

export async function cancelGame(league: TestLeague, game, values = {}) {
    const response = await league.assigner.api.post(`/games/${game.id}/cancel`).send(values).expect(200);
    return response.body;
}

export function postAccept(user: TestUser, assignment, values = {}) {
    return user.api.post(`/assignments/${assignment.id}/accept`).send(values);
}

export function postDecline(user: TestUser, assignment, values = {}) {
    return user.api.post(`/assignments/${assignment.id}/decline`).send(values);
}

export function postAssign(league: TestLeague, assignment, values) {
    return league.assigner.api.post(`/assignments/${assignment.id}/assign`).send(values);
}

export async function getSync(user: TestUser) {
    const response = await user.api.get('/sync').expect(200);
    return response.body;
}

export function loadAssignmentRow(server: TestServer, assignmentId: string) {
    return server.db.selectFrom('assignments').selectAll().where('id', '=', assignmentId).executeTakeFirstOrThrow();
}

/** Creates another organization in which `league.official` also officiates. */
export async function createSecondLeague(server: TestServer, league: TestLeague): Promise<TestLeague> {
    const secondLeague = await createLeague(server, { name: 'Harbor Hockey' });
    const membership = await createMembership(server, secondLeague.orgId, league.official);
    return { ...secondLeague, official: { ...league.official, membershipId: membership.id } };
}

/** Creates a completed game whose first slot is on an issued stub. */
export async function createPaidGame(server: TestServer, league: TestLeague) {
    const game = await createWorkedGame(server, league);
    await createIssuedStub(league, [buildBaseLine(game)]);
    return reloadGame(league, game);
}
