interface RateLimit {
    maxCount: number;
    windowMs: number;
}

/**
 * Returns the seconds until `addedCount` more events fit in the sliding window of `limit`, or 0 if they fit now.
 * `eventTimes` is sorted newest first, and `addedCount` is at most `limit.maxCount`.
 */
export function getRetryAfterSeconds(limit: RateLimit, eventTimes: Date[], now: Date, addedCount = 1): number {
    const blockingEventTime = eventTimes[limit.maxCount - addedCount];
    if (!blockingEventTime) return 0;
    return Math.max(0, Math.ceil((blockingEventTime.getTime() + limit.windowMs - now.getTime()) / 1000));
}
