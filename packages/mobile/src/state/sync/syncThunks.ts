import { createAction } from '@reduxjs/toolkit';
import { writeCache } from '../../services/cache';
import { baseApi, SERVER_DATA_TAG } from '../api/baseApi';
import { sendRequest } from '../api/request';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { shareUnchangedRecords } from './shareRecords';
import { selectSyncData, selectSyncSnapshot, type SyncData, syncFailed, syncSucceeded } from './syncSlice';

const NOT_MODIFIED = 304;

/** Asks for refreshData() soon. A burst of these causes one refresh. */
export const refreshRequested = createAction('sync/refreshRequested');

// Overlapping requests can complete out of order; a response older than the one applied is dropped.
let lastSentIndex = 0;
let lastAppliedIndex = 0;

/** Replaces the user's own data with the server's. A failure is stored, not thrown. */
export function syncData(): AppThunk<Promise<void>> {
    return async (dispatch, getState, extra) => {
        const userId = selectUserId(getState());
        if (!userId) return;

        const requestIndex = ++lastSentIndex;
        const headers = { 'If-None-Match': selectSyncSnapshot(getState())?.etag };
        const result = await sendRequest<SyncData>({ url: '/sync', headers }, { dispatch, getState, extra });
        if (selectUserId(getState()) !== userId || requestIndex < lastAppliedIndex) return;
        if ('error' in result) {
            dispatch(syncFailed(result.error));
            return;
        }

        lastAppliedIndex = requestIndex;
        const { status, data, headers: responseHeaders } = result.response;
        const previous = selectSyncData(getState());
        const snapshot =
            status === NOT_MODIFIED
                ? null
                : { data: previous ? shareUnchangedRecords(previous, data) : data, etag: responseHeaders.etag };
        const syncedAt = Date.now();
        dispatch(syncSucceeded({ snapshot, syncedAt }));
        if (snapshot) void writeCache('sync', userId, snapshot);
        void writeCache('syncedAt', userId, syncedAt);
    };
}

/** Refetches everything on screen. Resolves once the user's own data is current. */
export function refreshData(): AppThunk<Promise<void>> {
    return (dispatch) => {
        dispatch(baseApi.util.invalidateTags([SERVER_DATA_TAG]));
        return dispatch(syncData());
    };
}
