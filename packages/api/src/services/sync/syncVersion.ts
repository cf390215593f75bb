import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { userSchema } from '../../schemas/user.schema.js';
import { authenticateAndSelect, type Session } from '../session.service.js';

// Increment when the payload's shape or rules change, so that every cached copy is replaced.
const PAYLOAD_VERSION = 2;
const USER_COLUMNS = userSchema.keyof().options;

// Everything on which the payload depends, for a query that includes `users`. Every change to a membership, or to
// anything else of an organization, increments its data_version.
const VERSION_SQL = `ROW(${USER_COLUMNS.map((column) => `users.${column}`).join(', ')}, ARRAY(
    SELECT memberships.id || ':' || organizations.data_version FROM memberships
    JOIN organizations ON organizations.id = memberships.org_id
    WHERE memberships.invited_email = users.email AND memberships.status IN ('active', 'invited')
    ORDER BY memberships.id
))::text`;

export const userVersion = sql.raw<string>(VERSION_SQL);
const sessionVersion = sql.raw<string>(`(SELECT ${VERSION_SQL} FROM users WHERE users.id = sessions.user_id)`);

export interface SyncCaller extends Session {
    /** The ETag of the payload that the caller would get now. */
    etag: string;
}

/** The tag is weak because the same payload is sent in several encodings. */
export function createEtag(version: string): string {
    return `W/"${createHash('sha256').update(`${PAYLOAD_VERSION} ${version}`).digest('base64url')}"`;
}

/** Checks the token and computes the ETag in one query, which is all that an unchanged sync costs. */
export async function authenticateSyncCaller(context: AppContext, token: string): Promise<SyncCaller> {
    const { session, value } = await authenticateAndSelect(context, token, sessionVersion);
    return { ...session, etag: createEtag(value) };
}
