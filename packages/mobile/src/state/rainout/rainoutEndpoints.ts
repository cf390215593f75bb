import { SERVER_DATA_TAG } from '../api/baseApi';
import { api, type CancelGamesRequest, type CancelGamesResult, type GameSummary } from '../api/endpoints.generated';
import { defineAllPagesEndpoint } from '../api/paging';

interface ScheduledGameQuery {
    org_id: string;
    start_date: string;
    end_date: string;
    status: 'scheduled';
}

const rainoutApi = api.injectEndpoints({
    endpoints: (build) => ({
        scheduledGames: build.query<GameSummary[], ScheduledGameQuery>(defineAllPagesEndpoint<GameSummary>('/games')),
        cancellationPreview: build.query<CancelGamesResult, CancelGamesRequest>({
            query: (request) => ({ url: '/games/cancel', method: 'POST', body: { ...request, dry_run: true } }),
            providesTags: [SERVER_DATA_TAG],
        }),
    }),
});

export const { useScheduledGamesQuery, useCancellationPreviewQuery } = rainoutApi;
