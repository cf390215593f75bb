import { beforeEach, describe, expect, it } from 'vitest';
import { createGame, createLeague, type TestLeague } from '../support/factories.js';
import {
    buildCounts,
    buildSchedule,
    importSchedule,
    listCurrentSlots,
    listStoredGames,
    previewSchedule,
} from '../support/importFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function listTemplates() {
    return server.db.selectFrom('league_templates').selectAll().where('org_id', '=', league.orgId).execute();
}

function buildTemplate() {
    return { name: 'u14', duration_min: 70, crew_role_ids: [league.referee.id, league.linesman.id] };
}

function insertTemplate() {
    return server.db
        .insertInto('league_templates')
        .values({ org_id: league.orgId, ...buildTemplate() })
        .execute();
}

async function getOnlyGame() {
    const [game] = await listStoredGames(server, league);
    const slots = await listCurrentSlots(server, game.id);
    return { ...game, roleIds: slots.map((slot) => slot.officiating_role_id) };
}

describe('outcomes', () => {
    it('stores nothing in a dry run', async () => {
        const { counts } = await previewSchedule(league, buildSchedule({}), { league_templates: [buildTemplate()] });

        expect(counts).toEqual(buildCounts({ created: 1 }));
        expect(await listStoredGames(server, league)).toEqual([]);
        expect(await listTemplates()).toEqual([]);
    });

    it('imports the valid rows around an invalid one', async () => {
        const { counts, rows } = await importSchedule(league, buildSchedule({}, { number: '102', time: 'TBD' }, { number: '103' }));

        expect(counts).toEqual(buildCounts({ created: 2, invalid: 1 }));
        expect(rows[1]).toEqual({ row_number: 3, outcome: 'invalid', reason: 'Start time is “TBD”' });
        expect(await listStoredGames(server, league)).toHaveLength(2);
    });

    it.each([
        ['a bye', buildSchedule({ away: 'BYE', time: '' }), 'A bye, not a game'],
        ['a practice', 'Date,Time,Event Type\n2027-04-17,14:00,Practice', 'A practice, not a game'],
        ['a totals row', `${buildSchedule()}\nTOTALS:,12 games`, 'A row of totals'],
        ['a repeated header', `${buildSchedule()}\n${buildSchedule()}`, 'Repeats the headers'],
        ['a postponed game that is not stored', buildSchedule({ status: 'Postponed' }), 'Postponed, and not on your schedule'],
    ])('skips %s', async (_, file, reason) => {
        const { rows } = await importSchedule(league, file);

        expect(rows).toEqual([{ row_number: 2, outcome: 'skipped', reason }]);
    });

    it('imports a game with an unknown status', async () => {
        const { counts } = await importSchedule(league, buildSchedule({ status: 'Other' }));

        expect(counts).toEqual(buildCounts({ created: 1 }));
    });

    it('reports text that is longer than the editor allows', async () => {
        const { rows } = await importSchedule(league, buildSchedule({ venue: 'x'.repeat(201) }));

        expect(rows[0]).toMatchObject({ outcome: 'invalid', reason: 'The venue is too long' });
    });

    it('skips a row that repeats an earlier one', async () => {
        const { rows } = await importSchedule(league, buildSchedule({ number: '' }, { number: '' }));

        expect(rows[1]).toMatchObject({ outcome: 'skipped', reason: 'Same game as row 2' });
    });

    it('reports a game number that an earlier, different row has', async () => {
        const { rows } = await importSchedule(league, buildSchedule({}, { home: 'Falcons' }));

        expect(rows[1]).toMatchObject({ outcome: 'invalid', reason: 'Game number 101 is also on row 2' });
    });

    it('skips an unticked new game', async () => {
        await importSchedule(league, buildSchedule({}, { number: '102' }), { excluded_row_numbers: [2] });

        expect(await listStoredGames(server, league)).toMatchObject([{ game_number: '102' }]);
    });

    it('creates each game once when two confirmations race', async () => {
        await Promise.all([importSchedule(league, buildSchedule({})), importSchedule(league, buildSchedule({}))]);

        expect(await listStoredGames(server, league)).toHaveLength(1);
    });
});

describe('defaults', () => {
    const BARE_SCHEDULE = 'Date,Time\n2027-04-17,14:00';

    it('uses 90 minutes, the first role and the organization’s name', async () => {
        await importSchedule(league, BARE_SCHEDULE);

        expect(await getOnlyGame()).toMatchObject({
            duration_min: 90,
            roleIds: [league.referee.id],
            league_event: 'Valley Youth Soccer',
        });
    });

    it('uses the defaults in the options', async () => {
        const options = { default_duration_min: 50, default_crew_role_ids: [league.linesman.id], default_league_event: 'Cup' };

        await importSchedule(league, BARE_SCHEDULE, options);

        expect(await getOnlyGame()).toMatchObject({ duration_min: 50, roleIds: [league.linesman.id], league_event: 'Cup' });
    });

    it('takes the duration and crew from the league’s template, matched without case', async () => {
        await insertTemplate();

        await importSchedule(league, buildSchedule({}));

        expect(await getOnlyGame()).toMatchObject({ duration_min: 70, roleIds: [league.referee.id, league.linesman.id] });
    });

    it('prefers the file’s duration to the template’s', async () => {
        await insertTemplate();

        await importSchedule(league, 'Date,Time,League,Duration\n2027-04-17,14:00,U14,45');

        expect(await getOnlyGame()).toMatchObject({ duration_min: 45 });
    });

    it('lists the leagues that have no template', async () => {
        await insertTemplate();

        const preview = await previewSchedule(
            league,
            buildSchedule({}, { number: '2', league: 'U9' }, { number: '3', league: 'u9' })
        );

        expect(preview.leagues_without_template).toEqual([{ name: 'U9', game_count: 2 }]);
    });

    it('saves and applies the templates in the options', async () => {
        await importSchedule(league, buildSchedule({}), { league_templates: [buildTemplate()] });

        expect(await listTemplates()).toMatchObject([buildTemplate()]);
        expect(await getOnlyGame()).toMatchObject({ duration_min: 70 });
    });

    it('gives a new game its venue’s last address', async () => {
        await createGame(server, league);

        await importSchedule(league, buildSchedule({}));

        const games = await listStoredGames(server, league);
        expect(games[1].venue_address).toBe('1200 River Rd, Fairview');
    });
});
