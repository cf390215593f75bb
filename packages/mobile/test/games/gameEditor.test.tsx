import { screen } from '@testing-library/react-native';
import { addSlot, createRefereeSlot, getFutureStart, listGames, renderEditor, saveGame } from '../support/games';
import { createAcceptedGame, createGame, createLeague, type TestLeague } from '../support/league';
import { startLossyProxy } from '../support/lossyProxy';
import { getFirstSlot, updateGame } from '../support/official';
import { getGame } from '../support/pay';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

const mockOnCrewRender = jest.fn();

jest.mock('../../src/components/gameEditor/CrewSlotRow', () => {
    const { Profiler } = jest.requireActual('react');
    const { CrewSlotRow } = jest.requireActual('../../src/components/gameEditor/CrewSlotRow');
    return {
        CrewSlotRow: (props) => (
            <Profiler id="crew" onRender={mockOnCrewRender}>
                <CrewSlotRow {...props} />
            </Profiler>
        ),
    };
});

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

function renderNewGame(services = {}) {
    return renderApp({ user: league.assigner, path: '/game/new', services });
}

describe('new game', () => {
    it('requires a league', async () => {
        await renderNewGame();
        await pressControl('Save game');
        expect(await screen.findByText('Enter a league or event.')).toBeOnTheScreen();
        expect(await listGames(league)).toEqual([]);
    });

    it('fills the duration and the crew from the league’s template', async () => {
        const template = { name: 'U10 Coed', duration_min: 50, crew_role_ids: [league.referee.id, league.scorekeeper.id] };
        await league.assigner.send('POST', '/league-templates', { org_id: league.orgId, ...template });
        await renderNewGame();

        await pressControl('U10 Coed');
        await saveGame();

        expect(await listGames(league)).toMatchObject([{ duration_min: 50, slot_statuses: ['unfilled', 'unfilled'] }]);
    });

    it('adds a slot that is left unfilled', async () => {
        await renderNewGame();
        await typeText('League or event', 'U16 Boys');

        await pressControl('Add slot');
        await pressControl('Referee');
        await pressControl('Leave unfilled');
        await saveGame();

        expect(await listGames(league)).toMatchObject([{ slot_statuses: ['unfilled'] }]);
    });

    it('fills the address of a suggested venue', async () => {
        await createGame(league);
        await renderNewGame();
        await pressControl('Riverside Park');
        expect(screen.getByLabelText('Address')).toHaveDisplayValue('1200 River Rd, Fairview');
    });

    it('clears a filled-in address when typing continues to another venue name', async () => {
        await createGame(league);
        await renderNewGame();
        await pressControl('Riverside Park');

        await typeText('Venue', 'Riverside Park North');

        expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
    });

    it('stores one game, with the latest values, when Retry follows a lost response', async () => {
        await renderNewGame({ apiUrl: await startLossyProxy('/games') });
        await typeText('League or event', 'U16 Boys');
        await addSlot('Referee', 'Dana Ortiz');
        await pressControl('Save and notify');
        await screen.findByRole('button', { name: 'Retry' });

        await typeText('Home team', 'Hawks');
        await pressControl('Retry');

        await screen.findByText('Game saved.');
        expect(await listGames(league)).toMatchObject([{ home_team: 'Hawks', slot_statuses: ['pending'] }]);
    });
});

