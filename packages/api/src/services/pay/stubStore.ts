import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { createNotFoundError } from '../../errors.js';
import type { LineContent, PayLine, PayStub, PayStubDetail } from '../../schemas/stub.schema.js';
import { groupBy } from '../../utils/collections.js';
import { nameForAssigner } from '../games/officials.js';
import type { OrganizationWrite } from '../write/organizationWrite.js';
import { calculateTotals, type StubContent } from './stubRules.js';

export interface Draft extends StubContent {
    id: string;
    user_id: string;
}

export async function attachLines<Stub extends PayStub>(db: Database, stubs: Stub[]): Promise<(Stub & { lines: PayLine[] })[]> {
    if (stubs.length === 0) return [];
    const lines = await db
        .selectFrom('pay_lines')
        .selectAll()
        .where('stub_id', '=', anyOf(stubs.map((stub) => stub.id)))
        .orderBy('line_index')
        .execute();
    const linesByStubId = groupBy(lines, (line) => line.stub_id);
    return stubs.map((stub) => ({ ...stub, lines: linesByStubId.get(stub.id) ?? [] }));
}

export async function findStubs(db: Database, orgId: string, stubIds: string[]): Promise<PayStub[]> {
    return db
        .selectFrom('pay_stubs')
        .selectAll()
        .where('org_id', '=', orgId)
        .where('id', '=', anyOf(stubIds))
        .orderBy(sql`lower(official_name)`)
        .orderBy('id')
        .execute();
}

export async function findStubDetail(db: Database, orgId: string, stubId: string): Promise<PayStubDetail | undefined> {
    const [stub] = await attachLines(db, await findStubs(db, orgId, [stubId]));
    return stub;
}

export async function getStubDetail(db: Database, orgId: string, stubId: string): Promise<PayStubDetail> {
    const stub = await findStubDetail(db, orgId, stubId);
    if (!stub) throw createNotFoundError();
    return stub;
}

/** The newest draft of each official in `userIds`, or of every official. */
export async function findLatestDrafts(db: Database, orgId: string, userIds?: string[]): Promise<PayStub[]> {
    return db
        .selectFrom('pay_stubs')
        .distinctOn('user_id')
        .selectAll()
        .where('org_id', '=', orgId)
        .where('status', '=', 'draft')
        .$if(userIds !== undefined, (query) => query.where('user_id', '=', anyOf(userIds ?? [])))
        .orderBy('user_id')
        .orderBy('created_at', 'desc')
        .orderBy('id')
        .execute();
}

export async function replaceLines(db: Database, drafts: { id: string; lines: LineContent[] }[]): Promise<void> {
    if (drafts.length === 0) return;
    const rows = drafts.flatMap(({ id, lines }) => lines.map((line, index) => ({ ...line, stub_id: id, line_index: index })));
    await db
        .deleteFrom('pay_lines')
        .where('stub_id', '=', anyOf(drafts.map((draft) => draft.id)))
        .execute();
    await sql`
        INSERT INTO pay_lines (stub_id, line_index, assignment_id, kind, label, amount_cents, game_date, role_name)
        SELECT stub_id, line_index, assignment_id, kind, label, amount_cents, game_date, role_name
        FROM json_populate_recordset(NULL::pay_lines, ${JSON.stringify(rows)}::json)
    `.execute(db);
}

/** Inserts or overwrites `drafts` in three queries. Throws `not_found` if an id belongs to another organization. */
export async function saveDrafts({ db, organization, now }: OrganizationWrite, drafts: Draft[]): Promise<void> {
    if (drafts.length === 0) return;
    const rows = drafts.map(({ lines, ...draft }) => ({ ...draft, ...calculateTotals(lines) }));
    const result = await sql`
        INSERT INTO pay_stubs (
            id, user_id, period_start, period_end, gross_cents, deductions_cents, net_cents, game_count,
            official_name, org_id, organization_name, currency, created_at
        )
        SELECT draft.id, user_id, period_start, period_end, gross_cents, deductions_cents, net_cents, game_count,
            ${nameForAssigner}, ${organization.id}, ${organization.name}, ${organization.currency}, ${now}
        FROM json_populate_recordset(NULL::pay_stubs, ${JSON.stringify(rows)}::json) AS draft
        JOIN users ON users.id = draft.user_id
        ON CONFLICT (id) DO UPDATE SET
            period_start = excluded.period_start, period_end = excluded.period_end,
            gross_cents = excluded.gross_cents, deductions_cents = excluded.deductions_cents, net_cents = excluded.net_cents,
            game_count = excluded.game_count, official_name = excluded.official_name,
            organization_name = excluded.organization_name, version = pay_stubs.version + 1
        WHERE pay_stubs.org_id = excluded.org_id
    `.execute(db);
    if (Number(result.numAffectedRows) < drafts.length) throw createNotFoundError();
    await replaceLines(db, drafts);
}
