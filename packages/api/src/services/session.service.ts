import type { Database } from '../config/database.js';
import type { AppContext } from '../context.js';
import { ApiError } from '../errors.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../utils/time.js';
import { generateToken, hashToken } from '../utils/tokens.js';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Updating last_used_at on every request would turn each read into a write.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface Session {
    sessionId: string;
    userId: string;
}

/** Returns the token, which is stored only as a hash. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
    const token = generateToken();
    await db
        .insertInto('sessions')
        .values({ user_id: userId, token_hash: hashToken(token), created_at: now, last_used_at: now })
        .execute();
    return token;
}

export async function authenticateToken({ db, clock }: AppContext, token: string): Promise<Session> {
    const now = clock.now();
    const session = await db
        .selectFrom('sessions')
        .select(['id', 'user_id', 'last_used_at'])
        .where('token_hash', '=', hashToken(token))
        .where('last_used_at', '>', addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS))
        .executeTakeFirst();
    if (!session) throw new ApiError('unauthenticated', 'Please sign in again.');

    if (now.getTime() - session.last_used_at.getTime() > LAST_USED_RESOLUTION_MS) {
        await db.updateTable('sessions').set({ last_used_at: now }).where('id', '=', session.id).execute();
    }
    return { sessionId: session.id, userId: session.user_id };
}
