import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/utils/time.js';
import {
    createAcceptedGame,
    createGame,
    createLeague,
    createMembership,
    getTimeInHours,
    type TestLeague,
} from '../support/factories.js';
import { completeGame, createCanceledGame, revokeOfficial } from '../support/payFactories.js';
import {
    buildFullCrew,
    cancelGame,
    createSecondLeague,
    getSync,
    postAccept,
    postDecline,
    putFirstSlot,
    putGame,
    reloadGame,
} from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function setRefereeRate(rateCents: number) {
    return league.assigner.api
        .put(`/officiating-roles/${league.referee.id}`)
        .send({ name: 'Referee', base_rate_cents: rateCents })
        .expect(200);
}

async function getFirstStatus(game) {
    return (await reloadGame(league, game)).assignments[0].status;
}

describe('POST /assignments/:id/accept', () => {
    it('accepts a pending slot and copies the base rate', async () => {
        const game = await createGame(server, league);
        const { body } = await postAccept(league.official, game.assignments[0], {
            starts_at: game.starts_at,
            rate_cents: 4500,
        }).expect(200);
        expect(body).toMatchObject({
            status: 'accepted',
            rate_cents_snapshot: 4500,
            responded_at: server.clock.now().toISOString(),
        });
    });

    it('copies the league template’s rate in place of the base rate', async () => {
        const template = await server.db
            .insertInto('league_templates')
            .values({ org_id: league.orgId, name: 'u16 BOYS', duration_min: 90, crew_role_ids: [] })
            .returning('id')
            .executeTakeFirstOrThrow();
        const rate = { template_id: template.id, officiating_role_id: league.referee.id, rate_cents: 6000 };
        await server.db.insertInto('league_template_rates').values(rate).execute();
        const game = await createAcceptedGame(server, league);
        expect(game.assignments[0].rate_cents_snapshot).toBe(6000);
    });

    it('keeps the first snapshot when repeated after a rate change', async () => {
        const game = await createAcceptedGame(server, league);
        await setRefereeRate(5000);
        const { body } = await postAccept(league.official, game.assignments[0]).expect(200);
        expect(body).toEqual(game.assignments[0]);
    });

    it('returns 409 with the new rate when the rate changed', async () => {
        const game = await createGame(server, league);
        await setRefereeRate(4000);
        const { body } = await postAccept(league.official, game.assignments[0], { rate_cents: 4500 }).expect(409);
        expect(body).toMatchObject({
            code: 'game_changed',
            message: expect.stringContaining('$40.00'),
            details: { rate_cents: 4000 },
        });
        expect(await getFirstStatus(game)).toBe('pending');
    });

    it('returns 409 with the new start when the game moved', async () => {
        const game = await createGame(server, league);
        const newStart = getTimeInHours(server, 96);
        await putGame(league, game, { starts_at: newStart }).expect(200);
        const { body } = await postAccept(league.official, game.assignments[0], { starts_at: game.starts_at }).expect(409);
        expect(body).toMatchObject({ code: 'game_changed', details: { starts_at: newStart } });
        expect(await getFirstStatus(game)).toBe('pending');
    });

    it('returns 409 with the new venue when the venue changed', async () => {
        const game = await createGame(server, league);
        await putGame(league, game, { venue_name: 'Oak Hill' }).expect(200);
        const { body } = await postAccept(league.official, game.assignments[0], { venue_name: game.venue_name }).expect(409);
        expect(body).toMatchObject({ code: 'game_changed', details: { venue_name: 'Oak Hill' } });
        expect(await getFirstStatus(game)).toBe('pending');
    });

    it('returns 409 for a slot that was reassigned', async () => {
        const game = await createGame(server, league);
        const { body: reassigned } = await putFirstSlot(league, game, { user_id: league.otherOfficial.id }).expect(200);
        const { body } = await postAccept(league.official, game.assignments[0]).expect(409);
        expect(body.code).toBe('assignment_closed');
        expect(await reloadGame(league, game)).toEqual(reassigned);
    });

    it('returns 409 for a declined slot', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        await postAccept(league.official, game.assignments[0]).expect(409);
        expect(await getFirstStatus(game)).toBe('declined');
    });

    it('returns 409 for a canceled game', async () => {
        const game = await cancelGame(league, await createGame(server, league));
        await postAccept(league.official, game.assignments[0]).expect(409);
        expect(await getFirstStatus(game)).toBe('removed');
    });

    it('returns 409 for a completed game that the official did not work', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -5) });
        await completeGame(league, game, []).expect(200);
        await postAccept(league.official, game.assignments[0]).expect(409);
        expect(await getFirstStatus(game)).toBe('pending');
    });

    it('makes a completed game payable for an official who worked it', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -5) });
        await completeGame(league, game, [game.assignments[0].id]).expect(200);
        const { body } = await postAccept(league.official, game.assignments[0]).expect(200);
        expect(body.pay_status).toBe('expected');
        expect(await server.getQueuedEventTypes(league.official.id)).toContain('game_payable');
    });

    it('returns 404 for another official’s slot', async () => {
        const game = await createGame(server, league);
        await postAccept(league.otherOfficial, game.assignments[0]).expect(404);
        expect(await getFirstStatus(game)).toBe('pending');
    });

    it('returns 403 for a revoked official', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -5) });
        await revokeOfficial(league);
        const { body } = await postAccept(league.official, game.assignments[0]).expect(403);
        expect(body.code).toBe('membership_revoked');
        expect(await getFirstStatus(game)).toBe('pending');
    });
});

