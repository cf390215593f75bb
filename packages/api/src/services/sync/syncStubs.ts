import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { asPrepared } from '../../db/preparedStatements.js';
import { payLineSchema, payStubSchema } from '../../schemas/stub.schema.js';
import type { Sync } from '../../schemas/sync.schema.js';
import { toZonedTime } from '../../utils/time.js';

const STUB_COLUMNS = payStubSchema.keyof().options;
const LINE_COLUMNS = payLineSchema.keyof().options;

function getStartOfLastYear(now: Date, timezone: string): Date {
    return toZonedTime(now, timezone).minus({ years: 1 }).startOf('year').toJSDate();
}

/** The stubs that `organizations` issued to the user this year or last, each by its own time zone. */
export async function loadStubs(
    db: Database,
    userId: string,
    organizations: Sync['organizations'],
    now: Date
): Promise<Pick<Sync, 'stubs' | 'lines' | 'has_older_stubs'>> {
    if (organizations.length === 0) return { stubs: [], lines: [], has_older_stubs: false };
    const cutoffByOrgId = new Map(organizations.map(({ id, timezone }) => [id, getStartOfLastYear(now, timezone)]));
    const allStubs = await db
        .selectFrom('pay_stubs')
        .select(STUB_COLUMNS)
        .where('user_id', '=', userId)
        .where('status', '=', 'issued')
        .where('org_id', '=', anyOf(cutoffByOrgId.keys()))
        .orderBy('issued_at', 'desc')
        .orderBy('id', 'desc')
        .execute();
    const stubs = allStubs.filter((stub) => Number(stub.issued_at) >= Number(cutoffByOrgId.get(stub.org_id)));

    const linesQuery = db
        .selectFrom('pay_lines')
        .select(LINE_COLUMNS)
        .where('stub_id', '=', anyOf(stubs.map((stub) => stub.id)))
        .orderBy('stub_id')
        .orderBy('line_index')
        .modifyEnd(asPrepared);
    return { stubs, lines: stubs.length > 0 ? await linesQuery.execute() : [], has_older_stubs: allStubs.length > stubs.length };
}
