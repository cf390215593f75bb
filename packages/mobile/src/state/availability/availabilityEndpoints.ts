import { api, type AvailabilityBlockPage } from '../api/endpoints.generated';
import { definePagedEndpoint } from '../api/paging';

export const { useBlockPagesInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        blockPages: build.infiniteQuery<AvailabilityBlockPage, object, string | null>(definePagedEndpoint('/availability-blocks')),
    }),
});
