import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppThunk } from '../store';
import { type Preferences, preferencesLoaded } from './preferencesSlice';

const PREFERENCES_KEY = 'preferences';

export function loadPreferences(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        // Unreadable preferences must not keep the app on its splash screen.
        const preferences: Partial<Preferences> = await AsyncStorage.getItem(PREFERENCES_KEY)
            .then((text) => JSON.parse(text ?? '{}'))
            .catch(() => ({}));
        dispatch(preferencesLoaded(preferences));
    };
}

export function savePreferences(preferences: Preferences): Promise<void> {
    return AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
