import { api, type AssignmentProposal, type AssignmentProposalRequest } from '../api/endpoints.generated';

const proposalApi = api.injectEndpoints({
    endpoints: (build) => ({
        // Untagged, so that a refresh does not replace a proposal under review.
        proposal: build.query<AssignmentProposal, AssignmentProposalRequest>({
            query: (body) => ({ url: '/assignment-proposals', method: 'POST', body }),
            keepUnusedDataFor: 0,
        }),
    }),
});

export const { useProposalQuery } = proposalApi;
