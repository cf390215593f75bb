import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import type { Membership } from '../../schemas/membership.schema.js';
import { type OrganizationWrite, writeToOrganizations } from '../write/organizationWrite.js';
import { lockAccount } from '../write/userWrite.js';
import { requireOpenInvite } from './invites.js';
import { getMembership, selectOwnMemberships } from './membershipQueries.js';

function getOwnMembership(db: Database, userId: string, membershipId: string): Promise<Membership> {
    return selectOwnMemberships(db, userId).where('memberships.id', '=', membershipId).executeTakeFirstOrThrow(createNotFoundError);
}

/** A write by the user to whom the membership is addressed, whatever its status. Anyone else gets 404. */
export async function writeToOwnMembership(
    context: AppContext,
    userId: string,
    membershipId: string,
    operation: (write: OrganizationWrite, membership: Membership) => Promise<Membership>
): Promise<Membership> {
    const { org_id: orgId } = await getOwnMembership(context.db, userId, membershipId);
    return writeToOrganizations(context, { orgIds: [orgId], actorId: userId }, async ([write]) => {
        if (!write) throw createNotFoundError();
        await lockAccount(write, userId);
        write.changes.markUserChanged(userId);
        return operation(write, await getOwnMembership(write.db, userId, membershipId));
    });
}

/** Sets an open invite to `status`. Repeating the same answer returns the current state. */
export function answerInvite(
    context: AppContext,
    userId: string,
    membershipId: string,
    status: 'active' | 'declined'
): Promise<Membership> {
    return writeToOwnMembership(context, userId, membershipId, async ({ db }, membership) => {
        if (membership.status === status) return membership;
        requireOpenInvite(membership);
        // Linking the account on a decline would show its name to the assigner.
        const linkedUserId = status === 'active' ? userId : membership.user_id;
        await db.updateTable('memberships').set({ status, user_id: linkedUserId }).where('id', '=', membershipId).execute();
        return getMembership(db, membershipId);
    });
}
