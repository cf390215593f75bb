import { sql } from 'kysely';
import { z } from 'zod';
import { publicAccess } from '../middleware/access.js';
import { createUnavailableError } from '../middleware/errorHandler.js';
import { defineRoute } from './defineRoute.js';

export const healthRoutes = [
    defineRoute({
        method: 'get',
        path: '/health',
        operationId: 'getHealth',
        summary: 'Answers 200 while the database answers, otherwise 503',
        access: publicAccess,
        response: z.object({ status: z.literal('ok') }),
        handle: async ({ context }) => {
            try {
                await sql`SELECT 1`.execute(context.db);
            } catch (error) {
                context.logger.warn({ err: error }, 'Health check failed');
                throw createUnavailableError();
            }
            return { status: 'ok' as const };
        },
    }),
];
