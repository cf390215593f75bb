import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { createUnauthenticatedError } from '../../errors.js';
import { selectOwnMemberships } from '../members/membershipQueries.js';
import { type OrganizationWrite, type Transaction, writeToOrganizations } from './organizationWrite.js';

interface UserScope {
    userId: string;
    /** Whether to include organizations that have only invited the user. Their assigners then get the socket event. */
    includesInvites: boolean;
}

/** Locks the user's row and returns its email. Throws 401 if a concurrent request has deleted the account. */
export async function lockAccount({ db, lockUsers }: Transaction, userId: string): Promise<string> {
    await lockUsers([userId]);
    const { email } = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirstOrThrow();
    if (email === null) throw createUnauthenticatedError();
    return email;
}

async function findUserOrgIds(db: Database, { userId, includesInvites }: UserScope): Promise<string[]> {
    const memberships = await selectOwnMemberships(db, userId).execute();
    return memberships.filter((row) => includesInvites || row.user_id !== null).map((row) => row.org_id);
}

/** A write to every organization in which the user has or had a membership, with the user's row locked. */
export async function writeToUserOrganizations(
    context: AppContext,
    scope: UserScope,
    operation: (writes: OrganizationWrite[], transaction: Transaction) => Promise<void>
): Promise<void> {
    const { userId } = scope;
    const orgIds = await findUserOrgIds(context.db, scope);
    const isComplete = await writeToOrganizations(context, { orgIds, actorId: userId }, async (writes, transaction) => {
        await lockAccount(transaction, userId);
        const currentOrgIds = await findUserOrgIds(transaction.db, scope);
        if (currentOrgIds.some((orgId) => !orgIds.includes(orgId))) return false;
        await operation(writes, transaction);
        return true;
    });
    // The user joined an organization before the lock was granted. Locking it now would break the lock order, so retry.
    if (!isComplete) await writeToUserOrganizations(context, scope, operation);
}
