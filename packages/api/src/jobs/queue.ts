import { sql } from 'kysely';
import type { Database } from '../config/database.js';
import type { NotificationPayload } from '../services/notifications/events.js';

export interface JobPayloads {
    send_notification: NotificationPayload;
    send_invite: { membership_id: string; inviter_id: string };
}

/** Queues one job per payload, due at `runAt` or else at once. Inside a transaction, the jobs exist only if it commits. */
export async function enqueueJobs<Task extends keyof JobPayloads>(
    db: Database,
    task: Task,
    payloads: JobPayloads[Task][],
    runAt?: Date
): Promise<void> {
    if (payloads.length === 0) return;
    const jobSpecs = JSON.stringify(payloads.map((payload) => ({ identifier: task, payload, run_at: runAt })));
    await sql`
        SELECT 1 FROM graphile_worker.add_jobs(
            ARRAY(SELECT spec FROM json_populate_recordset(NULL::graphile_worker.job_spec, ${jobSpecs}::json) AS spec)
        )
    `.execute(db);
}
