import { z } from 'zod';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_ROW_NUMBER } from '../services/tables/limits.js';
import { booleanTextSchema, idSchema } from './common.schema.js';

const rowNumberSchema = z.int().min(1).max(MAX_ROW_NUMBER);

export const columnIndexSchema = z.int().min(0).max(MAX_COLUMN_COUNT).nullable();

export const tableOptionsShape = {
    header_row_number: rowNumberSchema.optional().describe('Overrides the detected header row'),
    excluded_row_numbers: z.array(rowNumberSchema).max(MAX_ROW_COUNT).optional().describe('Rows that the assigner unticked'),
};

export const uploadShape = {
    file: z.instanceof(Buffer, { error: 'Choose a file.' }).meta({ type: 'string', format: 'binary' }),
    org_id: idSchema,
    dry_run: booleanTextSchema,
};

/** For a multipart field that holds JSON. */
export function parseJsonField(value: unknown, context: z.RefinementCtx): unknown {
    if (typeof value !== 'string') return value;
    try {
        return JSON.parse(value);
    } catch {
        context.addIssue({ code: 'custom', message: 'Send valid JSON.' });
        return z.NEVER;
    }
}

const importOutcomeSchema = z.enum(['created', 'updated', 'unchanged', 'skipped', 'invalid']).meta({ id: 'ImportOutcome' });

export const importCountsSchema = z
    .object({ created: z.int(), updated: z.int(), unchanged: z.int(), skipped: z.int(), invalid: z.int() })
    .meta({ id: 'ImportCounts' });

export const importRowShape = {
    row_number: z.int().describe('As a spreadsheet shows it'),
    outcome: importOutcomeSchema,
    reason: z.string().optional().describe('A sentence for the assigner; on every skipped or invalid row'),
    is_excluded: z.boolean().optional().describe('True if the row is skipped because it was unticked'),
};

export type ImportOutcome = z.output<typeof importOutcomeSchema>;
export type ImportCounts = z.output<typeof importCountsSchema>;
