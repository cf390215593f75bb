import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useDraftPayRunMutation, useGetPayrollQuery } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { usePayrollRowPagesInfiniteQuery } from '../../state/pay/payEndpoints';
import { layout } from '../../styles/layout';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Button, ButtonRow, EmptyState, NoMatches, Screen, SearchField } from '../common';
import { AmountList } from '../pay/AmountList';
import { HeaderAmount } from '../pay/HeaderAmount';
import { TabHeader } from '../shell/TabHeader';
import { createOwedItem } from './payrollItems';
import { PayrollLinks } from './PayrollLinks';
import { PayrollNotices } from './PayrollNotices';
import { PeriodPill } from './PeriodPill';
import { UnconfirmedSheet } from './UnconfirmedSheet';

const MAX_OFFICIALS_WITHOUT_SEARCH = 20;

function PayrollActions({ officialCount, periodEnd }: { officialCount: number; periodEnd: string | undefined }): ReactElement {
    const { id: orgId } = useOrganization();
    const { save, isSaving } = useSave();
    const [draftPayRun] = useDraftPayRunMutation();

    function startPayRun(): void {
        void save({
            request: () => draftPayRun({ draftPayRunRequest: { org_id: orgId, period_end: periodEnd } }).unwrap(),
            onSuccess: ({ period_end }) => router.push({ pathname: '/pay-run', params: { periodEnd: period_end } }),
        });
    }

    return (
        <ButtonRow>
            <Button
                variant="outlined"
                label="Generate stub"
                onPress={() => router.push({ pathname: '/stub-editor', params: { periodEnd } })}
            />
            {officialCount > 0 && <Button label="Start pay run" loading={isSaving} onPress={startPayRun} />}
        </ButtonRow>
    );
}

function NobodyOwed(): ReactElement {
    return (
        <EmptyState
            icon="check-decagram-outline"
            title="Nobody is owed pay"
            message="Officials show up here once you mark their games complete."
        />
    );
}

export function PayrollScreen(): ReactElement {
    const { id: orgId, currency } = useOrganization();
    const [periodEnd, setPeriodEnd] = useState<string>();
    const [searchText, setSearchText] = useState('');
    const [isUnconfirmedOpen, setIsUnconfirmedOpen] = useState(false);
    const summaryQuery = useGetPayrollQuery({ orgId, periodEnd });
    const rowsQuery = usePayrollRowPagesInfiniteQuery({ org_id: orgId, period_end: periodEnd, search: searchText || undefined });
    const summary = summaryQuery.currentData;
    const rows = usePageItems(rowsQuery.currentData);
    const items = useMemo(() => rows?.map((row) => createOwedItem(row, currency, periodEnd)), [rows, currency, periodEnd]);
    const officialCount = summary?.official_count ?? 0;

    const header = (
        <TabHeader title="Payroll">
            <View style={layout.spreadRow}>
                <HeaderAmount
                    isOwed
                    label={officialCount > 0 ? `Owed to ${formatCount(officialCount, 'official')}` : 'Owed to officials'}
                    amount={summary && formatMoney(summary.owed_cents, currency)}
                />
                <PeriodPill periodStart={summary?.period_start} periodEnd={periodEnd} onChange={setPeriodEnd} />
            </View>
        </TabHeader>
    );
    const hasSearch = officialCount > MAX_OFFICIALS_WITHOUT_SEARCH || searchText !== '';
    const listHeader = (
        <>
            <PayrollLinks draftCount={summary?.draft_count ?? 0} />
            {summary && <PayrollNotices summary={summary} onReviewUnconfirmed={() => setIsUnconfirmedOpen(true)} />}
            {hasSearch && <SearchField label="Search officials" onSearch={setSearchText} />}
        </>
    );
    return (
        <Screen header={header} footer={summary && <PayrollActions officialCount={officialCount} periodEnd={periodEnd} />}>
            <AmountList
                items={summary && items}
                query={summary ? rowsQuery : summaryQuery}
                header={listHeader}
                empty={searchText ? <NoMatches /> : <NobodyOwed />}
            />
            {isUnconfirmedOpen && <UnconfirmedSheet onClose={() => setIsUnconfirmedOpen(false)} />}
        </Screen>
    );
}
