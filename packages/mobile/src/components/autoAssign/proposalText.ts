import type { ConflictCode, UnfilledReason } from '../../state/api/endpoints.generated';
import { formatNumber } from '../../utils/text';
import type { DraftSlot } from './proposalDraft';

const TEXTS_BY_REASON: Record<UnfilledReason, string> = {
    no_officials: 'You have no officials yet',
    none_qualified: 'Nobody is qualified',
    none_available: 'Nobody is free',
};

const TEXTS_BY_CONFLICT: Record<ConflictCode, string> = {
    in_crew: 'already on this crew',
    overlap: 'on another game',
    booked_elsewhere: 'booked elsewhere',
    declined: 'declined this game',
    blocked: 'unavailable',
    not_qualified: 'not qualified',
    daily_limit: 'at their daily limit',
    travel_time: 'short of travel time',
};

/** "Nobody is free: 3 on another game, 1 unavailable" */
export function describeOpenSlot({ source }: DraftSlot): string {
    if (!('reason' in source)) return 'You left this open';
    const conflicts = source.conflict_counts.map(
        ({ code, official_count }) => `${formatNumber(official_count)} ${TEXTS_BY_CONFLICT[code]}`
    );
    const reasonText = TEXTS_BY_REASON[source.reason];
    return conflicts.length > 0 ? `${reasonText}: ${conflicts.join(', ')}` : reasonText;
}
