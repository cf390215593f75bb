import { Buffer } from 'node:buffer';
import { screen, waitFor } from '@testing-library/react-native';
import { readCache } from '../../src/services/cache';
import { formatDate, formatLongDate } from '../../src/utils/timeFormat';
import { createRefereeSlot, getFutureDate, getFutureStart } from '../support/games';
import { createGame, createLeague, getTimeInHours, type TestLeague } from '../support/league';
import { createPastGame, getPastDate } from '../support/pay';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { startTcpProxy } from '../support/tcpProxy';

let league: TestLeague;

beforeEach(async () => {
    league = await createLeague();
});

function createOpenGame(values) {
    return createGame(league, { slots: [createRefereeSlot(league)], ...values });
}

async function expectOnlyLeagues(expectedNames: string[]) {
    await waitFor(() => expect(screen.queryAllByText(/^U\d\d \w+$/).map((text) => text.props.children)).toEqual(expectedNames));
}

describe('dashboard', () => {
    it('shows the checklist until the organization has a game', async () => {
        await renderApp({ user: league.assigner });
        expect(await screen.findByText('Get started · 2 of 3 done')).toBeOnTheScreen();

        await createGame(league);

        await expectOnlyLeagues(['U16 Boys']);
        expect(screen.queryByText(/^Get started/)).toBeNull();
    });

    it.each([
        ['Flagged 1', ['U10 Coed']],
        ['Open slots', ['U10 Coed', 'U12 Girls']],
    ])('narrows the games with the filter %s', async (filterName, expectedNames) => {
        await createOpenGame({ league_event: 'U10 Coed', starts_at: getTimeInHours(24) });
        await createOpenGame({ league_event: 'U12 Girls', starts_at: getTimeInHours(60) });
        await createGame(league);
        await renderApp({ user: league.assigner });
        await expectOnlyLeagues(['U10 Coed', 'U12 Girls', 'U16 Boys']);

        await pressControl(filterName);

        await expectOnlyLeagues(expectedNames);
    });

    it('counts the ended games that need completion', async () => {
        await createPastGame(league);
        await renderApp({ user: league.assigner });
        expect(await screen.findByText('Needs completion: 1 game')).toBeOnTheScreen();
    });

    it('opens auto-assign at an open slot that is beyond the first page', async () => {
        await Promise.all(Array.from({ length: 60 }, () => createGame(league, { starts_at: getFutureStart(2), slots: [] })));
        await createOpenGame({ starts_at: getFutureStart(3) });
        await renderApp({ user: league.assigner });

        await pressControl('Auto-assign');

        expect(await screen.findByLabelText('Proposed: 1')).toBeOnTheScreen();
    });

    it('reminds the pending officials', async () => {
        await createGame(league);
        await renderApp({ user: league.assigner });

        await pressControl('Remind all pending');
        await pressControl('Remind');

        expect(await screen.findByText(/^1 official (reminded|will be reminded at)/)).toBeOnTheScreen();
    });

    it('shows the cached dashboard after a cold start without a network', async () => {
        await createGame(league);
        await renderApp({ user: league.assigner });
        await waitFor(async () => expect(await readCache('dashboard', league.assigner.id)).not.toBeNull());
        screen.unmount();
        const proxy = await startTcpProxy();
        proxy.disconnect();

        await renderApp({ user: league.assigner, services: { apiUrl: proxy.url } });

        expect(await screen.findByText(/^Offline — last updated/)).toBeOnTheScreen();
        expect(await screen.findByLabelText('Pending: 1')).toBeOnTheScreen();
        await expectOnlyLeagues(['U16 Boys']);
    });
});

describe('games tab', () => {
    async function renderSeason() {
        await createPastGame(league, { league_event: 'U10 Coed' });
        await createOpenGame({ league_event: 'U12 Girls', starts_at: getFutureStart(2), home_team: 'Otters' });
        await createGame(league, { starts_at: getFutureStart(40), venue_name: 'Oak Hill' });
        const app = await renderApp({ user: league.assigner, path: '/games' });
        await expectOnlyLeagues(['U12 Girls', 'U16 Boys']);
        return app;
    }

    it('counts the open slots of each day', async () => {
        await renderSeason();
        const dayName = `${formatLongDate(getFutureDate(2))} · 1 game · 1 open slot`;
        expect(screen.getByRole('button', { name: dayName, selected: true })).toBeOnTheScreen();
    });

    it('lists past games once their day is picked', async () => {
        await renderSeason();
        await pressControl(`${formatLongDate(getPastDate(2))} · 1 game`);
        await expectOnlyLeagues(['U10 Coed', 'U12 Girls', 'U16 Boys']);
    });

    it('opens at the day of the date parameter', async () => {
        await createOpenGame({ league_event: 'U12 Girls', starts_at: getFutureStart(2) });
        await createGame(league, { starts_at: getFutureStart(40) });
        await renderApp({ user: league.assigner, path: `/games?date=${getFutureDate(40)}` });
        await expectOnlyLeagues(['U16 Boys']);
    });

    it('finds a game by its team', async () => {
        await renderSeason();
        await typeText(/^Search/, 'otters');
        await expectOnlyLeagues(['U12 Girls']);
    });

    it('filters by open slots', async () => {
        await renderSeason();
        await pressControl('Open slots');
        await expectOnlyLeagues(['U12 Girls']);
    });

    it('filters by venue', async () => {
        await renderSeason();
        await pressControl('Venue');
        await pressControl('Oak Hill', 'radio');
        await expectOnlyLeagues(['U16 Boys']);
    });

    it('proposes officials for the shown day in one tap', async () => {
        await renderSeason();
        await pressControl('Auto-assign');
        expect((await screen.findAllByText(/Dana Ortiz|Marcus Bell/))[0]).toBeOnTheScreen();
    });

    it('starts a new game on the picked day', async () => {
        await renderApp({ user: league.assigner, path: `/games?date=${getFutureDate(0)}` });
        await pressControl('New game');
        expect(await screen.findByRole('button', { name: `Date: ${formatDate(getFutureDate(0))}` })).toBeOnTheScreen();
    });

    it('exports the games as a CSV file', async () => {
        const { services } = await renderSeason();
        await pressControl('Export');
        await waitFor(() => expect(services.files.shareCsv).toHaveBeenCalled());
        const [, content] = services.files.shareCsv.mock.lastCall;
        expect(Buffer.from(content).toString()).toContain('Otters');
    });

    it('counts all games of a long day but renders only those in view', async () => {
        await Promise.all(Array.from({ length: 60 }, () => createOpenGame({ starts_at: getFutureStart(2) })));
        await renderApp({ user: league.assigner, path: '/games' });

        expect(await screen.findByText('60 games · 60 open slots')).toBeOnTheScreen();
        expect(screen.getAllByText('U16 Boys').length).toBeLessThan(50);
    });
});
