import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { PayStub, PayStubStatus } from '../../state/api/endpoints.generated';
import { usePageItems } from '../../state/api/paging';
import { useStubPagesInfiniteQuery } from '../../state/pay/payEndpoints';
import { navigateBack } from '../../utils/navigation';
import { getLocalDate } from '../../utils/time';
import { formatDate } from '../../utils/timeFormat';
import { EmptyState, NoMatches, Screen, SearchField, StackHeader } from '../common';
import { AmountList } from '../pay/AmountList';
import { createStubItem } from './payrollItems';

const TEXTS_BY_STATUS: Record<PayStubStatus, { title: string; emptyTitle: string; emptyMessage: string }> = {
    issued: { title: 'Issued stubs', emptyTitle: 'No stubs yet', emptyMessage: 'Every stub you issue from Payroll is kept here.' },
    draft: { title: 'Drafts', emptyTitle: 'No drafts', emptyMessage: 'A stub you save without issuing waits here.' },
};

function getSection({ issued_at }: PayStub, timezone: string): string {
    return issued_at ? `Issued ${formatDate(getLocalDate(issued_at, timezone))}` : 'Not issued yet';
}

/** The organization's issued stubs, or its drafts with `?status=draft`. */
export function StubListScreen(): ReactElement {
    const params = useLocalSearchParams<{ status?: string }>();
    const status = params.status === 'draft' ? 'draft' : 'issued';
    const { id: orgId, timezone } = useOrganization();
    const [searchText, setSearchText] = useState('');
    const query = useStubPagesInfiniteQuery({ org_id: orgId, status, search: searchText || undefined });
    const stubs = usePageItems(query.isError ? query.currentData : query.data);
    const items = useMemo(() => stubs?.map((stub) => createStubItem(stub, getSection(stub, timezone))), [stubs, timezone]);

    const { title, emptyTitle, emptyMessage } = TEXTS_BY_STATUS[status];
    const noStubs = (
        <EmptyState
            icon="receipt-text-outline"
            title={emptyTitle}
            message={emptyMessage}
            action={{ label: 'Back to Payroll', onPress: navigateBack }}
        />
    );
    return (
        <Screen header={<StackHeader title={title} />}>
            <AmountList
                items={items}
                query={query}
                header={<SearchField label="Search by official" onSearch={setSearchText} />}
                empty={searchText ? <NoMatches /> : noStubs}
            />
        </Screen>
    );
}
