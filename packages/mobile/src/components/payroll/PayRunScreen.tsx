import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { type PayRun, type PayRunResult, useGetPayRunQuery, useIssuePayRunMutation } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { navigateBack } from '../../utils/navigation';
import { formatCount } from '../../utils/text';
import { formatShortDate } from '../../utils/timeFormat';
import { Button, EmptyState, Notice, Screen, StackHeader } from '../common';
import { AmountList } from '../pay/AmountList';
import { HeaderAmount } from '../pay/HeaderAmount';
import { createReviewItems } from './payrollItems';
import { PayRunResultView } from './PayRunResultView';

interface PayRunIssuer {
    confirmIssue: (payRun: PayRun) => Promise<void>;
    isIssuing: boolean;
    result: PayRunResult | null;
}

function formatIssueLabel(payRun: PayRun): string {
    return `Issue ${formatCount(payRun.ready_count, 'stub')}`;
}

function usePayRunIssuer(): PayRunIssuer {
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

/** Reviews the drafts that Payroll created through `periodEnd`, and issues them together. */
export function PayRunScreen(): ReactElement {
    const { periodEnd } = useLocalSearchParams<{ periodEnd?: string }>();
    const { id: orgId } = useOrganization();
    const { confirmIssue, isIssuing, result } = usePayRunIssuer();
    const query = useGetPayRunQuery({ orgId, periodEnd }, { skip: result !== null });
    const payRun = query.currentData;
    const items = useMemo(() => payRun && createReviewItems(payRun.drafts), [payRun]);
    if (result) return <PayRunResultView result={result} />;

    const hasDrafts = payRun !== undefined && payRun.drafts.length > 0;
    const header = (
        <StackHeader title="Pay run">
            <HeaderAmount
                isOwed
                label={payRun ? `Ready to issue, through ${formatShortDate(payRun.period_end)}` : 'Ready to issue'}
                amount={payRun && formatMoney(payRun.ready_net_cents, payRun.currency)}
            />
        </StackHeader>
    );
    const footer = hasDrafts && (
        <Button
            label={formatIssueLabel(payRun)}
            disabled={payRun.ready_count === 0}
            loading={isIssuing}
            onPress={() => confirmIssue(payRun)}
        />
    );
    return (
        <Screen header={header} footer={footer}>
            <AmountList
                items={items}
                query={query}
                header={hasDrafts && <Notice message="Nothing is sent until you issue. Tap a draft to add fees or deductions." />}
                empty={
                    <EmptyState
                        icon="receipt-text-outline"
                        title="No drafts to issue"
                        message="Start a pay run from Payroll once officials are owed pay."
                        action={{ label: 'Back to Payroll', onPress: navigateBack }}
                    />
                }
            />
        </Screen>
    );
}
