import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import type { DB } from '../../db/schema.generated.js';
import { instantSortKeySchema } from '../../schemas/common.schema.js';
import type { OwnStubListQuery, PayStub, StubListQuery } from '../../schemas/stub.schema.js';
import { createPage, type Page, parseCursor } from '../../utils/pagination.js';
import { selectOfficialOrgIds } from '../members/membershipQueries.js';
import { matchesPayee } from './payees.js';

type StubQuery = SelectQueryBuilder<DB, 'pay_stubs', object>;

async function getNewestFirstPage(
    query: StubQuery,
    sortColumn: 'issued_at' | 'created_at',
    { cursor, limit }: { cursor?: string; limit: number }
): Promise<Page<PayStub>> {
    const sortKey = parseCursor(cursor, instantSortKeySchema);
    const pageQuery = sortKey ? query.where(sql<SqlBool>`(${sql.ref(sortColumn)}, id) < (${sql.join(sortKey)})`) : query;
    const stubs = await pageQuery
        .selectAll()
        .orderBy(sortColumn, 'desc')
        .orderBy('id', 'desc')
        .limit(limit + 1)
        .execute();
    return createPage(stubs, limit, (stub) => [stub[sortColumn], stub.id]);
}

/** `search` matches the official's current name or address, so that a renamed official's earlier stubs are found too. */
export async function listStubs(db: Database, { org_id, status, user_id, search, ...page }: StubListQuery): Promise<Page<PayStub>> {
    let query = db.selectFrom('pay_stubs').where('org_id', '=', org_id).where('status', '=', status);
    if (user_id) query = query.where('user_id', '=', user_id);
    if (search) {
        const matchingUserIds = db
            .selectFrom('memberships')
            .innerJoin('users', 'users.id', 'memberships.user_id')
            .select('users.id')
            .where('memberships.org_id', '=', org_id)
            .where(matchesPayee(search));
        query = query.where('user_id', 'in', matchingUserIds);
    }
    return getNewestFirstPage(query, status === 'issued' ? 'issued_at' : 'created_at', page);
}

export async function listOwnStubs(
    db: Database,
    userId: string,
    { org_id, issued_before, ...page }: OwnStubListQuery
): Promise<Page<PayStub>> {
    let query = db
        .selectFrom('pay_stubs')
        .where('user_id', '=', userId)
        .where('status', '=', 'issued')
        .where('org_id', 'in', selectOfficialOrgIds(db, userId));
    if (org_id) query = query.where('org_id', '=', org_id);
    if (issued_before) query = query.where('issued_at', '<', issued_before);
    return getNewestFirstPage(query, 'issued_at', page);
}
