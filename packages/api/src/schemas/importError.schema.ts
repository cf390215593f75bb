import { z } from 'zod';

export const importHeaderSchema = z
    .object({
        column_index: z.int(),
        name: z.string(),
        sample_value: z.string().nullable().describe('The first value in the column'),
    })
    .meta({ id: 'ImportHeader' });

const importQuestionSchema = z
    .object({
        option: z.enum(['date_order', 'year']).describe('The import option that answers the question'),
        row_number: z.int(),
        sample_value: z.string().describe('A date, as the file spells it, that raises the question'),
    })
    .meta({ id: 'ImportQuestion' });

/** The `details` of `import_ambiguous` (questions) and of `import_unreadable` with the cause `columns_missing`. */
export const importErrorDetailsShape = {
    cause: z.string().optional().describe('Why an import was refused, such as columns_missing or row_count'),
    questions: z.array(importQuestionSchema).optional(),
    headers: z.array(importHeaderSchema).optional(),
    header_row_number: z.int().optional(),
    columns: z.record(z.string(), z.int().nullable()).optional().describe('The column index found for each field'),
    missing_fields: z.array(z.string()).optional(),
};

export type ImportHeader = z.output<typeof importHeaderSchema>;
export type ImportQuestion = z.output<typeof importQuestionSchema>;
