import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../services/apiFailure';
import type { GetSyncApiResponse } from '../api/endpoints.generated';
import { sessionEnded } from '../session/sessionSlice';

export type SyncData = GetSyncApiResponse;

export interface SyncSnapshot {
    data: SyncData;
    etag: string | undefined;
}

interface SyncState {
    snapshot: SyncSnapshot | null;
    /** When a sync last succeeded, in epoch milliseconds. */
    syncedAt: number | null;
    failure: ApiFailure | null;
    isOffline: boolean;
}

export interface SyncRoot {
    sync: SyncState;
}

const initialState: SyncState = { snapshot: null, syncedAt: null, failure: null, isOffline: false };

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        cacheRestored: (state, action: PayloadAction<Pick<SyncState, 'snapshot' | 'syncedAt'>>) => ({
            ...state,
            ...action.payload,
        }),
        /** `snapshot` is null if the server reported no change. */
        syncSucceeded(state, { payload }: PayloadAction<{ snapshot: SyncSnapshot | null; syncedAt: number }>) {
            if (payload.snapshot) state.snapshot = payload.snapshot;
            state.syncedAt = payload.syncedAt;
            state.failure = null;
        },
        syncFailed(state, action: PayloadAction<ApiFailure>) {
            state.failure = action.payload;
        },
        connectionChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
            state.isOffline = action.payload.isOffline;
        },
        /** The server returned 403, so the cached data includes something that the user may no longer see. */
        accessLost: () => initialState,
    },
    extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
    selectors: {
        selectSyncSnapshot: (state) => state.snapshot,
        selectSyncData: (state) => state.snapshot?.data ?? null,
        selectLastSyncedAt: (state) => state.syncedAt,
        selectSyncFailure: (state) => state.failure,
        selectIsOffline: (state) => state.isOffline,
    },
});

export const { cacheRestored, syncSucceeded, syncFailed, connectionChanged, accessLost } = syncSlice.actions;
export const { selectSyncSnapshot, selectSyncData, selectLastSyncedAt, selectSyncFailure, selectIsOffline } = syncSlice.selectors;
