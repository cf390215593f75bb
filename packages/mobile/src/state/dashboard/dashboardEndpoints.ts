import { api, type Dashboard, type GetDashboardApiArg } from '../api/endpoints.generated';
import { type Cursor, definePagedEndpoint } from '../api/paging';

export type DashboardFilter = NonNullable<GetDashboardApiArg['filter']>;

const dashboardApi = api.injectEndpoints({
    endpoints: (build) => ({
        dashboardPages: build.infiniteQuery<Dashboard, { org_id: string; filter: DashboardFilter }, Cursor>({
            ...definePagedEndpoint('/dashboard'),
            infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.games.next_cursor },
        }),
    }),
});

export const { useDashboardPagesInfiniteQuery } = dashboardApi;
