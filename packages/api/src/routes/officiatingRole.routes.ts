import { assignerAccess, requireAssignerOf } from '../middleware/access.js';
import { idParamsSchema } from '../schemas/common.schema.js';
import {
    createOfficiatingRoleSchema,
    officiatingRolePageSchema,
    officiatingRoleQuerySchema,
    officiatingRoleSchema,
    updateOfficiatingRoleSchema,
} from '../schemas/officiatingRole.schema.js';
import { createOfficiatingRole, listOfficiatingRoles, updateOfficiatingRole } from '../services/officiatingRole.service.js';
import { removeOfficiatingRole } from '../services/officiatingRoleRemoval.service.js';
import { defineRoute, setCreateStatus } from './defineRoute.js';

export const officiatingRoleRoutes = [
    defineRoute({
        method: 'get',
        path: '/officiating-roles',
        operationId: 'listOfficiatingRoles',
        summary: 'Lists the roles that are not retired, in creation order',
        access: assignerAccess,
        query: officiatingRoleQuerySchema,
        response: officiatingRolePageSchema,
        handle: ({ context, query }) => listOfficiatingRoles(context.db, query),
    }),
    defineRoute({
        method: 'post',
        path: '/officiating-roles',
        operationId: 'createOfficiatingRole',
        summary: 'Creates a role with its base rate',
        access: assignerAccess,
        body: createOfficiatingRoleSchema,
        response: officiatingRoleSchema,
        statuses: [201, 200],
        handle: async ({ context, caller, body, response }) =>
            setCreateStatus(response, await createOfficiatingRole(context, caller, body)),
    }),
    defineRoute({
        method: 'put',
        path: '/officiating-roles/:id',
        operationId: 'updateOfficiatingRole',
        summary: 'Changes the name and base rate; accepted slots keep their snapshot',
        access: requireAssignerOf('officiating_roles'),
        params: idParamsSchema,
        body: updateOfficiatingRoleSchema,
        response: officiatingRoleSchema,
        handle: ({ context, caller, params, body }) => updateOfficiatingRole(context, caller, params.id, body),
    }),
    defineRoute({
        method: 'delete',
        path: '/officiating-roles/:id',
        operationId: 'removeOfficiatingRole',
        summary: 'Retires a role that is in use and deletes any other',
        access: requireAssignerOf('officiating_roles'),
        params: idParamsSchema,
        handle: ({ context, caller, params }) => removeOfficiatingRole(context, caller, params.id),
    }),
];
