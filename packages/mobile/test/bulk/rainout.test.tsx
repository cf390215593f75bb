import { screen } from '@testing-library/react-native';
import type { GameDetail } from '../../src/state/api/endpoints.generated';
import { MAX_PAGE_SIZE } from '../../src/utils/limits';
import { createAcceptedGame, createGame, createLeague, type TestLeague } from '../support/league';
import { getGame } from '../support/pay';
import { pressControl, renderApp } from '../support/renderApp';

const DATE = `${new Date().getFullYear() + 1}-06-17`;

let league: TestLeague;
let parkGame: GameDetail;
let schoolGame: GameDetail;

beforeEach(async () => {
    league = await createLeague();
    parkGame = await createAcceptedGame(league, { starts_at: `${DATE}T16:00:00Z` });
    schoolGame = await createGame(league, { starts_at: `${DATE}T20:00:00Z`, venue_name: 'Lincoln School' });
});

function openRainout(date = DATE) {
    return renderApp({ user: league.assigner, path: `/rainout?date=${date}` });
}

async function confirmRainout(label: string) {
    await pressControl(label);
    await pressControl('Cancel and notify');
    await screen.findByText(/^\d+ games? canceled\.$/);
}

async function getStatuses() {
    const games = await Promise.all([parkGame, schoolGame].map(({ id }) => getGame(league, id)));
    return games.map((game) => game.status);
}

it('says how many games and officials are affected before canceling anything', async () => {
    await openRainout();

    await pressControl('Cancel 2 games');

    expect(await screen.findByText('2 games will be canceled. 1 official will be notified.')).toBeOnTheScreen();
    expect(await getStatuses()).toEqual(['scheduled', 'scheduled']);
});

it('cancels only the games of the chosen venue', async () => {
    await openRainout();

    await pressControl('Venue: All venues');
    await pressControl(/Lincoln School/, 'radio');
    await confirmRainout('Cancel 1 game');

    expect(await getStatuses()).toEqual(['scheduled', 'canceled']);
});

it('keeps an unticked game', async () => {
    await openRainout();

    await pressControl(/Lincoln School/, 'checkbox');
    await confirmRainout('Cancel 1 game');

    expect(await getStatuses()).toEqual(['canceled', 'scheduled']);
});

it('grants the chosen fee to officials who accepted', async () => {
    await openRainout();
    await pressControl('Cancel 2 games');

    await pressControl(/Half pay/, 'radio');
    await screen.findByText(/Fees come to \$22.50/);
    await pressControl('Cancel and notify');

    await screen.findByText('2 games canceled.');
    expect(await getGame(league, parkGame.id)).toMatchObject({ assignments: [{ cancellation_fee_cents: 2250 }] });
});

it('leaves a game that has ended unticked', async () => {
    const pastDate = `${new Date().getFullYear() - 1}-06-17`;
    await createGame(league, { starts_at: `${pastDate}T16:00:00Z` });

    await openRainout(pastDate);

    expect(await screen.findByRole('checkbox', { name: /U16 Boys/ })).not.toBeChecked();
});

it('cancels a day that has more games than one page', async () => {
    for (let index = 0; index < MAX_PAGE_SIZE; index++) await createGame(league, { starts_at: `${DATE}T18:00:00Z`, slots: [] });
    await openRainout();

    await confirmRainout('Cancel 202 games');

    expect(await getStatuses()).toEqual(['canceled', 'canceled']);
});
