import { createGame, createLeague, createMembership, type TestLeague, type TestUser } from './factories.js';
import type { TestServer } from './testServer.js';

/** A Saturday, six days after the test clock. */
export const SATURDAY = '2027-03-20';

/** The instant of `time` on `date` in Los Angeles, during daylight saving. */
export function getLocalInstant(time: string, date = SATURDAY) {
    return new Date(`${date}T${time}:00-07:00`).toISOString();
}

export function buildRefereeSlots(league: TestLeague, ...users: (TestUser | null)[]) {
    return users.map((user) => ({ officiating_role_id: league.referee.id, user_id: user?.id ?? null }));
}

/** Creates a 90-minute game on SATURDAY, by default with `league.official` as the referee. */
export function createGameAt(server: TestServer, league: TestLeague, time: string, values = {}) {
    return createGame(server, league, { starts_at: getLocalInstant(time), ...values });
}

export function createOpenGameAt(server: TestServer, league: TestLeague, time: string, values = {}) {
    return createGameAt(server, league, time, { slots: buildRefereeSlots(league, null), ...values });
}

/** Books `user` on SATURDAY in a new organization. */
export async function createGameElsewhere(server: TestServer, user: TestUser, time: string, values = {}) {
    const otherLeague = await createLeague(server, { name: 'Metro Hockey' });
    await createMembership(server, otherLeague.orgId, user);
    return createGameAt(server, otherLeague, time, { slots: buildRefereeSlots(otherLeague, user), ...values });
}

export async function createBlock(user: TestUser, values = {}) {
    const body = { starts_at: getLocalInstant('08:00'), ends_at: getLocalInstant('18:00'), ...values };
    const response = await user.api.post('/availability-blocks').send(body).expect(201);
    return response.body;
}

export async function updateMembership(server: TestServer, official: { membershipId: string }, values) {
    await server.db.updateTable('memberships').set(values).where('id', '=', official.membershipId).execute();
}

export async function moveGame(league: TestLeague, game, startsAt: string) {
    const slots = game.assignments.map(({ id, officiating_role_id, user_id }) => ({
        assignment_id: id,
        officiating_role_id,
        user_id,
    }));
    await league.assigner.api
        .put(`/games/${game.id}`)
        .send({ ...game, starts_at: startsAt, slots })
        .expect(200);
}

export async function getCrew(league: TestLeague, game) {
    const response = await league.assigner.api.get(`/games/${game.id}`).expect(200);
    return response.body.assignments.map(({ user_id, status }) => ({ user_id, status }));
}
