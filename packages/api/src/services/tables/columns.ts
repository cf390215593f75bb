import { ApiError } from '../../errors.js';
import type { ImportHeader } from '../../schemas/importError.schema.js';
import { getExcerpt, normalizeKeyword } from './cellText.js';
import type { HeaderCounter, Table, TableRow } from './table.js';

/** The column index of each field that is read. */
export type Columns<Field extends string> = Partial<Record<Field, number | null>>;

/** Each field with its header names, in order of preference. */
export type HeaderNames<Field extends string> = [Field, string[]][];

export function createHeaderCounter(headerNames: HeaderNames<string>): HeaderCounter {
    const keywords = new Set(headerNames.flatMap(([, names]) => names.map(normalizeKeyword)));
    return (cells) => new Set(cells.map(normalizeKeyword).filter((keyword) => keywords.has(keyword))).size;
}

export function getCell(row: TableRow, columnIndex: number | null | undefined): string {
    return typeof columnIndex === 'number' ? (row.cells[columnIndex] ?? '') : '';
}

export function describeHeaders({ header, rows }: Table): ImportHeader[] {
    const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), header.cells.length);
    return Array.from({ length: columnCount }, (_, columnIndex) => {
        const sampleRow = rows.find((row) => row.cells[columnIndex]);
        return {
            column_index: columnIndex,
            name: getExcerpt(getCell(header, columnIndex)),
            sample_value: sampleRow ? getExcerpt(getCell(sampleRow, columnIndex)) : null,
        };
    }).filter((column) => column.name || column.sample_value);
}

/** Completes the assigner's `overrides`: each other field takes its first listed header that has values and is still free. */
export function mapColumns<Field extends string>(
    headers: ImportHeader[],
    headerNames: HeaderNames<Field>,
    overrides: Columns<Field> = {}
): Columns<Field> {
    const columns = { ...overrides };
    for (const [field, names] of headerNames) {
        if (field in overrides || typeof columns[field] === 'number') continue;
        const usedIndexes = Object.values(columns);
        const freeHeaders = headers.filter((header) => header.sample_value && !usedIndexes.includes(header.column_index));
        const matches = names.flatMap((name) =>
            freeHeaders.filter((header) => normalizeKeyword(header.name) === normalizeKeyword(name))
        );
        columns[field] = matches[0]?.column_index ?? null;
    }
    return columns;
}

/** Carries what the app needs to let the assigner map the columns. */
export function createMissingColumnsError(
    message: string,
    table: Table,
    columns: Columns<string>,
    missingFields: string[]
): ApiError {
    return new ApiError('import_unreadable', message, {
        cause: 'columns_missing',
        missing_fields: missingFields,
        header_row_number: table.header.rowNumber,
        headers: describeHeaders(table),
        columns,
    });
}
