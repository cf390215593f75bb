import { useState } from 'react';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import type { ApiFailure } from '../../services/apiFailure';
import { type AppliedProposal, useApplyAssignmentProposalMutation } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { createProposalRows } from './proposalDraft';
import type { ProposalDraft } from './useProposalDraft';

const STALE_CODES: ApiFailure['code'][] = ['game_changed', 'assignment_overlap', 'not_an_official', 'not_found'];

interface ProposalApplier {
    applyProposal: () => Promise<void>;
    isSaving: boolean;
    /** The refusal of a proposal that no longer fits the stored schedule. */
    staleFailure: ApiFailure | null;
    clearStaleFailure: () => void;
}

/** Offers the draft's slots, then leaves the screen. */
export function useApplyProposal(draft: ProposalDraft): ProposalApplier {
    const { id: orgId } = useOrganization();
    const closeForm = useCloseForm(draft.hasEdits);
    const { save, isSaving } = useSave();
    const [sendProposal] = useApplyAssignmentProposalMutation();
    const [staleFailure, setStaleFailure] = useState<ApiFailure | null>(null);
    // Retry must send the edits made since the failure.
    const slotsRef = useLatestRef(draft.slots);

    function sendDraft(): Promise<AppliedProposal> {
        return sendProposal({ applyProposalRequest: { org_id: orgId, proposals: createProposalRows(slotsRef.current) } }).unwrap();
    }

    function leaveScreen({ assigned_count, official_count }: AppliedProposal): void {
        closeForm(`Offered ${formatCount(assigned_count, 'slot')} to ${formatCount(official_count, 'official')}.`);
    }

    function showRefusal(failure: ApiFailure): boolean {
        const isStale = STALE_CODES.includes(failure.code);
        if (isStale) setStaleFailure(failure);
        return isStale;
    }

    return {
        applyProposal: () => save({ request: sendDraft, onSuccess: leaveScreen, onRefusal: showRefusal }),
        isSaving,
        staleFailure,
        clearStaleFailure: () => setStaleFailure(null),
    };
}
