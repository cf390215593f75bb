import type { ImportCounts, ImportOutcome } from '../../schemas/import.schema.js';

/** A row that changes nothing, and why. */
export interface RejectedRow {
    row_number: number;
    outcome: 'skipped' | 'invalid';
    reason: string;
}

export const EXCLUDED_OUTCOME = { outcome: 'skipped', reason: 'You unticked this row', is_excluded: true } as const;

export function countOutcomes(rows: { outcome: ImportOutcome }[]): ImportCounts {
    const counts = { created: 0, updated: 0, unchanged: 0, skipped: 0, invalid: 0 };
    for (const row of rows) counts[row.outcome] += 1;
    return counts;
}
