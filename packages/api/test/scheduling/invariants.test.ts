import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createGame, createLeague, createMembership, getTimeInHours, type TestLeague } from '../support/factories.js';
import {
    buildSlot,
    createSecondLeague,
    postAccept,
    postAssign,
    postDecline,
    putGame,
    reloadGame,
} from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const SEED = 20270314;
const RUN_COUNT = 15;
const TEST_TIMEOUT_MS = 180_000;
const GAME_COUNT = 4;
const SLOT_COUNT = 2;
const FIRST_START_IN_HOURS = 72;

const server = setUpTestServer();

const stepArbitrary = fc.record({
    action: fc.oneof(
        { weight: 8, arbitrary: fc.constant('assign') },
        { weight: 10, arbitrary: fc.constantFrom('accept', 'decline', 'move') },
        { weight: 3, arbitrary: fc.constantFrom('clear', 'cancel', 'revoke') }
    ),
    gameIndex: fc.nat(GAME_COUNT - 1),
    slotIndex: fc.nat(SLOT_COUNT - 1),
    officialKey: fc.constantFrom('official', 'otherOfficial'),
    startInHours: fc.nat(10).map((halfHourCount) => FIRST_START_IN_HOURS + halfHourCount / 2),
    durationMin: fc.constantFrom(30, 90, 150),
});

/** Two organizations that share both their officials. */
async function createLeagues(): Promise<TestLeague[]> {
    const first = await createLeague(server);
    const second = await createSecondLeague(server, first);
    const membership = await createMembership(server, second.orgId, first.otherOfficial);
    return [first, { ...second, otherOfficial: { ...first.otherOfficial, membershipId: membership.id } }];
}

function createUnfilledGames(leagues: TestLeague[]) {
    const creations = Array.from({ length: GAME_COUNT }, (_, index) => {
        const league = leagues[index % leagues.length];
        const slots = Array(SLOT_COUNT).fill(buildSlot(league.referee, null));
        return createGame(server, league, { starts_at: getTimeInHours(server, FIRST_START_IN_HOURS + index), slots });
    });
    return Promise.all(creations);
}

function sendStep(league: TestLeague, game, step) {
    const row = game.assignments[step.slotIndex];
    const official = league[step.officialKey];
    const holder = row.user_id === league.official.id ? league.official : league.otherOfficial;
    const requestsByAction = {
        assign: () => postAssign(league, row, { user_id: official.id, ask_again: true }),
        clear: () => postAssign(league, row, { user_id: null }),
        accept: () => postAccept(holder, row),
        decline: () => postDecline(holder, row),
        move: () => putGame(league, game, { starts_at: getTimeInHours(server, step.startInHours), duration_min: step.durationMin }),
        cancel: () => league.assigner.api.post(`/games/${game.id}/cancel`),
        revoke: () => league.assigner.api.post(`/memberships/${official.membershipId}/revoke`),
    };
    return requestsByAction[step.action]();
}

/** Uses the games' own times, so that it does not depend on the columns of the exclusion constraint. */
async function findDoubleBookings(gameIds: string[]) {
    const { rows } = await sql`
        WITH held AS (
            SELECT assignments.id, user_id, games.starts_at, games.ends_at FROM assignments JOIN games ON games.id = game_id
            WHERE game_id = any(${gameIds}) AND assignments.status IN ('pending', 'accepted')
        )
        SELECT one.id FROM held AS one JOIN held AS other ON one.user_id = other.user_id AND one.id < other.id
        WHERE one.starts_at < other.ends_at AND other.starts_at < one.ends_at
    `.execute(server.db);
    return rows;
}

async function loadCurrentSlotKeys(gameIds: string[]) {
    const rows = await server.db
        .selectFrom('assignments')
        .selectAll()
        .where('game_id', 'in', gameIds)
        .where('is_current', '=', true)
        .execute();
    return rows.map((row) => `${row.game_id}:${row.slot_index}`).toSorted();
}

it(
    'keeps officials free of double bookings and one current row per slot through random changes',
    async () => {
        const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 30 });
        const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
            const leagues = await createLeagues();
            const games = await createUnfilledGames(leagues);
            const gameIds = games.map((game) => game.id);
            const expectedSlotKeys = await loadCurrentSlotKeys(gameIds);

            for (const step of steps) {
                const league = leagues[step.gameIndex % leagues.length];
                const response = await sendStep(league, await reloadGame(league, games[step.gameIndex]), step);
                expect([200, 403, 404, 409, 422]).toContain(response.status);
                // The engine lists its conflicts. Without them, only the database's constraint caught the overlap.
                if (response.body.code === 'assignment_overlap') expect(response.body.details.conflicts).not.toEqual([]);
                expect(await findDoubleBookings(gameIds)).toEqual([]);
                expect(await loadCurrentSlotKeys(gameIds)).toEqual(expectedSlotKeys);
            }
        });
        await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
    },
    TEST_TIMEOUT_MS
);
