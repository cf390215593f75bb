import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppThunk } from '../store';
import { type Preferences, preferencesLoaded } from './preferencesSlice';

const PREFERENCES_KEY = 'preferences';

export function loadPreferences(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const text = await AsyncStorage.getItem(PREFERENCES_KEY).catch(() => null);
        if (text) dispatch(preferencesLoaded(JSON.parse(text)));
    };
}

export function savePreferences(preferences: Preferences): Promise<void> {
    return AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
