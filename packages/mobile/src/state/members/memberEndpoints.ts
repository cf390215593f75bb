import { api, type MemberRole, type MembershipPage, type MembershipStatus } from '../api/endpoints.generated';
import { definePagedEndpoint } from '../api/paging';

export interface MemberListQuery {
    org_id: string;
    search?: string;
    role?: MemberRole;
    status?: MembershipStatus;
    limit?: number;
}

const memberApi = api.injectEndpoints({
    endpoints: (build) => ({
        memberPages: build.infiniteQuery<MembershipPage, MemberListQuery, string | null>(definePagedEndpoint('/memberships')),
    }),
});

export const { useMemberPagesInfiniteQuery } = memberApi;
