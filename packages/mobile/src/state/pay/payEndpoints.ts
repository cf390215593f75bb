import {
    api,
    type GameDetail,
    type PayrollRowPage,
    type PayStubPage,
    type PayStubStatus,
    type UnconfirmedAssignmentPage,
} from '../api/endpoints.generated';
import { type Cursor, defineAllPagesEndpoint, definePagedEndpoint } from '../api/paging';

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
        listCompletionDay: build.query<GameDetail[], { org_id: string; date: string }>(
            defineAllPagesEndpoint<GameDetail>('/games/needing-completion')
        ),
    }),
});
