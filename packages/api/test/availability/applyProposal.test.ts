import { beforeEach, describe, expect, it } from 'vitest';
import {
    createBlock,
    createGameAt,
    createGameElsewhere,
    createOpenGameAt,
    getCrew,
    getLocalInstant,
    moveGame,
    updateMembership,
} from '../support/availabilityFactories.js';
import { createLeague, type TestLeague } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const UNFILLED_CREW = [{ user_id: null, status: 'unfilled' }];
let league: TestLeague;
let morningGame;
let afternoonGame;

beforeEach(async () => {
    league = await createLeague(server);
    morningGame = await createOpenGameAt(server, league, '09:00');
    afternoonGame = await createOpenGameAt(server, league, '14:00');
});

function buildRow(game, values = {}) {
    return { assignment_id: game.assignments[0].id, user_id: league.official.id, ...values };
}

function applyRows(...proposals) {
    return league.assigner.api.post('/assignment-proposals/apply').send({ org_id: league.orgId, proposals });
}

describe('POST /assignment-proposals/apply', () => {
    it('offers each slot to its official', async () => {
        await applyRows(buildRow(morningGame), buildRow(afternoonGame)).expect(200, { assigned_count: 2, official_count: 1 });
        expect(await getCrew(league, afternoonGame)).toEqual([{ user_id: league.official.id, status: 'pending' }]);
    });

    it('sends an official one notification for all their games', async () => {
        await applyRows(buildRow(morningGame), buildRow(afternoonGame)).expect(200);
        const notifications = await server.getQueuedNotifications(league.official.id);
        expect(notifications).toMatchObject([{ events: [{ type: 'assigned' }, { type: 'assigned' }] }]);
    });

    it('does not notify again when repeated', async () => {
        const row = buildRow(morningGame, { game_version: morningGame.version });
        await Promise.all([applyRows(row).expect(200), applyRows(row).expect(200)]);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned']);
    });

    it('can be repeated for a declined slot, whose row it replaces', async () => {
        const game = await createGameAt(server, league, '17:00');
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        const row = buildRow(game, { user_id: league.otherOfficial.id });
        await applyRows(row).expect(200);
        await applyRows(row).expect(200);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['assigned']);
    });

    it('applies only one of two concurrent proposals for a slot', async () => {
        const responses = await Promise.all([
            applyRows(buildRow(morningGame)),
            applyRows(buildRow(morningGame, { user_id: league.otherOfficial.id })),
        ]);
        expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    });
});

describe('a change since the proposal', () => {
    const afternoonBlock = { starts_at: getLocalInstant('13:00') };

    it.each([
        ['The slot has been filled.', () => applyRows(buildRow(afternoonGame, { user_id: league.otherOfficial.id })).expect(200)],
        ['The game was canceled.', () => league.assigner.api.post(`/games/${afternoonGame.id}/cancel`).expect(200)],
        ['The game’s time, details or crew changed.', () => moveGame(league, afternoonGame, getLocalInstant('16:00'))],
        ['Dana Ortiz has another game at that time.', () => createGameAt(server, league, '15:00')],
        ['Dana Ortiz is booked elsewhere at that time.', () => createGameElsewhere(server, league.official, '15:00')],
        ['Dana Ortiz has blocked that time.', () => createBlock(league.official, afternoonBlock)],
        ['Dana Ortiz is at the daily limit.', () => updateMembership(server, league.official, { max_games_per_day: 1 })],
    ])('applies nothing and reports “%s”', async (expectedMessage, applyChange) => {
        await applyChange();
        const response = await applyRows(
            buildRow(morningGame),
            buildRow(afternoonGame, { game_version: afternoonGame.version })
        ).expect(409);
        expect(response.body.details.fields).toEqual([{ field: 'proposals.1', message: expect.stringContaining(expectedMessage) }]);
        expect(await getCrew(league, morningGame)).toEqual(UNFILLED_CREW);
    });

    it('names an official who was revoked', async () => {
        await updateMembership(server, league.official, { status: 'revoked' });
        const response = await applyRows(buildRow(morningGame)).expect(409);
        expect(response.body.message).toBe(
            'Nothing was applied. U16 Boys, Sat, Mar 20, 9:00 AM: Dana Ortiz is no longer an official here.'
        );
        expect(await getCrew(league, morningGame)).toEqual(UNFILLED_CREW);
    });

    it('returns 409 once a game has started', async () => {
        server.clock.setTime(morningGame.starts_at);
        await applyRows(buildRow(morningGame), buildRow(afternoonGame)).expect(409);
        expect(await getCrew(league, afternoonGame)).toEqual(UNFILLED_CREW);
    });
});

describe('override_warnings', () => {
    it('assigns an official who has blocked the time', async () => {
        await createBlock(league.official);
        await applyRows(buildRow(morningGame, { override_warnings: true })).expect(200);
        expect(await getCrew(league, morningGame)).toEqual([{ user_id: league.official.id, status: 'pending' }]);
    });

    it('covers a daily limit that is reached together with a later row', async () => {
        await updateMembership(server, league.official, { max_games_per_day: 1 });
        await applyRows(buildRow(morningGame, { override_warnings: true }), buildRow(afternoonGame)).expect(200);
    });

    it('does not cover an overlap between two rows', async () => {
        const overlappingGame = await createOpenGameAt(server, league, '10:00');
        const response = await applyRows(buildRow(morningGame), buildRow(overlappingGame, { override_warnings: true })).expect(409);
        expect(response.body.code).toBe('assignment_overlap');
        expect(await getCrew(league, morningGame)).toEqual(UNFILLED_CREW);
    });
});

describe('invalid rows', () => {
    it('returns 404 for another organization’s slot', async () => {
        const otherLeague = await createLeague(server);
        const otherGame = await createOpenGameAt(server, otherLeague, '17:00');
        await applyRows(buildRow(otherGame)).expect(404);
        expect(await getCrew(otherLeague, otherGame)).toEqual(UNFILLED_CREW);
    });

    it('returns 422 for a user who was never an official of the organization', async () => {
        await applyRows(buildRow(morningGame, { user_id: league.assigner.id })).expect(422);
        expect(await getCrew(league, morningGame)).toEqual(UNFILLED_CREW);
    });

    it('returns 400 for a slot that is listed twice', async () => {
        await applyRows(buildRow(morningGame), buildRow(morningGame, { user_id: league.otherOfficial.id })).expect(400);
        expect(await getCrew(league, morningGame)).toEqual(UNFILLED_CREW);
    });

    it('returns 400 for games more than 31 days apart', async () => {
        const laterGame = await createOpenGameAt(server, league, '09:00', { starts_at: getLocalInstant('09:00', '2027-05-01') });
        await applyRows(buildRow(morningGame), buildRow(laterGame)).expect(400);
        expect(await getCrew(league, morningGame)).toEqual(UNFILLED_CREW);
    });
});
