import { selectToken } from '../../src/state/session/sessionSlice';
import { restoreApp, retrySignOut, signOut } from '../../src/state/session/sessionThunks';
import { createUser } from '../support/league';
import { startTcpProxy } from '../support/tcpProxy';
import { createMemoryTokenStore, createSignedInStore } from '../support/testStore';

async function signOutOffline() {
    const user = await createUser();
    const proxy = await startTcpProxy();
    const tokenStore = createMemoryTokenStore(user.session);
    const { store } = createSignedInStore(user.session, { apiUrl: proxy.url, tokenStore });
    proxy.disconnect();
    await store.dispatch(signOut());
    return { user, proxy, tokenStore, store };
}

describe('a sign-out while offline', () => {
    it('signs the user out on the phone', async () => {
        const { store } = await signOutOffline();
        expect(selectToken(store.getState())).toBeNull();
    });

    it('stays in effect after a restart', async () => {
        const { store } = await signOutOffline();
        await store.dispatch(restoreApp());
        expect(selectToken(store.getState())).toBeNull();
    });

    it('ends the session on the server once it is reachable, also after a failed retry', async () => {
        const { user, proxy, store } = await signOutOffline();
        await store.dispatch(retrySignOut());
        proxy.reconnect();
        await store.dispatch(retrySignOut());
        await expect(user.send('GET', '/sync')).rejects.toThrow('401');
    });

    it('removes the stored token once the session has ended', async () => {
        const { proxy, tokenStore, store } = await signOutOffline();
        proxy.reconnect();
        await store.dispatch(retrySignOut());
        expect(await tokenStore.load()).toBeNull();
    });
});
