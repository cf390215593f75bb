import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types';

const SESSION_KEY = 'session';

export const secureTokenStore: TokenStore = {
    load: async () => JSON.parse((await SecureStore.getItemAsync(SESSION_KEY)) ?? 'null'),
    save: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session)),
    clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
