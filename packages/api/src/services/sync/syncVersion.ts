import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { type User, userSchema } from '../../schemas/user.schema.js';

// Increment when the payload's shape or rules change, so that every cached copy is replaced.
const PAYLOAD_VERSION = 1;
const USER_COLUMNS = userSchema.keyof().options;

export interface SyncVersion {
    user: User;
    etag: string;
}

// Every change to a membership, or to anything else of an organization, increments its data_version.
const membershipVersions = sql<string[]>`ARRAY(
    SELECT memberships.id || ':' || organizations.data_version FROM memberships
    JOIN organizations ON organizations.id = memberships.org_id
    WHERE memberships.invited_email = users.email AND memberships.status IN ('active', 'invited')
    ORDER BY memberships.id
)`;

/** Reads, in one query, everything on which the payload depends. */
export async function loadSyncVersion(db: Database, userId: string): Promise<SyncVersion> {
    const { membership_versions, ...user } = await db
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('id', '=', userId)
        .select(membershipVersions.as('membership_versions'))
        .executeTakeFirstOrThrow();
    const hash = createHash('sha256').update(JSON.stringify([PAYLOAD_VERSION, user, membership_versions]));
    // The tag is weak because the same payload is sent in several encodings.
    return { user, etag: `W/"${hash.digest('base64url')}"` };
}
