import { beforeEach, describe, expect, it } from 'vitest';
import {
    createAcceptedGame,
    createGame,
    createLeague,
    createOfficial,
    getTimeInHours,
    type TestLeague,
} from '../support/factories.js';
import { createCanceledGame, createWorkedGame, swapOfficials } from '../support/payFactories.js';
import {
    buildFullCrew,
    buildSlot,
    cancelGame,
    createPaidGame,
    getSync,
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

const TWO_YEARS_IN_HOURS = 2 * 365 * 24;

async function getSyncedGameIds(user = league.official) {
    const sync = await getSync(user);
    return sync.games.map((game) => game.id);
}

describe('games in GET /sync', () => {
    it('include only those in which the user holds a slot', async () => {
        const game = await createGame(server, league);
        await createGame(server, swapOfficials(league));
        expect(await getSyncedGameIds()).toEqual([game.id]);
    });

    it('include a declined game', async () => {
        const game = await createGame(server, league);
        await postDecline(league.official, game.assignments[0]).expect(200);
        expect(await getSyncedGameIds()).toEqual([game.id]);
    });

    it('omit a game that was reassigned', async () => {
        await putFirstSlot(league, await createGame(server, league), { user_id: league.otherOfficial.id }).expect(200);
        expect(await getSync(league.official)).toMatchObject({ games: [], assignments: [] });
    });

    it('include a canceled game except for an official who had declined it', async () => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        await postDecline(league.otherOfficial, game.assignments[1]).expect(200);
        await cancelGame(league, game);
        expect(await getSyncedGameIds()).toEqual([game.id]);
        expect(await getSyncedGameIds(league.otherOfficial)).toEqual([]);
    });

    it('omit a game from more than 12 months ago', async () => {
        const recent = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, -364 * 24) });
        await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, -366 * 24) });
        expect(await getSyncedGameIds()).toEqual([recent.id]);
    });

    it('include an unpaid game of any age', async () => {
        const game = await createWorkedGame(server, league, { starts_at: getTimeInHours(server, -TWO_YEARS_IN_HOURS) });
        expect(await getSyncedGameIds()).toEqual([game.id]);
    });

    it('include an unanswered game of any age', async () => {
        const game = await createGame(server, league, { starts_at: getTimeInHours(server, -TWO_YEARS_IN_HOURS) });
        expect(await getSyncedGameIds()).toEqual([game.id]);
    });
});

describe('assignments in GET /sync', () => {
    it('give a pending row the rate that accepting would fix', async () => {
        await createGame(server, league);
        expect((await getSync(league.official)).assignments).toMatchObject([
            { is_own: true, rate_cents: 4500, rate_cents_snapshot: null, can_answer: true, decline_deadline: null },
        ]);
    });

    it('give an accepted row its decline deadline', async () => {
        await createAcceptedGame(server, league);
        expect((await getSync(league.official)).assignments).toMatchObject([
            { can_answer: false, decline_deadline: getTimeInHours(server, 48) },
        ]);
    });

    it.each([
        ['none', createAcceptedGame],
        ['expected', createWorkedGame],
        ['fee_expected', createCanceledGame],
        ['paid', createPaidGame],
    ])('report the pay status %s', async (payStatus, createFixture) => {
        await createFixture(server, league);
        expect((await getSync(league.official)).assignments).toMatchObject([{ pay_status: payStatus }]);
    });

    it('keep an unpaid cancellation fee, without the new crew, after a reschedule to another official', async () => {
        const canceled = await reloadGame(league, await createCanceledGame(server, league));
        await putFirstSlot(league, canceled, { user_id: league.otherOfficial.id }).expect(200);
        expect((await getSync(league.official)).assignments).toMatchObject([{ is_current: false, cancellation_fee_cents: 2250 }]);
    });

    it('give a cancellation fee the canceled start after a reschedule', async () => {
        const canceled = await reloadGame(league, await createCanceledGame(server, league));
        await putGame(league, canceled, { starts_at: '2027-04-17T16:00:00Z' }).expect(200);
        const { assignments } = await getSync(league.official);
        expect(assignments.filter((row) => !row.is_current)).toMatchObject([{ canceled_starts_at: canceled.starts_at }]);
    });

    it('show a crew partner’s status without reason, rate or address', async () => {
        const partner = await createOfficial(server, league.orgId, { display_name: null });
        const game = await createGame(server, league, { slots: buildFullCrew({ ...league, otherOfficial: partner }) });
        await postDecline(partner, game.assignments[1], { reason: 'Injured' }).expect(200);
        expect((await getSync(league.official)).assignments[1]).toEqual({
            id: game.assignments[1].id,
            is_own: false,
            game_id: game.id,
            slot_index: 1,
            officiating_role_id: league.linesman.id,
            role_name: 'Linesman',
            user_id: partner.id,
            display_name: 'Official',
            status: 'declined',
            status_before_removal: null,
        });
    });

    it('include the unfilled slots of the crew', async () => {
        await createGame(server, league, { slots: [buildSlot(league.referee, league.official), buildSlot(league.linesman, null)] });
        expect((await getSync(league.official)).assignments[1]).toMatchObject({ status: 'unfilled', display_name: null });
    });
});
