import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, createRole, getTimeInHours, type TestLeague } from '../support/factories.js';
import { createCanceledGame, createWorkedGame, getAsAssigner } from '../support/payFactories.js';
import {
    buildFullCrew,
    buildSlot,
    cancelGame,
    createPaidGame,
    loadAssignmentRow,
    postDecline,
    putGame,
    reloadGame,
} from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

const GAME_DAY = '2027-03-17';

function postBulkCancel(values) {
    return league.assigner.api.post('/games/cancel').send({ org_id: league.orgId, ...values });
}

async function getGameStatuses() {
    const page = await getAsAssigner(league, '/games');
    return page.items.map((game) => game.status);
}

function createEmptyGame(hourCount: number, values = {}) {
    return createGame(server, league, { starts_at: getTimeInHours(server, hourCount), slots: [], ...values });
}

describe('POST /games/:id/cancel', () => {
    it('removes every slot', async () => {
        const game = await createGame(server, league, {
            slots: [buildSlot(league.referee, league.official), buildSlot(league.linesman, null)],
        });
        expect(await cancelGame(league, game)).toMatchObject({
            status: 'canceled',
            assignments: [
                { status: 'removed', removal_reason: 'game_canceled', status_before_removal: 'pending' },
                { status: 'removed', removal_reason: 'game_canceled', status_before_removal: 'unfilled' },
            ],
        });
    });

    it('notifies the crew except those who declined', async () => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        await postDecline(league.otherOfficial, game.assignments[1]).expect(200);
        await cancelGame(league, game);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'game_canceled']);
        expect(await server.getQueuedEventTypes(league.otherOfficial.id)).toEqual(['assigned']);
    });

    it.each([
        [undefined, 0],
        [50, 2250],
        [100, 4500],
    ])('with fee_percent %s grants %i to the accepted official only', async (feePercent, expectedCents) => {
        const game = await createAcceptedGame(server, league, { slots: buildFullCrew(league) });
        const canceled = await cancelGame(league, game, { fee_percent: feePercent });
        expect(canceled.assignments.map((row) => row.cancellation_fee_cents)).toEqual([expectedCents, 0]);
    });

    it('rounds half of an odd rate up', async () => {
        const role = await createRole(server, league.orgId, 'Umpire', 4501);
        const game = await createAcceptedGame(server, league, { slots: [buildSlot(role, league.official)] });
        const canceled = await cancelGame(league, game, { fee_percent: 50 });
        expect(canceled.assignments[0].cancellation_fee_cents).toBe(2251);
    });

    it('returns 400 for a fee of 30 percent', async () => {
        const game = await createAcceptedGame(server, league);
        await league.assigner.api.post(`/games/${game.id}/cancel`).send({ fee_percent: 30 }).expect(400);
        expect(await reloadGame(league, game)).toEqual(game);
    });

    it('returns the current state and notifies nobody when repeated', async () => {
        const game = await createAcceptedGame(server, league);
        const canceled = await cancelGame(league, game, { fee_percent: 50 });
        expect(await cancelGame(league, game, { fee_percent: 100 })).toEqual(canceled);
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'game_canceled']);
    });

    it('withdraws the expected pay of a completed game', async () => {
        const canceled = await cancelGame(league, await createWorkedGame(server, league));
        expect(canceled.assignments[0]).toMatchObject({ worked: false, pay_status: 'none' });
    });

    it('returns 409 for a game that is on an issued stub', async () => {
        const game = await createPaidGame(server, league);
        const response = await league.assigner.api.post(`/games/${game.id}/cancel`).expect(409);
        expect(response.body.code).toBe('assignment_paid');
        expect(await reloadGame(league, game)).toEqual(game);
    });
});

