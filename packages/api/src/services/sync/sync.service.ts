import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { createJsonRowsSelector } from '../../db/jsonRows.js';
import { asPrepared } from '../../db/preparedStatements.js';
import { userSchema } from '../../schemas/user.schema.js';
import { defineOwnMemberships, membershipFields } from './syncMemberships.js';
import { defineOwnRows, scheduleFields } from './syncSchedule.js';
import { defineOwnStubs, loadStubCutoffs, stubFields } from './syncStubs.js';
import { createEtag, userVersion } from './syncVersion.js';

const toUsersJson = createJsonRowsSelector(userSchema, ['id']);

export interface Snapshot {
    etag: string;
    /** The JSON text of a value of syncSchema. */
    json: string;
}

/**
 * Reads the user's own data in one statement, and so from one snapshot. PostgreSQL writes the JSON: parsing its rows
 * and serializing them again would block the event loop several times as long.
 */
export async function loadSnapshot({ db, clock }: AppContext, userId: string): Promise<Snapshot> {
    const now = clock.now();
    const stubCutoffs = await loadStubCutoffs(db, userId, now);
    const { rows } = await sql<{ version: string; json: string }>`
        WITH own_user AS (SELECT *, ${userVersion} AS version FROM users WHERE id = ${userId}),
            ${defineOwnMemberships(db, userId)}, ${defineOwnRows(db, userId, now)}, ${defineOwnStubs(userId, stubCutoffs)}
        SELECT own_user.version, row_to_json(payload)::text AS json
        FROM own_user, (
            SELECT (${toUsersJson(sql`own_user`)})[1] AS "user", ${membershipFields}, ${scheduleFields}, ${stubFields}
        ) AS payload
        ${asPrepared}`.execute(db);
    const [row] = rows;
    if (!row) throw new Error(`loadSnapshot: userId ${userId} has no row in users`);
    return { etag: createEtag(row.version), json: row.json };
}
