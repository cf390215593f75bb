import { beforeEach, describe, expect, it } from 'vitest';
import { createAcceptedGame, createGame, createLeague, type TestLeague } from '../support/factories.js';
import {
    buildCounts,
    buildSchedule,
    DEFAULT_ROW_GAME,
    importSchedule,
    listCurrentSlots,
    listStoredGames,
    previewSchedule,
} from '../support/importFactories.js';
import { createWorkedGame } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

const NOON_GAME = { ...DEFAULT_ROW_GAME, game_number: '102', starts_at: '2027-04-17T19:00:00.000Z' };

async function getCountsOfSecondImport(firstFile: string, secondFile: string) {
    await importSchedule(league, firstFile);
    const { counts } = await importSchedule(league, secondFile);
    return counts;
}

describe('matching', () => {
    it('changes nothing when the same file is imported again', async () => {
        const file = buildSchedule({}, { number: '', time: '1:00 PM' });
        await importSchedule(league, file);
        const gamesBefore = await listStoredGames(server, league);

        const { counts } = await importSchedule(league, file);

        expect(counts).toEqual(buildCounts({ unchanged: 2 }));
        expect(await listStoredGames(server, league)).toEqual(gamesBefore);
    });

    it.each([
        ['by number when everything else changed', {}, { date: '5/20/2027', home: 'Falcons', venue: 'Elm Park' }],
        ['by number exactly 120 days away', {}, { date: '8/15/2027' }],
        ['by start, venue, field and teams', { number: '' }, { number: '', league: 'U15' }],
        ['by league and teams when one game is left', { number: '' }, { number: '', date: '4/24/2027' }],
        ['a game without a number to a row that has one', { number: '' }, {}],
    ])('matches %s', async (_, firstRow, secondRow) => {
        const counts = await getCountsOfSecondImport(buildSchedule(firstRow), buildSchedule(secondRow));

        expect(counts).toEqual(buildCounts({ updated: 1 }));
    });

    it('does not match a number 121 days away', async () => {
        const counts = await getCountsOfSecondImport(buildSchedule({}), buildSchedule({ date: '8/16/2027' }));

        expect(counts).toEqual(buildCounts({ created: 1 }));
    });

    it('skips a bye that has the number of a stored game', async () => {
        await importSchedule(league, buildSchedule({}));

        const { rows } = await importSchedule(league, buildSchedule({ away: 'BYE' }));

        expect(rows).toEqual([{ row_number: 2, outcome: 'skipped', reason: 'A bye, not a game' }]);
    });

    it('does not match by teams when two games are left', async () => {
        const firstFile = buildSchedule({ number: '' }, { number: '', date: '5/15/2027' });

        const counts = await getCountsOfSecondImport(firstFile, buildSchedule({ number: '', date: '4/24/2027' }));

        expect(counts).toEqual(buildCounts({ created: 1 }));
    });

    it('does not match a completed game by teams', async () => {
        await createWorkedGame(server, league, { ...DEFAULT_ROW_GAME, game_number: null, starts_at: '2027-03-06T17:00:00Z' });

        const { counts } = await importSchedule(league, buildSchedule({ number: '' }));

        expect(counts).toEqual(buildCounts({ created: 1 }));
    });

    it('does not match another organization’s game', async () => {
        await importSchedule(await createLeague(server), buildSchedule({}));

        const { counts } = await importSchedule(league, buildSchedule({}));

        expect(counts).toEqual(buildCounts({ created: 1 }));
    });

    it.each(['1042.0', '1.042E+03', '"1,042"', '1.042', '01042'])('reads %s as the game number 1042', async (number) => {
        const counts = await getCountsOfSecondImport(buildSchedule({ number: '1042' }), buildSchedule({ number }));

        expect(counts).toEqual(buildCounts({ unchanged: 1 }));
    });

    it('reports no change for curly punctuation', async () => {
        const secondFile = buildSchedule({ venue: 'St Mary’s – East' });

        const counts = await getCountsOfSecondImport(buildSchedule({ venue: "St Mary's - East" }), secondFile);

        expect(counts).toEqual(buildCounts({ unchanged: 1 }));
    });
});

