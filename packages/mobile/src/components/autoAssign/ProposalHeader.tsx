import type { ReactElement } from 'react';
import { formatDateRange } from '../../utils/timeFormat';
import { AppText, HeaderCounts, HeaderPill, StackHeader } from '../common';
import type { DateRange } from './DateRangeSheet';
import type { DraftSlot } from './proposalDraft';

interface ProposalHeaderProps {
    range: DateRange;
    /** Undefined while there is no proposal. */
    slots: DraftSlot[] | undefined;
    onChangeRange: () => void;
}

export function ProposalHeader({ range: { start_date, end_date }, slots, onChangeRange }: ProposalHeaderProps): ReactElement {
    const rangeText = formatDateRange(start_date, end_date);
    const userIds = slots?.flatMap((slot) => slot.official?.user_id ?? []) ?? [];
    return (
        <StackHeader
            title="Auto-assign"
            isForm
            trailing={<HeaderPill label={rangeText} accessibilityLabel={`Days: ${rangeText}`} onPress={onChangeRange} />}
        >
            <AppText variant="secondary" color="onHeaderSecondary">
                A proposal: nothing is sent until you offer it.
            </AppText>
            <HeaderCounts
                counts={[
                    { label: 'Proposed', value: slots && userIds.length, markColor: 'acceptedMark' },
                    { label: 'Left open', value: slots && slots.length - userIds.length, markColor: 'pendingMark' },
                    { label: 'Officials', value: slots && new Set(userIds).size },
                ]}
            />
        </StackHeader>
    );
}