describe('POST /assignments/accept', () => {
    function postBulkAccept(assignments: object[]) {
        return league.official.api.post('/assignments/accept').send({ assignments }).expect(200);
    }

    it('accepts slots of several organizations', async () => {
        const first = await createGame(server, league);
        const second = await createGame(server, await createSecondLeague(server, league), {
            starts_at: getTimeInHours(server, 96),
        });
        const ids = [first.assignments[0].id, second.assignments[0].id];
        const { body } = await postBulkAccept(ids.map((id) => ({ id })));
        expect(body).toEqual({ accepted_ids: ids, refused: [] });
        expect((await getSync(league.official)).assignments.map((row) => row.status)).toEqual(['accepted', 'accepted']);
    });

    it('reports a changed game and accepts the rest', async () => {
        const changed = await createGame(server, league);
        const unchanged = await createGame(server, league, { starts_at: getTimeInHours(server, 96) });
        const { body } = await postBulkAccept([
            { id: changed.assignments[0].id, rate_cents: 9900 },
            { id: unchanged.assignments[0].id },
        ]);
        expect(body.refused).toMatchObject([
            { id: changed.assignments[0].id, code: 'game_changed', details: { rate_cents: 4500 } },
        ]);
        expect([await getFirstStatus(changed), await getFirstStatus(unchanged)]).toEqual(['pending', 'accepted']);
    });

    it('reports another official’s slot as not found', async () => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        const { body } = await postBulkAccept(game.assignments.map(({ id }) => ({ id })));
        expect(body.refused).toMatchObject([{ id: game.assignments[1].id, code: 'not_found' }]);
        expect((await reloadGame(league, game)).assignments[1].status).toBe('pending');
    });

    it('reports a slot of an organization that revoked the official', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -5) });
        await revokeOfficial(league);
        const { body } = await postBulkAccept([{ id: game.assignments[0].id }]);
        expect(body.refused).toMatchObject([{ code: 'membership_revoked' }]);
        expect(await getFirstStatus(game)).toBe('pending');
    });
});

describe('POST /assignments/:id/decline', () => {
    it('declines a pending slot an hour before the start', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, 1) });
        const { body } = await postDecline(league.official, game.assignments[0], { reason: 'Injured' }).expect(200);
        expect(body).toMatchObject({ status: 'declined', decline_reason: 'Injured' });
    });

    it('notifies every assigner once, also when repeated', async () => {
        await createMembership(server, league.orgId, league.otherOfficial, { role: 'assigner' });
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        await postDecline(league.official, game.assignments[0]).expect(200);
        expect(await server.getQueuedEventTypes(league.assigner.id)).toEqual(['assignment_declined']);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['assignment_declined']);
    });

    it('returns the current state when repeated after the slot was reassigned', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        await putFirstSlot(league, game, { user_id: league.otherOfficial.id }).expect(200);
        const { body } = await postDecline(league.official, game.assignments[0]).expect(200);
        expect(body).toMatchObject({ status: 'removed', status_before_removal: 'declined' });
    });

    it('declines an accepted slot 24 hours and 1 millisecond before the start', async () => {
        const game = await createAcceptedGame(server, league);
        server.clock.advanceBy(48 * HOUR_MS - 1);
        const { body } = await postDecline(league.official, game.assignments[0]).expect(200);
        expect(body).toMatchObject({ status: 'declined', rate_cents_snapshot: null });
    });

    it('returns 409 for an accepted slot when the game starts in exactly 24 hours', async () => {
        const game = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, 24) });
        const { body } = await postDecline(league.official, game.assignments[0]).expect(409);
        expect(body.code).toBe('decline_deadline_passed');
        expect(await getFirstStatus(game)).toBe('accepted');
    });

    it('returns 409 for a canceled game', async () => {
        const game = await createCanceledGame(server, league);
        const { body } = await postDecline(league.official, game.assignments[0]).expect(409);
        expect(body.code).toBe('assignment_closed');
        expect(await getFirstStatus(game)).toBe('removed');
    });

    it('returns 400 for a reason of 201 characters', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0], { reason: 'x'.repeat(201) }).expect(400);
        expect(await getFirstStatus(game)).toBe('pending');
    });
});
