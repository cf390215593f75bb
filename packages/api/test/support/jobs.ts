import { Logger, runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { createTaskList } from '../../src/jobs/tasks.js';
import type { TestUser } from './factories.js';
import type { TestServer } from './testServer.js';

/** Runs the jobs that are due, with the real tasks. */
export async function runQueuedJobs(server: TestServer, context = server.context) {
    await runOnce({
        connectionString: server.database.url,
        taskList: createTaskList(context),
        noHandleSignals: true,
        logger: new Logger(() => () => undefined),
        // With batching, runOnce also waits until the results are stored.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
}

export async function getJobs(server: TestServer) {
    const { rows } = await sql<{ attempts: number; last_error: string | null; locked_by: string | null }>`
        SELECT attempts, last_error, locked_by FROM graphile_worker.jobs WHERE task_identifier IN ('send_notification', 'send_invite')
    `.execute(server.db);
    return rows;
}

export async function discardQueuedJobs(server: TestServer) {
    await sql`DELETE FROM graphile_worker._private_jobs`.execute(server.db);
}

/** Skips the backoff of failed jobs. */
export async function makeJobsDue(server: TestServer) {
    await sql`UPDATE graphile_worker._private_jobs SET run_at = now()`.execute(server.db);
}

/** Returns the token. */
export async function registerPushToken(user: TestUser, platform = 'ios') {
    const token = `push-token-${user.id}`;
    await user.api.put('/me/push-token').send({ push_id: token, platform }).expect(204);
    return token;
}

/** Runs the queued jobs and returns everything that the user has been sent. */
export async function deliverMessages(server: TestServer, user: Pick<TestUser, 'id' | 'email'>, context = server.context) {
    await runQueuedJobs(server, context);
    return {
        pushes: server.pushService.pushes.filter((push) => push.userId === user.id),
        mails: server.mailer.messages.filter((mail) => mail.to === user.email),
    };
}
