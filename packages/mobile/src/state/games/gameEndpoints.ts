import { api, type GamePage, type OfficialCandidatePage } from '../api/endpoints.generated';
import { type Cursor, definePagedEndpoint } from '../api/paging';

interface GameListQuery {
    org_id: string;
    start_date?: string;
    search?: string;
    league_event?: string;
    venue_name?: string;
    has_open_slots?: 'true';
}

interface CandidateQuery {
    org_id: string;
    game_id: string;
    starts_at: string;
    duration_min: number;
    league_event: string;
    venue_name: string;
    officiating_role_id: string;
    crew_user_ids?: string;
    search?: string;
}

const gameApi = api.injectEndpoints({
    endpoints: (build) => ({
        gameListPages: build.infiniteQuery<GamePage, GameListQuery, Cursor>(definePagedEndpoint('/games')),
        candidatePages: build.infiniteQuery<OfficialCandidatePage, CandidateQuery, Cursor>(
            definePagedEndpoint('/official-candidates')
        ),
    }),
});

export const { useGameListPagesInfiniteQuery, useCandidatePagesInfiniteQuery } = gameApi;
