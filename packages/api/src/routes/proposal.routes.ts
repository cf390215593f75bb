import { assignerAccess } from '../middleware/access.js';
import { candidatePageSchema, candidateQuerySchema } from '../schemas/candidate.schema.js';
import { appliedProposalSchema, applyProposalSchema, proposalRequestSchema, proposalSchema } from '../schemas/proposal.schema.js';
import { applyProposal } from '../services/assigning/applyProposal.js';
import { listCandidates } from '../services/assigning/picker.js';
import { createProposal } from '../services/assigning/proposals.js';
import { defineRoute } from './defineRoute.js';

export const proposalRoutes = [
    defineRoute({
        method: 'get',
        path: '/official-candidates',
        operationId: 'listOfficialCandidates',
        summary: 'Lists the officials for a slot: the available ones first, then the others with a reason',
        access: assignerAccess,
        query: candidateQuerySchema,
        response: candidatePageSchema,
        handle: ({ context, caller, query }) => listCandidates(context, caller.organization, query),
    }),
    defineRoute({
        method: 'post',
        path: '/assignment-proposals',
        operationId: 'createAssignmentProposal',
        summary: 'Proposes officials for at most 5,000 open slots in at most 31 days, and stores nothing',
        access: assignerAccess,
        body: proposalRequestSchema,
        response: proposalSchema,
        handle: ({ context, caller, body }) => createProposal(context, caller.organization, body),
    }),
    defineRoute({
        method: 'post',
        path: '/assignment-proposals/apply',
        operationId: 'applyAssignmentProposal',
        summary: 'Offers all rows or none; a 409 names the rows that no longer fit in details.fields, as proposals.<index>',
        access: assignerAccess,
        body: applyProposalSchema,
        response: appliedProposalSchema,
        handle: ({ context, caller, body }) => applyProposal(context, caller, body.proposals),
    }),
];
