import { act, screen } from '@testing-library/react-native';
import { copyWithChangedGame, createSyncFixture } from '../../bench/syncFixture';
import { writeCache } from '../../src/services/cache';
import { refreshData } from '../../src/state/sync/syncThunks';
import { startMockServer } from '../support/mockServer';
import { renderApp } from '../support/renderApp';

const ASSIGNMENT_COUNT = 1500;

const mockOnCardRender = jest.fn();

// An assignment card renders one Card, whose label starts with the game's league.
jest.mock('../../src/components/common/Card', () => {
    const { Profiler } = jest.requireActual('react');
    const actual = jest.requireActual('../../src/components/common/Card');
    function ProfiledCard(props) {
        return (
            <Profiler id={props.accessibilityLabel?.split(',')[0] ?? 'other'} onRender={mockOnCardRender}>
                <actual.Card {...props} />
            </Profiler>
        );
    }
    return { ...actual, Card: ProfiledCard };
});

function getRenderedCardIds() {
    return mockOnCardRender.mock.calls.map(([id]) => id);
}

/** Starts the app on a cached season. The server answers /sync only once `serveSync` has given it a payload. */
async function renderCachedSchedule() {
    const sync = createSyncFixture(ASSIGNMENT_COUNT);
    let payload: object | null = null;
    const apiUrl = await startMockServer((request, response) => {
        if (request.url !== '/sync' || !payload) return;
        response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(payload));
    });
    await writeCache('sync', sync.user.id, { data: sync });
    mockOnCardRender.mockClear();
    const { store } = await renderApp({ user: { session: { token: 'token', userId: sync.user.id } }, services: { apiUrl } });
    await screen.findByText('Division 0');

    async function serveSync(nextPayload: object) {
        payload = nextPayload;
        await act(() => store.dispatch(refreshData()));
    }

    return { sync, store, serveSync };
}

describe('a schedule of 1,500 assignments', () => {
    it('appears from the cache before the server answers', async () => {
        const { store } = await renderCachedSchedule();

        expect(screen.getByText('Division 0')).toBeOnTheScreen();
        expect(store.getState().sync).toMatchObject({ syncedAt: null, failure: null });
    });

    it('renders only the cards near the viewport', async () => {
        await renderCachedSchedule();
        expect(new Set(getRenderedCardIds()).size).toBeLessThan(50);
    });

    it('renders no card again after a sync that changes nothing', async () => {
        const { sync, store, serveSync } = await renderCachedSchedule();
        mockOnCardRender.mockClear();

        await serveSync(sync);

        expect(store.getState().sync.syncedAt).not.toBeNull();
        expect(getRenderedCardIds()).toEqual([]);
    });

    it('renders only the card of the game that changed', async () => {
        const { sync, serveSync } = await renderCachedSchedule();
        mockOnCardRender.mockClear();

        await serveSync(copyWithChangedGame(sync, 3));

        await screen.findByText('Oak Hill, Field 1');
        expect(getRenderedCardIds()).toEqual(['Division 3']);
    });
});
