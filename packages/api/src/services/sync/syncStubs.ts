import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { createJsonRowsSelector } from '../../db/jsonRows.js';
import { asPrepared } from '../../db/preparedStatements.js';
import { payLineSchema, payStubSchema } from '../../schemas/stub.schema.js';
import { toZonedTime } from '../../utils/time.js';
import { anyOfficialOrgId } from './syncMemberships.js';

/** The start of last year, by the name of a time zone. */
export type StubCutoffs = Record<string, Date>;

const toStubsJson = createJsonRowsSelector(payStubSchema, ['issued_at DESC', 'id DESC']);
const toLinesJson = createJsonRowsSelector(payLineSchema, ['stub_id', 'line_index']);

const stubs = sql`(SELECT * FROM own_stubs WHERE NOT is_older)`;

const lines = sql`(SELECT * FROM pay_lines WHERE stub_id = any(ARRAY(SELECT id FROM own_stubs WHERE NOT is_older)))`;

/** The cutoffs are computed here, since PostgreSQL may not know every time zone name that a phone reports. */
export async function loadStubCutoffs(db: Database, userId: string, now: Date): Promise<StubCutoffs> {
    const rows = await db
        .selectFrom('memberships')
        .innerJoin('organizations', 'organizations.id', 'memberships.org_id')
        .select('timezone')
        .distinct()
        .where('user_id', '=', userId)
        .modifyEnd(asPrepared)
        .execute();
    return Object.fromEntries(
        rows.map(({ timezone }) => [timezone, toZonedTime(now, timezone).minus({ years: 1 }).startOf('year').toJSDate()])
    );
}

/** Defines own_stubs: the stubs issued to the user. If a zone has changed since `cutoffs` were loaded, no stub in it is older. */
export function defineOwnStubs(userId: string, cutoffs: StubCutoffs): RawBuilder<unknown> {
    return sql`own_stubs AS (
        SELECT pay_stubs.*, (issued_at < (${JSON.stringify(cutoffs)}::jsonb ->> timezone)::timestamptz) IS TRUE AS is_older
        FROM pay_stubs JOIN organizations ON organizations.id = pay_stubs.org_id
        WHERE user_id = ${userId} AND status = 'issued' AND org_id = ${anyOfficialOrgId}
    )`;
}

export const stubFields = sql`
    ${toStubsJson(stubs)} AS stubs,
    ${toLinesJson(lines)} AS lines,
    EXISTS (SELECT FROM own_stubs WHERE is_older) AS has_older_stubs
`;
