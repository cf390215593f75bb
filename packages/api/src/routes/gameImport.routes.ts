import { z } from 'zod';
import { assignerAccess, signedInAccess } from '../middleware/access.js';
import { readUploadBody } from '../middleware/upload.js';
import { gameExportQuerySchema, gameImportBodySchema, gameImportResultSchema } from '../schemas/gameImport.schema.js';
import { createExampleSchedule } from '../services/gameImport/exampleSchedule.js';
import { exportGames } from '../services/gameImport/gameExport.js';
import { importGames } from '../services/gameImport/gameImport.service.js';
import { CSV_CONTENT_TYPE } from '../utils/csv.js';
import { defineRoute } from './defineRoute.js';

export const gameImportRoutes = [
    defineRoute({
        method: 'post',
        path: '/game-imports',
        operationId: 'importGames',
        summary: 'Creates and updates games from a CSV or XLSX schedule, or previews that',
        access: assignerAccess,
        readMultipartBody: readUploadBody,
        body: gameImportBodySchema,
        response: gameImportResultSchema,
        handle: ({ context, caller, body }) => importGames(context, caller, body),
    }),
    defineRoute({
        method: 'get',
        path: '/game-imports/example',
        operationId: 'getExampleSchedule',
        summary: 'A small schedule file to fill in',
        access: signedInAccess,
        response: z.string(),
        contentType: CSV_CONTENT_TYPE,
        handle: async ({ context, response }) => {
            response.attachment('example-schedule.csv');
            return createExampleSchedule(context.clock.now());
        },
    }),
    defineRoute({
        method: 'get',
        path: '/games/export',
        operationId: 'exportGames',
        summary: 'The games and their crews as CSV, which imports back as unchanged',
        access: assignerAccess,
        query: gameExportQuerySchema,
        response: z.string(),
        contentType: CSV_CONTENT_TYPE,
        handle: async ({ context, caller, query, response }) => {
            const csv = await exportGames(context, caller, query);
            response.attachment('games.csv');
            return csv;
        },
    }),
];
