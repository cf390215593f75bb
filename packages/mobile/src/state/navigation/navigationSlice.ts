import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Href } from 'expo-router';
import type { MemberRole } from '../api/endpoints.generated';
import { type RoleView, viewChosen } from '../preferences/preferencesSlice';
import { sessionEnded } from '../session/sessionSlice';
import type { AppThunk } from '../store';

interface NavigationState {
    /** A route to open once the tabs of the chosen view are mounted. */
    pendingHref: Href | null;
}

const initialState: NavigationState = { pendingHref: null };

export const navigationSlice = createSlice({
    name: 'navigation',
    initialState,
    reducers: {
        routeRequested: (_state, action: PayloadAction<Href>) => ({ pendingHref: action.payload }),
        routeOpened: () => initialState,
    },
    extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
    selectors: {
        selectPendingHref: (state) => state.pendingHref,
    },
});

export const { routeOpened } = navigationSlice.actions;
export const { selectPendingHref } = navigationSlice.selectors;

export function getHomeHref(role: MemberRole): Href {
    return role === 'official' ? '/schedule' : '/dashboard';
}

/** Switches to `view`, returns to its tabs and opens `href` on top of them. */
export function openInView(view: RoleView, href: Href): AppThunk {
    return (dispatch) => {
        dispatch(viewChosen(view));
        dispatch(navigationSlice.actions.routeRequested(href));
    };
}
