import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { createJsonRowsSelector } from '../../db/jsonRows.js';
import { membershipSchema } from '../../schemas/membership.schema.js';
import { syncOrganizationSchema, syncRoleSchema } from '../../schemas/sync.schema.js';
import { selectOwnMemberships } from '../members/membershipQueries.js';

const toMembershipsJson = createJsonRowsSelector(membershipSchema, ['created_at', 'id']);
const toOrganizationsJson = createJsonRowsSelector(syncOrganizationSchema, ['name', 'id']);
const toRolesJson = createJsonRowsSelector(syncRoleSchema, ['sort_index']);

// Operands of `org_id = ...`, for a statement that defines own_memberships.
const anyActiveOrgId = sql`any(ARRAY(SELECT org_id FROM own_memberships WHERE status = 'active'))`;
const anyAssignerOrgId = sql`any(ARRAY(SELECT org_id FROM own_memberships WHERE status = 'active' AND role = 'assigner'))`;
export const anyOfficialOrgId = sql<string>`any(ARRAY(SELECT org_id FROM own_memberships WHERE status = 'active' AND role = 'official'))`;

const organizations = sql`(
    SELECT *, ARRAY(
        SELECT invited_email FROM memberships
        WHERE org_id = organizations.id AND role = 'assigner' AND status = 'active' AND organizations.id = ${anyActiveOrgId}
        ORDER BY created_at, id
    ) AS assigner_emails
    FROM organizations WHERE id = any(ARRAY(SELECT org_id FROM own_memberships))
)`;

// Officials get no base rates, from which they could read what their crew partners earn.
const roles = sql`(
    SELECT id, org_id, name, retired_at, sort_index, CASE WHEN org_id = ${anyAssignerOrgId} THEN base_rate_cents END AS base_rate_cents
    FROM officiating_roles WHERE org_id = ${anyActiveOrgId}
)`;

/** Defines own_memberships: the user's active memberships and open invites. */
export function defineOwnMemberships(db: Database, userId: string): RawBuilder<unknown> {
    return sql`own_memberships AS ${selectOwnMemberships(db, userId).where('memberships.status', 'in', ['active', 'invited'])}`;
}

export const membershipFields = sql`
    ${toOrganizationsJson(organizations)} AS organizations,
    ${toMembershipsJson(sql`own_memberships`)} AS memberships,
    ${toRolesJson(roles)} AS officiating_roles
`;
