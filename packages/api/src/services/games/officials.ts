import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { anyOf } from '../../db/operators.js';
import { indexBy } from '../../utils/collections.js';

export interface Official {
    id: string;
    name: string;
    is_active: boolean;
}

/** The name that assigners see, for a query that includes `users`. Crew partners never see the address. */
export const nameForAssigner = sql<string>`coalesce(users.display_name, users.email, 'Deleted account')`;

/** Loads those of `userIds` who are or were officials of the organization, by user id. */
export async function loadOfficials(db: Database, orgId: string, userIds: string[]): Promise<Map<string, Official>> {
    if (userIds.length === 0) return new Map();
    const officials = await db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.user_id')
        .select(['users.id', nameForAssigner.as('name'), sql<boolean>`memberships.status = 'active'`.as('is_active')])
        .where('memberships.org_id', '=', orgId)
        .where('memberships.role', '=', 'official')
        .where('memberships.user_id', '=', anyOf(new Set(userIds)))
        .execute();
    return indexBy(officials, (official) => official.id);
}
