import { api, type PayStubDetail, type StubPreview } from '../api/endpoints.generated';

export type StubSourceQuery = { id: string } | { orgId: string; userId: string; periodEnd?: string };

type StubSource = PayStubDetail | StubPreview;

export const { useGetStubSourceQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        /** The stub editor's initial values. They have no tag, so no refetch resets the form, and are never reused. */
        getStubSource: build.query<StubSource, StubSourceQuery>({
            query(source) {
                if ('id' in source) return { url: `/stubs/${encodeURIComponent(source.id)}` };
                return {
                    url: '/stubs/preview',
                    params: { org_id: source.orgId, user_id: source.userId, period_end: source.periodEnd },
                };
            },
            transformResponse: (source: StubSource) => ('draft' in source && source.draft ? source.draft : source),
            keepUnusedDataFor: 0,
        }),
    }),
});
