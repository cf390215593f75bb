import type { Database } from '../../config/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { ApiError } from '../../errors.js';
import { formatCount } from '../../utils/format.js';
import { getRetryAfterSeconds } from '../../utils/rateLimit.js';
import { addMilliseconds, DAY_MS } from '../../utils/time.js';
import type { OrganizationWrite } from '../write/organizationWrite.js';

const DAILY_INVITE_LIMIT = { maxCount: 1000, windowMs: DAY_MS };

/** One entry per invite that the user sent in the last day, newest first. */
async function getRecentInviteTimes(db: Database, inviterId: string, now: Date): Promise<Date[]> {
    const batches = await db
        .selectFrom('invite_batches')
        .select(['created_at', 'invite_count'])
        .where('user_id', '=', inviterId)
        .where('created_at', '>', addMilliseconds(now, -DAILY_INVITE_LIMIT.windowMs))
        .orderBy('created_at', 'desc')
        .execute();
    return batches.flatMap((batch) => Array<Date>(batch.invite_count).fill(batch.created_at));
}

export async function getRemainingInviteCount(db: Database, inviterId: string, now: Date): Promise<number> {
    const inviteTimes = await getRecentInviteTimes(db, inviterId, now);
    return DAILY_INVITE_LIMIT.maxCount - inviteTimes.length;
}

export async function consumeInviteQuota({ db, now }: OrganizationWrite, inviterId: string, inviteCount: number): Promise<void> {
    // The limit spans organizations, so the organization's lock does not cover it.
    await acquireAdvisoryLock(db, `invites:${inviterId}`);
    const inviteTimes = await getRecentInviteTimes(db, inviterId, now);
    const { maxCount } = DAILY_INVITE_LIMIT;
    const remainingCount = maxCount - inviteTimes.length;
    if (inviteCount > remainingCount) {
        const retryAfterSeconds = getRetryAfterSeconds(DAILY_INVITE_LIMIT, inviteTimes, now, Math.min(inviteCount, maxCount));
        throw new ApiError(
            'rate_limited',
            `You can send ${formatCount(maxCount, 'invite')} a day and have ${remainingCount} left.`,
            {
                remaining_invite_count: remainingCount,
                retry_after_seconds: Math.max(1, retryAfterSeconds),
            }
        );
    }
    await db.insertInto('invite_batches').values({ user_id: inviterId, invite_count: inviteCount, created_at: now }).execute();
}