describe('editing a game', () => {
    it('keeps an untouched start in the repeated hour of a daylight-saving change', async () => {
        const secondOccurrence = '2030-11-03T09:30:20.000Z';
        const game = await createGame(league, { starts_at: secondOccurrence });
        await renderEditor(league, game);

        await typeText('Notes for the crew', 'Bring flags');
        await saveGame();

        expect(await getGame(league, game.id)).toMatchObject({ notes: 'Bring flags', starts_at: secondOccurrence });
    });

    it('allows saving once the start is moved to the end of the overlapping game', async () => {
        await createGame(league, { starts_at: getFutureStart(3, '10:00') });
        const game = await createGame(league, { starts_at: getFutureStart(3, '14:00') });
        await renderEditor(league, game);
        await pickDateTime(/^Start/, '11:00');
        await screen.findByText('Fix 1 overlap to save');

        await pickDateTime(/^Start/, '11:30');
        await saveGame();

        expect(await getGame(league, game.id)).toMatchObject({ starts_at: getFutureStart(3, '11:30') });
    });

    it('returns an accepted slot to pending after the notice about a new venue', async () => {
        const game = await createAcceptedGame(league);
        await renderEditor(league, game);

        await typeText('Venue', 'Oak Hill');
        await screen.findByText(/1 official who accepted will be asked to accept again/);
        await saveGame();

        expect(await getFirstSlot(league, game)).toMatchObject({ status: 'pending' });
    });

    it('keeps the acceptance when "Ask the crew again" is switched off', async () => {
        const game = await createAcceptedGame(league);
        await renderEditor(league, game);

        await typeText('Venue', 'Oak Hill');
        await pressControl(/^Ask the crew again/, 'switch');
        await saveGame();

        expect(await getGame(league, game.id)).toMatchObject({ venue_name: 'Oak Hill', assignments: [{ status: 'accepted' }] });
    });

    it('keeps the stored address of a renamed venue, with a hint', async () => {
        await renderEditor(league, await createGame(league));

        await typeText('Venue', 'Oak Hill');

        expect(await screen.findByText('This is the address of Riverside Park.')).toBeOnTheScreen();
        expect(screen.getByLabelText('Address')).toHaveDisplayValue('1200 River Rd, Fairview');
    });

    it('removes a slot', async () => {
        const game = await createGame(league);
        await renderEditor(league, game);

        await pressControl(/Dana Ortiz/);
        await pressControl('Remove slot');
        await saveGame();

        expect(await getGame(league, game.id)).toMatchObject({ assignments: [] });
    });

    it('applies a new address to the venue’s upcoming games on request', async () => {
        const otherGame = await createGame(league, { slots: [] });
        await renderEditor(league, await createGame(league));

        await typeText('Address', '7 Lake St');
        await pressControl('Save and notify');
        await pressControl('Update 1 game');

        await screen.findByText('Game saved.');
        expect(await getGame(league, otherGame.id)).toMatchObject({ venue_address: '7 Lake St' });
    });

    it('does not render the crew while a field is typed in', async () => {
        // An unfilled slot sends no overlap request, whose answer could arrive during the measurement.
        await renderEditor(league, await createGame(league, { slots: [createRefereeSlot(league)] }));
        expect(mockOnCrewRender).toHaveBeenCalled();
        mockOnCrewRender.mockClear();

        for (const label of ['League or event', 'Venue', 'Address', 'Home team', 'Game number', 'Notes for the crew']) {
            await typeText(label, 'A');
            await typeText(label, 'Ab');
        }

        expect(screen.getAllByDisplayValue('Ab')).toHaveLength(6);
        expect(mockOnCrewRender).not.toHaveBeenCalled();
    });
});

describe('two assigners editing one game', () => {
    async function saveAfterOtherAssigner() {
        const game = await createGame(league);
        await renderEditor(league, game);
        await typeText('Notes for the crew', 'Bring flags');
        await updateGame(league, game, { venue_name: 'Oak Hill', slots: [createRefereeSlot(league, league.otherOfficial.id)] });
        await pressControl('Save and notify');
        await screen.findByRole('heading', { name: 'Someone else changed this game' });
        return game;
    }

    it('refuses the second save without losing either version', async () => {
        const game = await saveAfterOtherAssigner();

        expect(screen.getByText('Riverside Park → Oak Hill')).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Bring flags', { includeHiddenElements: true })).toBeOnTheScreen();
        expect(await getGame(league, game.id)).toMatchObject({ venue_name: 'Oak Hill', notes: null });
    });

    it('saves the changes of both after combining', async () => {
        const game = await saveAfterOtherAssigner();

        await pressControl('Combine with my edits');
        await saveGame();

        expect(await getGame(league, game.id)).toMatchObject({
            venue_name: 'Oak Hill',
            notes: 'Bring flags',
            assignments: [{ user_id: league.otherOfficial.id }],
        });
    });
});
