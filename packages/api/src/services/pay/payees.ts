import { type Expression, type SqlBool, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { ApiError } from '../../errors.js';
import { loadOfficials, type Official } from '../games/officials.js';

/** Matches the row of `users` by name or address. */
export function matchesPayee(search: string): Expression<SqlBool> {
    return sql<SqlBool>`strpos(lower(concat_ws(' ', users.display_name, users.email)), lower(${search})) > 0`;
}

/** Returns a present or former official of the organization: what a revoked official earned stays payable. */
export async function requirePayee(db: Database, orgId: string, userId: string): Promise<Official> {
    const officials = await loadOfficials(db, orgId, [userId]);
    const payee = officials.get(userId);
    if (!payee) throw new ApiError('not_an_official', 'That person isn’t one of your officials.', { user_id: userId });
    return payee;
}
