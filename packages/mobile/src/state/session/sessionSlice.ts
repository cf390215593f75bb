import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredSession } from '../../services/types';

interface SessionState {
    /** False until the stored session, preferences and cache have been read. */
    isRestored: boolean;
    current: StoredSession | null;
}

export interface SessionRoot {
    session: SessionState;
}

const initialState: SessionState = { isRestored: false, current: null };

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        sessionStarted(state, action: PayloadAction<StoredSession>) {
            state.current = action.payload;
        },
        sessionEnded(state) {
            state.current = null;
        },
        restoreFinished(state) {
            state.isRestored = true;
        },
    },
    selectors: {
        selectIsRestored: (state) => state.isRestored,
        selectSession: (state) => state.current,
        selectToken: (state) => state.current?.token ?? null,
        selectUserId: (state) => state.current?.userId ?? null,
    },
});

export const { sessionStarted, sessionEnded, restoreFinished } = sessionSlice.actions;
export const { selectIsRestored, selectSession, selectToken, selectUserId } = sessionSlice.selectors;
