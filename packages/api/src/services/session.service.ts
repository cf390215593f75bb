import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../config/database.js';
import type { AppContext } from '../context.js';
import { asPrepared } from '../db/preparedStatements.js';
import { createUnauthenticatedError } from '../errors.js';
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

/** As authenticateToken, and the same query selects `expression`, which may refer to `sessions`. */
export async function authenticateAndSelect<Value>(
    { db, clock }: AppContext,
    token: string,
    expression: RawBuilder<Value>
): Promise<{ session: Session; value: Value }> {
    const now = clock.now();
    const { rows } = await sql<{ id: string; user_id: string; last_used_at: Date; value: Value }>`
        SELECT id, user_id, last_used_at, ${expression} AS value FROM sessions
        WHERE token_hash = ${hashToken(token)} AND last_used_at > ${addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)}
        ${asPrepared}`.execute(db);
    const [row] = rows;
    if (!row) throw createUnauthenticatedError();

    if (now.getTime() - row.last_used_at.getTime() > LAST_USED_RESOLUTION_MS) {
        await db.updateTable('sessions').set({ last_used_at: now }).where('id', '=', row.id).execute();
    }
    return { session: { sessionId: row.id, userId: row.user_id }, value: row.value };
}

export async function authenticateToken(context: AppContext, token: string): Promise<Session> {
    const { session } = await authenticateAndSelect(context, token, sql.lit(null));
    return session;
}
