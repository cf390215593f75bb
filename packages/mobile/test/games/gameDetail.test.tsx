import { screen } from '@testing-library/react-native';
import { getFutureDate, getFutureStart, listGames, saveGame } from '../support/games';
import { createAcceptedGame, createGame, createLeague, getTimeInHours, type TestLeague } from '../support/league';
import { getFirstSlot } from '../support/official';
import { createPastGame, createWorkedGame, getGame } from '../support/pay';
import { pickDateTime, pressControl, renderApp } from '../support/renderApp';
import { startTcpProxy } from '../support/tcpProxy';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

function renderGame(game: { id: string }) {
    return renderApp({ user: league.assigner, path: `/game/${game.id}` });
}

function declineGame(game) {
    return league.official.send('POST', `/assignments/${game.assignments[0].id}/decline`, { reason: 'Out of town' });
}

describe('game detail', () => {
    it('shows a decline and its reason without a refresh', async () => {
        const game = await createGame(league);
        await renderGame(game);
        await screen.findByText('Pending');

        await declineGame(game);

        expect(await screen.findByText('“Out of town”')).toBeOnTheScreen();
    });

    it('replaces a declined official in three taps from the red flag', async () => {
        const game = await createGame(league, { starts_at: getTimeInHours(30) });
        await declineGame(game);
        await renderApp({ user: league.assigner });

        await pressControl(/1 declined · Flagged$/);
        await pressControl('Replace');
        await pressControl(/Marcus Bell/);

        await screen.findByText('Marcus Bell was asked.');
        expect(await getFirstSlot(league, game)).toMatchObject({ user_id: league.otherOfficial.id, status: 'pending' });
    });

    it('asks a declined official again', async () => {
        const game = await createGame(league);
        await declineGame(game);
        await renderGame(game);

        await pressControl('Ask again');

        expect(await screen.findByRole('button', { name: 'Pending' })).toHaveTextContent(/Dana Ortiz/);
    });

    it('reassigns an accepted slot after a confirmation', async () => {
        await renderGame(await createAcceptedGame(league));

        await pressControl(/Dana Ortiz/);
        await pressControl(/Marcus Bell/);
        await pressControl('Reassign');

        expect(await screen.findByRole('button', { name: 'Pending' })).toHaveTextContent(/Marcus Bell/);
    });

    it('clears a slot after a confirmation', async () => {
        await renderGame(await createGame(league));

        await pressControl(/Dana Ortiz/);
        await pressControl('Leave unfilled');
        await pressControl('Clear slot');

        expect(await screen.findByText('Unfilled')).toBeOnTheScreen();
    });

    it('cancels a game with the chosen fee', async () => {
        await renderGame(await createAcceptedGame(league));

        await pressControl('Cancel game');
        await pressControl(/^Half pay/, 'radio');
        await pressControl('Cancel game');

        expect(await screen.findByText('Referee · $22.50 cancellation fee')).toBeOnTheScreen();
    });

    it('sends the fee chosen after a failed cancellation on Retry', async () => {
        const game = await createAcceptedGame(league);
        const proxy = await startTcpProxy();
        await renderApp({ user: league.assigner, path: `/game/${game.id}`, services: { apiUrl: proxy.url } });
        await pressControl('Cancel game');
        proxy.disconnect();
        await pressControl('Cancel game');
        await screen.findByRole('button', { name: 'Retry' });
        proxy.reconnect();

        await pressControl(/^Half pay/, 'radio');
        await pressControl('Retry');

        await screen.findByText('Game canceled.');
        expect(await getFirstSlot(league, game)).toMatchObject({ cancellation_fee_cents: 2250 });
    });

    it('warns that canceling a completed game removes its pay', async () => {
        await renderGame(await createWorkedGame(league));

        await pressControl('Cancel game');

        expect(await screen.findByText(/Canceling takes back the pay/)).toBeOnTheScreen();
    });

    it('reschedules a canceled game and asks its crew again', async () => {
        const game = await createAcceptedGame(league, { starts_at: getFutureStart(3) });
        await league.assigner.send('POST', `/games/${game.id}/cancel`, {});
        await renderGame(game);

        await pressControl('Reschedule');
        await pickDateTime(/^Date/, getFutureDate(9));
        await saveGame();

        expect(await getGame(league, game.id)).toMatchObject({
            status: 'scheduled',
            starts_at: getFutureStart(9),
            assignments: [{ user_id: league.official.id, status: 'pending' }],
        });
    });

    it('duplicates a game with its slots unfilled', async () => {
        await renderGame(await createGame(league));

        await pressControl('Duplicate');
        await saveGame();

        const games = await listGames(league);
        expect(games.map((game) => game.league_event)).toEqual(['U16 Boys', 'U16 Boys']);
        expect(games.flatMap((game) => game.slot_statuses).sort()).toEqual(['pending', 'unfilled']);
    });

    it('offers Mark complete once the game has started', async () => {
        await renderGame(await createPastGame(league));
        expect(await screen.findByRole('button', { name: 'Mark complete' })).toBeEnabled();
    });
});
