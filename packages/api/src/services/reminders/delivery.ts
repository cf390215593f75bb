import type { Database } from '../../config/database.js';
import type { ReminderKind } from '../../db/schema.generated.js';
import { enqueueJobs } from '../../jobs/queue.js';
import { groupBy } from '../../utils/collections.js';
import { getLocalDate } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import type { NotificationEvent } from '../notifications/events.js';

export interface ReminderRun {
    db: Database;
    organization: Pick<Organization, 'id' | 'timezone' | 'reminders_enabled'>;
    now: Date;
    /** The assigner who asked for the reminders. Null for scheduled ones. */
    actorId: string | null;
}

export interface Reminder<Event extends NotificationEvent = NotificationEvent> {
    userId: string;
    event: Event;
}

/** Returns the users who have had no reminder of `kind` today. Of concurrent transactions, only one gets each user. */
async function claimRecipients(
    { db, organization, now }: ReminderRun,
    kind: ReminderKind,
    userIds: string[]
): Promise<Set<string>> {
    const today = getLocalDate(now, organization.timezone);
    const rows = await db
        .insertInto('reminder_dates')
        // Sorted, so that concurrent claims lock their rows in the same order.
        .values(userIds.toSorted().map((userId) => ({ org_id: organization.id, user_id: userId, kind, sent_on: today })))
        .onConflict((conflict) =>
            conflict
                .columns(['org_id', 'user_id', 'kind'])
                .doUpdateSet({ sent_on: today })
                .where('reminder_dates.sent_on', '<', today)
        )
        .returning('user_id')
        .execute();
    return new Set(rows.map((row) => row.user_id));
}

/**
 * Queues one notification for each user who has had none of `kind` today, and returns the reminders queued.
 * `run.db` must be a transaction. Reminders change nothing that the app syncs, so data_version stays as it is.
 */
export async function queueReminders<Event extends NotificationEvent>(
    run: ReminderRun,
    kind: ReminderKind,
    reminders: Reminder<Event>[]
): Promise<Reminder<Event>[]> {
    if (reminders.length === 0) return [];
    const recipientIds = await claimRecipients(run, kind, [...new Set(reminders.map((reminder) => reminder.userId))]);
    const queuedReminders = reminders.filter((reminder) => recipientIds.has(reminder.userId));
    const notifications = [...groupBy(queuedReminders, (reminder) => reminder.userId)].map(([userId, ownReminders]) => ({
        org_id: run.organization.id,
        user_id: userId,
        actor_id: run.actorId,
        events: ownReminders.map((reminder) => reminder.event),
    }));
    await enqueueJobs(run.db, 'send_notification', notifications);
    return queuedReminders;
}
