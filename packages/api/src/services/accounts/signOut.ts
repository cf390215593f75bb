import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { publishSessionsEnded } from '../../websocket/channel.js';

export const EMPTY_PUSH_TOKEN = { push_id: null, push_platform: null, push_session_id: null };

/** Deletes the sessions, clears the push tokens that they registered and closes their sockets. `db` must be a transaction. */
export async function endSessions(db: Database, sessionIds: string[]): Promise<void> {
    const ownerIds = db.selectFrom('sessions').select('user_id').where('id', '=', anyOf(sessionIds));
    // The lock excludes a concurrent registerPushToken for one of these sessions.
    await db.selectFrom('users').select('id').where('id', 'in', ownerIds).orderBy('id').forNoKeyUpdate().execute();
    await db
        .updateTable('users')
        .set(EMPTY_PUSH_TOKEN)
        .where('id', 'in', ownerIds)
        .where('push_session_id', '=', anyOf(sessionIds))
        .execute();
    await db.deleteFrom('sessions').where('id', '=', anyOf(sessionIds)).execute();
    await publishSessionsEnded(db, sessionIds);
}

export async function signOut(db: Database, sessionId: string): Promise<void> {
    await db.transaction().execute((transaction) => endSessions(transaction, [sessionId]));
}
