import { assignerAccess, requireAssignerOf, signedInAccess } from '../middleware/access.js';
import { idParamsSchema } from '../schemas/common.schema.js';
import {
    inviteMemberSchema,
    membershipDetailSchema,
    membershipListSchema,
    membershipPageSchema,
    membershipQuerySchema,
    membershipSchema,
    updateMembershipSchema,
    updateMembershipsSchema,
} from '../schemas/membership.schema.js';
import { inviteMember, resendInvite } from '../services/members/invites.js';
import { getMembershipDetail } from '../services/members/memberDetail.js';
import { listMemberships } from '../services/members/memberList.js';
import { leaveMembership, revokeMembership } from '../services/members/membershipEnd.js';
import { answerInvite } from '../services/members/ownMembership.js';
import { updateMembership, updateMemberships } from '../services/members/qualifications.js';
import { defineRoute, setCreateStatus } from './defineRoute.js';

export const membershipRoutes = [
    defineRoute({
        method: 'get',
        path: '/memberships',
        operationId: 'listMemberships',
        summary: 'Lists members and invites by name',
        access: assignerAccess,
        query: membershipQuerySchema,
        response: membershipPageSchema,
        handle: ({ context, query }) => listMemberships(context.db, query),
    }),
    defineRoute({
        method: 'post',
        path: '/memberships',
        operationId: 'inviteMember',
        summary: 'Invites an address; 200 if it is already invited or active. The caller’s own address is active at once.',
        access: assignerAccess,
        body: inviteMemberSchema,
        response: membershipSchema,
        statuses: [201, 200],
        handle: async ({ context, caller, body, response }) => setCreateStatus(response, await inviteMember(context, caller, body)),
    }),
    defineRoute({
        method: 'patch',
        path: '/memberships',
        operationId: 'updateMemberships',
        summary: 'Sets the given qualifications and daily limit on all selected memberships',
        access: assignerAccess,
        body: updateMembershipsSchema,
        response: membershipListSchema,
        handle: async ({ context, caller, body: { org_id, membership_ids, ...qualifications } }) => ({
            items: await updateMemberships(context, caller, membership_ids, qualifications),
        }),
    }),
    defineRoute({
        method: 'get',
        path: '/memberships/:id',
        operationId: 'getMembership',
        summary: 'Returns a member with their next games and the amount owed',
        access: requireAssignerOf('memberships'),
        params: idParamsSchema,
        response: membershipDetailSchema,
        handle: ({ context, params }) => getMembershipDetail(context, params.id),
    }),
    defineRoute({
        method: 'patch',
        path: '/memberships/:id',
        operationId: 'updateMembership',
        summary: 'Sets the given qualifications and daily limit',
        access: requireAssignerOf('memberships'),
        params: idParamsSchema,
        body: updateMembershipSchema,
        response: membershipSchema,
        handle: ({ context, caller, params, body }) => updateMembership(context, caller, params.id, body),
    }),
    defineRoute({
        method: 'post',
        path: '/memberships/:id/resend',
        operationId: 'resendInvite',
        summary: 'Mails an open invite again',
        access: requireAssignerOf('memberships'),
        params: idParamsSchema,
        response: membershipSchema,
        handle: ({ context, caller, params }) => resendInvite(context, caller, params.id),
    }),
    defineRoute({
        method: 'post',
        path: '/memberships/:id/revoke',
        operationId: 'revokeMembership',
        summary: 'Ends a membership or withdraws an invite, and reopens the official’s future slots',
        access: requireAssignerOf('memberships'),
        params: idParamsSchema,
        response: membershipSchema,
        handle: ({ context, caller, params }) => revokeMembership(context, caller, params.id),
    }),
    defineRoute({
        method: 'post',
        path: '/memberships/:id/accept',
        operationId: 'acceptInvite',
        summary: 'Accepts an invite addressed to the caller',
        access: signedInAccess,
        params: idParamsSchema,
        response: membershipSchema,
        handle: ({ context, caller, params }) => answerInvite(context, caller.userId, params.id, 'active'),
    }),
    defineRoute({
        method: 'post',
        path: '/memberships/:id/decline',
        operationId: 'declineInvite',
        summary: 'Declines an invite addressed to the caller',
        access: signedInAccess,
        params: idParamsSchema,
        response: membershipSchema,
        handle: ({ context, caller, params }) => answerInvite(context, caller.userId, params.id, 'declined'),
    }),
    defineRoute({
        method: 'post',
        path: '/memberships/:id/leave',
        operationId: 'leaveMembership',
        summary: 'Ends the caller’s own membership',
        access: signedInAccess,
        params: idParamsSchema,
        response: membershipSchema,
        handle: ({ context, caller, params }) => leaveMembership(context, caller.userId, params.id),
    }),
];
