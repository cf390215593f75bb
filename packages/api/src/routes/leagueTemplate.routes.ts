import { assignerAccess, requireAssignerOf } from '../middleware/access.js';
import { idParamsSchema, organizationQuerySchema } from '../schemas/common.schema.js';
import {
    appliedLeagueTemplateSchema,
    createLeagueTemplateSchema,
    leagueTemplateListSchema,
    savedLeagueTemplateSchema,
    updateLeagueTemplateSchema,
} from '../schemas/leagueTemplate.schema.js';
import {
    applyTemplate,
    createTemplate,
    deleteTemplate,
    findTemplates,
    updateTemplate,
} from '../services/leagueTemplates/leagueTemplate.service.js';
import { defineRoute, setCreateStatus } from './defineRoute.js';

export const leagueTemplateRoutes = [
    defineRoute({
        method: 'get',
        path: '/league-templates',
        operationId: 'listLeagueTemplates',
        summary: 'Lists an organization’s league templates by name',
        access: assignerAccess,
        query: organizationQuerySchema,
        response: leagueTemplateListSchema,
        handle: async ({ context, query }) => ({ items: await findTemplates(context.db, query.org_id) }),
    }),
    defineRoute({
        method: 'post',
        path: '/league-templates',
        operationId: 'createLeagueTemplate',
        summary: 'Creates a league template',
        access: assignerAccess,
        body: createLeagueTemplateSchema,
        response: savedLeagueTemplateSchema,
        statuses: [201, 200],
        handle: async ({ context, caller, body, response }) =>
            setCreateStatus(response, await createTemplate(context, caller, body)),
    }),
    defineRoute({
        method: 'put',
        path: '/league-templates/:id',
        operationId: 'updateLeagueTemplate',
        summary: 'Replaces a template’s name, duration, crew and rates; accepted assignments keep their rate',
        access: requireAssignerOf('league_templates'),
        params: idParamsSchema,
        body: updateLeagueTemplateSchema,
        response: savedLeagueTemplateSchema,
        handle: ({ context, caller, params, body }) => updateTemplate(context, caller, params.id, body),
    }),
    defineRoute({
        method: 'delete',
        path: '/league-templates/:id',
        operationId: 'deleteLeagueTemplate',
        summary: 'Deletes a template; its games are unchanged',
        access: requireAssignerOf('league_templates'),
        params: idParamsSchema,
        handle: ({ context, caller, params }) => deleteTemplate(context, caller, params.id),
    }),
    defineRoute({
        method: 'post',
        path: '/league-templates/:id/apply',
        operationId: 'applyLeagueTemplate',
        summary: 'Applies the duration and crew to the league’s upcoming games that have nobody assigned',
        access: requireAssignerOf('league_templates'),
        params: idParamsSchema,
        response: appliedLeagueTemplateSchema,
        handle: async ({ context, caller, params }) => ({ updated_game_count: await applyTemplate(context, caller, params.id) }),
    }),
];
