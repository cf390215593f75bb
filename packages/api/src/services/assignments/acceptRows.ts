import { anyOf } from '../../db/operators.js';
import { asPrepared } from '../../db/preparedStatements.js';
import type { OrganizationWrite } from '../write/organizationWrite.js';
import { slotRateCents } from './slotRate.js';

/**
 * Accepts those of `rows` that are pending and fixes their rate, in one statement. An official whose game
 * thereby becomes payable is notified. The caller has checked that the rows can be answered.
 */
export async function acceptRows(write: OrganizationWrite, rows: { id: string; user_id: string | null }[]): Promise<void> {
    if (rows.length === 0) return;
    await write.lockUsers(rows.flatMap((row) => row.user_id ?? []));
    const acceptedRows = await write.db
        .updateTable('assignments')
        .from('games')
        .set({ status: 'accepted', responded_at: write.now, rate_cents_snapshot: slotRateCents })
        .whereRef('games.id', '=', 'assignments.game_id')
        .where('assignments.id', '=', anyOf(rows.map((row) => row.id)))
        .where('assignments.org_id', '=', write.organization.id)
        .where('assignments.status', '=', 'pending')
        .returning(['assignments.id', 'assignments.game_id', 'assignments.user_id', 'assignments.worked'])
        .modifyEnd(asPrepared)
        .execute();

    for (const { id, game_id, user_id, worked } of acceptedRows) {
        write.changes.markGameChanged(game_id);
        if (user_id && worked) write.changes.notifyUser(user_id, { type: 'game_payable', assignment_id: id });
    }
}
