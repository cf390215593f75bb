import { assignerAccess } from '../middleware/access.js';
import { dashboardQuerySchema, dashboardSchema } from '../schemas/dashboard.schema.js';
import { getDashboard } from '../services/dashboard.service.js';
import { createReadScope } from '../services/games/scope.js';
import { defineRoute } from './defineRoute.js';

export const dashboardRoutes = [
    defineRoute({
        method: 'get',
        path: '/dashboard',
        operationId: 'getDashboard',
        summary: 'Returns the counts and a page of the games of the next 14 days, canceled games excluded',
        access: assignerAccess,
        query: dashboardQuerySchema,
        response: dashboardSchema,
        handle: ({ context, caller, query }) => getDashboard(createReadScope(context, caller), query),
    }),
];
