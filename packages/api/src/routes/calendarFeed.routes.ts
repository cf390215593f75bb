import { z } from 'zod';
import { publicAccess, signedInAccess } from '../middleware/access.js';
import { calendarFeedParamsSchema, calendarFeedSchema } from '../schemas/calendarFeed.schema.js';
import {
    CALENDAR_FEED_PATH,
    createCalendarFeed,
    deleteCalendarFeed,
    renderCalendarFeed,
} from '../services/calendarFeed.service.js';
import { defineRoute } from './defineRoute.js';

export const calendarFeedRoutes = [
    defineRoute({
        method: 'post',
        path: '/me/calendar-feed',
        operationId: 'createCalendarFeed',
        summary: 'Creates the caller’s secret calendar address, replacing any earlier one',
        access: signedInAccess,
        response: calendarFeedSchema,
        statuses: [201],
        handle: async ({ context, caller }) => ({ url: await createCalendarFeed(context, caller.userId) }),
    }),
    defineRoute({
        method: 'delete',
        path: '/me/calendar-feed',
        operationId: 'deleteCalendarFeed',
        summary: 'Revokes the caller’s calendar address',
        access: signedInAccess,
        handle: ({ context, caller }) => deleteCalendarFeed(context, caller.userId),
    }),
    defineRoute({
        method: 'get',
        path: CALENDAR_FEED_PATH,
        operationId: 'getCalendarFeed',
        summary: 'Returns the games of the token’s owner as iCalendar, from 12 months ago onward',
        access: publicAccess,
        params: calendarFeedParamsSchema,
        response: z.string(),
        contentType: 'text/calendar',
        handle: ({ context, params }) => renderCalendarFeed(context, params.token),
    }),
];
