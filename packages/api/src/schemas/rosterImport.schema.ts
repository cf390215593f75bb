import { z } from 'zod';
import { createTextSchema, idSchema } from './common.schema.js';
import {
    columnIndexSchema,
    importCountsSchema,
    importRowShape,
    parseJsonField,
    tableOptionsShape,
    uploadShape,
} from './import.schema.js';
import { importHeaderSchema } from './importError.schema.js';

const MAX_PASTED_LENGTH = 100_000;

const rosterColumnsSchema = z
    .object({ email: columnIndexSchema, name: columnIndexSchema, first_name: columnIndexSchema, last_name: columnIndexSchema })
    .partial()
    .meta({ id: 'RosterImportColumns', description: 'The column index of each field. Null: not read. Omitted: found by header.' });

const rosterImportOptionsSchema = z
    .object({ ...tableOptionsShape, columns: rosterColumnsSchema.optional() })
    .meta({ id: 'RosterImportOptions' });

export const rosterFileBodySchema = z
    .object({ ...uploadShape, options: z.preprocess(parseJsonField, rosterImportOptionsSchema).optional() })
    .meta({ id: 'RosterFileRequest' });

export const rosterTextBodySchema = z
    .object({
        org_id: idSchema,
        dry_run: z.boolean(),
        text: createTextSchema(MAX_PASTED_LENGTH).min(1, 'Paste at least one e-mail address.'),
        excluded_row_numbers: tableOptionsShape.excluded_row_numbers,
    })
    .meta({ id: 'RosterTextRequest' });

const rosterImportRowSchema = z
    .object({
        ...importRowShape,
        email: z.string(),
        name: z.string().nullable(),
        is_shared_address: z.boolean().optional().describe('True if an earlier row has another name at this address'),
    })
    .meta({ id: 'RosterImportRow', description: 'For pasted text, row_number is the position in the list' });

const rosterImportReadingSchema = z
    .object({
        sheet_name: z.string().nullable(),
        header_row_number: z.int().describe('0 if the file has no header'),
        headers: z.array(importHeaderSchema),
        columns: rosterColumnsSchema,
    })
    .meta({ id: 'RosterImportReading' });

export const rosterImportResultSchema = z
    .object({
        counts: importCountsSchema,
        rows: z.array(rosterImportRowSchema).describe('One entry per person; created means invited'),
        remaining_invite_count: z.int().describe('Invites that the caller can still send under the daily limit'),
        excess_invite_count: z.int().describe('In a dry run, the invites over that limit. Above 0, confirming is refused.'),
        reading: z.union([rosterImportReadingSchema, z.null()]).describe('Null for pasted text'),
    })
    .meta({ id: 'RosterImportResult' });

export type RosterField = keyof z.output<typeof rosterColumnsSchema>;
export type RosterImportOptions = z.output<typeof rosterImportOptionsSchema>;
export type RosterFileBody = z.output<typeof rosterFileBodySchema>;
export type RosterTextBody = z.output<typeof rosterTextBodySchema>;
export type RosterImportRow = z.output<typeof rosterImportRowSchema>;
export type RosterImportReading = z.output<typeof rosterImportReadingSchema>;
export type RosterImportResult = z.output<typeof rosterImportResultSchema>;
