import { SERVER_DATA_TAG } from '../api/baseApi';
import { api, type CancelGamesRequest, type CancelGamesResult, type GamePage } from '../api/endpoints.generated';
import { definePagedEndpoint } from '../api/paging';

interface ScheduledGameQuery {
    org_id: string;
    start_date: string;
    end_date: string;
    status: 'scheduled';
    limit: number;
}

const rainoutApi = api.injectEndpoints({
    endpoints: (build) => ({
        scheduledGamePages: build.infiniteQuery<GamePage, ScheduledGameQuery, string | null>(definePagedEndpoint('/games')),
        cancellationPreview: build.query<CancelGamesResult, CancelGamesRequest>({
            query: (request) => ({ url: '/games/cancel', method: 'POST', body: { ...request, dry_run: true } }),
            providesTags: [SERVER_DATA_TAG],
        }),
    }),
});

export const { useScheduledGamePagesInfiniteQuery, useCancellationPreviewQuery } = rainoutApi;
