import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

export const CSV_CONTENT_TYPE = 'text/csv';

/** The byte order mark makes Excel read UTF-8, and text that starts like a formula gets a leading apostrophe. */
export function createCsv(header: string[], rows: CsvCell[][]): string {
    return stringify([header, ...rows], { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n]/ });
}