describe('updates', () => {
    it('previews a move as old and new, with the crew asked again', async () => {
        await createAcceptedGame(server, league, DEFAULT_ROW_GAME);

        const { rows } = await previewSchedule(league, buildSchedule({ time: '10:30 AM' }));

        expect(rows[0]).toMatchObject({
            changes: [{ field: 'starts_at', old_value: '2027-04-17T16:00:00.000Z', new_value: '2027-04-17T17:30:00.000Z' }],
            is_crew_asked_again: true,
        });
    });

    it('keeps the crew of a moved game and asks it again', async () => {
        const game = await createAcceptedGame(server, league, DEFAULT_ROW_GAME);

        await importSchedule(league, buildSchedule({ time: '10:30 AM' }));

        expect(await listCurrentSlots(server, game.id)).toMatchObject([{ user_id: league.official.id, status: 'pending' }]);
    });

    it('sends an official one notification for two moved games', async () => {
        await createGame(server, league, DEFAULT_ROW_GAME);
        await createGame(server, league, NOON_GAME);
        const earlierNotifications = await server.getQueuedNotifications(league.official.id);

        await importSchedule(league, buildSchedule({ time: '8:00 AM' }, { number: '102', time: '2:00 PM' }));

        const notifications = await server.getQueuedNotifications(league.official.id);
        expect(notifications.slice(earlierNotifications.length)).toMatchObject([
            { events: [{ type: 'game_changed' }, { type: 'game_changed' }] },
        ]);
    });

    it('keeps the values of columns that the file lacks', async () => {
        const values = { duration_min: 75, notes: 'Gate code 4411', venue_address: '1 Elm St' };
        await createGame(server, league, { ...DEFAULT_ROW_GAME, ...values });

        await importSchedule(league, 'Game ID,Date,Time\n101,2027-04-18,14:00');

        expect(await listStoredGames(server, league)).toMatchObject([{ ...values, home_team: 'Otters', league_event: 'U14' }]);
    });

    it('drops the old venue’s address when the venue changes', async () => {
        await createGame(server, league, DEFAULT_ROW_GAME);

        await importSchedule(league, buildSchedule({ venue: 'Elm Park' }));

        expect(await listStoredGames(server, league)).toMatchObject([{ venue_name: 'Elm Park', venue_address: '' }]);
    });

    it('does not change a game that is missing from the file', async () => {
        await importSchedule(league, buildSchedule({}));

        await importSchedule(league, buildSchedule({ number: '102', time: '1:00 PM' }));

        expect(await listStoredGames(server, league)).toMatchObject([{ status: 'scheduled', version: 1 }, { game_number: '102' }]);
    });

    it('leaves an unticked change unsaved', async () => {
        await importSchedule(league, buildSchedule({}));

        const { rows } = await importSchedule(league, buildSchedule({ time: '1:00 PM' }), { excluded_row_numbers: [2] });

        expect(rows[0]).toMatchObject({ outcome: 'skipped', is_excluded: true });
        expect(await listStoredGames(server, league)).toMatchObject([{ version: 1 }]);
    });

    it.each([{ time: '1:00 PM' }, { status: 'Canceled' }])('does not apply %o to a completed game', async (row) => {
        await importSchedule(league, buildSchedule({}));
        await server.db.updateTable('games').set({ status: 'completed' }).where('org_id', '=', league.orgId).execute();

        const { counts } = await importSchedule(league, buildSchedule(row));

        expect(counts).toEqual(buildCounts({ skipped: 1 }));
        expect(await listStoredGames(server, league)).toMatchObject([{ status: 'completed', version: 1 }]);
    });
});

describe('overlaps', () => {
    it('previews the slot that a move would reopen', async () => {
        await createGame(server, league, DEFAULT_ROW_GAME);
        await createGame(server, league, NOON_GAME);

        const { rows } = await previewSchedule(league, buildSchedule({ time: '11:30 AM' }));

        expect(rows[0].reopened_slots).toMatchObject([{ role_name: 'Referee', display_name: 'Dana Ortiz' }]);
    });

    it('reopens the moved game’s slot and keeps the other game’s', async () => {
        const movedGame = await createGame(server, league, DEFAULT_ROW_GAME);
        const otherGame = await createGame(server, league, NOON_GAME);

        await importSchedule(league, buildSchedule({ time: '11:30 AM' }));

        expect(await listCurrentSlots(server, movedGame.id)).toMatchObject([{ status: 'unfilled' }]);
        expect(await listCurrentSlots(server, otherGame.id)).toMatchObject([{ user_id: league.official.id }]);
    });

    it('reopens nothing when two games swap times', async () => {
        await createGame(server, league, DEFAULT_ROW_GAME);
        await createGame(server, league, NOON_GAME);

        const result = await importSchedule(league, buildSchedule({ time: '12:00 PM' }, { number: '102' }));

        expect(result).toMatchObject({ counts: { updated: 2 }, reopened_slot_count: 0 });
    });
});

describe('cancellations', () => {
    it.each([{ status: 'Cancelled' }, { status: 'RAINED OUT' }, { status: 'Postponed', time: 'TBD' }])(
        'cancels the matching game for %o',
        async (row) => {
            await importSchedule(league, buildSchedule({}));

            await importSchedule(league, buildSchedule(row));

            expect(await listStoredGames(server, league)).toMatchObject([{ status: 'canceled' }]);
        }
    );

    it('keeps a game canceled when its row has the same start', async () => {
        const game = await createGame(server, league, DEFAULT_ROW_GAME);
        await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);

        await importSchedule(league, buildSchedule({}));

        expect(await listStoredGames(server, league)).toMatchObject([{ status: 'canceled' }]);
    });

    it('reschedules a canceled game with its crew when the start differs', async () => {
        const game = await createGame(server, league, DEFAULT_ROW_GAME);
        await league.assigner.api.post(`/games/${game.id}/cancel`).expect(200);

        await importSchedule(league, buildSchedule({ date: '4/24/2027' }));

        expect(await listCurrentSlots(server, game.id)).toMatchObject([{ user_id: league.official.id, status: 'pending' }]);
    });

    it('moves a game that is listed as postponed and again at a new time', async () => {
        await importSchedule(league, buildSchedule({}));

        await importSchedule(league, buildSchedule({ status: 'Postponed' }, { date: '4/24/2027' }));

        expect(await listStoredGames(server, league)).toMatchObject([
            { status: 'scheduled', starts_at: new Date('2027-04-24T16:00Z') },
        ]);
    });
});
