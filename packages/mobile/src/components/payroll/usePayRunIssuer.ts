import { useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { type PayRun, type PayRunResult, useIssuePayRunMutation } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';

interface PayRunIssuer {
    confirmIssue: (payRun: PayRun) => Promise<void>;
    isIssuing: boolean;
    result: PayRunResult | null;
}

export function formatIssueLabel(payRun: PayRun): string {
    return `Issue ${formatCount(payRun.ready_count, 'stub')}`;
}

export function usePayRunIssuer(): PayRunIssuer {
    const { id: orgId } = useOrganization();
    const confirm = useConfirm();
    const { save, isSaving } = useSave();
    const [issuePayRun] = useIssuePayRunMutation();
    const [result, setResult] = useState<PayRunResult | null>(null);

    async function confirmIssue(payRun: PayRun): Promise<void> {
        const isConfirmed = await confirm({
            title: `${formatIssueLabel(payRun)} for ${formatMoney(payRun.ready_net_cents, payRun.currency)}?`,
            message: 'Each official gets their stub in the app and by e-mail. Issued stubs can’t be changed.',
            confirmLabel: 'Issue',
        });
        if (!isConfirmed) return;

        // Only the drafts in the confirmed total are sent, each in its reviewed version.
        const stubs = payRun.drafts.filter((draft) => !draft.problem).map(({ id, version }) => ({ id, version }));
        const skippedStubs = payRun.drafts.flatMap(({ id, official_name, problem }) =>
            problem ? [{ stub_id: id, official_name, problem }] : []
        );
        await save({
            // Set before the refresh, which would show the review without its drafts.
            request: async () => {
                const response = await issuePayRun({ issuePayRunRequest: { org_id: orgId, stubs } }).unwrap();
                setResult({ ...response, rejected: [...skippedStubs, ...response.rejected] });
            },
        });
    }

    return { confirmIssue, isIssuing: isSaving, result };
}
