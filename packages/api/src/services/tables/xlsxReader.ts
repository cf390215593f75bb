import { createRequire } from 'node:module';
import { Piscina } from 'piscina';
import type { Sheet as WorkbookSheet } from 'read-excel-file/node';
import { ApiError } from '../../errors.js';
import { mapInChunks } from '../../utils/eventLoop.js';
import { MINUTE_MS } from '../../utils/time.js';
import { createUnreadableError } from './limits.js';
import { createTableRow, type Sheet } from './table.js';
import { repackWithinLimits } from './xlsxArchive.js';

// A cell that holds only a time is dated at the workbook's epoch, 1899 or 1904.
const LAST_EPOCH_YEAR = 1904;

// read-excel-file parses a sheet without yielding, so its default export runs in a worker thread.
const workbookParser = new Piscina<Blob, WorkbookSheet[]>({
    filename: createRequire(import.meta.url).resolve('read-excel-file/node'),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

/** "2027-04-17", "2027-04-17 10:10" or "10:10". The cell is a binary fraction of a day, so 10:10 can arrive as 10:09:59.999. */
function formatDateCell(value: Date): string {
    const rounded = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
    if (Number.isNaN(rounded.getTime())) return '';
    const date = rounded.toISOString().slice(0, 10);
    const time = rounded.toISOString().slice(11, 16);
    if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
    return time === '00:00' ? date : `${date} ${time}`;
}

function formatCell(value: unknown): string {
    return value instanceof Date ? formatDateCell(value) : String(value ?? '');
}

async function parseWorkbook(file: Buffer): Promise<WorkbookSheet[]> {
    try {
        return await workbookParser.run(await repackWithinLimits(file));
    } catch (error) {
        throw error instanceof ApiError ? error : createUnreadableError('not_xlsx');
    }
}

export async function readXlsxSheets(file: Buffer): Promise<Sheet[]> {
    const sheets: Sheet[] = [];
    for (const { sheet, data } of await parseWorkbook(file)) {
        const rows = await mapInChunks([...data.entries()], ([index, values]) => createTableRow(index + 1, values.map(formatCell)));
        sheets.push({ name: sheet, rows: rows.filter((row) => row !== null) });
    }
    return sheets;
}
