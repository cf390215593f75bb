import { TEXT_FIELDS } from '../../schemas/game.schema.js';
import type { RejectedRow } from '../tables/outcomes.js';
import { getTextKey } from './gameTexts.js';
import { MATCH_WINDOW_MS } from './matching.js';
import type { GameRow } from './scheduleRows.js';

function getContentKey(row: GameRow): string {
    return [row.startsAt.getTime(), ...TEXT_FIELDS.map((field) => getTextKey(field, row.texts[field]))].join('\n');
}

/** Null for a row with no number, teams or field: two such rows can be two games that are played side by side. */
function getIdentityKey(row: GameRow): string | null {
    const { game_number, home_team, away_team, playing_field_name } = row.texts;
    const numberKey = getTextKey('game_number', game_number);
    if (numberKey) return numberKey;
    return home_team || away_team || playing_field_name ? getContentKey(row) : null;
}

/** Keeps a file from creating a game that another of its rows already describes. */
export class RepeatedRowFinder {
    private readonly rowsByKey = new Map<string | null, GameRow[]>();

    addRow(row: GameRow): void {
        const key = getIdentityKey(row);
        if (key === null) return;
        const rows = this.rowsByKey.get(key) ?? [];
        rows.push(row);
        this.rowsByKey.set(key, rows);
    }

    /** Returns the outcome of `row` if it repeats an added row. */
    findRejection(row: GameRow): RejectedRow | undefined {
        const candidates = this.rowsByKey.get(getIdentityKey(row));
        const otherRow = candidates?.find(
            (other) => Math.abs(other.startsAt.getTime() - row.startsAt.getTime()) <= MATCH_WINDOW_MS
        );
        if (!otherRow) return undefined;
        if (getContentKey(otherRow) === getContentKey(row)) {
            return { row_number: row.rowNumber, outcome: 'skipped', reason: `Same game as row ${otherRow.rowNumber}` };
        }
        const reason = `Game number ${row.texts.game_number} is also on row ${otherRow.rowNumber}`;
        return { row_number: row.rowNumber, outcome: 'invalid', reason };
    }
}
