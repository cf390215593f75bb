import { TextInput } from 'react-native';
import type { TokenStore } from '../../src/services/types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { getDevApiUrl, type PlatformServices } from './platformServices';
import { STORAGE_KEYS } from './storageKeys';

const localTokenStore: TokenStore = {
    load: async () => JSON.parse(localStorage.getItem(STORAGE_KEYS.session) ?? 'null'),
    save: async (session) => localStorage.setItem(STORAGE_KEYS.session, JSON.stringify(session)),
    clear: async () => localStorage.removeItem(STORAGE_KEYS.session),
};

function adaptBrowser(): void {
    // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
    Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
    // Fields draw their own focus outline.
    document.head.insertAdjacentHTML('beforeend', '<style>input, textarea, [tabindex="-1"] { outline: none; }</style>');
}

export function createBrowserServices(): PlatformServices {
    adaptBrowser();
    return {
        apiUrl: localStorage.getItem(STORAGE_KEYS.apiUrl) ?? getDevApiUrl(location.hostname),
        tokenStore: localTokenStore,
        files: browserFiles,
        DateTimePicker: BrowserDateTimePicker,
    };
}
