import type { AppContext } from '../context.js';
import { endSessions } from '../services/accounts/signOut.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../services/session.service.js';
import { addMilliseconds, DAY_MS } from '../utils/time.js';

// The limits on codes and invites count the rows of the last day.
const RATE_LIMIT_ROW_RETENTION_MS = DAY_MS;

/** Deletes idle sessions with their push tokens, and the codes and invite batches that no limit counts any more. */
export async function purgeExpiredRows({ db, clock }: AppContext): Promise<void> {
    const now = clock.now();
    await db.transaction().execute(async (transaction) => {
        const idleSessions = await transaction
            .selectFrom('sessions')
            .select('id')
            .where('last_used_at', '<=', addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS))
            .execute();
        const idleSessionIds = idleSessions.map((session) => session.id);
        await endSessions(transaction, idleSessionIds);
    });

    const retentionStart = addMilliseconds(now, -RATE_LIMIT_ROW_RETENTION_MS);
    await db.deleteFrom('sign_in_codes').where('created_at', '<', retentionStart).execute();
    await db.deleteFrom('invite_batches').where('created_at', '<', retentionStart).execute();
}
