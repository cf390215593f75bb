import { cleanCellText } from './cellText.js';
import { createLimitError, MAX_COLUMN_COUNT } from './limits.js';

export interface TableRow {
    /** One-based, counting empty rows, as a spreadsheet shows it. */
    rowNumber: number;
    cells: string[];
}

/** The filled rows of a CSV file (which has no name) or of one sheet of a workbook. */
export interface Sheet {
    name: string | null;
    rows: TableRow[];
}

export interface Table {
    sheetName: string | null;
    header: TableRow;
    rows: TableRow[];
}

/** Returns how many of `cells` are headers that the importer knows. */
export type HeaderCounter = (cells: string[]) => number;

/** Returns null for a row with no values. */
export function createTableRow(rowNumber: number, texts: string[]): TableRow | null {
    const columnCount = texts.findLastIndex((text) => text.trim() !== '') + 1;
    if (columnCount > MAX_COLUMN_COUNT) throw createLimitError('sheet_size');
    const cells = texts.slice(0, columnCount).map(cleanCellText);
    return cells.some(Boolean) ? { rowNumber, cells } : null;
}
