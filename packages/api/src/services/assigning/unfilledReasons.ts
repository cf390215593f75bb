import type { ConflictCode } from '../../schemas/candidate.schema.js';
import type { UnfilledSlot } from '../../schemas/proposal.schema.js';
import { findConflict, findMissingQualification, type Official, type Slot } from './eligibility.js';

export type Explanation = Pick<UnfilledSlot, 'reason' | 'conflict_counts'>;

/** Why nobody can take `slot`. The bookings of `officials` must include the proposed slots. */
export function explainUnfilledSlot(slot: Slot, officials: Official[]): Explanation {
    if (officials.length === 0) return { reason: 'no_officials', conflict_counts: [] };
    const qualifiedOfficials = officials.filter((official) => !findMissingQualification(official, slot));
    if (qualifiedOfficials.length === 0) return { reason: 'none_qualified', conflict_counts: [] };

    const countsByCode = new Map<ConflictCode, number>();
    for (const official of qualifiedOfficials) {
        const conflict = findConflict(official, slot);
        if (conflict) countsByCode.set(conflict.code, (countsByCode.get(conflict.code) ?? 0) + 1);
    }
    const conflictCounts = [...countsByCode].map(([code, count]) => ({ code, official_count: count }));
    return {
        reason: 'none_available',
        conflict_counts: conflictCounts.sort((first, second) => second.official_count - first.official_count),
    };
}
