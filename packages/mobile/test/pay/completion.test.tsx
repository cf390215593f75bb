import { screen } from '@testing-library/react-native';
import { createGame, createLeague, type TestLeague } from '../support/league';
import { createIssuedStub, createPastGame, createWorkedGame, getGame, getPastStart } from '../support/pay';
import { pressControl, renderApp } from '../support/renderApp';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

function openScreen(path: string) {
    return renderApp({ user: league.assigner, path });
}

describe('completion', () => {
    it('stores an unticked official as not worked when the day is completed', async () => {
        const workedGame = await createPastGame(league);
        const missedGame = await createPastGame(league, { official: league.otherOfficial });
        await openScreen('/completion');

        await pressControl(/Marcus Bell/, 'checkbox');
        await pressControl('Complete all 2 games');
        await pressControl('Complete all');

        await screen.findByText('All games are complete');
        expect((await getGame(league, workedGame.id)).assignments).toMatchObject([{ worked: true }]);
        expect((await getGame(league, missedGame.id)).assignments).toMatchObject([{ worked: false }]);
    });

    it('records a substitute as worked and pending', async () => {
        const game = await createPastGame(league);
        await openScreen('/completion');

        await pressControl('Swap in a substitute for Dana Ortiz');
        await pressControl(/Marcus Bell/);
        await pressControl('Mark complete');

        await screen.findByText('1 game marked complete. 1 official is asked to confirm.');
        const { assignments } = await getGame(league, game.id);
        expect(assignments).toMatchObject([{ user_id: league.otherOfficial.id, status: 'pending', worked: true }]);
    });

    it('corrects a completion', async () => {
        const game = await createWorkedGame(league);
        await openScreen(`/game/${game.id}/complete`);

        await pressControl(/Dana Ortiz/, 'checkbox');
        await pressControl('Save correction');

        await screen.findByText('Correction saved.');
        expect((await getGame(league, game.id)).assignments).toMatchObject([{ worked: false }]);
    });

    it('completes all 269 games of a day and no game of another day', async () => {
        const values = { starts_at: getPastStart(3), slots: [] };
        await Promise.all(Array.from({ length: 269 }, () => createGame(league, values)));
        const laterGame = await createPastGame(league);
        await openScreen('/completion');

        await pressControl('Complete all 269 games');
        await pressControl('Complete all');

        expect(await screen.findByText('269 games marked complete.')).toBeOnTheScreen();
        expect(await getGame(league, laterGame.id)).toMatchObject({ status: 'scheduled' });
    });

    it('links to Payroll when no game needs completion', async () => {
        await openScreen('/completion');

        await pressControl('Go to Payroll');

        expect(await screen.findByText('Nobody is owed pay')).toBeOnTheScreen();
    });

    it('offers no checkbox for a slot on an issued stub', async () => {
        const game = await createWorkedGame(league);
        await createIssuedStub(league);

        await openScreen(`/game/${game.id}/complete`);

        expect(await screen.findByText('Paid')).toBeOnTheScreen();
        expect(screen.queryByRole('checkbox')).toBeNull();
    });
});
