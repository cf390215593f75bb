import { z } from 'zod';
import { gameFieldsSchema, TEXT_FIELDS } from '../../schemas/game.schema.js';
import { cleanCellText } from '../tables/cellText.js';
import { getCell } from '../tables/columns.js';
import type { TableRow } from '../tables/table.js';
import type { GameColumns } from './gameColumns.js';
import { InvalidRowError } from './invalidRowError.js';

export type TextField = (typeof TEXT_FIELDS)[number];

const LABEL_BY_FIELD: Record<TextField, string> = {
    venue_name: 'venue',
    playing_field_name: 'field',
    venue_address: 'address',
    league_event: 'league',
    home_team: 'home team',
    away_team: 'away team',
    game_number: 'game number',
    notes: 'note',
};

/** Assigners fill these in themselves, so a blank cell keeps the stored value. */
const FIELDS_KEPT_WHEN_BLANK: TextField[] = ['venue_address', 'league_event', 'game_number', 'notes'];
const PLACEHOLDER_NUMBER = /^(#?n\/?a|tb[ad]|nan|null|none|0|[-–?]+)$/i;

const gameTextsSchema = z.compile(gameFieldsSchema.omit({ starts_at: true, duration_min: true }).partial());

/** The texts that a row sets, within the editor's limits. An undefined field is one that the row does not change. */
export type GameTexts = ReturnType<typeof gameTextsSchema.parse>;

/** A spreadsheet can save the number 1042 as "1042.0" or "1.042E+03". */
function normalizeGameNumber(text: string): string {
    if (PLACEHOLDER_NUMBER.test(text)) return '';
    return /^\d+\.(0|\d+e\+\d\d)$/i.test(text) ? String(Number(text)) : text;
}

/** Also equates "1,042" and "01042", since number formats add separators and drop leading zeros. */
function getGameNumberKey(text: string): string {
    const gameNumber = normalizeGameNumber(text.normalize('NFKC'));
    const isInteger = /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(gameNumber);
    return isInteger ? gameNumber.replace(/\D/g, '').replace(/^0+/, '') : gameNumber;
}

/** Texts with equal keys count as the same. They differ at most in case, spacing and the style of quotes and dashes. */
export function getTextKey(field: TextField, text: string | null | undefined): string {
    if (!text) return '';
    const key = cleanCellText(text)
        .toLowerCase()
        .replace(/\s{2,}|\n/g, ' ')
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .replace(/[–—]/g, '-');
    return field === 'game_number' ? getGameNumberKey(key) : key;
}

function readText(row: TableRow, columns: GameColumns, field: TextField): string | undefined {
    if (columns[field] === null) return undefined;
    const cell = getCell(row, columns[field]);
    const line = field === 'notes' ? cell : cell.replaceAll('\n', ' ');
    const text = field === 'game_number' ? normalizeGameNumber(line) : line;
    return text === '' && FIELDS_KEPT_WHEN_BLANK.includes(field) ? undefined : text;
}

export function readGameTexts(row: TableRow, columns: GameColumns): GameTexts {
    const result = gameTextsSchema.safeParse(
        Object.fromEntries(TEXT_FIELDS.map((field) => [field, readText(row, columns, field)]))
    );
    if (result.success) return result.data;
    const invalidFields = TEXT_FIELDS.filter((field) => result.error.issues.some((issue) => issue.path[0] === field));
    throw new InvalidRowError(`The ${invalidFields.map((field) => LABEL_BY_FIELD[field]).join(' or ')} is too long`);
}
