import type { ConflictCode } from '../../schemas/candidate.schema.js';
import type { UnfilledSlot } from '../../schemas/proposal.schema.js';
import { findConflict, findMissingQualification, type Slot } from './eligibility.js';
import type { Schedule } from './solver/plan.js';

type Explanation = Pick<UnfilledSlot, 'reason' | 'conflict_counts'>;

/** Why nobody can take `slot`. `schedules` has one entry per official, and includes the proposed slots. */
export function explainUnfilledSlot(slot: Slot, schedules: Pick<Schedule, 'official' | 'bookings'>[]): Explanation {
    if (schedules.length === 0) return { reason: 'no_officials', conflict_counts: [] };
    const qualifiedSchedules = schedules.filter(({ official }) => !findMissingQualification(official, slot));
    if (qualifiedSchedules.length === 0) return { reason: 'none_qualified', conflict_counts: [] };

    const countsByCode = new Map<ConflictCode, number>();
    for (const { official, bookings } of qualifiedSchedules) {
        const conflict = findConflict(official, slot, bookings);
        if (conflict) countsByCode.set(conflict.code, (countsByCode.get(conflict.code) ?? 0) + 1);
    }
    const conflictCounts = [...countsByCode].map(([code, count]) => ({ code, official_count: count }));
    return {
        reason: 'none_available',
        conflict_counts: conflictCounts.sort((first, second) => second.official_count - first.official_count),
    };
}