describe('rescheduling a canceled game', () => {
    async function rescheduleGame(game) {
        const response = await putGame(league, await reloadGame(league, game), { starts_at: getTimeInHours(server, 240) }).expect(
            200
        );
        return response.body;
    }

    it('reopens the game with its crew pending', async () => {
        const rescheduled = await rescheduleGame(await createCanceledGame(server, league));
        expect(rescheduled).toMatchObject({
            status: 'scheduled',
            assignments: [{ status: 'pending', user_id: league.official.id }],
        });
    });

    it('notifies the crew of the new offer', async () => {
        await rescheduleGame(await createCanceledGame(server, league));
        expect(await server.getQueuedEventTypes(league.official.id)).toEqual(['assigned', 'game_canceled', 'assigned']);
    });

    it('leaves the cancellation fee on the old row', async () => {
        const game = await createCanceledGame(server, league);
        const rescheduled = await rescheduleGame(game);
        expect(await loadAssignmentRow(server, game.assignments[0].id)).toMatchObject({
            is_current: false,
            cancellation_fee_cents: 2250,
        });
        expect(rescheduled.assignments[0].cancellation_fee_cents).toBe(0);
    });

    it('leaves a declined slot declined', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        const rescheduled = await rescheduleGame(await cancelGame(league, game));
        expect(rescheduled.assignments[0].status).toBe('declined');
    });
});

describe('POST /games/cancel', () => {
    it('cancels the listed games', async () => {
        const first = await createAcceptedGame(server, league);
        const second = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, 75) });
        const { body } = await postBulkCancel({ game_ids: [first.id, second.id], fee_percent: 50 }).expect(200);
        expect(body).toEqual({ game_count: 2, official_count: 1, fee_total_cents: 4500 });
    });

    it('sends each official one notification', async () => {
        const first = await createAcceptedGame(server, league);
        const second = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, 75) });
        await postBulkCancel({ game_ids: [first.id, second.id], fee_percent: 50 }).expect(200);
        const notifications = await server.getQueuedNotifications(league.official.id);
        expect(notifications.map(({ events }) => events.length)).toEqual([1, 1, 2]);
    });

    it('cancels the games of one day in the organization’s time zone', async () => {
        for (const startsAt of ['2027-03-17T06:59:00Z', '2027-03-17T07:00:00Z', '2027-03-18T06:59:00Z', '2027-03-18T07:00:00Z']) {
            await createGame(server, league, { starts_at: startsAt, slots: [] });
        }
        await postBulkCancel({ date: GAME_DAY }).expect(200);
        expect(await getGameStatuses()).toEqual(['scheduled', 'canceled', 'canceled', 'scheduled']);
    });

    it('narrows a day to one venue', async () => {
        await createEmptyGame(72);
        await createEmptyGame(73, { venue_name: 'Harbor Turf' });
        await postBulkCancel({ date: GAME_DAY, venue_name: 'harbor turf' }).expect(200);
        expect(await getGameStatuses()).toEqual(['scheduled', 'canceled']);
    });

    it('skips the excluded games of a day', async () => {
        const excluded = await createEmptyGame(72);
        await createEmptyGame(73);
        await postBulkCancel({ date: GAME_DAY, excluded_game_ids: [excluded.id] }).expect(200);
        expect(await getGameStatuses()).toEqual(['scheduled', 'canceled']);
    });

    it('skips the completed games of a day', async () => {
        await createWorkedGame(server, league);
        await createEmptyGame(-20);
        await postBulkCancel({ date: '2027-03-13' }).expect(200);
        expect(await getGameStatuses()).toEqual(['completed', 'canceled']);
    });

    it('only counts in a dry run', async () => {
        await createAcceptedGame(server, league);
        const { body } = await postBulkCancel({ date: GAME_DAY, fee_percent: 100, dry_run: true }).expect(200);
        expect(body).toEqual({ game_count: 1, official_count: 1, fee_total_cents: 4500 });
        expect(await getGameStatuses()).toEqual(['scheduled']);
    });

    it('returns 404 and cancels nothing when a game belongs to another organization', async () => {
        const game = await createGame(server, league);
        const otherGame = await createGame(server, await createLeague(server));
        await postBulkCancel({ game_ids: [game.id, otherGame.id] }).expect(404);
        expect(await getGameStatuses()).toEqual(['scheduled']);
    });

    it('returns 400 with neither games nor a day', async () => {
        await createGame(server, league);
        await postBulkCancel({}).expect(400);
        expect(await getGameStatuses()).toEqual(['scheduled']);
    });
});
