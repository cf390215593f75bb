import { SERVER_DATA_TAG } from '../api/baseApi';
import {
    api,
    type GameDetail,
    type GameDetailPage,
    type PayrollRowPage,
    type PayStubPage,
    type PayStubStatus,
    type UnconfirmedAssignmentPage,
} from '../api/endpoints.generated';
import { definePagedEndpoint } from '../api/paging';

const MAX_PAGE_SIZE = 200;

type Cursor = string | null;

interface SearchQuery {
    org_id: string;
    search?: string;
}

export const {
    useOwnStubPagesInfiniteQuery,
    useStubPagesInfiniteQuery,
    usePayrollRowPagesInfiniteQuery,
    useUnconfirmedPagesInfiniteQuery,
    useListCompletionDayQuery,
} = api.injectEndpoints({
    endpoints: (build) => ({
        ownStubPages: build.infiniteQuery<PayStubPage, { org_id?: string; issued_before?: string }, Cursor>(
            definePagedEndpoint('/me/stubs')
        ),
        stubPages: build.infiniteQuery<PayStubPage, SearchQuery & { status: PayStubStatus }, Cursor>(definePagedEndpoint('/stubs')),
        payrollRowPages: build.infiniteQuery<PayrollRowPage, SearchQuery & { period_end?: string }, Cursor>(
            definePagedEndpoint('/payroll/officials')
        ),
        unconfirmedPages: build.infiniteQuery<UnconfirmedAssignmentPage, { org_id: string; limit: number }, Cursor>(
            definePagedEndpoint('/payroll/unconfirmed')
        ),
        /** Loads every page, since one request completes the whole day. */
        listCompletionDay: build.query<GameDetail[], { org_id: string; date: string }>({
            async queryFn(query, _queryApi, _options, sendQuery) {
                const games: GameDetail[] = [];
                let cursor: string | undefined;
                do {
                    const params = { ...query, cursor, limit: MAX_PAGE_SIZE };
                    const { data, error } = await sendQuery({ url: '/games/needing-completion', params });
                    if (error) return { error };
                    // The base query serves all routes, so its result has no type.
                    const page = data as GameDetailPage;
                    games.push(...page.items);
                    cursor = page.next_cursor ?? undefined;
                } while (cursor);
                return { data: games };
            },
            providesTags: [SERVER_DATA_TAG],
        }),
    }),
});
