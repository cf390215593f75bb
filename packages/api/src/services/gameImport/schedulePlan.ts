import { ApiError } from '../../errors.js';
import type { GameImportOptions } from '../../schemas/gameImport.schema.js';
import { mapInChunks } from '../../utils/eventLoop.js';
import type { ScheduleScope } from '../games/scope.js';
import { loadGamesWhere, type StoredGame } from '../games/storedGame.js';
import { EXCLUDED_OUTCOME } from '../tables/outcomes.js';
import type { GameDefaults } from './gameDefaults.js';
import { getRowTime, MATCH_WINDOW_MS, matchRows } from './matching.js';
import { RepeatedRowFinder } from './repeatedRows.js';
import { planCanceledRow, planCreation, planUpdate, type RowPlan } from './rowPlans.js';
import type { Schedule } from './scheduleReader.js';
import type { ScheduleRow } from './scheduleRows.js';

async function loadCandidateGames({ db, organization, now }: ScheduleScope, rows: ScheduleRow[]): Promise<StoredGame[]> {
    if (rows.length === 0) return [];
    const times = rows.map((row) => getRowTime(row, now).getTime());
    const start = new Date(Math.min(...times) - MATCH_WINDOW_MS);
    const end = new Date(Math.max(...times) + MATCH_WINDOW_MS);
    return loadGamesWhere(db, organization.id, (eb) => eb.between('starts_at', start, end));
}

/** Decides the outcome of every data row, in file order. Overlaps are not checked yet. */
export async function planSchedule(
    scope: ScheduleScope,
    { rows, rejectedRows, reading }: Schedule,
    defaults: GameDefaults,
    options: GameImportOptions
): Promise<RowPlan[]> {
    const gameByRow = await matchRows(rows, await loadCandidateGames(scope, rows), reading.columns, scope.now);
    const excludedRowNumbers = new Set(options.excluded_row_numbers);
    const repeatedRows = new RepeatedRowFinder();
    await mapInChunks([...gameByRow.keys()], (row) => row.kind === 'game' && repeatedRows.addRow(row));

    function planRow(row: ScheduleRow): Omit<RowPlan, 'row_number'> {
        const game = gameByRow.get(row);
        if (!game && row.skipReason) return { outcome: 'skipped', reason: row.skipReason };
        if (row.kind === 'canceled') return planCanceledRow(row, game);
        if (game) return planUpdate(row, game, defaults, scope.now);
        const rejection = repeatedRows.findRejection(row);
        if (rejection) return rejection;
        if (!excludedRowNumbers.has(row.rowNumber)) repeatedRows.addRow(row);
        return planCreation(row, defaults, scope);
    }

    const rowPlans = await mapInChunks(rows, (row): RowPlan => {
        try {
            const rowPlan = { row_number: row.rowNumber, ...planRow(row) };
            return rowPlan.plan && excludedRowNumbers.has(row.rowNumber) ? { ...rowPlan, ...EXCLUDED_OUTCOME } : rowPlan;
        } catch (error) {
            // The editor's rules refuse this change, for example because the game is on an issued stub.
            if (error instanceof ApiError) return { row_number: row.rowNumber, outcome: 'skipped', reason: error.message };
            throw error;
        }
    });
    return [...rowPlans, ...rejectedRows].sort((first, second) => first.row_number - second.row_number);
}
