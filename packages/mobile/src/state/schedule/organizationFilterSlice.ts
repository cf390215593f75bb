import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectOfficialOrganizations } from '../session/memberSelectors';
import { sessionEnded } from '../session/sessionSlice';
import type { RootState } from '../store';

interface OrganizationFilterState {
    orgId: string | null;
}

const initialState: OrganizationFilterState = { orgId: null };

export const organizationFilterSlice = createSlice({
    name: 'organizationFilter',
    initialState,
    reducers: {
        organizationFilterChosen(state, action: PayloadAction<string | null>) {
            state.orgId = action.payload;
        },
    },
    extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { organizationFilterChosen } = organizationFilterSlice.actions;

export function selectHasSeveralOrganizations(state: RootState): boolean {
    return selectOfficialOrganizations(state).length > 1;
}

/** The organization that Schedule and Pay are limited to. Null means all, also after the user left the chosen one. */
export function selectFilteredOrgId(state: RootState): string | null {
    const { orgId } = state.organizationFilter;
    const isMember = selectOfficialOrganizations(state).some(({ id }) => id === orgId);
    return isMember && selectHasSeveralOrganizations(state) ? orgId : null;
}
