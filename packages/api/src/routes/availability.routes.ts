import { signedInAccess } from '../middleware/access.js';
import {
    availabilityBlockSchema,
    blockPageQuerySchema,
    blockPageSchema,
    clearRangeSchema,
    createBlockSchema,
    occurrenceListSchema,
    occurrenceQuerySchema,
} from '../schemas/availability.schema.js';
import { idParamsSchema } from '../schemas/common.schema.js';
import { createBlock, deleteBlock, listBlockOccurrences, listBlocks } from '../services/availability/blocks.js';
import { clearBlockedRange } from '../services/availability/clearRange.js';
import { defineRoute, setCreateStatus } from './defineRoute.js';

export const availabilityRoutes = [
    defineRoute({
        method: 'get',
        path: '/availability-blocks',
        operationId: 'listAvailabilityBlocks',
        summary: 'Lists the caller’s blocks that have not ended, by first start',
        access: signedInAccess,
        query: blockPageQuerySchema,
        response: blockPageSchema,
        handle: ({ context, caller, query }) => listBlocks(context, caller.userId, query),
    }),
    defineRoute({
        method: 'get',
        path: '/availability-blocks/occurrences',
        operationId: 'listBlockOccurrences',
        summary: 'Lists the caller’s blocked times in a range of at most 100 days, with weekly blocks expanded',
        access: signedInAccess,
        query: occurrenceQuerySchema,
        response: occurrenceListSchema,
        handle: async ({ context, caller, query }) => ({
            items: await listBlockOccurrences(context, caller.userId, { start: query.starts_at, end: query.ends_at }),
        }),
    }),
    defineRoute({
        method: 'post',
        path: '/availability-blocks',
        operationId: 'createAvailabilityBlock',
        summary: 'Blocks a time in all of the caller’s organizations, without declining any game',
        access: signedInAccess,
        body: createBlockSchema,
        response: availabilityBlockSchema,
        statuses: [201, 200],
        handle: async ({ context, caller, body, response }) =>
            setCreateStatus(response, await createBlock(context, caller.userId, body)),
    }),
    defineRoute({
        method: 'post',
        path: '/availability-blocks/clear',
        operationId: 'clearBlockedRange',
        summary: 'Removes a range of at most 100 days from the caller’s one-time blocks; weekly blocks stay',
        access: signedInAccess,
        body: clearRangeSchema,
        handle: ({ context, caller, body }) =>
            clearBlockedRange(context, caller.userId, { start: body.starts_at, end: body.ends_at }),
    }),
    defineRoute({
        method: 'delete',
        path: '/availability-blocks/:id',
        operationId: 'deleteAvailabilityBlock',
        summary: 'Deletes one of the caller’s blocks, with all its occurrences',
        access: signedInAccess,
        params: idParamsSchema,
        handle: ({ context, caller, params }) => deleteBlock(context, caller.userId, params.id),
    }),
];
