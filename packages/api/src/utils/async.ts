import { setTimeout as sleep } from 'node:timers/promises';

/** Something that runs in the background until it is stopped. */
export interface BackgroundService {
    stop(): Promise<void>;
}

class TimeoutError extends Error {}

/** Rejects after `timeoutMs`. The work behind `promise` is not canceled. */
export async function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
        timer = setTimeout(() => reject(new TimeoutError(`No result within timeoutMs ${timeoutMs}`)), timeoutMs);
    });
    try {
        return await Promise.race([promise, timeout]);
    } finally {
        clearTimeout(timer);
    }
}

interface LoopOptions {
    /** One iteration. If it is long-running, it must return once `signal` aborts. */
    run(signal: AbortSignal): Promise<void>;
    delayMs: number;
    onError(error: unknown): void;
}

/** Calls `run` now, and again `delayMs` after each call ends or fails. stop() waits for the call in progress. */
export function startLoop({ run, delayMs, onError }: LoopOptions): BackgroundService {
    const controller = new AbortController();
    const { signal } = controller;
    const runUntilAborted = async (): Promise<void> => {
        while (!signal.aborted) {
            await run(signal).catch(onError);
            // sleep() rejects only when the signal aborts.
            await sleep(delayMs, undefined, { signal }).catch(() => undefined);
        }
    };
    const completion = runUntilAborted();
    return {
        stop: () => {
            controller.abort();
            return completion;
        },
    };
}
