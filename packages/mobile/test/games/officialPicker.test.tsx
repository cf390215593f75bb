import { screen, waitFor } from '@testing-library/react-native';
import { formatPickerTitle } from '../../src/components/picker/candidateText';
import { createRefereeSlot, getFutureStart } from '../support/games';
import { createGame, createLeague, type TestLeague } from '../support/league';
import { getFirstSlot } from '../support/official';
import { pressControl, renderApp, typeText } from '../support/renderApp';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

describe('official picker', () => {
    async function openPicker() {
        const game = await createGame(league, { starts_at: getFutureStart(3), slots: [createRefereeSlot(league)] });
        await renderApp({ user: league.assigner, path: `/game/${game.id}` });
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

    it.each([
        ['Assistant Referee', 'Pick an assistant referee'],
        ['AR1', 'Pick an AR1'],
    ])('titles the role %s "%s"', (roleName, expectedTitle) => {
        expect(formatPickerTitle(roleName)).toBe(expectedTitle);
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
