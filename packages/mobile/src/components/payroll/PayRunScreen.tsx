import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useGetPayRunQuery } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { navigateBack } from '../../utils/navigation';
import { formatShortDate } from '../../utils/timeFormat';
import { Button, EmptyState, Notice, Screen, StackHeader } from '../common';
import { AmountList } from '../pay/AmountList';
import { HeaderAmount } from '../pay/HeaderAmount';
import { createReviewItems } from './payrollItems';
import { PayRunResultView } from './PayRunResultView';
import { formatIssueLabel, usePayRunIssuer } from './usePayRunIssuer';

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
