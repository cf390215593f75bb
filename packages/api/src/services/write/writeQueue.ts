import createLimit, { type LimitFunction } from 'p-limit';

// One write holds the organization's lock, and the next two are ready for it.
const MAX_OPEN_WRITE_COUNT = 3;

const queueByKey = new Map<string, { limit: LimitFunction; writeCount: number }>();

/**
 * Limits how many writes to `orgIds` hold a connection of this process. Otherwise the writes that wait for one
 * organization's lock, for example during an import, would take the whole pool from all other organizations.
 */
export async function queueWrite<Result>(orgIds: string[], write: () => Promise<Result>): Promise<Result> {
    const key = orgIds.toSorted().join();
    const queue = queueByKey.get(key) ?? { limit: createLimit(MAX_OPEN_WRITE_COUNT), writeCount: 0 };
    queueByKey.set(key, queue);
    queue.writeCount++;
    try {
        return await queue.limit(write);
    } finally {
        queue.writeCount--;
        if (queue.writeCount === 0) queueByKey.delete(key);
    }
}
