import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import type { MemberRole } from '../../db/schema.generated.js';
import { createNotFoundError } from '../../errors.js';
import { type Organization, requireMembership } from '../access.service.js';
import { ChangeSet } from './changeSet.js';
import { queueWrite } from './writeQueue.js';

export interface Transaction {
    db: Database;
    now: Date;
    /**
     * Locks every user whose assignments the transaction changes. Locks are taken once, in id order, after the
     * organizations, which rules out deadlocks. A later call may only name users that the first one locked.
     */
    lockUsers(userIds: Iterable<string>): Promise<void>;
}

export interface OrganizationWrite extends Transaction {
    organization: Organization;
    changes: ChangeSet;
}

interface Author {
    userId: string;
    organization: { id: string };
    role: MemberRole;
}

function createUserLock(db: Database): Transaction['lockUsers'] {
    const lockedIds = new Set<string>();
    return async (userIds) => {
        const newIds = [...userIds].filter((id) => !lockedIds.has(id));
        if (newIds.length === 0) return;
        if (lockedIds.size > 0) throw new Error(`lockUsers: ${newIds.length} userIds were missing from the first call`);
        newIds.forEach((id) => lockedIds.add(id));
        await db.selectFrom('users').select('id').where('id', '=', anyOf(lockedIds)).orderBy('id').forNoKeyUpdate().execute();
    };
}

async function lockOrganizations(db: Database, orgIds: string[]): Promise<Organization[]> {
    const lockedIds = db.selectFrom('organizations').select('id').where('id', '=', anyOf(orgIds)).orderBy('id').forNoKeyUpdate();
    return db
        .updateTable('organizations')
        .set((eb) => ({ data_version: eb('data_version', '+', 1) }))
        .where('id', 'in', lockedIds)
        .returningAll()
        .execute();
}

/**
 * Runs `operation` in one transaction that holds the row locks of `orgIds`, increments their data_version, and then
 * queues the notifications and socket events that it collected. `operation` checks the actor's access itself.
 */
export async function writeToOrganizations<Result>(
    context: AppContext,
    { orgIds, actorId }: { orgIds: string[]; actorId: string | null },
    operation: (writes: OrganizationWrite[], transaction: Transaction) => Promise<Result>
): Promise<Result> {
    const runWrite = async (db: Database): Promise<Result> => {
        const organizations = await lockOrganizations(db, orgIds);
        const transaction = { db, now: context.clock.now(), lockUsers: createUserLock(db) };
        const writes = organizations.map((organization) => ({
            ...transaction,
            organization,
            changes: new ChangeSet(organization.id, actorId),
        }));
        const result = await operation(writes, transaction);
        for (const write of writes) await write.changes.publish(db);
        return result;
    };
    return queueWrite(orgIds, () => context.db.transaction().execute(runWrite));
}

/** A write to one organization by a member, whose membership is checked while the lock is held. */
export async function writeAsMember<Result>(
    context: AppContext,
    { userId, organization, role }: Author,
    operation: (write: OrganizationWrite) => Promise<Result>
): Promise<Result> {
    return writeToOrganizations(context, { orgIds: [organization.id], actorId: userId }, async ([write]) => {
        if (!write) throw createNotFoundError();
        await requireMembership(write.db, userId, organization.id, role);
        return operation(write);
    });
}
