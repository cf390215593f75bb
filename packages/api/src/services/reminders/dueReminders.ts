import type { AppContext } from '../../context.js';
import { addDays, getDateRange, getLocalDate, toZonedTime } from '../../utils/time.js';
import { isFlagged } from '../games/gameConditions.js';
import { queueDueAnswerReminders } from './answerReminders.js';
import { queueReminders, type Reminder, type ReminderRun } from './delivery.js';
import { type HourRange, isWithinHours, SENDING_HOURS } from './sendingHours.js';

const MORNING_HOURS: HourRange = { start: SENDING_HOURS.start, end: 12 };
const EVENING_HOURS: HourRange = { start: 18, end: SENDING_HOURS.end };

/** Reminds accepted officials of tomorrow's games. */
async function queueGameReminders(run: ReminderRun): Promise<void> {
    const { db, organization, now } = run;
    const tomorrow = addDays(getLocalDate(now, organization.timezone), 1);
    const { start, end } = getDateRange(tomorrow, tomorrow, organization.timezone);
    const rows = await db
        .selectFrom('assignments')
        .select(['id', 'user_id'])
        .where('org_id', '=', organization.id)
        .where('is_current', '=', true)
        .where('status', '=', 'accepted')
        .where('starts_at', '>=', start)
        .where('starts_at', '<', end)
        .orderBy('starts_at')
        .$narrowType<{ user_id: string }>()
        .execute();
    const reminders = rows.map((row): Reminder => ({
        userId: row.user_id,
        event: { type: 'game_reminder', assignment_id: row.id },
    }));
    await queueReminders(run, 'game_reminder', reminders);
}

/** Reminds each assigner of the red-flagged games. */
async function queueFlagReminders(run: ReminderRun): Promise<void> {
    const { db, organization, now } = run;
    const rows = await db
        .selectFrom('games')
        .innerJoin('memberships', 'memberships.org_id', 'games.org_id')
        .select(['memberships.user_id', 'games.id as game_id'])
        .where('games.org_id', '=', organization.id)
        .where('games.status', '=', 'scheduled')
        .where(isFlagged(now))
        .where('memberships.role', '=', 'assigner')
        .where('memberships.status', '=', 'active')
        .orderBy('games.starts_at')
        .$narrowType<{ user_id: string }>()
        .execute();
    const reminders = rows.map((row): Reminder => ({
        userId: row.user_id,
        event: { type: 'flag_reminder', game_id: row.game_id },
    }));
    await queueReminders(run, 'flag_reminder', reminders);
}

async function queueOrganizationReminders(run: ReminderRun, localHour: number): Promise<void> {
    await queueDueAnswerReminders(run);
    if (!run.organization.reminders_enabled) return;
    if (isWithinHours(localHour, MORNING_HOURS)) await queueFlagReminders(run);
    if (isWithinHours(localHour, EVENING_HOURS)) await queueGameReminders(run);
}

/** Queues the reminders that are due in every organization. It may run at any time, and in several processes at once. */
export async function sendDueReminders(context: AppContext): Promise<void> {
    const organizations = await context.db.selectFrom('organizations').select(['id', 'timezone', 'reminders_enabled']).execute();
    for (const organization of organizations) {
        const now = context.clock.now();
        const localHour = toZonedTime(now, organization.timezone).hour;
        if (!isWithinHours(localHour, SENDING_HOURS)) continue;
        await context.db
            .transaction()
            .execute((db) => queueOrganizationReminders({ db, organization, now, actorId: null }, localHour));
    }
}
