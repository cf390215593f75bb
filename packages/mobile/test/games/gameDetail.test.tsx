import { screen, waitFor } from '@testing-library/react-native';
import { createRefereeSlot, getFutureDate, getFutureStart, listGames, saveGame } from '../support/games';
import { createAcceptedGame, createGame, createLeague, getTimeInHours, type TestLeague } from '../support/league';
import { getFirstSlot } from '../support/official';
import { createPastGame, getGame } from '../support/pay';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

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

describe('official picker', () => {
    async function openPicker() {
        const game = await createGame(league, { starts_at: getFutureStart(3), slots: [createRefereeSlot(league)] });
        await renderGame(game);
        await pressControl('Unfilled');
        return game;
    }

    function blockOfficial() {
        const block = { starts_at: getFutureStart(3, '09:00'), ends_at: getFutureStart(3, '12:00') };
        return league.official.send('POST', '/availability-blocks', block);
    }

    it('lists the available officials first, then the others with the reason', async () => {
        await blockOfficial();
        await openPicker();

        const texts = await screen.findAllByText(/^(Available|Not available|Dana Ortiz|Marcus Bell|Unavailable.*)$/);

        const expectedTexts = ['Available', 'Marcus Bell', 'Not available', 'Dana Ortiz', 'Unavailable at that time'];
        expect(texts.map((text) => text.props.children)).toEqual(expectedTexts);
    });

    it('finds an official by name', async () => {
        await openPicker();
        await screen.findByText('Dana Ortiz');

        await typeText('Search officials', 'marc');

        await waitFor(() => expect(screen.queryByText('Dana Ortiz')).toBeNull());
        expect(screen.getByText('Marcus Bell')).toBeOnTheScreen();
    });

    it('assigns a blocked official after a warning', async () => {
        await blockOfficial();
        const game = await openPicker();

        await pressControl(/Dana Ortiz/);
        await pressControl('Assign anyway');

        await screen.findByText('Dana Ortiz was asked.');
        expect(await getFirstSlot(league, game)).toMatchObject({ user_id: league.official.id });
    });

    it('leaves the slot unfilled when the warning about an unqualified official is canceled', async () => {
        const qualifications = { qualified_role_ids: [league.scorekeeper.id] };
        await league.assigner.send('PATCH', `/memberships/${league.official.membershipId}`, qualifications);
        const game = await openPicker();

        await pressControl(/Dana Ortiz/);
        await screen.findByText(/^Not qualified for this role\. /);
        await pressControl('Cancel');

        expect(await getFirstSlot(league, game)).toMatchObject({ status: 'unfilled' });
    });

    it('does not offer an official who is on another game at that time', async () => {
        await createGame(league, { starts_at: getFutureStart(3) });
        await openPicker();

        expect(await screen.findByText('On U16 Boys, 10:00 AM – 11:30 AM')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Dana Ortiz/ })).toBeNull();
    });
});
