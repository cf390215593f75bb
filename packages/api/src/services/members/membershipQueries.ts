import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../config/database.js';
import type { DB } from '../../db/schema.generated.js';
import { createNotFoundError } from '../../errors.js';
import type { Membership } from '../../schemas/membership.schema.js';

/** Requires `users` to be left-joined on `memberships.user_id`. */
export const memberDisplayName = sql<string | null>`
    CASE WHEN memberships.user_id IS NULL THEN memberships.invited_name ELSE users.display_name END
`;

/** Selects rows in the shape of membershipSchema. */
export function selectMemberships(db: Database): SelectQueryBuilder<DB, 'memberships' | 'users', Membership> {
    return db
        .selectFrom('memberships')
        .leftJoin('users', 'users.id', 'memberships.user_id')
        .selectAll('memberships')
        .select(memberDisplayName.as('display_name'))
        .$castTo<Membership>();
}

export function getMembership(db: Database, membershipId: string): Promise<Membership> {
    return selectMemberships(db).where('memberships.id', '=', membershipId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Selects the memberships and invites addressed to the user. An invite has no user_id until it is accepted. */
export function selectOwnMemberships(db: Database, userId: string): SelectQueryBuilder<DB, 'memberships' | 'users', Membership> {
    const email = db.selectFrom('users as owner').select('owner.email').where('owner.id', '=', userId);
    return selectMemberships(db).where('memberships.invited_email', '=', email);
}

export interface Assigner {
    id: string;
    email: string | null;
}

export function loadActiveAssigners(db: Database, orgId: string): Promise<Assigner[]> {
    return db
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.user_id')
        .select(['users.id', 'users.email'])
        .where('memberships.org_id', '=', orgId)
        .where('memberships.role', '=', 'assigner')
        .where('memberships.status', '=', 'active')
        .orderBy('users.email')
        .execute();
}

/** Selects the ids of the organizations in which the user is an active official. */
export function selectOfficialOrgIds(db: Database, userId: string): SelectQueryBuilder<DB, 'memberships', { org_id: string }> {
    return db
        .selectFrom('memberships')
        .select('org_id')
        .where((eb) => eb.and({ user_id: userId, role: 'official', status: 'active' }));
}
