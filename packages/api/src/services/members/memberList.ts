import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../config/database.js';
import { createTextSchema, idSchema } from '../../schemas/common.schema.js';
import type { MembershipPage, MembershipQuery, MembershipTotals } from '../../schemas/membership.schema.js';
import { createPage, parseCursor } from '../../utils/pagination.js';
import { memberDisplayName, selectMemberships } from './membershipQueries.js';

const sortName = sql<string>`lower(coalesce(${memberDisplayName}, memberships.invited_email, ''))`;
const isFormerMember = sql<boolean>`memberships.status = 'revoked'`;
const searchText = sql<string>`lower(concat_ws(' ', ${memberDisplayName}, memberships.invited_email))`;
const sortKeySchema = z.tuple([z.boolean(), createTextSchema(1000), idSchema]);

function getMembershipTotals(db: Database, orgId: string): Promise<MembershipTotals> {
    return db
        .selectFrom('memberships')
        .select(({ fn }) => [
            fn.countAll<number>().filterWhere('status', '=', 'active').filterWhere('role', '=', 'official').as('official_count'),
            fn.countAll<number>().filterWhere('status', '=', 'active').filterWhere('role', '=', 'assigner').as('assigner_count'),
            fn.countAll<number>().filterWhere('status', '=', 'invited').as('invited_count'),
            fn.countAll<number>().filterWhere('status', '=', 'declined').as('declined_count'),
            fn.countAll<number>().filterWhere('status', '=', 'revoked').as('revoked_count'),
        ])
        .where('org_id', '=', orgId)
        .executeTakeFirstOrThrow();
}

export async function listMemberships(db: Database, filters: MembershipQuery): Promise<MembershipPage> {
    const { org_id: orgId, search, role, status, limit } = filters;
    const lastSortKey = parseCursor(filters.cursor, sortKeySchema);

    let query = selectMemberships(db)
        .select([isFormerMember.as('is_former_member'), sortName.as('sort_name')])
        .where('memberships.org_id', '=', orgId);
    if (role) query = query.where('memberships.role', '=', role);
    if (status) query = query.where('memberships.status', '=', status);
    if (search) query = query.where(sql<boolean>`strpos(${searchText}, lower(${search})) > 0`);
    if (lastSortKey) {
        query = query.where(sql<boolean>`(${isFormerMember}, ${sortName}, memberships.id) > (${sql.join(lastSortKey)})`);
    }

    const rows = await query
        .orderBy('is_former_member')
        .orderBy('sort_name')
        .orderBy('memberships.id')
        .limit(limit + 1)
        .execute();
    return {
        ...createPage(rows, limit, (row) => [row.is_former_member, row.sort_name, row.id]),
        totals: await getMembershipTotals(db, orgId),
    };
}
