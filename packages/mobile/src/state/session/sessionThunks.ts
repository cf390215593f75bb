import { readCache } from '../../services/cache';
import type { StoredSession } from '../../services/types';
import { api } from '../api/endpoints.generated';
import { loadPreferences } from '../preferences/preferencesStorage';
import type { AppThunk } from '../store';
import { cacheRestored, type SyncSnapshot } from '../sync/syncSlice';
import { syncData } from '../sync/syncThunks';
import { restoreFinished, sessionEnded, sessionStarted } from './sessionSlice';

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
        if (session) await dispatch(resumeSession(session));
        dispatch(restoreFinished());
    };
}

export function startSession(session: StoredSession): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        await services.tokenStore.save(session);
        dispatch(sessionStarted(session));
    };
}

/** Signs out on this phone even if the server cannot be told. */
export function signOut(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await dispatch(api.endpoints.signOut.initiate());
        dispatch(sessionEnded());
    };
}
