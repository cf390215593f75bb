import { assignerAccess, requireAssignerOf } from '../middleware/access.js';
import { idParamsSchema } from '../schemas/common.schema.js';
import {
    completeGameSchema,
    completeGamesResultSchema,
    completeGamesSchema,
    completionQueueQuerySchema,
    confirmAssignmentsResultSchema,
    confirmAssignmentsSchema,
    gameDetailPageSchema,
} from '../schemas/completion.schema.js';
import { gameDetailSchema } from '../schemas/game.schema.js';
import {
    completeGame,
    completeGames,
    confirmAssignments,
    listGamesNeedingCompletion,
} from '../services/completion/completion.service.js';
import { createReadScope } from '../services/games/scope.js';
import { defineRoute } from './defineRoute.js';

export const completionRoutes = [
    defineRoute({
        method: 'get',
        path: '/games/needing-completion',
        operationId: 'listGamesNeedingCompletion',
        summary: 'Lists the games that have ended and are not marked complete, by start, with their crews',
        access: assignerAccess,
        query: completionQueueQuerySchema,
        response: gameDetailPageSchema,
        handle: ({ context, caller, query }) => listGamesNeedingCompletion(createReadScope(context, caller), query),
    }),
    defineRoute({
        method: 'post',
        path: '/games/complete',
        operationId: 'completeGames',
        summary: 'Marks many games complete, all or none',
        access: assignerAccess,
        body: completeGamesSchema,
        response: completeGamesResultSchema,
        handle: ({ context, caller, body }) => completeGames(context, caller, body.games),
    }),
    defineRoute({
        method: 'post',
        path: '/games/:id/complete',
        operationId: 'completeGame',
        summary: 'Marks a started game complete with who worked it, or corrects that until it is paid',
        access: requireAssignerOf('games'),
        params: idParamsSchema,
        body: completeGameSchema,
        response: gameDetailSchema,
        handle: ({ context, caller, params, body }) => completeGame(context, caller, params.id, body),
    }),
    defineRoute({
        method: 'post',
        path: '/assignments/confirm',
        operationId: 'confirmAssignments',
        summary: 'Accepts worked, pending assignments on behalf of their officials, which makes them payable',
        access: assignerAccess,
        body: confirmAssignmentsSchema,
        response: confirmAssignmentsResultSchema,
        handle: async ({ context, caller, body }) => ({
            confirmed_count: await confirmAssignments(context, caller, body.assignment_ids),
        }),
    }),
];
