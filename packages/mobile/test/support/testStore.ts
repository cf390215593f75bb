import type { AppServices, StoredSession, TokenStore } from '../../src/services/types';
import { sessionEnded, sessionStarted } from '../../src/state/session/sessionSlice';
import { createAppStore } from '../../src/state/store';
import { API_URL } from './league';

const runningStores = new Set<ReturnType<typeof createAppStore>>();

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
