import type { AssignmentStatus } from '../../state/api/endpoints.generated';
import type { ColorName } from '../../styles/theme';
import { joinDetails } from '../../utils/text';

export const COUNTED_STATUSES = ['accepted', 'pending', 'declined', 'unfilled'] as const;

export const MARK_COLORS_BY_STATUS: Record<AssignmentStatus, ColorName> = {
    accepted: 'acceptedMark',
    pending: 'pendingMark',
    declined: 'declinedMark',
    unfilled: 'unfilledMark',
    removed: 'unfilledMark',
};

export function isOpenStatus(status: AssignmentStatus): status is 'declined' | 'unfilled' {
    return status === 'declined' || status === 'unfilled';
}

export function isHeldStatus(status: AssignmentStatus): boolean {
    return status === 'pending' || status === 'accepted';
}

/** "2 accepted · 1 declined" */
export function formatSlotStatuses(statuses: AssignmentStatus[]): string {
    const parts = COUNTED_STATUSES.map((countedStatus) => {
        const slotCount = statuses.filter((status) => status === countedStatus).length;
        return slotCount > 0 && `${slotCount} ${countedStatus}`;
    });
    return joinDetails(...parts) || 'No crew slots';
}
