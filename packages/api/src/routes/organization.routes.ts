import { requireAssignerOf, signedInAccess } from '../middleware/access.js';
import { idParamsSchema } from '../schemas/common.schema.js';
import {
    createOrganizationSchema,
    organizationDetailSchema,
    organizationSchema,
    updateOrganizationSchema,
} from '../schemas/organization.schema.js';
import { createOrganization, getOrganizationDetail, updateOrganization } from '../services/organization.service.js';
import { defineRoute, setCreateStatus } from './defineRoute.js';

export const organizationRoutes = [
    defineRoute({
        method: 'post',
        path: '/organizations',
        operationId: 'createOrganization',
        summary: 'Creates an organization with the caller as its assigner',
        access: signedInAccess,
        body: createOrganizationSchema,
        response: organizationSchema,
        statuses: [201, 200],
        handle: async ({ context, caller, body, response }) =>
            setCreateStatus(response, await createOrganization(context, caller.userId, body)),
    }),
    defineRoute({
        method: 'get',
        path: '/organizations/:id',
        operationId: 'getOrganization',
        summary: 'Returns the organization and whether its currency can still change',
        access: requireAssignerOf('organizations'),
        params: idParamsSchema,
        response: organizationDetailSchema,
        handle: ({ context, caller }) => getOrganizationDetail(context.db, caller.organization),
    }),
    defineRoute({
        method: 'patch',
        path: '/organizations/:id',
        operationId: 'updateOrganization',
        summary: 'Changes the name, currency, time zone or reminder setting',
        access: requireAssignerOf('organizations'),
        params: idParamsSchema,
        body: updateOrganizationSchema,
        response: organizationDetailSchema,
        handle: ({ context, caller, body }) => updateOrganization(context, caller, body),
    }),
];
