import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../../src/utils/collections.js';
import { createGame, createLeague, getTimeInHours, type TestLeague } from '../support/factories.js';
import { completeGame, getAsAssigner, postStub, TRAVEL_LINE } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const SEED = 20270314;
const RUN_COUNT = 12;
const GAME_COUNT = 3;

/** Each action reads the current state and sends one or two requests, any of which may be refused. */
const ACTIONS = {
    accept: (league, game, { official }) => {
        const row = game.assignments.find(({ user_id }) => user_id === official.id) ?? game.assignments[0];
        return official.api.post(`/assignments/${row.id}/accept`);
    },
    tickAll: (league, game) =>
        completeGame(
            league,
            game,
            game.assignments.map((row) => row.id)
        ),
    tickFirst: (league, game) => completeGame(league, game, [game.assignments[0].id]),
    substitute: (league, game, { official }) =>
        completeGame(league, game, [], { substitutes: [{ assignment_id: game.assignments[0].id, user_id: official.id }] }),
    confirm: (league, game) =>
        league.assigner.api.post('/assignments/confirm').send({ org_id: league.orgId, assignment_ids: [game.assignments[0].id] }),
    cancel: (league, game) => league.assigner.api.post(`/games/${game.id}/cancel`).send({ fee_percent: 50 }),
    changeRate: (league, game, { rateCents }) =>
        league.assigner.api.put(`/officiating-roles/${league.referee.id}`).send({ name: 'Referee', base_rate_cents: rateCents }),
    draft: async (league, game, { official }) => {
        const preview = await getAsAssigner(league, '/stubs/preview', { user_id: official.id });
        return postStub(league, [...preview.lines, TRAVEL_LINE], { user_id: official.id });
    },
    draftPayRun: (league) => league.assigner.api.post('/payroll/run').send({ org_id: league.orgId }),
    issueDrafts: async (league) => {
        const drafts = await getAsAssigner(league, '/stubs', { status: 'draft' });
        return league.assigner.api.post('/payroll/run/issue').send({ org_id: league.orgId, stubs: drafts.items });
    },
};

const WEIGHTED_ACTION_NAMES = [...Object.keys(ACTIONS), 'accept', 'accept', 'tickAll', 'tickAll', 'draft', 'issueDrafts'];

const actionArbitrary = fc.record({
    name: fc.constantFrom(...WEIGHTED_ACTION_NAMES),
    gameIndex: fc.nat(GAME_COUNT - 1),
    officialKey: fc.constantFrom('official', 'otherOfficial'),
    rateCents: fc.nat(9999),
});
const concurrentActionsArbitrary = fc.array(actionArbitrary, { minLength: 1, maxLength: 3 });

function createGames(league: TestLeague) {
    const slots = [
        { officiating_role_id: league.referee.id, user_id: league.official.id },
        { officiating_role_id: league.linesman.id, user_id: league.otherOfficial.id },
    ];
    const startTimes = Array.from({ length: GAME_COUNT }, (_, index) => getTimeInHours(server, -24 * (index + 1)));
    return Promise.all(startTimes.map((startsAt) => createGame(server, league, { starts_at: startsAt, slots })));
}

async function runAction(league: TestLeague, games, { name, gameIndex, officialKey, rateCents }) {
    const game = await getAsAssigner(league, `/games/${games[gameIndex].id}`);
    const response = await ACTIONS[name](league, game, { official: league[officialKey], rateCents });
    expect(response.status).toBeLessThan(500);
}

/** Returns expected and issued base pay as the official's app receives them. */
async function getSyncedPay(official) {
    const { body } = await official.api.get('/sync').expect(200);
    const expectedRows = body.assignments.filter((row) => row.user_id === official.id && row.pay_status === 'expected');
    const baseLines = body.lines.filter((line) => line.kind === 'base');
    return {
        expectedCents: sumBy(expectedRows, (row) => row.rate_cents_snapshot),
        issuedCents: sumBy(baseLines, (line) => line.amount_cents),
    };
}

async function sumEarnedSnapshots(userId: string) {
    const rows = await server.db
        .selectFrom('assignments')
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .select('rate_cents_snapshot')
        .where((eb) => eb.and({ user_id: userId, 'assignments.status': 'accepted', worked: true, 'games.status': 'completed' }))
        .execute();
    return sumBy(rows, (row) => row.rate_cents_snapshot ?? 0);
}

describe('expected pay plus issued base lines', () => {
    it('equals the snapshots of accepted, worked, completed games after any actions', { timeout: 240_000 }, async () => {
        let issuedStateCount = 0;
        const stepsArbitrary = fc.array(concurrentActionsArbitrary, { minLength: 20, maxLength: 25 });
        const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
            const league = await createLeague(server);
            const games = await createGames(league);
            for (const actions of steps) {
                await Promise.all(actions.map((action) => runAction(league, games, action)));
                for (const official of [league.official, league.otherOfficial]) {
                    const { expectedCents, issuedCents } = await getSyncedPay(official);
                    expect(expectedCents + issuedCents).toBe(await sumEarnedSnapshots(official.id));
                    if (issuedCents > 0) issuedStateCount++;
                }
            }
        });
        await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
        // The generated actions must reach states with an issued base line, or the property holds trivially.
        expect(issuedStateCount).toBeGreaterThan(0);
    });
});
