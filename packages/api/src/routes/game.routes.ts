import { assignerAccess, requireAssignerOf } from '../middleware/access.js';
import { idParamsSchema } from '../schemas/common.schema.js';
import {
    cancelGameSchema,
    cancelGamesResultSchema,
    cancelGamesSchema,
    createGameSchema,
    gameDetailSchema,
    updateGameSchema,
} from '../schemas/game.schema.js';
import { cancelGame, cancelGames } from '../services/games/cancellation.service.js';
import { getGameDetail } from '../services/games/gameDetail.js';
import { createGame, updateGame } from '../services/games/gameEditor.service.js';
import { createReadScope } from '../services/games/scope.js';
import { defineRoute, setCreateStatus } from './defineRoute.js';

export const gameRoutes = [
    defineRoute({
        method: 'post',
        path: '/games',
        operationId: 'createGame',
        summary: 'Creates a game and notifies its crew',
        access: assignerAccess,
        body: createGameSchema,
        response: gameDetailSchema,
        statuses: [201, 200],
        handle: async ({ context, caller, body, response }) => setCreateStatus(response, await createGame(context, caller, body)),
    }),
    defineRoute({
        method: 'post',
        path: '/games/cancel',
        operationId: 'cancelGames',
        summary: 'Cancels the listed games, or the scheduled games of one day, all or none',
        access: assignerAccess,
        body: cancelGamesSchema,
        response: cancelGamesResultSchema,
        handle: ({ context, caller, body }) => cancelGames(context, caller, body),
    }),
    defineRoute({
        method: 'get',
        path: '/games/:id',
        operationId: 'getGame',
        summary: 'Returns a game with the current row of each slot',
        access: requireAssignerOf('games'),
        params: idParamsSchema,
        response: gameDetailSchema,
        handle: ({ context, caller, params }) => getGameDetail(createReadScope(context, caller), params.id),
    }),
    defineRoute({
        method: 'put',
        path: '/games/:id',
        operationId: 'updateGame',
        summary: 'Changes a game and its crew, or reschedules a canceled game',
        access: requireAssignerOf('games'),
        params: idParamsSchema,
        body: updateGameSchema,
        response: gameDetailSchema,
        handle: ({ context, caller, params, body }) => updateGame(context, caller, params.id, body),
    }),
    defineRoute({
        method: 'post',
        path: '/games/:id/cancel',
        operationId: 'cancelGame',
        summary: 'Cancels a game, optionally with a fee for the officials who had accepted',
        access: requireAssignerOf('games'),
        params: idParamsSchema,
        body: cancelGameSchema,
        response: gameDetailSchema,
        handle: ({ context, caller, params, body }) => cancelGame(context, caller, params.id, body.fee_percent),
    }),
];
