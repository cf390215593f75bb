import type { GameField, GameImportOptions, GameImportReading } from '../../schemas/gameImport.schema.js';
import { mapInChunks } from '../../utils/eventLoop.js';
import { createMissingColumnsError, describeHeaders } from '../tables/columns.js';
import { createUnreadableError } from '../tables/limits.js';
import type { RejectedRow } from '../tables/outcomes.js';
import type { Table } from '../tables/table.js';
import { readTable } from '../tables/tableReader.js';
import { decideConventions } from './fileConventions.js';
import { countGameHeaders, type GameColumns, hasHeaderOf, mapGameColumns } from './gameColumns.js';
import { type GameRow, readScheduleRow, type ScheduleRow } from './scheduleRows.js';
import { StartResolver } from './startResolver.js';
import { readWrittenTimes, type WrittenTimes } from './writtenTimes.js';

export interface Schedule {
    rows: ScheduleRow[];
    rejectedRows: RejectedRow[];
    reading: GameImportReading;
}

/** Either column can also hold the other's value, so an absent one is missing only if no row has that value. */
function requireDatesAndTimes(table: Table, columns: GameColumns, rows: WrittenTimes[]): void {
    const isAbsent = (field: GameField): boolean => columns[field] === null && !hasHeaderOf(field, table.header.cells);
    const missingFields: string[] = [];
    if (isAbsent('date') && !rows.some((row) => row.date)) missingFields.push('date');
    if (isAbsent('start_time') && !rows.some((row) => row.start)) missingFields.push('start_time');
    if (missingFields.length === 0) return;
    const columnNames = missingFields.join(' or ').replace('_', ' ');
    const message = `This file doesn’t look like a schedule: we found no ${columnNames} column.`;
    throw createMissingColumnsError(message, table, columns, missingFields);
}

function describeStarts(rows: GameRow[]): Pick<GameImportReading, 'file_timezones' | 'first_starts_at' | 'last_starts_at'> {
    const starts = rows.map((row) => row.startsAt).sort((first, second) => first.getTime() - second.getTime());
    return {
        file_timezones: [...new Set(rows.flatMap((row) => row.zone ?? []))],
        first_starts_at: starts.at(0) ?? null,
        last_starts_at: starts.at(-1) ?? null,
    };
}

/** Reads a schedule file without touching the database. Throws `import_unreadable`, `import_ambiguous` or `payload_too_large`. */
export async function readSchedule(file: Buffer, options: GameImportOptions, organizationZone: string): Promise<Schedule> {
    const table = await readTable(file, countGameHeaders, options.header_row_number);
    if (table.rows.length === 0) throw createUnreadableError('no_rows');
    const headers = describeHeaders(table);
    const columns = mapGameColumns(headers, options.columns);

    const writtenRows = await mapInChunks(table.rows, (row) => readWrittenTimes(row, columns));
    requireDatesAndTimes(table, columns, writtenRows);
    const conventions = decideConventions(writtenRows, options);
    const defaultZone = options.timezone ?? organizationZone;
    const reader = { header: table.header, columns, resolver: new StartResolver(conventions), defaultZone };
    const results = await mapInChunks(writtenRows, (times) => readScheduleRow(times, reader));

    const rows = results.filter((result) => 'kind' in result);
    return {
        rows,
        rejectedRows: results.filter((result) => 'outcome' in result),
        reading: {
            sheet_name: table.sheetName,
            header_row_number: table.header.rowNumber,
            headers,
            columns,
            date_order: conventions.dateOrder,
            year: conventions.year,
            clock_format: conventions.clockFormat,
            timezone: defaultZone,
            ...describeStarts(rows.filter((row) => row.kind === 'game').filter((row) => !row.skipReason)),
        },
    };
}
