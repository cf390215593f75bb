import type { Selectable } from 'kysely';
import type { AppContext } from '../../context.js';
import type { Users } from '../../db/schema.generated.js';
import { enqueueJobs } from '../../jobs/queue.js';
import { EMPTY_PUSH_TOKEN } from '../accounts/signOut.js';
import { getQuietHoursEnd } from '../reminders/sendingHours.js';
import { composeNotification, createNotificationMail, createPushMessage, type Notification } from './compose.js';
import type { NotificationEvent, NotificationPayload } from './events.js';
import { createNotices } from './notices.js';
import { loadNotificationState, type NotificationState } from './state.js';

type User = Selectable<Users>;

const REMINDER_TYPES: NotificationEvent['type'][] = ['answer_reminder', 'game_reminder', 'flag_reminder'];

/** Returns whether the push was delivered. A token that the gateway reports as invalid is deleted. */
async function sendPush({ db, pushService }: AppContext, user: User, notification: Notification): Promise<boolean> {
    if (!pushService || !user.push_id || !user.push_platform || !user.notifications_enabled) return false;
    const recipient = { userId: user.id, token: user.push_id, platform: user.push_platform };
    const result = await pushService.send(recipient, createPushMessage(notification));
    if (result === 'token_invalid') {
        await db.updateTable('users').set(EMPTY_PUSH_TOKEN).where('push_id', '=', recipient.token).execute();
    }
    return result === 'delivered';
}

/** A reply to a decline goes to the official; any other goes to the assigner who made the change, or else to all assigners. */
async function findReplyAddresses(
    { db }: AppContext,
    state: NotificationState,
    { notices }: Notification,
    actorId: string | null
): Promise<string[]> {
    if (actorId && notices.every((notice) => notice.type === 'assignment_declined')) {
        const actor = await db.selectFrom('users').select('email').where('id', '=', actorId).executeTakeFirstOrThrow();
        return actor.email ? [actor.email] : [];
    }
    const actingAssigner = state.assigners.find((assigner) => assigner.id === actorId);
    return (actingAssigner ? [actingAssigner] : state.assigners).flatMap((assigner) => assigner.email ?? []);
}

async function isActiveMember({ db }: AppContext, { org_id, user_id }: NotificationPayload): Promise<boolean> {
    const membership = await db
        .selectFrom('memberships')
        .select('id')
        .where((eb) => eb.and({ org_id, user_id, status: 'active' }))
        .executeTakeFirst();
    return membership !== undefined;
}

/** A retry or a backlog can delay a reminder into the quiet hours. Returns their end in that case, and otherwise null. */
function getDeferralTime({ now, organization }: NotificationState, { notices }: Notification): Date | null {
    const isReminder = notices.every((notice) => REMINDER_TYPES.includes(notice.type));
    return isReminder ? getQuietHoursEnd(now, organization.timezone) : null;
}

/** Sends one message for the events of `payload` that are still true. Rejects if it has to be retried. */
export async function deliverNotification(context: AppContext, payload: NotificationPayload): Promise<void> {
    const user = await context.db.selectFrom('users').selectAll().where('id', '=', payload.user_id).executeTakeFirst();
    if (!user?.email) return;
    const { email } = user;

    const events = payload.events.filter((event) => user.notifications_enabled || event.type === 'stub_issued');
    if (events.length === 0) return;
    const state = await loadNotificationState(context.db, { ...payload, events }, context.clock.now());
    const notification = composeNotification(createNotices(state, events), state.organization);
    if (!notification) return;

    const deferralTime = getDeferralTime(state, notification);
    if (deferralTime) return enqueueJobs(context.db, 'send_notification', [payload], deferralTime);

    const sendMail = async (): Promise<void> => {
        const replyTo = await findReplyAddresses(context, state, notification, payload.actor_id);
        await context.mailer.send({ ...createNotificationMail(email, notification, state.organization), replyTo });
    };

    if (notification.notices.some((notice) => notice.stub)) {
        // The mail goes first, so that retrying it does not repeat the push.
        await sendMail();
        // A revoked official cannot open the stub in the app.
        if (await isActiveMember(context, payload)) await sendPush(context, user, notification);
        return;
    }
    const isPushDelivered = await sendPush(context, user, notification);
    if (!isPushDelivered) await sendMail();
}
