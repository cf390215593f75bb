import { isRetryable, toApiFailure } from '../../services/apiFailure';
import { readCache } from '../../services/cache';
import { describeHttpError } from '../../services/httpClient';
import type { StoredSession } from '../../services/types';
import { api } from '../api/endpoints.generated';
import { loadPreferences } from '../preferences/preferencesStorage';
import type { AppThunk } from '../store';
import { cacheRestored, type SyncSnapshot } from '../sync/syncSlice';
import { syncData } from '../sync/syncThunks';
import { restoreFinished, selectSession, sessionEnded, sessionStarted } from './sessionSlice';

function resumeSession(session: StoredSession): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const [snapshot, syncedAt] = await Promise.all([
            readCache<SyncSnapshot>('sync', session.userId),
            readCache<number>('syncedAt', session.userId),
        ]);
        dispatch(sessionStarted(session));
        if (snapshot) dispatch(cacheRestored({ snapshot, syncedAt }));
        // Without a cache the user's roles are unknown, and a link that launched the app could not be opened.
        else await dispatch(syncData());
    };
}

export function restoreApp(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        // A keychain that cannot be read, as after restoring a backup to a new phone, means signing in again.
        const [session] = await Promise.all([services.tokenStore.load().catch(() => null), dispatch(loadPreferences())]);
        if (session && !session.isSignedOut) await dispatch(resumeSession(session));
        dispatch(restoreFinished());
    };
}

export function startSession(session: StoredSession): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        await services.tokenStore.save(session);
        dispatch(sessionStarted(session));
    };
}

/** Signs out on this phone even if the server cannot be told; retrySignOut() then tells it later. */
export function signOut(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const session = selectSession(getState());
        const { error } = await dispatch(api.endpoints.signOut.initiate());
        dispatch(sessionEnded());
        if (session && error && isRetryable(toApiFailure(error))) await services.tokenStore.save({ ...session, isSignedOut: true });
    };
}

/** Ends the session of an offline sign-out on the server, which sends pushes to this phone until then. */
export function retrySignOut(): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { services, httpClient }) => {
        const session = await services.tokenStore.load().catch(() => null);
        if (!session?.isSignedOut) return;

        const headers = { Authorization: `Bearer ${session.token}` };
        const failure = await httpClient.post('/auth/sign-out', {}, { headers }).then(() => null, describeHttpError);
        const isEnded = !failure || !isRetryable(failure);
        // A sign-in during the request has replaced the stored session.
        if (isEnded && !selectSession(getState())) await services.tokenStore.clear();
    };
}
