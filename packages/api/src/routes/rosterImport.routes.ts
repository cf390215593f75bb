import { assignerAccess } from '../middleware/access.js';
import { readUploadBody } from '../middleware/upload.js';
import { rosterFileBodySchema, rosterImportResultSchema, rosterTextBodySchema } from '../schemas/rosterImport.schema.js';
import { importRosterFile, importRosterText } from '../services/rosterImport/rosterImport.service.js';
import { defineRoute } from './defineRoute.js';

export const rosterImportRoutes = [
    defineRoute({
        method: 'post',
        path: '/roster-imports',
        operationId: 'importRosterFile',
        summary: 'Invites the officials in a CSV or XLSX roster, or previews that',
        access: assignerAccess,
        readMultipartBody: readUploadBody,
        body: rosterFileBodySchema,
        response: rosterImportResultSchema,
        handle: ({ context, caller, body }) => importRosterFile(context, caller, body),
    }),
    defineRoute({
        method: 'post',
        path: '/roster-imports/text',
        operationId: 'importRosterText',
        summary: 'Invites the officials in a pasted list of addresses, or previews that',
        access: assignerAccess,
        body: rosterTextBodySchema,
        response: rosterImportResultSchema,
        handle: ({ context, caller, body }) => importRosterText(context, caller, body),
    }),
];
