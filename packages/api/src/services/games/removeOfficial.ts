import type { OrganizationWrite } from '../write/organizationWrite.js';
import { planNoChange, reopenSlot } from './planGame.js';
import { savePlans } from './savePlans.js';
import { isHeld } from './slotRows.js';
import { loadGamesWhere } from './storedGame.js';

/**
 * Reopens the user's slots in the organization's games that have not started, and returns the ids of the rows that were
 * pending or accepted. Locks no user but `userId`.
 */
export async function removeOfficialFromFutureGames(write: OrganizationWrite, userId: string): Promise<string[]> {
    const gameIds = write.db
        .selectFrom('assignments')
        .select('game_id')
        .where('user_id', '=', userId)
        .where('starts_at', '>', write.now)
        .where('status', '!=', 'removed');
    const games = await loadGamesWhere(write.db, write.organization.id, (eb) => eb('id', 'in', gameIds));

    const plans = games.map((game) =>
        game.assignments
            .filter((row) => row.user_id === userId)
            .reduce((plan, row) => reopenSlot(plan, row.id, 'member_revoked'), planNoChange(game))
    );
    await savePlans(write, plans);
    return games.flatMap((game) => game.assignments.filter((row) => row.user_id === userId && isHeld(row))).map((row) => row.id);
}
