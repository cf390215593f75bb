import type { OrganizationWrite } from '../write/organizationWrite.js';
import { planNoChange, reopenSlot } from './planGame.js';
import { savePlans } from './savePlans.js';
import { loadGamesWhere } from './storedGame.js';

/** Reopens the user's slots in the organization's games that have not started. Locks no user but `userId`. */
export async function removeOfficialFromFutureGames(write: OrganizationWrite, userId: string): Promise<void> {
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
}
