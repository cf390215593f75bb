import { screen, waitFor } from '@testing-library/react-native';
import { listGames } from '../support/games';
import { createAcceptedGame, createLeague, type TestLeague } from '../support/league';
import { pressControl, renderApp } from '../support/renderApp';
import { createCsvFile, pickFile } from '../support/spreadsheets';

const YEAR = new Date().getFullYear() + 1;
const HEADER = 'Game ID,Date,Time,League,Venue';
const FIRST_ROW = `1,${YEAR}-06-17,9:00 AM,U16 Boys,Riverside Park`;
const SECOND_ROW = `2,${YEAR}-06-18,9:00 AM,U12 Girls,Riverside Park`;

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

async function previewFile(lines: string[]) {
    const { services } = await renderApp({ user: league.assigner, path: '/import-games' });
    await pickFile(services, createCsvFile(lines));
}

async function confirmImport(label: string) {
    await pressControl(label);
    await screen.findByText(/^\d+ games? imported$/);
}

function createStoredGame() {
    return createAcceptedGame(league, { game_number: '1', starts_at: `${YEAR}-06-17T15:00:00Z` });
}

describe('the preview', () => {
    it('stores nothing', async () => {
        await previewFile([HEADER, FIRST_ROW, SECOND_ROW]);

        expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
        expect(await listGames(league)).toEqual([]);
    });

    it('names the row and the cause of a problem', async () => {
        await previewFile([HEADER, FIRST_ROW, `2,${YEAR}-06-18,TBD,U12 Girls,Riverside Park`]);

        expect(await screen.findByText('Row 3')).toBeOnTheScreen();
        expect(screen.getByText(/TBD/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Import 1 game, skip 1' })).toBeOnTheScreen();
    });

    it('shows a moved game with its old and new time', async () => {
        await createStoredGame();

        await previewFile([HEADER, FIRST_ROW]);

        expect(await screen.findByText(/^8:00 AM.* → 9:00 AM/)).toBeOnTheScreen();
        expect(screen.getByText('Crew will be asked again')).toBeOnTheScreen();
    });
});

describe('corrections', () => {
    it('leaves a game unchanged when its change is unticked', async () => {
        const game = await createStoredGame();
        await previewFile([HEADER, FIRST_ROW, SECOND_ROW]);

        await pressControl(/#1 U16 Boys/, 'checkbox');
        await confirmImport('Import 1 game, skip 1');

        expect(await listGames(league)).toMatchObject([{ starts_at: game.starts_at }, { game_number: '2' }]);
    });

    it('reads the dates as the assigner answers the day order and year questions', async () => {
        await previewFile(['Date,Time', '6/7,9:00 AM']);

        await pressControl(/Day first/, 'radio');
        await pressControl(String(YEAR), 'radio');
        await confirmImport('Import 1 game');

        expect(await listGames(league)).toMatchObject([{ starts_at: `${YEAR}-07-06T16:00:00.000Z` }]);
    });

    it('imports a file with an unknown date header once its column is chosen', async () => {
        await previewFile(['Fecha,Time', `${YEAR}-06-17,9:00 AM`]);

        await pressControl('Date: Not used');
        await pressControl(/Fecha/, 'radio');
        await confirmImport('Import 1 game');

        expect(await listGames(league)).toMatchObject([{ starts_at: `${YEAR}-06-17T16:00:00.000Z` }]);
    });

    it('gives new games the default duration set in the preview', async () => {
        await previewFile([HEADER, FIRST_ROW]);

        await pressControl(/Crew for new games/);
        await pressControl('Duration: 90 min');
        await pressControl('60 min');
        await pressControl('Done');
        await confirmImport('Import 1 game');

        expect(await listGames(league)).toMatchObject([{ duration_min: 60 }]);
    });

    it('keeps the corrections when the organization gets its first role', async () => {
        await Promise.all(
            [league.referee, league.scorekeeper].map(({ id }) => league.assigner.send('DELETE', `/officiating-roles/${id}`))
        );
        await previewFile(['Fecha,Time', `${YEAR}-06-17,9:00 AM`]);
        await pressControl('Date: Not used');
        await pressControl(/Fecha/, 'radio');
        await screen.findByText(/^You have no roles yet/);

        await league.assigner.send('POST', '/officiating-roles', { org_id: league.orgId, name: 'Umpire', base_rate_cents: 3000 });

        expect(await screen.findByText('1 umpire · 90 min')).toBeOnTheScreen();
        expect(screen.getByLabelText('New: 1')).toBeOnTheScreen();
    });

    it('gives only one league the crew set for it', async () => {
        await previewFile([HEADER, FIRST_ROW, SECOND_ROW]);

        await pressControl(/^U16 Boys/);
        await pressControl('Scorekeeper: more');
        await pressControl('Done');
        await confirmImport('Import 2 games');

        const games = await listGames(league);
        expect(games.map((game) => game.slot_statuses.length)).toEqual([2, 1]);
    });
});

describe('files', () => {
    it('refuses a file over 10 MB without uploading it', async () => {
        const file = { name: 'season.xlsx', size: 10 * 1024 * 1024 + 1, appendTo: jest.fn() };
        const { services } = await renderApp({ user: league.assigner, path: '/import-games' });

        await pickFile(services, file);

        expect(await screen.findByText(/season.xlsx is larger than 10 MB/)).toBeOnTheScreen();
        expect(file.appendTo).not.toHaveBeenCalled();
    });

    it('names the cause when the server refuses a file', async () => {
        await previewFile([HEADER]);

        expect(await screen.findByText('This file has no rows to import.')).toBeOnTheScreen();
        expect(await listGames(league)).toEqual([]);
    });

    it('shares the example schedule', async () => {
        const { services } = await renderApp({ user: league.assigner, path: '/import-games' });

        await pressControl('Share an example file');

        await waitFor(() => expect(services.files.shareCsv).toHaveBeenCalled());
        const [, content] = jest.mocked(services.files.shareCsv).mock.calls[0];
        expect(Buffer.from(content).toString()).toContain('Date');
    });
});

it('offers an imported day in two taps from the result', async () => {
    await previewFile([HEADER, FIRST_ROW]);
    await confirmImport('Import 1 game');

    await pressControl(/June 17/);
    await pressControl('Offer 1 slot');

    await screen.findByText('Offered 1 slot to 1 official.');
    expect(await listGames(league)).toMatchObject([{ slot_statuses: ['pending'] }]);
});
