import { setImmediate } from 'node:timers/promises';
import type { Steps } from './solver/plan.js';

const TIME_SLICE_MS = 2;

/** Runs `steps` to the end, returning to the event loop after each time slice so that other requests are served. */
export async function runSteps<Result>(steps: Steps<Result>): Promise<Result> {
    let sliceEnd = performance.now() + TIME_SLICE_MS;
    let step = steps.next();
    while (!step.done) {
        if (performance.now() >= sliceEnd) {
            await setImmediate();
            sliceEnd = performance.now() + TIME_SLICE_MS;
        }
        step = steps.next();
    }
    return step.value;
}
