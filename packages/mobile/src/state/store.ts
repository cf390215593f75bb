import {
    combineSlices,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import { createHttpClient } from '../services/httpClient';
import type { AppServices } from '../services/types';
import { baseApi } from './api/baseApi';
import type { ThunkExtra } from './api/request';
import { createListeners } from './listeners';
import { navigationSlice } from './navigation/navigationSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { organizationFilterSlice } from './schedule/organizationFilterSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

const rootReducer = combineSlices(
    baseApi,
    navigationSlice,
    notificationsSlice,
    organizationFilterSlice,
    preferencesSlice,
    sessionSlice,
    syncSlice
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
    const extra: ThunkExtra = { services, httpClient: createHttpClient(services.apiUrl) };
    return configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) =>
            // The two checks walk the whole state on every action, which is too slow with a season in the cache.
            getDefaultMiddleware({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
                .prepend(createListeners(extra))
                .concat(baseApi.middleware),
    });
}
