import type { AppContext } from '../../context.js';
import type { TimeRange } from '../../utils/time.js';
import { writeToOrganizations } from '../write/organizationWrite.js';

/** The zero, one or two parts of `block` that lie outside `range`. */
function subtractRange(block: TimeRange, range: TimeRange): TimeRange[] {
    const parts = [
        { start: block.start, end: range.start },
        { start: range.end, end: block.end },
    ];
    return parts.filter(({ start, end }) => start < end);
}

/** Removes `range` from the user's one-time blocks, shortening or splitting those that extend beyond it. */
export async function clearBlockedRange(context: AppContext, userId: string, range: TimeRange): Promise<void> {
    await writeToOrganizations(context, { orgIds: [], actorId: userId }, async (_writes, { db, now, lockUsers }) => {
        await lockUsers([userId]);
        const deletedBlocks = await db
            .deleteFrom('availability_blocks')
            .where('user_id', '=', userId)
            .where('weekly_timezone', 'is', null)
            .where('starts_at', '<', range.end)
            .where('ends_at', '>', range.start)
            .returning(['starts_at as start', 'ends_at as end'])
            .execute();
        const remainingBlocks = deletedBlocks
            .flatMap((block) => subtractRange(block, range))
            .map(({ start, end }) => ({ user_id: userId, starts_at: start, ends_at: end, expires_at: end, created_at: now }));
        if (remainingBlocks.length > 0) await db.insertInto('availability_blocks').values(remainingBlocks).execute();
    });
}
