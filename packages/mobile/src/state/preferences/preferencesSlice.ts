import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MemberRole } from '../api/endpoints.generated';
import { sessionEnded } from '../session/sessionSlice';

export type ThemeChoice = 'system' | 'light' | 'dark';

/** The role, and for an assigner the organization, chosen with the header pill. */
export interface RoleView {
    role: MemberRole;
    orgId?: string;
}

export interface Preferences {
    themeChoice: ThemeChoice;
    view: RoleView | null;
}

const initialState: Preferences = { themeChoice: 'system', view: null };

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        preferencesLoaded: (state, action: PayloadAction<Partial<Preferences>>) => ({ ...state, ...action.payload }),
        themeChosen(state, action: PayloadAction<ThemeChoice>) {
            state.themeChoice = action.payload;
        },
        viewChosen(state, action: PayloadAction<RoleView>) {
            state.view = action.payload;
        },
    },
    extraReducers: (builder) =>
        builder.addCase(sessionEnded, (state) => {
            state.view = null;
        }),
    selectors: {
        selectThemeChoice: (state) => state.themeChoice,
        selectPreferredView: (state) => state.view,
    },
});

export const { preferencesLoaded, themeChosen, viewChosen } = preferencesSlice.actions;
export const { selectThemeChoice, selectPreferredView } = preferencesSlice.selectors;
