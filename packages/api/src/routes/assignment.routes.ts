import { requireAssignerOf, signedInAccess } from '../middleware/access.js';
import {
    acceptAssignmentSchema,
    acceptAssignmentsResultSchema,
    acceptAssignmentsSchema,
    assignmentSchema,
    assignSlotSchema,
    declineAssignmentSchema,
} from '../schemas/assignment.schema.js';
import { idParamsSchema } from '../schemas/common.schema.js';
import { gameDetailSchema } from '../schemas/game.schema.js';
import { acceptAssignment, acceptAssignments } from '../services/assignments/accept.service.js';
import { declineAssignment } from '../services/assignments/decline.service.js';
import { assignSlot } from '../services/games/gameEditor.service.js';
import { defineRoute } from './defineRoute.js';

export const assignmentRoutes = [
    defineRoute({
        method: 'post',
        path: '/assignments/accept',
        operationId: 'acceptAssignments',
        summary: 'Accepts several of the caller’s assignments, and reports those that were refused',
        access: signedInAccess,
        body: acceptAssignmentsSchema,
        response: acceptAssignmentsResultSchema,
        handle: ({ context, caller, body }) => acceptAssignments(context, caller.userId, body),
    }),
    defineRoute({
        method: 'post',
        path: '/assignments/:id/accept',
        operationId: 'acceptAssignment',
        summary: 'Accepts the caller’s assignment and fixes its rate, unless the game differs from the values given',
        access: signedInAccess,
        params: idParamsSchema,
        body: acceptAssignmentSchema,
        response: assignmentSchema,
        handle: ({ context, caller, params, body }) => acceptAssignment(context, caller.userId, params.id, body),
    }),
    defineRoute({
        method: 'post',
        path: '/assignments/:id/decline',
        operationId: 'declineAssignment',
        summary: 'Declines the caller’s assignment; an accepted one only more than 24 hours before the start',
        access: signedInAccess,
        params: idParamsSchema,
        body: declineAssignmentSchema,
        response: assignmentSchema,
        handle: ({ context, caller, params, body }) => declineAssignment(context, caller.userId, params.id, body.reason),
    }),
    defineRoute({
        method: 'post',
        path: '/assignments/:id/assign',
        operationId: 'assignSlot',
        summary: 'Fills, reassigns or clears one slot, or offers a declined slot again',
        access: requireAssignerOf('assignments'),
        params: idParamsSchema,
        body: assignSlotSchema,
        response: gameDetailSchema,
        handle: ({ context, caller, params, body }) => assignSlot(context, caller, params.id, body),
    }),
];
