import { type ReactElement, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useDateParam } from '../../hooks/useDateParam';
import { DISCARD_QUESTION } from '../../hooks/useLeaveGuard';
import { useOrganization } from '../../hooks/useOrganization';
import { toApiFailure } from '../../services/apiFailure';
import { useProposalQuery } from '../../state/proposals/proposalEndpoints';
import { formatCount } from '../../utils/text';
import { Button, EmptyState, QueryState, Screen, ScreenScroll } from '../common';
import { type DateRange, DateRangeSheet } from './DateRangeSheet';
import { ProposalHeader } from './ProposalHeader';
import { ProposalReview } from './ProposalReview';
import { StaleProposalSheet } from './StaleProposalSheet';
import { useApplyProposal } from './useApplyProposal';
import { useProposalDraft } from './useProposalDraft';

export function AutoAssignScreen(): ReactElement {
    const { id: orgId, timezone } = useOrganization();
    const confirm = useConfirm();
    const date = useDateParam(timezone);
    const [range, setRange] = useState<DateRange>({ start_date: date, end_date: date });
    const [isChoosingRange, setIsChoosingRange] = useState(false);
    const query = useProposalQuery({ org_id: orgId, ...range }, { refetchOnMountOrArgChange: true });
    const proposal = query.isFetching || query.isError ? undefined : query.currentData;
    const draft = useProposalDraft(proposal);
    const { applyProposal, isSaving, staleFailure, clearStaleFailure } = useApplyProposal(draft);
    const filledCount = draft.slots.filter((slot) => slot.official).length;
    const rangeAction = { label: 'Choose other days', onPress: () => setIsChoosingRange(true) };

    function proposeAgain(): void {
        draft.clearEdits();
        void query.refetch();
    }

    async function changeRange(newRange: DateRange): Promise<void> {
        if (draft.hasEdits && !(await confirm(DISCARD_QUESTION))) return;
        const isSameRange = newRange.start_date === range.start_date && newRange.end_date === range.end_date;
        if (isSameRange) return proposeAgain();
        draft.clearEdits();
        setRange(newRange);
    }

    function renderStatus(): ReactElement {
        if (proposal) {
            return (
                <EmptyState
                    icon="calendar-check-outline"
                    title="No open slots"
                    message="No game that is still to start on these days needs an official."
                    action={rangeAction}
                />
            );
        }
        const rangeError = query.isError && toApiFailure(query.error).details?.fields?.[0];
        if (rangeError)
            return <EmptyState icon="calendar-alert" title="Too much at once" message={rangeError.message} action={rangeAction} />;
        return <QueryState query={query} />;
    }

    const header = <ProposalHeader range={range} slots={proposal && draft.slots} onChangeRange={rangeAction.onPress} />;
    const footer = draft.slots.length > 0 && (
        <Button
            label={filledCount > 0 ? `Offer ${formatCount(filledCount, 'slot')}` : 'Nothing to offer'}
            disabled={filledCount === 0}
            loading={isSaving}
            onPress={applyProposal}
        />
    );
    return (
        <Screen header={header} footer={footer}>
            {proposal && draft.slots.length > 0 ? (
                <ProposalReview draft={draft} loads={proposal.loads} />
            ) : (
                <ScreenScroll>{renderStatus()}</ScreenScroll>
            )}
            {isChoosingRange && (
                <DateRangeSheet initialRange={range} onSubmit={changeRange} onClose={() => setIsChoosingRange(false)} />
            )}
            {staleFailure && (
                <StaleProposalSheet
                    failure={staleFailure}
                    onProposeAgain={proposeAgain}
                    onDropSlots={draft.dropSlots}
                    onClose={clearStaleFailure}
                />
            )}
        </Screen>
    );
}
