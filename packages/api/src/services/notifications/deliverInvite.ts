import type { AppContext } from '../../context.js';
import type { JobPayloads } from '../../jobs/queue.js';
import { createInviteMail } from '../mail/inviteMail.js';

/** Mails the invite, unless it has been answered or withdrawn since the job was queued. */
export async function deliverInvite({ db, mailer }: AppContext, payload: JobPayloads['send_invite']): Promise<void> {
    const invite = await db
        .selectFrom('memberships')
        .innerJoin('organizations', 'organizations.id', 'memberships.org_id')
        .select(['memberships.invited_email', 'memberships.role', 'organizations.name'])
        .where('memberships.id', '=', payload.membership_id)
        .where('memberships.status', '=', 'invited')
        .executeTakeFirst();
    if (!invite?.invited_email) return;

    const inviter = await db
        .selectFrom('users')
        .select(['email', 'display_name'])
        .where('id', '=', payload.inviter_id)
        .executeTakeFirstOrThrow();
    const mail = createInviteMail(invite.invited_email, {
        organizationName: invite.name,
        inviterName: inviter.display_name ?? inviter.email ?? 'An assigner',
        role: invite.role,
    });
    await mailer.send({ ...mail, replyTo: inviter.email ? [inviter.email] : [] });
}
