import type { AppServices, StoredSession, TokenStore } from '../../src/services/types';
import { sessionEnded, sessionStarted } from '../../src/state/session/sessionSlice';
import { type AppStore, createAppStore } from '../../src/state/store';
import { API_URL } from './league';

const runningStores = new Set<AppStore>();

afterEach(() => {
    runningStores.forEach((store) => store.dispatch(sessionEnded()));
    runningStores.clear();
});

export function createMemoryTokenStore(initialSession: StoredSession | null): TokenStore {
    let session = initialSession;
    return {
        load: async () => session,
        save: async (newSession) => void (session = newSession),
        clear: async () => void (session = null),
    };
}

/** A signed-in store without screens. */
export function createSignedInStore(session: StoredSession, overrides: Partial<AppServices> = {}) {
    const services = {
        apiUrl: API_URL,
        tokenStore: { clear: jest.fn() },
        crashReporter: { recordApiFailure: jest.fn() },
        ...overrides,
    };
    const store = createAppStore(services);
    runningStores.add(store);
    store.dispatch(sessionStarted(session));
    return { store, services };
}

/** Delays the store's requests other than /sync until the returned function is called. */
export function pauseRequests(store: AppStore) {
    let resumeRequests;
    const resumed = new Promise((resolve) => (resumeRequests = resolve));
    store.dispatch((_dispatch, _getState, { httpClient }) =>
        httpClient.interceptors.request.use((config) => (config.url === '/sync' ? config : resumed.then(() => config)))
    );
    return resumeRequests;
}
