import type { Selectable } from 'kysely';
import type { Database } from '../config/database.js';
import type { MemberRole, Organizations } from '../db/schema.generated.js';
import { ApiError, createNotFoundError } from '../errors.js';
import type { Session } from './session.service.js';

export type Organization = Selectable<Organizations>;

/** A caller with an active membership of `role` in `organization`. */
export interface Member extends Session {
    organization: Organization;
    role: MemberRole;
}

/** Returns the organization if the user is its active member in `role`. Otherwise throws 403, or 404 for a stranger. */
export async function requireMembership(db: Database, userId: string, orgId: string, role: MemberRole): Promise<Organization> {
    const rows = await db
        .selectFrom('memberships')
        .innerJoin('organizations', 'organizations.id', 'memberships.org_id')
        .selectAll('organizations')
        .select(['memberships.role', 'memberships.status'])
        .where('memberships.org_id', '=', orgId)
        .where('memberships.user_id', '=', userId)
        .execute();

    const activeRows = rows.filter((row) => row.status === 'active');
    const organization = activeRows.find((row) => row.role === role);
    if (organization) return organization;
    if (activeRows.length > 0) throw new ApiError('role_required', `Only an ${role} can do this.`, { role });
    if (rows.length > 0) throw new ApiError('membership_revoked', 'You are no longer a member of this organization.');
    throw createNotFoundError();
}
