import { EventEmitter, once } from 'node:events';
import { Logger as WorkerLogger, run, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { createPool, type Database } from '../config/database.js';
import type { AppContext } from '../context.js';
import { type BackgroundService, startLoop, withTimeout } from '../utils/async.js';
import { createTaskList, CRONTAB, TASK_TIMEOUT_MS } from './tasks.js';

export const JOB_CONCURRENCY = 5;
/** No task runs this long, so an older lock belongs to a job whose process or connection is gone. */
export const STALE_LOCK_AGE_MS = 2 * TASK_TIMEOUT_MS;
const STALE_LOCK_CHECK_INTERVAL_MS = 10_000;
const RESTART_DELAY_MS = 1000;
const STOP_TIMEOUT_MS = 20_000;

/** graphile-worker itself leaves such jobs locked for four hours. It sets locked_at from the database's clock. */
async function releaseStaleLocks(db: Database): Promise<void> {
    await sql`
        SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
        FROM graphile_worker.jobs
        WHERE locked_at < now() - ${STALE_LOCK_AGE_MS} * interval '1 millisecond'
        HAVING count(*) > 0
    `.execute(db);
}

/** Forwards only the error objects: the library's own messages quote error messages, which can hold addresses. */
function createWorkerLogger(logger: Logger): WorkerLogger {
    return new WorkerLogger(() => (level, _message, meta) => {
        // Tasks log their own failures.
        if (level === 'error' && !meta?.failure) logger.warn({ err: meta?.error ?? meta?.fatalError }, 'Job runner error');
    });
}

/** Runs jobs until `signal` aborts, or until the runner shuts itself down because it could not record a job's result. */
async function runJobs(options: RunnerOptions, logger: Logger, signal: AbortSignal): Promise<void> {
    const events = new EventEmitter();
    const runner = await run({ ...options, events });
    try {
        await once(events, 'pool:gracefulShutdown', { signal });
        logger.warn('Job runner is restarting');
    } catch (error) {
        if (!signal.aborted) throw error;
    } finally {
        await withTimeout(runner.stop(), STOP_TIMEOUT_MS);
    }
}

export function startJobRunner(context: AppContext, databaseUrl: string): BackgroundService {
    // A pool of its own, so that polling never takes a connection from a request.
    const pgPool = createPool(databaseUrl, context.logger, JOB_CONCURRENCY);
    const options: RunnerOptions = {
        pgPool,
        taskList: createTaskList(context),
        crontab: CRONTAB,
        concurrency: JOB_CONCURRENCY,
        logger: createWorkerLogger(context.logger),
        // The library's signal handler would end the process before HTTP requests finish.
        noHandleSignals: true,
        // Without batching, a failure to record a job's result is an unhandled rejection.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    const onError = (error: unknown): void => context.logger.warn({ err: error }, 'Job runner interrupted');
    const loops = [
        startLoop({ run: (signal) => runJobs(options, context.logger, signal), delayMs: RESTART_DELAY_MS, onError }),
        startLoop({ run: () => releaseStaleLocks(context.db), delayMs: STALE_LOCK_CHECK_INTERVAL_MS, onError }),
    ];
    return {
        stop: async () => {
            await Promise.all(loops.map((loop) => loop.stop()));
            await pgPool.end();
        },
    };
}
