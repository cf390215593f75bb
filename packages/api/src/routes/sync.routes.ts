import { syncAccess } from '../middleware/access.js';
import { syncSchema } from '../schemas/sync.schema.js';
import { loadSnapshot } from '../services/sync/sync.service.js';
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
            if (request.get('if-none-match') === caller.etag) {
                response.set('ETag', caller.etag).status(304).end();
            } else {
                const { etag, json } = await loadSnapshot(context, caller.userId);
                response.set('ETag', etag).type('json').send(json);
            }
            return undefined;
        },
    }),
];
