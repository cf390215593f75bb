import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { Membership } from '../../schemas/membership.schema.js';
import { addMilliseconds } from '../../utils/time.js';
import type { Member } from '../access.service.js';
import { DECLINE_NOTICE_MS } from '../assignments/assignmentView.js';
import { removeOfficialFromFutureGames } from '../games/removeOfficial.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { markInviteesChanged } from './invites.js';
import { getMembership } from './membershipQueries.js';
import { notifyAssigners } from './notifyAssigners.js';
import { writeToOwnMembership } from './ownMembership.js';

export async function isLastAssigner(db: Database, membership: Membership): Promise<boolean> {
    if (membership.role !== 'assigner' || membership.status !== 'active') return false;
    const otherAssigner = await db
        .selectFrom('memberships')
        .select('id')
        .where('org_id', '=', membership.org_id)
        .where('role', '=', 'assigner')
        .where('status', '=', 'active')
        .where('id', '<>', membership.id)
        .limit(1)
        .executeTakeFirst();
    return otherAssigner === undefined;
}

/**
 * Sets the status to revoked, and reopens an official's slots in games that have not started.
 * If the member chose to leave, the assigners are notified of those slots.
 */
export async function endMembership(
    write: OrganizationWrite,
    membership: Membership,
    { isVoluntary = false } = {}
): Promise<Membership> {
    if (membership.status === 'revoked') return membership;
    if (membership.role === 'official' && membership.user_id !== null) {
        const assignmentIds = await removeOfficialFromFutureGames(write, membership.user_id);
        const events = assignmentIds.map((id) => ({ type: 'official_left' as const, assignment_id: id }));
        if (isVoluntary) await notifyAssigners(write, events);
    }
    await write.db.updateTable('memberships').set({ status: 'revoked' }).where('id', '=', membership.id).execute();
    await markInviteesChanged(write, [membership.invited_email]);
    return { ...membership, status: 'revoked' };
}

async function requireOtherAssigner(db: Database, membership: Membership): Promise<void> {
    if (!(await isLastAssigner(db, membership))) return;
    throw new ApiError('last_assigner', 'An organization needs at least one assigner. Invite another one first.', {
        org_id: membership.org_id,
    });
}

async function requireNoImminentGame({ db, now }: OrganizationWrite, membership: Membership): Promise<void> {
    if (membership.role !== 'official') return;
    const assignment = await db
        .selectFrom('assignments')
        .select('id')
        .where('org_id', '=', membership.org_id)
        .where('user_id', '=', membership.user_id)
        .where('status', '=', 'accepted')
        .where('starts_at', '>', now)
        .where('starts_at', '<=', addMilliseconds(now, DECLINE_NOTICE_MS))
        .limit(1)
        .executeTakeFirst();
    if (!assignment) return;
    throw new ApiError('decline_deadline_passed', 'You have accepted a game in the next 24 hours. Contact your assigner.', {
        assignment_id: assignment.id,
    });
}

export function revokeMembership(context: AppContext, caller: Member, membershipId: string): Promise<Membership> {
    return writeAsMember(context, caller, async (write) => {
        const membership = await getMembership(write.db, membershipId);
        await requireOtherAssigner(write.db, membership);
        return endMembership(write, membership);
    });
}

export function leaveMembership(context: AppContext, userId: string, membershipId: string): Promise<Membership> {
    return writeToOwnMembership(context, userId, membershipId, async (write, membership) => {
        await requireOtherAssigner(write.db, membership);
        await requireNoImminentGame(write, membership);
        return endMembership(write, membership, { isVoluntary: true });
    });
}
