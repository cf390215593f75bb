import type { Database } from '../../config/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import type { PushTokenInput } from '../../schemas/user.schema.js';
import type { Session } from '../session.service.js';
import { EMPTY_PUSH_TOKEN } from './signOut.js';

/** Stores the token for the session's user and removes it from any other user. */
export async function registerPushToken(pool: Database, session: Session, { push_id, platform }: PushTokenInput): Promise<void> {
    await pool.transaction().execute(async (db) => {
        await acquireAdvisoryLock(db, `push_token:${push_id}`);
        await db
            .selectFrom('users')
            .select('id')
            .where((eb) => eb.or([eb('id', '=', session.userId), eb('push_id', '=', push_id)]))
            .orderBy('id')
            .forUpdate()
            .execute();

        // A concurrent sign-out may have ended the session, and nothing would then clear the token.
        const openSession = await db.selectFrom('sessions').select('id').where('id', '=', session.sessionId).executeTakeFirst();
        if (!openSession) return;

        await db.updateTable('users').set(EMPTY_PUSH_TOKEN).where('push_id', '=', push_id).execute();
        await db
            .updateTable('users')
            .set({ push_id, push_platform: platform, push_session_id: session.sessionId })
            .where('id', '=', session.userId)
            .execute();
    });
}

/** A token that another of the user's devices registered is kept. */
export async function clearPushToken(db: Database, { userId, sessionId }: Session): Promise<void> {
    await db.updateTable('users').set(EMPTY_PUSH_TOKEN).where('id', '=', userId).where('push_session_id', '=', sessionId).execute();
}
