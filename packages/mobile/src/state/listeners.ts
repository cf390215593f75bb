import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { clearCache, clearCachedDashboard } from '../services/cache';
import { baseApi } from './api/baseApi';
import type { ThunkExtra } from './api/request';
import { savePreferences } from './preferences/preferencesStorage';
import { selectAssignerOrganizations } from './session/memberSelectors';
import { sessionEnded } from './session/sessionSlice';
import type { AppDispatch, RootState } from './store';
import { accessLost, syncSucceeded } from './sync/syncSlice';
import { refreshData, refreshRequested, syncData } from './sync/syncThunks';

const REFRESH_DELAY_MS = 200;

/** The side effects that follow from actions, whoever dispatched them. */
export function createListeners(extra: ThunkExtra): Middleware {
    const { middleware, startListening } = createListenerMiddleware();
    const listen = startListening.withTypes<RootState, AppDispatch>();

    listen({
        actionCreator: refreshRequested,
        effect: async (_action, { delay, dispatch, subscribe, unsubscribe }) => {
            unsubscribe();
            await delay(REFRESH_DELAY_MS);
            subscribe();
            await dispatch(refreshData());
        },
    });

    listen({
        actionCreator: sessionEnded,
        effect: async (_action, { dispatch }) => {
            dispatch(baseApi.util.resetApiState());
            await Promise.allSettled([extra.services.tokenStore.clear(), clearCache()]);
        },
    });

    listen({
        actionCreator: accessLost,
        effect: async (_action, { dispatch }) => {
            await Promise.allSettled([clearCache()]);
            dispatch(baseApi.util.resetApiState());
            await dispatch(syncData());
        },
    });

    listen({
        actionCreator: syncSucceeded,
        effect: async (_action, { getOriginalState, getState }) => {
            const previousOrganizations = selectAssignerOrganizations(getOriginalState());
            const orgIds = selectAssignerOrganizations(getState()).map(({ id }) => id);
            if (previousOrganizations.some(({ id }) => !orgIds.includes(id))) await clearCachedDashboard();
        },
    });

    listen({
        predicate: (_action, state, previousState) => state.preferences !== previousState.preferences,
        effect: (_action, { getState }) => savePreferences(getState().preferences),
    });

    return middleware;
}
