import type { Task, TaskList } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { deliverInvite } from '../services/notifications/deliverInvite.js';
import { deliverNotification } from '../services/notifications/deliverNotification.js';
import { sendDueReminders } from '../services/reminders/dueReminders.js';
import { withTimeout } from '../utils/async.js';
import { MINUTE_MS } from '../utils/time.js';
import { purgeExpiredRows } from './purge.js';

export const TASK_TIMEOUT_MS = MINUTE_MS;

// Each tick runs on one process. The next tick repeats the work of a failed one, so neither is retried.
export const CRONTAB = `
*/15 * * * * send_due_reminders ?max=1
7 * * * * purge_expired_rows ?max=1
`;

function createTask<Payload>(context: AppContext, handle: (context: AppContext, payload: Payload) => Promise<unknown>): Task {
    return async (payload, { job }) => {
        try {
            // enqueueJobs is the only producer of payloads, and it checks their type.
            await withTimeout(handle(context, payload as Payload), TASK_TIMEOUT_MS);
        } catch (error) {
            context.logger.warn({ err: error, task: job.task_identifier, job_id: job.id, attempt: job.attempts }, 'Job failed');
            // The message is stored with the job, and the original one can quote an address.
            throw new Error(`Attempt ${job.attempts} failed; the server log has the cause under job_id ${job.id}`, {
                cause: error,
            });
        }
    };
}

export function createTaskList(context: AppContext): TaskList {
    return {
        send_notification: createTask(context, deliverNotification),
        send_invite: createTask(context, deliverInvite),
        send_due_reminders: createTask(context, sendDueReminders),
        purge_expired_rows: createTask(context, purgeExpiredRows),
    };
}
