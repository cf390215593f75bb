import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types';

const SESSION_KEY = 'session';
// Keeps the token out of a backup that is restored to another iPhone.
const SAVE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
    load: async () => JSON.parse((await SecureStore.getItemAsync(SESSION_KEY)) ?? 'null'),
    save: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), SAVE_OPTIONS),
    clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
