import { createSelector } from '@reduxjs/toolkit';
import type { OfficiatingRole } from '../api/endpoints.generated';
import { selectCurrentOrganization } from '../session/memberSelectors';
import type { RootState } from '../store';
import { selectSyncData } from '../sync/syncSlice';

/** The roles of the assigner's organization, retired ones included, in creation order. */
export const selectOrganizationRoles = createSelector(
    [(state: RootState) => selectSyncData(state)?.officiating_roles, (state: RootState) => selectCurrentOrganization(state)?.id],
    (roles = [], orgId): OfficiatingRole[] =>
        roles
            .filter((role) => role.org_id === orgId)
            // base_rate_cents is null only in organizations where the user is not an assigner.
            .map((role) => ({ ...role, base_rate_cents: role.base_rate_cents ?? 0 }))
);

export const selectActiveRoles = createSelector(selectOrganizationRoles, (roles) =>
    roles.filter((role) => role.retired_at === null)
);
