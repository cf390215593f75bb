import parseAddresses from 'nodemailer/lib/addressparser';
import type { RosterField, RosterImportOptions, RosterImportReading } from '../../schemas/rosterImport.schema.js';
import { cleanCellText } from '../tables/cellText.js';
import {
    type Columns,
    createHeaderCounter,
    createMissingColumnsError,
    describeHeaders,
    getCell,
    type HeaderNames,
    mapColumns,
} from '../tables/columns.js';
import { createUnreadableError } from '../tables/limits.js';
import type { Table, TableRow } from '../tables/table.js';
import { readTable } from '../tables/tableReader.js';

/** One person, not yet validated. */
export interface RosterEntry {
    rowNumber: number;
    email: string;
    name: string;
}

type Contact = Omit<RosterEntry, 'rowNumber'>;

const HEADER_NAMES: HeaderNames<RosterField> = [
    ['email', ['Email', 'Email Address', 'Primary Email', 'Email 1', 'Email 1 - Value', 'Mail']],
    ['name', ['Name', 'Full Name', 'Display Name', 'Official', 'Official Name', 'Referee', 'Referee Name']],
    ['first_name', ['First Name', 'First', 'Given Name']],
    ['last_name', ['Last Name', 'Last', 'Surname', 'Family Name']],
];

const BARE_ADDRESS = /(?<=^|[ ,;])[^ ,;<>"()@]+@[^ ,;<>"()]+/g;
const MISTYPED_ADDRESS = /@|\w\.[a-z]{2}/;

const countRosterHeaders = createHeaderCounter(HEADER_NAMES);

/** Rewrites "Ana: ana@example.com ben@example.com" and the like in the syntax of a mail header. */
function toAddressHeader(line: string): string {
    return line
        .replace(/(mailto)?:/gi, ' ')
        .replace(BARE_ADDRESS, '<$&>')
        .replaceAll('> ', '>, ');
}

function parseContacts(line: string): Contact[] {
    const parts = parseAddresses(toAddressHeader(line), { flatten: true });
    const contacts = parts.map(({ name, address }) => ({ name, email: address ?? '' }));
    const [addressed, ...otherAddressed] = contacts.filter((contact) => contact.email);
    if (!addressed || otherAddressed.length > 0) return contacts;

    // A line with one address is one person, as in "Dana, Ortiz, dana@example.com" or a row copied from a spreadsheet.
    const names = contacts.map((contact) => contact.name).filter((name) => /\p{Letter}/u.test(name));
    return names.some((name) => MISTYPED_ADDRESS.test(name)) ? contacts : [{ email: addressed.email, name: names.join(' ') }];
}

export function readPastedEntries(text: string): RosterEntry[] {
    const contacts = cleanCellText(text).split('\n').flatMap(parseContacts);
    return contacts.map((contact, index) => ({ ...contact, rowNumber: index + 1 }));
}

/** A detected header that holds an address is the first data row of a file without a header. */
function convertHeaderToDataRow(table: Table): Table {
    if (!table.header.cells.some((cell) => cell.includes('@'))) return table;
    return { ...table, header: { rowNumber: 0, cells: [] }, rows: [table.header, ...table.rows] };
}

function readEntry(row: TableRow, columns: Columns<RosterField>): RosterEntry {
    const fullName = `${getCell(row, columns.first_name)} ${getCell(row, columns.last_name)}`.trim();
    const email = getCell(row, columns.email).replace(/^mailto:/i, '');
    return { rowNumber: row.rowNumber, email, name: getCell(row, columns.name) || fullName };
}

export async function readRosterFile(
    file: Buffer,
    options: RosterImportOptions
): Promise<{ entries: RosterEntry[]; reading: RosterImportReading }> {
    const table = convertHeaderToDataRow(await readTable(file, countRosterHeaders, options.header_row_number));
    if (table.rows.length === 0) throw createUnreadableError('no_rows');

    const headers = describeHeaders(table);
    const columns = mapColumns(headers, HEADER_NAMES, options.columns);
    columns.email ??= headers.find((header) => header.sample_value?.includes('@'))?.column_index ?? null;
    if (columns.email === null) {
        throw createMissingColumnsError('This file doesn’t look like a roster: we found no e-mail column.', table, columns, [
            'email',
        ]);
    }
    return {
        entries: table.rows.map((row) => readEntry(row, columns)),
        reading: { sheet_name: table.sheetName, header_row_number: table.header.rowNumber, headers, columns },
    };
}
