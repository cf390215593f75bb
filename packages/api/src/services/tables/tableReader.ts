import { createFieldError } from '../../errors.js';
import { readCsvSheet } from './csvReader.js';
import { createLimitError, createUnreadableError, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from './limits.js';
import type { HeaderCounter, Sheet, Table, TableRow } from './table.js';
import { readXlsxSheets } from './xlsxReader.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// A single match can be a false positive, such as "Date:" in a title row.
const MIN_KNOWN_HEADER_COUNT = 2;

function findKnownHeader({ rows }: Sheet, countHeaders: HeaderCounter): TableRow | undefined {
    const counts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => countHeaders(row.cells));
    return rows[counts.indexOf(Math.max(MIN_KNOWN_HEADER_COUNT, ...counts))];
}

/** For headers in other words or languages: the first row that is over half as full as the fullest, which skips title rows. */
function findFirstWideRow({ rows }: Sheet): TableRow | undefined {
    const counts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => row.cells.filter(Boolean).length);
    const maxCount = Math.max(...counts);
    return rows[counts.findIndex((count) => count > maxCount / 2)];
}

function findHeader(sheet: Sheet, countHeaders: HeaderCounter, headerRowNumber?: number): TableRow | undefined {
    if (headerRowNumber === undefined) return findKnownHeader(sheet, countHeaders) ?? findFirstWideRow(sheet);
    const header = sheet.rows.find((row) => row.rowNumber === headerRowNumber);
    if (!header) throw createFieldError('options.header_row_number', `Row ${headerRowNumber} is empty. Choose the row of headers.`);
    return header;
}

/** Reads a CSV file, or the first sheet of an XLSX workbook that has known headers. Every cell becomes text. */
export async function readTable(file: Buffer, countHeaders: HeaderCounter, headerRowNumber?: number): Promise<Table> {
    const isWorkbook = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
    const sheets = isWorkbook ? await readXlsxSheets(file) : [await readCsvSheet(file, countHeaders)];
    const sheet =
        sheets.find((candidate) => findKnownHeader(candidate, countHeaders)) ?? sheets.find(({ rows }) => rows.length > 0);
    const header = sheet && findHeader(sheet, countHeaders, headerRowNumber);
    if (!header) throw createUnreadableError('no_rows');

    const rows = sheet.rows.filter((row) => row.rowNumber > header.rowNumber);
    if (rows.length > MAX_ROW_COUNT) throw createLimitError('row_count');
    return { sheetName: sheet.name, header, rows };
}
