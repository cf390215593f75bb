import { createSelector } from '@reduxjs/toolkit';
import type { MemberRole } from '../api/endpoints.generated';
import { selectPreferredView } from '../preferences/preferencesSlice';
import type { RootState } from '../store';
import { selectSyncData, type SyncData } from '../sync/syncSlice';

export type SyncedOrganization = SyncData['organizations'][number];
type SyncedMembership = SyncData['memberships'][number];

export interface OwnMembership {
    membership: SyncedMembership;
    organization: SyncedOrganization;
}

export const selectUser = (state: RootState): SyncData['user'] | null => selectSyncData(state)?.user ?? null;

export const selectOrganizationsById = createSelector(
    (state: RootState) => selectSyncData(state)?.organizations,
    (organizations = []) => new Map(organizations.map((organization) => [organization.id, organization]))
);

const selectOwnMemberships = createSelector(
    [(state: RootState) => selectSyncData(state)?.memberships, selectOrganizationsById],
    (memberships = [], organizationsById): OwnMembership[] =>
        memberships.flatMap((membership) => {
            const organization = organizationsById.get(membership.org_id);
            return organization ? [{ membership, organization }] : [];
        })
);

export const selectActiveMemberships = createSelector(selectOwnMemberships, (entries) =>
    entries.filter(({ membership }) => membership.status === 'active')
);

export const selectOpenInvites = createSelector(selectOwnMemberships, (entries) =>
    entries.filter(({ membership }) => membership.status === 'invited')
);

function getOrganizationsWithRole(entries: OwnMembership[], role: MemberRole): SyncedOrganization[] {
    return entries.filter(({ membership }) => membership.role === role).map(({ organization }) => organization);
}

export const selectOfficialOrganizations = createSelector(selectActiveMemberships, (entries) =>
    getOrganizationsWithRole(entries, 'official')
);

export const selectAssignerOrganizations = createSelector(selectActiveMemberships, (entries) =>
    getOrganizationsWithRole(entries, 'assigner')
);

/** The role whose tabs are shown: the remembered one if the user still holds it. Null without a membership. */
export function selectCurrentRole(state: RootState): MemberRole | null {
    const isOfficial = selectOfficialOrganizations(state).length > 0;
    const isAssigner = selectAssignerOrganizations(state).length > 0;
    if (isOfficial && isAssigner) return selectPreferredView(state)?.role ?? 'assigner';
    if (isAssigner) return 'assigner';
    return isOfficial ? 'official' : null;
}

/** The organization that the assigner's tabs show. */
export function selectCurrentOrganization(state: RootState): SyncedOrganization | undefined {
    const organizations = selectAssignerOrganizations(state);
    return organizations.find(({ id }) => id === selectPreferredView(state)?.orgId) ?? organizations[0];
}
