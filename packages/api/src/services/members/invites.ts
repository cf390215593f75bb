import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import type { MemberRole, MembershipStatus } from '../../db/schema.generated.js';
import { ApiError } from '../../errors.js';
import { enqueueJobs } from '../../jobs/queue.js';
import type { CreateResult } from '../../routes/defineRoute.js';
import type { Membership } from '../../schemas/membership.schema.js';
import type { Member } from '../access.service.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { consumeInviteQuota } from './inviteQuota.js';
import { getMembership, selectMemberships } from './membershipQueries.js';

interface Invitee {
    /** Trimmed and in lower case, as emailSchema returns it. */
    email: string;
    role: MemberRole;
    name?: string | null;
}

/** `joined` is an assigner's own address, which becomes an active member without an invite. */
export type InviteOutcome = 'invited' | 'joined' | 'already_invited' | 'already_member';

interface PlannedInvite extends Invitee {
    outcome: InviteOutcome;
}

function getInviteeKey(role: MemberRole, email: string | null): string {
    return `${role} ${email}`;
}

function getInviteOutcome(storedStatus: MembershipStatus | undefined, isInviter: boolean): InviteOutcome {
    if (storedStatus === 'active') return 'already_member';
    if (isInviter) return 'joined';
    return storedStatus === 'invited' ? 'already_invited' : 'invited';
}

/** Returns what inviteMembers would do with each of `invitees`, in the same order, and writes nothing. */
export async function planInvites(db: Database, orgId: string, inviterId: string, invitees: Invitee[]): Promise<PlannedInvite[]> {
    const inviter = await db.selectFrom('users').select('email').where('id', '=', inviterId).executeTakeFirstOrThrow();
    const memberships = await db
        .selectFrom('memberships')
        .select(['invited_email', 'role', 'status'])
        .where('org_id', '=', orgId)
        .where('invited_email', '=', sql<string>`any(${invitees.map((invitee) => invitee.email)})`)
        .execute();
    const statusByKey = new Map(memberships.map((row) => [getInviteeKey(row.role, row.invited_email), row.status]));

    return invitees.map((invitee) => {
        const key = getInviteeKey(invitee.role, invitee.email);
        const outcome = getInviteOutcome(statusByKey.get(key), invitee.email === inviter.email);
        // A later duplicate in `invitees` must see this one as stored.
        if (outcome === 'invited') statusByKey.set(key, 'invited');
        if (outcome === 'joined') statusByKey.set(key, 'active');
        return { ...invitee, outcome };
    });
}

/** Sends the socket event to those of `emails` that have an account. */
export async function markInviteesChanged({ db, changes }: OrganizationWrite, emails: (string | null)[]): Promise<void> {
    const users = await db
        .selectFrom('users')
        .select('id')
        .where('email', '=', sql<string>`any(${emails})`)
        .execute();
    users.forEach((user) => changes.markUserChanged(user.id));
}

async function queueInviteMails(db: Database, inviterId: string, memberships: { id: string }[]): Promise<void> {
    const payloads = memberships.map((membership) => ({ membership_id: membership.id, inviter_id: inviterId }));
    await enqueueJobs(db, 'send_invite', payloads);
}

/** Inserts the memberships or reopens declined and revoked ones. Returns those that await an answer. */
async function upsertMemberships(write: OrganizationWrite, inviterId: string, invites: PlannedInvite[]): Promise<{ id: string }[]> {
    const rows = invites.map((invite) => ({
        org_id: write.organization.id,
        user_id: invite.outcome === 'joined' ? inviterId : null,
        role: invite.role,
        status: invite.outcome === 'joined' ? ('active' as const) : ('invited' as const),
        invited_email: invite.email,
        invited_name: invite.name ?? null,
        invited_at: write.now,
        created_at: write.now,
    }));
    const memberships = await write.db
        .insertInto('memberships')
        .values(rows)
        .onConflict((conflict) =>
            conflict.columns(['invited_email', 'org_id', 'role']).doUpdateSet((eb) => ({
                status: eb.ref('excluded.status'),
                invited_at: eb.ref('excluded.invited_at'),
                invited_name: eb.fn.coalesce('excluded.invited_name', 'memberships.invited_name'),
                user_id: eb.fn.coalesce('excluded.user_id', 'memberships.user_id'),
            }))
        )
        .returning(['id', 'status'])
        .execute();
    return memberships.filter((membership) => membership.status === 'invited');
}

function isNewInvite({ outcome }: PlannedInvite): boolean {
    return outcome === 'invited' || outcome === 'joined';
}

/**
 * Invites all of `invitees` with a fixed number of queries, or none of them if that would exceed the daily limit.
 * Active members and open invites are left unchanged and get no mail.
 */
export async function inviteMembers(write: OrganizationWrite, inviterId: string, invitees: Invitee[]): Promise<PlannedInvite[]> {
    const plan = await planInvites(write.db, write.organization.id, inviterId, invitees);
    const newInvites = plan.filter(isNewInvite);
    if (newInvites.length === 0) return plan;

    const mailedEmails = plan.filter((invite) => invite.outcome === 'invited').map((invite) => invite.email);
    if (mailedEmails.length > 0) await consumeInviteQuota(write, inviterId, mailedEmails.length);
    await queueInviteMails(write.db, inviterId, await upsertMemberships(write, inviterId, newInvites));
    await markInviteesChanged(write, mailedEmails);
    return plan;
}

export function inviteMember(context: AppContext, caller: Member, invitee: Invitee): Promise<CreateResult<Membership>> {
    return writeAsMember(context, caller, async (write) => {
        const plan = await inviteMembers(write, caller.userId, [invitee]);
        const record = await selectMemberships(write.db)
            .where('memberships.org_id', '=', write.organization.id)
            .where('memberships.invited_email', '=', invitee.email)
            .where('memberships.role', '=', invitee.role)
            .executeTakeFirstOrThrow();
        return { record, isNew: plan.some(isNewInvite) };
    });
}

export function requireOpenInvite({ status }: Membership): void {
    if (status !== 'invited') throw new ApiError('invite_closed', 'This invite is no longer open.', { status });
}

export function resendInvite(context: AppContext, caller: Member, membershipId: string): Promise<Membership> {
    return writeAsMember(context, caller, async (write) => {
        const membership = await getMembership(write.db, membershipId);
        requireOpenInvite(membership);
        await consumeInviteQuota(write, caller.userId, 1);
        await write.db.updateTable('memberships').set({ invited_at: write.now }).where('id', '=', membershipId).execute();
        await queueInviteMails(write.db, caller.userId, [membership]);
        return { ...membership, invited_at: write.now };
    });
}
