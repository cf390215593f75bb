import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, type Info, type Options, parse } from 'csv-parse';
import { ApiError } from '../../errors.js';
import { sumBy } from '../../utils/collections.js';
import { createLimitError, createUnreadableError, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, MAX_ROW_NUMBER } from './limits.js';
import { createTableRow, type HeaderCounter, type Sheet, type TableRow } from './table.js';

const DELIMITERS = [',', ';', '\t'];
const CHUNK_BYTES = 8 * 1024;
// csv-parse is slow on a row whose length differs from the first row's, so those count even when they have no values.
const MAX_UNEVEN_ROW_COUNT = 2 * MAX_ROW_COUNT;
const DELIMITER_SAMPLE_LENGTH = 16 * 1024;
const QUOTED_VALUE_OR_SEPARATOR_LINE = /("[^"]*")|^[,;\t ]+$/gm;

const PARSER_OPTIONS: Options = {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    info: true,
};

function decodeText(file: Buffer): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(file);
    } catch {
        throw createUnreadableError('not_utf8');
    }
}

/** Prefers the delimiter that reveals the most known headers, and then the most frequent one. */
function chooseDelimiter(text: string, countHeaders: HeaderCounter): string {
    const lines = text.slice(0, DELIMITER_SAMPLE_LENGTH).split(/[\r\n]+/, HEADER_SEARCH_ROW_COUNT);
    const candidates = DELIMITERS.map((delimiter) => {
        const rows = lines.map((line) => line.split(delimiter));
        return { delimiter, headerCount: Math.max(...rows.map(countHeaders)), cellCount: sumBy(rows, (cells) => cells.length) };
    });
    candidates.sort((first, second) => second.headerCount - first.headerCount || second.cellCount - first.cellCount);
    return candidates[0]?.delimiter ?? ',';
}

/** Spreadsheets pad a file with up to a million lines of separators. csv-parse skips an empty line without building a record. */
function clearSeparatorLines(text: string): string {
    return text.replace(QUOTED_VALUE_OR_SEPARATOR_LINE, '$1');
}

async function* generateChunks(text: string): AsyncGenerator<Buffer> {
    const bytes = Buffer.from(text);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        yield bytes.subarray(offset, offset + CHUNK_BYTES);
        await setImmediate();
    }
}

async function collectRows(records: AsyncIterable<{ record: string[]; info: Info }>): Promise<TableRow[]> {
    const rows: TableRow[] = [];
    for await (const { record, info } of records) {
        const rowNumber = info.records + info.empty_lines;
        const row = createTableRow(rowNumber, record);
        if (row) rows.push(row);
        if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createLimitError('row_count');
        if (rowNumber > MAX_ROW_NUMBER || info.invalid_field_length > MAX_UNEVEN_ROW_COUNT) throw createLimitError('sheet_size');
    }
    return rows;
}

export async function readCsvSheet(file: Buffer, countHeaders: HeaderCounter): Promise<Sheet> {
    const text = clearSeparatorLines(decodeText(file));
    const parser = parse({ ...PARSER_OPTIONS, delimiter: chooseDelimiter(text, countHeaders) });
    try {
        return { name: null, rows: await collectRows(Readable.from(generateChunks(text)).pipe(parser)) };
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        const rowNumber = parser.info.records + parser.info.empty_lines + 1;
        throw new ApiError('import_unreadable', `Row ${rowNumber} has a stray quotation mark. Remove it and try again.`, {
            cause: 'invalid_csv',
            row_number: rowNumber,
        });
    }
}
