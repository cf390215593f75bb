import type { AppContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { Membership } from '../../schemas/membership.schema.js';
import { nameForAssigner } from '../games/officials.js';
import { markInviteesChanged } from '../members/invites.js';
import { endMembership, isLastAssigner } from '../members/membershipEnd.js';
import { selectOwnMemberships } from '../members/membershipQueries.js';
import type { OrganizationWrite, Transaction } from '../write/organizationWrite.js';
import { writeToUserOrganizations } from '../write/userWrite.js';
import { endSessions } from './signOut.js';

/** Refuses if the organization has other active members. Otherwise revokes its open invites, since nobody remains to run it. */
async function closeOrganization(write: OrganizationWrite, userId: string): Promise<void> {
    const { id: orgId, name } = write.organization;
    const otherMember = await write.db
        .selectFrom('memberships')
        .select('id')
        .where('org_id', '=', orgId)
        .where('status', '=', 'active')
        .where('user_id', '<>', userId)
        .limit(1)
        .executeTakeFirst();
    if (otherMember) {
        throw new ApiError('last_assigner', `You are the only assigner of ${name}. Invite another one first.`, { org_id: orgId });
    }
    const invites = await write.db
        .updateTable('memberships')
        .set({ status: 'revoked' })
        .where('org_id', '=', orgId)
        .where('status', '=', 'invited')
        .returning('invited_email')
        .execute();
    const invitedEmails = invites.map((invite) => invite.invited_email);
    await markInviteesChanged(write, invitedEmails);
}

async function leaveOrganization(write: OrganizationWrite, userId: string, memberships: Membership[]): Promise<void> {
    for (const membership of memberships.filter(({ org_id }) => org_id === write.organization.id)) {
        if (await isLastAssigner(write.db, membership)) await closeOrganization(write, userId);
        await endMembership(write, membership, { isVoluntary: true });
    }
}

async function erasePersonalData({ db, now }: Transaction, userId: string): Promise<void> {
    const sessions = await db.selectFrom('sessions').select('id').where('user_id', '=', userId).execute();
    const sessionIds = sessions.map((session) => session.id);
    await endSessions(db, sessionIds);
    await db.deleteFrom('availability_blocks').where('user_id', '=', userId).execute();

    const email = db.selectFrom('users').select('email').where('id', '=', userId);
    await db.deleteFrom('memberships').where('invited_email', '=', email).where('user_id', 'is', null).execute();
    await db.updateTable('memberships').set({ invited_email: null, invited_name: null }).where('user_id', '=', userId).execute();
    await db
        .updateTable('users')
        .set({ email: null, calendar_token_hash: null, deleted_at: now })
        .where('id', '=', userId)
        .execute();

    // A draft for a user without a name holds their address.
    await db
        .updateTable('pay_stubs')
        .from('users')
        .set({ official_name: nameForAssigner })
        .where('users.id', '=', userId)
        .where('pay_stubs.user_id', '=', userId)
        .where('pay_stubs.status', '=', 'draft')
        .execute();
}

/** The user's row remains with its display_name, which past games and stubs show. */
export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
    await writeToUserOrganizations(context, { userId, includesInvites: true }, async (writes, transaction) => {
        const memberships = await selectOwnMemberships(transaction.db, userId).execute();
        for (const write of writes) await leaveOrganization(write, userId, memberships);
        await erasePersonalData(transaction, userId);
    });
}
