import { ApiError } from '../../errors.js';

const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_ROW_COUNT = 30_000;
export const MAX_COLUMN_COUNT = 500;
/** The header is among this many filled rows at the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** The last row of an Excel sheet. */
export const MAX_ROW_NUMBER = 1_048_576;

const MESSAGE_BY_LIMIT = {
    file_size: 'This file is larger than 10 MB. Split it and import each part.',
    unpacked_size: 'This workbook unpacks to more than 100 MB. Save only the sheet you need as a new file.',
    row_count: 'This file has more than 30,000 rows. Split it and import each part.',
    sheet_size: 'This file has too many cells, or cells far outside its table. Copy only the table into a new file.',
};

const MESSAGE_BY_UNREADABLE_CAUSE = {
    no_rows: 'This file has no rows to import.',
    not_utf8:
        'We can’t read this file as text. In your spreadsheet app, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    not_xlsx: 'This file is damaged or isn’t an Excel workbook. Save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
};

export function createLimitError(cause: keyof typeof MESSAGE_BY_LIMIT): ApiError {
    return new ApiError('payload_too_large', MESSAGE_BY_LIMIT[cause], { cause });
}

export function createUnreadableError(cause: keyof typeof MESSAGE_BY_UNREADABLE_CAUSE): ApiError {
    return new ApiError('import_unreadable', MESSAGE_BY_UNREADABLE_CAUSE[cause], { cause });
}
