import { sql } from 'kysely';
import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import type { ReminderResult } from '../../schemas/reminder.schema.js';
import type { Member } from '../access.service.js';
import { queueReminders, type Reminder, type ReminderRun } from './delivery.js';
import { getQuietHoursEnd } from './sendingHours.js';

type AnswerReminder = Reminder<{ type: 'answer_reminder'; assignment_id: string }>;

const REQUESTED_TIME = sql`answer_reminders.requested_at`;
const SCHEDULED_TIMES = [
    sql`assignments.offered_at + interval '48 hours'`,
    // An offer made less than 48 hours before the start gets 4 hours, or its reminder would follow it at once.
    sql`greatest(assignments.starts_at - interval '48 hours', assignments.offered_at + interval '4 hours')`,
];

/** One reminder per pending assignment that has not started. With `onlyDue`, per one that became due since its last. */
async function findReminders({ db, organization, now }: ReminderRun, { onlyDue }: { onlyDue: boolean }): Promise<AnswerReminder[]> {
    const dueTimes = organization.reminders_enabled ? [REQUESTED_TIME, ...SCHEDULED_TIMES] : [REQUESTED_TIME];
    const isDue = sql<boolean>`EXISTS (
        SELECT FROM unnest(ARRAY[${sql.join(dueTimes)}]) AS due_at
        WHERE due_at <= ${now} AND due_at > coalesce(answer_reminders.sent_at, '-infinity')
    )`;
    const rows = await db
        .selectFrom('assignments')
        .leftJoin('answer_reminders', 'answer_reminders.assignment_id', 'assignments.id')
        .select(['id', 'user_id'])
        .where('org_id', '=', organization.id)
        .where('status', '=', 'pending')
        .where('game_status', '=', 'scheduled')
        .where('starts_at', '>', now)
        .$if(onlyDue, (query) => query.where(isDue))
        .orderBy('starts_at')
        .$narrowType<{ user_id: string }>()
        .execute();
    return rows.map((row) => ({ userId: row.user_id, event: { type: 'answer_reminder', assignment_id: row.id } }));
}

async function recordTime(
    { db, now }: ReminderRun,
    column: 'sent_at' | 'requested_at',
    reminders: AnswerReminder[]
): Promise<void> {
    if (reminders.length === 0) return;
    const assignments = db
        .selectFrom('assignments')
        .select(['id', sql`${now}::timestamptz`.as(column)])
        .where('id', '=', anyOf(reminders.map((reminder) => reminder.event.assignment_id)))
        .orderBy('id');
    await db
        .insertInto('answer_reminders')
        .columns(['assignment_id', column])
        .expression(assignments)
        .onConflict((conflict) => conflict.column('assignment_id').doUpdateSet({ [column]: now }))
        .execute();
}

async function queueAnswerReminders(run: ReminderRun, reminders: AnswerReminder[]): Promise<AnswerReminder[]> {
    const queuedReminders = await queueReminders(run, 'answer_reminder', reminders);
    await recordTime(run, 'sent_at', queuedReminders);
    return queuedReminders;
}

export async function queueDueAnswerReminders(run: ReminderRun): Promise<void> {
    await queueAnswerReminders(run, await findReminders(run, { onlyDue: true }));
}

function countUsers(reminders: Reminder[]): number {
    return new Set(reminders.map((reminder) => reminder.userId)).size;
}

/** Works with the organization's reminders switched off too. In quiet hours it leaves the sending to sendDueReminders. */
export async function remindPendingOfficials(context: AppContext, { organization, userId }: Member): Promise<ReminderResult> {
    return context.db.transaction().execute(async (db) => {
        const run = { db, organization, now: context.clock.now(), actorId: userId };
        const reminders = await findReminders(run, { onlyDue: false });
        const deferredUntil = getQuietHoursEnd(run.now, organization.timezone);
        if (deferredUntil) {
            await recordTime(run, 'requested_at', reminders);
            return { reminded_count: countUsers(reminders), already_reminded_count: 0, deferred_until: deferredUntil };
        }
        const remindedCount = countUsers(await queueAnswerReminders(run, reminders));
        return {
            reminded_count: remindedCount,
            already_reminded_count: countUsers(reminders) - remindedCount,
            deferred_until: null,
        };
    });
}
