import { syncAccess } from '../middleware/access.js';
import { syncSchema } from '../schemas/sync.schema.js';
import { getSync } from '../services/sync/sync.service.js';
import { defineRoute } from './defineRoute.js';

export const syncRoutes = [
    defineRoute({
        method: 'get',
        path: '/sync',
        operationId: 'getSync',
        summary: 'Returns a snapshot of the caller’s own data with its ETag, or 304 if If-None-Match is still current',
        access: syncAccess,
        response: syncSchema,
        statuses: [200, 304],
        handle: async ({ context, caller, request, response }) => {
            const { etag, payload } = await getSync(context, caller, request.get('if-none-match'));
            response.set('ETag', etag);
            if (!payload) response.status(304).end();
            return payload;
        },
    }),
];
